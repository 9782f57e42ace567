package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/database"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"

	"lanecall/server/migrations"
)

// ErrNotMigrated means that a query used a table that the database lacks.
var ErrNotMigrated = errors.New(`database schema is not migrated: run "lanecall-server migrate"`)

// Migrate applies every pending migration and returns the resulting schema version.
// It stops when ctx is canceled, and continues where a canceled, killed or failed call ended.
func (s *Store) Migrate(ctx context.Context) (schemaVersion uint, err error) {
	schemaVersion, err = s.applyMigrations(ctx)
	if err != nil && ctx.Err() != nil {
		return 0, fmt.Errorf("apply migrations: %w", context.Cause(ctx))
	}
	return schemaVersion, err
}

func (s *Store) applyMigrations(ctx context.Context) (schemaVersion uint, err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return 0, fmt.Errorf("read migrations: %w", err)
	}

	// Not the store's pool: a failed WithInstance keeps its connection, which would block Store.Close.
	db := stdlib.OpenDB(*s.pool.Config().ConnConfig,
		stdlib.OptionAfterConnect(func(_ context.Context, conn *pgx.Conn) error {
			go closeOnCancel(ctx, conn.PgConn())
			return nil
		}))
	defer db.Close()
	driver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return 0, fmt.Errorf("create migration table: %w", unwrapMigrationError(err))
	}
	defer driver.Close()

	if err := s.repairDirtyVersion(ctx, driver); err != nil {
		return 0, fmt.Errorf("repair dirty schema version: %w", unwrapMigrationError(err))
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", atomicDriver{driver})
	if err != nil {
		return 0, fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return 0, fmt.Errorf("apply migrations: %w", unwrapMigrationError(err))
	}

	schemaVersion, _, err = migrator.Version()
	if err != nil {
		return 0, fmt.Errorf("read schema version: %w", err)
	}
	return schemaVersion, nil
}

// closeOnCancel aborts the running statement of conn and closes its socket when ctx is canceled,
// because golang-migrate takes no context. It returns when conn is closed.
func closeOnCancel(ctx context.Context, conn *pgconn.PgConn) {
	select {
	case <-conn.CleanupDone():
	case <-ctx.Done():
		requestCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), closeTimeout)
		defer cancel()
		// The interrupted statement reports the failure.
		_ = conn.CancelRequest(requestCtx)
		_ = conn.Conn().Close()
	}
}

// unwrapMigrationError drops golang-migrate's wrapper, which quotes the whole SQL file.
// The library returns that wrapper both by value and by pointer.
func unwrapMigrationError(err error) error {
	if wrapper, ok := errors.AsType[database.Error](err); ok {
		return wrapper.OrigErr
	}
	if wrapper, ok := errors.AsType[*database.Error](err); ok {
		return wrapper.OrigErr
	}
	return err
}

// mapUndefinedTable returns ErrNotMigrated for PostgreSQL's undefined_table error, and err otherwise.
func mapUndefinedTable(err error) error {
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok && serverErr.Code == pgerrcode.UndefinedTable {
		return ErrNotMigrated
	}
	return err
}
