// Package api holds the wire types and the Gin server interface, generated from openapi.yaml.
package api

//go:generate go tool oapi-codegen --config oapi-codegen.yaml ../../openapi.yaml
