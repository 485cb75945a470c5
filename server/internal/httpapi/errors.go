package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/api"
)

const retryAfterSeconds = "30"

// respondUnavailable answers every temporary failure. A 4xx, 429 included, would
// make the app mark a queued report as failed.
func respondUnavailable(c *gin.Context, message string) {
	c.Header("Retry-After", retryAfterSeconds)
	c.JSON(http.StatusServiceUnavailable, api.Error{Code: api.ErrorCodeUnavailable, Message: message})
}

// respondInvalid answers 400. field is empty when the request as a whole is invalid.
func respondInvalid(c *gin.Context, field, message string) {
	body := api.Error{Code: api.ErrorCodeInvalid, Message: message}
	if field != "" {
		body.Field, body.Message = &field, field+" "+message
	}
	c.JSON(http.StatusBadRequest, body)
}
