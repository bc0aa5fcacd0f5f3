package ocr

import (
	"cmp"
	"image"
	"math"
	"slices"
	"strings"
	"unicode"

	"runup/server/internal/layout"
)

const (
	minConfidence = 80
	// minNumberConfidence is higher, because no dictionary corrects a misread digit.
	minNumberConfidence = 90
	emPerGlyphHeight    = 1.55
	unreadableText      = "[unreadable]"
)

// mergeWords keeps the best of each set of overlapping words. A whole word outranks a slightly
// more confident reading of a part of it.
func mergeWords(first, second []recognizedWord) []recognizedWord {
	computeRank := func(word recognizedWord) float64 { return word.confidence + 15*math.Log2(float64(word.bounds.Dx()+1)) }
	candidates := slices.Concat(first, second)
	slices.SortStableFunc(candidates, func(a, b recognizedWord) int { return cmp.Compare(computeRank(b), computeRank(a)) })
	var accepted []recognizedWord
	for _, candidate := range candidates {
		if !slices.ContainsFunc(accepted, candidate.overlaps) {
			accepted = append(accepted, candidate)
		}
	}
	return accepted
}

func (w recognizedWord) overlaps(other recognizedWord) bool {
	shared := w.bounds.Intersect(other.bounds)
	return shared.Dx()*4 > min(w.bounds.Dx(), other.bounds.Dx()) && shared.Dy()*2 > min(w.bounds.Dy(), other.bounds.Dy())
}

func createPage(source reading) layout.Page {
	glyphs := findGlyphs(source.cleaned)
	if len(glyphs) == 0 {
		return layout.Page{}
	}
	glyphHeight := measureGlyphHeight(glyphs)
	components := findComponents(source.cleaned, isInk)
	prepareWords := func(words []recognizedWord) []recognizedWord {
		words = distrustOverwideWords(tightenBounds(words, components, glyphHeight), glyphHeight)
		return slices.DeleteFunc(words, func(word recognizedWord) bool { return isNoise(word, glyphHeight) })
	}
	words := mergeWords(prepareWords(source.words), prepareWords(source.sparseWords))
	words = trimRepeatedDashes(append(words, findUnreadMarks(words, components, glyphHeight)...), glyphHeight)

	isBold := findBoldWords(words, measureStrokeRatios(source.cleaned, words), glyphHeight)
	var page layout.Page
	for index, word := range words {
		threshold := float64(minConfidence)
		if strings.ContainsFunc(word.text, unicode.IsDigit) {
			threshold = minNumberConfidence
		}
		page.Words = append(page.Words, layout.Word{
			Text: correctSpelling(word.text), Left: float64(word.bounds.Min.X), Right: float64(word.bounds.Max.X),
			CenterY: float64(word.bounds.Min.Y+word.bounds.Max.Y) / 2, Size: emPerGlyphHeight * float64(glyphHeight),
			IsBold:      isBold[index] || slices.ContainsFunc(source.banners, word.bounds.Overlaps),
			IsUncertain: word.confidence < threshold,
		})
	}
	return page
}

// tightenBounds fits each word to its ink. Tesseract's boxes often include neighboring space,
// or an adjacent dash or rule, which it removes from the text too.
func tightenBounds(words []recognizedWord, components []component, glyphHeight int) []recognizedWord {
	for index, word := range words {
		words[index].text = strings.Trim(word.text, "—_|")
		isTrimmed := words[index].text != word.text
		var bounds image.Rectangle
		for _, ink := range components {
			if ink.area > 4 && (!isTrimmed || ink.bounds.Dy() > glyphHeight/3) && ink.center().In(word.bounds) {
				bounds = bounds.Union(ink.bounds)
			}
		}
		if !bounds.Empty() {
			words[index].bounds = bounds.Intersect(word.bounds)
		}
	}
	return words
}

// distrustOverwideWords sets the confidence to 0 where a word's bounds are too wide for its text.
// Tesseract can return "valve" with the bounds of "valve - OFF", which would hide the response.
func distrustOverwideWords(words []recognizedWord, glyphHeight int) []recognizedWord {
	const maxLowerCaseWidthEm, maxOtherWidthEm, toleranceEm = 0.62, 0.85, 0.6
	for index, word := range words {
		maxWidthEm := toleranceEm
		for _, character := range word.text {
			if unicode.IsLower(character) {
				maxWidthEm += maxLowerCaseWidthEm
			} else {
				maxWidthEm += maxOtherWidthEm
			}
		}
		em := max(emPerGlyphHeight*float64(glyphHeight), float64(word.bounds.Dy()))
		// Tesseract does not return every dot of a leader.
		if float64(word.bounds.Dx()) > maxWidthEm*em && !strings.Contains(word.text, "..") {
			words[index].confidence = 0
		}
	}
	return words
}

// isNoise matches specks and the remains of rules. findUnreadMarks restores real dashes.
func isNoise(word recognizedWord, glyphHeight int) bool {
	return strings.Trim(word.text, "|_-–—~=.,:;'‘’`\"“”") == "" || word.bounds.Dy() < glyphHeight/2
}

// findUnreadMarks returns a word for each dash and each run of letters that no word covers, so
// that text which Tesseract skips still reaches the user.
func findUnreadMarks(words []recognizedWord, components []component, glyphHeight int) []recognizedWord {
	components = slices.Clone(components)
	slices.SortFunc(components, func(a, b component) int { return a.bounds.Min.X - b.bounds.Min.X })
	var marks, runs []recognizedWord
	for _, ink := range components {
		if slices.ContainsFunc(words, func(word recognizedWord) bool { return ink.center().In(word.bounds.Inset(-2)) }) {
			continue
		}
		width, height := ink.bounds.Dx(), ink.bounds.Dy()
		followsWord := slices.ContainsFunc(words, func(word recognizedWord) bool {
			return ink.center().In(image.Rect(word.bounds.Max.X, word.bounds.Min.Y+2, word.bounds.Max.X+2*glyphHeight, word.bounds.Max.Y-2))
		})
		switch {
		case followsWord && height <= glyphHeight/3 && width*2 >= 3*height && width > glyphHeight/4 && width < 2*glyphHeight:
			marks = append(marks, recognizedWord{text: "-", bounds: ink.bounds, confidence: 100})
		case followsWord && height >= glyphHeight/2 && height < 2*glyphHeight && width >= glyphHeight/2 && width < 3*glyphHeight/2:
			// A lone sign inside a line, such as "≥", changes its meaning.
			marks = append(marks, recognizedWord{text: unreadableText, bounds: ink.bounds})
		case height > glyphHeight*2/3 && height < 2*glyphHeight && width > glyphHeight/3 && width < 3*glyphHeight:
			index := slices.IndexFunc(runs, func(run recognizedWord) bool {
				return ink.center().In(run.bounds.Add(image.Pt(3*glyphHeight/2, 0)).Union(run.bounds))
			})
			if index < 0 {
				runs = append(runs, recognizedWord{text: unreadableText, bounds: ink.bounds})
			} else {
				runs[index].bounds = runs[index].bounds.Union(ink.bounds)
			}
		}
	}
	return append(marks, slices.DeleteFunc(runs, func(run recognizedWord) bool { return run.bounds.Dx() < 3*glyphHeight/2 })...)
}

// trimRepeatedDashes removes a dash from the text of a word whose bounds exclude it, where
// findUnreadMarks has made that dash a word of its own.
func trimRepeatedDashes(words []recognizedWord, glyphHeight int) []recognizedWord {
	shift := image.Pt(glyphHeight, 0)
	for _, dash := range slices.DeleteFunc(slices.Clone(words), func(word recognizedWord) bool { return word.text != "-" }) {
		for index, word := range words {
			if word.text != "-" && dash.bounds.Add(shift).Overlaps(word.bounds) {
				words[index].text = strings.TrimPrefix(word.text, "-")
			}
		}
	}
	return words
}
