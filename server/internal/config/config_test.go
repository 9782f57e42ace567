package config_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/config"
)

func loadConfig(t *testing.T, databaseURL, listenAddress string) (config.Config, error) {
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("LISTEN_ADDRESS", listenAddress)
	return config.Load(os.Getenv)
}

func TestLoadDefaultsListenAddress(t *testing.T) {
	settings, err := loadConfig(t, "postgres:///lanecall", "")

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
}

func TestLoadAcceptsDatabaseURL(t *testing.T) {
	tests := map[string]string{
		"no credentials":           "postgres://localhost/lanecall",
		"long scheme":              "postgresql://user:secret@localhost:5432/lanecall?sslmode=require",
		"percent-encoded password": "postgres://user:se%40cr%2Fet@localhost/lanecall",
		"IPv6 host":                "postgres://user@[::1]:5432/lanecall",
		"Unix socket":              "postgres:///lanecall?host=/run/postgresql",
	}
	for name, databaseURL := range tests {
		t.Run(name, func(t *testing.T) {
			settings, err := loadConfig(t, databaseURL, ":9000")

			require.NoError(t, err)
			require.Equal(t, config.Config{DatabaseURL: databaseURL, ListenAddress: ":9000"}, settings)
		})
	}
}

func TestLoadRejectsMalformedDatabaseURLWithoutPassword(t *testing.T) {
	tests := map[string]string{
		"no scheme":               "user:secret@localhost/lanecall",
		"other scheme":            "mysql://user:secret@localhost/lanecall",
		"single slash":            "postgres:/user:secret@localhost/lanecall?sslmode=disable",
		"unencoded @ in password": "postgres://user:a@secret@localhost/lanecall",
		"unencoded / in password": "postgres://user:1/secret@localhost/lanecall",
	}
	for name, databaseURL := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := loadConfig(t, databaseURL, "")

			require.ErrorContains(t, err, "DATABASE_URL is malformed")
			require.NotContains(t, err.Error(), "secret")
		})
	}
}
