package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
)

const sessionKey = "httpapi.session"

// Session identifies the caller of a request.
type Session struct {
	ID     string
	UserID string
	// SyncSequence is the user's latest change at authentication. It is read with the session so
	// that an up-to-date sync needs no second query.
	SyncSequence int64
}

// Authenticator resolves a bearer token. An invalid token is an apperror.Unauthorized.
type Authenticator func(ctx context.Context, token string) (Session, error)

// CurrentSession returns the caller's session. It panics in an operation declared with `security: []`.
func CurrentSession(c *gin.Context) Session {
	return c.MustGet(sessionKey).(Session)
}

// UserID returns the user ID of CurrentSession.
func UserID(c *gin.Context) string {
	return CurrentSession(c).UserID
}
