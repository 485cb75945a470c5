// Package config reads settings from environment variables, one struct per concern.
package config

import (
	"reflect"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Database holds the MySQL settings.
type Database struct {
	// DSN is in go-sql-driver form. The storage package adds the options that it needs.
	DSN string `env:"MYSQL_DSN,required,notEmpty"`
}

// Load fills the settings struct T from its `env` tags and checks its `validate` tags.
// Its error has one line for each invalid variable.
func Load[T any]() (T, error) {
	settings, err := env.ParseAs[T]()
	if err != nil {
		return settings, describeParseErrors(err, reflect.TypeFor[T]())
	}
	validate := validator.New()
	validate.RegisterTagNameFunc(getVariableName)
	if err := validate.Struct(settings); err != nil {
		return settings, describeValidationErrors(err, reflect.TypeFor[T]())
	}
	return settings, nil
}
