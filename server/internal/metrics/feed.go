package metrics

import (
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"sahifuel/server/internal/feed"
)

// feedCollector reads the publisher at each scrape.
type feedCollector struct {
	publisher                         *feed.Publisher
	databaseUp, dataAge, payloadBytes *prometheus.Desc
}

func newFeedCollector(publisher *feed.Publisher) feedCollector {
	return feedCollector{
		publisher:    publisher,
		databaseUp:   prometheus.NewDesc("stationfeed_database_up", "1 when the latest poll of MySQL succeeded.", nil, nil),
		dataAge:      prometheus.NewDesc("stationfeed_data_age_seconds", "Age of the brand's newest locator capture.", []string{"brand"}, nil),
		payloadBytes: prometheus.NewDesc("stationfeed_payload_bytes", "Brotli size of each payload that is being served.", []string{"payload"}, nil),
	}
}

func (c feedCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- c.databaseUp
	descriptions <- c.dataAge
	descriptions <- c.payloadBytes
}

func (c feedCollector) Collect(samples chan<- prometheus.Metric) {
	databaseUp := 0.0
	if c.publisher.IsDatabaseUp() {
		databaseUp = 1
	}
	samples <- prometheus.MustNewConstMetric(c.databaseUp, prometheus.GaugeValue, databaseUp)
	for brand, capturedAt := range c.publisher.GetCaptureTimes() {
		samples <- prometheus.MustNewConstMetric(c.dataAge, prometheus.GaugeValue, time.Since(capturedAt).Seconds(), string(brand))
	}
	for fileName, payload := range c.publisher.ListPayloads() {
		samples <- prometheus.MustNewConstMetric(c.payloadBytes, prometheus.GaugeValue, float64(len(payload.Brotli)), fileName)
	}
}
