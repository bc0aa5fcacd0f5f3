package layout

import (
	"math"
	"slices"
)

const (
	minBandGapEm = 1.8
	// columnEndGapEm is more than the space between two sections of a column.
	columnEndGapEm = 6
	// minEdgeShiftEm is more than the indent of a column's text under its heading.
	minEdgeShiftEm = 1.2
)

// findBandStart returns the index of the row at which the columns beside gutterX end and another
// arrangement starts, such as a table of the full width, or 0 if there is none.
func findBandStart(rows []row, gutterX, em float64) int {
	starts := []int{0}
	for index := 1; index < len(rows); index++ {
		first := rows[index].splitPhrases()[0]
		isHeading := first.left() < gutterX && (first.isBold() || first.size() > headingSizeRatio*em)
		if isHeading && rows[index].centerY()-rows[index-1].centerY() > minBandGapEm*em {
			starts = append(starts, index)
		}
	}
	starts = append(starts, len(rows))
	for index := 1; index+1 < len(starts); index++ {
		start := starts[index]
		edgeAbove, edgeBelow := findFirstEdge(rows[:start], gutterX, em), findFirstEdge(rows[start:starts[index+1]], gutterX, em)
		if math.IsNaN(edgeAbove) {
			continue
		}
		if rows[start].centerY()-rows[start-1].centerY() > columnEndGapEm*em || (math.Abs(edgeAbove-edgeBelow) > minEdgeShiftEm*em && !hasEdge(rows[:start], edgeBelow, em)) {
			return start
		}
	}
	return 0
}

// findFirstEdge returns the first x right of minX at which several phrases start, or NaN.
func findFirstEdge(rows []row, minX, em float64) float64 {
	edges := findLeftEdges(filter(listPhrases(rows), func(phrase row) bool { return phrase.left() > minX }), em)
	if len(edges) == 0 {
		return math.NaN()
	}
	return edges[0]
}

// hasEdge reports whether x is where the items of a column start in rows, also a later column.
func hasEdge(rows []row, x, em float64) bool {
	phrases := listPhrases(rows)
	return slices.ContainsFunc(findGutters(phrases, em), func(g gutter) bool {
		return math.Abs(findFirstEdge(rows, g.x, em)-x) < minEdgeShiftEm*em
	})
}

func listPhrases(rows []row) []row {
	var phrases []row
	for _, r := range rows {
		phrases = append(phrases, r.splitPhrases()...)
	}
	return phrases
}
