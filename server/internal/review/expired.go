package review

import (
	"context"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// expiredListing is a manual product that has left the feed because of its age.
type expiredListing struct {
	station.Product
	Station *stationView
	// LastSeenOn is the day on which it was last verified or confirmed.
	LastSeenOn station.Day
}

func (h *handlers) showExpired(c *gin.Context) error {
	return renderItemList(h, c, page{Name: "expired", Title: "Expired listings"}, h.listExpired)
}

func (h *handlers) listExpired(c *gin.Context) ([]expiredListing, error) {
	ids, err := h.store.ListStationIDsWithOldManualProducts(c.Request.Context(), station.DayOf(time.Now()))
	if err != nil {
		return nil, err
	}
	views, err := loadStationViews(c, h.store, ids)
	var listings []expiredListing
	for _, view := range views {
		if !view.Closed && !view.Retired {
			listings = append(listings, view.expired...)
		}
	}
	return listings, err
}

// attachExpiredListings sets the expired listings of views. They stay in Products, so that they can be corrected.
func attachExpiredListings(ctx context.Context, store *storage.Store, views []*stationView, corrections correction.ByStation) (err error) {
	overlay := correction.Overlay{Today: station.DayOf(time.Now()), Corrections: corrections}
	if overlay.ConfirmationDays, err = store.GetManualConfirmationDays(ctx, overlay.Today); err != nil {
		return err
	}
	for _, view := range views {
		_, products := overlay.Apply(view.Stored)
		for _, product := range products {
			view.expired = append(view.expired, expiredListing{product, view, overlay.GetLastSeenDay(view.ID, product)})
		}
	}
	return nil
}

// IsExpired reports whether the product with name is an expired listing.
func (v *stationView) IsExpired(name string) bool {
	return slices.ContainsFunc(v.expired, func(listing expiredListing) bool { return listing.Name == name })
}
