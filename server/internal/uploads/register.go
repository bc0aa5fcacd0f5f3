// Package uploads turns uploaded PDFs and photos into checklists, in background jobs.
package uploads

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"time"

	"runup/server/internal/app"
	"runup/server/internal/httpapi"
	"runup/server/internal/jobs"
	"runup/server/internal/ocr"
	"runup/server/internal/pdfreader"
	"runup/server/internal/records"
)

const (
	checklistCollection = "ownChecklists"
	maxChecklistCount   = 50
	maxChecklistBytes   = 256 << 10
	maxUploadsPerHour   = 30
)

// Config holds the settings of upload processing.
type Config struct {
	TesseractPath string `env:"TESSERACT_PATH" envDefault:"tesseract"`
	// CacheDirectory holds PDFium's compiled code. The default is in the user's cache directory.
	CacheDirectory string        `env:"UPLOAD_CACHE_DIR"`
	Timeout        time.Duration `env:"UPLOAD_TIMEOUT" envDefault:"10m"`
	// RecoveryInterval is how often jobs that Redis does not have are enqueued again.
	RecoveryInterval time.Duration `env:"UPLOAD_RECOVERY_INTERVAL" envDefault:"15s"`
}

// Register adds the upload routes, their worker and the collection of own checklists.
func Register(_ context.Context, deps *app.Deps, config Config) error {
	pdfReader := pdfreader.NewReader(resolveCacheDirectory(config, deps.DataDir))
	deps.OnClose(pdfReader.Close)
	s := &service{
		deps:    deps,
		timeout: config.Timeout,
		storage: storage{rootDirectory: filepath.Join(deps.DataDir, "uploads")},
		pages:   &pageReader{pdf: pdfReader, ocr: ocr.Engine{TesseractPath: config.TesseractPath}},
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

func resolveCacheDirectory(config Config, dataDirectory string) string {
	if config.CacheDirectory != "" {
		return config.CacheDirectory
	}
	if userDirectory, err := os.UserCacheDir(); err == nil {
		return filepath.Join(userDirectory, "runup", "pdfium")
	}
	return filepath.Join(dataDirectory, "cache")
}
