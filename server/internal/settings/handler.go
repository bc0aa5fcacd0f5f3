package settings

import (
	"errors"
	"fmt"
	"os"

	"github.com/gin-gonic/gin"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
)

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
	// A file keeps a long history out of memory, and a slow download from holding a database connection.
	file, err := os.CreateTemp("", "runup-export-*.json")
	if err != nil {
		httpapi.Fail(c, fmt.Errorf("create export file: %w", err))
		return
	}
	defer os.Remove(file.Name())
	err = writeExport(file, h.deps.DB.Read(c.Request.Context()), httpapi.UserID(c), h.deps.Clock.Now().UTC())
	if err := errors.Join(err, file.Close()); err != nil {
		httpapi.Fail(c, err)
		return
	}
	c.Header("Cache-Control", "no-store")
	c.File(file.Name())
}
