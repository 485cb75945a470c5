package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"reflect"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/go-playground/validator/v10"
)

const maxBodyBytes = 8 << 10

// newValidator checks the `validate` tags that openapi.yaml puts on the request types.
func newValidator() (*validator.Validate, error) {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		jsonName, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return jsonName
	})
	err := validate.RegisterValidation("enum", func(field validator.FieldLevel) bool {
		value, isEnum := reflect.TypeAssert[interface{ Valid() bool }](field.Field())
		return isEnum && value.Valid()
	})
	return validate, err
}

// decodeRequest fills and validates request. On failure it responds and returns false.
func (h *handlers) decodeRequest(c *gin.Context, request any) bool {
	if c.Request.ContentLength > maxBodyBytes {
		respondTooLarge(c)
		return false
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
	if _, tooLarge := errors.AsType[*http.MaxBytesError](err); tooLarge {
		respondTooLarge(c)
		return false
	}
	if err != nil {
		// A stalled upload is a network failure, which the app must retry.
		respondUnavailable(c, "the body did not arrive completely")
		return false
	}

	if err = json.Unmarshal(body, request); err == nil {
		err = h.validate.Struct(request)
	}
	if err != nil {
		field, message := describeInvalidBody(err)
		respondInvalid(c, field, message)
	}
	return err == nil
}

func describeInvalidBody(err error) (field, message string) {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return typeError.Field, "must be a string"
	}
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return "", "the body must be one JSON object"
	}
	failure := fieldErrors[0]
	switch failure.Tag() {
	case "required":
		message = "is required"
	case "max":
		message = "must have at most " + failure.Param() + " characters"
	case "uuid_rfc4122":
		message = "must be a UUID"
	case "datetime":
		message = "must be an RFC 3339 date-time"
	default:
		message = "is not one of the allowed values"
	}
	return failure.Field(), message
}
