package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"lanecall/server/internal/contentpack"
)

// ErrPackNotFound means that no pack has the requested version.
var ErrPackNotFound = errors.New("content pack not found")

// rowQuerier is a pool or a transaction.
type rowQuerier interface {
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// FindLatestVersion returns the highest published version, or 0 when no pack is published.
func (s *Store) FindLatestVersion(ctx context.Context) (int, error) {
	version, err := findLatestVersion(ctx, s.pool)
	return version, mapUndefinedTable(err)
}

// FindPack returns the pack with the given version, or ErrPackNotFound.
func (s *Store) FindPack(ctx context.Context, version int) (contentpack.Pack, error) {
	pack, err := findPack(ctx, s.pool, version)
	return pack, mapUndefinedTable(err)
}

func findLatestVersion(ctx context.Context, db rowQuerier) (int, error) {
	var version int
	if err := db.QueryRow(ctx, `SELECT coalesce(max(version), 0) FROM content_packs`).Scan(&version); err != nil {
		return 0, fmt.Errorf("select latest content pack version: %w", err)
	}
	return version, nil
}

func findPack(ctx context.Context, db rowQuerier, version int) (contentpack.Pack, error) {
	pack := contentpack.Pack{Version: version}
	err := db.QueryRow(ctx, `SELECT body FROM content_packs WHERE version = $1`, version).Scan(&pack.JSON)
	if errors.Is(err, pgx.ErrNoRows) {
		err = ErrPackNotFound
	}
	if err != nil {
		return contentpack.Pack{}, fmt.Errorf("select content pack version %d: %w", version, err)
	}
	return pack, nil
}
