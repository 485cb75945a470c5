package road

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/simplify"
)

const kmPerDegree = orb.EarthRadius / 1000 * math.Pi / 180

// Vertex is a point of a Path.
type Vertex struct {
	Point orb.Point
	// Km is the distance by road from the path's start. It counts the bends that simplification removed.
	Km float64
	// Name belongs to the segment that ends here.
	Name string
}

// Path is a polyline of at least two vertices.
type Path []Vertex

// LengthKm returns the length by road.
func (p Path) LengthKm() float64 { return p[len(p)-1].Km }

func getDistanceKm(a, b orb.Point) float64 { return geo.Distance(a, b) / 1000 }

// newPath stretches the segments evenly to line.LengthKm. No path is shorter than its geometry.
func newPath(line Line) Path {
	path := make(Path, len(line.Points))
	path[0].Point = line.Points[0]
	for i := 1; i < len(path); i++ {
		path[i] = Vertex{line.Points[i], path[i-1].Km + getDistanceKm(line.Points[i-1], line.Points[i]), line.Name}
	}
	if drawnKm := path.LengthKm(); drawnKm > 0 && line.LengthKm > drawnKm {
		for i := range path {
			path[i].Km *= line.LengthKm / drawnKm
		}
	}
	return path
}

func (p Path) getPoints() orb.LineString {
	points := make(orb.LineString, len(p))
	for i, vertex := range p {
		points[i] = vertex.Point
	}
	return points
}

func (p Path) reverse() Path {
	reversed := make(Path, len(p))
	for i, vertex := range p {
		target := len(p) - 1 - i
		reversed[target] = Vertex{Point: vertex.Point, Km: p.LengthKm() - vertex.Km}
		if target > 0 {
			reversed[target].Name = p[i+1].Name
		}
	}
	return reversed
}

// extend appends next, which starts where p ends. Like append, it may reuse p's array.
func (p Path) extend(next Path) Path {
	startKm := p.LengthKm()
	for _, vertex := range next[1:] {
		vertex.Km += startKm
		p = append(p, vertex)
	}
	return p
}

// rebase returns a copy whose distances start from zero.
func (p Path) rebase() Path {
	rebased := slices.Clone(p)
	for i := range rebased {
		rebased[i].Km -= p[0].Km
	}
	rebased[0].Name = ""
	return rebased
}

// split divides the path at km, which lies strictly between its ends.
func (p Path) split(km float64) (head, tail Path) {
	end := slices.IndexFunc(p, func(vertex Vertex) bool { return vertex.Km >= km })
	if p[end].Km == km {
		return slices.Clone(p[:end+1]), p[end:].rebase()
	}
	a, b := p[end-1], p[end]
	middle := Path{{interpolate(a.Point, b.Point, (km-a.Km)/(b.Km-a.Km)), km, b.Name}}
	return slices.Concat(p[:end], middle), slices.Concat(middle, p[end:]).rebase()
}

// simplify keeps the length, and gives each new segment the name at its middle.
func (p Path) simplify(toleranceKm float64) Path {
	kept := simplify.DouglasPeucker(toleranceKm / kmPerDegree).LineString(p.getPoints())
	simplified := append(make(Path, 0, len(kept)), p[0])
	start := 0
	for end := 1; end < len(p); end++ {
		isInteriorKept := len(simplified) < len(kept)-1 && p[end].Point == kept[len(simplified)]
		if !isInteriorKept && end < len(p)-1 {
			continue
		}
		middle := start + 1
		for p[middle].Km < (p[start].Km+p[end].Km)/2 {
			middle++
		}
		simplified = append(simplified, Vertex{p[end].Point, p[end].Km, p[middle].Name})
		start = end
	}
	return simplified
}

// projection is the point of a path that is nearest to another point.
type projection struct {
	// km is along the path, and offsetKm is the straight line to the other point.
	km, offsetKm float64
}

// projectOnSegment projects point on the segment that ends at vertex end.
func (p Path) projectOnSegment(end int, point orb.Point) projection {
	a, b := p[end-1], p[end]
	lngScale := math.Cos(point.Lat() * math.Pi / 180)
	x, y := (point.Lon()-a.Point.Lon())*lngScale, point.Lat()-a.Point.Lat()
	dx, dy := (b.Point.Lon()-a.Point.Lon())*lngScale, b.Point.Lat()-a.Point.Lat()
	share := 0.0
	if squaredLength := dx*dx + dy*dy; squaredLength > 0 {
		share = min(max((x*dx+y*dy)/squaredLength, 0), 1)
	}
	return projection{a.Km + share*(b.Km-a.Km), math.Hypot(x-share*dx, y-share*dy) * kmPerDegree}
}

func (p Path) isWithin(radiusKm float64, point orb.Point) bool {
	for end := 1; end < len(p); end++ {
		if p.projectOnSegment(end, point).offsetKm <= radiusKm {
			return true
		}
	}
	return false
}

func interpolate(a, b orb.Point, share float64) orb.Point {
	return orb.Point{a[0] + share*(b[0]-a[0]), a[1] + share*(b[1]-a[1])}
}
