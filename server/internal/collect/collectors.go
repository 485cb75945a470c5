package collect

import (
	"log/slog"

	"sahifuel/server/internal/collect/crawl"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/politehttp"
	"sahifuel/server/internal/source/bpcl"
	"sahifuel/server/internal/source/singleinterface"
	"sahifuel/server/internal/station"
)

func newCollector(brand station.Brand, settings config.Collection, throttle politehttp.Throttle, logger *slog.Logger) (crawl.Collector, error) {
	origin, err := settings.GetOrigin(brand)
	if err != nil {
		return nil, err
	}
	client := politehttp.NewClient(politehttp.Options{
		Origin:          origin,
		ContactAddress:  settings.ContactAddress,
		RequestInterval: settings.RequestInterval,
		RequestTimeout:  settings.RequestTimeout,
		Throttle:        throttle,
		Logger:          logger,
	})
	switch brand {
	case station.BrandIOCL:
		return singleinterface.NewCollector(singleinterface.IOCL(), client), nil
	case station.BrandHPCL:
		return singleinterface.NewCollector(singleinterface.HPCL(), client), nil
	default:
		return bpcl.NewCollector(client), nil
	}
}
