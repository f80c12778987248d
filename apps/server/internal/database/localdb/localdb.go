// Package localdb creates and drops databases for the dev entry, the benchmarks and the tests.
// The production binary does not import it.
package localdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm/clause"

	"basteline/server/internal/database"
)

const (
	defaultServerURL           = "postgres://localhost:5432/postgres"
	duplicateDatabaseErrorCode = "42P04"
	// PostgreSQL reports a unique violation when a concurrent CREATE DATABASE commits first.
	uniqueViolationErrorCode = "23505"
)

// Create creates the named database, unless it exists, on the server at DATABASE_URL
// (default: localhost:5432 as the current user) and returns its URL.
func Create(ctx context.Context, name string) (string, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil {
		return "", errors.New("DATABASE_URL is not a URL")
	}
	err = executeStatement(ctx, "CREATE DATABASE ?", name)
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	alreadyExists := isPostgresError &&
		(postgresError.Code == duplicateDatabaseErrorCode || postgresError.Code == uniqueViolationErrorCode)
	if err != nil && !alreadyExists {
		return "", fmt.Errorf("create database %s: %w", name, err)
	}
	databaseURL.Path = name
	return databaseURL.String(), nil
}

// Drop removes the named database and ends its connections.
func Drop(ctx context.Context, name string) error {
	return executeStatement(ctx, "DROP DATABASE IF EXISTS ? WITH (FORCE)", name)
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
}

func executeStatement(ctx context.Context, statement, databaseName string) error {
	server, err := database.Open(ctx, getServerURL(), 1)
	if err != nil {
		return err
	}
	err = server.WithContext(ctx).Exec(statement, clause.Table{Name: databaseName}).Error
	return errors.Join(err, server.Close())
}
