package review

import (
	"crypto/sha256"
	_ "embed"
	"encoding/base64"
	"html/template"

	"sahifuel/server/internal/assets"
)

// unsavedInputScript is the pages' only script. It guards each input whose attribute data-saved holds its stored value.
//
//go:embed unsaved_input.js
var unsavedInputScript template.JS

var contentSecurityPolicy = formatSecurityPolicy()

// formatSecurityPolicy allows unsavedInputScript by its hash, so that no other script can run.
func formatSecurityPolicy() string {
	digest := sha256.Sum256([]byte(unsavedInputScript))
	return assets.ContentSecurityPolicy + "; script-src 'sha256-" + base64.StdEncoding.EncodeToString(digest[:]) + "'"
}
