package review

import (
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/hold"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/storage"
)

// decisionLabels names the statuses that a form can give a held change.
var decisionLabels = map[hold.Status]string{
	hold.StatusAccepted:  "Accepted",
	hold.StatusDiscarded: "Discarded",
	hold.StatusPending:   "Waiting again",
}

type heldContent struct {
	Pending []*hold.Change
	Closed  []*hold.Change
	// StationLabels holds the name and city of each example's station, by ID.
	StationLabels map[string]string
}

func (h *handlers) showHeld(c *gin.Context) error {
	ctx := c.Request.Context()
	pending, err := h.store.ListPendingChanges(ctx)
	if err != nil {
		return err
	}
	closed, err := h.store.ListClosedChanges(ctx, getPageNumber(c))
	if err != nil {
		return err
	}
	var ids []string
	for _, change := range pending {
		for _, example := range change.Examples {
			ids = append(ids, example.StationID)
		}
	}
	stations, err := h.store.GetStations(ctx, ids)
	if err != nil {
		return err
	}
	content := heldContent{Pending: pending, Closed: closed.Items, StationLabels: map[string]string{}}
	for _, s := range stations {
		content.StationLabels[s.ID] = joinParts(", ", s.Name, s.City)
	}
	return h.renderPage(c, http.StatusOK, page{Name: "held", Title: "Held changes", Pagination: closed.Pagination, Content: content})
}

func (h *handlers) listPendingChanges(c *gin.Context) ([]*hold.Change, error) {
	return h.store.ListPendingChanges(c.Request.Context())
}

func decideHeldChange(c *gin.Context, tx *storage.Store) (actionResult, error) {
	decided := ingest.Decision{
		ChangeID:   parseID(c.Param("id")),
		Revision:   int(parseID(c.PostForm("revision"))),
		Status:     hold.Status(c.PostForm("status")),
		Maintainer: c.GetString(maintainerKey),
	}
	if decisionLabels[decided.Status] == "" {
		return actionResult{}, errInvalidForm
	}
	change, changesStations, err := ingest.DecideChange(c.Request.Context(), tx, decided, time.Now())
	if errors.Is(err, ingest.ErrChangeOutdated) {
		return actionResult{}, conflictError{"A later run or another maintainer has dealt with this change since you loaded the page. Look at it again."}
	}
	if err != nil {
		return actionResult{}, err
	}
	return actionResult{ChangesFeed: changesStations, Message: decisionLabels[change.Status] + ". " + change.Description}, nil
}
