package main

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/locatormock"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage/storagetest"
)

func prepareCollectCommand(t *testing.T) *locatormock.Mock {
	mock := locatormock.Start(t, locatormock.GenerateOutlets(station.BrandHPCL, 6, time.Now()))
	for name, value := range mock.GetEnvironment() {
		t.Setenv(name, value)
	}
	t.Setenv("MYSQL_DSN", storagetest.CreateDatabase(t))
	t.Setenv("REDIS_URL", "")
	return mock
}

func executeCollectCommand(t *testing.T, arguments ...string) (string, error) {
	return executeCommand(t, append([]string{"collect"}, arguments...)...)
}

func TestCollectPrintsProgress(t *testing.T) {
	prepareCollectCommand(t)

	output, err := executeCollectCommand(t, "hpcl")

	require.NoError(t, err)
	assert.Contains(t, output, "Tasks: 9 of 9 found so far, 0 failed. Outlets: 6")
}

func TestCollectPrintsCounts(t *testing.T) {
	prepareCollectCommand(t)

	output, err := executeCollectCommand(t, "hpcl")

	require.NoError(t, err)
	assert.Contains(t, output, "Run 1: complete\nOutlets read: 6\nWithout products: 0\nFailed tasks: 0\nAdded: 6\n")
}

func TestCollectWithLimitAndDryRunSucceeds(t *testing.T) {
	prepareCollectCommand(t)

	output, err := executeCollectCommand(t, "hpcl", "--limit", "2", "--dry-run")

	require.NoError(t, err)
	assert.Contains(t, output, "Outlets read: 2\n")
	assert.Contains(t, output, "Dry run: no station was changed")
}

func TestCollectFailsWhenBlocked(t *testing.T) {
	prepareCollectCommand(t).SetFault(locatormock.RespondWithStatus("/sitemap.xml", http.StatusForbidden))

	_, err := executeCollectCommand(t, "hpcl")

	require.ErrorContains(t, err, "run 1 ended as blocked")
}

func TestCollectRefusesInvalidArguments(t *testing.T) {
	mock := prepareCollectCommand(t)

	for expected, arguments := range map[string][]string{
		`source "nayara" has no collector: expected iocl, hpcl or bpcl`: {"nayara"},
		"--limit is -1: expected a positive number":                     {"hpcl", "--limit=-1"},
		"no stored station lists E0 or flex fuel":                       {"hpcl", "--refresh"},
	} {
		_, err := executeCollectCommand(t, arguments...)

		require.EqualError(t, err, expected)
	}
	assert.Empty(t, mock.TakeRequests())
}
