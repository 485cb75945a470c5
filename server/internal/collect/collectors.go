package collect

import (
	"fmt"
	"log/slog"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/locatorhttp"
	"sahifuel/server/internal/source/bpcl"
	"sahifuel/server/internal/source/singleinterface"
	"sahifuel/server/internal/station"
)

func newCollector(brand station.Brand, settings config.Collection, throttle locatorhttp.Throttle, logger *slog.Logger) (collection.Collector, error) {
	origin, err := settings.GetOrigin(brand)
	if err != nil {
		return nil, err
	}
	client := locatorhttp.NewClient(locatorhttp.Options{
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
	case station.BrandBPCL:
		return bpcl.NewCollector(client), nil
	case station.BrandJioBP, station.BrandNayara, station.BrandShell:
		// Their outlets come only from imports.
	}
	return nil, fmt.Errorf("source %q has no collector", brand)
}
