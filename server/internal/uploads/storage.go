package uploads

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers a decoder.
	_ "image/png"  // Registers a decoder.
	"io"
	"mime/multipart"
	"os"
	"path/filepath"
)

const (
	maxUploadBytes = 20 << 20
	maxPageCount   = 40
	maxPixelCount  = 25_000_000
	// pdfHeaderBytes is how far into a file readers look for the PDF signature.
	pdfHeaderBytes = 1024
)

// storage lays files out by server-generated IDs. No part of a path comes from a client.
type storage struct{ rootDirectory string }

// jobDirectory holds one job's source files and page images.
type jobDirectory string

func (s storage) locateUser(userID string) string { return filepath.Join(s.rootDirectory, userID) }

func (s storage) locateJob(job uploadJob) jobDirectory {
	return jobDirectory(filepath.Join(s.locateUser(job.UserID), job.ID))
}

func (d jobDirectory) locateSource(fileIndex int) string {
	return filepath.Join(string(d), fmt.Sprintf("source-%d", fileIndex))
}

func (d jobDirectory) locatePage(pageNumber int) string {
	return filepath.Join(string(d), fmt.Sprintf("page-%d.jpg", pageNumber))
}

// saveSources streams the parts named "files" to disk and returns the client's names for them.
func (d jobDirectory) saveSources(parts *multipart.Reader) ([]string, error) {
	if err := os.MkdirAll(string(d), 0o700); err != nil {
		return nil, fmt.Errorf("create job directory: %w", err)
	}
	var fileNames []string
	remainingBytes := int64(maxUploadBytes)
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return fileNames, nil
		} else if err != nil {
			return nil, errors.Join(newFailure(UploadErrorCodeCorrupt), err)
		}
		if part.FormName() != "files" {
			continue
		}
		if len(fileNames) == maxPageCount {
			return nil, newFailure(UploadErrorCodeTooManyPages)
		}
		sizeBytes, err := saveSource(d.locateSource(len(fileNames)), part, remainingBytes)
		if err != nil {
			return nil, err
		}
		fileNames, remainingBytes = append(fileNames, part.FileName()), remainingBytes-sizeBytes
	}
}

func saveSource(path string, content io.Reader, maxBytes int64) (int64, error) {
	file, err := os.OpenFile(path, os.O_RDWR|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return 0, fmt.Errorf("create source file: %w", err)
	}
	defer file.Close()
	sizeBytes, err := io.Copy(file, io.LimitReader(content, maxBytes+1))
	switch {
	case errors.Is(err, io.ErrUnexpectedEOF):
		return 0, newFailure(UploadErrorCodeCorrupt)
	case err != nil:
		return 0, fmt.Errorf("write %s: %w", path, err)
	case sizeBytes == 0:
		return 0, newFailure(UploadErrorCodeEmptyFile)
	case sizeBytes > maxBytes:
		return 0, newFailure(UploadErrorCodeTooLarge)
	case isPDF(file):
		return sizeBytes, file.Sync()
	default:
		return sizeBytes, errors.Join(validateImage(io.NewSectionReader(file, 0, sizeBytes)), file.Sync())
	}
}

func isPDF(file io.ReaderAt) bool {
	header := make([]byte, pdfHeaderBytes)
	length, _ := file.ReadAt(header, 0) // A short or failed read leaves no signature to find.
	return bytes.Contains(header[:length], []byte("%PDF-"))
}

// validateImage reads only the header, so that huge dimensions are refused before any allocation.
func validateImage(content io.Reader) error {
	config, format, err := image.DecodeConfig(content)
	switch {
	case format != "jpeg" && format != "png":
		return newFailure(UploadErrorCodeUnsupportedType)
	case err != nil || config.Width == 0 || config.Height == 0:
		return newFailure(UploadErrorCodeCorrupt)
	case config.Width*config.Height > maxPixelCount:
		return newFailure(UploadErrorCodeImageTooLarge)
	default:
		return nil
	}
}
