package collection

import (
	"context"
	"errors"
	"time"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

// ErrUnknownShape reports a response that does not have the documented structure.
var ErrUnknownShape = errors.New("unknown response shape")

// Collector reads one locator as a graph of small tasks.
type Collector interface {
	// PlanSweep returns the first tasks of a run over all outlets.
	PlanSweep() []Task
	// PlanRefresh returns the task that reads the products of one stored outlet.
	PlanRefresh(outlet KnownOutlet) Task
	// GetOutletID returns the ID of the one outlet that task reads, or the empty string.
	GetOutletID(task Task) string
	// ExecuteTask performs the task's requests. It stores nothing, so it can be repeated.
	ExecuteTask(ctx context.Context, task Task, known KnownOutlets) (Result, error)
}

// TaskKind tells how to interpret Task.Target.
type TaskKind string

// The task kinds.
const (
	// TaskSitemap has the URL of a sitemap or sitemap index as its target.
	TaskSitemap TaskKind = "sitemap"
	// TaskArea has a grid cell as its target.
	TaskArea TaskKind = "area"
	// TaskOutlet has the URL of an outlet page as its target.
	TaskOutlet TaskKind = "outlet"
	// TaskPrice has an outlet ID as its target.
	TaskPrice TaskKind = "price"
)

// IsDiscovery reports whether a failure of this kind hides an unknown number of outlets.
func (k TaskKind) IsDiscovery() bool {
	return k == TaskSitemap || k == TaskArea
}

// The limits of the values that a run stores.
const (
	MaxTargetLength   = 600
	MaxOutletIDLength = 20
)

// Task is one unit of work. A run executes equal tasks once.
type Task struct {
	Kind   TaskKind
	Target string
}

// Result holds the outlets that a task read and the tasks that it discovered.
type Result struct {
	Outlets []source.Outlet
	Tasks   []Task
}

// KnownOutlet is the stored state of an outlet.
type KnownOutlet struct {
	OutletID          string
	Position          station.Position
	DetailsCapturedAt time.Time
	// ProductCount counts the petrol products that the locator lists at the outlet.
	ProductCount int
	// HasSpecialty is true while the locator lists an E0, E85 or E100 product at the outlet.
	HasSpecialty bool
}

// KnownOutlets is keyed by outlet ID.
type KnownOutlets map[string]KnownOutlet
