package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"path/filepath"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"runup/server/internal/auth"
	"runup/server/internal/jobs"
	"runup/server/internal/mail"
)

// StorageConfig locates the files that the server writes.
type StorageConfig struct {
	// DataDir holds the database. A feature that stores files uses a subdirectory.
	DataDir string `env:"DATA_DIR" envDefault:"var"`
}

// DatabasePath returns the path of the SQLite file.
func (c StorageConfig) DatabasePath() string {
	return filepath.Join(c.DataDir, "runup.db")
}

// Config is the configuration of the core. Each feature declares its own.
type Config struct {
	StorageConfig
	ContentDir          string   `env:"CONTENT_DIR,notEmpty"`
	TrustedProxies      []string `env:"TRUSTED_PROXIES"`
	RateLimitMultiplier int      `env:"RATE_LIMIT_MULTIPLIER" envDefault:"1"`
	Auth                auth.Config
	Jobs                jobs.Config
}

// Options are what an entry point hands to New.
type Options struct {
	Config Config
	Clock  clockwork.Clock
	Logger *slog.Logger
	Mailer mail.Mailer
	// GoogleClient fetches the keys that sign Google's ID tokens.
	GoogleClient *http.Client
}

// Feature adds one package's routes, collections, hooks and tasks to the server.
type Feature func(ctx context.Context, deps *Deps) error

// WithOptions returns the Feature that calls a package's Register function with options.
func WithOptions[T any](register func(context.Context, *Deps, T) error, options T) Feature {
	return func(ctx context.Context, deps *Deps) error { return register(ctx, deps, options) }
}

// FromEnv returns the Feature that calls register with a configuration parsed from the environment.
func FromEnv[T any](register func(context.Context, *Deps, T) error) Feature {
	return func(ctx context.Context, deps *Deps) error {
		config, err := env.ParseAs[T]()
		if err != nil {
			return fmt.Errorf("parse %T: %w", config, err)
		}
		return register(ctx, deps, config)
	}
}
