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

const importCSVHelp = `Add the products in FILE, a CSV file or an .xlsx workbook, one per row.
If any row is invalid, nothing changes. Each line of output shows what riders will see.

Every row:         product, source (shown to riders), verified_on (day first); price is optional.
A stored station:  station_id, as the review page shows it. For a manually added station,
                   the row's name, position, address and phone replace the stored ones.
A new station:     no station_id, but brand, name, latitude and longitude;
                   address, city, state, pincode and phone are optional.`

func newImportCSVCommand(getTime func() time.Time) *cobra.Command {
	var input ingest.ManualImport
	var printTemplate bool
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
			return importCSV(command, arguments[0], input, getTime())
		},
	}
	command.Flags().BoolVar(&input.DryRun, "dry-run", false, "print how each row is read and change nothing")
	command.Flags().BoolVar(&input.ReplaceNewer, "replace-newer", false, "let the rows replace manual listings with a later date, to fix a mistyped date")
	command.Flags().IntSliceVar(&input.ConfirmedRowNumbers, "confirm-rows", nil, "accept the `numbers` of rows, such as 4,7, that were refused as remote or as duplicates")
	command.Flags().BoolVar(&printTemplate, "template", false, "print an empty file with the header row")
	return command
}

func importCSV(command *cobra.Command, path string, input ingest.ManualImport, now time.Time) error {
	file, err := readManualFile(path, now)
	if err != nil {
		return err
	}
	printFileWarnings(command.ErrOrStderr(), file)
	store, err := openStore(command)
	if err != nil {
		return err
	}
	defer store.Close()

	// The valid rows of an invalid file are still checked, so that one run reports every error.
	input.Rows, input.Today, input.DryRun = file.Rows, station.DayOf(now), input.DryRun || len(file.Errors) > 0
	result, err := ingest.ApplyManual(command.Context(), store, input)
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
	if result.DeferredStationCount > 0 {
		fmt.Fprintf(output, "E20-only stations that phones get with their weekly download, because the main feed has no room for them: %d\n", result.DeferredStationCount)
	}
	if input.DryRun {
		fmt.Fprintln(output, "Dry run: no station was changed")
	}
	return nil
}

func readManualFile(path string, now time.Time) (manual.File, error) {
	input, err := os.Open(path)
	if err != nil {
		return manual.File{}, err
	}
	defer input.Close()
	file, err := manual.Read(input, now)
	if err != nil {
		return manual.File{}, fmt.Errorf("%s: %w", path, err)
	}
	return file, nil
}

func printFileWarnings(output io.Writer, file manual.File) {
	if len(file.IgnoredHeadings) > 0 {
		fmt.Fprintf(output, "Ignored columns, which the template does not have: %q\n", file.IgnoredHeadings)
	}
	if date := file.AmbiguousDate; date != nil {
		fmt.Fprintf(output, "The dates could be day first or month first. They are read day first: %q in row %d is %s. "+
			"If that is wrong, write them as 25-Dec-2026 and import again with --replace-newer.\n", date.Text, date.RowNumber, date.ReadAs.FormatLong())
	}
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
	s, product := row.Station, row.Product
	line := fmt.Sprintf("%s: %s, %s, verified %s (%s) at %s, %s", row.Effect, product.Name, formatPrice(product),
		station.DayOf(product.VerifiedAt).FormatLong(), cmp.Or(product.SourceName, s.SourceName), s.ID, s.Name)
	if s.SourceKind == station.SourceManual {
		details := []string{s.Address, s.City, s.State, s.Pincode, s.Phone, s.Position.String()}
		line += ", " + strings.Join(slices.DeleteFunc(details, func(detail string) bool { return detail == "" }), ", ")
	}
	if len(row.Notes) > 0 {
		line += " [" + strings.Join(row.Notes, "; ") + "]"
	}
	return line
}

func formatPrice(product station.Product) string {
	priceDay := station.DayOf(product.PriceUpdatedAt)
	switch {
	case product.Price == 0:
		return "no price"
	case priceDay != station.DayOf(product.VerifiedAt):
		return fmt.Sprintf("%s of %s", product.Price, priceDay.FormatLong())
	default:
		return product.Price.String()
	}
}
