// Package database opens PostgreSQL and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"basteline/server/migrations"
)

const (
	connectTimeout        = 10 * time.Second
	connectionIdleTimeout = time.Minute

	migrationLockPollSeconds  = 1
	migrationLockAttemptCount = 300
)

// Database is a GORM handle together with the connection pool that it owns.
type Database struct {
	*gorm.DB
	pool *sql.DB
}

// Open connects to databaseURL and verifies the connection. Its error is one line.
func Open(ctx context.Context, databaseURL string, maxConnectionCount int) (*Database, error) {
	// GORM's default logger prints query parameters, which include install IDs.
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		// The driver's error quotes the URL and cannot always redact its password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		// The driver reports each address that it tried on a line of its own.
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %s", cause), pool.Close())
	}
	return &Database{DB: db, pool: pool}, nil
}

// Migrate applies pending migrations under an advisory lock, so replicas can start together.
func (d *Database) Migrate(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockPollSeconds, migrationLockAttemptCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	migrator, err := goose.NewProvider(goose.DialectPostgres, d.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if _, err := migrator.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// Ping reports whether PostgreSQL is reachable.
func (d *Database) Ping(ctx context.Context) error {
	return d.pool.PingContext(ctx)
}

// Close closes the connection pool.
func (d *Database) Close() error {
	return d.pool.Close()
}
