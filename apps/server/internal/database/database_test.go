package database_test

import (
	"context"
	"crypto/rand"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"basteline/server/internal/database"
	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/database/localdb"
)

func TestOpenErrorIsOneLineThatNamesTheVariableAndOmitsThePassword(t *testing.T) {
	for name, databaseURL := range map[string]string{
		"unreachable": databasetest.CreateUnreachableURL(t),
		"malformed":   "postgres://user:secret@[invalid",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := database.Open(t.Context(), databaseURL, 1)

			require.ErrorContains(t, err, "DATABASE_URL")
			assert.NotRegexp(t, "\n|secret", err.Error())
		})
	}
}

func TestSimultaneousStartsCreateAndMigrateOneDatabase(t *testing.T) {
	name := "basteline_test_" + strings.ToLower(rand.Text())
	t.Cleanup(func() { require.NoError(t, localdb.Drop(context.Background(), name)) })

	var group errgroup.Group
	for range 4 {
		group.Go(func() error {
			databaseURL, err := localdb.Create(t.Context(), name)
			if err != nil {
				return err
			}
			db, err := database.Open(t.Context(), databaseURL, 1)
			if err != nil {
				return err
			}
			return errors.Join(db.Migrate(t.Context()), db.Exec("SELECT FROM global_usages").Error, db.Close())
		})
	}

	assert.NoError(t, group.Wait())
}
