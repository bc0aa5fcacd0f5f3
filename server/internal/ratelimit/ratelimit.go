// Package ratelimit limits how often an action happens per key, in memory.
package ratelimit

import (
	"maps"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"

	"runup/server/internal/apperror"
)

// Factory creates limiters that share a clock and a multiplier for their counts.
type Factory struct {
	Clock      clockwork.Clock
	Multiplier int
}

// Limiter keeps a token bucket per key. It is safe for concurrent use.
type Limiter struct {
	clock  clockwork.Clock
	count  int
	period time.Duration

	mutex    sync.Mutex
	buckets  map[string]*rate.Limiter
	prunedAt time.Time
}

// New returns a limiter that allows a burst of count actions per key and refills over period.
func (f Factory) New(count int, period time.Duration) *Limiter {
	return &Limiter{clock: f.Clock, count: count * f.Multiplier, period: period, buckets: map[string]*rate.Limiter{}}
}

// Take consumes one action for key, or returns an apperror.RateLimited.
func (l *Limiter) Take(key string) error {
	return l.TakeCount(key, 1)
}

// TakeCount consumes count actions for key, or consumes none and returns an apperror.RateLimited.
func (l *Limiter) TakeCount(key string, count int) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	now := l.clock.Now()
	l.pruneFullBuckets(now)
	bucket, ok := l.buckets[key]
	if !ok {
		bucket = rate.NewLimiter(rate.Limit(float64(l.count)/l.period.Seconds()), l.count)
		l.buckets[key] = bucket
	}
	if !bucket.AllowN(now, count) {
		return apperror.New(apperror.RateLimited, "Too many tries. Wait a few minutes and try again.")
	}
	return nil
}

// pruneFullBuckets bounds memory: a full bucket is equivalent to a missing one.
func (l *Limiter) pruneFullBuckets(now time.Time) {
	if now.Sub(l.prunedAt) < l.period {
		return
	}
	l.prunedAt = now
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.count)
	})
}
