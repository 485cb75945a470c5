package main

import (
	"context"
	"errors"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/storage"
)

// openStore connects to MYSQL_DSN and checks that its schema is current.
func openStore(ctx context.Context) (*storage.Store, error) {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return nil, err
	}
	store, err := storage.Open(ctx, settings.DSN)
	if err != nil {
		return nil, err
	}
	if err := store.CheckSchema(ctx); err != nil {
		return nil, errors.Join(err, store.Close())
	}
	return store, nil
}

// loadSettingsAndStore reports an invalid setting before it connects to MySQL.
func loadSettingsAndStore[Settings any](ctx context.Context) (Settings, *storage.Store, error) {
	settings, err := config.Load[Settings]()
	if err != nil {
		return settings, nil, err
	}
	store, err := openStore(ctx)
	return settings, store, err
}
