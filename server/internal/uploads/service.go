package uploads

import (
	"context"
	"errors"
	"fmt"
	"mime/multipart"
	"net/url"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"runup/server/internal/app"
	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/records"
)

// uploadJob is a row of upload_jobs. The row, not Redis, is the source of truth.
type uploadJob struct {
	ID, UserID string
	State      UploadState
	ErrorCode  UploadErrorCode
	FileName   string
	FileCount  int
	// RetryCount is the number of the user's retries, and StartCount that of runs since the last.
	RetryCount, StartCount int
	CreatedAt, UpdatedAt   time.Time
}

type service struct {
	deps     *app.Deps
	timeout  time.Duration
	storage  storage
	launcher *childLauncher
}

var errJobNotFound = apperror.New(apperror.NotFound, "upload not found")

func (s *service) createJob(ctx context.Context, userID string, parts *multipart.Reader) (job uploadJob, err error) {
	if err := checkQuota(s.deps.DB.Read(ctx), userID); err != nil {
		return job, err
	}
	job = uploadJob{ID: uuid.NewString(), UserID: userID, State: UploadStateQueued}
	directory := s.storage.locateJob(job)
	defer func() {
		if err != nil {
			s.removeDirectory(string(directory))
		}
	}()
	fileNames, err := directory.saveSources(parts)
	if err != nil {
		return job, err
	}
	if len(fileNames) == 0 {
		return job, apperror.New(apperror.Invalid, "multipart field files is missing")
	}
	job.FileName, job.FileCount = truncateText(decodeFileName(fileNames[0]), maxTitleLength), len(fileNames)
	if err := s.deps.DB.Write(ctx, func(tx *database.Tx) error { return tx.Create(&job).Error }); err != nil {
		return job, fmt.Errorf("create upload job: %w", err)
	}
	s.enqueueJob(ctx, job)
	return job, nil
}

// decodeFileName reverses the percent-encoding that React Native's FormData applies.
func decodeFileName(fileName string) string {
	if decoded, err := url.PathUnescape(fileName); err == nil {
		return decoded
	}
	return fileName
}

// checkQuota counts each checklist and each job that has not produced one.
func checkQuota(db *gorm.DB, userID string) error {
	var jobCount, checklistCount int64
	err := errors.Join(
		selectUnfinishedJobs(db, userID).Count(&jobCount).Error,
		db.Model(&records.Record{}).Where("user_id = ? AND collection = ? AND NOT deleted", userID, checklistCollection).Count(&checklistCount).Error,
	)
	if err != nil {
		return fmt.Errorf("count uploads of user %s: %w", userID, err)
	}
	if jobCount+checklistCount >= maxChecklistCount {
		return apperror.New(apperror.Conflict, "You can keep %d checklists and uploads. Delete one first.", maxChecklistCount).WithCode("upload_limit")
	}
	return nil
}

func selectUnfinishedJobs(db *gorm.DB, userID string) *gorm.DB {
	return db.Model(&uploadJob{}).Where("user_id = ? AND state != ?", userID, UploadStateReady)
}

// loadJob reports another user's job as not found.
func loadJob(db *gorm.DB, userID, jobID string) (uploadJob, error) {
	var job uploadJob
	err := db.Where("user_id = ? AND id = ?", userID, jobID).Take(&job).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return job, errJobNotFound
	} else if err != nil {
		return job, fmt.Errorf("load upload job %s: %w", jobID, err)
	}
	return job, nil
}

// retryJob queues a failed job again and leaves any other unchanged.
func (s *service) retryJob(ctx context.Context, userID, jobID string) (job uploadJob, err error) {
	err = s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		if job, err = loadJob(tx.DB, userID, jobID); err != nil || job.State != UploadStateFailed {
			return err
		}
		job.State, job.ErrorCode, job.RetryCount, job.StartCount = UploadStateQueued, "", job.RetryCount+1, 0
		return tx.Save(&job).Error
	})
	if err == nil && job.State == UploadStateQueued {
		s.enqueueJob(ctx, job)
	}
	return job, err
}

func (s *service) deleteJob(tx *database.Tx, userID, jobID string) error {
	job, err := loadJob(tx.DB, userID, jobID)
	if err != nil {
		return err
	}
	tx.AfterCommit(func() { s.removeDirectory(string(s.storage.locateJob(job))) })
	return tx.Delete(&job).Error
}

func (s *service) deleteJobOfDeletedChecklist(tx *database.Tx, record records.Record) error {
	if !record.Deleted {
		return nil
	}
	if err := s.deleteJob(tx, record.UserID, record.ID); !errors.Is(err, errJobNotFound) {
		return err
	}
	return nil
}

func (s *service) removeUserFiles(tx *database.Tx, userID string) error {
	tx.AfterCommit(func() { s.removeDirectory(s.storage.locateUser(userID)) })
	return nil
}

func (s *service) removeDirectory(path string) {
	if err := os.RemoveAll(path); err != nil {
		s.deps.Logger.Error("remove upload directory", "path", path, "error", err)
	}
}

func (j uploadJob) checklistKey() records.Key {
	return records.Key{UserID: j.UserID, Collection: checklistCollection, ID: j.ID}
}
