package report

// The reasons.
const (
	ReasonGradeNotAvailable Reason = "grade_not_available"
	ReasonWrongPrice        Reason = "wrong_price"
	ReasonClosedPermanently Reason = "closed_permanently"
	ReasonWrongLocation     Reason = "wrong_location"
	ReasonOther             Reason = "other"
)

// Reasons lists every reason.
var Reasons = []Reason{ReasonGradeNotAvailable, ReasonWrongPrice, ReasonClosedPermanently, ReasonWrongLocation, ReasonOther}
