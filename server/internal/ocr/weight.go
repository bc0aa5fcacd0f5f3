package ocr

import (
	"image"
	"slices"
	"strings"
	"unicode"
)

// The ratios compare a stroke width with the median of the page.
const (
	minBoldWordRatio = 1.22
	// minBoldPhraseRatio is lower, because the median of several words has less noise.
	minBoldPhraseRatio = 1.11
	// capitalStrokeRatio is how much wider the strokes of capitals are at the same weight.
	capitalStrokeRatio = 1.08
)

// findBoldWords reports for each of words whether it, or its whole phrase, has wide strokes.
func findBoldWords(words []recognizedWord, strokeRatios []float64, glyphHeight int) []bool {
	isBold := make([]bool, len(words))
	for _, phrase := range groupPhrases(words, glyphHeight) {
		ratios := make([]float64, len(phrase))
		for position, index := range phrase {
			if ratios[position] = strokeRatios[index]; !strings.ContainsFunc(words[index].text, unicode.IsLower) {
				ratios[position] /= capitalStrokeRatio
			}
		}
		slices.Sort(ratios)
		isBoldPhrase := len(phrase) > 1 && ratios[(len(ratios)-1)/2] > minBoldPhraseRatio
		for _, index := range phrase {
			isBold[index] = isBoldPhrase || strokeRatios[index] > minBoldWordRatio
		}
	}
	return isBold
}

// groupPhrases returns the indexes of each run of words that only spaces separate.
func groupPhrases(words []recognizedWord, glyphHeight int) [][]int {
	indexes := make([]int, len(words))
	for index := range indexes {
		indexes[index] = index
	}
	slices.SortStableFunc(indexes, func(a, b int) int { return words[a].bounds.Min.X - words[b].bounds.Min.X })
	var phrases [][]int
	for _, index := range indexes {
		bounds := words[index].bounds
		before := image.Rect(bounds.Min.X-glyphHeight, bounds.Min.Y, bounds.Min.X, bounds.Max.Y).Inset(1)
		phraseIndex := slices.IndexFunc(phrases, func(phrase []int) bool { return words[phrase[len(phrase)-1]].bounds.Overlaps(before) })
		if phraseIndex < 0 {
			phrases = append(phrases, []int{index})
		} else {
			phrases[phraseIndex] = append(phrases[phraseIndex], index)
		}
	}
	return phrases
}

// measureStrokeRatios returns the stroke width of each of words, divided by their median.
func measureStrokeRatios(page *image.Gray, words []recognizedWord) []float64 {
	ratios := make([]float64, len(words))
	for index, word := range words {
		ratios[index] = measureStrokeWidth(page, word.bounds)
	}
	sortedWidths := slices.Sorted(slices.Values(ratios))
	for index := range ratios {
		ratios[index] /= sortedWidths[len(words)/2]
	}
	return ratios
}

// measureStrokeWidth returns twice the ink area divided by the length of its outline.
func measureStrokeWidth(page *image.Gray, area image.Rectangle) float64 {
	area = area.Inset(-1).Intersect(page.Rect.Inset(1))
	inkCount, edgeCount := 0, 1
	for y := area.Min.Y; y < area.Max.Y; y++ {
		for offset := page.PixOffset(area.Min.X, y); offset < page.PixOffset(area.Max.X, y); offset++ {
			if isInk(page.Pix[offset]) {
				inkCount++
			}
			for _, neighbor := range [2]int{offset + 1, offset + page.Stride} {
				if isInk(page.Pix[offset]) != isInk(page.Pix[neighbor]) {
					edgeCount++
				}
			}
		}
	}
	return 2 * float64(inkCount) / float64(edgeCount)
}
