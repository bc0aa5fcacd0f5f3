// Package instructor links instructors to students, reports students' progress and tracks homework.
// An instructor reads a student's data only through a row of the links table.
package instructor

import (
	"context"
	"time"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
	"runup/server/internal/records"
)

const (
	maxCodeTriesPerUserHour    = 30
	maxCodeTriesPerAddressHour = 100
	maxAssignmentWritesPerHour = 120
)

// Service holds the package's operations.
type Service struct {
	deps *app.Deps
}

// NewService returns a service. It has no state of its own.
func NewService(deps *app.Deps) Service {
	return Service{deps: deps}
}

// Register adds the package's routes and hooks.
func Register(_ context.Context, deps *app.Deps) error {
	service := NewService(deps)
	RegisterHandlersWithOptions(deps.API, handler{
		service:            service,
		userCodeLimiter:    deps.RateLimits.New(maxCodeTriesPerUserHour, time.Hour),
		addressCodeLimiter: deps.RateLimits.New(maxCodeTriesPerAddressHour, time.Hour),
		assignmentLimiter:  deps.RateLimits.New(maxAssignmentWritesPerHour, time.Hour),
	}, GinServerOptions{ErrorHandler: httpapi.FailParameter})
	deps.Attempts.OnStored(service.applyAttempt)
	deps.Records.OnChanged(records.ProfileCollection, service.republishLinks)
	deps.Auth.OnUserDeleted(service.removeInstructorLinks)
	return nil
}
