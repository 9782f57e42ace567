package storage

import (
	"context"
	"errors"
	"io"
	"strings"

	"github.com/golang-migrate/migrate/v4/database"
)

// atomicDriver clears the dirty flag in the migration's own transaction, so a dirty version is one that was rolled
// back. golang-migrate alone clears it in a later transaction, which leaves the outcome of a killed run unknown.
type atomicDriver struct {
	database.Driver
}

// Run relies on PostgreSQL executing the statements of one query as one transaction.
func (d atomicDriver) Run(migration io.Reader) error {
	const clearDirtyFlag = "\n; UPDATE schema_migrations SET dirty = false"
	return d.Driver.Run(io.MultiReader(migration, strings.NewReader(clearDirtyFlag)))
}

// repairDirtyVersion replaces a dirty schema version with the last applied one.
func (s *Store) repairDirtyVersion(ctx context.Context, driver database.Driver) (err error) {
	// A migration that is still running is dirty too, and holds this lock.
	if err := driver.Lock(); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, driver.Unlock()) }()

	version, isDirty, err := driver.Version()
	if err != nil || !isDirty {
		return err
	}
	appliedVersion, err := s.findAppliedVersion(ctx, version)
	if err != nil {
		return err
	}
	return driver.SetVersion(appliedVersion, false)
}

func (s *Store) findAppliedVersion(ctx context.Context, dirtyVersion int) (int, error) {
	if dirtyVersion > 1 {
		return dirtyVersion - 1, nil
	}

	// Server 1.0.0 runs migration 1 without atomicDriver, so only the migration's last object shows its outcome.
	const query = `SELECT EXISTS (
		SELECT FROM pg_trigger WHERE tgrelid = to_regclass('content_packs') AND tgname = 'content_packs_immutable')`
	var isApplied bool
	if err := s.pool.QueryRow(ctx, query).Scan(&isApplied); err != nil {
		return 0, err
	}
	if isApplied {
		return 1, nil
	}
	return database.NilVersion, nil
}
