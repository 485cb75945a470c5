// Package assets serves the stylesheets, fonts and icon that the server's pages share.
package assets

import (
	"embed"
	"io/fs"
	"net/http"
)

// ContentSecurityPolicy lets a page load these files and nothing else.
const ContentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
	"form-action 'self'; frame-ancestors 'none'; base-uri 'none'"

//go:embed files
var files embed.FS

// ServeFile responds with the file that has name. When there is none, it writes nothing and returns false.
func ServeFile(writer http.ResponseWriter, request *http.Request, name string) bool {
	path := "files/" + name
	if _, err := fs.Stat(files, path); err != nil {
		return false
	}
	writer.Header().Set("Cache-Control", "max-age=600")
	http.ServeFileFS(writer, request, files, path)
	return true
}
