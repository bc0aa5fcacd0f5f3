package layout

import (
	"math"
	"slices"
)

const (
	// maxHalfPitchEm is less than the distance between two lines of one cell.
	maxHalfPitchEm       = 0.95
	alignmentToleranceEm = 0.3
	minTableRowCount     = 2
)

// hasExtraCell reports whether the line has a third cell besides its action and response.
func (l line) hasExtraCell() bool {
	if !l.hasResponse() {
		return false
	}
	leaderStart, leaderEnd := findLeader(l.response)
	hasSecondLeader := leaderEnd > leaderStart && leaderEnd < len(l.response)
	return hasSecondLeader || findGap(l.response) > 0 || findGap(l.action) > 0 || (l.separator == gapSeparator && findDash(l.action) > 0)
}

// markCenteredCells marks the lines of table rows whose cells may be centered vertically. Such a
// cell starts above its row's other cell, so its first line is attributed to the previous item.
func markCenteredCells(lines []line) {
	for index := 1; index < len(lines); index++ {
		switch {
		case isOffsetByHalfLine(lines[index-1], lines[index]):
			markUncertain(lines[index-1 : index+1])
		case index+1 < len(lines) && isMiddleOfCell(lines[index-1], lines[index], lines[index+1]):
			markUncertain(lines[index-1 : index+2])
		}
	}
}

// isOffsetByHalfLine matches adjacent cells whose line counts differ by an odd number.
func isOffsetByHalfLine(previous, current line) bool {
	return current.pitch < maxHalfPitchEm*min(previous.row.size(), current.row.size())
}

// isMiddleOfCell matches adjacent cells whose line counts differ by an even number: one cell of
// current continues in both previous and next, and its other cell in neither.
func isMiddleOfCell(previous, current, next line) bool {
	if !current.isTabular() || !current.hasResponse() || len(current.action) == 0 {
		return false
	}
	isInAction := func(l line) bool { return l.isLineOf(current.action) && l.row.right() < current.response.left() }
	isInResponse := func(l line) bool { return l.isLineOf(current.response) && l.row.left() > current.action.right() }
	return (isInAction(previous) && isInAction(next)) || (isInResponse(previous) && isInResponse(next))
}

// isLineOf reports whether l is a single phrase with the type and the alignment of cell.
func (l line) isLineOf(cell row) bool {
	leftOffset, rightOffset := l.row.left()-cell.left(), l.row.right()-cell.right()
	offset := min(math.Abs(leftOffset), math.Abs(rightOffset), math.Abs(leftOffset+rightOffset)/2)
	return !l.isTabular() && l.row.isBold() == cell.isBold() && offset < alignmentToleranceEm*l.column.em
}

// markUncertain marks the words, so the mark reaches the item, condition or heading that has them.
func markUncertain(lines []line) {
	for _, l := range lines {
		for index := range l.row {
			l.row[index].IsUncertain = true
		}
	}
}

// markTableItems marks the items of one section that come from a table of more than two columns.
func markTableItems(items []*itemBuilder) {
	tableRowCount := 0
	for _, item := range items {
		tableRowCount += item.tableRowCount
	}
	for _, item := range items {
		// A row with an empty cell looks like a pair, so the whole section is marked.
		isInTable := item.tableRowCount > 0 || tableRowCount >= minTableRowCount
		// A column without any step may be a table column that splitColumns separated from the others.
		hasSteps := slices.ContainsFunc(items, func(other *itemBuilder) bool {
			return other.first.column == item.first.column && (len(other.response) > 0 || other.first.hasMarker)
		})
		item.isUncertain = item.isUncertain || isInTable || !hasSteps
	}
}
