package normalize

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// The column widths, in code points.
const (
	maxNameLength        = 160
	maxAddressLength     = 400
	maxCityLength        = 80
	maxProductNameLength = 40
)

// maxRawLength bounds the time that cleaning one field takes, in code points of input.
const maxRawLength = 2000

var (
	letterRunPattern   = regexp.MustCompile(`[A-Za-z]+`)
	punctuationSpacing = strings.NewReplacer("( ", "(", " )", ")", " ,", ",", " .", ".", " :", ":")
	// Sources truncate and re-case the entity, so html.UnescapeString does not match it.
	ampersandPattern = regexp.MustCompile(`(?i)&amp\b;?`)
	separatorSpacing = strings.NewReplacer(
		" - ", " - ", " -", " - ", "- ", " - ", " / ", " / ", " /", " / ", "/ ", "/", ", ", ", ", ",", ", ",
	)

	acronyms = newWordSet(`abs apmc apsrtc bhel bpcl coco crpf drdo gidc iffco ibp iii ioc iocl ipcl iti kiadb ksrtc
		midc mida nes nhai ntpc odr omr ongc orr ecr pacs riico rto sez sidco sipcot secl tgsrtc tsiic tsrtc vip vpo`)
	// Words that isInitials would otherwise match.
	shortWords = newWordSet(`al at bldg blk by ch co da de dr dt ex flg go hi hwy in ji jn ka ke ki ltd ma mkt
		mr mrs my no nr of om on op pvt rd ri smt st stn sy to tq vlg`)
	minorWords      = newWordSet(`and at by in of on to`)
	ordinalSuffixes = newWordSet(`st nd rd th`)
)

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

// cleanText removes invisible characters and collapses white space, line feeds included.
func cleanText(text string) string {
	visible := strings.Map(func(r rune) rune {
		switch {
		case unicode.IsSpace(r), r == '_':
			return ' '
		case unicode.Is(unicode.Pd, r):
			return '-'
		case !unicode.IsGraphic(r), r == utf8.RuneError:
			return -1
		}
		return r
	}, ampersandPattern.ReplaceAllString(truncateText(text, maxRawLength), "&"))
	return punctuationSpacing.Replace(strings.Join(strings.Fields(visible), " "))
}

func trimPunctuation(text string) string {
	return strings.Trim(text, " .,:;-/&*?\"")
}

func truncateText(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return string([]rune(text)[:maxLength])
}

// formatText prepares a name or an address part for display.
func formatText(text string) string {
	return toTitleCase(separatorSpacing.Replace(text))
}

// toTitleCase capitalises words, and keeps initials and acronyms in upper case.
func toTitleCase(text string) string {
	result := []byte(text)
	for _, span := range letterRunPattern.FindAllStringIndex(text, -1) {
		start, end := span[0], span[1]
		copy(result[start:], applyWordCase(text[:start], strings.ToLower(text[start:end]), text[end:]))
	}
	return string(result)
}

// applyWordCase returns the lower-case ASCII word in the case that its context requires.
func applyWordCase(before, word, after string) string {
	previous, _ := utf8.DecodeLastRuneInString(before)
	next, _ := utf8.DecodeRuneInString(after)
	switch {
	case unicode.IsLetter(previous),
		word == "s" && (previous == '\'' || previous == '’'),
		unicode.IsDigit(previous) && ordinalSuffixes[word],
		minorWords[word] && previous == ' ' && strings.HasPrefix(after, " "):
		return word
	case (acronyms[word] || isInitials(word)) && !unicode.IsLetter(next):
		return strings.ToUpper(word)
	}
	return strings.ToUpper(word[:1]) + word[1:]
}

func isInitials(word string) bool {
	return !shortWords[word] && (len(word) <= 2 || len(word) <= 5 && !strings.ContainsAny(word, "aeiouy"))
}
