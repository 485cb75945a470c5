package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/source"
)

func TestMissingCityAndStateAreInferred(t *testing.T) {
	type locality struct{ city, state string }
	hassan, alur, kannur := locality{"Hassan", "Karnataka"}, locality{"Alur", "Karnataka"}, locality{"Kannur", "Kerala"}
	for name, test := range map[string]struct {
		neighbours []locality
		address    string
		lat        float64
		expected   locality
	}{
		"from the majority":       {[]locality{hassan, hassan, alur}, "Lake Road", 13.1, hassan},
		"from the address first":  {[]locality{hassan, hassan, alur}, "Lake Road, Alur Taluk", 13.1, alur},
		"no city between towns":   {[]locality{hassan, hassan, alur, alur}, "", 13.1, locality{"", "Karnataka"}},
		"nothing at a border":     {[]locality{hassan, hassan, kannur, kannur}, "", 13.1, locality{}},
		"nothing from one outlet": {[]locality{hassan}, "", 13.1, locality{}},
		"nothing beyond 25 km":    {[]locality{hassan, hassan}, "", 13.23, locality{}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			incomplete := newOutlet(100, 0)
			incomplete.Details = &source.Details{Address: test.address, Lat: test.lat, Lng: 76}
			f.applyPartial(incomplete)
			neighbours := newOutlets(1, len(test.neighbours), 0)
			for i, neighbour := range test.neighbours {
				neighbours[i].Details.City, neighbours[i].Details.State = neighbour.city, neighbour.state
			}

			f.applyPartial(neighbours...)

			stored := f.getStation("iocl-100")
			require.Equal(t, test.expected, locality{stored.City, stored.State})
		})
	}
}
