package main

import (
	"cmp"
	"fmt"
	"io"
	"os"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/station"
)

const importCSVHelp = `Add the products in FILE, one per row. If any row is invalid, nothing changes.

Every row:         product, source (shown to riders), verified_on (day first); price is optional.
A stored station:  station_id, as the review page shows it.
A new station:     no station_id, but brand, name, latitude and longitude;
                   address, city, state, pincode and phone are optional.`

func newImportCSVCommand() *cobra.Command {
	var dryRun, printTemplate bool
	command := &cobra.Command{
		Use:     "import-csv FILE",
		Short:   "Add stations and products that no locator lists",
		Long:    importCSVHelp,
		Example: "  stationfeed import-csv --template > pumps.csv\n  stationfeed import-csv pumps.csv --dry-run",
		Args: func(command *cobra.Command, arguments []string) error {
			if printTemplate {
				return cobra.ExactArgs(0)(command, arguments)
			}
			return cobra.ExactArgs(1)(command, arguments)
		},
		PreRun: restoreDefaultSignals,
		RunE: func(command *cobra.Command, arguments []string) error {
			if printTemplate {
				_, err := io.WriteString(command.OutOrStdout(), manual.Template)
				return err
			}
			return importCSV(command, arguments[0], dryRun)
		},
	}
	command.Flags().BoolVar(&dryRun, "dry-run", false, "print how each row is read and change nothing")
	command.Flags().BoolVar(&printTemplate, "template", false, "print an empty file with the header row")
	return command
}

func importCSV(command *cobra.Command, path string, dryRun bool) error {
	input, err := os.Open(path)
	if err != nil {
		return err
	}
	defer input.Close()
	file, err := manual.Read(input, time.Now())
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	if len(file.IgnoredHeadings) > 0 {
		fmt.Fprintf(command.ErrOrStderr(), "Ignored columns, which the template does not have: %q\n", file.IgnoredHeadings)
	}
	store, err := openStore(command)
	if err != nil {
		return err
	}
	defer store.Close()

	// The valid rows of an invalid file are still checked, so that one run reports every error.
	result, err := ingest.ApplyManual(command.Context(), store, file.Listings, dryRun || len(file.Errors) > 0)
	if err != nil {
		return err
	}
	if cellErrors := slices.Concat(file.Errors, result.Errors); len(cellErrors) > 0 {
		printCellErrors(command.ErrOrStderr(), cellErrors)
		return fmt.Errorf("%s: nothing was imported, invalid cells: %s", path, formatErrorCount(len(cellErrors)))
	}
	output := command.OutOrStdout()
	for _, row := range result.Rows {
		fmt.Fprintln(output, formatRowResult(row))
	}
	fmt.Fprintf(output, "Stations added: %d\nStations changed: %d\n", result.AddedStationCount, result.ChangedStationCount)
	if dryRun {
		fmt.Fprintln(output, "Dry run: no station was changed")
	}
	return nil
}

func formatErrorCount(count int) string {
	if count >= manual.MaxErrorCount {
		return fmt.Sprint(manual.MaxErrorCount, " or more")
	}
	return strconv.Itoa(count)
}

func printCellErrors(output io.Writer, cellErrors []manual.CellError) {
	slices.SortStableFunc(cellErrors, func(a, b manual.CellError) int { return cmp.Compare(a.RowNumber, b.RowNumber) })
	for _, cellError := range cellErrors[:min(len(cellErrors), manual.MaxErrorCount)] {
		fmt.Fprintln(output, cellError)
	}
}

// formatRowResult spells out the month, so that a dry run shows a date that was meant month first.
func formatRowResult(row ingest.RowResult) string {
	price := "no price"
	if row.Product.Price != 0 {
		price = row.Product.Price.String()
	}
	line := fmt.Sprintf("%s: %s, %s, verified %s (%s) at %s, %s", row.Effect, row.Product.Name, price,
		station.DayOf(row.Product.VerifiedAt).FormatLong(), row.Product.SourceName, row.Station.ID, row.Station.Name)
	if row.StationID == "" {
		details := []string{row.Details.Address, row.Details.City, row.Details.State, row.Details.Pincode, row.Details.Phone, row.Details.Position.String()}
		line += ", " + strings.Join(slices.DeleteFunc(details, func(detail string) bool { return detail == "" }), ", ")
	}
	if row.Hidden {
		line += " [not published: undo its correction on the review page]"
	}
	return line
}
