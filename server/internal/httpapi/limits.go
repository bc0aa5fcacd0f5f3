package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"runup/server/internal/ratelimit"
)

// The app uploads 100 items per request, so a logbook of 30,000 entries takes 300 requests and
// ten years of 10 attempts a day take 365. Each is under 80 MB.
const (
	maxWritesPerHour    = 2000
	maxBatchBytesPerDay = 128 << 20
)

// LimitWrites returns middleware that limits each user's requests other than GET. It must follow
// Contract.Enforce, which sets the session.
func LimitWrites(rateLimits ratelimit.Factory) gin.HandlerFunc {
	limiter := rateLimits.New(maxWritesPerHour, time.Hour)
	return func(c *gin.Context) {
		if _, hasSession := c.Get(sessionKey); hasSession && c.Request.Method != http.MethodGet {
			AllowRequest(c, limiter, UserID(c))
		}
	}
}

// NewBatchByteLimiter returns a Batch.ByteLimiter.
func NewBatchByteLimiter(rateLimits ratelimit.Factory) *ratelimit.Limiter {
	return rateLimits.New(maxBatchBytesPerDay, 24*time.Hour)
}

// AllowRequest consumes one action of key. Over the limit, it responds and returns false.
func AllowRequest(c *gin.Context, limiter *ratelimit.Limiter, key string) bool {
	err := limiter.Take(key)
	if err != nil {
		Fail(c, err)
	}
	return err == nil
}
