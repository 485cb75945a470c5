package storage

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"sync"
	"time"
)

const (
	// Lock names are server-wide and limited to 64 characters, hence the database name and the hash.
	lockNameExpression = "SHA2(CONCAT(DATABASE(), ':', ?), 256)"
	// lockLogDelay exceeds the usual wait for a host's lock or for a review action.
	lockLogDelay = 3 * time.Second
)

// ErrLockHeld reports that another connection holds a named lock.
var ErrLockHeld = errors.New("lock is held by another process")

// WithLock waits for the named lock and runs action while holding it. The lock belongs to a
// connection, so MySQL releases it when the process dies, or stalls for the idle timeout.
func (s *Store) WithLock(ctx context.Context, name string, action func() error) error {
	stopLog := s.logLongWait(ctx, "waiting for another stationfeed process to release a lock", "lock", name)
	defer stopLog()
	for {
		acquired, err := s.withNamedLock(ctx, name, lockAttemptTimeout, func() error {
			stopLog()
			return action()
		})
		if acquired || err != nil {
			return err
		}
	}
}

// TryWithLock is WithLock, but returns ErrLockHeld instead of waiting.
func (s *Store) TryWithLock(ctx context.Context, name string, action func() error) error {
	acquired, err := s.withNamedLock(ctx, name, 0, action)
	if !acquired && err == nil {
		return ErrLockHeld
	}
	return err
}

// logLongWait logs message after lockLogDelay, unless the returned function is called before.
func (s *Store) logLongWait(ctx context.Context, message string, attributes ...any) (stop func() bool) {
	return time.AfterFunc(lockLogDelay, func() { s.logger.InfoContext(ctx, message, attributes...) }).Stop
}

func (s *Store) withNamedLock(ctx context.Context, name string, timeout time.Duration, action func() error) (acquired bool, err error) {
	connection, err := s.pool.Conn(ctx)
	if err != nil {
		return false, fmt.Errorf("acquire lock %q: %w", name, err)
	}
	defer func() {
		if _, err := connection.ExecContext(ctx, "DO RELEASE_LOCK("+lockNameExpression+")", name); err != nil {
			// Discarding the connection releases the lock too.
			_ = connection.Raw(func(any) error { return driver.ErrBadConn })
		}
		_ = connection.Close()
	}()

	row := connection.QueryRowContext(ctx, "SELECT GET_LOCK("+lockNameExpression+", ?)", name, int(timeout.Seconds()))
	if err := row.Scan(&acquired); err != nil {
		return false, fmt.Errorf("acquire lock %q: %w", name, err)
	}
	if !acquired {
		return false, nil
	}
	stopPings := s.startPings(ctx, connection)
	defer stopPings()
	return true, action()
}

// startPings keeps MySQL from closing connection as idle.
func (s *Store) startPings(ctx context.Context, connection *sql.Conn) (stop func()) {
	stopped := make(chan struct{})
	var pinger sync.WaitGroup
	pinger.Go(func() {
		for {
			select {
			case <-stopped:
				return
			case <-time.After(s.idleTimeout / 4):
				if err := connection.PingContext(ctx); err != nil {
					return
				}
			}
		}
	})
	return func() {
		close(stopped)
		pinger.Wait()
	}
}
