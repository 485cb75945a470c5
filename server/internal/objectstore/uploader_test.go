package objectstore

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/feed"
)

type bucket struct {
	t             *testing.T
	url           string
	uploader      *Uploader
	putCount      atomic.Int32
	refuseCurrent atomic.Bool
}

func startBucket(t *testing.T) *bucket {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("feed"))
	handler := gofakes3.New(backend).Server()
	b := &bucket{t: t}
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Method == http.MethodPut {
			b.putCount.Add(1)
			if b.refuseCurrent.Load() && strings.Contains(r.URL.Path, "/current/") {
				w.WriteHeader(http.StatusForbidden)
				return
			}
		}
		handler.ServeHTTP(w, r)
	}))
	t.Cleanup(server.Close)
	b.url = server.URL + "/feed/"
	b.uploader = NewUploader(config.ObjectStorage{
		Bucket: "feed", Endpoint: server.URL, Region: "us-east-1", UsePathStyle: true,
		KeyPrefix: "sahi/", AccessKeyID: "key", SecretAccessKey: "secret",
	})
	return b
}

func (b *bucket) uploadVersion(version string) error {
	payload, err := feed.Document{Version: version, ContentType: "application/json", Body: []byte("body " + version)}.Compress()
	require.NoError(b.t, err)
	return b.uploader.uploadPayload(b.t.Context(), "stations.json", payload)
}

// downloadObject decodes Content-Encoding as a phone would.
func (b *bucket) downloadObject(key string) string {
	request, err := http.NewRequestWithContext(b.t.Context(), http.MethodGet, b.url+key, nil)
	require.NoError(b.t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(b.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(b.t, err)
	return string(body)
}

func TestNewVersionBecomesCurrent(t *testing.T) {
	b := startBucket(t)

	require.NoError(t, b.uploadVersion("v1"))
	require.NoError(t, b.uploadVersion("v2"))

	assert.Equal(t, "body v2", b.downloadObject("sahi/current/stations.json"))
}

func TestEveryVersionKeepsItsOwnObject(t *testing.T) {
	b := startBucket(t)

	require.NoError(t, b.uploadVersion("v1"))
	require.NoError(t, b.uploadVersion("v2"))

	assert.Equal(t, "body v2", b.downloadObject("sahi/versions/v2/stations.json"))
	assert.Equal(t, "body v1", b.downloadObject("sahi/versions/v1/stations.json"))
}

func TestCurrentVersionIsNotUploadedAgain(t *testing.T) {
	b := startBucket(t)

	require.NoError(t, b.uploadVersion("v1"))
	require.NoError(t, b.uploadVersion("v1"))

	assert.Equal(t, int32(2), b.putCount.Load())
}

func TestFailedUploadIsRepeatedByTheNextCall(t *testing.T) {
	b := startBucket(t)
	b.refuseCurrent.Store(true)
	require.ErrorContains(t, b.uploadVersion("v1"), "upload sahi/current/stations.json")
	b.refuseCurrent.Store(false)

	require.NoError(t, b.uploadVersion("v1"))

	assert.Equal(t, "body v1", b.downloadObject("sahi/current/stations.json"))
}
