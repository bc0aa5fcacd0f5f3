package layout

import "slices"

// groupBottomAlignedLines joins the upper lines of a cell with the table row on whose baseline the
// cell ends. Such lines are nearer to that row than to the row above them.
func groupBottomAlignedLines(groups [][]line) [][]line {
	var merged [][]line
	for index := 0; index < len(groups); index++ {
		group := groups[index]
		if start := findCellTop(merged, group); start < len(merged) && !continuesBelow(groups[index:]) {
			maxPitch := minPaddingRatio * group[0].pitch
			merged, group = merged[:start], append(slices.Concat(merged[start:]...), group...)
			for ; index+1 < len(groups) && groups[index+1][0].pitch < maxPitch && groups[index+1][0].isTabular(); index++ {
				group = append(group, groups[index+1]...)
			}
		}
		merged = append(merged, group)
	}
	return merged
}

// findCellTop returns the index of the first of groups that belongs to tableRow, or len(groups).
func findCellTop(groups [][]line, tableRow []line) int {
	last := tableRow[0]
	if len(tableRow) > 1 || last.separator != gapSeparator || !last.hasResponse() || last.hasMarker || !last.isTight(minPaddingRatio) {
		return len(groups)
	}
	for index := len(groups) - 1; index >= 0 && len(groups[index]) == 1; index-- {
		l := groups[index][0]
		isInResponse := l.isLineOf(last.response) && l.row.left() > last.action.right()
		isInAction := l.isLineOf(last.action) && l.row.right() < last.response.left() &&
			startsLowerCase(last.action.text()) && !startsLowerCase(l.row.text())
		if !isInResponse && !isInAction {
			break
		}
		if l.pitch > minPaddingRatio*last.pitch {
			return index
		}
	}
	return len(groups)
}

// continuesBelow reports whether one cell of the first group wraps downward, as at a top alignment.
func continuesBelow(groups [][]line) bool {
	return len(groups) > 1 && !groups[1][0].isTabular() && groups[1][0].pitch < minPaddingRatio*groups[0][0].pitch
}
