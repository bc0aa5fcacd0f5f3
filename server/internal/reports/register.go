// Package reports receives the problems that students report on questions, and lists them for an
// operator. A report is a synced record, so the app can write one offline.
package reports

import (
	"context"

	"runup/server/internal/app"
	"runup/server/internal/records"
)

const (
	collection        = "problemReports"
	maxReportsPerUser = 2000
)

// Register makes the collection of reports writable by clients.
func Register(_ context.Context, deps *app.Deps) error {
	return deps.Records.RegisterCollection(records.Collection{Name: collection, SchemaName: "ProblemReport", MaxCount: maxReportsPerUser})
}
