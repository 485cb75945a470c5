package httpapi

import (
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/feed"
)

const noDataMessage = "no station data is available yet"

func (h *handlers) GetStations(c *gin.Context, params api.GetStationsParams) {
	servePayload(c, h.publisher.GetStations(), params.IfNoneMatch)
}

func (h *handlers) GetPlaces(c *gin.Context, params api.GetPlacesParams) {
	servePayload(c, h.publisher.GetPlaces(), params.IfNoneMatch)
}

func (h *handlers) GetE20Stations(c *gin.Context, params api.GetE20StationsParams) {
	e20 := h.publisher.GetE20()
	if e20 == nil {
		respondUnavailable(c, noDataMessage)
		return
	}
	servePayload(c, e20.Payload, params.IfNoneMatch)
}

func (h *handlers) GetE20Meta(c *gin.Context) {
	e20 := h.publisher.GetE20()
	if e20 == nil {
		respondUnavailable(c, noDataMessage)
		return
	}
	c.Header("Cache-Control", "no-cache")
	c.JSON(http.StatusOK, api.E20Meta{
		FormatVersion:     e20.Header.FormatVersion,
		Version:           e20.Version,
		GeneratedAt:       e20.Header.GeneratedAt,
		StationCount:      e20.Header.StationCount,
		DownloadBytes:     len(e20.Brotli),
		UncompressedBytes: len(e20.Body),
	})
}

func servePayload(c *gin.Context, payload *feed.Payload, ifNoneMatch *string) {
	if payload == nil {
		respondUnavailable(c, noDataMessage)
		return
	}
	// The tag is weak because the three encodings share it.
	etag := `W/"` + payload.Version + `"`
	c.Header("Etag", etag)
	c.Header("Cache-Control", "public, no-cache")
	c.Writer.Header().Add("Vary", "Accept-Encoding")
	if ifNoneMatch != nil && (*ifNoneMatch == "*" || strings.Contains(*ifNoneMatch, strings.TrimPrefix(etag, "W/"))) {
		c.Status(http.StatusNotModified)
		return
	}

	body := payload.Body
	switch acceptEncoding := c.GetHeader("Accept-Encoding"); {
	case acceptsEncoding(acceptEncoding, "br"):
		body = payload.Brotli
		c.Header("Content-Encoding", "br")
	case acceptsEncoding(acceptEncoding, "gzip"):
		body = payload.Gzip
		c.Header("Content-Encoding", "gzip")
	}
	c.Header("Content-Length", strconv.Itoa(len(body)))
	c.Data(http.StatusOK, payload.ContentType, body)
}

// acceptsEncoding reports whether an Accept-Encoding header lists encoding with a non-zero weight.
func acceptsEncoding(header, encoding string) bool {
	for entry := range strings.SplitSeq(header, ",") {
		name, parameter, _ := strings.Cut(entry, ";")
		if strings.EqualFold(strings.TrimSpace(name), encoding) {
			_, weightText, hasWeight := strings.Cut(parameter, "=")
			if !hasWeight {
				return true
			}
			weight, err := strconv.ParseFloat(strings.TrimSpace(weightText), 64)
			return err == nil && weight > 0
		}
	}
	return false
}
