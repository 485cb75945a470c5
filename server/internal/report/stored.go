package report

import "time"

// Stored is a report as maintainers read it.
type Stored struct {
	Subject
	ID         int64
	Reason     Reason
	Note       string
	NoteErased bool
	ReceivedAt time.Time
	// CorrectionID is zero while the report is open.
	CorrectionID int64
}

// Group summarises a station's open reports of one reason and subject.
type Group struct {
	Subject
	StationID        string
	Reason           Reason
	ReportCount      int
	LastReportID     int64
	LatestReceivedAt time.Time
	// LastMergeID is zero unless a merge has brought a report of the group from another station.
	LastMergeID int64
	// LatestNote is empty when no report of the group has a note.
	LatestNote string
}

// IDRange is an inclusive range of report IDs.
type IDRange struct {
	FirstID int64
	LastID  int64
}

// ReceiptRange holds the times of receipt from Start up to, but not including, End.
type ReceiptRange struct {
	Start time.Time
	End   time.Time
}

// SubmissionCount counts the submissions of one reason. The reason of confirmations is empty.
type SubmissionCount struct {
	Reason       Reason
	Count        int
	StationCount int
}

// StationCount counts the reports of one station and reason.
type StationCount struct {
	StationID   string
	StationName string
	City        string
	Reason      string
	Count       int
}
