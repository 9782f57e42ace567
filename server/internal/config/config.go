// Package config reads the server's settings from environment variables.
package config

import (
	"cmp"
	"fmt"
	"regexp"
)

// DefaultListenAddress applies when LISTEN_ADDRESS is unset or empty.
const DefaultListenAddress = "127.0.0.1:8080"

const databaseURLFormat = "postgres://USER:PASSWORD@HOST:PORT/DATABASE"

// databaseURLPattern requires the scheme, and allows "@" only at the end of the credentials. Otherwise pgx
// can parse part of the password as a host, database or parameter name, which connection errors then quote.
var databaseURLPattern = regexp.MustCompile(`^postgres(ql)?://([^@/]*@)?[^@]*$`)

// Config holds the settings of every command.
type Config struct {
	DatabaseURL   string
	ListenAddress string
}

// Load reads DATABASE_URL and LISTEN_ADDRESS through getenv. Its errors never quote DATABASE_URL.
func Load(getenv func(name string) string) (Config, error) {
	databaseURL := getenv("DATABASE_URL")
	if databaseURL == "" {
		return Config{}, fmt.Errorf("DATABASE_URL is not set: expected %s", databaseURLFormat)
	}
	if !databaseURLPattern.MatchString(databaseURL) {
		return Config{}, fmt.Errorf(
			"DATABASE_URL is malformed: expected %s, with special characters percent-encoded", databaseURLFormat)
	}

	return Config{
		DatabaseURL:   databaseURL,
		ListenAddress: cmp.Or(getenv("LISTEN_ADDRESS"), DefaultListenAddress),
	}, nil
}
