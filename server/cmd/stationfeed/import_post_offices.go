package main

import (
	"fmt"
	"io"
	"os"
	"slices"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/place"
	"sahifuel/server/internal/source/postoffice"
	"sahifuel/server/internal/storage"
)

func newImportPostOfficesCommand() *cobra.Command {
	guard := sizeGuard{unit: "post offices"}
	command := &cobra.Command{
		Use:   "import-post-offices FILE",
		Short: "Replace India Post's directory, which names the neighbourhoods that riders search for",
		Long: fmt.Sprintf("Replace the stored post offices with those in FILE, the All India Pincode Directory of data.gov.in:\n"+
			"a CSV file of at most %d MB, which can be compressed with gzip.\n"+
			"The import is one transaction: if it fails or is interrupted, nothing changes.", postoffice.MaxFileMegabytes),
		Args:   cobra.ExactArgs(1),
		PreRun: restoreDefaultSignals,
		RunE: func(command *cobra.Command, arguments []string) error {
			return importPostOffices(command, arguments[0], guard)
		},
	}
	guard.addFlag(command)
	return command
}

func importPostOffices(command *cobra.Command, path string, guard sizeGuard) error {
	ctx := command.Context()
	input, err := os.Open(path)
	if err != nil {
		return err
	}
	defer input.Close()
	directory, err := postoffice.Read(input)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	store, err := openStore(command)
	if err != nil {
		return err
	}
	defer store.Close()

	isChanged := false
	err = store.UpdateStations(ctx, func(tx *storage.Store) (bool, error) {
		stored, err := tx.ListPostOffices(ctx)
		if err != nil || slices.Equal(stored, directory.Offices) {
			return false, err
		}
		if err := guard.checkSize(path, float64(len(directory.Offices)), float64(len(stored))); err != nil {
			return false, err
		}
		isChanged = true
		return true, tx.ReplacePostOffices(ctx, directory.Offices)
	})
	if err != nil {
		return err
	}
	printDirectorySummary(command.OutOrStdout(), directory, isChanged)
	return nil
}

func printDirectorySummary(output io.Writer, directory postoffice.Directory, isChanged bool) {
	branchCount, pincodes := 0, map[int]bool{}
	for _, office := range directory.Offices {
		pincodes[office.Pincode] = true
		if office.Type == place.BranchOffice {
			branchCount++
		}
	}
	fmt.Fprintf(output, "Sub and head offices: %d\nBranch offices: %d\nPIN codes: %d\n", len(directory.Offices)-branchCount, branchCount, len(pincodes))
	if len(directory.SkippedRows) > 0 {
		fmt.Fprintf(output, "Skipped rows: %d\n", len(directory.SkippedRows))
	}
	for _, cause := range directory.SkippedRows {
		fmt.Fprintf(output, "  %s\n", cause)
	}
	if !isChanged {
		fmt.Fprintln(output, "The stored directory is the same: nothing changed")
	}
}
