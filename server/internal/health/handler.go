// Package health serves the health endpoint.
package health

import (
	"errors"

	"github.com/gin-gonic/gin"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
	"runup/server/internal/jobs"
)

type handler struct {
	db    *database.DB
	queue *jobs.Queue
}

// RegisterRoutes adds GET /health.
func RegisterRoutes(router gin.IRouter, db *database.DB, queue *jobs.Queue) {
	RegisterHandlers(router, handler{db: db, queue: queue})
}

// GetHealth answers 200 without Redis, so that a load balancer keeps routing sign-in and sync.
func (h handler) GetHealth(c *gin.Context) {
	if _, err := h.db.Epoch(c.Request.Context()); err != nil {
		httpapi.Fail(c, errors.Join(apperror.New(apperror.Unavailable, "database is unreachable"), err))
		return
	}
	status := HealthStatusOk
	if h.queue.Ping(c.Request.Context()) != nil {
		status = HealthStatusDegraded
	}
	httpapi.Respond(c, Health{Status: status}, nil)
}
