package review

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/storage"
)

// historyEntry is a correction with its station, which is nil for a bulk action.
type historyEntry struct {
	correction.Correction
	Station *stationView
	// ReturnURL is the page that shows this entry.
	ReturnURL string
}

// GetDigest describes the state that an Undo of the entry applies to.
func (e historyEntry) GetDigest() string {
	if e.Station == nil {
		return ""
	}
	return e.Station.GetDigest()
}

// GetStatus returns why the entry no longer has its whole effect, or the empty string.
func (e historyEntry) GetStatus() string {
	switch {
	case e.IsUndone():
		return "Undone"
	case e.Station == nil:
		return ""
	case e.IsReplaced(e.Station.Corrections):
		return "Replaced"
	case e.HasPriceLapsed(e.Station.Stored):
		return "Lapsed: newer price"
	default:
		return ""
	}
}

// CanUndo is false where an Undo would not restore what riders saw before.
func (e historyEntry) CanUndo() bool {
	return !e.IsUndone() && e.Kind != correction.KindEraseNote && (e.Station == nil || !e.IsReplaced(e.Station.Corrections))
}

// ExplainInvisibility returns why riders cannot see the entry's effect, or the empty string.
func (e historyEntry) ExplainInvisibility() string {
	if e.Station == nil || e.Kind == correction.KindCloseStation && !e.IsUndone() || e.Kind == correction.KindMergeStation || e.IsDismissal() {
		return ""
	}
	if e.Station.Closed || e.Station.Retired {
		return "Riders do not see this station."
	}
	switch product := e.Station.FindProduct(e.ProductName); {
	case e.Kind != correction.KindSetPrice || product == nil:
		return ""
	case product.Withheld:
		return "Riders do not see " + product.Name + " until you release it."
	case e.Station.IsExpired(product.Name):
		return "Riders do not see " + product.Name + " until you renew it."
	default:
		return ""
	}
}

func (h *handlers) showHistory(c *gin.Context) error {
	corrections, err := h.store.ListCorrections(c.Request.Context(), getPageNumber(c))
	if err != nil {
		return err
	}
	entries, err := loadHistoryEntries(c, h.store, corrections.Items)
	if err != nil {
		return err
	}
	return h.renderPage(c, http.StatusOK, page{Name: "history", Title: "History", Pagination: corrections.Pagination, Content: entries})
}

func loadHistoryEntry(c *gin.Context, store *storage.Store, correctionID int64) (*historyEntry, error) {
	found, err := store.GetCorrection(c.Request.Context(), correctionID)
	if err != nil {
		return nil, err
	}
	entries, err := loadHistoryEntries(c, store, []correction.Correction{found})
	if err != nil {
		return nil, err
	}
	return &entries[0], nil
}

func loadHistoryEntries(c *gin.Context, store *storage.Store, corrections []correction.Correction) ([]historyEntry, error) {
	var ids []string
	for _, item := range corrections {
		if item.StationID != "" {
			ids = append(ids, item.StationID)
		}
	}
	views, err := loadStationViews(c, store, ids)
	if err != nil {
		return nil, err
	}
	viewsByID := map[string]*stationView{}
	for _, view := range views {
		viewsByID[view.ID] = view
	}
	location := getLocation(c)
	entries := make([]historyEntry, len(corrections))
	for i, item := range corrections {
		entries[i] = historyEntry{item, viewsByID[item.StationID], location.String()}
	}
	return entries, nil
}
