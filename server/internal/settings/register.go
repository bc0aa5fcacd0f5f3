// Package settings syncs reminder preferences, and exports and deletes accounts.
package settings

import (
	"context"

	"runup/server/internal/app"
	"runup/server/internal/records"
)

// Register adds the package's collection.
func Register(_ context.Context, deps *app.Deps) error {
	return deps.Records.RegisterCollection(records.Collection{
		Name: "reminderPreferences", SchemaName: "ReminderPreferences", MaxCount: 1, SingletonID: records.SingletonID,
	})
}
