package pdfreader

import (
	"fmt"
	"image"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"

	"runup/server/internal/layout"
)

// maxCharacterCount is several times the text of a dense page, dot leaders included.
const maxCharacterCount = 60_000

// Document is an open PDF. It is valid until the function given to Reader.Read returns.
type Document struct {
	PageCount int

	instance  pdfium.Pdfium
	reference references.FPDF_DOCUMENT
}

// RenderPage passes use an image of the page whose longer side is sizePixels. The image is
// PDFium's memory, so it is valid only during the call.
func (d *Document) RenderPage(pageIndex, sizePixels int, use func(image.Image) error) error {
	rendered, err := d.instance.RenderPageInPixels(&requests.RenderPageInPixels{Page: d.selectPage(pageIndex), Width: sizePixels, Height: sizePixels})
	if err != nil {
		return fmt.Errorf("%w: render page index %d: %w", ErrCorrupt, pageIndex, err)
	}
	defer rendered.Cleanup()
	return use(rendered.Result.RenderedImage)
}

// ExtractText returns the words of the page's text layer.
func (d *Document) ExtractText(pageIndex int) (layout.Page, error) {
	characters, err := d.loadCharacters(pageIndex)
	if err != nil {
		return layout.Page{}, fmt.Errorf("%w: extract text of page index %d: %w", ErrCorrupt, pageIndex, err)
	}
	return assembleWords(characters), nil
}

func (d *Document) selectPage(pageIndex int) requests.Page {
	return requests.Page{ByIndex: &requests.PageByIndex{Document: d.reference, Index: pageIndex}}
}

func (d *Document) loadCharacters(pageIndex int) ([]character, error) {
	loaded, err := d.instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: d.selectPage(pageIndex)})
	if err != nil {
		return nil, err
	}
	defer d.instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage}) //nolint:errcheck // Closing the instance frees the page too.
	counted, err := d.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: loaded.TextPage})
	if err != nil {
		return nil, err
	}
	if counted.Count > maxCharacterCount {
		return nil, fmt.Errorf("character count is %d, expected at most %d", counted.Count, maxCharacterCount)
	}
	page := textPage{instance: d.instance, reference: loaded.TextPage}
	var characters []character
	var previous character
	for index := range counted.Count {
		if previous, err = page.loadCharacter(index, previous); err != nil {
			return nil, err
		}
		characters = append(characters, previous)
	}
	return characters, nil
}
