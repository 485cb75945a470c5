// Package singleinterface collects IndianOil's and HP's locators, which both run on the
// SingleInterface platform: sitemaps list the outlets, an outlet page has the details as JSON-LD,
// and an HTML fragment has the prices.
package singleinterface

import (
	"context"
	"errors"
	"hash/crc32"
	"net/http"
	"net/url"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/locatorhttp"
	"sahifuel/server/internal/source"
)

const (
	sitemapPath = "/sitemap.xml"

	week               = 7 * 24 * time.Hour
	minDetailsLifetime = 4 * week
	// detailsLifetimeSpread distributes the page requests over this number of weekly sweeps.
	detailsLifetimeSpread = 7
)

var errStaleSlug = errors.New("outlet URL is stale")

// Collector implements collection.Collector for one site.
type Collector struct {
	site   Site
	client *locatorhttp.Client
}

// NewCollector returns a collector that reads site through client.
func NewCollector(site Site, client *locatorhttp.Client) *Collector {
	return &Collector{site: site, client: client}
}

// PlanSweep starts at the sitemap index.
func (c *Collector) PlanSweep() []collection.Task {
	return []collection.Task{{Kind: collection.TaskSitemap, Target: sitemapPath}}
}

// PlanRefresh reads only the price fragment.
func (c *Collector) PlanRefresh(outlet collection.KnownOutlet) collection.Task {
	return collection.Task{Kind: collection.TaskPrice, Target: outlet.OutletID}
}

// GetOutletID returns the empty string for a sitemap.
func (c *Collector) GetOutletID(task collection.Task) string {
	switch task.Kind {
	case collection.TaskOutlet:
		return findOutletID(task.Target)
	case collection.TaskPrice:
		return task.Target
	default:
		return ""
	}
}

// ExecuteTask reads a sitemap, or one outlet.
func (c *Collector) ExecuteTask(ctx context.Context, task collection.Task, known collection.KnownOutlets) (collection.Result, error) {
	switch task.Kind {
	case collection.TaskSitemap:
		tasks, err := c.fetchSitemap(ctx, task.Target)
		return collection.Result{Tasks: tasks}, err
	case collection.TaskOutlet:
		return c.fetchOutlet(ctx, task.Target, known)
	default:
		return c.fetchPrices(ctx, task.Target, nil)
	}
}

func (c *Collector) fetchSitemap(ctx context.Context, reference string) ([]collection.Task, error) {
	response, err := c.client.Get(ctx, reference, nil)
	if err != nil {
		return nil, err
	}
	if reference == sitemapPath && response.StatusCode == http.StatusNotFound {
		return c.fetchSitemap(ctx, "/files/enterprise/sitemap/google/"+c.site.masterOutletID+"/locations.xml")
	}
	if err := response.RequireOK(); err != nil {
		return nil, err
	}
	return parseSitemap(response.Body)
}

func (c *Collector) fetchOutlet(ctx context.Context, pageURL string, known collection.KnownOutlets) (collection.Result, error) {
	outletID := findOutletID(pageURL)
	if stored, isStored := known[outletID]; isStored && !areDetailsDue(stored, time.Now()) {
		return c.fetchPrices(ctx, outletID, nil)
	}
	details, err := c.fetchDetails(ctx, pageURL, outletID)
	// A rename changes the slug and keeps the ID, so the prices remain readable.
	if err != nil && !errors.Is(err, errStaleSlug) {
		return collection.Result{}, err
	}
	return c.fetchPrices(ctx, outletID, details)
}

// areDetailsDue limits requests for outlet pages, which are a hundred times the size of a price
// fragment. Outlets with E0 or flex fuel are read in every sweep, others after 4 to 10 weeks.
func areDetailsDue(outlet collection.KnownOutlet, now time.Time) bool {
	extraWeeks := crc32.ChecksumIEEE([]byte(outlet.OutletID)) % detailsLifetimeSpread
	return outlet.HasSpecialty || now.Sub(outlet.DetailsCapturedAt) > minDetailsLifetime+time.Duration(extraWeeks)*week
}

func (c *Collector) fetchDetails(ctx context.Context, pageURL, outletID string) (*source.Details, error) {
	response, err := c.client.Get(ctx, pageURL, nil)
	if errors.Is(err, locatorhttp.ErrRedirectRefused) {
		return nil, errStaleSlug
	}
	if err != nil {
		return nil, err
	}
	if response.StatusCode == http.StatusNotFound || response.StatusCode == http.StatusGone {
		return nil, errStaleSlug
	}
	if err := response.RequireOK(); err != nil {
		return nil, err
	}
	details, err := parseOutletPage(response.Body, outletID)
	if err != nil && response.Redirected {
		return nil, errStaleSlug
	}
	return details, err
}

func (c *Collector) fetchPrices(ctx context.Context, outletID string, details *source.Details) (collection.Result, error) {
	query := url.Values{"master_outlet_id": {c.site.masterOutletID}, "outlet_id": {outletID}}
	header := http.Header{"X-Requested-With": {"XMLHttpRequest"}}
	response, err := c.client.Get(ctx, c.site.pricePath+"?"+query.Encode(), header)
	if err != nil {
		return collection.Result{}, err
	}
	if err := response.RequireOK(); err != nil {
		return collection.Result{}, err
	}
	products, err := parsePriceFragment(c.site, response.Body)
	if err != nil {
		return collection.Result{}, err
	}
	outlet := source.Outlet{Brand: c.site.brand, OutletID: outletID, CapturedAt: time.Now(), Details: details, Products: products}
	return collection.Result{Outlets: []source.Outlet{outlet}}, nil
}
