package storage

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/database"
	"gorm.io/gorm/clause"

	"sahifuel/server/migrations"
)

// migrationTimeout replaces ioTimeout, because one statement can rebuild a large table.
const migrationTimeout = 10 * time.Minute

// Migrate creates the database that dsn names if it is missing, applies the pending migrations and
// returns their count. It resumes an interrupted migration, and waits for a concurrent call.
func Migrate(ctx context.Context, dsn string, logger *slog.Logger) (appliedCount int, err error) {
	settings, err := parseDSN(dsn, migrationTimeout)
	if err != nil {
		return 0, err
	}
	store, err := connect(ctx, settings, logger)
	if isUnknownDatabase(err) {
		if err := createDatabase(ctx, settings, logger); err != nil {
			return 0, err
		}
		store, err = connect(ctx, settings, logger)
	}
	if err != nil {
		return 0, err
	}
	defer store.Close()

	err = store.WithLock(ctx, "migrate", func() error {
		appliedCount, err = store.applyMigrations(ctx, settings)
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w: repeat the command to resume", err)
	}
	return appliedCount, nil
}

func (s *Store) applyMigrations(ctx context.Context, settings *mysql.Config) (int, error) {
	provider, err := newMigrationProvider(s.pool)
	if err != nil {
		return 0, err
	}
	if pending, err := provider.HasPending(ctx); err != nil || !pending {
		return 0, err
	}
	if err := s.ensureVersionZero(ctx); err != nil {
		return 0, err
	}
	if err := s.resumeNextMigration(ctx, settings); err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	return 1 + len(results), err
}

// ensureVersionZero adds the first row of goose's table, which is missing when the
// connection was lost right after the table was created.
func (s *Store) ensureVersionZero(ctx context.Context) error {
	versions, err := database.NewStore(database.DialectMySQL, goose.DefaultTablename)
	if err != nil {
		return err
	}
	if _, err := versions.GetMigration(ctx, s.pool, 0); !errors.Is(err, database.ErrVersionNotFound) {
		return err
	}
	return versions.Insert(ctx, s.pool, database.InsertRequest{Version: 0})
}

// resumeNextMigration applies the first pending migration, the only one that can be half applied.
func (s *Store) resumeNextMigration(ctx context.Context, settings *mysql.Config) error {
	connector, err := mysql.NewConnector(settings)
	if err != nil {
		return err
	}
	pool := sql.OpenDB(resumingConnector{connector, s.logger})
	defer pool.Close()
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	_, err = provider.UpByOne(ctx)
	return err
}

// CheckSchema returns an error when a migration is pending.
func (s *Store) CheckSchema(ctx context.Context) error {
	provider, err := newMigrationProvider(s.pool)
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

func newMigrationProvider(pool *sql.DB) (*goose.Provider, error) {
	provider, err := goose.NewProvider(goose.DialectMySQL, pool, migrations.Files)
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return provider, nil
}

func createDatabase(ctx context.Context, settings *mysql.Config, logger *slog.Logger) error {
	serverSettings := settings.Clone()
	serverSettings.DBName = ""
	server, err := connect(ctx, serverSettings, logger)
	if err != nil {
		return err
	}
	defer server.Close()

	err = server.db.WithContext(ctx).Exec("CREATE DATABASE IF NOT EXISTS ?", clause.Table{Name: settings.DBName}).Error
	if err != nil {
		return fmt.Errorf("create database %q: %w", settings.DBName, err)
	}
	return nil
}
