// Package app assembles the server from its core services and a list of features.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	_ "time/tzdata" // Features resolve users' time zones, and the host may have no zone database.

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"runup/server"
	"runup/server/internal/attempts"
	"runup/server/internal/auth"
	"runup/server/internal/changes"
	"runup/server/internal/content"
	"runup/server/internal/database"
	"runup/server/internal/health"
	"runup/server/internal/httpapi"
	"runup/server/internal/jobs"
	"runup/server/internal/ratelimit"
	"runup/server/internal/records"
)

var loadContract = sync.OnceValues(func() (*httpapi.Contract, error) { return httpapi.LoadContract(server.OpenAPI) })

// Deps are the core services that features build on.
type Deps struct {
	// API authenticates, limits and validates each request as openapi.yaml declares.
	API gin.IRouter
	// Router is the whole handler. A route added directly to it bypasses the checks of API.
	Router *gin.Engine

	DataDir, ContentDir string

	Clock      clockwork.Clock
	Logger     *slog.Logger
	DB         *database.DB
	Jobs       *jobs.Queue
	RateLimits ratelimit.Factory
	Catalog    *content.Catalog
	Auth       *auth.Service
	Attempts   *attempts.Service
	Records    *records.Service

	closers []func() error
}

// OnClose registers a cleanup that runs after the workers stop and before the database closes.
func (d *Deps) OnClose(closer func() error) {
	d.closers = append(d.closers, closer)
}

// App is an assembled server.
type App struct {
	*Deps
	hub  *changes.Hub
	feed *changes.Feed
}

// New opens the database, registers features in order and starts the background workers.
func New(ctx context.Context, options Options, features ...Feature) (*App, error) {
	config := options.Config
	if config.RateLimitMultiplier < 1 {
		return nil, fmt.Errorf("RATE_LIMIT_MULTIPLIER is %d, expected at least 1", config.RateLimitMultiplier)
	}
	db, err := database.Open(ctx, config.DatabasePath(), options.Clock)
	if err != nil {
		return nil, err
	}
	app := &App{hub: changes.NewHub(), Deps: &Deps{
		DataDir:    config.DataDir,
		ContentDir: config.ContentDir,
		Clock:      options.Clock,
		Logger:     options.Logger,
		DB:         db,
		Jobs:       jobs.NewQueue(config.Jobs, options.Logger),
		RateLimits: ratelimit.Factory{Clock: options.Clock, Multiplier: config.RateLimitMultiplier},
	}}
	if err := app.start(ctx, options, features); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close disconnects the websockets, stops the workers and closes the database.
func (a *App) Close() error {
	a.hub.DisconnectAll()
	err := a.Jobs.Close()
	for _, closer := range slices.Backward(a.closers) {
		err = errors.Join(err, closer())
	}
	return errors.Join(err, a.DB.Close())
}

func (a *App) start(ctx context.Context, options Options, features []Feature) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	if err := a.createServices(ctx, options, contract); err != nil {
		return err
	}
	if err := a.createRouter(options.Config.TrustedProxies, contract); err != nil {
		return err
	}
	for _, register := range features {
		if err := register(ctx, a.Deps); err != nil {
			return fmt.Errorf("register feature: %w", err)
		}
	}
	return a.Jobs.Start()
}

func (a *App) createServices(ctx context.Context, options Options, contract *httpapi.Contract) (err error) {
	if a.Catalog, err = content.Load(ctx, a.DB, a.ContentDir); err != nil {
		return err
	}
	if a.feed, err = changes.NewFeed(ctx, a.DB, a.hub); err != nil {
		return err
	}
	if a.Records, err = records.NewService(a.DB, a.feed, contract); err != nil {
		return err
	}
	a.Attempts = attempts.NewService(a.DB, a.feed, a.Catalog, a.Clock)

	googleValidator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(options.GoogleClient))
	if err != nil {
		return fmt.Errorf("create Google ID token validator: %w", err)
	}
	a.Auth, err = auth.NewService(auth.Options{
		Config:          options.Config.Auth,
		DB:              a.DB,
		Clock:           a.Clock,
		Mailer:          options.Mailer,
		GoogleValidator: googleValidator,
		Records:         a.Records,
		Hub:             a.hub,
	})
	return err
}

func (a *App) createRouter(trustedProxies []string, contract *httpapi.Contract) (err error) {
	if a.Router, err = httpapi.NewRouter(a.Logger, trustedProxies); err != nil {
		return err
	}
	a.API = a.Router.Group("", contract.Enforce(a.Auth.Authenticate), httpapi.LimitWrites(a.RateLimits))
	health.RegisterRoutes(a.API, a.DB, a.Jobs)
	auth.RegisterRoutes(a.API, a.Auth, a.RateLimits)
	changes.RegisterRoutes(a.API, a.feed, a.Auth.Authenticate)
	return errors.Join(
		attempts.RegisterRoutes(a.API, a.Attempts, contract, a.RateLimits),
		records.RegisterRoutes(a.API, a.Records, a.RateLimits),
	)
}
