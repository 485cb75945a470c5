package main

import (
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/dataset"
)

func newImportCommand() *cobra.Command {
	run := ingest.Run{Complete: true}
	command := &cobra.Command{
		Use:   "import DIRECTORY",
		Short: "Import a local copy of the outlet dataset",
		Long: "Import the outlet dataset in DIRECTORY, which holds index.json and shards/.\n" +
			"The import is one transaction: if it fails or is interrupted, nothing changes.",
		Args:   cobra.ExactArgs(1),
		PreRun: restoreDefaultSignals,
		RunE: func(command *cobra.Command, arguments []string) error {
			return importDataset(command, arguments[0], run)
		},
	}
	command.Flags().StringVar(&run.SourceName, "source-name", "",
		`source label shown to riders, in place of "<brand> outlet locator"`)
	command.Flags().BoolVar(&run.DryRun, "dry-run", false, "print the counts and change nothing")
	return command
}

// restoreDefaultSignals lets a signal end the process at once, also while it parses or waits for
// input. An import needs no clean-up, because MySQL rolls back a closed connection's transaction.
func restoreDefaultSignals(*cobra.Command, []string) {
	signal.Reset(os.Interrupt, syscall.SIGTERM)
}

func importDataset(command *cobra.Command, directory string, run ingest.Run) error {
	ctx := command.Context()
	store, err := openStore(ctx)
	if err != nil {
		return err
	}
	defer store.Close()

	run.Outlets, err = dataset.Read(ctx, directory, newProgressBar(command.ErrOrStderr(), "Reading"))
	if err != nil {
		return err
	}
	run.OnProgress = newProgressBar(command.ErrOrStderr(), "Writing")
	summary, err := ingest.Apply(ctx, store, run, time.Now())
	if err != nil {
		return err
	}
	fmt.Fprint(command.OutOrStdout(), summary)
	if run.DryRun {
		fmt.Fprintln(command.OutOrStdout(), "Dry run: no station was changed")
	}
	return nil
}

// newProgressBar returns a callback that draws a bar from its first call on.
func newProgressBar(output io.Writer, description string) func(done, total int) {
	var bar *progressbar.ProgressBar
	return func(done, total int) {
		if bar == nil {
			bar = progressbar.NewOptions(total,
				progressbar.OptionSetWriter(output),
				progressbar.OptionSetDescription(description),
				progressbar.OptionShowCount(),
				progressbar.OptionThrottle(250*time.Millisecond),
				progressbar.OptionOnCompletion(func() { fmt.Fprintln(output) }),
			)
		}
		_ = bar.Set(done) // A terminal error must not fail the import.
	}
}
