package plausibility_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"sahifuel/server/internal/plausibility"
	"sahifuel/server/internal/station"
)

// newCoastalCity returns 1,600 outlets about a kilometre apart, east of a coast at 74° E and north of 15° N.
func newCoastalCity() []station.Station {
	var outlets []station.Station
	for i := range 1600 {
		outlets = append(outlets, station.Station{ID: fmt.Sprint("iocl-", i), SourceKind: station.SourceLocator, Details: station.Details{
			Position: station.Position{Lat: 15 + float64(i/40)/100, Lng: 74 + float64(i%40)/100},
			City:     "Portpur", State: "Goa", Pincode: "403001",
		}})
	}
	return outlets
}

func newPosition(lat, lng float64) station.Position { return station.Position{Lat: lat, Lng: lng} }

func TestPositionAmongOutletsIsAccepted(t *testing.T) {
	checker := plausibility.NewChecker(newCoastalCity())

	for name, details := range map[string]station.Details{
		"with its areas":       {Position: newPosition(15.205, 74.205), City: "Portpur", State: "Goa", Pincode: "403001"},
		"on the coast":         {Position: newPosition(15.2, 73.995)},
		"in an unlisted place": {Position: newPosition(15.205, 74.205), City: "Newgaon", Pincode: "403999"},
	} {
		assert.NoError(t, checker.Check("", details), name)
	}
}

func TestImplausiblePositionGetsItsDistance(t *testing.T) {
	checker := plausibility.NewChecker(newCoastalCity())

	for expected, details := range map[string]station.Details{
		"is 979 km from Portpur and 979 km from PIN code 403001":                         {Position: newPosition(24, 74.2), City: "Portpur", Pincode: "403001"},
		"is 979 km from the middle of Goa":                                               {Position: newPosition(24, 74.2), State: "Goa"},
		"is more than 50 km from every known outlet":                                     {Position: newPosition(15.2, 70)},
		"is 32 km from the nearest known outlet":                                         {Position: newPosition(15.2, 73.7)},
		"seems to be in the sea or across a border, 3.2 km beyond the last known outlet": {Position: newPosition(15.2, 73.97)},
	} {
		assert.EqualError(t, checker.Check("", details), expected)
	}
}

func TestMisplacedOutletDoesNotExtendItsCity(t *testing.T) {
	outlets := newCoastalCity()
	outlets[0].Position = newPosition(24, 74.2)

	err := plausibility.NewChecker(outlets).Check("", station.Details{Position: newPosition(24, 74.2), City: "Portpur"})

	assert.EqualError(t, err, "is 979 km from Portpur")
}

func TestCityOfAnotherStateIsNoEvidence(t *testing.T) {
	checker := plausibility.NewChecker(newCoastalCity()[:10])

	assert.NoError(t, checker.Check("", station.Details{Position: newPosition(24, 85), City: "Portpur", State: "Bihar"}))
}

func TestStationIsNoEvidenceForItsOwnPosition(t *testing.T) {
	outlets := newCoastalCity()
	outlets[0].Position = newPosition(15.2, 70)

	assert.Error(t, plausibility.NewChecker(outlets).Check("iocl-0", station.Details{Position: newPosition(15.2, 70)}))
}

func TestFewStoredOutletsMakeNoPositionRemote(t *testing.T) {
	assert.NoError(t, plausibility.NewChecker(newCoastalCity()[:999]).Check("", station.Details{Position: newPosition(24, 85)}))
}

func TestLikelyDuplicate(t *testing.T) {
	stored := station.Station{Brand: "hpcl", Details: station.Details{Name: "Neem Filling Station", Position: newPosition(15, 74)}}
	for name, test := range map[string]struct {
		brand    station.Brand
		name     string
		lat      float64
		expected bool
	}{
		"another name at 100 m":   {"hpcl", "Peepal Fuels", 15.0009, true},
		"the dealer at 1 km":      {"hpcl", "M/s NEEM HP Petrol Pump", 15.009, true},
		"another name at 300 m":   {"hpcl", "Peepal Filling Station", 15.0027, false},
		"the dealer at 3 km":      {"hpcl", "Neem Filling Station", 15.027, false},
		"another brand next door": {"iocl", "Neem Filling Station", 15.0001, false},
	} {
		typed := station.Station{Brand: test.brand, Details: station.Details{Name: test.name, Position: newPosition(test.lat, 74)}}

		assert.Equal(t, test.expected, plausibility.IsLikelyDuplicate(&typed, &stored), name)
	}
}
