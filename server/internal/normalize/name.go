package normalize

import (
	"regexp"
	"strings"
)

var (
	// BPCL cuts the dealer name at 30 characters and appends its own name, at times without a space.
	companySuffixPattern = regexp.MustCompile(`(?i)(.)(BHARAT PET[ORL]{3}[EU]{2}M|\bBPCL (DEAL|DELA)).*$`)
	// "Messrs", HPCL's "motor spirit and high-speed diesel", and a temporary dealership.
	tradePrefixPattern = regexp.MustCompile(`(?i)^((M ?/ ?S\b|MS ?/? ?HSD\b|MS\.|AD[- ]?HOC\b)[ .:-]*)+`)
	tradeSuffixPattern = regexp.MustCompile(`(?i)([ (-]+(AD[- ]?H(OC?)?( DEALER)?|MS ?/? ?HSD|BHARAT P(E|ET|ETR|ETRO|ETROL|ETROLE|ETROLEU)?)\)?)+$`)
	// HPCL's ownership label would fill a list row and hide the name after it.
	ownershipPrefixPattern = regexp.MustCompile(`(?i)^Company Owned (Company Operated|Managed by Company Officer), ?`)
	// Sources abbreviate or truncate "Station".
	stationSuffixPattern = regexp.MustCompile(`(?i)\b(Filling|Service|Fuel) St(n|a|at|ati|atio)?$`)
	abbreviationPattern  = regexp.MustCompile(`(?i) ([FS]) ?/ ?S(t|tn|tation)?$`)
	missingSpacePattern  = regexp.MustCompile(`([A-Za-z.])\(`)
)

// stationKinds expands the first letter of "F/S" and "S/Stn".
var stationKinds = map[string]string{"F": " Filling Station", "S": " Service Station"}

func cleanName(raw string) string {
	name := trimPunctuation(companySuffixPattern.ReplaceAllString(cleanText(raw), "$1"))
	name = tradePrefixPattern.ReplaceAllString(ownershipPrefixPattern.ReplaceAllString(name, ""), "")
	name = trimPunctuation(tradeSuffixPattern.ReplaceAllString(name, ""))
	name = stationSuffixPattern.ReplaceAllString(name, "$1 Station")
	if match := abbreviationPattern.FindStringSubmatch(name); match != nil {
		name = strings.TrimSuffix(name, match[0]) + stationKinds[strings.ToUpper(match[1])]
	}
	return truncateText(formatText(repairBrackets(name)), maxNameLength)
}

// repairBrackets drops a parenthesis that truncation left open, and spaces the others.
func repairBrackets(text string) string {
	if open := strings.LastIndex(text, "("); open > strings.LastIndex(text, ")") {
		text = trimPunctuation(text[:open])
	}
	return missingSpacePattern.ReplaceAllString(text, "$1 (")
}
