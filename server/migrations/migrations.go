// Package migrations embeds the versioned SQL migrations. Each runs on MySQL 8.4 and MariaDB 10.11.
package migrations

import "embed"

// Files holds the migrations in the format of goose.
//
//go:embed *.sql
var Files embed.FS
