package review

import (
	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

// findSourceName is the source that riders see for a published find.
const findSourceName = "A rider’s find, checked by a maintainer"

var findReasons = []report.Reason{report.ReasonAlsoSells}

// findView is the open finds of one product at one station.
type findView struct {
	report.Group
	Station *stationView
	Field   field
}

func (h *handlers) showFinds(c *gin.Context) error {
	ids, err := h.store.ListReportedStationIDs(c.Request.Context(), findReasons, getPageNumber(c))
	if err != nil {
		return err
	}
	return h.renderStationList(c, page{Name: "finds", Title: "Finds"}, ids)
}

// ListFinds returns the station's finds, by product.
func (v *stationView) ListFinds() []findView {
	finds := make([]findView, len(v.FindGroups))
	for i, group := range v.FindGroups {
		finds[i] = findView{group, v, v.GetField(group.ProductName, correction.KindPublishFind, correction.KindDismissFinds)}
	}
	return finds
}

func (d *decision) decideFind() error {
	fuel, _ := station.LookUpFuel(d.form.ProductName)
	if !fuel.IsPublished() {
		return errInvalidForm
	}
	d.created.ProductName, d.created.Grade = fuel.Name, fuel.Grade
	price, err := d.parsePrice()
	if err != nil {
		return err
	}
	if d.form.Kind == correction.KindPublishFind {
		// A row of import-csv is dated likewise, so that one of the same day can replace this product.
		today := station.DayOf(d.created.CreatedAt).Start()
		product := station.Product{Name: fuel.Name, Grade: fuel.Grade, SourceKind: station.SourceManual, SourceName: findSourceName, VerifiedAt: today}
		if price != 0 {
			product.Price, product.PriceUpdatedAt = price, today
		}
		if err := d.addManualProducts(d.target, product); err != nil {
			return err
		}
	}
	return d.saveResolution()
}
