// Package databasetest gives each test its own migrated PostgreSQL database.
package databasetest

import (
	"context"
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"basteline/server/internal/database"
	"basteline/server/internal/database/localdb"
)

// CreateURL creates an empty database that is dropped after the test, and returns its URL.
func CreateURL(tb testing.TB) string {
	tb.Helper()
	name := "basteline_test_" + strings.ToLower(rand.Text())
	databaseURL, err := localdb.Create(tb.Context(), name)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, localdb.Drop(context.Background(), name)) })
	return databaseURL
}

// Open creates a database, applies the migrations and closes the connection after the test.
func Open(tb testing.TB) *database.Database {
	tb.Helper()
	db, err := database.Open(tb.Context(), CreateURL(tb))
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, db.Close()) })
	require.NoError(tb, db.Migrate(tb.Context()))
	return db
}
