// Package locatormock serves a list of outlets in the formats of the three locators, on loopback
// addresses, with injectable faults. Only tests import it.
package locatormock

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

// Request is one request that the mock received.
type Request struct {
	URI        string
	ReceivedAt time.Time
}

// Mock is the three locators.
type Mock struct {
	// Settings points every collector at the mock, without a rate limit.
	Settings config.Collection

	mutex    sync.Mutex
	handlers map[station.Brand]http.Handler
	fault    Fault
	requests []Request
}

// Start serves outlets, which must have details, until the test ends.
func Start(t testing.TB, outlets []source.Outlet) *Mock {
	t.Helper()
	mock := &Mock{}
	mock.SetOutlets(outlets)
	mock.Settings = config.Collection{
		ContactAddress: "operator@example.com",
		RequestTimeout: time.Minute,
		IOCLURL:        mock.startServer(t, station.BrandIOCL),
		HPCLURL:        mock.startServer(t, station.BrandHPCL),
		BPCLURL:        mock.startServer(t, station.BrandBPCL),
	}
	return mock
}

// SetOutlets replaces the served outlets.
func (m *Mock) SetOutlets(outlets []source.Outlet) {
	outletsByBrand := map[station.Brand][]source.Outlet{}
	for _, outlet := range outlets {
		outletsByBrand[outlet.Brand] = append(outletsByBrand[outlet.Brand], outlet)
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.handlers = map[station.Brand]http.Handler{
		station.BrandIOCL: newPlatformHandler(ioclPlatform, outletsByBrand[station.BrandIOCL]),
		station.BrandHPCL: newPlatformHandler(hpclPlatform, outletsByBrand[station.BrandHPCL]),
		station.BrandBPCL: newBPCLHandler(outletsByBrand[station.BrandBPCL]),
	}
}

// SetFault applies fault to every later request. Nil restores normal service.
func (m *Mock) SetFault(fault Fault) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.fault = fault
}

// TakeRequests returns the requests received since the previous call.
func (m *Mock) TakeRequests() []Request {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	requests := m.requests
	m.requests = nil
	return requests
}

// GetEnvironment returns Settings as environment variables.
func (m *Mock) GetEnvironment() map[string]string {
	return map[string]string{
		"LOCATOR_CONTACT_ADDRESS":  m.Settings.ContactAddress,
		"LOCATOR_REQUEST_INTERVAL": m.Settings.RequestInterval.String(),
		"LOCATOR_IOCL_URL":         m.Settings.IOCLURL.String(),
		"LOCATOR_HPCL_URL":         m.Settings.HPCLURL.String(),
		"LOCATOR_BPCL_URL":         m.Settings.BPCLURL.String(),
	}
}

func (m *Mock) startServer(t testing.TB, brand station.Brand) url.URL {
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		m.mutex.Lock()
		m.requests = append(m.requests, Request{URI: r.RequestURI, ReceivedAt: time.Now()})
		handler, fault := m.handlers[brand], m.fault
		m.mutex.Unlock()
		if fault != nil {
			handler = fault(handler)
		}
		handler.ServeHTTP(w, r)
	}))
	t.Cleanup(server.Close)
	origin, err := url.Parse(server.URL)
	require.NoError(t, err)
	return *origin
}
