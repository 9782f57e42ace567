package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/testutil"
)

func publishVersion(t *testing.T, database testutil.Database, version int) (stdout string) {
	t.Helper()
	result := runOnDatabase(t, database, "publish", writePackFile(t, version, "1.0.0"))
	require.Zero(t, result.exitCode, result.stderr)
	return result.stdout
}

func TestPublishReportsNewVersion(t *testing.T) {
	stdout := publishVersion(t, testutil.CreateMigratedDatabase(t), 7)

	require.Equal(t, "published content pack version 7\n", stdout)
}

func TestPublishReportsUnchangedPack(t *testing.T) {
	database := testutil.CreateMigratedDatabase(t)
	publishVersion(t, database, 7)

	stdout := publishVersion(t, database, 7)

	require.Equal(t, "content pack version 7 is already published; nothing changed\n", stdout)
}

func TestPublishReportsCauseOfFailure(t *testing.T) {
	database := testutil.CreateMigratedDatabase(t)
	publishVersion(t, database, 7)
	absoluteMissingPath, err := filepath.Abs("missing.json")
	require.NoError(t, err)
	tests := []struct {
		name, path, expectedText string
	}{
		{"missing file", "missing.json", "open " + absoluteMissingPath},
		{"schema violation", writePackFile(t, 8, ""), "pack.json: schema violation at /gamePatch"},
		{"version conflict", writePackFile(t, 7, "other"), "pack.json: version conflict: version 7"},
		{"mistyped version", writePackFile(t, 88888, "1.0.0"), "88888 is more than 10000 above the latest version, 7"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			requireFailure(t, runOnDatabase(t, database, "publish", test.path), test.expectedText)
		})
	}
}
