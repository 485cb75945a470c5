package highways_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/road"
	"sahifuel/server/internal/source/highways"
)

const lineGeometry = `{"type":"LineString","coordinates":[[77,13],[77,14]]}`

func formatFeature(properties, geometry string) string {
	return fmt.Sprintf(`{"type":"Feature","properties":%s,"geometry":%s}`, properties, geometry)
}

func formatCollection(features ...string) string {
	return `{"type":"FeatureCollection","crs":{"type":"name"},"features":[` + strings.Join(features, ",") + "]}\n"
}

func readText(t *testing.T, text string) (*highways.Content, error) {
	path := filepath.Join(t.TempDir(), "roads.geojson")
	require.NoError(t, os.WriteFile(path, []byte(text), 0o600))
	return highways.Read(path, func(int, int) {})
}

func TestMultiLineWithElevationsSharesItsLength(t *testing.T) {
	content, err := readText(t, formatCollection(formatFeature(`{"Name":"NH 44","length_km":400}`,
		`{"type":"MultiLineString","coordinates":[[[77,13,900],[77,14,880]],[[77,15,0]],[[77,15,0],[77,18,0]]]}`)))

	require.NoError(t, err)
	require.Len(t, content.Lines, 2)
	require.Equal(t, orb.LineString{{77, 13}, {77, 14}}, content.Lines[0].Points)
	require.InDelta(t, 100, content.Lines[0].LengthKm, 0.001)
	require.InDelta(t, 300, content.Lines[1].LengthKm, 0.001)
}

func TestOtherFeaturesAreCountedAndSkipped(t *testing.T) {
	content, err := readText(t, formatCollection(
		formatFeature("null", "null"),
		formatFeature("{}", `{"type":"Point","coordinates":[77,13]}`),
		formatFeature("{}", `{"type":"LineString","coordinates":[]}`),
		formatFeature("{}", `{"type":"LineString","coordinates":[[66,25],[69,25]]}`),
		formatFeature("null", lineGeometry)))

	require.NoError(t, err)
	require.Equal(t, []road.Line{{Points: orb.LineString{{77, 13}, {77, 14}}}}, content.Lines)
	require.Equal(t, 3, content.NonLineCount)
	require.Equal(t, 1, content.ForeignLineCount)
}

func TestByteOrderMarkIsIgnored(t *testing.T) {
	content, err := readText(t, "\ufeff"+formatCollection(formatFeature("{}", lineGeometry)))

	require.NoError(t, err)
	require.Len(t, content.Lines, 1)
}

func TestRoadName(t *testing.T) {
	for properties, expected := range map[string]string{
		`{"Name":"NH 30, 27, 731"}`:              "NH 30",
		`{"Name":"NH 965G;NH 166"}`:              "NH 965G",
		`{"Name":"NH 151 a"}`:                    "NH 151A",
		`{"Name":"NH 48 NH 148D"}`:               "NH 48",
		`{"Name":" Rohtak\nBypass"}`:             "Rohtak Bypass",
		`{"Name":"TOWN BYPASS"}`:                 "Town Bypass",
		`{"ref":"MDR 12"}`:                       "MDR 12",
		`{"ref":"NH48;AH47","name":"Pune Road"}`: "NH 48",
		`{"ref":null,"name":"Pune Road"}`:        "Pune Road",
	} {
		content, err := readText(t, formatCollection(formatFeature(properties, lineGeometry)))

		require.NoError(t, err)
		require.Equal(t, expected, content.Lines[0].Name, properties)
	}
}

func TestBadFileNamesItsCause(t *testing.T) {
	valid := formatCollection(formatFeature("{}", lineGeometry))
	formatLine := func(coordinates string) string {
		return formatCollection(formatFeature("{}", `{"type":"LineString","coordinates":`+coordinates+"}"))
	}
	for text, expected := range map[string]string{
		"":                                      "the file is empty",
		"origin,destination\n":                  "not a GeoJSON FeatureCollection",
		"\x1f\x8b\x08\x00":                      "decompress the file: unexpected EOF",
		`[1,2]`:                                 "not a GeoJSON FeatureCollection",
		`{"type":"Topology","arcs":[]}`:         "not a GeoJSON FeatureCollection",
		formatCollection():                      "holds no LineString",
		valid + valid:                           "continues after its FeatureCollection",
		formatLine(`[["77","13"],["77","14"]]`): "feature 1: invalid GeoJSON",
		formatLine(`[[13,77],[14,77]]`):         "feature 1: the coordinates [13 77] are swapped",
		formatLine(`[[8571600,1459732],[8571600,1574216]]`): "1 of 1 lines lie outside India",
	} {
		_, err := readText(t, text)

		require.ErrorContains(t, err, expected, text)
	}
}

func TestEveryTruncationIsRefused(t *testing.T) {
	text := strings.TrimSpace(formatCollection(formatFeature("{}", lineGeometry), formatFeature("{}", lineGeometry)))
	for length := 1; length < len(text); length++ {
		_, err := readText(t, text[:length])

		require.ErrorContains(t, err, "the file is truncated", text[:length])
	}
}

func TestFileOverTheSizeLimitIsRefusedUnread(t *testing.T) {
	path := filepath.Join(t.TempDir(), "roads.geojson")
	require.NoError(t, os.WriteFile(path, nil, 0o600))
	require.NoError(t, os.Truncate(path, 501e6))

	_, err := highways.Read(path, func(int, int) {})

	require.ErrorContains(t, err, "the file has 501 MB, and the limit is 500 MB")
}
