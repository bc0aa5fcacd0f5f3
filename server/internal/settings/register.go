// Package settings syncs reminder preferences, and exports and deletes accounts.
package settings

import (
	"context"
	"time"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
	"runup/server/internal/records"
)

const maxExportsPerHour = 5

// Register adds the package's routes and collection.
func Register(_ context.Context, deps *app.Deps) error {
	routes := handler{deps: deps, exportLimiter: deps.RateLimits.New(maxExportsPerHour, time.Hour)}
	RegisterHandlersWithOptions(deps.API, routes, GinServerOptions{ErrorHandler: httpapi.FailParameter})
	return deps.Records.RegisterCollection(records.Collection{
		Name: "reminderPreferences", SchemaName: "ReminderPreferences", MaxCount: 1, SingletonID: records.SingletonID,
	})
}
