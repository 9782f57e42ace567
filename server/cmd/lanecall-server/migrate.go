package main

import (
	"context"
	"fmt"
)

func runMigrate(ctx context.Context, app application) error {
	schemaVersion, err := app.store.Migrate(ctx)
	if err != nil {
		return err
	}
	fmt.Fprintf(app.stdout, "database schema is at version %d\n", schemaVersion)
	return nil
}
