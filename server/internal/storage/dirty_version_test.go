package storage_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/storage"
	"lanecall/server/internal/testutil"
)

const createVersionTable = `CREATE TABLE schema_migrations (version bigint PRIMARY KEY, dirty boolean NOT NULL);`

func TestMigrateRepeatsDirtyMigrationThatWasRolledBack(t *testing.T) {
	database := testutil.CreateDatabase(t)
	store := database.OpenStore(t)
	require.NoError(t, testutil.ExecuteSQL(database.URL,
		createVersionTable+`INSERT INTO schema_migrations VALUES (1, true)`))

	_, err := store.Migrate(t.Context())

	require.NoError(t, err)
	require.NoError(t, testutil.ExecuteSQL(database.URL, `SELECT version, body FROM content_packs`))
}

func TestMigrateKeepsPacksOfDirtyDatabase(t *testing.T) {
	dirtyVersions := map[string]int{
		"migration 1 committed by server 1.0.0": 1,
		"later migration rolled back":           2,
	}
	for name, dirtyVersion := range dirtyVersions {
		t.Run(name, func(t *testing.T) {
			database := testutil.CreateMigratedDatabase(t)
			store := database.OpenStore(t)
			pack := testutil.BuildPack(t, 1, "1.0.0")
			_, err := store.PublishPack(t.Context(), pack)
			require.NoError(t, err)
			require.NoError(t, testutil.ExecuteSQL(database.URL,
				`UPDATE schema_migrations SET version = $1, dirty = true`, dirtyVersion))

			schemaVersion, err := store.Migrate(t.Context())

			require.NoError(t, err)
			require.Equal(t, uint(1), schemaVersion)
			requireLatestPack(t, store, pack)
		})
	}
}

func TestMigrateSucceedsOnceCauseOfFailureIsRemoved(t *testing.T) {
	database := testutil.CreateDatabase(t)
	store := database.OpenStore(t)
	require.NoError(t, testutil.ExecuteSQL(database.URL, `CREATE TABLE content_packs ()`))
	_, err := store.Migrate(t.Context())
	require.Error(t, err)
	require.NoError(t, testutil.ExecuteSQL(database.URL, `DROP TABLE content_packs`))

	_, err = store.Migrate(t.Context())

	require.NoError(t, err)
}

func TestMigrateDoesNotAcceptUnrelatedTableAsApplied(t *testing.T) {
	database := testutil.CreateDatabase(t)
	require.NoError(t, testutil.ExecuteSQL(database.URL,
		createVersionTable+`INSERT INTO schema_migrations VALUES (1, true); CREATE TABLE content_packs ()`))

	_, err := database.OpenStore(t).Migrate(t.Context())

	require.ErrorContains(t, err, `relation "content_packs" already exists`)
}

func TestMigrationRollsBackWhenDirtyFlagCannotBeCleared(t *testing.T) {
	database := testutil.CreateDatabase(t)
	store := database.OpenStore(t)
	require.NoError(t, testutil.ExecuteSQL(database.URL,
		createVersionTable+`ALTER TABLE schema_migrations ADD CHECK (dirty)`))
	_, err := store.Migrate(t.Context())
	require.Error(t, err)

	_, err = store.FindLatestPack(t.Context())

	require.ErrorIs(t, err, storage.ErrNotMigrated)
}
