// Package uploads turns uploaded PDFs and photos into checklists, in background jobs. Each job
// reads its files in a child process, so the executable must call RunIfChildProcess first.
package uploads

import (
	"context"
	"errors"
	"path/filepath"
	"time"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
	"runup/server/internal/jobs"
	"runup/server/internal/records"
)

const (
	checklistCollection = "ownChecklists"
	maxChecklistCount   = 50
	maxChecklistBytes   = 256 << 10
	maxUploadsPerHour   = 30
)

// Register adds the upload routes, their worker and the collection of own checklists.
func Register(ctx context.Context, deps *app.Deps, config Config) error {
	launcher := &childLauncher{cacheDirectory: config.ResolveCacheDirectory(deps.DataDir), tesseractPath: config.TesseractPath}
	if config.CompileAtStartup {
		deps.OnClose(launcher.startCompilation(ctx, deps.Logger))
	}
	s := &service{
		deps:     deps,
		timeout:  config.Timeout,
		storage:  storage{rootDirectory: filepath.Join(deps.DataDir, "uploads")},
		launcher: launcher,
	}
	RegisterHandlersWithOptions(deps.API, handler{service: s, limiter: deps.RateLimits.New(maxUploadsPerHour, time.Hour)},
		GinServerOptions{ErrorHandler: httpapi.FailParameter})
	jobs.Handle(deps.Jobs, processTaskType, s.processTask)
	deps.Auth.OnUserDeleted(s.removeUserFiles)
	deps.Records.OnChanged(checklistCollection, s.deleteJobOfDeletedChecklist)
	return errors.Join(
		deps.Jobs.Schedule("@every "+config.RecoveryInterval.String(), recoverTaskType, s.recoverJobs),
		deps.Records.RegisterCollection(records.Collection{
			Name: checklistCollection, SchemaName: "OwnChecklist", MaxCount: maxChecklistCount, MaxBytes: maxChecklistBytes,
			Merge: records.NewMergeFunc(mergeChecklists),
		}),
	)
}
