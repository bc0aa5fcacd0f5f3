package uploads

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/exec"
	"sync"
	"time"
)

const (
	// killDelay is the time that a cancelled child has to stop Tesseract and exit.
	killDelay          = time.Second
	compilationTimeout = 5 * time.Minute
)

// childLauncher runs the server's own executable to read files. A file that crashes or stalls the
// reader then ends only that process, and the memory of a job is returned when it exits.
type childLauncher struct {
	cacheDirectory, tesseractPath string
	compilation                   sync.WaitGroup
}

// startCompilation fills the cache of PDFium's code in the background, until stop is called.
func (l *childLauncher) startCompilation(ctx context.Context, logger *slog.Logger) (stop func() error) {
	ctx, cancel := context.WithTimeout(ctx, compilationTimeout)
	l.compilation.Go(func() {
		if _, err := l.runChild(ctx, nil); err != nil && !errors.Is(ctx.Err(), context.Canceled) {
			logger.ErrorContext(ctx, "compile PDFium", "cacheDirectory", l.cacheDirectory, "error", err)
		}
	})
	return func() error {
		cancel()
		l.compilation.Wait()
		return nil
	}
}

// readChecklist first waits for a running compilation, which the child would otherwise repeat.
func (l *childLauncher) readChecklist(ctx context.Context, files jobFiles) (OwnChecklist, error) {
	l.compilation.Wait()
	response, err := l.runChild(ctx, &files)
	if err == nil && response.ErrorCode != "" {
		err = newFailure(response.ErrorCode)
	}
	return response.Checklist, err
}

func (l *childLauncher) runChild(ctx context.Context, files *jobFiles) (response childResponse, err error) {
	executable, err := os.Executable()
	if err != nil {
		return response, fmt.Errorf("locate executable: %w", err)
	}
	var output, diagnostics bytes.Buffer
	command := exec.CommandContext(ctx, executable, childFlag)
	input, err := command.StdinPipe()
	if err != nil {
		return response, fmt.Errorf("create pipe to child process: %w", err)
	}
	command.Stdout, command.Stderr = &output, &diagnostics
	command.Cancel, command.WaitDelay = input.Close, killDelay
	if err := command.Start(); err != nil {
		return response, fmt.Errorf("start child process: %w", err)
	}
	writeErr := json.NewEncoder(input).Encode(childRequest{CacheDirectory: l.cacheDirectory, TesseractPath: l.tesseractPath, Files: files})
	if err := errors.Join(writeErr, command.Wait()); err != nil {
		return response, fmt.Errorf("run child process: %w: %s", err, &diagnostics)
	}
	if err := json.Unmarshal(output.Bytes(), &response); err != nil {
		return response, fmt.Errorf("decode response of child process: %w", err)
	}
	return response, nil
}
