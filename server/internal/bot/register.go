// Package bot answers study questions by retrieval from our content and the official text.
package bot

import (
	"context"
	"path/filepath"
	"runtime/debug"
	"time"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
)

const questionsPerMinute = 30

// Register adds the bot's routes. The official text is indexed in the background, and until then
// a search covers our own content only.
func Register(ctx context.Context, deps *app.Deps) error {
	engine, err := NewEngine(ctx, deps.ContentDir, filepath.Join(deps.DataDir, "bot-index"))
	if err != nil {
		return err
	}
	indexingCtx, cancelIndexing := context.WithCancel(context.WithoutCancel(ctx))
	indexingDone := make(chan struct{})
	go func() {
		defer close(indexingDone)
		if err := engine.IndexOfficialText(indexingCtx); err != nil && indexingCtx.Err() == nil {
			deps.Logger.Error("index official text", "error", err)
		}
		// Indexing is the last step of startup, and an idle runtime is slow to release its garbage.
		debug.FreeOSMemory()
	}()
	deps.OnClose(func() error {
		cancelIndexing()
		<-indexingDone
		return engine.Close()
	})

	routes := handler{deps: deps, engine: engine, limiter: deps.RateLimits.New(questionsPerMinute, time.Minute)}
	RegisterHandlersWithOptions(deps.API, routes, GinServerOptions{ErrorHandler: httpapi.FailParameter})
	return nil
}
