// Package storage holds all database access.
package storage

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/go-sql-driver/mysql"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnections             = 32
	maxConnectionLifetime      = 3 * time.Minute
	connectTimeout             = 5 * time.Second
	dsnFormat                  = "user:password@tcp(host:port)/database"
	unknownDatabaseErrorNumber = 1049
)

// Store is a MySQL connection pool, or one transaction of it.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open connects to the database that dsn names.
func Open(ctx context.Context, dsn string) (*Store, error) {
	settings, err := parseDSN(dsn)
	if err != nil {
		return nil, err
	}
	store, err := connect(ctx, settings)
	if isUnknownDatabase(err) {
		return nil, fmt.Errorf("%w: run `stationfeed migrate`", err)
	}
	return store, err
}

func isUnknownDatabase(err error) bool {
	return errors.Is(err, &mysql.MySQLError{Number: unknownDatabaseErrorNumber})
}

// Close releases the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

func parseDSN(dsn string) (*mysql.Config, error) {
	settings, err := mysql.ParseDSN(dsn)
	if err != nil {
		return nil, fmt.Errorf("MYSQL_DSN: %w: expected %s", err, dsnFormat)
	}
	if settings.DBName == "" {
		return nil, errors.New("MYSQL_DSN names no database: expected " + dsnFormat)
	}
	settings.ParseTime = true
	settings.Loc = time.UTC
	settings.Collation = "utf8mb4_bin"
	// Client-side interpolation saves two round trips per statement.
	settings.InterpolateParams = true
	// The driver would log one line per broken connection; callers log the returned errors.
	settings.Logger = &mysql.NopLogger{}
	if settings.Timeout == 0 {
		settings.Timeout = connectTimeout
	}
	if settings.Params == nil {
		settings.Params = map[string]string{}
	}
	// A writer queues behind a running import. Request contexts set shorter deadlines.
	settings.Params["innodb_lock_wait_timeout"] = "3600"
	return settings, nil
}

func connect(ctx context.Context, settings *mysql.Config) (*Store, error) {
	connector, err := mysql.NewConnector(settings)
	if err != nil {
		return nil, fmt.Errorf("configure MySQL: %w", err)
	}
	pool := sql.OpenDB(connector)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	// settings.Timeout alone covers only the dial, which succeeds on a frozen server.
	pingCtx, cancel := context.WithTimeout(ctx, settings.Timeout)
	defer cancel()
	if err := pool.PingContext(pingCtx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to MySQL at %s: %w", settings.Addr, err), pool.Close())
	}
	db, err := gorm.Open(gormmysql.New(gormmysql.Config{Conn: pool}), &gorm.Config{
		// GORM's log would contain riders' notes; callers log the returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialise GORM: %w", err), pool.Close())
	}
	return &Store{db: db, pool: pool}, nil
}
