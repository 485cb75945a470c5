package main

import (
	"fmt"

	"github.com/spf13/cobra"
)

// minReplacementShare, of the stored data's size, tells a new edition from a part of one.
const minReplacementShare = 0.8

// sizeGuard keeps an incomplete file from replacing the stored data.
type sizeGuard struct {
	// unit names what a size counts, such as "post offices".
	unit         string
	allowSmaller bool
}

func (g *sizeGuard) addFlag(command *cobra.Command) {
	command.Flags().BoolVar(&g.allowSmaller, "allow-smaller", false, "accept a file with far fewer "+g.unit+" than are stored")
}

func (g *sizeGuard) checkSize(path string, size, storedSize float64) error {
	if g.allowSmaller || size >= minReplacementShare*storedSize {
		return nil
	}
	return fmt.Errorf("%s: its %.0f %s are far fewer than the stored %.0f %s; check that the file is complete, or pass --allow-smaller",
		path, size, g.unit, storedSize, g.unit)
}
