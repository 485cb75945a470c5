package review

import (
	"slices"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/plausibility"
	"sahifuel/server/internal/spatial"
	"sahifuel/server/internal/station"
)

// duplicate is a manual station and a locator's station that seem to be one pump.
type duplicate struct {
	Manual  *stationView
	Locator *stationView
}

// ListAddedProducts returns the products that only the manual station publishes.
func (pair duplicate) ListAddedProducts() []station.Product {
	return slices.DeleteFunc(slices.Clone(pair.Manual.Products), func(product station.Product) bool {
		listed := pair.Locator.FindProduct(product.Name)
		return listed != nil && !listed.Withheld
	})
}

func (pair duplicate) isUndecided() bool {
	return plausibility.IsLikelyDuplicate(&pair.Manual.Station, &pair.Locator.Station) &&
		pair.Manual.SourceKind == station.SourceManual && pair.Locator.SourceKind == station.SourceLocator &&
		!pair.Locator.Closed && !pair.Locator.Retired &&
		!slices.ContainsFunc(pair.Manual.Corrections, func(c correction.Correction) bool {
			return c.Kind == correction.KindKeepSeparate && c.OtherStationID == pair.Locator.ID && !c.IsUndone()
		})
}

func (h *handlers) showDuplicates(c *gin.Context) error {
	return renderItemList(h, c, page{Name: "duplicates", Title: "Likely duplicates"}, h.listDuplicates)
}

type countAtRevision struct {
	revision int64
	count    int
}

// countDuplicates searches around every manual station, so it does so once per revision of the stations.
func (h *handlers) countDuplicates(c *gin.Context) (int, error) {
	revision, err := h.store.GetRevision(c.Request.Context())
	if err != nil {
		return 0, err
	}
	if cached := h.duplicateCount.Load(); cached != nil && cached.revision == revision {
		return cached.count, nil
	}
	pairs, err := h.listDuplicates(c)
	if err != nil {
		return 0, err
	}
	h.duplicateCount.Store(&countAtRevision{revision, len(pairs)})
	return len(pairs), nil
}

func (h *handlers) listDuplicates(c *gin.Context) ([]duplicate, error) {
	manualIDs, err := h.store.ListManualStationIDs(c.Request.Context())
	if err != nil || len(manualIDs) == 0 {
		return nil, err
	}
	manualViews, err := loadStationViews(c, h.store, manualIDs)
	if err != nil {
		return nil, err
	}
	origins := make([]*station.Station, len(manualViews))
	for i, view := range manualViews {
		origins[i] = &view.Station
	}
	nearbyIDs, err := h.store.ListStationIDsNear(c.Request.Context(), origins, plausibility.DuplicateRadiusKm)
	if err != nil {
		return nil, err
	}
	nearbyViews, err := loadStationViews(c, h.store, nearbyIDs)
	if err != nil {
		return nil, err
	}
	return pairDuplicates(manualViews, nearbyViews), nil
}

func pairDuplicates(manualViews, nearbyViews []*stationView) []duplicate {
	var index spatial.Index
	viewsByID := map[string]*stationView{}
	for _, view := range nearbyViews {
		index.Add(&view.Station)
		viewsByID[view.ID] = view
	}
	var pairs []duplicate
	for _, manual := range manualViews {
		for _, neighbour := range index.FindNearest(manual.Position, plausibility.DuplicateCandidateCount, plausibility.DuplicateRadiusKm) {
			if pair := (duplicate{manual, viewsByID[neighbour.ID]}); pair.isUndecided() {
				pairs = append(pairs, pair)
			}
		}
	}
	return pairs
}

// decideDuplicate keeps the locator's station in a merge, since only that one is refreshed.
func (d *decision) decideDuplicate() error {
	others, err := loadViews(d.ctx, d.tx, []string{d.form.OtherID})
	if err != nil {
		return err
	}
	pair := duplicate{d.target, others[0]}
	if pair.Locator.GetDigest() != d.form.OtherDigest || !pair.isUndecided() {
		return d.rejectConflict(pair.Locator.Name + " changed after you loaded the page. Open the duplicates again to decide.")
	}
	d.created.OtherStationID = pair.Locator.ID
	if d.form.Kind == correction.KindKeepSeparate {
		return d.saveCorrection()
	}
	if err := d.addManualProducts(pair.Locator, pair.ListAddedProducts()...); err != nil {
		return err
	}
	if err := d.saveCorrection(); err != nil {
		return err
	}
	return d.tx.ApplyMerges(d.ctx)
}
