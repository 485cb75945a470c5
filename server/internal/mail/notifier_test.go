package mail_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/locatormock"
	"sahifuel/server/internal/mail"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

const day = 24 * time.Hour

// digestTime is 09:00 IST.
var digestTime = time.Date(2027, 1, 10, 3, 30, 0, 0, time.UTC)

type fixture struct {
	*smtpServer
	t     *testing.T
	store *storage.Store
}

func newFixture(t *testing.T, tlsMode string) *fixture {
	t.Parallel()
	store := storagetest.Open(t)
	outlets := locatormock.GenerateOutlets(station.BrandIOCL, 60, digestTime)
	_, err := ingest.Apply(t.Context(), store, ingest.Run{Outlets: outlets}, digestTime)
	require.NoError(t, err)
	return &fixture{startSMTPServer(t, tlsMode), t, store}
}

func (f *fixture) sendDueMail(now time.Time) error {
	notifier, err := mail.NewNotifier(f.settings, f.store, []station.Brand{station.BrandIOCL, station.BrandHPCL})
	require.NoError(f.t, err)
	return notifier.SendDueMail(f.t.Context(), now)
}

func (f *fixture) saveReport(stationID string, reason report.Reason, receivedAt time.Time) {
	submission := report.NewSubmission(uuid.NewString(), stationID, receivedAt, receivedAt)
	_, err := f.store.SaveReport(f.t.Context(), report.Report{Submission: submission, Reason: reason, Note: new("private note")})
	require.NoError(f.t, err)
}

func (f *fixture) saveRun(outcome collection.Outcome, finishedAt time.Time, lastError string) {
	run, err := f.store.StartCollectionRun(f.t.Context(), station.BrandIOCL, collection.Options{Kind: collection.KindRefresh}, nil)
	require.NoError(f.t, err)
	run.Outcome, run.StartedAt, run.FinishedAt, run.LastError = outcome, finishedAt, &finishedAt, lastError
	require.NoError(f.t, f.store.FinishCollectionRun(f.t.Context(), run))
}

func (f *fixture) listSubjectsAfterSendingAt(instants ...time.Time) []string {
	for _, now := range instants {
		require.NoError(f.t, f.sendDueMail(now))
	}
	var subjects []string
	for _, received := range f.listMail() {
		subjects = append(subjects, received.subject)
	}
	return subjects
}

func TestDigestCountsReportsByStationAndReason(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "implicit", "none"} {
		t.Run(tlsMode, func(t *testing.T) {
			f := newFixture(t, tlsMode)
			f.saveReport("iocl-500000", "other", digestTime.Add(-time.Hour))
			f.saveReport("iocl-500001", "wrong_price", digestTime.Add(-time.Hour))
			f.saveReport("iocl-500001", "wrong_price", digestTime.Add(-time.Minute))

			require.NoError(t, f.sendDueMail(digestTime))

			assert.Equal(t, []receivedMail{{
				recipients: []string{"first@example.com", "second@example.com"},
				subject:    "Sahi Fuel: 3 new reports",
				body: "2 × wrong price: Sample & Sons 1, Nagpur (iocl-500001)\n" +
					"1 × other: Sample & Sons 0, Pune (iocl-500000)\n\n" +
					"Open the review page to read the notes and act on them.\n",
			}}, f.listMail())
		})
	}
}

func TestEachReportIsInOneDailyDigest(t *testing.T) {
	f := newFixture(t, "none")
	f.saveReport("iocl-500000", "other", digestTime.Add(-time.Minute))
	f.saveReport("iocl-500000", "other", digestTime)
	f.saveReport("iocl-500000", "other", digestTime.Add(time.Hour))

	subjects := f.listSubjectsAfterSendingAt(digestTime, digestTime.Add(2*time.Hour), digestTime.Add(day), digestTime.Add(2*day))

	assert.Equal(t, []string{"Sahi Fuel: 1 new report", "Sahi Fuel: 2 new reports"}, subjects)
}

func TestLongDigestIsShortened(t *testing.T) {
	f := newFixture(t, "none")
	for _, outlet := range locatormock.GenerateOutlets(station.BrandIOCL, 53, digestTime) {
		f.saveReport("iocl-"+outlet.OutletID, "other", digestTime.Add(-time.Hour))
	}

	require.NoError(t, f.sendDueMail(digestTime))

	body := f.listMail()[0].body
	assert.Equal(t, 50, strings.Count(body, "× other"))
	assert.Contains(t, body, "… and 3 more")
}

func TestRefusedMailIsSentByTheNextCall(t *testing.T) {
	f := newFixture(t, "starttls")
	f.saveReport("iocl-500000", "other", digestTime.Add(-time.Hour))
	f.settings.Password = "wrong"
	require.ErrorContains(t, f.sendDueMail(digestTime), "invalid credentials")
	f.settings.Password = "secret"

	assert.Equal(t, []string{"Sahi Fuel: 1 new report"}, f.listSubjectsAfterSendingAt(digestTime.Add(time.Minute)))
}

func TestServerWithoutSTARTTLSGetsNoMail(t *testing.T) {
	f := newFixture(t, "none")
	f.saveReport("iocl-500000", "other", digestTime.Add(-time.Hour))
	f.settings.TLSMode = "starttls"

	require.ErrorContains(t, f.sendDueMail(digestTime), "STARTTLS")
	assert.Empty(t, f.listMail())
}

func TestBlockedRunAlertsOnce(t *testing.T) {
	f := newFixture(t, "none")
	f.saveRun(collection.OutcomeBlocked, digestTime, "access refused with HTTP status 403")

	subjects := f.listSubjectsAfterSendingAt(digestTime, digestTime.Add(time.Hour))

	require.Equal(t, []string{"Sahi Fuel: IndianOil has blocked collection"}, subjects)
	assert.Contains(t, f.listMail()[0].body, "access refused with HTTP status 403")
}

func TestThreeDaysWithoutACompleteRunAlertOnce(t *testing.T) {
	f := newFixture(t, "none")
	f.saveRun(collection.OutcomeComplete, digestTime, "")
	f.saveRun(collection.OutcomePartial, digestTime.Add(2*day), "unknown response shape")

	assert.Empty(t, f.listSubjectsAfterSendingAt(digestTime.Add(3*day-time.Minute)))
	assert.Equal(t,
		[]string{"Sahi Fuel: IndianOil has had no successful run for three days"},
		f.listSubjectsAfterSendingAt(digestTime.Add(3*day), digestTime.Add(4*day)))
}

func TestSourceThatNeverCompletedAlertsThreeDaysAfterItsFirstRun(t *testing.T) {
	f := newFixture(t, "none")
	f.saveRun(collection.OutcomeFailed, digestTime, "unknown response shape")

	assert.Len(t, f.listSubjectsAfterSendingAt(digestTime.Add(3*day)), 1)
}
