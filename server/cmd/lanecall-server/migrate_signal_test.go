package main

import (
	"context"
	"os"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"lanecall/server/internal/testutil"
)

const (
	runMainVariable = "LANECALL_TEST_RUN_MAIN"
	processTimeout  = time.Minute
)

// TestMain lets a test start this binary as lanecall-server, in a process that can receive signals.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
	}
	m.Run()
}

// signalMigrationMidway sends signal to a migrate process that waits for blockingTx at its second statement,
// and returns when the process has exited.
func signalMigrationMidway(
	t *testing.T, database testutil.Database, signal os.Signal,
) (result commandResult, blockingTx pgx.Tx) {
	t.Helper()
	blockingTx = database.BeginTransaction(t,
		`CREATE FUNCTION reject_content_pack_change() RETURNS void LANGUAGE sql AS ''`)

	ctx, cancel := context.WithTimeout(t.Context(), processTimeout)
	defer cancel()
	var stderr strings.Builder
	cmd := exec.CommandContext(ctx, os.Args[0], "migrate")
	cmd.Env = append(os.Environ(), runMainVariable+"=1", "DATABASE_URL="+database.URL)
	cmd.Stderr = &stderr
	require.NoError(t, cmd.Start())

	testutil.WaitForBlockedSessions(t, blockingTx, 1)
	require.NoError(t, cmd.Process.Signal(signal))
	require.Error(t, cmd.Wait())
	return commandResult{exitCode: cmd.ProcessState.ExitCode(), stderr: stderr.String()}, blockingTx
}

func TestMigrateSucceedsAfterSignalEndedPreviousRun(t *testing.T) {
	for _, signal := range []os.Signal{os.Kill, os.Interrupt} {
		t.Run(signal.String(), func(t *testing.T) {
			database := testutil.CreateDatabase(t)
			_, blockingTx := signalMigrationMidway(t, database, signal)
			require.NoError(t, blockingTx.Rollback(t.Context()))

			result := runOnDatabase(t, database, "migrate")

			require.Equal(t, commandResult{stdout: "database schema is at version 1\n"}, result)
			publishVersion(t, database, 1)
		})
	}
}

func TestInterruptStopsMigrate(t *testing.T) {
	result, _ := signalMigrationMidway(t, testutil.CreateDatabase(t), os.Interrupt)

	requireFailure(t, result, "apply migrations: interrupt signal received")
}

func TestInterruptAbortsStatementInDatabase(t *testing.T) {
	_, blockingTx := signalMigrationMidway(t, testutil.CreateDatabase(t), os.Interrupt)

	testutil.WaitForBlockedSessions(t, blockingTx, 0)
}
