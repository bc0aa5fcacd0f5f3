package uploads_test

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/uploads"
)

const pollTimeout = 3 * time.Minute

var (
	normalLines    = []string{"BEFORE TAKEOFF", "Parking brake ........ SET", "Flight controls ........ FREE AND CORRECT", "Mixture ........ RICH"}
	emergencyLines = []string{"ENGINE FIRE IN FLIGHT", "Mixture ........ IDLE CUTOFF", "Fuel selector ........ OFF", "Master switch ........ OFF"}
)

func newConfig() uploads.Config {
	return uploads.Config{TesseractPath: "tesseract", Timeout: pollTimeout, RecoveryInterval: time.Second}
}

func startServer(t testing.TB, config uploads.Config) (*apptest.Server, *apptest.Client) {
	server := apptest.NewServer(t, app.WithOptions(uploads.Register, config))
	return server, server.SignIn("pilot@example.com")
}

func createChecklistPDF() []byte { return createPDF("", normalLines, emergencyLines) }

// createPDF writes one page for each list of lines, the first in bold. trailer extends the trailer dictionary.
func createPDF(trailer string, pages ...[]string) []byte {
	objects := []string{"<< /Type /Catalog /Pages 2 0 R >>", ""}
	var pageReferences []string
	for _, lines := range pages {
		content := "BT /Bold 14 Tf 20 TL 72 720 Td (" + strings.Join(lines, ") Tj /Regular 14 Tf T* (") + ") Tj ET"
		objects = append(objects, fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(content), content))
		objects = append(objects, fmt.Sprintf(`<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents %d 0 R /Resources << /Font <<
			/Regular << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>
			/Bold << /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >> >> >> >>`, len(objects)))
		pageReferences = append(pageReferences, fmt.Sprintf("%d 0 R", len(objects)))
	}
	objects[1] = fmt.Sprintf("<< /Type /Pages /Count %d /Kids [%s] >>", len(pages), strings.Join(pageReferences, " "))

	file := []byte("%PDF-1.4\n")
	table := fmt.Sprintf("xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		table += fmt.Sprintf("%010d 00000 n \n", len(file))
		file = fmt.Appendf(file, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf(file, "%strailer\n<< /Size %d /Root 1 0 R %s >>\nstartxref\n%d\n%%%%EOF", table, len(objects)+1, trailer, len(file))
}

func encodePNG(t testing.TB, content image.Image) []byte {
	var file bytes.Buffer
	require.NoError(t, (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&file, content))
	return file.Bytes()
}

func postFiles(client *apptest.Client, files ...[]byte) apptest.Response {
	return client.PostFiles("/uploads", "../Club_checklist.pdf", files...)
}

func waitForJob(t testing.TB, client *apptest.Client, jobID string) (job uploads.UploadJob) {
	require.Eventually(t, func() bool {
		job = apptest.Decode[uploads.UploadJob](client.Get("/uploads/" + jobID))
		return job.State == uploads.UploadStateReady || job.State == uploads.UploadStateFailed
	}, pollTimeout, 20*time.Millisecond)
	return job
}

func processFiles(t testing.TB, client *apptest.Client, files ...[]byte) uploads.UploadJob {
	return waitForJob(t, client, apptest.Decode[uploads.UploadJob](postFiles(client, files...)).ID)
}

// listItems returns "tab|section|action|response" for each item of a ready job.
func listItems(t testing.TB, job uploads.UploadJob) []string {
	require.Nil(t, job.ErrorCode)
	var items []string
	for _, tab := range job.Checklist.Tabs {
		for _, item := range tab.Items {
			items = append(items, strings.Join([]string{tab.Name, item.Section, item.Action, item.Response}, "|"))
		}
	}
	return items
}
