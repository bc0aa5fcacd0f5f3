package layout

import (
	"math"
	"regexp"
	"slices"
	"unicode"
)

var (
	conditionPattern = regexp.MustCompile(`(?i)^(if|when|once|unless|in case)\b`)
	notePattern      = regexp.MustCompile(`(?i)^(note|warning|caution)\b`)
)

// line is a row with what its column and page say about it.
type line struct {
	splitLine
	row        row
	column     *column
	pageNumber int
	// pitch is the distance from the previous row, or 0 for the first row of a column.
	pitch float64
	// followsBoldResponse is true where bold text may be the wrapped response of the line above.
	followsBoldResponse bool
}

// column describes one block of rows.
type column struct {
	left, right, em float64
	// pitch is the usual distance between rows.
	pitch          float64
	isRightAligned bool
}

// bodyStyle is the usual type of a page, from which headings differ.
type bodyStyle struct {
	size   float64
	isBold bool
}

func createLines(rows []row, pageNumber int) []line {
	block := &column{left: math.Inf(1), right: math.Inf(-1), em: computeMedian(rows, row.size)}
	lines := make([]line, len(rows))
	for index, r := range rows {
		lines[index] = line{splitLine: splitRow(r), row: r, column: block, pageNumber: pageNumber}
		if index > 0 {
			lines[index].pitch = r.centerY() - rows[index-1].centerY()
			previous := lines[index-1]
			lines[index].followsBoldResponse = (previous.hasResponse() && previous.response.isBold()) || (previous.followsBoldResponse && previous.row.isBold() && isUpperCase(previous.row.text()))
		}
		block.left, block.right = min(block.left, r.left()), max(block.right, r.right())
	}
	block.pitch = computeMedian(lines[1:], func(l line) float64 { return l.pitch })
	markCenteredCells(lines)

	pairs := filter(lines, line.isTabular)
	usualRight := computeMedian(pairs, func(l line) float64 { return l.row.right() })
	alignedCount := count(pairs, func(l line) bool { return math.Abs(l.row.right()-usualRight) < 0.4*block.em })
	if block.isRightAligned = alignedCount >= 2 && alignedCount*2 > len(pairs) && len(pairs) > count(lines, line.hasDash); block.isRightAligned {
		block.right = usualRight
	}
	return lines
}

func (l line) isTabular() bool {
	return l.separator == gapSeparator || l.separator == leaderSeparator
}

func (l line) hasDash() bool     { return l.separator == dashSeparator }
func (l line) hasResponse() bool { return len(l.response) > 0 }
func (l line) indentEm() float64 { return (l.row.left() - l.column.left) / l.column.em }

// isAttached reports whether no space lies between the action and the response.
func (l line) isAttached() bool { return l.response.left()-l.action.right() < 0.05*l.column.em }

func (l line) followsBlankSpace() bool { return l.pitch == 0 || l.pitch > 1.35*l.column.pitch }

// wrapsInto reports whether the first word of next would not have fitted on l.
func (l line) wrapsInto(next line) bool {
	firstWord := next.row[0]
	return l.column == next.column && l.row.right()+firstWord.Right-firstWord.Left > l.column.right-1.5*l.column.em
}

// isHeading decides by type, or by spacing where headings are set in the body type.
func (l line) isHeading(next *line, body bodyStyle) bool {
	text := l.row.text()
	isLarge := l.row.size() > 1.12*body.size
	if l.separator == leaderSeparator || notePattern.MatchString(text) || count([]rune(text), unicode.IsLetter) < 3 {
		return false
	}
	if isLarge || (l.row.isBold() && !body.isBold) {
		// Memory items and conditions are often bold too.
		isCondition := conditionPattern.MatchString(text) && !isLarge
		isStep := l.separator == gapSeparator || (l.hasResponse() && (l.hasMarker || isUpperCase(l.response.text())))
		isListEntry := l.hasMarker && !l.followsBlankSpace()
		isWrap := l.followsBoldResponse && !isLarge && l.pitch < 1.08*l.column.pitch && l.indentEm() > 0.5
		return !isCondition && !isListEntry && !isWrap && (!isStep || (isLarge && l.followsBlankSpace() && !l.hasMarker))
	}
	if l.separator != noSeparator || l.hasMarker || len(l.row) > 7 || conditionPattern.MatchString(text) || unicode.IsLower(getFirstRune(text)) {
		return false
	}
	return next != nil && (next.hasResponse() || next.hasMarker) && l.followsBlankSpace() && (l.pitch > 0 || isUpperCase(text) || l.pageNumber == 1)
}

// isSubheading matches a short centred label between items.
func (l line) isSubheading() bool {
	offCenterEm := math.Abs(l.row.left()+l.row.right()-l.column.left-l.column.right) / 2 / l.column.em
	return l.column.isRightAligned && l.separator == noSeparator && !l.hasMarker && len(l.row) <= 4 &&
		offCenterEm < 0.4 && l.indentEm() > 1.5 && unicode.IsUpper(getFirstRune(l.row.text())) && !isUpperCase(l.row.text())
}

// splitAtCaseChange divides a line whose action and response are too long to leave a gap.
func (l line) splitAtCaseChange() line {
	text := l.action.text()
	if l.separator != noSeparator && (l.separator != colonSeparator || !l.column.isRightAligned) {
		return l
	}
	if conditionPattern.MatchString(text) || notePattern.MatchString(text) || unicode.IsLower(getFirstRune(text)) {
		return l
	}
	index := findCaseChange(l.action)
	if index < 0 {
		return l
	}
	isFullWidth := l.column.isRightAligned && l.indentEm() < 1.6 && l.column.right-l.row.right() < 4*l.column.em
	isAttached := l.action[index].Left-l.action[index-1].Right < 0.05*l.column.em
	endsInCapitals := isUpperCase(l.action[index:].text()) && !slices.ContainsFunc(l.action[:index], func(w Word) bool { return digitsPattern.MatchString(w.Text) })
	hasCapitalVerb := l.hasMarker && index <= 3 && len(l.action[index].Text) > 4
	if isFullWidth || isAttached || hasCapitalVerb || (endsInCapitals && (l.hasMarker || l.indentEm() < 0.5)) {
		l.action, l.response, l.separator = l.action[:index], slices.Concat(l.action[index:], l.response), caseSeparator
	}
	return l
}
