package locatormock

import (
	"encoding/json"
	"io"
	"net/http"
	"strconv"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

const bpclResultLimit = 100

type object = map[string]any

// newBPCLHandler searches a circle, the smaller of the two shapes that the API may use.
func newBPCLHandler(outlets []source.Outlet) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /retail/v2/bpcl/retail/rolocators", func(w http.ResponseWriter, r *http.Request) {
		readNumber := func(name string) float64 {
			value, _ := strconv.ParseFloat(r.FormValue(name), 64)
			return value
		}
		centre, radiusKm := station.Position{Lat: readNumber("latitude"), Lng: readNumber("longitude")}, readNumber("radius")/1000

		var points []object
		for _, outlet := range outlets {
			position := station.Position{Lat: outlet.Details.Lat, Lng: outlet.Details.Lng}
			if len(points) < bpclResultLimit && centre.DistanceKm(position) <= radiusKm {
				points = append(points, renderPoint(outlet))
			}
		}
		if len(points) == 0 {
			w.WriteHeader(http.StatusNotFound)
			_, _ = io.WriteString(w, `{"errors":[{"type":"NoDataFoundError"}]}`)
			return
		}
		_ = json.NewEncoder(w).Encode(object{"pointOfServices": points, "status": "success", "statusCode": http.StatusOK})
	})
	return mux
}

func renderPoint(outlet source.Outlet) object {
	details := outlet.Details
	point := object{
		"roId": outlet.OutletID, "name": details.Name, "displayName": details.Name,
		"telephone": details.Phone, "email": "dealer@example.com",
		"geoPoint": object{"latitude": details.Lat, "longitude": details.Lng},
		"address": object{
			"formattedAddress": details.Address, "town": details.City, "postalCode": details.Pincode,
			"region": object{"name": details.State},
		},
	}
	var prices []object
	for _, product := range outlet.Products {
		prices = append(prices, object{
			"code": product.Name, "displayName": product.Name, "price": product.PriceINR, "date": "2026-07-14T00:30:00+0000",
		})
	}
	if len(prices) > 0 {
		point["weekDayFuelPriceList"] = prices
	}
	return point
}
