// Package testutil provides temporary databases and pack fixtures to the server's tests.
package testutil

import (
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"lanecall/server/internal/config"
	"lanecall/server/internal/storage"
)

const (
	statementTimeout = time.Minute
	setupHint        = "this test needs PostgreSQL: set DATABASE_URL to a URL whose role has the CREATEDB privilege"
)

// Database is a temporary database on the PostgreSQL server at DATABASE_URL.
type Database struct {
	URL      string
	name     string
	adminURL string
}

// CreateDatabase creates an empty database, and drops it when the test ends.
func CreateDatabase(t *testing.T) Database {
	t.Helper()
	settings, err := config.Load(os.Getenv)
	if err != nil {
		t.Fatalf("%s (%v)", setupHint, err)
	}
	databaseURL, err := url.Parse(settings.DatabaseURL)
	if err != nil {
		t.Fatalf("%s (DATABASE_URL is malformed)", setupHint)
	}
	// Either parameter would override the path, and the test would write to that database.
	if query := databaseURL.Query(); query.Has("dbname") || query.Has("database") {
		t.Fatal("DATABASE_URL must name the database in its path, not in a query parameter")
	}

	name := "lanecall_test_" + strings.ToLower(rand.Text())
	databaseURL.Path = "/" + name
	database := Database{URL: databaseURL.String(), name: name, adminURL: settings.DatabaseURL}

	if err := ExecuteSQL(database.adminURL, "CREATE DATABASE "+name); err != nil {
		t.Fatalf("%s (%v)", setupHint, err)
	}
	t.Cleanup(func() { database.executeAsAdmin(t, "DROP DATABASE "+name+" WITH (FORCE)") })
	return database
}

// CreateMigratedDatabase is CreateDatabase followed by every migration.
func CreateMigratedDatabase(t *testing.T) Database {
	t.Helper()
	database := CreateDatabase(t)
	_, err := database.OpenStore(t).Migrate(t.Context())
	require.NoError(t, err)
	return database
}

// OpenStore connects to the database, and disconnects when the test ends.
func (d Database) OpenStore(t *testing.T) *storage.Store {
	t.Helper()
	store, err := storage.Open(t.Context(), d.URL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

// RefuseConnections simulates an outage: it terminates the database's connections and refuses new ones.
func (d Database) RefuseConnections(t *testing.T) {
	t.Helper()
	d.executeAsAdmin(t, "ALTER DATABASE "+d.name+" ALLOW_CONNECTIONS false")
	d.executeAsAdmin(t,
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user", d.name)
}

// AllowConnections ends the outage that RefuseConnections started.
func (d Database) AllowConnections(t *testing.T) {
	t.Helper()
	d.executeAsAdmin(t, "ALTER DATABASE "+d.name+" ALLOW_CONNECTIONS true")
}

func (d Database) executeAsAdmin(t *testing.T, statement string, args ...any) {
	t.Helper()
	require.NoError(t, ExecuteSQL(d.adminURL, statement, args...), statement)
}

// ExecuteSQL runs one statement on a new connection to databaseURL.
func ExecuteSQL(databaseURL, statement string, args ...any) error {
	// Not the test's context, which is canceled before cleanup functions run.
	ctx, cancel := context.WithTimeout(context.Background(), statementTimeout)
	defer cancel()

	conn, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)

	_, err = conn.Exec(ctx, statement, args...)
	return err
}
