package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// requirementsByTag completes "<variable> must …". The tag's parameter follows it.
var requirementsByTag = map[string]string{
	"email":     "be an e-mail address",
	"gt":        "be greater than",
	"gte":       "be at least",
	"http_url":  "be an http:// or https:// URL",
	"ip|cidr":   "be an IP address or a CIDR range",
	"lowercase": "be in lower case",
	"max":       "be at most",
	"min":       "be at least",
	"oneof":     "be one of",
	"origin":    "be an origin without a path, such as https://example.com",
}

// describeParseErrors replaces the Go field names in err, which env.Parse returned, with variable names.
func describeParseErrors(err error, settingsType reflect.Type) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	causes := make([]error, len(aggregate.Errors))
	for i, cause := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			cause = fmt.Errorf("%s: %w", findVariableName(settingsType, parseError.Name), parseError.Err)
		}
		causes[i] = cause
	}
	return errors.Join(causes...)
}

// describeValidationErrors omits the values, because some are passwords.
func describeValidationErrors(err error, settingsType reflect.Type) error {
	failures, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	causes := make([]error, len(failures))
	for i, failure := range failures {
		causes[i] = fmt.Errorf("%s must %s", failure.Field(), describeRequirement(failure, settingsType))
	}
	return errors.Join(causes...)
}

func describeRequirement(failure validator.FieldError, settingsType reflect.Type) string {
	if failure.Tag() == "required_with" {
		names := strings.Fields(failure.Param())
		for i, fieldName := range names {
			names[i] = findVariableName(settingsType, fieldName)
		}
		return "be set together with " + strings.Join(names, " or ")
	}
	if failure.Tag() == "excluded_if" {
		fieldName, value, _ := strings.Cut(failure.Param(), " ")
		return fmt.Sprintf("be unset while %s is %s", findVariableName(settingsType, fieldName), value)
	}
	requirement, found := requirementsByTag[failure.Tag()]
	if !found {
		requirement = "satisfy " + failure.Tag()
	}
	return strings.TrimSpace(requirement + " " + failure.Param())
}

// findVariableName searches settingsType and its nested structs. It returns the empty string when none has fieldName.
func findVariableName(settingsType reflect.Type, fieldName string) string {
	for field := range settingsType.Fields() {
		variableName := getVariableName(field)
		if variableName != "" && field.Name == fieldName {
			return variableName
		}
		if variableName == "" && field.Type.Kind() == reflect.Struct {
			if nestedName := findVariableName(field.Type, fieldName); nestedName != "" {
				return nestedName
			}
		}
	}
	return ""
}

func getVariableName(field reflect.StructField) string {
	variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return variableName
}
