package layout

import (
	"slices"
	"strings"
	"unicode"
)

// isHeaderRow reports whether cells name the columns of bodyRows. A header is bold, has no first
// cell, or is the only row without numbers. Each of its cells must have a value below it.
func isHeaderRow(cells []cell, bodyRows [][]line, columns []interval) bool {
	if len(bodyRows) == 0 {
		return false
	}
	bodyCells := splitCells(slices.Concat(bodyRows...), columns)
	for index := range cells {
		if hasText(cells[index]) && !hasText(bodyCells[index]) {
			return false
		}
	}
	values := joinValues(cells)
	if len(values) == 0 {
		return false
	}
	hasNumbers := func(tableRow []line) bool { return hasDigit(joinValues(splitCells(tableRow, columns))) }
	isBold := values.isBold() && !joinValues(bodyCells).isBold() && (!hasText(cells[0]) || cells[0].words().isBold())
	return isBold || !hasText(cells[0]) || (!hasDigit(values) && count(bodyRows, hasNumbers) == len(bodyRows))
}

// joinValues returns the words of all cells but the first.
func joinValues(cells []cell) row { return slices.Concat(cells[1:]...).words() }

// createTableLine returns the line of a table row that starts at first. The first cell is the
// action. The other cells are the response, each after its header if headers is not nil.
func createTableLine(first line, cells, headers []cell) line {
	var parts []row
	if lineCount := countStackedValues(cells[1:]); lineCount > 1 {
		for lineIndex := range lineCount {
			parts = append(parts, joinRows(labelValues(cells, headers, func(c cell) row { return c[lineIndex] }), ","))
		}
	} else {
		parts = labelValues(cells, headers, cell.words)
	}
	first.splitLine, first.isTableRow = splitLine{action: cells[0].words(), response: joinRows(parts, ";")}, true
	if first.hasResponse() {
		first.separator = gapSeparator
	}
	return first
}

// countStackedValues returns the line count of cells that list labels beside numbers, line by
// line, or 0 if the lines are wrapped text.
func countStackedValues(cells []cell) int {
	cells = filter(cells, hasText)
	if len(cells) == 0 {
		return 0
	}
	numbers := cells[len(cells)-1]
	hasOtherLineCount := slices.ContainsFunc(cells, func(c cell) bool { return len(c) != len(numbers) })
	if hasOtherLineCount || slices.ContainsFunc(numbers, func(r row) bool { return !unicode.IsDigit(getFirstRune(r.text())) }) {
		return 0
	}
	return len(numbers)
}

// labelValues returns "header: value" for each cell with text but the first.
func labelValues(cells, headers []cell, getValue func(cell) row) []row {
	var values []row
	for index := 1; index < len(cells); index++ {
		if !hasText(cells[index]) {
			continue
		}
		var label row
		if headers != nil {
			label = appendPunctuation(headers[index].words(), ":")
		}
		values = append(values, slices.Concat(label, getValue(cells[index])))
	}
	return values
}

func joinRows(rows []row, punctuation string) row {
	var joined row
	for _, r := range rows {
		joined = append(appendPunctuation(joined, punctuation), r...)
	}
	return joined
}

// appendPunctuation returns a copy of words that ends with punctuation, unless words is empty.
func appendPunctuation(words row, punctuation string) row {
	words = slices.Clone(words)
	if last := len(words) - 1; last >= 0 {
		words[last].Text = strings.TrimSuffix(words[last].Text, punctuation) + punctuation
	}
	return words
}
