package main

import (
	"errors"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/storage"
)

// openStore connects to MYSQL_DSN and checks that its schema is current.
func openStore(command *cobra.Command) (*storage.Store, error) {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return nil, err
	}
	store, err := storage.Open(command.Context(), settings.DSN, newLogger(command))
	if err != nil {
		return nil, err
	}
	if err := store.CheckSchema(command.Context()); err != nil {
		return nil, errors.Join(err, store.Close())
	}
	return store, nil
}

// loadSettingsAndStore reports an invalid setting before it connects to MySQL.
func loadSettingsAndStore[Settings any](command *cobra.Command) (Settings, *storage.Store, error) {
	settings, err := config.Load[Settings]()
	if err != nil {
		return settings, nil, err
	}
	store, err := openStore(command)
	return settings, store, err
}
