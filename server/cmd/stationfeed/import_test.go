package main

import (
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// The test runs itself as the command, because only a separate process can be terminated.
func TestSignalEndsAnImportThatIsBlockedOnItsInput(t *testing.T) {
	if path := os.Getenv("TEST_IMPORT_PATH"); path != "" {
		os.Args = []string{"stationfeed", "import-csv", path}
		main()
		return
	}
	path := filepath.Join(t.TempDir(), "pipe")
	require.NoError(t, syscall.Mkfifo(path, 0o600))
	command := exec.CommandContext(t.Context(), os.Args[0], "-test.run", t.Name())
	command.Env = []string{"TEST_IMPORT_PATH=" + path}
	require.NoError(t, command.Start())
	// The open returns once the command has opened the other end.
	pipe, err := os.OpenFile(path, os.O_WRONLY, 0)
	require.NoError(t, err)
	defer pipe.Close()

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))

	require.EqualError(t, command.Wait(), "signal: terminated")
}

func TestUnfinishedProgressBarEndsItsLine(t *testing.T) {
	var output strings.Builder
	progress := progressDisplay{output: &output}
	progress.newCallback("Writing")(1, 2)

	progress.endLine()

	require.Regexp(t, `Writing .*\n$`, output.String())
}
