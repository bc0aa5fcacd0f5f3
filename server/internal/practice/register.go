// Package practice syncs what a student saves while practicing: question bookmarks and the ACS
// codes of FAA knowledge test reports.
package practice

import (
	"context"
	"errors"

	"runup/server/internal/app"
	"runup/server/internal/records"
)

// Register makes the package's collections writable by clients.
func Register(_ context.Context, deps *app.Deps) error {
	return errors.Join(
		deps.Records.RegisterCollection(records.Collection{Name: "questionBookmarks", SchemaName: "QuestionBookmark", MaxCount: 10_000}),
		deps.Records.RegisterCollection(records.Collection{Name: "testReports", SchemaName: "TestReport", MaxCount: 50}),
	)
}
