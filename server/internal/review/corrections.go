package review

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/storage"
)

const staleStationMessage = "This station changed after you loaded the page, through another decision or an import. Check it as it is now, then decide again."

// createCorrection is the action of every form about one station.
func createCorrection(c *gin.Context, tx *storage.Store) (actionResult, error) {
	d := &decision{ctx: c.Request.Context(), tx: tx}
	if err := c.ShouldBindWith(&d.form, binding.FormPost); err != nil {
		return actionResult{}, errInvalidForm
	}
	apply := d.selectHandler()
	if apply == nil {
		return actionResult{}, errInvalidForm
	}
	var err error
	if d.target, err = loadStationView(c, tx, c.Param("id")); err != nil {
		return actionResult{}, err
	}
	if isStale(c, d.target.GetDigest()) {
		return actionResult{}, d.rejectConflict(staleStationMessage)
	}
	d.created = newCorrection(c, d.form.Kind)
	d.created.StationID = d.target.ID
	if err := apply(); err != nil {
		return actionResult{}, err
	}
	return buildActionResult(d.ctx, tx, &d.created)
}

func newCorrection(c *gin.Context, kind correction.Kind) correction.Correction {
	return correction.Correction{Kind: kind, CreatedBy: c.GetString(maintainerKey), CreatedAt: time.Now()}
}

func undoCorrection(c *gin.Context, tx *storage.Store) (actionResult, error) {
	ctx := c.Request.Context()
	entry, err := loadHistoryEntry(c, tx, parseID(c.Param("id")))
	if err != nil {
		return actionResult{}, err
	}
	if entry.IsUndone() {
		return actionResult{}, conflictError{entry.UndoneBy + " has already undone that."}
	}
	if isStale(c, entry.GetDigest()) || !entry.CanUndo() {
		return actionResult{}, conflictError{staleStationMessage}
	}
	result, err := buildActionResult(ctx, tx, &entry.Correction)
	if err != nil {
		return actionResult{}, err
	}
	if err := removeManualProducts(ctx, tx, &entry.Correction); err != nil {
		return actionResult{}, err
	}
	return result, tx.UndoCorrection(ctx, entry.ID, c.GetString(maintainerKey), time.Now())
}

// buildActionResult sets ChangesFeed, which reloads the feed, unless c erases a note or dismisses no evidence.
// Call it while c's reports are resolved.
func buildActionResult(ctx context.Context, tx *storage.Store, c *correction.Correction) (result actionResult, err error) {
	result.CorrectionID = c.ID
	if c.IsDismissal() {
		result.ChangesFeed, err = tx.HasResolvedEvidence(ctx, c.ID)
	} else {
		result.ChangesFeed = c.Kind != correction.KindEraseNote
	}
	return result, err
}
