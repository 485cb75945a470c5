package singleinterface

import (
	"bytes"
	"encoding/xml"
	"fmt"
	"regexp"
	"strings"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/gunzip"
	"sahifuel/server/internal/locatorhttp"
)

// lpgPathSegment marks IndianOil's LPG distributors, which share the locator's host.
const lpgPathSegment = "/indane/"

var outletURLPattern = regexp.MustCompile(fmt.Sprintf(`-(\d{1,%d})/Home$`, collection.MaxOutletIDLength))

type sitemapDocument struct {
	XMLName     xml.Name
	SitemapURLs []string `xml:"sitemap>loc"`
	PageURLs    []string `xml:"url>loc"`
}

// parseSitemap returns a task for each sitemap of an index, or for each outlet of a URL set.
func parseSitemap(body []byte) ([]collection.Task, error) {
	// An .xml.gz file comes with or without Content-Encoding.
	decompressed, err := gunzip.NewReader(bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("sitemap: %w", err)
	}
	content, err := locatorhttp.ReadLimitedBody(decompressed)
	if err != nil {
		return nil, fmt.Errorf("decompress sitemap: %w", err)
	}
	var document sitemapDocument
	if err := xml.Unmarshal(content, &document); err != nil {
		return nil, fmt.Errorf("%w: sitemap: %w", collection.ErrUnknownShape, err)
	}

	switch root := document.XMLName.Local; {
	case root == "sitemapindex" && len(document.SitemapURLs) > 0:
		return createTasks(collection.TaskSitemap, document.SitemapURLs)
	case root == "urlset":
		return createTasks(collection.TaskOutlet, document.PageURLs)
	default:
		return nil, fmt.Errorf("%w: root element <%s> lists no sitemaps or pages", collection.ErrUnknownShape, root)
	}
}

func createTasks(kind collection.TaskKind, locations []string) ([]collection.Task, error) {
	var tasks []collection.Task
	for _, location := range locations {
		location = strings.TrimSpace(location)
		if len(location) > collection.MaxTargetLength {
			return nil, fmt.Errorf("%w: <loc> exceeds %d bytes", collection.ErrUnknownShape, collection.MaxTargetLength)
		}
		if strings.Contains(location, lpgPathSegment) || (kind == collection.TaskOutlet && findOutletID(location) == "") {
			continue
		}
		tasks = append(tasks, collection.Task{Kind: kind, Target: location})
	}
	return tasks, nil
}

// findOutletID returns "" when pageURL is not an outlet's home page.
func findOutletID(pageURL string) string {
	if match := outletURLPattern.FindStringSubmatch(pageURL); match != nil {
		return match[1]
	}
	return ""
}
