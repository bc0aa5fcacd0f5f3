package layout

import (
	"regexp"
	"slices"
	"strings"
)

const (
	marginGapEm       = 1.7
	maxMarginRowCount = 3
)

var (
	digitsPattern = regexp.MustCompile(`\d+`)
	// metadataPattern matches a page number, a revision or a US registration.
	metadataPattern = regexp.MustCompile(`(?i)^(page \d+.*|.*\bpage \d+ ?(/|of) ?\d+|.*\brev\.? \d.*|\d+ of \d+|(rev|revision|version)\b.*\d.*|N\d[0-9A-Z]{1,4})$`)
)

// pageParts separates a page's running headers and footers from its body.
type pageParts struct {
	body    []Word
	margins []string
}

// splitMargins finds the phrases of each page's first and last rows that are not checklist text.
func splitMargins(pages []Page) []pageParts {
	rowsByPage := make([][]row, len(pages))
	pageCountByKey := map[string]int{}
	for pageIndex, page := range pages {
		rowsByPage[pageIndex] = groupRows(removeFrameEdges(tokenizeWords(page.Words)))
	}
	for _, rows := range rowsByPage {
		keys := map[string]bool{}
		for rowIndex, r := range rows {
			if rowIndex == 0 || rowIndex == len(rows)-1 {
				for _, phrase := range r.splitPhrases() {
					keys[createRepeatKey(phrase)] = true
				}
			}
		}
		for key := range keys {
			pageCountByKey[key]++
		}
	}

	parts := make([]pageParts, len(pages))
	for pageIndex, rows := range rowsByPage {
		for rowIndex, r := range rows {
			if isInRunningBlock(rowIndex, rows, rowsByPage) {
				for _, phrase := range r.splitPhrases() {
					parts[pageIndex].margins = append(parts[pageIndex].margins, phrase.text())
				}
				continue
			}
			isFirst, isLast := rowIndex == 0, rowIndex == len(rows)-1
			if len(rows) < 3 || (!isFirst && !isLast) {
				parts[pageIndex].body = append(parts[pageIndex].body, r...)
				continue
			}
			gapEm := (rows[1].centerY() - r.centerY()) / r.size()
			if isLast {
				gapEm = (r.centerY() - rows[rowIndex-1].centerY()) / r.size()
			}
			phrases := r.splitPhrases()
			hasMetadata := slices.ContainsFunc(phrases, func(phrase row) bool { return metadataPattern.MatchString(phrase.text()) })
			isDetached := gapEm > max(marginGapEm, 1.3*computeRowPitch(rows)/r.size()) && (!looksLikeStep(r) || metadataPattern.MatchString(phrases[0].text()))
			isRepeated := func(phrase row) bool {
				pageCount := pageCountByKey[createRepeatKey(phrase)]
				return pageCount >= 3 && pageCount*3 >= len(pages)
			}
			// Three repeated phrases are a header or a footer, whereas two may be a step.
			isRunningRow := count(phrases, isRepeated) >= 3
			for _, phrase := range phrases {
				pageCount := pageCountByKey[createRepeatKey(phrase)]
				isRunning := isRepeated(phrase) && (isRunningRow || (len(phrase) > 2 && !looksLikeStep(phrase)))
				if isRunning || metadataPattern.MatchString(phrase.text()) || (isDetached && (pageCount >= 2 || hasMetadata || (isLast && gapEm > 2*marginGapEm))) {
					parts[pageIndex].margins = append(parts[pageIndex].margins, phrase.text())
				} else {
					parts[pageIndex].body = append(parts[pageIndex].body, phrase...)
				}
			}
		}
	}
	return parts
}

// isInRunningBlock reports whether rows[index] and the rows between it and the top or bottom edge
// are a header or footer, which may have several lines.
func isInRunningBlock(index int, rows []row, rowsByPage [][]row) bool {
	isPageText := func(r row) bool { return !isRepeatedAtSameY(r, rowsByPage) }
	return (index < maxMarginRowCount && !slices.ContainsFunc(rows[:index+1], isPageText)) ||
		(index >= len(rows)-maxMarginRowCount && !slices.ContainsFunc(rows[index:], isPageText))
}

// isRepeatedAtSameY reports whether r is no step and most pages have its words at its height.
// The order of the words is ignored, because odd and even pages mirror them.
func isRepeatedAtSameY(r row, rowsByPage [][]row) bool {
	if hasMarker(r) || splitRow(r).separator == leaderSeparator || vocabularyPattern.MatchString(r.text()) {
		return false
	}
	listSortedWords := func(words row) []string { return slices.Sorted(strings.FieldsSeq(createRepeatKey(words))) }
	words := listSortedWords(r)
	pageCount := count(rowsByPage, func(rows []row) bool { return slices.Equal(listSortedWords(findRowBeside(rows, r)), words) })
	return pageCount >= 3 && pageCount*3 > len(rowsByPage)*2
}

func computeRowPitch(rows []row) float64 {
	pitches := make([]float64, len(rows)-1)
	for index := range pitches {
		pitches[index] = rows[index+1].centerY() - rows[index].centerY()
	}
	return computeMedian(pitches, func(pitch float64) float64 { return pitch })
}

func createRepeatKey(phrase row) string {
	return digitsPattern.ReplaceAllString(strings.ToLower(phrase.text()), "0")
}

// looksLikeStep keeps a step that happens to start or end several pages out of the margins.
func looksLikeStep(r row) bool {
	line := splitRow(r)
	hasCapitalResponse := slices.ContainsFunc(line.response[:min(1, len(line.response))], func(w Word) bool {
		return isUpperCase(w.Text) && !digitsPattern.MatchString(w.Text)
	})
	return line.hasMarker || line.separator == leaderSeparator || hasCapitalResponse
}
