package main

import (
	"fmt"
	"runtime"
	"runtime/debug"

	"github.com/spf13/cobra"
)

func newVersionCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "version",
		Short: "Print the commit and the Go release that this binary was built from",
		Args:  cobra.NoArgs,
		Run: func(command *cobra.Command, _ []string) {
			fmt.Fprintf(command.OutOrStdout(), "stationfeed %s, %s %s/%s\n", getVersion(), runtime.Version(), runtime.GOOS, runtime.GOARCH)
		},
	}
}

// getVersion returns the commit that `go build` recorded, which it does only in a Git checkout.
func getVersion() string {
	settings := map[string]string{}
	if info, ok := debug.ReadBuildInfo(); ok {
		for _, setting := range info.Settings {
			settings[setting.Key] = setting.Value
		}
	}
	return formatVersion(settings)
}

func formatVersion(buildSettings map[string]string) string {
	if buildSettings["vcs.revision"] == "" {
		return "unversioned"
	}
	version := fmt.Sprintf("%.10s-%.7s", buildSettings["vcs.time"], buildSettings["vcs.revision"])
	if buildSettings["vcs.modified"] == "true" {
		version += "-modified"
	}
	return version
}
