// Package migrations embeds the SQL migrations, in golang-migrate's file layout.
// Versions are consecutive, and each file runs as one transaction, so it must not contain BEGIN or COMMIT.
package migrations

import "embed"

// Files holds every up and down migration.
//
//go:embed *.sql
var Files embed.FS
