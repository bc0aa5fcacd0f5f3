package uploads

import (
	"os"

	"github.com/gin-gonic/gin"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
	"runup/server/internal/records"
)

type handler struct {
	*service
	limiter *ratelimit.Limiter
}

func (h handler) CreateUpload(c *gin.Context) {
	if !httpapi.AllowRequest(c, h.limiter, httpapi.UserID(c)) {
		return
	}
	parts, err := c.Request.MultipartReader()
	if err != nil {
		httpapi.Fail(c, apperror.New(apperror.Invalid, "request body is not multipart/form-data"))
		return
	}
	job, err := h.createJob(c.Request.Context(), httpapi.UserID(c), parts)
	httpapi.Respond(c, convertJob(job), err)
}

func (h handler) ListUploads(c *gin.Context) {
	var rows []uploadJob
	err := selectUnfinishedJobs(h.deps.DB.Read(c.Request.Context()), httpapi.UserID(c)).Order("created_at DESC").Find(&rows).Error
	list := UploadJobList{Jobs: make([]UploadJob, len(rows))}
	for index, row := range rows {
		list.Jobs[index] = convertJob(row)
	}
	httpapi.Respond(c, list, err)
}

func (h handler) GetUpload(c *gin.Context, id Identifier) {
	db := h.deps.DB.Read(c.Request.Context())
	job, err := loadJob(db, httpapi.UserID(c), id)
	response := convertJob(job)
	if err != nil || job.State != UploadStateReady {
		httpapi.Respond(c, response, err)
		return
	}
	checklist, found, err := records.Find[OwnChecklist](db, job.checklistKey())
	if found {
		response.ChecklistID, response.Checklist = &job.ID, &checklist
	}
	httpapi.Respond(c, response, err)
}

func (h handler) RetryUpload(c *gin.Context, id Identifier) {
	if !httpapi.AllowRequest(c, h.limiter, httpapi.UserID(c)) {
		return
	}
	job, err := h.retryJob(c.Request.Context(), httpapi.UserID(c), id)
	httpapi.Respond(c, convertJob(job), err)
}

func (h handler) DeleteUpload(c *gin.Context, id Identifier) {
	httpapi.RespondNoContent(c, h.deps.DB.Write(c.Request.Context(), func(tx *database.Tx) error { return h.deleteJob(tx, httpapi.UserID(c), id) }))
}

func (h handler) GetUploadPage(c *gin.Context, id Identifier, pageNumber int) {
	job, err := loadJob(h.deps.DB.Read(c.Request.Context()), httpapi.UserID(c), id)
	if err != nil {
		httpapi.Fail(c, err)
		return
	}
	path := h.storage.locateJob(job).locatePage(pageNumber)
	if _, err := os.Stat(path); err != nil || job.State != UploadStateReady {
		httpapi.Fail(c, apperror.New(apperror.NotFound, "page %d not found", pageNumber))
		return
	}
	c.Header("Cache-Control", "private, max-age=31536000, immutable")
	c.Writer.Header().Add("Vary", "Authorization")
	c.File(path)
}

func convertJob(job uploadJob) UploadJob {
	response := UploadJob{ID: job.ID, State: job.State, FileName: job.FileName, FileCount: job.FileCount, CreatedAt: job.CreatedAt}
	if job.State == UploadStateFailed {
		response.ErrorCode, response.Error = &job.ErrorCode, new(messageByCode[job.ErrorCode])
	}
	return response
}
