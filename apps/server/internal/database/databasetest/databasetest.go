// Package databasetest gives each test its own migrated PostgreSQL database.
package databasetest

import (
	"context"
	"crypto/rand"
	"net"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"basteline/server/internal/database"
	"basteline/server/internal/database/localdb"
)

// maxConnectionCount is small because the test packages run in parallel on one PostgreSQL server.
const maxConnectionCount = 4

// CreateURL creates an empty database that is dropped after the test, and returns its URL.
func CreateURL(tb testing.TB) string {
	tb.Helper()
	name := "basteline_test_" + strings.ToLower(rand.Text())
	databaseURL, err := localdb.Create(tb.Context(), name)
	require.NoError(tb, err)
	tb.Cleanup(func() { Drop(tb, databaseURL) })
	return databaseURL
}

// Open connects to databaseURL, applies the migrations and closes the connection after the test.
func Open(tb testing.TB, databaseURL string) *database.Database {
	tb.Helper()
	db, err := database.Open(tb.Context(), databaseURL, maxConnectionCount)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, db.Close()) })
	require.NoError(tb, db.Migrate(tb.Context()))
	return db
}

// Drop drops the database at databaseURL, so every later query on it fails.
func Drop(tb testing.TB, databaseURL string) {
	tb.Helper()
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(tb, err)
	require.NoError(tb, localdb.Drop(context.Background(), strings.TrimPrefix(parsedURL.Path, "/")))
}

// CountRows returns the number of rows in the named table.
func CountRows(tb testing.TB, db *database.Database, tableName string) int {
	tb.Helper()
	var rowCount int64
	require.NoError(tb, db.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}

// CreateUnreachableURL returns the URL of a loopback listener that closes every connection.
func CreateUnreachableURL(tb testing.TB) string {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, listener.Close()) })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			_ = connection.Close()
		}
	}()
	return "postgres://user:secret@" + listener.Addr().String() + "/basteline"
}
