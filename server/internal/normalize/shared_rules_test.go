package normalize

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/sharedrules"
)

func TestStateNamesAreThoseSharedWithTheApp(t *testing.T) {
	require.Equal(t, sharedrules.Load(t).StateNames, slices.Sorted(maps.Keys(stateVariants)))
}

func TestCityRewritesAreThoseSharedWithTheApp(t *testing.T) {
	actual := maps.Clone(citiesByKey)
	for _, stateCitiesByKey := range stateCityVariants {
		maps.Copy(actual, stateCitiesByKey)
	}
	expected := indexVariants(sharedrules.Load(t).CityVariants)
	isCurrentName := func(key, city string) bool { return key == foldPlaceName(city) }
	maps.DeleteFunc(actual, isCurrentName)
	maps.DeleteFunc(expected, isCurrentName)

	require.Equal(t, expected, actual)
}
