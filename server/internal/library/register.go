// Package library serves the official text and PDFs in the content directory.
package library

import (
	"context"
	"time"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
	"runup/server/internal/records"
)

const (
	maxBookmarkCount     = 2000
	maxSearchesPerMinute = 120
)

// Register adds the library's routes and the bookmark collection.
func Register(_ context.Context, deps *app.Deps) error {
	corpus, err := LoadCorpus(deps.ContentDir)
	if err != nil {
		return err
	}
	routes := handler{corpus: corpus, searchLimiter: deps.RateLimits.New(maxSearchesPerMinute, time.Minute)}
	RegisterHandlersWithOptions(deps.API, routes, GinServerOptions{ErrorHandler: httpapi.FailParameter})
	return deps.Records.RegisterCollection(records.Collection{
		Name:       "libraryBookmarks",
		SchemaName: "LibraryBookmark",
		MaxCount:   maxBookmarkCount,
	})
}
