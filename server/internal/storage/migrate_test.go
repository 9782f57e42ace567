package storage_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lanecall/server/internal/testutil"
	"lanecall/server/migrations"
)

func TestMigrateIsIdempotent(t *testing.T) {
	store := testutil.CreateMigratedDatabase(t).OpenStore(t)

	schemaVersion, err := store.Migrate(t.Context())

	require.NoError(t, err)
	require.Equal(t, uint(1), schemaVersion)
}

func TestConcurrentMigrationsSucceed(t *testing.T) {
	store := testutil.CreateDatabase(t).OpenStore(t)

	var migrators errgroup.Group
	for range 4 {
		migrators.Go(func() error {
			_, err := store.Migrate(t.Context())
			return err
		})
	}

	require.NoError(t, migrators.Wait())
}

func TestUpMigrationAppliesAfterDownMigration(t *testing.T) {
	database := testutil.CreateMigratedDatabase(t)

	for _, direction := range []string{"down", "up"} {
		statements, err := migrations.Files.ReadFile("000001_create_content_packs." + direction + ".sql")
		require.NoError(t, err)
		require.NoError(t, testutil.ExecuteSQL(database.URL, string(statements)))
	}
}

func TestSchemaRejectsChangesToPacks(t *testing.T) {
	database := testutil.CreateMigratedDatabase(t)
	tests := map[string]string{
		"update":   `UPDATE content_packs SET body = '{}'`,
		"delete":   `DELETE FROM content_packs`,
		"truncate": `TRUNCATE content_packs`,
	}
	for name, statement := range tests {
		t.Run(name, func(t *testing.T) {
			require.ErrorContains(t, testutil.ExecuteSQL(database.URL, statement), "rows are immutable")
		})
	}
}
