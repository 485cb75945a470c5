package main

import (
	"fmt"
	"io"
	"time"

	"github.com/schollz/progressbar/v3"
)

// progressDisplay draws one bar at a time.
type progressDisplay struct {
	output io.Writer
	// bar is nil between bars.
	bar *progressbar.ProgressBar
}

// newCallback returns a function that draws a bar from its first call on.
func (d *progressDisplay) newCallback(description string) func(done, total int) {
	return func(done, total int) {
		if d.bar == nil {
			d.bar = progressbar.NewOptions(total,
				progressbar.OptionSetWriter(d.output),
				progressbar.OptionSetDescription(description),
				progressbar.OptionShowCount(),
				progressbar.OptionThrottle(250*time.Millisecond),
			)
		}
		_ = d.bar.Set(done) // A terminal error must not fail the import.
		if done == total {
			d.endLine()
		}
	}
}

// endLine ends the current bar, if any, so that an error starts on a line of its own.
func (d *progressDisplay) endLine() {
	if d.bar != nil {
		fmt.Fprintln(d.output)
		d.bar = nil
	}
}
