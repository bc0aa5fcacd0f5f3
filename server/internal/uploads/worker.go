package uploads

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"runup/server/internal/database"
)

const (
	processTaskType = "uploads:process"
	recoverTaskType = "uploads:recover"
	// maxStartCount ends a job that keeps being interrupted, such as by a host that runs out of memory.
	maxStartCount = 3
	// timeoutMargin lets a job record its own timeout before asynq cancels it.
	timeoutMargin = 30 * time.Second
)

type taskPayload struct {
	UserID, JobID string
}

// enqueueJob only logs a failure, because recoverJobs enqueues the job later.
func (s *service) enqueueJob(ctx context.Context, job uploadJob) {
	// asynq keeps archived task IDs, so each retry needs a new one.
	taskID := fmt.Sprintf("upload:%s:%d", job.ID, job.RetryCount)
	err := s.deps.Jobs.Enqueue(ctx, processTaskType, taskPayload{UserID: job.UserID, JobID: job.ID},
		asynq.TaskID(taskID), asynq.Timeout(s.timeout+timeoutMargin))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		s.deps.Logger.WarnContext(ctx, "enqueue upload job", "jobID", job.ID, "error", err)
	}
}

// recoverJobs enqueues each unfinished job that Redis lost or never received, and fails one that
// is still processing long after its timeout.
func (s *service) recoverJobs(ctx context.Context) error {
	var pendingJobs []uploadJob
	err := s.deps.DB.Read(ctx).Where("state IN ?", []UploadState{UploadStateQueued, UploadStateProcessing}).Order("created_at").Find(&pendingJobs).Error
	if err != nil {
		return fmt.Errorf("list pending upload jobs: %w", err)
	}
	for _, job := range pendingJobs {
		if job.State == UploadStateQueued || s.deps.Clock.Since(job.UpdatedAt) < 2*(s.timeout+timeoutMargin) {
			s.enqueueJob(ctx, job)
		} else if err := s.finishJob(ctx, job, OwnChecklist{}, UploadErrorCodeTimeout); err != nil {
			return err
		}
	}
	return nil
}

// processTask is idempotent: it does nothing for a job that is finished or deleted.
func (s *service) processTask(ctx context.Context, payload taskPayload) error {
	job, err := s.startJob(ctx, payload)
	if errors.Is(err, errJobNotFound) {
		return nil
	} else if err != nil || job.State != UploadStateProcessing {
		return err
	}
	if job.StartCount > maxStartCount {
		return s.finishJob(ctx, job, OwnChecklist{}, UploadErrorCodeInternal)
	}

	readCtx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	checklist, err := s.launcher.readChecklist(readCtx, jobFiles{Directory: s.storage.locateJob(job), FileCount: job.FileCount, FileName: job.FileName})
	if ctx.Err() != nil {
		// The server is stopping, and asynq returns the task to the queue.
		return ctx.Err()
	}
	var errorCode UploadErrorCode
	if err != nil {
		if errorCode = classifyFailure(readCtx, err); errorCode == UploadErrorCodeInternal {
			s.deps.Logger.ErrorContext(ctx, "process upload job", "jobID", job.ID, "error", err)
		}
	}
	return s.finishJob(ctx, job, checklist, errorCode)
}

func (s *service) startJob(ctx context.Context, payload taskPayload) (job uploadJob, err error) {
	err = s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		job, err = loadJob(tx.DB, payload.UserID, payload.JobID)
		if err != nil || job.State == UploadStateReady || job.State == UploadStateFailed {
			return err
		}
		job.State, job.StartCount = UploadStateProcessing, job.StartCount+1
		return tx.Save(&job).Error
	})
	return job, err
}

// finishJob stores checklist, or the failure if errorCode is not empty. Only the first of two
// concurrent runs has an effect.
func (s *service) finishJob(ctx context.Context, job uploadJob, checklist OwnChecklist, errorCode UploadErrorCode) error {
	state := UploadStateReady
	if errorCode != "" {
		state = UploadStateFailed
	}
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		result := tx.Model(&job).Where("state = ?", UploadStateProcessing).Updates(uploadJob{State: state, ErrorCode: errorCode})
		if result.Error != nil || result.RowsAffected == 0 || state == UploadStateFailed {
			return result.Error
		}
		return s.deps.Records.Put(tx, job.checklistKey(), checklist)
	})
}
