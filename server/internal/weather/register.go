// Package weather caches METARs, TAFs, winds aloft and chart images from the feeds that the
// operator configures, and serves them to the app, which decodes them.
package weather

import (
	"context"
	"errors"
	"time"

	"github.com/hibiken/asynq"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
	"runup/server/internal/jobs"
)

const (
	startupTaskType      = "weather:startup"
	maxRequestsPerMinute = 120
)

// Config locates the feeds. A feed whose URL is empty is not read.
type Config struct {
	MetarURL     string `env:"WEATHER_METAR_URL"`
	TafURL       string `env:"WEATHER_TAF_URL"`
	WindsRunURL  string `env:"WEATHER_WINDS_RUN_URL"`
	WindsGridURL string `env:"WEATHER_WINDS_GRID_URL"`
	ChartBaseURL string `env:"WEATHER_CHART_BASE_URL"`
	RadarURL     string `env:"WEATHER_RADAR_URL"`
	UserAgent    string `env:"WEATHER_USER_AGENT" envDefault:"runup-server"`
}

// Provider answers the package's routes.
type Provider interface {
	ListReports(ctx context.Context, position Position) (WeatherReports, error)
	FindWinds(ctx context.Context, params GetWindsAloftParams) (WindsAloft, error)
	FindChart(ctx context.Context, id WeatherChartID) (WeatherChart, error)
}

// Options holds what the dev server replaces.
type Options struct {
	Provider Provider
}

// Register adds the weather routes.
func Register(_ context.Context, deps *app.Deps, options Options) error {
	routes := handler{
		provider: options.Provider,
		db:       deps.DB,
		clock:    deps.Clock,
		limiter:  deps.RateLimits.New(maxRequestsPerMinute, time.Minute),
	}
	RegisterHandlersWithOptions(deps.API, routes, GinServerOptions{ErrorHandler: httpapi.FailParameter})
	return nil
}

// RegisterFromConfig serves the cache, and refreshes it at startup and on a schedule.
func RegisterFromConfig(ctx context.Context, deps *app.Deps, config Config) error {
	refresher := NewRefresher(config, deps.DB, deps.Clock)
	jobs.Handle(deps.Jobs, startupTaskType, func(ctx context.Context, _ struct{}) error {
		return errors.Join(refresher.RefreshReports(ctx), refresher.RefreshWinds(ctx), refresher.RefreshCharts(ctx))
	})
	if err := deps.Jobs.Enqueue(ctx, startupTaskType, struct{}{}, asynq.MaxRetry(0)); err != nil {
		deps.Logger.WarnContext(ctx, "weather refresh deferred to its schedule", "error", err)
	}
	return errors.Join(
		deps.Jobs.Schedule("@every 5m", "weather:reports", refresher.RefreshReports),
		deps.Jobs.Schedule("@every 1h", "weather:winds", refresher.RefreshWinds),
		deps.Jobs.Schedule("@every 15m", "weather:charts", refresher.RefreshCharts),
		Register(ctx, deps, Options{Provider: NewCache(deps.DB)}),
	)
}
