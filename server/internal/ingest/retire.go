package ingest

import (
	"maps"
	"slices"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/station"
)

const (
	minCompletePercent = 80
	retirementAge      = 90 * 24 * time.Hour
)

// summarizeBrandRuns describes each brand's share of the run, in brand order. A share is complete
// when the run claims so and covers minCompletePercent of the brand's known outlets.
func summarizeBrandRuns(stored []station.Station, merged *mergeResult, claimsComplete bool, now time.Time) []collection.IngestRun {
	knownCounts, coveredCounts := map[station.Brand]int{}, map[station.Brand]int{}
	for i := range stored {
		if !stored[i].IsActiveOutlet() {
			continue
		}
		knownCounts[stored[i].Brand]++
		if _, captured := merged.captureTimes[i]; captured {
			coveredCounts[stored[i].Brand]++
		}
	}

	runsByBrand := map[station.Brand]collection.IngestRun{}
	for index, capturedAt := range merged.captureTimes {
		brand := merged.stations[index].Brand
		run := runsByBrand[brand]
		run.OutletCount++
		if capturedAt.After(run.NewestCaptureAt) {
			run.NewestCaptureAt = capturedAt
		}
		runsByBrand[brand] = run
	}

	runs := make([]collection.IngestRun, 0, len(runsByBrand))
	for _, brand := range slices.Sorted(maps.Keys(runsByBrand)) {
		run := runsByBrand[brand]
		run.Brand, run.AppliedAt = brand, now
		run.Complete = claimsComplete && coveredCounts[brand]*100 >= knownCounts[brand]*minCompletePercent
		runs = append(runs, run)
	}
	return runs
}

// retireAbsentStations retires the locator stations last captured more than retirementAge
// before their brand's latest complete run, and restores those captured since.
// Only that latest complete run retires a stored station, so that no later
// partial run overrides an exemption through listedIDs.
func retireAbsentStations(merged *mergeResult, earlierCompleteCaptures map[station.Brand]time.Time, runs []collection.IngestRun, listedIDs map[string]bool) {
	completeCaptures := maps.Clone(earlierCompleteCaptures)
	provesAbsence := map[station.Brand]bool{}
	for _, run := range runs {
		if run.Complete && run.NewestCaptureAt.After(completeCaptures[run.Brand]) {
			completeCaptures[run.Brand], provesAbsence[run.Brand] = run.NewestCaptureAt, true
		}
	}
	for i := range merged.stations {
		if s := &merged.stations[i]; s.SourceKind == station.SourceLocator {
			isOutdated := completeCaptures[s.Brand].After(s.ConfirmedAt().Add(retirementAge))
			isAdded := i >= merged.storedCount
			_, isInRun := merged.captureTimes[i]
			s.Retired = s.Retired && !isInRun || isOutdated && (s.Retired || isAdded || provesAbsence[s.Brand] && !listedIDs[s.ID])
		}
	}
}
