package storage

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"time"
)

const (
	// Lock names are server-wide and limited to 64 characters, hence the database name and the hash.
	lockNameExpression = "SHA2(CONCAT(DATABASE(), ':', ?), 256)"
	// lockWaitUnbounded stands for no timeout, which MySQL and MariaDB spell differently.
	lockWaitUnbounded = 365 * 24 * time.Hour
)

// ErrLockHeld reports that another connection holds a named lock.
var ErrLockHeld = errors.New("lock is held by another process")

// WithLock waits for the named lock and runs action while holding it. The lock belongs to a
// connection, so MySQL releases it as soon as the process dies.
func (s *Store) WithLock(ctx context.Context, name string, action func() error) error {
	return s.withNamedLock(ctx, name, lockWaitUnbounded, action)
}

// TryWithLock is WithLock, but returns ErrLockHeld instead of waiting.
func (s *Store) TryWithLock(ctx context.Context, name string, action func() error) error {
	return s.withNamedLock(ctx, name, 0, action)
}

func (s *Store) withNamedLock(ctx context.Context, name string, timeout time.Duration, action func() error) error {
	connection, err := s.pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("acquire lock %q: %w", name, err)
	}
	defer func() {
		if _, err := connection.ExecContext(ctx, "DO RELEASE_LOCK("+lockNameExpression+")", name); err != nil {
			// Discarding the connection releases the lock too.
			_ = connection.Raw(func(any) error { return driver.ErrBadConn })
		}
		_ = connection.Close()
	}()

	var acquired bool
	row := connection.QueryRowContext(ctx, "SELECT GET_LOCK("+lockNameExpression+", ?)", name, int(timeout.Seconds()))
	if err := row.Scan(&acquired); err != nil {
		return fmt.Errorf("acquire lock %q: %w", name, err)
	}
	if !acquired {
		return ErrLockHeld
	}
	return action()
}
