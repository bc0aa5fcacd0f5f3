package layout

import (
	"math"
	"slices"
	"unicode"
)

// listGridRows returns the rows that start at edgeX if they may be the later columns of a table:
// they have no heading or list marker of their own, and they share their baselines with leftRows.
func listGridRows(leftRows, rightRows []row, edgeX, em float64) []row {
	rows := filter(rightRows, func(r row) bool { return r.left() < edgeX+2*em })
	isHeading := func(r row) bool { return len(r.splitPhrases()) == 1 && (r.isBold() || r.size() > headingSizeRatio*em) }
	isCells := func(r row) bool {
		left := findRowBeside(leftRows, r)
		return left != nil && splitRow(left).separator == gapSeparator && splitRow(r).separator == gapSeparator && !hasMarker(r)
	}
	if slices.ContainsFunc(rightRows, isHeading) || count(rows, isCells)*2 <= len(rows) {
		return nil
	}
	return rows
}

// isTableGrid reports whether gridRows are table columns rather than steps: a header row spans
// both sides, or their first cells are numbers, or their last cells are neither responses nor numbers.
func isTableGrid(leftRows, gridRows []row) bool {
	if len(gridRows) < 2 {
		return false
	}
	header, leftHeader := gridRows[0], findRowBeside(leftRows, gridRows[0])
	hasHeader := header.isBold() && leftHeader.isBold() && !gridRows[1].isBold() && header.text() != leftHeader.text()
	stepCount := count(gridRows, func(r row) bool {
		response := splitRow(r).response
		return unicode.IsLetter(getFirstRune(r.text())) && (looksLikeResponse(response) || hasDigit(response))
	})
	return hasHeader || stepCount*2 < len(gridRows)
}

// findRowBeside returns the element of rows on the baseline of target, or nil.
func findRowBeside(rows []row, target row) row {
	index := slices.IndexFunc(rows, func(r row) bool { return math.Abs(r.centerY()-target.centerY()) < rowToleranceEm*target.size() })
	if index < 0 {
		return nil
	}
	return rows[index]
}
