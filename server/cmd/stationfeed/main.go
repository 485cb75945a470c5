// Command stationfeed builds and serves Sahi Fuel's station feed.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/storage"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "stationfeed:", strings.ReplaceAll(storage.ExplainError(err).Error(), "\n", "; "))
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:                "stationfeed",
		Short:              "Build and serve Sahi Fuel's station feed",
		SilenceErrors:      true,
		DisableSuggestions: true,
		SilenceUsage:       true,
		CompletionOptions:  cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newMigrateCommand(),
		newImportCommand(),
		newImportCSVCommand(time.Now),
		newImportRoadsCommand(),
		newImportPostOfficesCommand(),
		newServeCommand(),
		newCollectCommand(),
		newWorkerCommand(),
		newIssueTokenCommand(),
		newVersionCommand(),
	)
	for _, command := range root.Commands() {
		command.Args = appendUsageToError(command.Args)
	}
	return root
}

func appendUsageToError(validateArguments cobra.PositionalArgs) cobra.PositionalArgs {
	return func(command *cobra.Command, arguments []string) error {
		if err := validateArguments(command, arguments); err != nil {
			return fmt.Errorf("%w; usage: %s", err, command.UseLine())
		}
		return nil
	}
}

func newLogger(command *cobra.Command) *slog.Logger {
	return slog.New(slog.NewTextHandler(command.ErrOrStderr(), nil))
}
