package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"runup/server/internal/apperror"
)

// NewRouter returns an engine that logs requests and recovers from panics. It reads the client's
// address from X-Forwarded-For only for requests from trustedProxies.
func NewRouter(logger *slog.Logger, trustedProxies []string) (*gin.Engine, error) {
	router := gin.New()
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies %v: %w", trustedProxies, err)
	}
	router.Use(logRequests(logger), gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		Fail(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	}))
	router.NoRoute(func(c *gin.Context) {
		Fail(c, apperror.New(apperror.NotFound, "no route for %s %s", c.Request.Method, c.Request.URL.Path))
	})
	return router, nil
}

// logRequests logs the route pattern instead of the URL, which can contain user data.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		level := slog.LevelDebug
		switch status := c.Writer.Status(); {
		case status >= http.StatusInternalServerError:
			level = slog.LevelError
		case status >= http.StatusBadRequest:
			level = slog.LevelInfo
		}
		logger.LogAttrs(c.Request.Context(), level, "request",
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
			slog.Any("errors", c.Errors.Errors()),
		)
	}
}
