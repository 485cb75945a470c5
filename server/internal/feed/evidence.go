package feed

import (
	"time"

	"sahifuel/server/internal/station"
)

// maxCommitDelay exceeds the time from receiving a submission to committing it.
const maxCommitDelay = 10 * time.Second

// GetEvidenceCutoff returns the time before which received evidence is
// published. It advances once per interval, at the same moment on every instance,
// and trails now so that no submission before it is still being committed.
func GetEvidenceCutoff(now time.Time, interval time.Duration) time.Time {
	return now.Add(-min(maxCommitDelay, interval)).Truncate(interval)
}

// formatOptionalDay returns nil for day zero.
func formatOptionalDay(day station.Day) *string {
	if day == 0 {
		return nil
	}
	return new(day.String())
}
