package uploads_test

import (
	"bytes"
	"image"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"

	"runup/server/internal/apptest"
	"runup/server/internal/uploads"
)

func readReferenceFile(t testing.TB, name string) []byte {
	directory := os.Getenv("REFERENCE_DATA_DIR")
	content, err := os.ReadFile(filepath.Join(directory, "checklist-uploads", name))
	if directory == "" || os.IsNotExist(err) {
		t.Skipf("REFERENCE_DATA_DIR has no checklist-uploads/%s", name)
	}
	require.NoError(t, err)
	return content
}

func requireTesseract(t *testing.T) {
	if _, err := exec.LookPath("tesseract"); err != nil {
		t.Skip("tesseract is not installed")
	}
}

// createSidewaysScan returns the first page of the test PDF, turned by 93 degrees.
func createSidewaysScan(t *testing.T, client *apptest.Client) []byte {
	job := processFiles(t, client, createChecklistPDF())
	page, _, err := image.Decode(bytes.NewReader(client.Get("/uploads/" + job.ID + "/pages/1").Body))
	require.NoError(t, err)
	scan := image.NewGray(image.Rect(0, 0, 700, 1000))
	draw.Draw(scan, scan.Rect, image.White, image.Point{}, draw.Src)
	draw.BiLinear.Transform(scan, f64.Aff3{-0.052, -0.999, 600, 0.999, -0.052, 50}, page, page.Bounds(), draw.Src, nil)
	return encodePNG(t, scan)
}

func TestSidewaysSkewedScanIsRead(t *testing.T) {
	requireTesseract(t)
	_, client := startServer(t, newConfig())

	job := processFiles(t, client, createSidewaysScan(t, client))

	assert.Equal(t, []string{
		"Normal|BEFORE TAKEOFF|Parking brake|SET", "Normal|BEFORE TAKEOFF|Flight controls|FREE AND CORRECT", "Normal|BEFORE TAKEOFF|Mixture|RICH",
	}, listItems(t, job))
}

func TestScanFailsWithoutTesseract(t *testing.T) {
	config := newConfig()
	config.TesseractPath = filepath.Join(t.TempDir(), "tesseract")
	_, client := startServer(t, config)

	assert.Equal(t, new(uploads.UploadErrorCodeOcrUnavailable), processFiles(t, client, createSidewaysScan(t, client)).ErrorCode)
}

// The expected counts are the steps printed under each heading of the original.
func TestReferenceSectionHasEveryItem(t *testing.T) {
	samples := []struct {
		fileName, tabAndSection string
		expectedCount           int
	}{
		{"c172-dot-leaders.pdf", "Normal|ENGINE START", 14},
		{"osfc-c172m-n73146.pdf", "Emergency|Precautionary Landing", 11},
		{"osfc-c172-g1000-n66083.pdf", "Emergency|Engine Failure During Takeoff Roll", 7},
		{"ofc-pa28-181-qrh.pdf", "Normal|Before takeoff", 16},
		{"ofc-c172p-qrh.pdf", "Emergency|Precautionary landing w/ engine power", 12},
		{"derived-scan-c172p-page1.jpg", "Emergency|Precautionary landing w/ engine power", 12},
		{"derived-photo-c172m.jpg", "Emergency|Precautionary Landing", 11},
	}
	for _, sample := range samples {
		t.Run(sample.fileName, func(t *testing.T) {
			file := readReferenceFile(t, sample.fileName)
			if filepath.Ext(sample.fileName) != ".pdf" {
				requireTesseract(t)
			}
			_, client := startServer(t, newConfig())

			items := listItems(t, processFiles(t, client, file))

			assert.Len(t, slices.DeleteFunc(items, func(item string) bool { return !strings.HasPrefix(item, sample.tabAndSection+"|") }), sample.expectedCount)
		})
	}
}
