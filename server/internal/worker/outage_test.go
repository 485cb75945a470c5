package worker_test

import (
	"context"
	"database/sql"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	clientCount = 8
	// phaseReportCount reports are sent before, during and after each outage.
	phaseReportCount = 100
)

// reportLoad submits reports as phones do: each is repeated until it is acknowledged.
type reportLoad struct {
	t    *testing.T
	stop func()
	// Reports are numbered from 1.
	startedCount      atomic.Int64
	acknowledgedCount atomic.Int64
	failureCount      atomic.Int64
}

func startReportLoad(t *testing.T, address string) *reportLoad {
	stopping, cancel := context.WithCancel(t.Context())
	var clients sync.WaitGroup
	load := &reportLoad{t: t, stop: func() { cancel(); clients.Wait() }}
	t.Cleanup(load.stop)
	for range clientCount {
		clients.Go(func() {
			client := &http.Client{Transport: &http.Transport{}}
			for stopping.Err() == nil {
				load.submitReport(client, address)
			}
		})
	}
	return load
}

func (l *reportLoad) submitReport(client *http.Client, address string) {
	body := fmt.Sprintf(`{"localId":"00000000-0000-4000-8000-%012d","stationId":"iocl-1","reason":"other","createdAt":"2026-01-01T00:00:00Z"}`, l.startedCount.Add(1))
	for l.t.Context().Err() == nil {
		if response, err := client.Post("http://"+address+"/reports", "application/json", strings.NewReader(body)); err == nil {
			response.Body.Close()
			if response.StatusCode < http.StatusMultipleChoices {
				l.acknowledgedCount.Add(1)
				return
			}
			assert.Equal(l.t, http.StatusServiceUnavailable, response.StatusCode, "any other status makes the app give up")
		}
		l.failureCount.Add(1)
		time.Sleep(10 * time.Millisecond)
	}
}

func (l *reportLoad) waitForIncrease(counter *atomic.Int64) {
	target := counter.Load() + phaseReportCount
	require.Eventually(l.t, func() bool { return counter.Load() >= target }, waitTimeout, time.Millisecond)
}

// requireEachStoredOnce ends the load after the service has recovered.
func (l *reportLoad) requireEachStoredOnce(dsn string) {
	l.waitForIncrease(&l.acknowledgedCount)
	l.stop()
	database, err := sql.Open("mysql", dsn)
	require.NoError(l.t, err)
	defer database.Close()
	var storedCount int64
	require.NoError(l.t, database.QueryRow("SELECT COUNT(*) FROM reports").Scan(&storedCount))
	require.Equal(l.t, l.acknowledgedCount.Load(), storedCount)
}

func TestMySQLOutageLosesNoAcknowledgedReport(t *testing.T) {
	d, address := newServingDeployment(t), findFreeAddress(t)
	dsn := d.environment["MYSQL_DSN"]
	settings, err := mysql.ParseDSN(dsn)
	require.NoError(t, err)
	proxy := startProxy(t, settings.Net, settings.Addr)
	settings.Net, settings.Addr = "tcp", proxy.address
	d.environment["MYSQL_DSN"] = settings.FormatDSN()
	d.startServer(address)
	load := startReportLoad(t, address)
	load.waitForIncrease(&load.acknowledgedCount)

	proxy.stopForwarding()
	load.waitForIncrease(&load.failureCount)
	proxy.startForwarding()

	load.requireEachStoredOnce(dsn)
}

func TestStoppedServerLosesNoAcknowledgedReport(t *testing.T) {
	for _, signal := range []os.Signal{os.Interrupt, os.Kill} {
		t.Run(signal.String(), func(t *testing.T) {
			d, address := newServingDeployment(t), findFreeAddress(t)
			server := d.startServer(address)
			load := startReportLoad(t, address)
			load.waitForIncrease(&load.acknowledgedCount)

			require.NoError(t, server.Process.Signal(signal))
			_ = server.Wait() // A killed process reports its signal as an error.
			d.startServer(address)

			load.requireEachStoredOnce(d.environment["MYSQL_DSN"])
		})
	}
}

func TestRedisOutageDoesNotAffectReports(t *testing.T) {
	d, address := newServingDeployment(t), findFreeAddress(t)
	redisURL, err := url.Parse(d.environment["REDIS_URL"])
	require.NoError(t, err)
	proxy := startProxy(t, "tcp", d.redis.Options().Addr)
	redisURL.Host = proxy.address
	d.environment["REDIS_URL"] = redisURL.String()
	d.startServer(address)
	d.startWorker()
	load := startReportLoad(t, address)
	d.waitForOutcomes(waitTimeout, "iocl refresh complete", "iocl sweep complete")
	load.waitForIncrease(&load.acknowledgedCount)

	proxy.stopForwarding()
	load.waitForIncrease(&load.acknowledgedCount)
	proxy.startForwarding()

	load.requireEachStoredOnce(d.environment["MYSQL_DSN"])
}
