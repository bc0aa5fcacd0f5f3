package layout

import (
	"slices"
	"strings"
)

const (
	minTableColumnCount = 3
	minTableRowCount    = 2
	maxTablePitchEm     = 3.5
	maxLoneCellPitchEm  = 2
	maxCellPitchEm      = 1.35
	maxActionLineCount  = 3
	// maxTableLineCount is more than a printed page holds. It bounds the cost of findTable.
	maxTableLineCount = 100
)

// mergeTableRows replaces the lines of each table row in one column with a single line.
func mergeTableRows(lines []line, body bodyStyle) []line {
	var merged []line
	groups := groupBottomAlignedLines(groupCenteredLines(lines))
	for start := 0; start < len(groups); {
		end := start + 1
		for end < len(groups) && !isTableBoundary(groups, end-1, body) && !isTableBoundary(groups, end, body) {
			end++
		}
		merged, start = append(merged, mergeSectionRows(groups[start:end])...), end
	}
	return merged
}

// isTableBoundary reports whether groups[index] is a heading, and not a wrapped bold cell.
func isTableBoundary(groups [][]line, index int, body bodyStyle) bool {
	l := groups[index][0]
	if len(groups[index]) > 1 {
		return false
	}
	var next *line
	if index+1 < len(groups) {
		next = &groups[index+1][0]
	}
	isWrap := index > 0 && l.pitch < maxCellPitchEm*l.row.size() && groups[index-1][0].isTabular() && groups[index-1][0].action.isBold()
	return l.isHeading(next, body) && !isWrap
}

// mergeSectionRows converts the tables and the centered rows among groups, which have no heading.
func mergeSectionRows(groups [][]line) []line {
	if start, end := findTable(groups); end > start {
		return slices.Concat(mergeSectionRows(groups[:start]), convertTable(groups[start:end]), mergeSectionRows(groups[end:]))
	}
	var merged []line
	for _, group := range groups {
		if columns := findCellColumns(group); len(group) > 1 && len(columns) > 1 {
			merged = append(merged, createTableLine(group[0], splitCells(group, columns), nil))
		} else {
			merged = append(merged, group...)
		}
	}
	return merged
}

// findTable returns the index range of the first table in groups, which is empty without one.
func findTable(groups [][]line) (start, end int) {
	countColumns := func(start, end int) int { return len(findCellColumns(slices.Concat(groups[start:end]...))) }
	isNear := func(index int) bool {
		l := groups[index][0]
		pitchEm := l.pitch / l.column.em
		return pitchEm < maxLoneCellPitchEm || (pitchEm < maxTablePitchEm && (l.isTabular() || len(groups[index]) > 1))
	}
	for seed := 0; seed+minTableRowCount <= len(groups); seed++ {
		start, end = seed, seed+minTableRowCount
		columnCount := countColumns(start, end)
		if countColumns(seed, seed+1) < 2 || (columnCount < minTableColumnCount && !isHeaderOfText(groups[seed:])) {
			continue
		}
		minColumnCount := max(2, columnCount)
		for end < min(len(groups), seed+maxTableLineCount) && isNear(end) && countColumns(start, end+1) >= minColumnCount {
			end++
		}
		for columnCount >= minTableColumnCount && start > max(0, seed-maxTableLineCount) && isNear(start) && countColumns(start-1, end) >= minColumnCount {
			start--
		}
		columns := findCellColumns(slices.Concat(groups[start:end]...))
		fullRowCount := count(groups[start:end], func(group []line) bool {
			return count(splitCells(group, columns), hasText) >= min(minTableColumnCount, minColumnCount)
		})
		if fullRowCount >= minTableRowCount {
			return start, end
		}
	}
	return 0, 0
}

// isHeaderOfText reports whether groups start with the bold header of two columns that are not steps.
func isHeaderOfText(groups [][]line) bool {
	header, pairs := groups[0][0], filter(slices.Concat(groups[1:]...), line.isTabular)
	return header.separator == gapSeparator && header.row.isBold() && !groups[1][0].row.isBold() && len(pairs) >= minTableRowCount &&
		count(pairs, func(l line) bool { return looksLikeResponse(l.response) || hasDigit(l.response) })*2 < len(pairs)
}

// convertTable returns one line for each row of a table. The header of the first column becomes a condition.
func convertTable(groups [][]line) []line {
	columns := findCellColumns(slices.Concat(groups...))
	tableRows := groupPaddedRows(groups, columns)
	if tableRows == nil {
		tableRows = groupRowsByText(groups, columns)
	}
	var lines []line
	var headers []cell
	var action cell
	for index, tableRow := range tableRows {
		cells := splitCells(tableRow, columns)
		if index > 0 || !isHeaderRow(cells, tableRows[1:], columns) {
			// An empty first cell is merged with the one above it.
			if hasText(cells[0]) {
				action = cells[0]
			}
			cells[0] = action
			lines = append(lines, createTableLine(tableRow[0], cells, headers))
			continue
		}
		if headers = cells; hasText(cells[0]) {
			lines = append(lines, createTableLine(tableRow[0], []cell{{appendPunctuation(cells[0].words(), ":")}}, nil))
		}
	}
	return lines
}

// groupPaddedRows cuts groups where the pitch exceeds that inside a cell. It returns nil if the
// parts are not plausible as rows, as in a table without padding.
func groupPaddedRows(groups [][]line, columns []interval) [][]line {
	cellPitch := maxCellPitchEm * groups[0][0].row.size()
	for _, group := range groups[1:] {
		cellPitch = min(cellPitch, group[0].pitch)
	}
	tableRows := mergeGroups(groups, func(_, group []line) bool { return group[0].pitch <= minPaddingRatio*cellPitch })
	isImplausible := func(tableRow []line) bool {
		cells := splitCells(tableRow, columns)
		return len(cells[0]) > maxActionLineCount || (!hasText(cells[0]) && count(cells, hasText) < 2)
	}
	if len(tableRows) <= minTableRowCount || slices.ContainsFunc(tableRows[1:], isImplausible) {
		return nil
	}
	return tableRows
}

// groupRowsByText starts a row at each first cell that does not continue the text above it.
func groupRowsByText(groups [][]line, columns []interval) [][]line {
	return mergeGroups(groups, func(tableRow, group []line) bool {
		previous, text := splitCells(tableRow, columns)[0].words().text(), splitCells(group, columns)[0].words().text()
		isRunOn := (startsLowerCase(text) && !startsLowerCase(previous)) || strings.HasPrefix(text, "(") || unfinishedPattern.MatchString(previous)
		return !group[0].hasMarker && (text == "" || isRunOn)
	})
}

func mergeGroups(groups [][]line, isSameRow func(tableRow, group []line) bool) [][]line {
	var tableRows [][]line
	for _, group := range groups {
		if last := len(tableRows) - 1; last >= 0 && isSameRow(tableRows[last], group) {
			tableRows[last] = slices.Concat(tableRows[last], group)
		} else {
			tableRows = append(tableRows, group)
		}
	}
	return tableRows
}

func hasText(c cell) bool { return len(c) > 0 }
