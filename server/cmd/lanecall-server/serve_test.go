package main

import (
	"bufio"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lanecall/server/internal/testutil"
)

// startReplica runs the serve command on a free port until the test ends, and returns the URL that it logs.
func startReplica(t *testing.T, database testutil.Database) (baseURL string) {
	t.Helper()
	env := environment{"DATABASE_URL": database.URL, "LISTEN_ADDRESS": "127.0.0.1:0"}
	logReader, logWriter := io.Pipe()
	exitCode := make(chan int, 1)
	go func() {
		defer logWriter.Close()
		exitCode <- run(t.Context(), []string{"serve"}, env.getValue, logWriter, t.Output())
	}()
	t.Cleanup(func() { assert.Zero(t, <-exitCode, "exit code of serve") })

	for logLines := bufio.NewScanner(logReader); logLines.Scan(); {
		if _, baseURL, found := strings.Cut(logLines.Text(), `"server listening" url=`); found {
			go io.Copy(io.Discard, logReader)
			return baseURL
		}
	}
	t.Fatal("serve exited before listening")
	return ""
}

func requireBodyContains(t require.TestingT, url, expectedText string) {
	body, err := testutil.FetchBody(url)
	require.NoError(t, err)
	require.Contains(t, body, expectedText)
}

func waitUntilBodyContains(t *testing.T, url, expectedText string) {
	t.Helper()
	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		requireBodyContains(attempt, url, expectedText)
	}, 30*time.Second, 50*time.Millisecond)
}

func TestServeStartsWithoutPublishedPack(t *testing.T) {
	baseURL := startReplica(t, testutil.CreateMigratedDatabase(t))

	requireBodyContains(t, baseURL+"/content/pack", `"code":"pack_not_published"`)
}

func TestServeAnswersFirstRequestWithLatestPack(t *testing.T) {
	database := testutil.CreateMigratedDatabase(t)
	publishVersion(t, database, 1)
	publishVersion(t, database, 2)

	baseURL := startReplica(t, database)

	requireBodyContains(t, baseURL+"/content/pack", `{"version":2,`)
}

func TestEveryReplicaLoadsNewPack(t *testing.T) {
	t.Parallel()
	database := testutil.CreateMigratedDatabase(t)
	baseURLs := []string{startReplica(t, database), startReplica(t, database)}

	publishVersion(t, database, 1)

	for _, baseURL := range baseURLs {
		waitUntilBodyContains(t, baseURL+"/content/pack", `{"version":1,`)
	}
}

func TestReplicaLoadsOtherContentOfSameVersionAfterRestore(t *testing.T) {
	t.Parallel()
	database := testutil.CreateMigratedDatabase(t)
	publishVersion(t, database, 2)
	baseURL := startReplica(t, database)

	restoreTx := database.BeginTransaction(t,
		`DROP TABLE content_packs; CREATE TABLE content_packs (version integer, body json)`)
	_, err := restoreTx.Exec(t.Context(),
		`INSERT INTO content_packs VALUES (2, $1)`, testutil.BuildPack(t, 2, "restored").JSON)
	require.NoError(t, err)
	require.NoError(t, restoreTx.Commit(t.Context()))

	waitUntilBodyContains(t, baseURL+"/content/pack", `"gamePatch":"restored"`)
}

// startDegradedReplica starts a replica with version 1, then starts an outage and waits until the replica detects it.
func startDegradedReplica(t *testing.T, database testutil.Database) (baseURL string) {
	t.Helper()
	publishVersion(t, database, 1)
	baseURL = startReplica(t, database)
	database.RefuseConnections(t)
	waitUntilBodyContains(t, baseURL+"/health", `"status":"degraded"`)
	return baseURL
}

func TestServeKeepsPackDuringDatabaseOutage(t *testing.T) {
	t.Parallel()

	baseURL := startDegradedReplica(t, testutil.CreateMigratedDatabase(t))

	requireBodyContains(t, baseURL+"/content/pack", `{"version":1,`)
}

func TestServeLoadsNewPackAfterDatabaseOutage(t *testing.T) {
	t.Parallel()
	database := testutil.CreateMigratedDatabase(t)
	baseURL := startDegradedReplica(t, database)

	database.AllowConnections(t)
	publishVersion(t, database, 2)

	waitUntilBodyContains(t, baseURL+"/content/pack", `{"version":2,`)
}

func TestServeRejectsUnusableListenAddress(t *testing.T) {
	database := testutil.CreateMigratedDatabase(t)
	tests := map[string]string{
		"port in use":  testutil.ListenOnLoopback(t).Addr().String(),
		"missing port": "127.0.0.1",
	}
	for name, address := range tests {
		t.Run(name, func(t *testing.T) {
			result := runCLI(t.Context(), environment{"DATABASE_URL": database.URL, "LISTEN_ADDRESS": address}, "serve")

			requireFailure(t, result, `bind LISTEN_ADDRESS "`+address+`"`)
		})
	}
}
