package postoffice

import (
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"

	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/place"
	"sahifuel/server/internal/station"
)

const (
	firstPincode = 100000
	// The Army Postal Service's offices have no fixed place.
	firstArmyPincode = 900000
	lastPincode      = 999999
)

var (
	// The current edition writes PO for a sub office.
	officeTypes = map[string]place.OfficeType{
		"ho": place.HeadOffice, "gpo": place.HeadOffice, "so": place.SubOffice, "po": place.SubOffice,
		"bo": place.BranchOffice, "bodirectlyawheadoffice": place.BranchOffice,
	}
	digitSeparators = strings.NewReplacer(" ", "", ",", "")
)

// columns holds the index of each column, or -1 where the file lacks it.
type columns struct {
	name, pincode, officeType, district, state, lat, lng int
}

func findColumns(headings []string) columns {
	findColumn := func(keys ...string) int {
		return slices.IndexFunc(headings, func(heading string) bool { return slices.Contains(keys, station.FoldKey(heading)) })
	}
	return columns{
		name: findColumn("officename"), pincode: findColumn("pincode"), officeType: findColumn("officetype"),
		district: findColumn("district", "districtname"), state: findColumn("statename", "state"),
		lat: findColumn("latitude"), lng: findColumn("longitude"),
	}
}

func isHeader(cells []string) bool {
	c := findColumns(cells)
	return min(c.name, c.pincode, c.officeType) >= 0
}

func (c columns) parseOffice(cells []string) (place.PostOffice, error) {
	if expectedCount := 1 + max(c.name, c.pincode, c.officeType, c.district, c.state); len(cells) < expectedCount {
		return place.PostOffice{}, fmt.Errorf("has %d cells, expected at least %d", len(cells), expectedCount)
	}
	getCell := func(index int) string {
		if index < 0 || index >= len(cells) {
			return ""
		}
		return cells[index]
	}
	office := place.PostOffice{
		Name:     normalize.CleanPostalName(getCell(c.name), getCell(c.state)),
		Pincode:  parsePincode(getCell(c.pincode)),
		Type:     officeTypes[station.FoldKey(getCell(c.officeType))],
		District: normalize.CleanPostalName(getCell(c.district), getCell(c.state)),
		Position: parsePosition(getCell(c.lat), getCell(c.lng)),
	}
	switch {
	case office.Pincode == 0:
		return office, fmt.Errorf("pincode %.20q is not a six-digit PIN code", getCell(c.pincode))
	case office.Type == "":
		return office, fmt.Errorf("officetype %.20q is not HO, SO, PO or BO", getCell(c.officeType))
	case office.Name == "":
		return office, fmt.Errorf("officename %.20q holds no name", getCell(c.name))
	}
	return office, nil
}

// parsePincode accepts a spreadsheet's number formats, such as "560,001" and "560001.0". It returns zero for other text.
func parsePincode(text string) int {
	code, err := strconv.ParseFloat(digitSeparators.Replace(text), 64)
	if err != nil || code != math.Trunc(code) || code < firstPincode || code > lastPincode {
		return 0
	}
	return int(code)
}

// parsePosition returns zero for anything but decimal degrees in India. Many published coordinates are not.
func parsePosition(latText, lngText string) station.Position {
	lat, _ := strconv.ParseFloat(strings.Replace(latText, ",", ".", 1), 64)
	lng, _ := strconv.ParseFloat(strings.Replace(lngText, ",", ".", 1), 64)
	if position := (station.Position{Lat: lat, Lng: lng}); position.IsInIndia() {
		return position
	}
	return station.Position{}
}
