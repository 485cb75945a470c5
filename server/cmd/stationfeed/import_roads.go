package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/road"
	"sahifuel/server/internal/source/highways"
)

func newImportRoadsCommand() *cobra.Command {
	guard := sizeGuard{unit: "km of roads"}
	command := &cobra.Command{
		Use:   "import-roads FILE",
		Short: "Replace the highway network with the lines of a GeoJSON file",
		Long: fmt.Sprintf("Replace the highway network with the lines of FILE, a GeoJSON FeatureCollection of at most\n"+
			"%d MB and %d vertices, which can be compressed with gzip. docs/roads.md says where to get one.\n"+
			"The import is one transaction: if it fails or is interrupted, nothing changes.",
			highways.MaxFileMegabytes, highways.MaxVertexCount),
		Args:   cobra.ExactArgs(1),
		PreRun: restoreDefaultSignals,
		RunE: func(command *cobra.Command, arguments []string) error {
			return importRoads(command, arguments[0], guard)
		},
	}
	guard.addFlag(command)
	return command
}

func importRoads(command *cobra.Command, path string, guard sizeGuard) error {
	ctx := command.Context()
	store, err := openStore(command)
	if err != nil {
		return err
	}
	defer store.Close()

	progress := progressDisplay{output: command.ErrOrStderr()}
	defer progress.endLine()
	content, err := highways.Read(path, progress.newCallback("Reading (kB)"))
	if err != nil {
		return err
	}
	network, summary, err := road.Build(content.Lines, progress.newCallback("Connecting"))
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	err = store.ReplaceRoads(ctx, network, func(storedKm float64) error {
		return guard.checkSize(path, summary.LengthKm, storedKm)
	})
	if err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "Lines: %d (skipped: %d outside India, %d features without a line)\n%s",
		len(content.Lines), content.ForeignLineCount, content.NonLineCount, summary)
	return nil
}
