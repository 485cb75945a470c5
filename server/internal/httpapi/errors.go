package httpapi

import (
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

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

// respondLimitReached has its own code, so that the app uses none of a submission's attempts on it.
func respondLimitReached(c *gin.Context, retryAfter time.Duration) {
	c.Header("Retry-After", strconv.Itoa(int(math.Ceil(retryAfter.Seconds()))))
	c.JSON(http.StatusServiceUnavailable, api.Error{Code: api.ErrorCodeLimitReached, Message: "this address has reached its daily limit of submissions"})
}

// respondInvalid answers 400. field is empty when the request as a whole is invalid.
func respondInvalid(c *gin.Context, field, message string) {
	body := api.Error{Code: api.ErrorCodeInvalid, Message: message}
	if field != "" {
		body.Field, body.Message = &field, field+" "+message
	}
	c.JSON(http.StatusBadRequest, body)
}

// respondTooLarge closes the connection, so that the server does not read the rest of the body.
func respondTooLarge(c *gin.Context) {
	c.Header("Connection", "close")
	message := fmt.Sprintf("the body exceeds %d bytes", maxBodyBytes)
	c.JSON(http.StatusRequestEntityTooLarge, api.Error{Code: api.ErrorCodeTooLarge, Message: message})
}

// respondInternal discards the headers that a failed handler has set, and closes the connection.
func respondInternal(writer http.ResponseWriter) {
	clear(writer.Header())
	writer.Header().Set("Connection", "close")
	writer.Header().Set("Content-Type", "application/json; charset=utf-8")
	writer.WriteHeader(http.StatusInternalServerError)
	_ = json.NewEncoder(writer).Encode(api.Error{Code: api.ErrorCodeInternal, Message: "internal error"})
}
