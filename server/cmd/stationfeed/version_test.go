package main

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestVersionNeedsNoSettings(t *testing.T) {
	t.Setenv("MYSQL_DSN", "")

	output, err := executeCommand(t, "version")

	require.NoError(t, err)
	require.Regexp(t, `^stationfeed \S+, go1\.\S+ \w+/\w+\n$`, output)
}

func TestVersionNamesTheCommitAndItsDate(t *testing.T) {
	settings := map[string]string{"vcs.time": "2027-01-10T09:00:00Z", "vcs.revision": "0123456789abcdef", "vcs.modified": "true"}

	require.Equal(t, "2027-01-10-0123456-modified", formatVersion(settings))
}
