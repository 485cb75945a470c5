package place_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/place"
)

func TestPincodeIgnoresOutletsFarFromItsAdjacentCodes(t *testing.T) {
	for name, test := range map[string]struct {
		isInCity    bool
		address     string
		lats        []float64
		expectedLat float64
	}{
		"a lone outlier gives way to the estimate":  {true, "", []float64{13.25}, 13},
		"one inlier outweighs two outliers":         {true, "", []float64{13.25, 13.25, 13.05}, 13.05},
		"a lone outlet within 15 km stays":          {true, "", []float64{13.1}, 13.1},
		"an outlet that mentions the office stays":  {true, "Fort", []float64{13.25}, 13.25},
		"several outlets without an inlier stay":    {true, "", []float64{13.25, 13.25}, 13.25},
		"a lone outlet outside a city always stays": {false, "", []float64{13.25}, 13.25},
	} {
		t.Run(name, func(t *testing.T) {
			outlets := newOutlets("Bengaluru", "560010", test.address, test.lats...)
			for _, offset := range []int{-3, -2, -1, 1, 2, 3} {
				outlets = append(outlets, newOutlet("Bengaluru", strconv.Itoa(560010+offset), "", 13+float64(offset)*0.01))
			}
			if test.isInCity {
				outlets = append(outlets, newCity("Bengaluru", "560100", 13)...)
			}
			office := place.PostOffice{Name: "Fort", Pincode: 560010, Type: place.SubOffice}

			require.InDelta(t, test.expectedLat, getLatsByCode(outlets, office)[560010], 1e-9)
		})
	}
}
