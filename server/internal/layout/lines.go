package layout

import (
	"math"
	"regexp"
	"slices"
	"unicode"
)

var (
	// labelPattern matches the line that closes a procedure, and the header of a list of steps.
	labelPattern     = regexp.MustCompile(`(?i)^\W*(end( of (the )?(checklist|procedure))?|(item|challenge|step|call|control)s?\W+(action|response|setting|position|status)s?)\W*$`)
	conditionPattern = regexp.MustCompile(`(?i)^\W*(if|when|once|unless|in case)\b`)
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
	// followsUnfinishedText is true if the line above must continue, as after "SET FOR".
	followsUnfinishedText bool
	// followsResponse is true below a response and below its wrapped lines in lowercase.
	followsResponse bool
	// isTableRow is true if action and response hold a whole table row, and row only its first line.
	isTableRow bool
	// isNoteText is true if the line continues a note or a warning.
	isNoteText bool
}

// column describes one block of rows.
type column struct {
	left, right, em float64
	// pitch is the usual distance between rows.
	pitch float64
	// itemPitch is the usual distance between two rows that each have a response, or 0.
	itemPitch      float64
	isRightAligned bool
	// hasLeaders is true if a leader is the usual separator.
	hasLeaders bool
}

func createLines(rows []row, pageNumber int) []line {
	block := &column{left: math.Inf(1), right: math.Inf(-1), em: computeMedian(rows, row.size)}
	lines := make([]line, len(rows))
	for index, r := range rows {
		lines[index] = line{splitLine: splitListedRow(r, rows), row: r, column: block, pageNumber: pageNumber}
		if index > 0 {
			lines[index].pitch = r.centerY() - rows[index-1].centerY()
			previous := lines[index-1]
			lines[index].followsResponse = previous.hasResponse() || (previous.followsResponse && startsLowerCase(previous.row.text()))
			lines[index].followsUnfinishedText = unfinishedPattern.MatchString(previous.row.text()) || (previous.separator != noSeparator && !previous.hasResponse())
			lines[index].followsBoldResponse = (previous.hasResponse() && previous.response.isBold()) || (previous.separator != noSeparator && !previous.hasResponse()) || dashPattern.MatchString(r[0].Text) ||
				(previous.followsBoldResponse && previous.row.isBold() && isUpperCase(previous.row.text()))
		}
		block.left, block.right = min(block.left, r.left()), max(block.right, r.right())
	}
	block.pitch = computeMedian(lines[1:], func(l line) float64 { return l.pitch })
	block.itemPitch = measureItemPitch(lines)
	findNoteLines(lines)
	markCenteredCells(lines)
	block.hasLeaders = count(lines, func(l line) bool { return l.separator == leaderSeparator }) > count(lines, line.hasGapOrDash)
	markMissingLeaders(lines)

	pairs := filter(lines, line.isTabular)
	usualRight := computeMedian(pairs, func(l line) float64 { return l.row.right() })
	alignedCount := count(pairs, func(l line) bool { return math.Abs(l.row.right()-usualRight) < 0.4*block.em })
	if block.isRightAligned = alignedCount >= 2 && alignedCount*2 > len(pairs) && len(pairs) > count(lines, line.hasDash); block.isRightAligned {
		block.right = usualRight
	}
	return lines
}

func measureItemPitch(lines []line) float64 {
	var following []line
	for index := 1; index < len(lines); index++ {
		if lines[index-1].hasResponse() && lines[index].hasResponse() {
			following = append(following, lines[index])
		}
	}
	return computeMedian(following, func(l line) float64 { return l.pitch })
}

func (l line) isTabular() bool {
	return l.separator == gapSeparator || l.separator == leaderSeparator
}

func (l line) hasDash() bool      { return l.separator == dashSeparator || l.separator == hyphenSeparator }
func (l line) hasGapOrDash() bool { return l.separator == gapSeparator || l.hasDash() }
func (l line) hasResponse() bool  { return len(l.response) > 0 }
func (l line) indentEm() float64  { return (l.row.left() - l.column.left) / l.column.em }

// isAttached reports whether no space lies between the action and the response.
func (l line) isAttached() bool { return l.response.left()-l.action.right() < 0.05*l.column.em }

func (l line) followsBlankSpace() bool { return l.pitch == 0 || l.pitch > 1.35*l.column.pitch }

// isTight reports whether l is nearer to the line above than items are to each other, by minRatio.
func (l line) isTight(minRatio float64) bool {
	return l.pitch > 0 && l.pitch*minRatio < l.column.itemPitch
}

// wrapsInto reports whether the first word of next would not have fitted on l.
func (l line) wrapsInto(next line) bool {
	firstWord := next.row[0]
	return l.column == next.column && l.row.right()+firstWord.Right-firstWord.Left > l.column.right-1.5*l.column.em
}

// splitAtCaseChange divides a line whose action and response are too long to leave a gap.
func (l line) splitAtCaseChange() line {
	text := l.action.text()
	if l.isTableRow || l.isNoteText || (l.separator != noSeparator && (l.separator != colonSeparator || !l.column.isRightAligned)) {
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
