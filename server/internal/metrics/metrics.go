// Package metrics exposes the state of `serve` to Prometheus. No label holds a client's address, a station or a token.
package metrics

import (
	"cmp"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"sahifuel/server/internal/feed"
)

// Metrics is one process's registry.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	openRequests     *prometheus.GaugeVec
}

// New returns the metrics of publisher, of the Go runtime and of the requests that RecordRequest sees.
func New(publisher *feed.Publisher, version string) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}), newFeedCollector(publisher))
	factory := promauto.With(registry)
	factory.NewGauge(prometheus.GaugeOpts{
		Name: "stationfeed_build_info", Help: "Always 1.", ConstLabels: prometheus.Labels{"version": version},
	}).Set(1)
	return &Metrics{
		registry: registry,
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "stationfeed_http_request_duration_seconds", Help: "Time to answer a request; for /updates, the lifetime of the WebSocket.",
		}, []string{"route", "status"}),
		openRequests: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "stationfeed_http_open_requests", Help: "Requests being answered; for /updates, open WebSockets.",
		}, []string{"route"}),
	}
}

// RecordRequest is a Gin middleware. It labels a request with its route's pattern, so clients cannot add series.
func (m *Metrics) RecordRequest(c *gin.Context) {
	route, start := cmp.Or(c.FullPath(), "unknown"), time.Now()
	openCount := m.openRequests.WithLabelValues(route)
	openCount.Inc()
	defer openCount.Dec()
	c.Next()
	m.requestDurations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(start).Seconds())
}

// NewHandler returns a handler that serves GET /metrics only.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
