// Command dev runs the production router with stand-ins, seed data and test logins.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"runup/server/internal/app"
	"runup/server/internal/auth"
	"runup/server/internal/httpapi"
	"runup/server/internal/jobs"
	"runup/server/internal/uploads"
)

type serverOptions struct {
	addr, contentDir, dataDir, redisAddr string
	isInMemory                           bool
}

func main() {
	uploads.RunIfChildProcess()
	options := serverOptions{redisAddr: os.Getenv("REDIS_ADDR")}
	flag.StringVar(&options.addr, "addr", ":8080", "listen address; the default lets a phone on the same network connect")
	flag.StringVar(&options.contentDir, "content-dir", "../generated/server", "directory of the compiled content")
	flag.StringVar(&options.dataDir, "data-dir", "var/dev", "directory of the database and uploads")
	flag.BoolVar(&options.isInMemory, "in-memory", false, "start from the seed data and keep nothing after exit")
	flag.Parse()

	gin.SetMode(gin.ReleaseMode)
	app.ConfigureGarbageCollector()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, options)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, options serverOptions) (err error) {
	if options.isInMemory {
		// Each connection to SQLite's :memory: is a separate database, so the pools need a file.
		if options.dataDir, err = os.MkdirTemp("", "runup-dev-"); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, os.RemoveAll(options.dataDir)) }()
	}
	if options.redisAddr == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redis.Close()
		options.redisAddr = redis.Addr()
	}

	mailer := newConsoleMailer(os.Stdout)
	server, err := app.New(ctx, app.Options{
		Config:       newConfig(options),
		Clock:        clockwork.NewRealClock(),
		Logger:       slog.Default(),
		Mailer:       mailer,
		GoogleClient: http.DefaultClient,
	}, listRegistrations()...)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	if err := seedDatabase(ctx, server.Deps, features); err != nil {
		return fmt.Errorf("seed database in %s: %w", options.dataDir, err)
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.addr)
	if err != nil {
		return err
	}
	slog.Info("listening", "addr", listener.Addr().String(), "testLogins", "*"+testEmailSuffix, "code", testCode)
	return httpapi.Serve(ctx, listener, newHandler(server.Deps, mailer))
}

func newConfig(options serverOptions) app.Config {
	return app.Config{
		StorageConfig:       app.StorageConfig{DataDir: options.dataDir},
		ContentDir:          options.contentDir,
		RateLimitMultiplier: 1000,
		Auth: auth.Config{
			Secret:          cmp.Or(os.Getenv("AUTH_SECRET"), "secret-for-local-development-only"),
			GoogleClientIDs: strings.Split(os.Getenv("GOOGLE_CLIENT_IDS"), ","),
		},
		Jobs: jobs.Config{RedisAddr: options.redisAddr, Concurrency: 2, PollInterval: 200 * time.Millisecond},
	}
}
