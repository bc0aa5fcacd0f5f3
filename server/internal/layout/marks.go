package layout

import "slices"

// hasExtraCell reports whether the line has a third cell besides its action and response.
func (l line) hasExtraCell() bool {
	if !l.hasResponse() {
		return false
	}
	leaderStart, leaderEnd := findLeader(l.response)
	hasSecondLeader := leaderEnd > leaderStart && leaderEnd < len(l.response)
	return hasSecondLeader || findGap(l.response) > 0 || findGap(l.action) > 0 || (l.separator == gapSeparator && findDash(l.action) > 0)
}

// markCenteredCells marks lines that may be either one table row with vertically centered cells
// or the ends of two top-aligned rows.
func markCenteredCells(lines []line) {
	for index := 1; index+1 < len(lines); index++ {
		if isMiddleOfCell(lines[index-1], lines[index], lines[index+1]) {
			markUncertain(lines[index-1].row, lines[index].row, lines[index+1].row)
		}
	}
}

// markMissingLeaders marks the lines that a gap or a dash divides where most lines have a leader.
// They are often running headers or justified text.
func markMissingLeaders(lines []line) {
	for _, l := range lines {
		if l.column.hasLeaders && l.hasGapOrDash() && !l.isNumberedTitle() {
			markUncertain(l.row)
		}
	}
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

// markUncertain marks the words, so the mark reaches the item, condition or heading that has them.
func markUncertain(rows ...row) {
	for _, r := range rows {
		for index := range r {
			r[index].IsUncertain = true
		}
	}
}

// markTableItems marks the items of one section that come from a table that findTable missed.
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
