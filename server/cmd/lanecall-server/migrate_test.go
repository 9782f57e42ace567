package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/testutil"
)

func TestMigratePrintsSchemaVersion(t *testing.T) {
	result := runOnDatabase(t, testutil.CreateDatabase(t), "migrate")

	require.Equal(t, commandResult{stdout: "database schema is at version 1\n"}, result)
}

func TestMigrateReportsFailedStatement(t *testing.T) {
	database := testutil.CreateDatabase(t)
	require.NoError(t, testutil.ExecuteSQL(database.URL, `CREATE TABLE content_packs ()`))

	result := runOnDatabase(t, database, "migrate")

	requireFailure(t, result, `apply migrations: ERROR: relation "content_packs" already exists`)
}

func TestMigrateReportsReadOnlyDatabase(t *testing.T) {
	database := testutil.CreateDatabase(t)
	t.Setenv("PGOPTIONS", "-c default_transaction_read_only=on")

	result := runOnDatabase(t, database, "migrate")

	requireFailure(t, result, "cannot execute CREATE TABLE in a read-only transaction (SQLSTATE 25006)\n")
}

func TestCommandsRequireMigratedSchema(t *testing.T) {
	database := testutil.CreateDatabase(t)
	for _, args := range [][]string{{"serve"}, {"publish", writePackFile(t, 1, "1.0.0")}} {
		t.Run(args[0], func(t *testing.T) {
			requireFailure(t, runOnDatabase(t, database, args...), `not migrated: run "lanecall-server migrate"`)
		})
	}
}
