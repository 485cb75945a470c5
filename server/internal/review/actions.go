package review

import (
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/storage"
)

func (h *handlers) createCorrection(c *gin.Context) error {
	var form correctionForm
	if err := c.ShouldBindWith(&form, binding.FormPost); err != nil {
		return errInvalidForm
	}
	ctx := c.Request.Context()
	created := correction.Correction{StationID: c.Param("id"), Kind: form.Kind, CreatedBy: c.GetString(maintainerKey)}
	err := h.store.UpdateStations(ctx, func(tx *storage.Store) (bool, error) {
		targets, err := loadStationViews(c, tx, []string{created.StationID})
		if err != nil {
			return false, err
		}
		if err := form.fillCorrection(&created, targets[0]); err != nil {
			return false, err
		}
		created.CreatedAt = time.Now()
		if err := tx.SaveCorrection(ctx, &created, storage.ReportRange{FirstID: form.FirstReportID, LastID: form.LastReportID}); err != nil {
			return false, err
		}
		if created.Kind == correction.KindDismissReports && created.ReportCount == 0 {
			return false, form.rejectConflict("Those reports are already resolved.")
		}
		return created.ChangesFeed(), nil
	})
	if rejected, ok := errors.AsType[*rejection](err); ok {
		if rejected.IsConflict {
			return h.renderStation(c, http.StatusConflict, rejected)
		}
		return h.renderStation(c, http.StatusUnprocessableEntity, rejected)
	}
	if err != nil {
		return err
	}
	redirectAfterChange(c, created.ID)
	return nil
}

func (h *handlers) undoCorrection(c *gin.Context) error {
	ctx, id := c.Request.Context(), parseID(c.Param("id"))
	err := h.store.UpdateStations(ctx, func(tx *storage.Store) (bool, error) {
		undone, err := tx.GetCorrection(ctx, id)
		if err != nil || undone.IsUndone() {
			return false, err
		}
		return undone.ChangesFeed(), tx.UndoCorrection(ctx, id, c.GetString(maintainerKey), time.Now())
	})
	if err != nil {
		return err
	}
	redirectAfterChange(c, id)
	return nil
}
