// Package collection defines the runs that read the locators, and the contract between a
// locator's collector and the code that executes it.
package collection

import (
	"time"

	"sahifuel/server/internal/station"
)

// FormatVersion changes with the encoding of task targets or of source.Outlet.
const FormatVersion = 1

// Kind is the scope of a run.
type Kind string

// The run kinds.
const (
	// KindSweep reads every outlet.
	KindSweep Kind = "sweep"
	// KindRefresh reads the outlets that list E0 or flex fuel.
	KindRefresh Kind = "refresh"
)

// Outcome is the state of a run.
type Outcome string

// The outcomes.
const (
	OutcomeRunning  Outcome = "running"
	OutcomeComplete Outcome = "complete"
	OutcomePartial  Outcome = "partial"
	OutcomeBlocked  Outcome = "blocked"
	OutcomeFailed   Outcome = "failed"
)

// Options describes what a run collects.
type Options struct {
	Kind Kind
	// OutletLimit ends the run after this number of outlets. Zero means no limit.
	OutletLimit int
	// DryRun leaves the stations unchanged.
	DryRun bool
}

// Run is the record of one run of a collector.
type Run struct {
	ID    int64
	Brand station.Brand
	Options
	FormatVersion int
	Outcome       Outcome
	StartedAt     time.Time
	FinishedAt    *time.Time

	// TaskCount grows as tasks discover others. FinishedTaskCount includes the failed tasks.
	TaskCount               int
	FinishedTaskCount       int
	FailedTaskCount         int
	FailedDiscoveryCount    int
	ConsecutiveFailureCount int
	// OutletCount counts distinct outlets, including those of EmptyOutletCount.
	OutletCount int
	// EmptyOutletCount counts the outlets whose reply had no products. It is set when the run finishes.
	EmptyOutletCount int
	// Blocked is true once the locator has refused a request.
	Blocked bool
	// LastError describes the latest failure. It can contain text from the locator.
	LastError string
}

// StoredTask is a stored task of a run.
type StoredTask struct {
	ID    int64
	RunID int64
	Task
	Finished bool
}

// IngestRun records one brand's share of an applied run.
type IngestRun struct {
	Brand           station.Brand
	AppliedAt       time.Time
	NewestCaptureAt time.Time
	OutletCount     int
	Complete        bool
}
