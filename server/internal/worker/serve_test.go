package worker_test

import (
	"compress/gzip"
	"io"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"os/exec"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/storage"
)

// newServingDeployment stores the XP100 station iocl-1 and the E20 station iocl-2.
func newServingDeployment(t *testing.T) *deployment {
	outlets := append(sourcetest.NewOutlets(1, 1, 0, "XP100"), sourcetest.NewOutlet(2, 0, "Petrol"))
	d := newDeployment(t, outlets)
	maps.Copy(d.environment, map[string]string{"FEED_POLL_INTERVAL": "100ms", "RATE_LIMIT_BURST": "10000000", "DAILY_SUBMISSION_LIMIT": "10000000"})
	_, err := ingest.Apply(t.Context(), d.store, ingest.Run{Outlets: outlets}, time.Now())
	require.NoError(t, err)
	return d
}

func findFreeAddress(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func (d *deployment) startServer(address string) *exec.Cmd {
	d.environment["LISTEN_ADDRESS"] = address
	return d.startCommand("serve")
}

func fetchPayload(t require.TestingT, url string) (etag, body string) {
	response, err := http.Get(url)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.StatusCode)
	return response.Header.Get("ETag"), string(content)
}

func (d *deployment) correctPrice() {
	created := correction.Correction{StationID: "iocl-1", Kind: correction.KindSetPrice, ProductName: "XP100", Price: 17120, CreatedAt: time.Now()}
	require.NoError(d.t, d.store.UpdateStations(d.t.Context(), func(tx *storage.Store) (bool, error) {
		return true, tx.SaveCorrection(d.t.Context(), &created)
	}))
}

func TestInstancesStartedBeforeAndAfterACorrectionGiveTheSameETags(t *testing.T) {
	d := newServingDeployment(t)
	first := findFreeAddress(t)
	d.startServer(first)
	require.EventuallyWithT(t, func(t *assert.CollectT) { fetchPayload(t, "http://"+first+"/stations") }, waitTimeout, pollInterval)

	d.correctPrice()
	second := findFreeAddress(t)
	d.startServer(second)

	for route, expectedText := range map[string]string{"/stations": `"pricePerLitre":171.2`, "/stations/e20": "Example Fuels 2", "/places": "Hassan"} {
		require.EventuallyWithT(t, func(t *assert.CollectT) {
			firstETag, body := fetchPayload(t, "http://"+first+route)
			secondETag, _ := fetchPayload(t, "http://"+second+route)
			assert.Contains(t, body, expectedText)
			assert.NotEmpty(t, firstETag)
			assert.Equal(t, firstETag, secondETag)
		}, waitTimeout, pollInterval, route)
	}
}

// startBucket configures the deployment's workers to upload to the bucket "feed" of the returned backend.
func (d *deployment) startBucket() *s3mem.Backend {
	backend := s3mem.New()
	require.NoError(d.t, backend.CreateBucket("feed"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	d.t.Cleanup(server.Close)
	maps.Copy(d.environment, map[string]string{
		"S3_ENDPOINT": server.URL, "S3_BUCKET": "feed", "S3_PATH_STYLE": "true", "S3_ACCESS_KEY_ID": "key", "S3_SECRET_ACCESS_KEY": "secret",
		"FEED_POLL_INTERVAL": "100ms",
	})
	return backend
}

func TestUploadIncludesCorrections(t *testing.T) {
	d := newServingDeployment(t)
	backend := d.startBucket()
	d.startWorker()
	d.waitForOutcomes(waitTimeout, "iocl refresh complete", "iocl sweep complete")

	d.correctPrice()

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		object, err := backend.GetObject("feed", "current/stations.json", nil)
		require.NoError(t, err)
		reader, err := gzip.NewReader(object.Contents)
		require.NoError(t, err)
		body, err := io.ReadAll(reader)
		require.NoError(t, err)
		assert.Contains(t, string(body), `"pricePerLitre":171.2`)
	}, waitTimeout, pollInterval)
}
