package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"gorm.io/gorm/clause"

	"sahifuel/server/migrations"
)

// Migrate creates the database that dsn names if it is missing, applies the
// pending migrations and returns their count.
func Migrate(ctx context.Context, dsn string) (int, error) {
	store, err := Open(ctx, dsn)
	if isUnknownDatabase(err) {
		if err := createDatabase(ctx, dsn); err != nil {
			return 0, err
		}
		store, err = Open(ctx, dsn)
	}
	if err != nil {
		return 0, err
	}
	defer store.Close()

	provider, err := store.newMigrationProvider()
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// CheckSchema returns an error when a migration is pending.
func (s *Store) CheckSchema(ctx context.Context) error {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return err
	}
	pending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if pending {
		return errors.New("the database schema is out of date: run `stationfeed migrate`")
	}
	return nil
}

func (s *Store) newMigrationProvider() (*goose.Provider, error) {
	provider, err := goose.NewProvider(goose.DialectMySQL, s.pool, migrations.Files)
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return provider, nil
}

func createDatabase(ctx context.Context, dsn string) error {
	settings, err := parseDSN(dsn)
	if err != nil {
		return err
	}
	name := settings.DBName
	settings.DBName = ""
	server, err := connect(ctx, settings)
	if err != nil {
		return err
	}
	defer server.Close()

	err = server.db.WithContext(ctx).Exec("CREATE DATABASE IF NOT EXISTS ?", clause.Table{Name: name}).Error
	if err != nil {
		return fmt.Errorf("create database %q: %w", name, err)
	}
	return nil
}
