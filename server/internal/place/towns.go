package place

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strings"

	"sahifuel/server/internal/station"
)

const (
	townRadiusKm = 6
	// The PIN codes of a district's main town end in 001 to 009.
	mainTownSuffix = "00"
	mainTownWeight = 2
	// namesakeRadiusKm is how far apart two places of one name can be and still be one place.
	namesakeRadiusKm = 12
)

type townKey struct{ state, name string }

type townEvidence struct {
	Town
	samples []sample
}

type townIndex map[townKey]*townEvidence

// buildTowns places each town at the densest group of its outlets, because the
// sources often give the district as the city, and a district's median is open country.
func buildTowns(outlets []*station.Station, mentions mentionIndex) townIndex {
	towns := townIndex{}
	for _, outlet := range outlets {
		if outlet.City == "" || outlet.State == "" {
			continue
		}
		weight := 1.0
		if outlet.Pincode != "" && outlet.Pincode[3:5] == mainTownSuffix {
			weight = mainTownWeight
		}
		key := townKey{outlet.State, outlet.City}
		if towns[key] == nil {
			towns[key] = &townEvidence{Town: Town{Name: outlet.City, State: outlet.State}}
		}
		towns[key].samples = append(towns[key].samples, sample{outlet.Position, weight})
	}
	for _, town := range towns {
		if len(town.samples) < minDistrictOutletCount {
			town.weighByMentions(mentions)
		}
		town.Position, town.OutletCount = findDensestCentre(town.samples, townRadiusKm), len(town.samples)
	}
	return towns
}

// weighByMentions favours the one that addresses name most, where a state has several small places of the town's name.
func (town *townEvidence) weighByMentions(mentions mentionIndex) {
	for i, s := range town.samples {
		mentionCount := len(mentions.places.findNear(town.Name, s.Position, townRadiusKm)) + len(mentions.roads.findNear(town.Name, s.Position, townRadiusKm))
		town.samples[i].weight *= math.Sqrt(float64(1 + mentionCount))
	}
}

// refine moves a town to the post office of its name, where its district's densest
// group is another town. It also counts the outlets that name a town in their address.
func (towns townIndex) refine(officePlaces []candidate, mentions mentionIndex) {
	officesByKey := groupBy(officePlaces, func(c candidate) string { return station.FoldKey(c.getTownName()) })
	for _, town := range towns {
		namesakes := slices.DeleteFunc(slices.Clone(officesByKey[station.FoldKey(town.Name)]), func(office candidate) bool {
			return !town.isServedBy(office)
		})
		if len(namesakes) > 0 {
			office := slices.MinFunc(namesakes, func(a, b candidate) int {
				return cmp.Or(cmp.Compare(a.rank, b.rank), cmp.Compare(a.Position.DistanceKm(town.Position), b.Position.DistanceKm(town.Position)))
			})
			if office.Position.DistanceKm(town.Position) > townRadiusKm {
				town.Position = office.Position
			}
		}
		town.OutletCount = max(town.OutletCount, len(mentions.places.findNear(town.Name, town.Position, namesakeRadiusKm)))
		town.OutletCount += mentions.countRoadOutlets(town.Name, town.Position) / 2
	}
}

// getTownName returns the district for a head office whose name starts with it, as "Pali Marwar" does, or else c.Name.
func (c candidate) getTownName() string {
	if c.rank == rankHeadOffice && strings.HasPrefix(c.Name, c.district+" ") {
		return c.district
	}
	return c.Name
}

// isServedBy reports whether office, which has the town's name, is in this town and not in a namesake.
func (town *townEvidence) isServedBy(office candidate) bool {
	radiusKm := float64(townRadiusKm)
	if office.district == office.getTownName() {
		radiusKm = districtRadiusKm
	}
	return office.rank <= rankSubOffice &&
		slices.ContainsFunc(town.samples, func(s sample) bool { return s.DistanceKm(office.Position) <= radiusKm })
}

func (towns townIndex) list() []*Town {
	keys := slices.SortedFunc(maps.Keys(towns), func(a, b townKey) int {
		return cmp.Or(cmp.Compare(a.state, b.state), cmp.Compare(a.name, b.name))
	})
	list := make([]*Town, len(keys))
	for i, key := range keys {
		list[i] = &towns[key].Town
	}
	return list
}

// groupBy keeps the order of values within each group.
func groupBy[Key comparable, Value any](values []Value, getKey func(Value) Key) map[Key][]Value {
	groups := map[Key][]Value{}
	for _, value := range values {
		key := getKey(value)
		groups[key] = append(groups[key], value)
	}
	return groups
}
