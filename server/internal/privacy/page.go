// Package privacy serves the privacy statement, and erases riders' notes as it promises.
package privacy

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/report"
)

var (
	//go:embed templates/*.gohtml
	templateFiles embed.FS
	//go:embed templates/style.css
	stylesheet string
)

type statement struct {
	config.Privacy
	Stylesheet         template.CSS
	NoteDays           int
	ConfirmationDays   int
	UnavailabilityDays int
}

// RegisterRoutes adds /privacy, which is in English, or in Hindi with ?lang=hi.
func RegisterRoutes(router gin.IRouter, settings config.Privacy, logger *slog.Logger) error {
	if settings.OperatorEmail == "" {
		logger.Warn("/privacy names no contact, which the app stores require: set OPERATOR_EMAIL")
	}
	data := statement{
		Privacy:            settings,
		Stylesheet:         template.CSS(stylesheet), //nolint:gosec // It is embedded.
		NoteDays:           noteRetentionDays,
		ConfirmationDays:   report.MaxConfirmationAgeDays,
		UnavailabilityDays: report.MaxUnavailabilityAgeDays,
	}
	english, err := renderStatement("en", data)
	if err != nil {
		return err
	}
	hindi, err := renderStatement("hi", data)
	if err != nil {
		return err
	}
	digest := sha256.Sum256([]byte(stylesheet))
	policy := "default-src 'none'; style-src 'sha256-" + base64.StdEncoding.EncodeToString(digest[:]) + "'; frame-ancestors 'none'; base-uri 'none'"

	router.Match([]string{http.MethodGet, http.MethodHead}, "/privacy", func(c *gin.Context) {
		body := english
		if c.Query("lang") == "hi" {
			body = hindi
		}
		c.Header("Content-Security-Policy", policy)
		c.Header("Cache-Control", "max-age=600")
		c.Data(http.StatusOK, "text/html; charset=utf-8", body)
	})
	return nil
}

func renderStatement(language string, data statement) ([]byte, error) {
	var body bytes.Buffer
	parsed, err := template.ParseFS(templateFiles, "templates/layout.gohtml", "templates/"+language+".gohtml")
	if err == nil {
		err = parsed.Execute(&body, data)
	}
	if err != nil {
		return nil, fmt.Errorf("render privacy statement in %q: %w", language, err)
	}
	return body.Bytes(), nil
}
