package worker_test

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/locatormock"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

const (
	commandPackage = "sahifuel/server/cmd/stationfeed"
	waitTimeout    = 2 * time.Minute
	pollInterval   = 50 * time.Millisecond
)

var binaryPath string

// TestMain builds the real binary, because only a separate process can be killed.
func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "stationfeed")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "stationfeed")
	if output, err := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, commandPackage).CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build %s: %v: %s", commandPackage, err, output))
	}
	m.Run()
}

// deployment is a database, a Redis queue and a mock, which the workers of one test share.
type deployment struct {
	t           *testing.T
	mock        *locatormock.Mock
	store       *storage.Store
	redis       *redis.Client
	environment map[string]string
}

func newDeployment(t *testing.T, outlets []source.Outlet) *deployment {
	t.Parallel()
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
	redisOptions, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	dsn := storagetest.CreateDatabase(t)
	d := &deployment{t: t, mock: locatormock.Start(t, outlets), store: storagetest.OpenDSN(t, dsn), redis: redis.NewClient(redisOptions)}
	require.NoError(t, d.redis.Ping(t.Context()).Err(), "tests need Redis at %s; set REDIS_URL", redisOptions.Addr)

	d.environment = d.mock.GetEnvironment()
	d.environment["MYSQL_DSN"] = dsn
	d.environment["REDIS_URL"] = redisURL
	d.environment["WORKER_QUEUE"] = "test-" + rand.Text()
	d.environment["WORKER_SOURCES"] = "iocl"
	d.environment["WORKER_JOB_INTERVAL"] = "1s"
	t.Cleanup(func() {
		d.deleteQueue()
		require.NoError(t, d.redis.Close())
	})
	return d
}

func (d *deployment) startWorker() *exec.Cmd {
	return d.startCommand("worker")
}

// startCommand passes no inherited variable, so that no real locator, mail server or bucket is reached.
func (d *deployment) startCommand(name string) *exec.Cmd {
	command := exec.CommandContext(d.t.Context(), binaryPath, name)
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	command.Stderr = d.t.Output()
	command.Cancel = func() error { return command.Process.Signal(os.Interrupt) }
	require.NoError(d.t, command.Start())
	d.t.Cleanup(func() { _ = command.Wait() })
	return command
}

// deleteQueue removes the keys of this deployment only.
func (d *deployment) deleteQueue() {
	ctx, queue := context.Background(), d.environment["WORKER_QUEUE"]
	keys := d.redis.Scan(ctx, 0, "asynq:{"+queue+"}:*", 0).Iterator()
	for keys.Next(ctx) {
		require.NoError(d.t, d.redis.Del(ctx, keys.Val()).Err())
	}
	require.NoError(d.t, keys.Err())
	require.NoError(d.t, d.redis.SRem(ctx, "asynq:queues", queue).Err())
}

// waitForOutcomes waits until the latest runs, ordered by brand and kind, have the expected outcomes.
func (d *deployment) waitForOutcomes(timeout time.Duration, expected ...string) {
	require.EventuallyWithT(d.t, func(t *assert.CollectT) {
		runs, err := d.store.ListLatestCollectionRuns(d.t.Context())
		require.NoError(t, err)
		var outcomes []string
		for _, run := range runs {
			outcomes = append(outcomes, fmt.Sprint(run.Brand, " ", run.Kind, " ", run.Outcome))
		}
		assert.Equal(t, expected, outcomes)
	}, timeout, pollInterval)
}
