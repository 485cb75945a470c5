package singleinterface

import (
	"bytes"
	"compress/gzip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/locatorhttp"
)

const (
	sitemapIndex = `<?xml version="1.0" encoding="UTF-8"?>
<sitemapindex xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
	<sitemap><loc> https://locator.example/files/goa/north_goa.xml.gz </loc></sitemap>
	<sitemap><loc>https://locator.example/indane/sitemap.xml</loc></sitemap>
</sitemapindex>`
	districtSitemap = `<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
	<url><loc>https://locator.example/indianoil-sector-8-500001/Home</loc></url>
	<url><loc>https://locator.example/indianoil-sector-8-500001/Map</loc></url>
	<url><loc>https://locator.example/indane/gas-agency-600001/Home</loc></url>
</urlset>`
)

func compressText(t testing.TB, text string) []byte {
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write([]byte(text))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}

func TestSitemapIndexGivesFuelDistricts(t *testing.T) {
	tasks, err := parseSitemap([]byte(sitemapIndex))

	require.NoError(t, err)
	assert.Equal(t, []collection.Task{{Kind: "sitemap", Target: "https://locator.example/files/goa/north_goa.xml.gz"}}, tasks)
}

func TestCompressedDistrictGivesFuelHomePages(t *testing.T) {
	tasks, err := parseSitemap(compressText(t, districtSitemap))

	require.NoError(t, err)
	assert.Equal(t, []collection.Task{{Kind: "outlet", Target: "https://locator.example/indianoil-sector-8-500001/Home"}}, tasks)
}

func TestDecompressedSitemapSizeIsLimited(t *testing.T) {
	_, err := parseSitemap(compressText(t, strings.Repeat(" ", 9<<20)))

	require.ErrorIs(t, err, locatorhttp.ErrBodyTooLarge)
}

func TestUnknownSitemapShapeIsAnError(t *testing.T) {
	for _, body := range []string{"", "<html></html>", "<sitemapindex/>", districtSitemap[:150]} {
		_, err := parseSitemap([]byte(body))

		require.ErrorIs(t, err, collection.ErrUnknownShape, body)
	}
}

func FuzzParseSitemap(f *testing.F) {
	f.Add([]byte(sitemapIndex))
	f.Add([]byte(districtSitemap))
	f.Add(compressText(f, districtSitemap))
	f.Fuzz(func(t *testing.T, body []byte) {
		tasks, _ := parseSitemap(body)
		for _, task := range tasks {
			require.LessOrEqual(t, len(task.Target), collection.MaxTargetLength)
			require.True(t, task.Kind == collection.TaskSitemap || findOutletID(task.Target) != "")
		}
	})
}
