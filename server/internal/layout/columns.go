package layout

import (
	"math"
	"slices"
)

const (
	minAlignedPhraseCount = 3
	minProseWordCount     = 6
	// minDashStepCount shows a column of steps, even if most of its steps have no response.
	minDashStepCount = 5
	// spanOverlapEm separates a heading that spans a gutter from a line that overflows into it.
	spanOverlapEm = 1.5
)

// gutter is the white space between two columns of items.
type gutter struct {
	x             float64
	crossingCount int
	// gridRows are the rows that could also be read across the gutter, as a table.
	gridRows []row
}

// splitColumns returns the page's blocks of rows in reading order. It cuts recursively at the
// gutter that the fewest phrases cross, and above and below each phrase that spans that gutter.
func splitColumns(words []Word) [][]row {
	rows := groupRows(words)
	if len(rows) == 0 {
		return nil
	}
	phrases, em := listPhrases(rows), row(words).size()
	gutters := findGutters(phrases, em)
	if len(gutters) == 0 {
		return [][]row{rows}
	}
	// Of equal gutters the last is the surest, because only one column lies to its right.
	slices.Reverse(gutters)
	chosen := slices.MinFunc(gutters, func(a, b gutter) int { return a.crossingCount - b.crossingCount })
	gutterX := chosen.x
	if start := findBandStart(rows, gutterX, em); start > 0 {
		return slices.Concat(splitColumns(slices.Concat(rows[:start]...)), splitColumns(slices.Concat(rows[start:]...)))
	}
	markUncertain(filter(rows, func(r row) bool { return findRowBeside(chosen.gridRows, r) != nil })...)

	var blocks [][]row
	var leftWords, rightWords []Word
	flushBand := func() {
		if len(leftWords) < len(words) && len(rightWords) < len(words) {
			blocks = slices.Concat(blocks, splitColumns(leftWords), splitColumns(rightWords))
		} else {
			blocks = append(blocks, rows)
		}
		leftWords, rightWords = nil, nil
	}
	for _, r := range rows {
		rowPhrases := r.splitPhrases()
		if slices.ContainsFunc(rowPhrases, func(phrase row) bool { return spansGutter(phrase, gutterX) }) {
			flushBand()
			blocks = append(blocks, []row{r})
			continue
		}
		for _, phrase := range rowPhrases {
			if phrase.left()+phrase.right() < 2*gutterX {
				leftWords = append(leftWords, phrase...)
			} else {
				rightWords = append(rightWords, phrase...)
			}
		}
	}
	flushBand()
	return blocks
}

// findGutters returns the gutters from left to right. The space between actions and their
// responses is as empty as a gutter, so a gutter also needs complete items on both sides.
func findGutters(phrases []row, em float64) []gutter {
	var gutters []gutter
	previousX := math.Inf(-1)
	for _, edgeX := range findLeftEdges(phrases, em) {
		x := findEmptiestX(phrases, edgeX, em)
		leftRows := selectRows(phrases, previousX, x)
		rightRows := selectRows(phrases, x, math.Inf(1))
		crossingCount := countCrossings(phrases, x)
		if len(leftRows) < 2 || crossingCount > max(2, min(len(leftRows), len(rightRows))/4) {
			continue
		}
		isProse := computeMedian(leftRows, func(r row) float64 { return float64(len(r)) }) >= minProseWordCount
		startsList := count(rightRows, func(r row) bool { return hasMarker(r) && r.left() < edgeX+2*em })*2 > len(rightRows)
		if !startsList && !hasItems(rightRows) {
			continue
		}
		if !startsList && !isProse && !hasItems(leftRows) {
			// The previous gutter cuts a few cells off a table if little text lies between the two.
			if last := len(gutters) - 1; last >= 0 && crossingCount < gutters[last].crossingCount && len(leftRows)*2 < len(rightRows) {
				gutters[last], previousX = gutter{x: x, crossingCount: crossingCount}, x
			}
			continue
		}
		if gridRows := listGridRows(leftRows, rightRows, edgeX, em); !isTableGrid(leftRows, gridRows) {
			gutters = append(gutters, gutter{x: x, crossingCount: crossingCount, gridRows: gridRows})
			previousX = x
		}
	}
	return gutters
}

// findLeftEdges returns, in ascending order, each x at which several phrases start.
func findLeftEdges(phrases []row, em float64) []float64 {
	starts := make([]float64, len(phrases))
	for index, phrase := range phrases {
		starts[index] = phrase.left()
	}
	slices.Sort(starts)
	var edges []float64
	for index := 0; index+minAlignedPhraseCount <= len(starts); index++ {
		isAligned := starts[index+minAlignedPhraseCount-1]-starts[index] < 0.5*em
		if isAligned && (len(edges) == 0 || starts[index]-edges[len(edges)-1] > 0.5*em) {
			edges = append(edges, starts[index])
		}
	}
	return edges
}

// findEmptiestX searches leftward from edgeX, past outdented headings, up to the previous column.
func findEmptiestX(phrases []row, edgeX, em float64) float64 {
	bestX := edgeX - 0.1*em
	bestCount := countCrossings(phrases, bestX)
	for x := bestX; x > edgeX-3*em; x -= 0.2 * em {
		crossingCount := countCrossings(phrases, x)
		if crossingCount > bestCount+1 {
			break
		}
		if crossingCount < bestCount {
			bestX, bestCount = x, crossingCount
		}
	}
	return bestX
}

func countCrossings(phrases []row, x float64) int {
	return count(phrases, func(phrase row) bool { return phrase.left() < x && phrase.right() > x })
}

func spansGutter(phrase row, gutterX float64) bool {
	overlap := spanOverlapEm * phrase.size()
	return phrase.left() < gutterX-overlap && phrase.right() > gutterX+overlap
}

func selectRows(phrases []row, minX, maxX float64) []row {
	return groupRows(slices.Concat(filter(phrases, func(phrase row) bool { return phrase.left() >= minX && phrase.right() <= maxX })...))
}

func hasItems(rows []row) bool {
	pairCount := count(rows, func(r row) bool {
		parts := splitRow(r)
		return len(parts.response) > 0 || (findCaseChange(parts.action) > 0 && len(r) > 3)
	})
	// The lines of vertically centered cells alternate, and make one row together.
	rowCount := len(rows)
	for index := 1; index < len(rows); index++ {
		if isOffsetByHalfLine(rows[index-1], rows[index]) {
			rowCount--
		}
	}
	dashCount := count(rows, func(r row) bool { return splitRow(r).separator == dashSeparator })
	return (pairCount >= 2 && pairCount*4 >= rowCount) || dashCount >= minDashStepCount
}
