// Command server is the production entry point of the Runup API.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"runup/server/internal/app"
	"runup/server/internal/community"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
	"runup/server/internal/mail"
	"runup/server/internal/pdfreader"
	"runup/server/internal/reports"
	"runup/server/internal/uploads"
)

var errUsage = errors.New("usage: server [serve | backup FILE | restore FILE | compile-pdfium | reports | pilot-reports | suspend-pilot ID | restore-pilot ID]")

type serveConfig struct {
	Addr     string     `env:"ADDR" envDefault:":8080"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	App      app.Config
	SMTP     mail.SMTPConfig
}

func main() {
	uploads.RunIfChildProcess()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	storage, err := env.ParseAs[app.StorageConfig]()
	switch {
	case err != nil:
		return err
	case len(args) == 0, len(args) == 1 && args[0] == "serve":
		return serveAPI(ctx)
	case len(args) == 2 && args[0] == "backup":
		return database.Backup(ctx, storage.DatabasePath(), args[1])
	case len(args) == 2 && args[0] == "restore":
		return database.Restore(ctx, args[1], storage.DatabasePath())
	case len(args) == 1 && args[0] == "compile-pdfium":
		return compilePDFium(storage)
	case len(args) == 1 && args[0] == "reports":
		return reports.Print(ctx, storage.DatabasePath(), os.Stdout)
	case len(args) == 1 && args[0] == "pilot-reports":
		return community.PrintReports(ctx, storage.DatabasePath(), os.Stdout)
	case len(args) == 2 && args[0] == "suspend-pilot":
		return community.SetSuspended(ctx, storage.DatabasePath(), args[1], true)
	case len(args) == 2 && args[0] == "restore-pilot":
		return community.SetSuspended(ctx, storage.DatabasePath(), args[1], false)
	default:
		return errUsage
	}
}

func compilePDFium(storage app.StorageConfig) error {
	config, err := env.ParseAs[uploads.Config]()
	if err != nil {
		return err
	}
	return pdfreader.Compile(config.ResolveCacheDirectory(storage.DataDir))
}

func serveAPI(ctx context.Context) (err error) {
	config, err := env.ParseAs[serveConfig]()
	if err != nil {
		return err
	}
	gin.SetMode(gin.ReleaseMode)
	app.ConfigureGarbageCollector()
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	server, err := app.New(ctx, app.Options{
		Config:       config.App,
		Clock:        clockwork.NewRealClock(),
		Logger:       logger,
		Mailer:       mail.NewSMTPMailer(config.SMTP),
		GoogleClient: http.DefaultClient,
	}, features...)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", config.Addr)
	if err != nil {
		return err
	}
	logger.Info("listening", "addr", listener.Addr().String())
	return httpapi.Serve(ctx, listener, server.Router)
}
