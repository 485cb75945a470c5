package privacy_test

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/privacy"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

func getStatement(t *testing.T, settings config.Privacy, target string) (body, log string) {
	gin.SetMode(gin.TestMode)
	var logged strings.Builder
	router, recorder := gin.New(), httptest.NewRecorder()
	require.NoError(t, privacy.RegisterRoutes(router, settings, slog.New(slog.NewTextHandler(&logged, nil))))
	router.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, target, nil))
	require.Equal(t, http.StatusOK, recorder.Code)
	return recorder.Body.String(), logged.String()
}

func TestStatementGivesTheContactAndThePeriodsInEachLanguage(t *testing.T) {
	for target, days := range map[string]string{"/privacy": " days", "/privacy?lang=fr": " days", "/privacy?lang=hi": " दिन"} {
		body, _ := getStatement(t, config.Privacy{OperatorName: "Example <&> Co", OperatorEmail: "privacy@example.com"}, target)

		for _, expected := range []string{"Example &lt;&amp;&gt; Co", `href="mailto:privacy@example.com"`, " 180" + days, " 14" + days, " 3" + days} {
			assert.Contains(t, body, expected, target)
		}
	}
}

func TestMissingContactIsLogged(t *testing.T) {
	_, log := getStatement(t, config.Privacy{}, "/privacy")

	assert.Contains(t, log, "set OPERATOR_EMAIL")
}

// saveNote stores a report with note that was received 400 days ago, and dismisses it unless resolvedDaysAgo is zero.
func saveNote(t *testing.T, store *storage.Store, note string, resolvedDaysAgo int) (correctionID int64) {
	receivedAt := time.Now().AddDate(0, 0, -400)
	_, err := store.SaveReport(t.Context(), report.Report{
		Submission: report.NewSubmission(rand.Text(), "iocl-1", receivedAt, receivedAt), Reason: report.ReasonOther, Note: &note,
	})
	require.NoError(t, err)
	if resolvedDaysAgo == 0 {
		return 0
	}
	dismissal := correction.Correction{Kind: correction.KindDismissInBulk, CreatedAt: time.Now().AddDate(0, 0, -resolvedDaysAgo)}
	require.NoError(t, store.SaveCorrection(t.Context(), &dismissal))
	require.NoError(t, store.DismissReportsInBulk(t.Context(), &dismissal, report.ReceiptRange{Start: time.Unix(0, 0), End: time.Now()}, ""))
	return dismissal.ID
}

func TestOnlyNotesResolvedOver180DaysAgoAreErased(t *testing.T) {
	store := storagetest.Open(t)
	require.NoError(t, store.SaveStations(t.Context(), []*station.Station{{ID: "iocl-1", DetailsCapturedAt: time.Now()}}, func(int, int) {}))
	saveNote(t, store, "expired", 181)
	saveNote(t, store, "recent", 179)
	require.NoError(t, store.UndoCorrection(t.Context(), saveNote(t, store, "reopened", 200), "Maintainer", time.Now()))
	saveNote(t, store, "open", 0)

	go privacy.RunNoteErasure(t.Context(), store, slog.New(slog.DiscardHandler))

	require.EventuallyWithT(t, func(c *assert.CollectT) {
		open, openErr := store.ListOpenReports(t.Context(), "iocl-1", 1)
		resolved, resolvedErr := store.ListResolvedReports(t.Context(), "iocl-1", 1)
		require.NoError(c, openErr)
		require.NoError(c, resolvedErr)
		var notes []string
		for _, stored := range append(open.Items, resolved.Items...) {
			notes = append(notes, stored.Note)
		}
		assert.Equal(c, []string{"open", "reopened", "recent", ""}, notes)
	}, time.Minute, 20*time.Millisecond)
}
