// Package billing verifies store purchases and derives each user's entitlement and streak-savers
// from them.
package billing

import (
	"context"
	"errors"
	"time"

	"google.golang.org/api/option"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
)

const maxStoreCallsPerHour = 120

// Config holds the stores' credentials. A store without them is unavailable.
type Config struct {
	AppStore              AppStoreConfig
	GooglePlayPackageName string `env:"GOOGLE_PLAY_PACKAGE_NAME" envDefault:"app.runup.mobile"`
	// GooglePlayCredentials is a service account's JSON key.
	GooglePlayCredentials string `env:"GOOGLE_PLAY_CREDENTIALS_FILE,file"`
}

// Options are what the dev server and tests replace.
type Options struct {
	Stores map[StoreName]Store
}

// Register adds the billing routes and the tasks that follow renewals and refunds.
func Register(_ context.Context, deps *app.Deps, options Options) error {
	service := NewService(deps, options)
	routes := handler{service: service, storeCallLimiter: deps.RateLimits.New(maxStoreCallsPerHour, time.Hour)}
	RegisterHandlersWithOptions(deps.API, routes, GinServerOptions{ErrorHandler: httpapi.FailParameter})
	return errors.Join(
		deps.Jobs.Schedule("@every 5m", "billing:check", service.CheckDuePurchases),
		deps.Jobs.Schedule("@hourly", "billing:refunds", service.ApplyRefunds),
	)
}

// RegisterFromConfig is Register with the stores that config has credentials for.
func RegisterFromConfig(ctx context.Context, deps *app.Deps, config Config) (err error) {
	stores := map[StoreName]Store{}
	if config.AppStore.PrivateKey != "" {
		if stores[StoreNameAppStore], err = NewAppStore(config.AppStore, deps.Clock); err != nil {
			return err
		}
	}
	if config.GooglePlayCredentials != "" {
		credentials := option.WithAuthCredentialsJSON(option.ServiceAccount, []byte(config.GooglePlayCredentials))
		if stores[StoreNameGooglePlay], err = NewGooglePlay(ctx, config.GooglePlayPackageName, deps.Clock, credentials); err != nil {
			return err
		}
	}
	return Register(ctx, deps, Options{Stores: stores})
}
