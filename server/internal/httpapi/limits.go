package httpapi

import (
	"net/http"
	"net/netip"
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

// ipv6NetworkBits is the prefix within which one subscriber can choose any address.
const ipv6NetworkBits = 64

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

// ClientNetwork returns the key for a limit per IP address: an IPv4 address, or an IPv6 network.
func ClientNetwork(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}

// AllowRequest consumes one action of key. Over the limit, it responds and returns false.
func AllowRequest(c *gin.Context, limiter *ratelimit.Limiter, key string) bool {
	err := limiter.Take(key)
	if err != nil {
		Fail(c, err)
	}
	return err == nil
}
