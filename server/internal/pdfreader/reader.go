// Package pdfreader extracts words and page images from PDF files with PDFium, which runs as
// WebAssembly without access to the file system.
package pdfreader

import (
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"

	"github.com/klippa-app/go-pdfium"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
)

// maxMemoryPages limits PDFium to 256 MB, in WebAssembly pages of 64 KB.
const maxMemoryPages = 4096

// The reasons for which a file cannot be read.
var (
	ErrEncrypted = errors.New("PDF requires a password")
	ErrCorrupt   = errors.New("PDF is corrupt")
)

// Reader reads one document at a time. It starts PDFium on demand and is not safe for concurrent use.
type Reader struct {
	cacheDirectory string
	pool           pdfium.Pool
	cache          wazero.CompilationCache
}

// NewReader returns a reader that keeps PDFium's compiled code in cacheDirectory.
func NewReader(cacheDirectory string) *Reader {
	return &Reader{cacheDirectory: cacheDirectory}
}

// Compile stores PDFium's compiled code in cacheDirectory, unless it is there already.
func Compile(cacheDirectory string) error {
	reader := NewReader(cacheDirectory)
	return errors.Join(reader.start(), reader.Close())
}

// Read opens the PDF in content and passes it to use. Cancelling ctx interrupts PDFium.
func (r *Reader) Read(ctx context.Context, content io.ReadSeeker, sizeBytes int64, use func(*Document) error) error {
	if err := r.start(); err != nil {
		return err
	}
	instance, err := r.pool.GetInstanceWithContext(ctx)
	if err != nil {
		return fmt.Errorf("create PDFium instance: %w", err)
	}
	cancelKill := context.AfterFunc(ctx, func() { _ = instance.Kill() }) // Kill fails only on a closed instance.
	defer func() {
		if cancelKill() {
			instance.Close()
		}
	}()

	opened, err := instance.OpenDocument(&requests.OpenDocument{FileReader: content, FileReaderSize: sizeBytes})
	if errors.Is(err, pdfiumerrors.ErrPassword) || errors.Is(err, pdfiumerrors.ErrSecurity) {
		return ErrEncrypted
	} else if err != nil {
		return fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	pageCount, err := instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	if err != nil {
		return fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	return use(&Document{PageCount: pageCount.PageCount, instance: instance, reference: opened.Document})
}

// Close releases PDFium. A later Read starts it again.
func (r *Reader) Close() error {
	if r.pool == nil {
		return nil
	}
	err := errors.Join(r.pool.Close(), r.cache.Close(context.Background()))
	r.pool, r.cache = nil, nil
	return err
}

func (r *Reader) start() (err error) {
	if r.pool != nil {
		return nil
	}
	if r.cache, err = wazero.NewCompilationCacheWithDir(r.cacheDirectory); err != nil {
		return fmt.Errorf("open compilation cache %s: %w", r.cacheDirectory, err)
	}
	r.pool, err = webassembly.Init(webassembly.Config{
		Context: experimental.WithCompilationWorkers(context.Background(), min(4, runtime.GOMAXPROCS(0))),
		MaxIdle: 1, MaxTotal: 1,
		FSConfig: wazero.NewFSConfig(),
		Stdout:   io.Discard, Stderr: io.Discard,
		RuntimeConfig: wazero.NewRuntimeConfig().
			WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
			WithCompilationCache(r.cache).
			WithMemoryLimitPages(maxMemoryPages).
			WithCloseOnContextDone(true),
	})
	if err != nil {
		return fmt.Errorf("start PDFium: %w", err)
	}
	return nil
}
