package main

import (
	"errors"

	"github.com/spf13/cobra"
)

func newImportCommand() *cobra.Command {
	return &cobra.Command{Use: "import DIRECTORY", RunE: func(*cobra.Command, []string) error { return errors.New("not implemented") }}
}
