package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/api"
)

func (h *handlers) GetHealth(c *gin.Context) {
	payload := h.publisher.GetStations()
	if payload == nil {
		respondUnavailable(c, noDataMessage)
		return
	}
	health := api.Health{Version: payload.Version, Database: api.HealthDatabaseDown, Brands: map[string]api.BrandHealth{}}
	if h.publisher.IsDatabaseUp() {
		health.Database = api.HealthDatabaseUp
	}
	for brand, capturedAt := range h.publisher.GetCaptureTimes() {
		health.Brands[string(brand)] = api.BrandHealth{
			CapturedAt: capturedAt.UTC().Format(time.RFC3339),
			AgeSeconds: int(max(0, time.Since(capturedAt).Seconds())),
		}
	}
	c.Header("Cache-Control", "no-store")
	c.JSON(http.StatusOK, health)
}
