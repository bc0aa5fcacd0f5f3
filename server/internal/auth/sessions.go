package auth

import (
	"context"
	"crypto/rand"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
)

const (
	sessionLifetime    = 365 * 24 * time.Hour
	maxSessionsPerUser = 50
)

var errUnauthorized = apperror.New(apperror.Unauthorized, "Sign in again to continue.")

// sessionRow makes a token revocable: a token is valid only while the row of its jti exists.
type sessionRow struct {
	ID        string
	UserID    string
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// SignIn starts a session for a normalized email address whose ownership the caller has
// verified, creating the account if needed.
func (s *Service) SignIn(ctx context.Context, email string) (Session, error) {
	return s.startSession(ctx, func(tx *database.Tx) (User, error) { return s.FindOrCreateUser(tx, email) })
}

func (s *Service) startSession(ctx context.Context, resolveUser func(*database.Tx) (User, error)) (Session, error) {
	now := s.options.Clock.Now().UTC()
	row := sessionRow{ID: rand.Text(), ExpiresAt: now.Add(sessionLifetime)}
	err := s.options.DB.Write(ctx, func(tx *database.Tx) error {
		user, err := resolveUser(tx)
		if err != nil {
			return err
		}
		row.UserID = user.ID
		if err := s.pruneSessions(tx, user.ID, now); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return Session{}, fmt.Errorf("start session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID, Subject: row.UserID, ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.options.Config.Secret))
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return Session{Token: token, UserID: row.UserID}, nil
}

// pruneSessions revokes the user's expired sessions, and the oldest ones until a new one fits the limit.
func (s *Service) pruneSessions(tx *database.Tx, userID string, now time.Time) error {
	var rows []sessionRow
	if err := tx.Where("user_id = ?", userID).Order("expires_at DESC").Find(&rows).Error; err != nil {
		return err
	}
	for index, row := range rows {
		if index < maxSessionsPerUser-1 && row.ExpiresAt.After(now) {
			continue
		}
		if err := s.revokeSession(tx, httpapi.Session{ID: row.ID, UserID: userID}); err != nil {
			return err
		}
	}
	return nil
}

// Authenticate is the httpapi.Authenticator.
func (s *Service) Authenticate(ctx context.Context, token string) (httpapi.Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.options.Config.Secret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.options.Clock.Now),
	)
	if err != nil {
		return httpapi.Session{}, errUnauthorized
	}
	session := httpapi.Session{ID: claims.ID, UserID: claims.Subject}
	err = s.options.DB.Read(ctx).
		Raw("SELECT sync_sequence FROM users WHERE id = (SELECT user_id FROM sessions WHERE id = ?)", session.ID).
		Row().Scan(&session.SyncSequence)
	if errors.Is(err, sql.ErrNoRows) {
		return httpapi.Session{}, errUnauthorized
	}
	if err != nil {
		return httpapi.Session{}, fmt.Errorf("load session of user %s: %w", session.UserID, err)
	}
	return session, nil
}

// SignOut revokes a session and closes its websockets.
func (s *Service) SignOut(ctx context.Context, session httpapi.Session) error {
	return s.options.DB.Write(ctx, func(tx *database.Tx) error { return s.revokeSession(tx, session) })
}

func (s *Service) revokeSession(tx *database.Tx, session httpapi.Session) error {
	tx.AfterCommit(func() { s.options.Hub.DisconnectSession(session) })
	return tx.Delete(&sessionRow{}, "id = ?", session.ID).Error
}
