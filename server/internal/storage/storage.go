// Package storage holds all database access.
package storage

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"strconv"
	"time"

	"github.com/go-sql-driver/mysql"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"
)

const (
	maxConnections             = 32
	maxConnectionLifetime      = 3 * time.Minute
	dsnFormat                  = "user:password@tcp(host:port)/database"
	unknownDatabaseErrorNumber = 1049
)

// The default timeouts. The DSN parameter in each comment replaces its value.
const (
	connectTimeout = 5 * time.Second // timeout
	// ioTimeout is the longest silence of MySQL that a statement accepts.
	ioTimeout = time.Minute // readTimeout, writeTimeout
	// idleTimeout is the silence after which MySQL ends a session and releases its locks.
	idleTimeout = 2 * time.Minute // wait_timeout
	// lockAttemptTimeout is below ioTimeout, so that waiting for a lock is not taken for a stall.
	lockAttemptTimeout = 20 * time.Second // innodb_lock_wait_timeout
)

// Store is a MySQL connection pool, or one transaction of it.
type Store struct {
	db          *gorm.DB
	pool        *sql.DB
	logger      *slog.Logger
	idleTimeout time.Duration
}

// Open connects to the database that dsn names. logger receives a line for each long wait for a lock.
func Open(ctx context.Context, dsn string, logger *slog.Logger) (*Store, error) {
	settings, err := parseDSN(dsn, ioTimeout)
	if err != nil {
		return nil, err
	}
	store, err := connect(ctx, settings, logger)
	if isUnknownDatabase(err) {
		return nil, fmt.Errorf("%w: run `stationfeed migrate`", err)
	}
	return store, err
}

// Close releases the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

// ExplainError adds the causes to the driver's bare "invalid connection", and returns any other error unchanged.
func ExplainError(err error) error {
	if errors.Is(err, mysql.ErrInvalidConn) {
		return fmt.Errorf("MySQL closed the connection or did not answer in time: %w", err)
	}
	return err
}

func (s *Store) withTransaction(db *gorm.DB) *Store {
	tx := *s
	tx.db = db
	return &tx
}

func isUnknownDatabase(err error) bool {
	return hasErrorNumber(err, unknownDatabaseErrorNumber)
}

func hasErrorNumber(err error, numbers ...uint16) bool {
	serverError, ok := errors.AsType[*mysql.MySQLError](err)
	return ok && slices.Contains(numbers, serverError.Number)
}

func parseDSN(dsn string, defaultIOTimeout time.Duration) (*mysql.Config, error) {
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
	settings.Timeout = cmp.Or(settings.Timeout, connectTimeout)
	settings.ReadTimeout = cmp.Or(settings.ReadTimeout, defaultIOTimeout)
	settings.WriteTimeout = cmp.Or(settings.WriteTimeout, defaultIOTimeout)

	sessionVariables := map[string]string{
		"wait_timeout":             fmt.Sprint(idleTimeout.Seconds()),
		"innodb_lock_wait_timeout": fmt.Sprint(lockAttemptTimeout.Seconds()),
		// A schema change that waits for a table blocks every later reader of that table.
		"lock_wait_timeout": fmt.Sprint(lockAttemptTimeout.Seconds()),
	}
	maps.Copy(sessionVariables, settings.Params)
	settings.Params = sessionVariables
	return settings, nil
}

func connect(ctx context.Context, settings *mysql.Config, logger *slog.Logger) (*Store, error) {
	idleSeconds, err := strconv.Atoi(settings.Params["wait_timeout"])
	if err != nil || idleSeconds < 1 {
		return nil, fmt.Errorf("MYSQL_DSN: wait_timeout is %q: expected a positive number of seconds", settings.Params["wait_timeout"])
	}
	connector, err := mysql.NewConnector(settings)
	if err != nil {
		return nil, fmt.Errorf("configure MySQL: %w", err)
	}
	store := &Store{pool: sql.OpenDB(connector), logger: logger, idleTimeout: time.Duration(idleSeconds) * time.Second}
	store.pool.SetMaxOpenConns(maxConnections)
	store.pool.SetMaxIdleConns(maxConnections)
	store.pool.SetConnMaxLifetime(maxConnectionLifetime)
	store.pool.SetConnMaxIdleTime(store.idleTimeout / 2)
	// settings.Timeout alone covers only the dial, which succeeds on a frozen server.
	pingCtx, cancel := context.WithTimeout(ctx, settings.Timeout)
	defer cancel()
	if err := store.pool.PingContext(pingCtx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to MySQL at %s: %w", settings.Addr, err), store.Close())
	}
	store.db, err = gorm.Open(gormmysql.New(gormmysql.Config{Conn: store.pool}), &gorm.Config{
		// GORM's log would contain riders' notes; callers log the returned errors.
		Logger:                 gormlogger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialise GORM: %w", err), store.Close())
	}
	return store, nil
}
