// Package ocr reads the words of a scan or a photo with Tesseract, after it corrects perspective,
// orientation, skew and lighting.
package ocr

import (
	"context"
	"fmt"
	"image"
	"math"
	"os/exec"

	"runup/server/internal/layout"
)

const (
	// Tesseract is most accurate on letters of 20 to 30 pixels.
	targetGlyphHeight = 22
	maxSizePixels     = 3600
	minGlyphCount     = 12
	// maxGlyphCount is several dense pages. An image with more is noise or texture.
	maxGlyphCount = 40_000
	// minUprightScore is the score above which no other orientation is tried.
	minUprightScore = 0.55
)

// Engine runs the Tesseract program.
type Engine struct {
	// TesseractPath is a path, or a name to find in PATH.
	TesseractPath string
}

// Result is the text of an image.
type Result struct {
	Page layout.Page
	// QuarterTurnCount is the number of counterclockwise quarter turns that make the image upright.
	QuarterTurnCount int
}

type reading struct {
	cleaned     *image.Gray
	banners     []image.Rectangle
	words       []recognizedWord
	sparseWords []recognizedWord
	angleDeg    float64
	score       float64
}

// Recognize returns the words of source, which must be opaque. An image without text has no words.
func (e Engine) Recognize(ctx context.Context, source image.Image) (Result, error) {
	page := cropSheet(convertToGray(source))
	longerSide := max(page.Rect.Dx(), page.Rect.Dy())
	glyphs := findGlyphs(flattenBackground(page, max(2, longerSide/150)))
	if len(glyphs) < minGlyphCount || len(glyphs) > maxGlyphCount {
		return Result{}, nil
	}
	if _, err := exec.LookPath(e.TesseractPath); err != nil {
		return Result{}, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	sourceGlyphHeight := measureGlyphHeight(glyphs)
	scale := min(targetGlyphHeight/float64(sourceGlyphHeight), maxSizePixels/float64(longerSide))

	best := reading{score: -1}
	for _, angleDeg := range listOrientations(glyphs, sourceGlyphHeight) {
		current := reading{angleDeg: angleDeg}
		current.cleaned, current.banners = cleanPage(transform(page, scale, angleDeg*math.Pi/180), max(4, int(scale*float64(sourceGlyphHeight))))
		var err error
		if current.words, err = e.runTesseract(ctx, current.cleaned, singleBlockMode); err != nil {
			return Result{}, err
		}
		if current.score = scoreWords(current.words); current.score > best.score {
			best = current
		}
		if best.score > minUprightScore {
			break
		}
	}
	// Block mode keeps punctuation and short words, but merges columns whose baselines differ.
	var err error
	if best.sparseWords, err = e.runTesseract(ctx, best.cleaned, sparseTextMode); err != nil {
		return Result{}, err
	}
	return Result{Page: createPage(best), QuarterTurnCount: int(math.Round(best.angleDeg/90)) % 4}, nil
}

// listOrientations returns the four angles that make the rows level, the likeliest first.
func listOrientations(glyphs []component, glyphHeight int) []float64 {
	levelDeg, levelSharpness := estimateSkew(glyphs, glyphHeight, 0)
	sidewaysDeg, sidewaysSharpness := estimateSkew(glyphs, glyphHeight, 90)
	if sidewaysSharpness > levelSharpness {
		return []float64{sidewaysDeg + 180, sidewaysDeg, levelDeg, levelDeg + 180}
	}
	return []float64{levelDeg, levelDeg + 180, sidewaysDeg + 180, sidewaysDeg}
}

// scoreWords returns the fraction of the characters that are in confident, horizontal words.
func scoreWords(words []recognizedWord) float64 {
	confidentCount, totalCount := 0, 1
	for _, word := range words {
		totalCount += len(word.text)
		if word.confidence >= minConfidence && word.bounds.Dx() > word.bounds.Dy() {
			confidentCount += len(word.text)
		}
	}
	return float64(confidentCount) / float64(totalCount)
}
