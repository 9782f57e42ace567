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

// FindLatestChecksum returns the SHA-256 of the latest pack's JSON, or "" when no pack is published.
func (s *Store) FindLatestChecksum(ctx context.Context) (string, error) {
	const query = `SELECT encode(sha256(convert_to(body::text, 'UTF8')), 'hex')
		FROM content_packs WHERE version = (SELECT max(version) FROM content_packs)`
	var checksum string
	err := s.pool.QueryRow(ctx, query).Scan(&checksum)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return "", mapUndefinedTable(fmt.Errorf("select checksum of latest content pack: %w", err))
	}
	return checksum, nil
}

// FindLatestPack returns the pack with the highest version, or ErrPackNotFound.
func (s *Store) FindLatestPack(ctx context.Context) (contentpack.Pack, error) {
	version, err := findLatestVersion(ctx, s.pool)
	if err != nil {
		return contentpack.Pack{}, mapUndefinedTable(err)
	}
	return findPack(ctx, s.pool, version)
}

// findLatestVersion returns 0 when no pack is published.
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
