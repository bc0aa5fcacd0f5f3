package uploads

import (
	"context"
	"errors"

	"runup/server/internal/apperror"
	"runup/server/internal/ocr"
	"runup/server/internal/pdfreader"
)

var messageByCode = map[UploadErrorCode]string{
	UploadErrorCodeEmptyFile:       "That file is empty.",
	UploadErrorCodeUnsupportedType: "That file isn't a PDF, JPEG or PNG.",
	UploadErrorCodeTooLarge:        "Uploads can be up to 20 MB.",
	UploadErrorCodeTooManyPages:    "Uploads can have up to 40 pages.",
	UploadErrorCodeImageTooLarge:   "That image is too large. Photos can be up to 25 megapixels.",
	UploadErrorCodeEncrypted:       "That PDF is locked with a password. Save a copy without one.",
	UploadErrorCodeCorrupt:         "That file is damaged and can't be opened.",
	UploadErrorCodeNoText:          "We found no text. For a photo, fill the frame with the page and avoid glare.",
	UploadErrorCodeNotChecklist:    "That doesn't look like a checklist: we found no list of actions and responses.",
	UploadErrorCodeTooManyItems:    "That is too much text for one checklist. Upload it in parts.",
	UploadErrorCodeOcrUnavailable:  "This server can't read photos or scans because Tesseract isn't installed. A PDF with selectable text still works.",
	UploadErrorCodeTimeout:         "Reading took too long. Try again, or upload fewer pages.",
	UploadErrorCodeInternal:        "Something went wrong on our side while reading it.",
}

// newFailure returns the error that reports code to the user.
func newFailure(code UploadErrorCode) error {
	kind := apperror.Invalid
	if code == UploadErrorCodeTooLarge {
		kind = apperror.TooLarge
	}
	return apperror.New(kind, "%s", messageByCode[code]).WithCode(string(code))
}

// classifyFailure returns the code for an error of a job that ran under ctx.
func classifyFailure(ctx context.Context, err error) UploadErrorCode {
	if failure, ok := errors.AsType[*apperror.Error](err); ok {
		return UploadErrorCode(failure.Code)
	}
	switch {
	case errors.Is(ctx.Err(), context.DeadlineExceeded):
		return UploadErrorCodeTimeout
	case errors.Is(err, pdfreader.ErrEncrypted):
		return UploadErrorCodeEncrypted
	case errors.Is(err, pdfreader.ErrCorrupt):
		return UploadErrorCodeCorrupt
	case errors.Is(err, ocr.ErrUnavailable):
		return UploadErrorCodeOcrUnavailable
	default:
		return UploadErrorCodeInternal
	}
}
