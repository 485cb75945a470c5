// Package report defines what riders submit. Nothing in it identifies a rider or a device.
package report

import (
	"errors"
	"strings"
	"time"

	"sahifuel/server/internal/station"
)

// ErrUnknownStation rejects a submission for a station ID that was never stored.
var ErrUnknownStation = errors.New("unknown station")

// Reason is ReasonAlsoSells or one of the values of ReportReason in openapi.yaml.
type Reason string

// The reasons.
const (
	ReasonGradeNotAvailable Reason = "grade_not_available"
	ReasonWrongPrice        Reason = "wrong_price"
	ReasonClosedPermanently Reason = "closed_permanently"
	ReasonWrongLocation     Reason = "wrong_location"
	ReasonOther             Reason = "other"
	// ReasonAlsoSells marks a find, which POST /finds stores.
	ReasonAlsoSells Reason = "also_sells"
)

// Reasons lists every reason but ReasonAlsoSells.
var Reasons = []Reason{ReasonGradeNotAvailable, ReasonWrongPrice, ReasonClosedPermanently, ReasonWrongLocation, ReasonOther}

// Submission is the part that reports and confirmations share.
type Submission struct {
	// LocalID is the phone's lower-case UUID for this submission, and its idempotency key.
	LocalID   string
	StationID string
	// CreatedAt is the phone's clock, limited to the range from 1970 to ReceivedAt.
	CreatedAt  time.Time
	ReceivedAt time.Time
	// OverLimit marks evidence from a client past its daily limit of stations. It is never published.
	OverLimit bool
}

// NewSubmission limits createdAt, so that a wrong phone clock causes no rejection and no future date.
func NewSubmission(localID, stationID string, createdAt, receivedAt time.Time) Submission {
	return Submission{
		LocalID:    strings.ToLower(localID),
		StationID:  stationID,
		CreatedAt:  time.UnixMilli(min(max(createdAt.UnixMilli(), 0), receivedAt.UnixMilli())).UTC(),
		ReceivedAt: time.UnixMilli(receivedAt.UnixMilli()).UTC(),
	}
}

// Report states that a station's listing is wrong or missing.
type Report struct {
	Submission
	Reason Reason
	Grade  *station.Grade
	// ProductName is empty when the rider named none.
	ProductName string
	Note        *string
}

// IsEvidence reports whether the feed may publish r as riderUnavailableAt.
func (r *Report) IsEvidence() bool {
	return r.Reason == ReasonGradeNotAvailable && (r.Grade != nil || r.ProductName != "")
}

// Confirmation states that a rider found a grade at a station.
type Confirmation struct {
	Submission
	Grade station.Grade
}
