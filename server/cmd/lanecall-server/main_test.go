package main

import (
	"context"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/testutil"
)

type environment map[string]string

func (e environment) getValue(name string) string { return e[name] }

type commandResult struct {
	exitCode       int
	stdout, stderr string
}

func runCLI(ctx context.Context, env environment, args ...string) commandResult {
	var stdout, stderr strings.Builder
	exitCode := run(ctx, args, env.getValue, &stdout, &stderr)
	return commandResult{exitCode: exitCode, stdout: stdout.String(), stderr: stderr.String()}
}

func runOnDatabase(t *testing.T, database testutil.Database, args ...string) commandResult {
	return runCLI(t.Context(), environment{"DATABASE_URL": database.URL, "LISTEN_ADDRESS": "127.0.0.1:0"}, args...)
}

func writePackFile(t *testing.T, version int, gamePatch string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "pack.json")
	require.NoError(t, os.WriteFile(path, []byte(testutil.BuildPackJSON(version, gamePatch)), 0o600))
	return path
}

// requireFailure expects exit code 1 and a single line on stderr that contains expectedText.
func requireFailure(t *testing.T, result commandResult, expectedText string) {
	t.Helper()
	require.Equal(t, 1, result.exitCode)
	require.Regexp(t, `^lanecall-server: .*\n$`, result.stderr)
	require.Contains(t, result.stderr, expectedText)
}

func TestHelpFlagPrintsUsage(t *testing.T) {
	require.Equal(t, commandResult{stdout: helpText}, runCLI(t.Context(), nil, "--help"))
}

func TestInvalidArgumentsAreUsageErrors(t *testing.T) {
	tests := map[string][]string{
		"no command":             {},
		"unknown command":        {"start"},
		"publish without a file": {"publish"},
		"publish with two files": {"publish", "a.json", "b.json"},
		"serve with an argument": {"serve", ":9000"},
	}
	for name, args := range tests {
		t.Run(name, func(t *testing.T) {
			result := runCLI(t.Context(), nil, args...)

			require.Equal(t, 2, result.exitCode)
			require.Equal(t, "lanecall-server: expected one command: migrate, publish <file> or serve\n", result.stderr)
		})
	}
}

func TestWrongDatabaseURLFailsWithoutPassword(t *testing.T) {
	unresponsiveListener := testutil.ListenOnLoopback(t)
	closedListener := testutil.ListenOnLoopback(t)
	closedListener.Close()
	const urlPrefix = "postgres://lanecall_unknown_role:secret@"
	closedURL := urlPrefix + closedListener.Addr().String() + "/lanecall"
	unresponsiveURL := urlPrefix + unresponsiveListener.Addr().String() + "/lanecall?connect_timeout=1"
	unknownRoleURL, err := url.Parse(testutil.CreateDatabase(t).URL)
	require.NoError(t, err)
	unknownRoleURL.User = url.UserPassword("lanecall_unknown_role", "secret")

	tests := []struct {
		name, databaseURL, expectedText string
	}{
		{"unset", "", "DATABASE_URL is not set"},
		{"not a URL", "password=secret", "DATABASE_URL is malformed"},
		{"invalid port", urlPrefix + "127.0.0.1:port/lanecall", "DATABASE_URL is malformed"},
		{"invalid parameter", closedURL + "?sslmode=maybe", "DATABASE_URL is malformed"},
		{"closed port", closedURL, "refused"},
		{"unresponsive server", unresponsiveURL, "connection timed out"},
		{"unknown role", unknownRoleURL.String(), `"lanecall_unknown_role"`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			result := runCLI(t.Context(), environment{"DATABASE_URL": test.databaseURL}, "migrate")

			requireFailure(t, result, test.expectedText)
			require.NotContains(t, result.stderr, "secret")
		})
	}
}
