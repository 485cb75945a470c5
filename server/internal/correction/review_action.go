package correction

// ReviewAction records a form that the review page has applied.
type ReviewAction struct {
	ID int64
	// RequestKey is equal for the repeats of one form, and for no other.
	RequestKey string
	// CorrectionID is zero when the action saved or undid no correction. Message then describes it.
	CorrectionID int64
	Message      string
}
