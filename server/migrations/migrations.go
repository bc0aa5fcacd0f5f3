// Package migrations embeds the goose migrations, which are versioned by UTC timestamp.
package migrations

import "embed"

// Files holds every SQL migration.
//
//go:embed *.sql
var Files embed.FS
