package review

import (
	"fmt"
	"strings"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/plausibility"
)

// maxUnconfirmedMoveKm is the largest change of position that is saved without confirmation.
const maxUnconfirmedMoveKm = 1

func (d *decision) setName() error {
	switch d.created.Text = normalize.CleanTypedName(d.form.Value); d.created.Text {
	case "":
		return d.rejectValue("Enter the name on the station’s sign.")
	case d.target.Name:
		return d.rejectValue("Riders already see this name.")
	}
	return d.saveCorrection()
}

// setPhone removes the number when the field is empty.
func (d *decision) setPhone() error {
	d.created.Text = normalize.CleanPhone(d.form.Value)
	if d.created.Text == "" && strings.TrimSpace(d.form.Value) != "" {
		return d.rejectValue("Enter an Indian mobile number, or a landline with its area code, such as 080 2345 6789.")
	}
	if d.created.Text == d.target.GetPhone() {
		return d.rejectValue("That is what riders already see.")
	}
	return d.saveCorrection()
}

func (d *decision) decideMove() error {
	d.created.SourcePosition, d.created.Position = d.target.Stored.GetSourcePosition(), d.target.Position
	if d.form.Kind == correction.KindAcceptMove {
		d.created.Position = d.created.SourcePosition
	}
	return d.saveCorrection()
}

func (d *decision) setPosition() (err error) {
	d.created.SourcePosition = d.target.Stored.GetSourcePosition()
	if d.created.Position, err = normalize.ParsePosition(d.form.Value); err != nil {
		return d.rejectValue(formatSentence(err.Error()))
	}
	distanceKm := d.target.Position.DistanceKm(d.created.Position)
	if distanceKm > maxUnconfirmedMoveKm && d.form.Confirmed != d.created.Position.String() {
		return d.rejectDistantPosition(formatDistance(distanceKm))
	}
	return d.saveCorrection()
}

// rejectDistantPosition adds a ConfirmButton unless the new position is implausible. It always adds one
// for a station whose current position is implausible too, since its city or PIN code may be wrong.
func (d *decision) rejectDistantPosition(distance string) error {
	stations, err := d.tx.ListStations(d.ctx)
	if err != nil {
		return err
	}
	checker, moved := plausibility.NewChecker(stations), d.target.Details
	moved.Position = d.created.Position
	message := fmt.Sprintf("That is %s from the position that riders see.", distance)
	if err := checker.Check(d.target.ID, moved); err != nil {
		message += fmt.Sprintf(" It %s.", err)
		if checker.Check(d.target.ID, d.target.Details) == nil {
			return d.rejectValue(message + " Check both numbers.")
		}
	}
	return &rejection{form: d.form, Message: message, ConfirmButton: &confirmButton{"Move it " + distance, d.created.Position.String()}}
}
