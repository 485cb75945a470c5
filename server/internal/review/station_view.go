package review

import (
	"context"
	"slices"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// stationView is a station with everything that a maintainer decides on.
type stationView struct {
	correction.Corrected
	Stored       station.Station
	Corrections  []correction.Correction
	ReportGroups []report.Group
	FindGroups   []report.Group
	// ReportCount omits finds.
	ReportCount int
	// LastReportID keeps a form from resolving the reports that arrive after it is shown.
	LastReportID int64
	// lastMergeID stands for the reports that a merge has brought, whose IDs LastReportID cannot exclude.
	lastMergeID int64
	// ReturnURL is the page that shows this view.
	ReturnURL string
	// Rejection is nil unless the page answers a form that was not saved.
	Rejection *rejection
	expired   []expiredListing
}

// field is the state of a form's text input.
type field struct {
	// IsRejected is true when the page answers this field's form. Value is then what was typed.
	IsRejected    bool
	Value         string
	Error         string
	ConfirmButton *confirmButton
}

// GetURL returns the path of the station's page.
func (v *stationView) GetURL() string {
	return formatStationURL(v.ID)
}

func formatStationURL(id string) string {
	return basePath + "/stations/" + id
}

// GetDigest describes what a decision depends on. It omits dates, so that a refresh which
// changes nothing else causes no conflict, and reports, which LastReportID limits.
func (v *stationView) GetDigest() string {
	values := []any{v.Name, v.Address, v.GetPhone(), v.Position, v.Stored.GetSourcePosition(), v.Retired, v.lastMergeID}
	for _, product := range v.Products {
		values = append(values, product.Name, product.Price, product.Withheld)
	}
	for _, c := range v.Corrections {
		values = append(values, c.ID, c.IsUndone())
	}
	return formatDigest(values...)
}

// GetPhone returns the number that riders see, or the empty string.
func (v *stationView) GetPhone() string {
	if v.PhoneShared {
		return ""
	}
	return v.Phone
}

// GetField returns the state of the field that the forms of productName and kinds share.
func (v *stationView) GetField(productName string, kinds ...correction.Kind) field {
	r := v.Rejection
	if r == nil || r.form.ProductName != productName || !slices.Contains(kinds, r.form.Kind) {
		return field{}
	}
	if r.IsConflict {
		return field{IsRejected: r.form.Value != "", Value: r.form.Value}
	}
	return field{true, r.form.Value, r.Message, r.ConfirmButton}
}

// ListHistory returns the station's corrections, newest first.
func (v *stationView) ListHistory() []historyEntry {
	var entries []historyEntry
	for _, c := range slices.Backward(v.Corrections) {
		entries = append(entries, historyEntry{c, v, v.ReturnURL})
	}
	return entries
}

// HasCorrectedPrice reports whether a correction gives the current price of the product with name.
func (v *stationView) HasCorrectedPrice(name string) bool {
	return correction.FindPriceCorrection(v.Stored, v.Corrections, name) != nil
}

// GetOutlierPrice returns the source's price of the product with name if that is withheld as an outlier, or zero.
func (v *stationView) GetOutlierPrice(name string) station.Paise {
	for _, product := range v.Stored.Products {
		if product.Name == name && product.PriceOutlier {
			return product.Price
		}
	}
	return 0
}

func loadStationView(c *gin.Context, store *storage.Store, id string) (*stationView, error) {
	views, err := loadStationViews(c, store, []string{id})
	if err != nil {
		return nil, err
	}
	return views[0], nil
}

// loadStationViews is loadViews for the page that c requests.
func loadStationViews(c *gin.Context, store *storage.Store, ids []string) ([]*stationView, error) {
	views, err := loadViews(c.Request.Context(), store, ids)
	location := getLocation(c)
	for _, view := range views {
		view.ReturnURL = location.String()
	}
	return views, err
}

// loadViews returns one view for each of ids, in their order, or storage.ErrNotFound.
func loadViews(ctx context.Context, store *storage.Store, ids []string) ([]*stationView, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	groups, err := store.ListReportGroups(ctx, ids)
	if err != nil {
		return nil, err
	}
	stations, err := store.GetStations(ctx, ids)
	if err != nil {
		return nil, err
	}
	corrections, err := store.GetStationCorrections(ctx, ids)
	if err != nil {
		return nil, err
	}

	viewsByID := make(map[string]*stationView, len(stations))
	for _, stored := range stations {
		viewsByID[stored.ID] = &stationView{Corrected: correction.Apply(stored, corrections[stored.ID]), Stored: stored, Corrections: corrections[stored.ID]}
	}
	views := make([]*stationView, len(ids))
	for i, id := range ids {
		if views[i] = viewsByID[id]; views[i] == nil {
			return nil, storage.ErrNotFound
		}
	}
	for _, group := range groups {
		viewsByID[group.StationID].addGroup(group)
	}
	return views, attachExpiredListings(ctx, store, views, corrections)
}

func (v *stationView) addGroup(group report.Group) {
	v.LastReportID, v.lastMergeID = max(v.LastReportID, group.LastReportID), max(v.lastMergeID, group.LastMergeID)
	if group.Reason == report.ReasonAlsoSells {
		v.FindGroups = append(v.FindGroups, group)
		return
	}
	v.ReportGroups = append(v.ReportGroups, group)
	v.ReportCount += group.ReportCount
}
