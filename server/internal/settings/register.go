// Package settings syncs reminder preferences, and exports and deletes accounts.
package settings

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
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

type handler struct {
	deps          *app.Deps
	exportLimiter *ratelimit.Limiter
}

func (h handler) DeleteAccount(c *gin.Context) {
	httpapi.RespondNoContent(c, h.deps.Auth.DeleteUser(c.Request.Context(), httpapi.UserID(c)))
}

func (h handler) ExportAccount(c *gin.Context) {
	if !httpapi.AllowRequest(c, h.exportLimiter, httpapi.UserID(c)) {
		return
	}
	tables, err := exportTables(h.deps.DB.Read(c.Request.Context()), httpapi.UserID(c))
	httpapi.Respond(c, AccountExport{ExportedAt: h.deps.Clock.Now().UTC(), Tables: tables}, err)
}
