// Package road turns an operator's highway lines into the junction graph on which phones plan trips.
package road

import (
	"fmt"

	"github.com/paulmach/orb"
)

// Line is a road as the operator's file draws it.
type Line struct {
	Name   string
	Points orb.LineString
	// LengthKm is the length before the file was simplified, or zero when it is unknown.
	LengthKm float64
}

// Edge is a two-way road between two junctions, which are numbered from zero.
type Edge struct {
	From, To int
	Path     Path
}

// Network is a junction graph. A dead end counts as a junction.
type Network struct {
	Edges []Edge
}

// LengthKm returns the length of all edges.
func (n Network) LengthKm() float64 {
	totalKm := 0.0
	for _, edge := range n.Edges {
		totalKm += edge.Path.LengthKm()
	}
	return totalKm
}

// Summary describes a built network.
type Summary struct {
	// InputKm counts both carriageways of a divided road, and LengthKm counts one.
	InputKm, LengthKm          float64
	JunctionCount, BridgeCount int
	// ConnectedShare is the share of LengthKm that lies in the largest component.
	ConnectedShare float64
}

// String formats the summary for the operator.
func (s Summary) String() string {
	return fmt.Sprintf("Kilometres: %.0f (%.0f before merging parallel carriageways)\n"+
		"Junctions: %d\nBridged gaps: %d\nConnected: %.1f%%\n",
		s.LengthKm, s.InputKm, s.JunctionCount, s.BridgeCount, 100*s.ConnectedShare)
}
