// Package storage keeps content packs in PostgreSQL.
package storage

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultConnectTimeout = 5 * time.Second
	closeTimeout          = time.Second
)

// Store is a connection pool to the content database. It is safe for concurrent use.
type Store struct {
	pool *pgxpool.Pool
}

// Open connects to databaseURL. Its errors never quote databaseURL, which can hold a password.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// err quotes the URL, and pgx cannot always locate the password in a malformed one.
		return nil, errors.New("DATABASE_URL is malformed: check its port, query parameters and percent-encoding")
	}
	connConfig := poolConfig.ConnConfig
	if connConfig.ConnectTimeout == 0 {
		connConfig.ConnectTimeout = defaultConnectTimeout
	}

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL (host %s, port %d): %w",
			connConfig.Host, connConfig.Port, unwrapConnectError(err))
	}
	return &Store{pool: pool}, nil
}

// Close closes the pool and waits up to closeTimeout for it.
// pgx alone would delay the process's exit by 15 s when PostgreSQL does not respond.
func (s *Store) Close() {
	closed := make(chan struct{})
	go func() {
		s.pool.Close()
		close(closed)
	}()

	select {
	case <-closed:
	case <-time.After(closeTimeout):
	}
}

// unwrapConnectError returns the most specific cause in err, which joins one error for each address and TLS mode.
func unwrapConnectError(err error) error {
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverErr
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return errors.New("connection timed out")
	}
	if networkErr, ok := errors.AsType[net.Error](err); ok {
		return networkErr
	}
	return err
}
