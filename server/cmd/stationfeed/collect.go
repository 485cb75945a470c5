package main

import (
	"errors"
	"fmt"
	"io"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/collect"
	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/station"
)

func newCollectCommand() *cobra.Command {
	options := collection.Options{Kind: collection.KindSweep}
	var refresh bool
	command := &cobra.Command{
		Use:   "collect SOURCE",
		Short: "Collect one oil company's locator: iocl, hpcl or bpcl",
		Long: "Read the locator of SOURCE (iocl, hpcl or bpcl) at one request a second and store its outlets.\n" +
			"LOCATOR_CONTACT_ADDRESS must hold your e-mail address, which is sent with every request.\n" +
			"An interrupted run continues when the same command is repeated.",
		Example: "  stationfeed collect hpcl --limit 5 --dry-run",
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			if options.OutletLimit < 0 {
				return fmt.Errorf("--limit is %d: expected a positive number", options.OutletLimit)
			}
			if refresh {
				options.Kind = collection.KindRefresh
			}
			return collectSource(command, station.Brand(arguments[0]), options)
		},
	}
	command.Flags().IntVar(&options.OutletLimit, "limit", 0, "stop after this number of outlets")
	command.Flags().BoolVar(&options.DryRun, "dry-run", false, "print the counts and change no station")
	command.Flags().BoolVar(&refresh, "refresh", false, "read only the stations that list E0 or flex fuel")
	return command
}

func collectSource(command *cobra.Command, brand station.Brand, options collection.Options) error {
	ctx := command.Context()
	settings, store, err := loadSettingsAndStore[config.Collection](command)
	if err != nil {
		return err
	}
	defer store.Close()

	runner, err := collect.NewRunner(brand, settings, store, newLogger(command))
	if err != nil {
		return err
	}
	run, err := runner.StartRun(ctx, options)
	if err != nil {
		return err
	}
	progress, err := runner.CompleteRun(ctx, run.ID, newRunProgressLine(command.ErrOrStderr()))
	fmt.Fprintln(command.ErrOrStderr())
	if err != nil {
		return fmt.Errorf("run %d is unfinished, repeat the command to continue it: %w", run.ID, err)
	}
	printRunResult(command.OutOrStdout(), progress)
	return errors.Join(checkRunOutcome(progress.Run), reportHeldChanges(ctx, store, progress.Summary, options.DryRun))
}

// newRunProgressLine shows no time estimate, because the total grows as tasks discover others.
func newRunProgressLine(output io.Writer) func(collection.Run) {
	return func(run collection.Run) {
		fmt.Fprintf(output, "\rTasks: %d of %d found so far, %d failed. Outlets: %d ", run.FinishedTaskCount, run.TaskCount, run.FailedTaskCount, run.OutletCount)
	}
}

func printRunResult(output io.Writer, progress collect.Progress) {
	run := progress.Run
	fmt.Fprintf(output, "Run %d: %s\nOutlets read: %d\nWithout products: %d\nFailed tasks: %d\n",
		run.ID, run.Outcome, run.OutletCount, run.EmptyOutletCount, run.FailedTaskCount)
	if progress.Summary != nil {
		fmt.Fprint(output, progress.Summary)
	}
	if run.DryRun {
		fmt.Fprintln(output, "Dry run: no station was changed")
	}
}

// checkRunOutcome accepts a complete run, and one that is partial only because of its outlet limit.
func checkRunOutcome(run collection.Run) error {
	if run.Outcome == collection.OutcomeComplete || run.LastError == "" {
		return nil
	}
	return fmt.Errorf("run %d ended as %s: %s", run.ID, run.Outcome, run.LastError)
}
