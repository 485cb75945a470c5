// Package config reads settings from environment variables, one struct per concern.
package config

import (
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Database holds the MySQL settings.
type Database struct {
	// DSN is in go-sql-driver form. The storage package adds the options that it needs.
	DSN string `env:"MYSQL_DSN,required,notEmpty"`
}

// Load fills the settings struct T from its `env` tags and checks its `validate` tags.
func Load[T any]() (T, error) {
	settings, err := env.ParseAs[T]()
	if err != nil {
		return settings, fmt.Errorf("read settings: %w", err)
	}
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return variableName
	})
	if err := validate.Struct(settings); err != nil {
		return settings, fmt.Errorf("invalid settings: %w", err)
	}
	return settings, nil
}
