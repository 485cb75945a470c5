// Package privacy serves the privacy statement, and erases riders' notes as it promises.
package privacy

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/assets"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/report"
)

//go:embed templates
var templateFiles embed.FS

type statement struct {
	config.Privacy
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

	router.GET("/privacy", func(c *gin.Context) {
		body := english
		if c.Query("lang") == "hi" {
			body = hindi
		}
		c.Header("Content-Security-Policy", assets.ContentSecurityPolicy)
		c.Header("Cache-Control", "max-age=600")
		c.Data(http.StatusOK, "text/html; charset=utf-8", body)
	})
	router.GET("/privacy/assets/:name", func(c *gin.Context) {
		if !assets.ServeFile(c.Writer, c.Request, c.Param("name")) {
			c.Status(http.StatusNotFound)
		}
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
