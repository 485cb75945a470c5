package locatormock

import (
	"compress/gzip"
	"encoding/json"
	"fmt"
	"html"
	"io"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

const sitemapNamespace = `xmlns="http://www.sitemaps.org/schemas/sitemap/0.9"`

// platform describes one SingleInterface site.
type platform struct {
	masterOutletID   string
	pricePath        string
	breadcrumbPrefix string
	renderCard       func(source.Product) string
}

var (
	ioclPlatform = platform{"99528", "/getPetrolPricesForIOCL.php", "", renderIOCLCard}
	hpclPlatform = platform{"96681", "/getPetrolPricesForHPCL.php", "Fuel station in ", renderHPCLCard}

	ioclIcons = map[string]string{
		"Petrol": "icn-petrol", "Diesel": "icn-diesel", "XP100": "icn-xp", "XP95": "icn-xptwo", "XtraGreen Diesel": "icn-indigreen",
	}
)

func renderIOCLCard(product source.Product) string {
	return fmt.Sprintf(`<span class="sprite-icon fuel-icon %s"></span><span class="fuel-text">₹ %.2f/ltr</span>`, ioclIcons[product.Name], product.PriceINR)
}

func renderHPCLCard(product source.Product) string {
	return fmt.Sprintf(`<span class="fuel_Name">%s</span><span class="fuel-text">%.2f ₹/L</span><div class="in-stock">In Stock</div>`, product.Name, product.PriceINR)
}

func newPlatformHandler(site platform, outlets []source.Outlet) http.Handler {
	outletsByID, slugsByDistrict := map[string]source.Outlet{}, map[string][]string{}
	for _, outlet := range outlets {
		outletsByID[outlet.OutletID] = outlet
		district := fmt.Sprintf("/files/enterprise/sitemap/google/%s/%s_/%s_.xml.gz",
			site.masterOutletID, station.FoldKey(outlet.Details.State), station.FoldKey(outlet.Details.City))
		slugsByDistrict[district] = append(slugsByDistrict[district], "petrol-pump-"+outlet.OutletID)
	}
	writeIndex := func(w http.ResponseWriter, r *http.Request) {
		writeSitemapIndex(w, r.Host, slices.Sorted(maps.Keys(slugsByDistrict)))
	}

	mux := http.NewServeMux()
	mux.HandleFunc("GET /robots.txt", func(w http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(w, "User-agent: *\nDisallow: /admin/\n")
	})
	mux.HandleFunc("GET /error.html", func(w http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(w, "<html><head><title>Page not found</title></head></html>")
	})
	mux.HandleFunc("GET /sitemap.xml", writeIndex)
	mux.HandleFunc("GET /files/enterprise/sitemap/google/"+site.masterOutletID+"/locations.xml", writeIndex)
	mux.HandleFunc("GET /files/enterprise/", func(w http.ResponseWriter, r *http.Request) {
		writeDistrictSitemap(w, r.Host, slugsByDistrict[r.URL.Path])
	})
	mux.HandleFunc("GET /{slug}/Home", func(w http.ResponseWriter, r *http.Request) {
		writeOutletPage(w, site, outletsByID[strings.TrimPrefix(r.PathValue("slug"), "petrol-pump-")])
	})
	mux.HandleFunc("GET "+site.pricePath, func(w http.ResponseWriter, r *http.Request) {
		if r.FormValue("master_outlet_id") == site.masterOutletID {
			writePriceFragment(w, site, outletsByID[r.FormValue("outlet_id")].Products)
		}
	})
	return mux
}

func writeSitemapIndex(w io.Writer, host string, districtPaths []string) {
	fmt.Fprintf(w, "<sitemapindex %s>", sitemapNamespace)
	for _, path := range districtPaths {
		fmt.Fprintf(w, "<sitemap><loc>http://%s%s</loc></sitemap>", host, path)
	}
	fmt.Fprint(w, "</sitemapindex>")
}

func writeDistrictSitemap(w io.Writer, host string, slugs []string) {
	compressor := gzip.NewWriter(w)
	defer compressor.Close()
	fmt.Fprintf(compressor, "<urlset %s>", sitemapNamespace)
	for _, slug := range slugs {
		for _, page := range []string{"Home", "Map", "Contact-Us"} {
			fmt.Fprintf(compressor, "<url><loc>http://%s/%s/%s</loc></url>", host, slug, page)
		}
	}
	fmt.Fprint(compressor, "</urlset>")
}

// writeOutletPage advertises XP100 and Power 100 on every page, as the real sites do.
func writeOutletPage(w io.Writer, site platform, outlet source.Outlet) {
	details := outlet.Details
	opens, closes, _ := strings.Cut(details.Hours, " - ")
	fmt.Fprint(w, `<html><head><title>Petrol pump</title><script type="application/ld+json">`)
	_ = json.NewEncoder(w).Encode([]object{
		{"@type": "ItemList", "itemListElement": []object{{"@type": "IndividualProduct", "name": "XP100"}}},
		{"@type": "LocalBusiness", "openingHoursSpecification": slices.Repeat([]object{{"opens": opens, "closes": closes}}, 7)},
		{"@type": "BreadcrumbList", "itemListElement": []object{
			{"position": 1, "item": object{"name": "Home"}},
			{"position": 2, "item": object{"name": site.breadcrumbPrefix + html.EscapeString(details.State)}},
		}},
		{
			"@type": "GasStation", "alternateName": html.EscapeString(details.Name), "telephone": []string{details.Phone},
			"contactPoint": object{"name": "Contact Name", "email": "dealer@example.com"},
			"geo": object{
				"latitude":  strconv.FormatFloat(details.Lat, 'f', -1, 64),
				"longitude": strconv.FormatFloat(details.Lng, 'f', -1, 64),
			},
			"address": object{
				"streetAddress": html.EscapeString(details.Address), "addressRegion": html.EscapeString(details.City), "postalCode": details.Pincode,
			},
		},
	})
	fmt.Fprintf(w, `</script></head><body><input id="jsOutletId" type="hidden" value="%s">`, outlet.OutletID)
	fmt.Fprintf(w, `<div class="fule-price-card">%s</div></body></html>`, renderHPCLCard(source.Product{Name: "Power 100", PriceINR: 168}))
}

func writePriceFragment(w io.Writer, site platform, products []source.Product) {
	fmt.Fprint(w, `<section class="section fuel-section"><ul class="fuel-wrapper list-unstyled">`)
	for _, product := range products {
		fmt.Fprintf(w, `<li class="slide-item"><div class="fule-price-card">%s</div></li>`, site.renderCard(product))
	}
	fmt.Fprint(w, `</ul></section><input type="hidden" name="roNumber" id="roNumber" value="">`)
}
