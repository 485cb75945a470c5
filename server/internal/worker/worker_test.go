package worker_test

import (
	"log/slog"
	"net/http"
	"os"
	"os/exec"
	"path"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collect"
	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/locatormock"
	"sahifuel/server/internal/station"
)

func newIOCLDeployment(t *testing.T, outletCount int) *deployment {
	return newDeployment(t, locatormock.GenerateOutlets(station.BrandIOCL, outletCount, time.Now()))
}

func (d *deployment) waitForCompleteRuns() {
	d.waitForOutcomes(waitTimeout, "iocl refresh complete", "iocl sweep complete")
}

func (d *deployment) countStations() int {
	stations, err := d.store.ListStations(d.t.Context())
	require.NoError(d.t, err)
	return len(stations)
}

func (d *deployment) countPageRequests() int {
	count := 0
	for _, request := range d.mock.TakeRequests() {
		if strings.HasSuffix(request.URI, "/Home") {
			count++
		}
	}
	return count
}

// startWorkerAndStall starts a worker and returns when it is waiting for a reply in the middle of a sweep.
func (d *deployment) startWorkerAndStall() *exec.Cmd {
	stalled := make(chan struct{})
	signalStall := sync.OnceFunc(func() { close(stalled) })
	d.mock.SetFault(locatormock.Intercept("500010/Home", func(_ http.ResponseWriter, r *http.Request) {
		signalStall()
		<-r.Context().Done()
	}))
	command := d.startWorker()
	select {
	case <-stalled:
	case <-time.After(waitTimeout):
		require.FailNow(d.t, "the worker did not reach outlet 500010")
	}
	d.mock.SetFault(nil)
	return command
}

func TestTwoWorkersExecuteEachTaskOnce(t *testing.T) {
	d := newIOCLDeployment(t, 220)

	d.startWorker()
	d.startWorker()

	d.waitForCompleteRuns()
	assert.Equal(t, 220, d.countStations())
	assert.Equal(t, 220, d.countPageRequests())
}

func TestKilledWorkerAndEmptiedRedisRepeatOnlyTheCurrentRequest(t *testing.T) {
	d := newIOCLDeployment(t, 20)
	require.NoError(t, d.startWorkerAndStall().Process.Kill())
	d.deleteQueue()

	d.startWorker()

	d.waitForCompleteRuns()
	assert.Equal(t, 20, d.countStations())
	assert.Equal(t, 21, d.countPageRequests())
}

func TestRunningWorkerTakesOverFromAKilledOne(t *testing.T) {
	d := newIOCLDeployment(t, 20)
	first := d.startWorkerAndStall()
	d.startWorker()

	require.NoError(t, first.Process.Kill())

	d.waitForCompleteRuns()
	assert.Equal(t, 20, d.countStations())
}

func TestInterruptedWorkerExitsWithStatusZero(t *testing.T) {
	command := newIOCLDeployment(t, 20).startWorkerAndStall()

	require.NoError(t, command.Process.Signal(os.Interrupt))

	require.NoError(t, command.Wait())
}

func TestInterruptedWorkerLeavesItsRunUnfinished(t *testing.T) {
	d := newIOCLDeployment(t, 20)
	command := d.startWorkerAndStall()

	require.NoError(t, command.Process.Signal(os.Interrupt))
	_ = command.Wait()

	d.waitForOutcomes(waitTimeout, "iocl sweep running")
}

func TestBlockedSweepIsNotRestartedBeforeItsNextDueTime(t *testing.T) {
	d := newIOCLDeployment(t, 3)
	d.environment["WORKER_SOURCES"] = "iocl,hpcl"
	d.mock.SetFault(locatormock.RespondWithStatus("/", http.StatusForbidden))
	runner, err := collect.NewRunner(station.BrandIOCL, d.mock.Settings, d.store, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	run, err := runner.StartRun(t.Context(), collection.Options{Kind: collection.KindSweep})
	require.NoError(t, err)
	_, err = runner.AdvanceRun(t.Context(), run.ID)
	require.NoError(t, err)

	d.startWorker()

	d.waitForOutcomes(waitTimeout, "hpcl sweep blocked", "iocl sweep blocked")
	assert.Len(t, d.mock.TakeRequests(), 2, "one request for robots.txt per source")
}

func TestWorkerUploadsEveryPayload(t *testing.T) {
	d := newIOCLDeployment(t, 3)
	backend := d.startBucket()

	d.startWorker()

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		for _, fileName := range []string{"stations.json", "e20.ndjson", "places.json"} {
			_, err := backend.HeadObject("feed", path.Join("current", fileName))
			assert.NoError(t, err)
		}
	}, waitTimeout, pollInterval)
}

func TestBinaryLinksNoTestSupport(t *testing.T) {
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", commandPackage).Output()

	require.NoError(t, err)
	assert.NotRegexp(t, `locatormock|storagetest|gofakes3|go-smtp|testify`, string(dependencies))
}
