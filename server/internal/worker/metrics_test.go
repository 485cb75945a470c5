package worker_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// startServerWithMetrics returns both base URLs once the feed has been fetched.
func startServerWithMetrics(t *testing.T) (publicURL, metricsURL string) {
	d, address, metricsAddress := newServingDeployment(t), findFreeAddress(t), findFreeAddress(t)
	d.environment["METRICS_ADDRESS"] = metricsAddress
	d.startServer(address)
	require.EventuallyWithT(t, func(t *assert.CollectT) { fetchPayload(t, "http://"+address+"/stations") }, waitTimeout, pollInterval)
	return "http://" + address, "http://" + metricsAddress
}

func TestMetricsDescribeTheFeedAndItsRequests(t *testing.T) {
	_, metricsURL := startServerWithMetrics(t)

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		_, body := fetchPayload(t, metricsURL+"/metrics")
		assert.Contains(t, body, "\nstationfeed_database_up 1\n")
		assert.Contains(t, body, `stationfeed_data_age_seconds{brand="iocl"} `)
		assert.Contains(t, body, `stationfeed_payload_bytes{payload="stations.json"} `)
		assert.Contains(t, body, `stationfeed_http_request_duration_seconds_count{route="/stations",status="200"} 1`+"\n")
	}, waitTimeout, pollInterval)
}

func TestPublicAddressServesNoMetrics(t *testing.T) {
	publicURL, _ := startServerWithMetrics(t)

	response, err := http.Get(publicURL + "/metrics")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNotFound, response.StatusCode)
}
