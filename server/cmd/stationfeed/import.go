package main

import (
	"fmt"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/dataset"
)

const (
	maxDroppedPercent = 50
	// importGCPercent trades CPU time for memory: the default of 100 lets the heap reach twice the records' size.
	importGCPercent = 50
)

func newImportCommand() *cobra.Command {
	run := ingest.Run{Complete: true, MaxDroppedPercent: maxDroppedPercent}
	command := &cobra.Command{
		Use:   "import DIRECTORY",
		Short: "Import a local copy of the outlet dataset",
		Long: "Import the outlet dataset in DIRECTORY, which holds index.json and shards/.\n" +
			"The import is one transaction: if it fails or is interrupted, nothing changes.\n" +
			"A change that is too large is held for the review page, and the exit status is then 1.",
		Args:   cobra.ExactArgs(1),
		PreRun: restoreDefaultSignals,
		RunE: func(command *cobra.Command, arguments []string) error {
			return importDataset(command, arguments[0], run)
		},
	}
	command.Flags().StringVar(&run.SourceName, "source-name", "",
		`source label shown to riders, in place of "<brand> outlet locator"`)
	command.Flags().BoolVar(&run.DryRun, "dry-run", false, "print the counts and change nothing")
	command.Flags().BoolVar(&run.Force, "force", false,
		"make this snapshot's data stand whatever its dates, and hold nothing; reports, corrections and manual products stay")
	return command
}

// restoreDefaultSignals lets a signal end the process at once, also while it parses or waits for
// input. An import needs no clean-up, because MySQL rolls back a closed connection's transaction.
func restoreDefaultSignals(*cobra.Command, []string) {
	signal.Reset(os.Interrupt, syscall.SIGTERM)
}

func importDataset(command *cobra.Command, directory string, run ingest.Run) error {
	debug.SetGCPercent(importGCPercent)
	ctx := command.Context()
	store, err := openStore(command)
	if err != nil {
		return err
	}
	defer store.Close()

	progress := progressDisplay{output: command.ErrOrStderr()}
	defer progress.endLine()
	run.Outlets, err = dataset.Read(ctx, directory, progress.newCallback("Reading"))
	if err != nil {
		return err
	}
	run.OnProgress = progress.newCallback("Writing")
	summary, err := ingest.Apply(ctx, store, run, time.Now())
	if err != nil {
		return err
	}
	fmt.Fprint(command.OutOrStdout(), summary)
	if run.DryRun {
		fmt.Fprintln(command.OutOrStdout(), "Dry run: no station was changed")
	}
	return reportHeldChanges(ctx, store, &summary, run.DryRun)
}
