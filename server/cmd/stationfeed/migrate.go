package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/storage"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:     "migrate",
		Short:   "Create the database at MYSQL_DSN if it is missing, and update its schema",
		Example: "  MYSQL_DSN='user:password@tcp(127.0.0.1:3306)/sahifuel' stationfeed migrate",
		Args:    cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load[config.Database]()
			if err != nil {
				return err
			}
			appliedCount, err := storage.Migrate(command.Context(), settings.DSN, newLogger(command))
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Migrations applied: %d\n", appliedCount)
			return nil
		},
	}
}
