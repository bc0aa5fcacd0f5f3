//go:build unix

package uploads_test

import (
	"fmt"
	"io"
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/uploads"
)

// newConfigWithTesseractScript replaces Tesseract with a shell script.
func newConfigWithTesseractScript(t *testing.T, script string) uploads.Config {
	config := newConfig()
	config.TesseractPath = filepath.Join(t.TempDir(), "tesseract")
	require.NoError(t, os.WriteFile(config.TesseractPath, []byte("#!/bin/sh\n"+script), 0o700))
	return config
}

// createPageImage returns the first page of the test PDF as a JPEG.
func createPageImage(t *testing.T, client *apptest.Client) []byte {
	return client.Get("/uploads/" + processFiles(t, client, createChecklistPDF()).ID + "/pages/1").Body
}

func TestCrashOfChildProcessFailsJob(t *testing.T) {
	_, client := startServer(t, newConfigWithTesseractScript(t, "kill -KILL $PPID"))

	job := processFiles(t, client, createPageImage(t, client))

	assert.Equal(t, new(uploads.UploadErrorCodeInternal), job.ErrorCode)
}

func TestChildProcessIgnoresSignalMeantForServer(t *testing.T) {
	_, client := startServer(t, newConfigWithTesseractScript(t, "kill -TERM $PPID"))

	job := processFiles(t, client, createPageImage(t, client))

	assert.NotEqual(t, new(uploads.UploadErrorCodeInternal), job.ErrorCode)
}

func TestCancelledJobStopsTesseract(t *testing.T) {
	// The script holds a named pipe open for as long as it runs.
	pipePath := filepath.Join(t.TempDir(), "pipe")
	require.NoError(t, syscall.Mkfifo(pipePath, 0o600))
	server, client := startServer(t, newConfigWithTesseractScript(t, fmt.Sprintf("exec sleep 3600 > '%s'", pipePath)))
	postFiles(client, createPageImage(t, client))
	pipe, err := os.Open(pipePath)
	require.NoError(t, err)
	defer pipe.Close()

	server.Stop()

	_, err = pipe.Read(make([]byte, 1))
	assert.ErrorIs(t, err, io.EOF)
}
