package storage

import (
	"context"
	"database/sql/driver"
	"log/slog"
)

// alreadyAppliedErrorNumbers are the errors of a schema change that has taken effect before.
var alreadyAppliedErrorNumbers = []uint16{
	1050, // ER_TABLE_EXISTS_ERROR
	1051, // ER_BAD_TABLE_ERROR, from DROP TABLE
	1060, // ER_DUP_FIELDNAME
	1061, // ER_DUP_KEYNAME
	1091, // ER_CANT_DROP_FIELD_OR_KEY
	1826, // ER_FK_DUP_NAME; in MariaDB, ER_DUP_CONSTRAINT_NAME
	3822, // ER_CHECK_CONSTRAINT_DUP_NAME
}

// resumingConnector opens connections on which a repeated schema change succeeds without effect.
// MySQL commits each schema change by itself, so an interrupted migration stays half applied, and
// has no IF NOT EXISTS for columns and indexes.
type resumingConnector struct {
	driver.Connector
	logger *slog.Logger
}

// driverConnection is the part of the MySQL driver's connection that goose uses.
type driverConnection interface {
	driver.Conn
	driver.ConnBeginTx
	driver.ExecerContext
	driver.QueryerContext
}

type resumingConnection struct {
	driverConnection
	logger *slog.Logger
}

func (c resumingConnector) Connect(ctx context.Context) (driver.Conn, error) {
	connection, err := c.Connector.Connect(ctx)
	if err != nil {
		return nil, err
	}
	return resumingConnection{connection.(driverConnection), c.logger}, nil
}

func (c resumingConnection) ExecContext(ctx context.Context, query string, arguments []driver.NamedValue) (driver.Result, error) {
	result, err := c.driverConnection.ExecContext(ctx, query, arguments)
	if hasErrorNumber(err, alreadyAppliedErrorNumbers...) {
		c.logger.InfoContext(ctx, "skipped a statement that an interrupted migration has applied", "cause", err)
		return driver.ResultNoRows, nil
	}
	return result, err
}
