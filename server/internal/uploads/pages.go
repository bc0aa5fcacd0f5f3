package uploads

import (
	"context"
	"errors"
	"fmt"
	"image"
	"os"
	"slices"

	"runup/server/internal/layout"
	"runup/server/internal/ocr"
	"runup/server/internal/pdfreader"
)

const (
	previewSizePixels = 1500
	scanSizePixels    = 2800
	// minTextLayerWordCount is more than the stamp that a scanner app adds to an image.
	minTextLayerWordCount = 8
	unreadPageText        = "This page could not be read. Check the original."
)

// pageReader reads the text of a job's files and writes an image of each page.
type pageReader struct {
	pdf *pdfreader.Reader
	ocr ocr.Engine
}

type sourcePage struct {
	layout.Page
	// imagePath is the file to recognize, or "" if the page has a usable text layer.
	imagePath string
}

func (r *pageReader) readPages(ctx context.Context, directory jobDirectory, fileCount int) ([]layout.Page, error) {
	sources, err := r.readFiles(ctx, directory, fileCount)
	// Recognition reuses the memory of PDFium.
	if err := errors.Join(err, r.pdf.Close()); err != nil {
		return nil, err
	}

	hasTextLayer := slices.ContainsFunc(sources, func(source sourcePage) bool { return source.imagePath == "" })
	pages := make([]layout.Page, len(sources))
	for index, source := range sources {
		pages[index] = source.Page
		if source.imagePath == "" {
			continue
		}
		recognized, err := r.recognizePage(ctx, source.imagePath, directory.locatePage(index+1))
		// The picture on a cover page is no reason to refuse a text PDF.
		isCoverWithoutOCR := errors.Is(err, ocr.ErrUnavailable) && hasTextLayer && index == 0
		if err != nil && !isCoverWithoutOCR {
			return nil, err
		}
		if len(recognized.Words) > 2*len(source.Words) || slices.ContainsFunc(source.Words, isUncertain) {
			pages[index] = recognized
		}
		if len(pages[index].Words) == 0 {
			pages[index].UnplacedText = append(pages[index].UnplacedText, fmt.Sprintf("Page %d: %s", index+1, unreadPageText))
		}
	}
	return pages, nil
}

func (r *pageReader) readFiles(ctx context.Context, directory jobDirectory, fileCount int) ([]sourcePage, error) {
	var sources []sourcePage
	for fileIndex := range fileCount {
		filePages, err := r.readFile(ctx, directory, fileIndex, len(sources))
		if err != nil {
			return nil, err
		}
		if sources = append(sources, filePages...); len(sources) > maxPageCount {
			return nil, newFailure(UploadErrorCodeTooManyPages)
		}
	}
	return sources, nil
}

func (r *pageReader) readFile(ctx context.Context, directory jobDirectory, fileIndex, previousPageCount int) ([]sourcePage, error) {
	file, err := os.Open(directory.locateSource(fileIndex))
	if err != nil {
		return nil, fmt.Errorf("open source file: %w", err)
	}
	defer file.Close()
	if !isPDF(file) {
		return []sourcePage{{imagePath: file.Name()}}, nil
	}
	info, err := file.Stat()
	if err != nil {
		return nil, fmt.Errorf("stat source file: %w", err)
	}
	var pages []sourcePage
	err = r.pdf.Read(ctx, file, info.Size(), func(document *pdfreader.Document) error {
		if previousPageCount+document.PageCount > maxPageCount {
			return newFailure(UploadErrorCodeTooManyPages)
		}
		for pageIndex := range document.PageCount {
			page, err := readPDFPage(document, pageIndex, directory.locatePage(previousPageCount+pageIndex+1))
			if err != nil {
				return err
			}
			pages = append(pages, page)
		}
		return nil
	})
	return pages, err
}

func readPDFPage(document *pdfreader.Document, pageIndex int, imagePath string) (sourcePage, error) {
	text, err := document.ExtractText(pageIndex)
	if err != nil {
		return sourcePage{}, err
	}
	page, sizePixels := sourcePage{Page: text}, previewSizePixels
	legibleCount := len(slices.DeleteFunc(slices.Clone(text.Words), isUncertain))
	if legibleCount < minTextLayerWordCount || legibleCount*2 < len(text.Words) {
		page.imagePath, sizePixels = imagePath, scanSizePixels
	}
	return page, document.RenderPage(pageIndex, sizePixels, func(rendered image.Image) error { return saveImage(imagePath, rendered) })
}

// recognizePage reads the image at sourcePath and writes it upright to pagePath.
func (r *pageReader) recognizePage(ctx context.Context, sourcePath, pagePath string) (layout.Page, error) {
	if err := ctx.Err(); err != nil {
		return layout.Page{}, err
	}
	source, err := loadImage(sourcePath, scanSizePixels)
	if err != nil {
		return layout.Page{}, err
	}
	result, err := r.ocr.Recognize(ctx, source)
	if err != nil {
		return layout.Page{}, err
	}
	return result.Page, saveImage(pagePath, rotateImage(source, result.QuarterTurnCount))
}

func isUncertain(word layout.Word) bool { return word.IsUncertain }
