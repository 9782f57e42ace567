package main

import (
	"context"
	"fmt"
)

func runMigrate(_ context.Context, app application) error {
	schemaVersion, err := app.store.Migrate()
	if err != nil {
		return err
	}
	fmt.Fprintf(app.stdout, "database schema is at version %d\n", schemaVersion)
	return nil
}
