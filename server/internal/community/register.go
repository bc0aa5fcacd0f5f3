// Package community serves pilot cards, friends, blocks, reports and leaderboards.
package community

import (
	"context"
	"time"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
	"runup/server/internal/records"
)

const (
	maxFriendAddsPerHour = 30
	maxReportsPerHour    = 10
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
	RegisterHandlersWithOptions(deps.API, handler{
		service:       NewService(deps),
		friendLimiter: deps.RateLimits.New(maxFriendAddsPerHour, time.Hour),
		reportLimiter: deps.RateLimits.New(maxReportsPerHour, time.Hour),
	}, GinServerOptions{ErrorHandler: httpapi.FailParameter})
	deps.Records.OnChanged(records.ProfileCollection, copyProfile)
	deps.Attempts.OnStored(addXP)
	return nil
}
