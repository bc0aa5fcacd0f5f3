package ocr

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/png"
	"os"
	"os/exec"
	"strconv"
	"strings"
)

// ErrUnavailable means that the Tesseract program is not installed.
var ErrUnavailable = errors.New("tesseract is not installed")

// segmentationMode is Tesseract's --psm argument.
type segmentationMode string

const (
	singleBlockMode segmentationMode = "6"
	sparseTextMode  segmentationMode = "11"
)

type recognizedWord struct {
	text   string
	bounds image.Rectangle
	// confidence is from 0 to 100.
	confidence float64
}

func (e Engine) runTesseract(ctx context.Context, page *image.Gray, mode segmentationMode) ([]recognizedWord, error) {
	var input, diagnostics bytes.Buffer
	if err := (&png.Encoder{CompressionLevel: png.NoCompression}).Encode(&input, page); err != nil {
		return nil, fmt.Errorf("encode page: %w", err)
	}
	command := exec.CommandContext(ctx, e.TesseractPath, "stdin", "stdout", "--dpi", "300", "--psm", string(mode), "-c", "tessedit_do_invert=0", "tsv")
	// OpenMP threads busy-wait, which slows Tesseract down on a shared machine.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	command.Stdin, command.Stderr = &input, &diagnostics
	output, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run %s: %w: %s", e.TesseractPath, err, diagnostics.String())
	}
	return parseTSV(string(output)), nil
}

// parseTSV reads the rows of words, whose last six fields are left, top, width, height, conf and text.
func parseTSV(output string) []recognizedWord {
	const fieldCount, wordLevel = 12, "5"
	var words []recognizedWord
	for line := range strings.Lines(output) {
		fields := strings.Split(strings.TrimRight(line, "\r\n"), "\t")
		if len(fields) != fieldCount || fields[0] != wordLevel || strings.TrimSpace(fields[11]) == "" {
			continue
		}
		var numbers [5]float64
		for index := range numbers {
			numbers[index], _ = strconv.ParseFloat(fields[6+index], 64) // A malformed field counts as 0.
		}
		left, top := int(numbers[0]), int(numbers[1])
		words = append(words, recognizedWord{
			text: strings.TrimSpace(fields[11]), confidence: numbers[4],
			bounds: image.Rect(left, top, left+int(numbers[2]), top+int(numbers[3])),
		})
	}
	return words
}
