// Package bpcl collects Bharat Petroleum's locator, a JSON API that lists the outlets around a point.
package bpcl

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/locatorhttp"
	"sahifuel/server/internal/source"
)

const (
	locatorPath = "/retail/v2/bpcl/retail/rolocators"
	// pageSize is also the length at which a reply may be truncated: the API reports no total.
	pageSize = 100
)

// Collector implements collection.Collector.
type Collector struct {
	client *locatorhttp.Client
}

// NewCollector returns a collector that reads the API through client.
func NewCollector(client *locatorhttp.Client) *Collector {
	return &Collector{client: client}
}

// PlanSweep covers India with a grid.
func (c *Collector) PlanSweep() []collection.Task {
	return createTasks(listRootCells())
}

// PlanRefresh searches around the outlet, because the API has no public lookup by ID.
func (c *Collector) PlanRefresh(outlet collection.KnownOutlet) collection.Task {
	return cell{outlet.Position.Lat, outlet.Position.Lng, refreshDepth}.createTask()
}

// GetOutletID returns the empty string, because every task reads an area.
func (c *Collector) GetOutletID(collection.Task) string {
	return ""
}

// ExecuteTask reads one cell, and splits it when the reply may be truncated.
func (c *Collector) ExecuteTask(ctx context.Context, task collection.Task, _ collection.KnownOutlets) (collection.Result, error) {
	area, err := parseCell(task.Target)
	if err != nil {
		return collection.Result{}, err
	}
	outlets, err := c.fetchOutlets(ctx, area)
	switch {
	case err != nil:
		return collection.Result{}, err
	case len(outlets) < pageSize:
		return collection.Result{Outlets: outlets}, nil
	case area.depth >= maxDepth:
		return collection.Result{}, fmt.Errorf("reply has %d outlets at the minimum radius of %d m", len(outlets), area.getRadiusMetres())
	default:
		return collection.Result{Outlets: outlets, Tasks: createTasks(area.splitIntoQuadrants())}, nil
	}
}

func (c *Collector) fetchOutlets(ctx context.Context, area cell) ([]source.Outlet, error) {
	query := url.Values{
		"latitude":    {strconv.FormatFloat(area.lat, 'f', -1, 64)},
		"longitude":   {strconv.FormatFloat(area.lng, 'f', -1, 64)},
		"radius":      {strconv.Itoa(area.getRadiusMetres())},
		"currentPage": {"0"},
		"pageSize":    {strconv.Itoa(pageSize)},
	}
	response, err := c.client.Get(ctx, locatorPath+"?"+query.Encode(), http.Header{"Accept": {"application/json"}})
	if err != nil {
		return nil, err
	}
	if response.StatusCode == http.StatusNotFound && isNoDataError(response.Body) {
		return nil, nil
	}
	if err := response.RequireOK(); err != nil {
		return nil, err
	}
	return parseOutlets(response.Body, time.Now())
}
