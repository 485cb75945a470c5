package station

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sahifuel/server/internal/sharedrules"
)

var indianMidnight = time.Date(2026, time.March, 1, 18, 30, 0, 0, time.UTC)

func TestDayChangesAtIndianMidnight(t *testing.T) {
	assert.Equal(t, "2026-03-01", DayOf(indianMidnight.Add(-time.Millisecond)).String())
	assert.Equal(t, "2026-03-02", DayOf(indianMidnight).String())
}

func TestDayStartsAtIndianMidnight(t *testing.T) {
	assert.Equal(t, indianMidnight, DayOf(indianMidnight.Add(time.Hour)).Start())
}

func TestConfidenceFallsAtTheLimitsSharedWithTheApp(t *testing.T) {
	rules := sharedrules.Load(t)
	high, medium := Day(rules.MaxHighConfidenceAgeDays), Day(rules.MaxMediumConfidenceAgeDays)

	for ageDays, expected := range map[Day]Confidence{0: "high", high: "high", high + 1: "medium", medium: "medium", medium + 1: "low"} {
		assert.Equal(t, expected, RateConfidence(20000, 20000+ageDays), "age %d", ageDays)
	}
}

func TestPriceOutside40To400IsNotListed(t *testing.T) {
	for rupees, expected := range map[float64]Paise{0: 0, -102: 0, 39.99: 0, 40: 4000, 167.35: 16735, 400: 40000, 400.01: 0} {
		assert.Equal(t, expected, ConvertPrice(rupees), "price %v", rupees)
	}
}

func TestFuelIsClassifiedByExactName(t *testing.T) {
	for name, expected := range map[string]Fuel{
		"poWer100":        {"Power 100", GradeE0},
		"SPEED 100 BS IV": {"Speed 100", GradeE0},
		"SPEED":           {"Speed", GradeE20},
		"XP95":            {"XP95", GradeE20},
		"ETHANOL 100":     {"Ethanol 100", GradeE100},
		"Power 99":        {},
		"Hi-SPEED DIESEL": {},
	} {
		fuel, known := LookUpFuel(name)
		assert.True(t, known, name)
		assert.Equal(t, expected, fuel, name)
	}
}

func TestSimilarFuelNameIsUnknown(t *testing.T) {
	_, known := LookUpFuel("XP100 Diesel")

	assert.False(t, known)
}

func TestOneDegreeOfLatitudeIs111Km(t *testing.T) {
	assert.InDelta(t, 111.195, Position{12, 77}.DistanceKm(Position{13, 77}), 0.001)
}
