package review

import (
	"context"
	"net/http"
	"slices"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/storage"
)

// correctionForm is the body of POST /review/stations/:id.
type correctionForm struct {
	Kind        correction.Kind `form:"kind"`
	ProductName string          `form:"product"`
	// Value is the typed price, position, name or phone number.
	Value string `form:"value"`
	// Confirmed repeats a position that the maintainer was asked about.
	Confirmed string `form:"confirmed"`
	// The form resolves no report outside these IDs, and no confirmation received from ShownAtMs on.
	FirstReportID int64 `form:"first_report"`
	LastReportID  int64 `form:"last_report"`
	ShownAtMs     int64 `form:"shown_at"`
	// OtherID and OtherDigest describe the locator's station of a likely duplicate.
	OtherID     string `form:"other"`
	OtherDigest string `form:"other_seen"`
}

// decision converts form into a correction of target, whose digest matches the form's.
// Each handler fills created and saves it, or returns a *rejection.
type decision struct {
	ctx     context.Context
	tx      *storage.Store
	form    correctionForm
	target  *stationView
	created correction.Correction
}

// rejection explains to the maintainer why a form was not saved.
type rejection struct {
	form    correctionForm
	Message string
	// IsConflict is true when the action does not apply to the station, and false when Value needs attention.
	IsConflict bool
	// ConfirmButton is set when the maintainer may confirm Value.
	ConfirmButton *confirmButton
}

// confirmButton submits Value as correctionForm.Confirmed.
type confirmButton struct {
	Label string
	Value string
}

func (r *rejection) Error() string { return r.Message }

func (r *rejection) getStatus() int {
	if r.IsConflict {
		return http.StatusConflict
	}
	return http.StatusUnprocessableEntity
}

func (d *decision) rejectValue(message string) error {
	return &rejection{form: d.form, Message: message}
}

func (d *decision) rejectConflict(message string) error {
	return &rejection{form: d.form, Message: message, IsConflict: true}
}

// selectHandler returns nil for a kind that no station's form sends.
func (d *decision) selectHandler() func() error {
	switch d.form.Kind {
	case correction.KindCloseStation:
		return d.saveCorrection
	case correction.KindMergeStation, correction.KindKeepSeparate:
		return d.decideDuplicate
	case correction.KindSetName:
		return d.setName
	case correction.KindSetPhone:
		return d.setPhone
	case correction.KindSetPosition:
		return d.setPosition
	case correction.KindAcceptMove, correction.KindKeepPosition:
		return d.decideMove
	case correction.KindSetPrice, correction.KindReleaseListing, correction.KindRenewListing, correction.KindRemoveProduct,
		correction.KindClearConfirmation, correction.KindClearUnavailability:
		return d.correctProduct
	case correction.KindPublishFind, correction.KindDismissFinds:
		return d.decideFind
	case correction.KindDismissReports:
		return d.saveResolution
	case correction.KindEraseNote:
		return d.eraseNote
	default:
		return nil
	}
}

// saveCorrection also resolves the reports that the page showed and the correction answers.
func (d *decision) saveCorrection() error {
	if err := d.tx.SaveCorrection(d.ctx, &d.created); err != nil {
		return err
	}
	// A rider may have meant a product that a maintainer has since removed. But what
	// the feed shows as "It was out" follows from the products that remain.
	products := d.target.Stored.Products
	if d.created.Kind == correction.KindClearUnavailability {
		products = d.target.Products
	}
	answered := slices.DeleteFunc(slices.Concat(d.target.ReportGroups, d.target.FindGroups), func(group report.Group) bool {
		return !d.created.Answers(group.Reason, group.Subject, products)
	})
	return d.tx.ResolveReports(d.ctx, &d.created, answered, report.IDRange{FirstID: d.form.FirstReportID, LastID: d.form.LastReportID})
}

// saveResolution is saveCorrection for a kind that needs an open report.
func (d *decision) saveResolution() error {
	if err := d.saveCorrection(); err != nil || d.created.ReportCount > 0 {
		return err
	}
	return d.rejectConflict("Those reports are already resolved.")
}

func (d *decision) eraseNote() error {
	erased, err := d.tx.EraseNote(d.ctx, d.target.ID, d.form.FirstReportID)
	if err != nil {
		return err
	}
	if !erased {
		return d.rejectConflict("That note is already erased.")
	}
	return d.saveCorrection()
}
