// Package auth owns users, sign-in and sessions.
package auth

import (
	"fmt"

	"github.com/jonboulle/clockwork"
	"google.golang.org/api/idtoken"

	"runup/server/internal/changes"
	"runup/server/internal/database"
	"runup/server/internal/mail"
	"runup/server/internal/records"
)

const minSecretBytes = 32

// Config holds the secrets and client IDs of sign-in.
type Config struct {
	// Secret signs session tokens and keys the hashes of sign-in codes.
	Secret string `env:"AUTH_SECRET,notEmpty"`
	// GoogleClientIDs are the accepted audiences. Without one, Google sign-in is unavailable.
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
}

// Options are the dependencies of a Service.
type Options struct {
	Config          Config
	DB              *database.DB
	Clock           clockwork.Clock
	Mailer          mail.Mailer
	GoogleValidator *idtoken.Validator
	Records         *records.Service
	Hub             *changes.Hub
}

// Service signs users in and out. Hooks are registered before the server starts.
type Service struct {
	options       Options
	deletionHooks []DeletionHook
}

// NewService returns an error when the secret is too short for HMAC-SHA256.
func NewService(options Options) (*Service, error) {
	if len(options.Config.Secret) < minSecretBytes {
		return nil, fmt.Errorf("AUTH_SECRET has %d bytes, expected at least %d", len(options.Config.Secret), minSecretBytes)
	}
	return &Service{options: options}, nil
}
