// Package database connects to MySQL or MariaDB, migrates the schema and pages through lists.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/xo/dburl"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount = 20
	// connectionIdleTimeout is below wait_timeout, so the pool closes a connection before the server does.
	connectionIdleTimeout = 20 * time.Second
	duplicateKeyErrorCode = 1062
)

// Open connects to databaseURL, such as mysql://user:password@host:3306/name?tls=true.
func Open(databaseURL string) (*gorm.DB, error) {
	driverConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	connector, err := mysql.NewConnector(driverConfig)
	if err != nil {
		return nil, fmt.Errorf("configure database driver: %w", err)
	}
	pool := sql.OpenDB(connector)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)

	// Skipping the version check keeps GORM from using RETURNING, which only MariaDB has.
	db, err := gorm.Open(gormmysql.New(gormmysql.Config{Conn: pool, SkipInitializeWithVersion: true}), &gorm.Config{
		SkipDefaultTransaction: true,
		NowFunc:                func() time.Time { return time.Now().UTC() },
		// Callers log the returned errors; GORM's own log would include personal data.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to database: %w", errors.Join(err, pool.Close()))
	}
	return db, nil
}

func parseURL(databaseURL string) (*mysql.Config, error) {
	parsed, err := dburl.Parse(databaseURL)
	if err != nil || parsed.Driver != "mysql" {
		// The parser's error is omitted because it quotes the password.
		return nil, errors.New("DATABASE_URL must have the form mysql://user:password@host:port/name")
	}
	driverConfig, err := mysql.ParseDSN(parsed.DSN)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	driverConfig.ParseTime = true
	driverConfig.Loc = time.UTC
	driverConfig.InterpolateParams = true
	driverConfig.ClientFoundRows = true
	driverConfig.Collation = "utf8mb4_unicode_520_ci"
	driverConfig.Timeout = 5 * time.Second
	if driverConfig.Params == nil {
		driverConfig.Params = map[string]string{}
	}
	driverConfig.Params["time_zone"] = "'+00:00'"
	// Short timeouts keep a hung process from holding a company's audit head.
	driverConfig.Params["wait_timeout"] = "30"
	driverConfig.Params["innodb_lock_wait_timeout"] = "10"
	if err := driverConfig.Apply(mysql.TimeTruncate(time.Millisecond)); err != nil {
		return nil, fmt.Errorf("configure time truncation: %w", err)
	}
	return driverConfig, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// RunTransaction runs callback in a READ COMMITTED transaction, which takes no gap locks.
// A write to a company's tables uses auditlog.RunCompanyTransaction.
func RunTransaction(ctx context.Context, db *gorm.DB, callback func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(callback, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
}

// IsDuplicateKey reports whether err is the violation of a primary or unique key.
func IsDuplicateKey(err error) bool {
	mysqlError, ok := errors.AsType[*mysql.MySQLError](err)
	return ok && mysqlError.Number == duplicateKeyErrorCode
}
