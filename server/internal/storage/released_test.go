package storage_test

import (
	"database/sql"
	_ "embed"
	"errors"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

//go:embed testdata/migration_14.sql
var releasedDump string

func openReleasedDatabase(t *testing.T) *storage.Store {
	t.Parallel()
	return storagetest.OpenDSN(t, storagetest.RestoreDatabase(t, releasedDump))
}

// describeCorrectedStations returns one line for each station with ids, as its corrections leave it.
func describeCorrectedStations(t *testing.T, store *storage.Store, ids ...string) []string {
	stations, err := store.GetStations(t.Context(), ids)
	require.NoError(t, err)
	corrections, err := store.GetFeedCorrections(t.Context())
	require.NoError(t, err)
	var lines []string
	for _, stored := range stations {
		s := correction.Apply(stored, corrections[stored.ID])
		line := fmt.Sprintf("%s at %s closed=%t retired=%t move=%v", s.ID, s.Position, s.Closed, s.Retired, s.MovedPosition)
		for _, p := range s.Products {
			line += fmt.Sprintf(" [%s %s %s withheld=%t]", p.Name, p.Grade, p.Price, p.Withheld)
		}
		lines = append(lines, line)
	}
	return lines
}

func describeSchema(t *testing.T, dsn string) []string {
	db, err := sql.Open("mysql", dsn)
	require.NoError(t, err)
	defer db.Close()
	rows, err := db.Query(`
		SELECT CONCAT_WS(' ', table_name, column_name, data_type, character_maximum_length, numeric_precision, numeric_scale, datetime_precision, is_nullable)
		FROM information_schema.columns WHERE table_schema = DATABASE() AND table_name <> 'goose_db_version'
		UNION ALL SELECT CONCAT_WS(' ', table_name, index_name, seq_in_index, column_name, non_unique)
		FROM information_schema.statistics WHERE table_schema = DATABASE() AND table_name <> 'goose_db_version'`)
	require.NoError(t, err)
	defer rows.Close()
	var lines []string
	for rows.Next() {
		var line string
		require.NoError(t, rows.Scan(&line))
		lines = append(lines, line)
	}
	require.NoError(t, rows.Err())
	return slices.Sorted(slices.Values(lines))
}

func TestReleasedDatabaseMigratesToTheSchemaOfANewOne(t *testing.T) {
	t.Parallel()
	assert.Equal(t, describeSchema(t, storagetest.CreateDatabase(t)), describeSchema(t, storagetest.RestoreDatabase(t, releasedDump)),
		"add a migration instead of editing a released one")
}

func TestReleasedDatabaseKeepsEveryStation(t *testing.T) {
	stations, err := openReleasedDatabase(t).ListStations(t.Context())

	require.NoError(t, err)
	assert.Len(t, stations, 30)
}

func TestReleasedDatabaseKeepsTheEffectOfEachCorrection(t *testing.T) {
	const listed = " [XP100 E0 ₹160.00 withheld=false] [Petrol E20 ₹102.50 withheld=false]"

	assert.Equal(t, []string{
		"hpcl-101 at 15.41000, 73.90000 closed=false retired=false move=<nil> [Power 100 E0 ₹165.00 withheld=false]",
		"hpcl-102 at 15.42000, 73.90000 closed=false retired=false move=<nil> [Power 100 E0 ₹165.00 withheld=true]",
		"iocl-1 at 13.01000, 76.10000 closed=false retired=false move=<nil> [XP100 E0 ₹171.20 withheld=false] [Petrol E20 ₹102.50 withheld=false]",
		"iocl-2 at 13.02000, 76.10000 closed=true retired=false move=<nil>" + listed,
		"iocl-3 at 13.03000, 76.10000 closed=false retired=false move=<nil> [XP100 E0 ₹160.00 withheld=false]",
		"iocl-4 at 13.04120, 76.10340 closed=false retired=false move=<nil>" + listed,
		"iocl-5 at 13.25000, 76.10000 closed=false retired=false move=<nil>" + listed,
		"iocl-6 at 13.06000, 76.10000 closed=false retired=false move=13.26000, 76.10000" + listed,
		"iocl-9 at 13.09000, 76.10000 closed=false retired=true move=<nil>" + listed,
	}, describeCorrectedStations(t, openReleasedDatabase(t), "hpcl-101", "hpcl-102", "iocl-1", "iocl-2", "iocl-3", "iocl-4", "iocl-5", "iocl-6", "iocl-9"))
}

func TestReleasedPriceCorrectionLastsWhileItsSourceRepeatsThePrice(t *testing.T) {
	store := openReleasedDatabase(t)
	stations, err := store.GetStations(t.Context(), []string{"iocl-1"})
	require.NoError(t, err)
	stations[0].Products[0].PriceUpdatedAt = time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC)

	require.NoError(t, store.SaveStations(t.Context(), []*station.Station{&stations[0]}, func(int, int) {}))

	assert.Contains(t, describeCorrectedStations(t, store, "iocl-1")[0], "[XP100 E0 ₹171.20 ")
}

func TestReleasedDatabaseKeepsItsManualProducts(t *testing.T) {
	stations, err := openReleasedDatabase(t).GetStations(t.Context(), []string{"bpcl-manual-de1f9bf0904c", "iocl-8"})
	require.NoError(t, err)

	var lines []string
	for _, s := range stations {
		p := s.Products[0]
		lines = append(lines, fmt.Sprintf("%s (%s), %s, %s, %s %s, %s: %s (%s) %s, %s, %s", s.Name, s.SourceKind, s.Address, s.City, s.State, s.Pincode, s.Phone,
			p.Name, p.SourceKind, p.Price, p.SourceName, station.DayOf(p.VerifiedAt)))
	}
	assert.Equal(t, []string{
		"Sample Flex Point (manual), Ring Road, Hassan, Karnataka 573201, +919000020001: Speed 100 (manual) ₹0.00, Visit, 2026-12-20",
		"Example Fuels 8 (locator), Market Road, Hassan, Karnataka 573201, +919000010008: E85 (manual) ₹82.12, Call to the pump, 2026-12-15",
	}, lines)
}

func TestReleasedDatabaseKeepsItsHistory(t *testing.T) {
	history, err := openReleasedDatabase(t).ListCorrections(t.Context(), 1)
	require.NoError(t, err)

	var lines []string
	for _, c := range slices.Backward(history.Items) {
		lines = append(lines, fmt.Sprintf("%s %s by %s on %s, reports=%d undone=%t", c.StationID, c.Kind, c.CreatedBy, station.DayOf(c.CreatedAt), c.ReportCount, c.IsUndone()))
	}
	assert.Equal(t, []string{
		"iocl-1 set_price by Maintainer on 2027-01-11, reports=1 undone=false",
		"iocl-2 close_station by Maintainer on 2027-01-11, reports=1 undone=false",
		"iocl-3 remove_product by Maintainer on 2027-01-11, reports=1 undone=false",
		"iocl-4 set_position by Maintainer on 2027-01-11, reports=1 undone=false",
		"iocl-5 set_position by Maintainer on 2027-01-11, reports=0 undone=false",
		"iocl-7 dismiss_reports by Maintainer on 2027-01-11, reports=1 undone=false",
		"hpcl-101 release_listing by Maintainer on 2027-01-11, reports=0 undone=false",
		"iocl-7 clear_confirmation by Maintainer on 2027-01-11, reports=0 undone=false",
		"iocl-6 close_station by Maintainer on 2027-01-11, reports=1 undone=true",
	}, lines)
}

func TestReleasedDatabaseKeepsItsQueues(t *testing.T) {
	store := openReleasedDatabase(t)

	reportCount, reportErr := store.CountOpenReports(t.Context(), report.Reasons)
	withheldCount, withheldErr := store.CountWithheldListings(t.Context())

	require.NoError(t, errors.Join(reportErr, withheldErr))
	assert.Equal(t, []int{3, 10}, []int{reportCount, withheldCount})
}

func TestReleasedDatabaseKeepsOpenAndResolvedReports(t *testing.T) {
	store := openReleasedDatabase(t)
	require.NoError(t, store.UndoCorrection(t.Context(), 1, "Maintainer", time.Now()))

	reports, err := store.ListOpenReports(t.Context(), "iocl-1", 1)

	require.NoError(t, err)
	var lines []string
	for _, r := range reports.Items {
		lines = append(lines, fmt.Sprintf("%s %s: %s", r.Reason, r.Grade, r.Note))
	}
	assert.Equal(t, []string{"grade_not_available E0: मंगलवार से XP100 नहीं है 🙏", "wrong_price E0: The board showed ₹171.20"}, lines)
}

func TestReleasedDatabaseRecognisesARepeatedReport(t *testing.T) {
	submission := report.NewSubmission("00000000-0000-4000-8000-000000000001", "iocl-1", time.Now(), time.Now())

	created, err := openReleasedDatabase(t).SaveReport(t.Context(), report.Report{Submission: submission, Reason: report.ReasonOther})

	require.NoError(t, err)
	assert.False(t, created)
}

func TestReleasedDatabaseKeepsTheEvidenceThatIsNotClearedOrResolved(t *testing.T) {
	evidence, err := openReleasedDatabase(t).GetEvidence(t.Context(), time.Date(2027, time.January, 12, 0, 0, 0, 0, time.UTC))
	require.NoError(t, err)

	var lines []string
	for id, answers := range evidence {
		for _, answer := range answers {
			lines = append(lines, fmt.Sprintf("%s %s confirmation=%t %s", id, answer.Grade, answer.IsConfirmation, station.DayOf(answer.CreatedAt)))
		}
	}
	assert.ElementsMatch(t, []string{"iocl-1 E0 confirmation=true 2027-01-10", "iocl-1 E0 confirmation=false 2027-01-10"}, lines)
}
