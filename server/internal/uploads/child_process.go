package uploads

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"runup/server/internal/ocr"
	"runup/server/internal/pdfreader"
)

const (
	// childFlag has the form of a flag so that an executable that does not call RunIfChildProcess,
	// such as a test binary, refuses it instead of running again.
	childFlag = "--upload-child-process"
	// childGCPercent is low because a child's heap is a few large images.
	childGCPercent = 20
)

// childRequest is the JSON on a child's standard input.
type childRequest struct {
	CacheDirectory, TesseractPath string
	// Files is nil in a request to only compile PDFium.
	Files *jobFiles
}

type jobFiles struct {
	Directory jobDirectory
	FileCount int
	FileName  string
}

// childResponse is the JSON on a child's standard output. ErrorCode reports a fault of the files.
// Any other failure is a nonzero exit status.
type childResponse struct {
	Checklist OwnChecklist
	ErrorCode UploadErrorCode
}

// RunIfChildProcess serves one request and exits if the server started this process for an upload.
// Otherwise it returns. It must be the first call of main, or of TestMain.
func RunIfChildProcess() {
	if len(os.Args) != 2 || os.Args[1] != childFlag {
		return
	}
	// Ctrl-C signals the whole process group, and the server decides when its jobs end.
	signal.Ignore(os.Interrupt, syscall.SIGTERM)
	debug.SetGCPercent(childGCPercent)
	if err := serveChildRequest(os.Stdin, os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	os.Exit(0)
}

// serveChildRequest stops when input closes, which it does when the server cancels the job or dies.
func serveChildRequest(input io.Reader, output io.Writer) error {
	var request childRequest
	if err := json.NewDecoder(input).Decode(&request); err != nil {
		return fmt.Errorf("decode request: %w", err)
	}
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	go func() {
		_, _ = io.Copy(io.Discard, input) // A read error also means that the server is gone.
		cancel()
	}()

	var response childResponse
	var err error
	if request.Files == nil {
		err = pdfreader.Compile(request.CacheDirectory)
	} else {
		response.Checklist, err = readChecklist(ctx, request)
	}
	if err != nil {
		if response.ErrorCode = classifyFailure(ctx, err); response.ErrorCode == UploadErrorCodeInternal {
			return err
		}
	}
	return json.NewEncoder(output).Encode(response)
}

func readChecklist(ctx context.Context, request childRequest) (OwnChecklist, error) {
	reader := pageReader{pdf: pdfreader.NewReader(request.CacheDirectory), ocr: ocr.Engine{TesseractPath: request.TesseractPath}}
	pages, err := reader.readPages(ctx, request.Files.Directory, request.Files.FileCount)
	if err != nil {
		return OwnChecklist{}, err
	}
	return createChecklist(pages, request.Files.FileName)
}
