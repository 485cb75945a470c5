package mail

import (
	"fmt"
	"strings"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

const maxDigestLineCount = 50

// composeDigest omits the riders' notes, which stay on the server.
func composeDigest(counts []report.StationCount) message {
	var body strings.Builder
	reportCount := 0
	for index, count := range counts {
		reportCount += count.Count
		if index < maxDigestLineCount {
			label := strings.TrimSuffix(count.StationName+", "+count.City, ", ")
			fmt.Fprintf(&body, "%d × %s: %s (%s)\n", count.Count, strings.ReplaceAll(count.Reason, "_", " "), label, count.StationID)
		}
	}
	if omittedCount := len(counts) - maxDigestLineCount; omittedCount > 0 {
		fmt.Fprintf(&body, "… and %d more\n", omittedCount)
	}
	body.WriteString("\nOpen the review page to read the notes and act on them.\n")

	subject := fmt.Sprintf("%d new reports", reportCount)
	if reportCount == 1 {
		subject = "1 new report"
	}
	return message{subject, body.String()}
}

func composeBlockedAlert(run collection.Run) message {
	return message{
		subject: run.Brand.DisplayName() + " has blocked collection",
		body: fmt.Sprintf("The %s refused a request, so the run stopped.\n\n%s\n"+
			"Its stations stay published with their earlier dates. The next scheduled run tries again.\n",
			run.Brand.LocatorName(), describeRun(run)),
	}
}

func composeStaleAlert(brand station.Brand, lastSuccess time.Time, latestRuns []collection.Run) message {
	var body strings.Builder
	fmt.Fprintf(&body, "No run of the %s has completed since %s.\n\n", brand.LocatorName(), station.DayOf(lastSuccess))
	for _, run := range latestRuns {
		if run.Brand == brand {
			body.WriteString(describeRun(run))
		}
	}
	return message{brand.DisplayName() + " has had no successful run for three days", body.String()}
}

func describeRun(run collection.Run) string {
	description := fmt.Sprintf("Run %d (%s, started %s): %s, %d outlets read\n", run.ID, run.Kind, station.DayOf(run.StartedAt), run.Outcome, run.OutletCount)
	if run.LastError != "" {
		description += "  " + run.LastError + "\n"
	}
	return description
}
