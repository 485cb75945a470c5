package config

import (
	"fmt"
	"net/netip"
	"net/url"
	"time"

	"sahifuel/server/internal/station"
)

// Collection holds the collectors' settings.
type Collection struct {
	// ContactAddress is the operator's e-mail address, sent to the locators in User-Agent.
	ContactAddress  string        `env:"LOCATOR_CONTACT_ADDRESS,required,notEmpty" validate:"email"`
	RequestInterval time.Duration `env:"LOCATOR_REQUEST_INTERVAL" envDefault:"1s" validate:"gte=0"`
	RequestTimeout  time.Duration `env:"LOCATOR_REQUEST_TIMEOUT" envDefault:"30s" validate:"gt=0"`

	IOCLURL url.URL `env:"LOCATOR_IOCL_URL" envDefault:"https://locator.iocl.com"`
	HPCLURL url.URL `env:"LOCATOR_HPCL_URL" envDefault:"https://petrolpump.hpretail.in"`
	BPCLURL url.URL `env:"LOCATOR_BPCL_URL" envDefault:"https://api.cep.bpcl.in"`
}

// GetOrigin returns the locator of brand. It refuses a request interval under one second, unless
// the locator is on a loopback address.
func (c Collection) GetOrigin(brand station.Brand) (url.URL, error) {
	origins := map[station.Brand]url.URL{station.BrandIOCL: c.IOCLURL, station.BrandHPCL: c.HPCLURL, station.BrandBPCL: c.BPCLURL}
	origin, found := origins[brand]
	if !found {
		return url.URL{}, fmt.Errorf("source %q has no collector: expected iocl, hpcl or bpcl", brand)
	}
	if (origin.Scheme != "https" && origin.Scheme != "http") || origin.Host == "" {
		return url.URL{}, fmt.Errorf("locator URL of %s is %q: expected https://host", brand, &origin)
	}
	address, err := netip.ParseAddr(origin.Hostname())
	if isLoopback := err == nil && address.IsLoopback(); c.RequestInterval < time.Second && !isLoopback {
		return url.URL{}, fmt.Errorf("LOCATOR_REQUEST_INTERVAL is %s: the minimum for %s is 1s", c.RequestInterval, origin.Host)
	}
	return origin, nil
}
