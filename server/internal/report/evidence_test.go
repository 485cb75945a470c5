package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/sharedrules"
	"sahifuel/server/internal/station"
)

const today station.Day = 20000

var pump = station.Station{ID: "iocl-1", Products: []station.Product{
	{Name: "XP100", Grade: station.GradeE0}, {Name: "Petrol", Grade: station.GradeE20}, {Name: "XP95", Grade: station.GradeE20},
}}

// newAnswer returns an answer about E0, given and received at hour of today.
func newAnswer(isConfirmation bool, hour int) report.Answer {
	at := today.Start().Add(time.Duration(hour) * time.Hour)
	return report.Answer{Subject: report.Subject{Grade: station.GradeE0}, IsConfirmation: isConfirmation, CreatedAt: at, ReceivedAt: at}
}

func summarizeXP100(answers ...report.Answer) report.ProductEvidence {
	return report.Evidence{pump.ID: answers}.Summarize(&pump, pump.Products[0], today)
}

func TestUnavailabilityExpiresAtTheLimitSharedWithTheApp(t *testing.T) {
	maxAgeDays := sharedrules.Load(t).MaxRiderUnavailabilityAgeDays

	assert.Equal(t, today-3, summarizeXP100(newAnswer(false, -24*maxAgeDays)).UnavailableOn)
	assert.Zero(t, summarizeXP100(newAnswer(false, -24*maxAgeDays-1)).UnavailableOn)
}

func TestLatestUnavailabilityIsPublished(t *testing.T) {
	assert.Equal(t, today, summarizeXP100(newAnswer(false, 1), newAnswer(false, -30)).UnavailableOn)
}

func TestLaterConfirmationOnTheSameDayWithdrawsAnUnavailability(t *testing.T) {
	assert.Equal(t, report.ProductEvidence{ConfirmedOn: today}, summarizeXP100(newAnswer(false, 1), newAnswer(true, 2)))
}

func TestUnavailabilityKeepsTheDateOfAnEarlierConfirmation(t *testing.T) {
	assert.Equal(t, report.ProductEvidence{ConfirmedOn: today - 1, UnavailableOn: today}, summarizeXP100(newAnswer(true, -1), newAnswer(false, 1)))
}

func TestConfirmationThatWaitedOfflineDoesNotWithdrawANewerUnavailability(t *testing.T) {
	queued := newAnswer(true, 1)
	queued.ReceivedAt = queued.ReceivedAt.Add(5 * time.Hour)

	assert.Equal(t, today, summarizeXP100(newAnswer(false, 2), queued).UnavailableOn)
}

func TestSubjectIdentifiesAProductOnlyWithoutAmbiguity(t *testing.T) {
	for subject, expectedNames := range map[report.Subject][]string{
		{ProductName: "XP95", Grade: station.GradeE20}: {"XP95"},
		{Grade: station.GradeE0}:                       {"XP100"},
		{Grade: station.GradeE20}:                      nil,
		{Grade: station.GradeE85}:                      nil,
		{}:                                             nil,
	} {
		var names []string
		for _, product := range pump.Products {
			if subject.Identifies(product.Name, pump.Products) {
				names = append(names, product.Name)
			}
		}
		assert.Equal(t, expectedNames, names, subject)
	}
}

func TestSubjectWithoutAFuelIdentifiesAStationsOnlyProduct(t *testing.T) {
	assert.True(t, report.Subject{}.Identifies("XP100", pump.Products[:1]))
}
