package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/api"
)

func (h *handlers) GetRoads(c *gin.Context, params api.GetRoadsParams) {
	switch payload, isAbsent := h.publisher.GetRoads(); {
	case isAbsent:
		// A cache may otherwise keep a 404 after the first import.
		c.Header("Cache-Control", "no-store")
		c.JSON(http.StatusNotFound, api.Error{Code: api.ErrorCodeNotFound, Message: "no roads are imported: run `stationfeed import-roads FILE`"})
	case payload == nil:
		respondUnavailable(c, "the road data is not loaded yet")
	default:
		servePayload(c, payload, params.IfNoneMatch)
	}
}
