// Command lanecall-server publishes and serves Lanecall's content pack.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"lanecall/server/internal/config"
	"lanecall/server/internal/storage"
)

const helpText = `Usage: lanecall-server <command>

Commands:
  migrate         Apply pending database migrations
  publish <file>  Validate a content pack and store it as the latest version
  serve           Serve the latest content pack over HTTP

Environment:
  DATABASE_URL    PostgreSQL URL (required)
  LISTEN_ADDRESS  HOST:PORT for serve (default ` + config.DefaultListenAddress + `)
`

const (
	exitSuccess = 0
	exitFailure = 1
	exitUsage   = 2
)

var errUsage = errors.New("expected one command: migrate, publish <file> or serve")

// application holds what every command needs.
type application struct {
	config config.Config
	store  *storage.Store
	stdout io.Writer
}

type command func(ctx context.Context, app application) error

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restore the default handlers after the first signal, so that a second one terminates at once.
	context.AfterFunc(ctx, stop)

	os.Exit(run(ctx, os.Args[1:], os.Getenv, os.Stdout, os.Stderr))
}

// run executes the command in args and returns the exit code. A failure writes exactly one line to stderr.
func run(ctx context.Context, args []string, getenv func(string) string, stdout, stderr io.Writer) int {
	if slices.Contains(args, "-h") || slices.Contains(args, "--help") {
		fmt.Fprint(stdout, helpText)
		return exitSuccess
	}

	err := executeCommand(ctx, args, getenv, stdout)
	if err == nil {
		return exitSuccess
	}

	// Library errors can span lines: pgx writes one for each connection attempt.
	fmt.Fprintln(stderr, "lanecall-server:", strings.ReplaceAll(err.Error(), "\n", " "))
	if errors.Is(err, errUsage) {
		return exitUsage
	}
	return exitFailure
}

func executeCommand(ctx context.Context, args []string, getenv func(string) string, stdout io.Writer) error {
	runCommand, err := parseCommand(args)
	if err != nil {
		return err
	}
	settings, err := config.Load(getenv)
	if err != nil {
		return err
	}
	store, err := storage.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()

	return runCommand(ctx, application{config: settings, store: store, stdout: stdout})
}

func parseCommand(args []string) (command, error) {
	switch {
	case len(args) == 1 && args[0] == "migrate":
		return runMigrate, nil
	case len(args) == 2 && args[0] == "publish":
		return func(ctx context.Context, app application) error { return runPublish(ctx, app, args[1]) }, nil
	case len(args) == 1 && args[0] == "serve":
		return runServe, nil
	default:
		return nil, errUsage
	}
}
