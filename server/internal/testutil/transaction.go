package testutil

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// BeginTransaction runs statement on a new connection, and returns its open transaction, which holds its locks.
func (d Database) BeginTransaction(t *testing.T, statement string) pgx.Tx {
	t.Helper()
	conn, err := pgx.Connect(t.Context(), d.URL)
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close(context.Background()) })

	tx, err := conn.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), statement)
	require.NoError(t, err)
	return tx
}

// WaitForBlockedSessions waits until exactly expectedCount sessions wait for a lock of tx.
func WaitForBlockedSessions(t *testing.T, tx pgx.Tx, expectedCount int) {
	t.Helper()
	const query = `SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`
	require.Eventually(t, func() bool {
		var blockedCount int
		err := tx.QueryRow(t.Context(), query).Scan(&blockedCount)
		return err == nil && blockedCount == expectedCount
	}, 30*time.Second, 10*time.Millisecond, "the transaction does not block %d sessions", expectedCount)
}
