package layout

import (
	"cmp"
	"math"
	"slices"
)

const (
	// maxHalfPitchEm is less than the distance between two lines of one cell.
	maxHalfPitchEm       = 0.95
	alignmentToleranceEm = 0.3
	// minPaddingRatio is the least ratio of the pitch between table rows to the pitch inside a cell.
	minPaddingRatio = 1.13
	// minClearPaddingRatio applies where nothing but the pitch shows that lines share a cell.
	minClearPaddingRatio = 1.25
)

// interval is a range of x coordinates.
type interval struct{ left, right float64 }

// cell is the lines of one table cell, from top to bottom.
type cell []row

func (c cell) words() row { return slices.Concat(c...) }

// findCellColumns returns the x ranges that vertical white space separates in lines, from left
// to right. A range with only dashes is a separator and not a column.
func findCellColumns(lines []line) []interval {
	var phrases []row
	for _, l := range lines {
		phrases = append(phrases, l.listCellWords().splitPhrases()...)
	}
	slices.SortFunc(phrases, func(a, b row) int { return cmp.Compare(a.left(), b.left()) })
	var columns []interval
	for _, phrase := range phrases {
		if last := len(columns) - 1; last >= 0 && phrase.left() <= columns[last].right {
			columns[last].right = max(columns[last].right, phrase.right())
		} else {
			columns = append(columns, interval{left: phrase.left(), right: phrase.right()})
		}
	}
	words := slices.Concat(phrases...)
	return filter(columns, func(column interval) bool {
		return slices.ContainsFunc(words, func(w Word) bool { return column.contains(w) && !dashPattern.MatchString(w.Text) })
	})
}

func (i interval) contains(word Word) bool { return word.Left >= i.left && word.Left <= i.right }

// listCellWords returns the words of l without its list marker and leaders.
func (l line) listCellWords() row {
	words := l.row
	if l.hasMarker {
		words = words[1:]
	}
	return filter(words, func(w Word) bool { return !dotsPattern.MatchString(w.Text) && !checkboxPattern.MatchString(w.Text) })
}

// splitCells returns one cell of lines for each of columns.
func splitCells(lines []line, columns []interval) []cell {
	cells := make([]cell, len(columns))
	for index, column := range columns {
		var words row
		for _, l := range lines {
			words = append(words, filter(l.listCellWords(), column.contains)...)
		}
		cells[index] = groupRows(words)
	}
	return cells
}

// groupCenteredLines partitions lines. A group of several lines is a table row whose cells are
// centered vertically, so that one cell starts above the other.
func groupCenteredLines(lines []line) [][]line {
	hasCenteredCells := false
	for index := 1; index < len(lines); index++ {
		hasCenteredCells = hasCenteredCells || isOffsetByHalfLine(lines[index-1].row, lines[index].row)
	}
	var groups [][]line
	for start := 0; start < len(lines); {
		end := start + 1
		for end < len(lines) && isOffsetByHalfLine(lines[end-1].row, lines[end].row) {
			end++
		}
		for start > 0 && end < len(lines) && len(groups[len(groups)-1]) == 1 && isExtendedCell(lines[start-1:end+1], hasCenteredCells) {
			groups, start, end = groups[:len(groups)-1], start-1, end+1
		}
		groups, start = append(groups, lines[start:end]), end
	}
	return groups
}

// isOffsetByHalfLine matches adjacent cells whose line counts differ by an odd number.
func isOffsetByHalfLine(previous, current row) bool {
	isOverlapping := slices.ContainsFunc(previous, func(a Word) bool {
		return slices.ContainsFunc(current, func(b Word) bool { return a.Left < b.Right && b.Left < a.Right })
	})
	return !isOverlapping && current.centerY()-previous.centerY() < maxHalfPitchEm*min(previous.size(), current.size())
}

// isExtendedCell reports whether the first and last of lines extend one cell of the lines between
// them. Unless hasCenteredCells, the first line must be set off from the row above or run on.
func isExtendedCell(lines []line, hasCenteredCells bool) bool {
	first, last, inner := lines[0], lines[len(lines)-1], lines[1:len(lines)-1]
	columns := findCellColumns(lines)
	if len(columns) < 2 || first.hasResponse() || last.hasResponse() || last.hasMarker || math.Abs(inner[0].pitch-last.pitch) > 0.15*last.column.em {
		return false
	}
	index := slices.IndexFunc(columns, func(column interval) bool { return column.contains(first.row[len(first.row)-1]) })
	if index < 0 {
		return false
	}
	innerWords := splitCells(inner, columns)[index]
	if len(innerWords) == 0 || !first.isLineOf(innerWords[0]) || !last.isLineOf(innerWords[len(innerWords)-1]) {
		return false
	}
	isPadded := first.pitch > minClearPaddingRatio*last.pitch
	return hasCenteredCells || isPadded || unfinishedPattern.MatchString(first.row.text()) || startsLowerCase(innerWords[0].text())
}

// isLineOf reports whether l is a single phrase with the type and the alignment of cellLine.
func (l line) isLineOf(cellLine row) bool {
	leftOffset, rightOffset := l.row.left()-cellLine.left(), l.row.right()-cellLine.right()
	offset := min(math.Abs(leftOffset), math.Abs(rightOffset), math.Abs(leftOffset+rightOffset)/2)
	return !l.isTabular() && l.row.isBold() == cellLine.isBold() && offset < alignmentToleranceEm*l.column.em
}
