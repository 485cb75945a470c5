package postoffice_test

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/place"
	"sahifuel/server/internal/source/postoffice"
	"sahifuel/server/internal/station"
)

const (
	header = "officename,pincode,officetype,district,statename\n"
	sample = header + "Lakeview S.O (Bangalore),560901,SO,Bangalore,KARNATAKA\nHilltop B.O,573901,BO,Hassan,KARNATAKA\n"
)

var sampleOffices = []place.PostOffice{
	{Name: "Lakeview", Pincode: 560901, Type: place.SubOffice, District: "Bengaluru"},
	{Name: "Hilltop", Pincode: 573901, Type: place.BranchOffice, District: "Hassan"},
}

func compressText(t *testing.T, text string) string {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := io.WriteString(writer, text)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.String()
}

func createRows(rowCount int) string {
	var rows strings.Builder
	for i := range rowCount {
		fmt.Fprintf(&rows, "Lakeview S.O,%d,SO,Hassan,KARNATAKA\n", 500000+i)
	}
	return rows.String()
}

func TestEverySavedFormGivesTheSameOffices(t *testing.T) {
	for name, content := range map[string]string{
		"plain":               sample,
		"gzip":                compressText(t, sample),
		"Windows":             "\ufeff" + strings.NewReplacer("\n", "\r\n", ",", ";").Replace(sample),
		"number formats":      strings.NewReplacer("560901", `"560,901"`, "573901", "573901.0").Replace(sample),
		"joined and repeated": sample + sample,
		"army office":         sample + "1 CBPO,900056,HO,NA,NA\n",
		"current edition": "CircleName,RegionName,DivisionName,OfficeName,Pincode,OfficeType,Delivery,District,StateName,Latitude,Longitude\n" +
			"Karnataka Circle,South,Hassan,HILLTOP BO,573901,B.O,Delivery,HASSAN,KARNATAKA,NA,NA\n" +
			"Karnataka Circle,HQ,East,Lakeview SO,560901,PO,Non Delivery,BENGALURU,KARNATAKA,0,0\n",
	} {
		t.Run(name, func(t *testing.T) {
			directory, err := postoffice.Read(strings.NewReader(content))

			require.NoError(t, err)
			require.Equal(t, postoffice.Directory{Offices: sampleOffices}, directory)
		})
	}
}

func TestOfficeIsNamedAfterItsPlace(t *testing.T) {
	for rawName, expected := range map[string]string{
		"Lakeview(East) S.O":   "Lakeview East",
		"Lakeview (Hassan) SO": "Lakeview",
		"Bangalore G.P.O.":     "Bengaluru",
		"ABC LAYOUT S.O.":      "Abc Layout",
		"Cafe\u0301ganj SO":    "Caféganj",
		"Bus Depo":             "Bus Depo",
	} {
		directory, err := postoffice.Read(strings.NewReader(header + rawName + ",560901,SO,,\n"))

		require.NoError(t, err)
		require.Equal(t, expected, directory.Offices[0].Name)
	}
}

func TestCoordinatesInIndiaAreKept(t *testing.T) {
	directory, err := postoffice.Read(strings.NewReader("officename;pincode;officetype;latitude;longitude\nLakeview;560901;SO;12,95;77,6\n"))

	require.NoError(t, err)
	require.Equal(t, station.Position{Lat: 12.95, Lng: 77.6}, directory.Offices[0].Position)
}

func TestAFewInvalidRowsOfALargeFileAreSkipped(t *testing.T) {
	directory, err := postoffice.Read(strings.NewReader(header + "Lakeview,56090,SO,,\n" + createRows(1000)))

	require.NoError(t, err)
	require.Len(t, directory.Offices, 1000)
	require.Len(t, directory.SkippedRows, 1)
	require.EqualError(t, directory.SkippedRows[0], `row 2: pincode "56090" is not a six-digit PIN code`)
}

func TestBadFileIsRefusedWithItsCause(t *testing.T) {
	compressed := compressText(t, header+createRows(1000))
	for expected, content := range map[string]string{
		"expected India Post's directory":                  "name,lat,lng\nLakeview,13,77\n",
		"no header in the first 30 rows":                   "",
		"no post office below its header":                  header,
		`row 4: officetype "XO" is not HO, SO, PO or BO`:   sample + "Riverside,560902,XO,,\n",
		`row 4: officename "" holds no name`:               sample + ",560902,SO,,\n",
		"it is the last row, so the file may be cut short": header + createRows(1000) + "Riverside S.O,5609",
		"the gzip file is cut short":                       compressed[:len(compressed)/2],
		"the file exceeds 64 MB":                           compressText(t, strings.Repeat("a", 65e6)),
	} {
		_, err := postoffice.Read(strings.NewReader(content))

		require.ErrorContains(t, err, expected)
	}
}
