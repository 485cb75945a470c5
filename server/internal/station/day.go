package station

import "time"

const (
	secondsPerDay      = 24 * 60 * 60
	indiaOffsetSeconds = (5*60 + 30) * 60
)

// IndiaZone is Indian Standard Time.
var IndiaZone = time.FixedZone("IST", indiaOffsetSeconds)

// Day is an Indian calendar day (UTC+05:30), counted from 1970-01-01.
type Day int

// DayOf returns the Indian calendar day that contains t, which must not precede 1970.
func DayOf(t time.Time) Day {
	return Day((t.Unix() + indiaOffsetSeconds) / secondsPerDay)
}

// Start returns the instant of the Indian midnight that begins d.
func (d Day) Start() time.Time {
	return time.Unix(int64(d)*secondsPerDay-indiaOffsetSeconds, 0).UTC()
}

// String formats d as YYYY-MM-DD.
func (d Day) String() string {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC().Format(time.DateOnly)
}

// FormatLong formats d as in "25 Dec 2026".
func (d Day) FormatLong() string {
	return d.Start().In(IndiaZone).Format("2 Jan 2006")
}

// Confidence labels the age of a listing.
type Confidence string

// The confidence labels.
const (
	ConfidenceHigh   Confidence = "high"
	ConfidenceMedium Confidence = "medium"
	ConfidenceLow    Confidence = "low"
)

// RateConfidence returns the label, as of today, of a listing verified on verifiedDay.
func RateConfidence(verifiedDay, today Day) Confidence {
	switch ageDays := today - verifiedDay; {
	case ageDays <= 7:
		return ConfidenceHigh
	case ageDays <= 30:
		return ConfidenceMedium
	default:
		return ConfidenceLow
	}
}
