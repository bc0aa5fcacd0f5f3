// Package logbook syncs a pilot's log entries, aircraft and credentials.
package logbook

import (
	"context"
	"errors"

	"runup/server/internal/app"
	"runup/server/internal/records"
)

// Register makes the package's collections writable by clients.
func Register(_ context.Context, deps *app.Deps) error {
	return errors.Join(
		deps.Records.RegisterCollection(records.Collection{Name: "logEntries", SchemaName: "LogEntry", MaxCount: 30_000}),
		deps.Records.RegisterCollection(records.Collection{Name: "logAircraft", SchemaName: "LogAircraft", MaxCount: 2_000}),
		deps.Records.RegisterCollection(records.Collection{
			Name: "pilotCredentials", SchemaName: "PilotCredentials", MaxCount: 1, SingletonID: records.SingletonID,
		}),
	)
}
