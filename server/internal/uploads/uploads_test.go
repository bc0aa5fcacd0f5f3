package uploads_test

import (
	"image"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/database"
	"runup/server/internal/records"
	"runup/server/internal/uploads"
)

func listStoredFiles(t *testing.T, server *apptest.Server) []string {
	paths, err := filepath.Glob(filepath.Join(server.DataDir, "uploads", "*", "*", "*"))
	require.NoError(t, err)
	for index, path := range paths {
		paths[index] = filepath.Base(path)
	}
	return paths
}

func TestTextPDFBecomesTabbedChecklist(t *testing.T) {
	_, client := startServer(t, newConfig())

	job := processFiles(t, client, createChecklistPDF())

	assert.Equal(t, []string{
		"Normal|BEFORE TAKEOFF|Parking brake|SET", "Normal|BEFORE TAKEOFF|Flight controls|FREE AND CORRECT", "Normal|BEFORE TAKEOFF|Mixture|RICH",
		"Emergency|ENGINE FIRE IN FLIGHT|Mixture|IDLE CUTOFF", "Emergency|ENGINE FIRE IN FLIGHT|Fuel selector|OFF", "Emergency|ENGINE FIRE IN FLIGHT|Master switch|OFF",
	}, listItems(t, job))
	assert.Equal(t, "Club checklist", job.Checklist.Title)
}

func TestFilesHaveGeneratedNames(t *testing.T) {
	server, client := startServer(t, newConfig())

	processFiles(t, client, createChecklistPDF())

	assert.Equal(t, []string{"page-1.jpg", "page-2.jpg", "source-0"}, listStoredFiles(t, server))
}

func TestOnlyOwnerReachesJob(t *testing.T) {
	server, client := startServer(t, newConfig())
	path := "/uploads/" + processFiles(t, client, createChecklistPDF()).ID
	other := server.SignIn("other@example.com")

	other.Get(path).RequireError(http.StatusNotFound, "not_found")
	other.Get(path+"/pages/1").RequireError(http.StatusNotFound, "not_found")
	other.Post(path+"/retry", nil).RequireError(http.StatusNotFound, "not_found")
	other.Send(http.MethodDelete, path, nil).RequireError(http.StatusNotFound, "not_found")
	client.Get(path + "/pages/1").RequireStatus(http.StatusOK)
}

func TestCreateUploadRefusesInvalidFiles(t *testing.T) {
	server, client := startServer(t, newConfig())

	postFiles(client).RequireError(http.StatusBadRequest, "invalid")
	postFiles(client, nil).RequireError(http.StatusBadRequest, "empty_file")
	postFiles(client, []byte("plain text")).RequireError(http.StatusBadRequest, "unsupported_type")
	postFiles(client, encodePNG(t, image.NewGray(image.Rect(0, 0, 6000, 5000)))).RequireError(http.StatusBadRequest, "image_too_large")
	postFiles(client, slices.Repeat([][]byte{createChecklistPDF()}, 41)...).RequireError(http.StatusBadRequest, "too_many_pages")
	postFiles(client, append(createChecklistPDF(), make([]byte, 20<<20)...)).RequireError(http.StatusRequestEntityTooLarge, "too_large")
	assert.Empty(t, listStoredFiles(t, server))
}

func TestJobFailsWithReason(t *testing.T) {
	_, client := startServer(t, newConfig())
	hash := strings.Repeat("ab", 32)
	fileByCode := map[uploads.UploadErrorCode][]byte{
		"encrypted":      createPDF("/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <"+hash+"> /U <"+hash+"> >>", normalLines),
		"corrupt":        []byte("%PDF-1.4 truncated"),
		"too_many_pages": createPDF("", slices.Repeat([][]string{normalLines}, 41)...),
		"not_checklist":  createPDF("", slices.Repeat([]string{"The club meets on the first Tuesday of each month."}, 12)),
		"no_text":        encodePNG(t, image.NewGray(image.Rect(0, 0, 300, 400))),
	}
	for expectedCode, file := range fileByCode {
		job := processFiles(t, client, file)

		assert.Equal(t, &expectedCode, job.ErrorCode)
		assert.NotEmpty(t, job.Error)
	}
}

func TestJobFailsAfterTimeout(t *testing.T) {
	config := newConfig()
	config.Timeout = time.Nanosecond
	_, client := startServer(t, config)

	assert.Equal(t, new(uploads.UploadErrorCodeTimeout), processFiles(t, client, createChecklistPDF()).ErrorCode)
}

func TestRetryProcessesFailedJobAgain(t *testing.T) {
	server, client := startServer(t, newConfig())
	job := processFiles(t, client, createChecklistPDF())
	server.Write(func(tx *database.Tx) error {
		return tx.Exec("UPDATE upload_jobs SET state = 'failed', error_code = 'timeout'").Error
	})

	client.Post("/uploads/"+job.ID+"/retry", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, uploads.UploadStateReady, waitForJob(t, client, job.ID).State)
}

func TestDeletingChecklistRemovesFiles(t *testing.T) {
	server, client := startServer(t, newConfig())
	job := processFiles(t, client, createChecklistPDF())

	server.Write(func(tx *database.Tx) error {
		return server.Records.Delete(tx, records.Key{UserID: client.UserID, Collection: "ownChecklists", ID: job.ID})
	})

	assert.Empty(t, listStoredFiles(t, server))
}

func TestDeletingUserRemovesFiles(t *testing.T) {
	server, client := startServer(t, newConfig())
	processFiles(t, client, createChecklistPDF())

	require.NoError(t, server.Auth.DeleteUser(t.Context(), client.UserID))

	assert.Empty(t, listStoredFiles(t, server))
}

func BenchmarkTwoPageTextPDF(b *testing.B) {
	server, client := startServer(b, newConfig())
	file := readReferenceFile(b, "osfc-c172m-n73146.pdf")
	for b.Loop() {
		server.Clock.Advance(time.Hour)
		job := processFiles(b, client, file)
		server.Write(func(tx *database.Tx) error {
			return server.Records.Delete(tx, records.Key{UserID: client.UserID, Collection: "ownChecklists", ID: job.ID})
		})
	}
}
