package layout

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

const headingSizeRatio = 1.12

var (
	sectionNumberPattern = regexp.MustCompile(`^\d+(\.\d+)+\.?$`)
	// endPattern matches the label that closes a procedure.
	endPattern       = regexp.MustCompile(`(?i)^\W*end( of (the )?(checklist|procedure))?\W*$`)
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
	// isTableRow is true if action and response hold a whole table row, and row only its first line.
	isTableRow bool
}

// column describes one block of rows.
type column struct {
	left, right, em float64
	// pitch is the usual distance between rows.
	pitch float64
	// itemPitch is the usual distance between two rows that each have a response, or 0.
	itemPitch      float64
	isRightAligned bool
}

// bodyStyle is the usual type of a page, from which headings differ.
type bodyStyle struct {
	size   float64
	isBold bool
}

// measureBodyStyle returns the type of the actions in lines, or that of pageWords without any.
func measureBodyStyle(lines []line, pageWords row) bodyStyle {
	var stepWords row
	for _, l := range filter(lines, line.hasResponse) {
		stepWords = append(stepWords, l.action...)
	}
	if len(stepWords) == 0 {
		stepWords = pageWords
	}
	return bodyStyle{size: stepWords.size(), isBold: stepWords.isBold() && pageWords.isBold()}
}

func createLines(rows []row, pageNumber int) []line {
	block := &column{left: math.Inf(1), right: math.Inf(-1), em: computeMedian(rows, row.size)}
	lines := make([]line, len(rows))
	for index, r := range rows {
		lines[index] = line{splitLine: splitRow(r), row: r, column: block, pageNumber: pageNumber}
		if isNumberCell(r) && !isInSequence(r, rows) {
			lines[index].splitLine = splitWords(r)
		}
		if index > 0 {
			lines[index].pitch = r.centerY() - rows[index-1].centerY()
			previous := lines[index-1]
			lines[index].followsBoldResponse = (previous.hasResponse() && previous.response.isBold()) || (previous.followsBoldResponse && previous.row.isBold() && isUpperCase(previous.row.text()))
		}
		block.left, block.right = min(block.left, r.left()), max(block.right, r.right())
	}
	block.pitch = computeMedian(lines[1:], func(l line) float64 { return l.pitch })
	block.itemPitch = measureItemPitch(lines)
	markCenteredCells(lines)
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

// isInSequence reports whether r is a list entry: it starts with no plain number, or another of
// rows starts with an adjacent one. Any other number is a value, such as a speed.
func isInSequence(r row, rows []row) bool {
	number, err := strconv.Atoi(r[0].Text)
	return err != nil || number == 1 || slices.ContainsFunc(rows, func(other row) bool {
		otherNumber, err := strconv.Atoi(strings.TrimRight(other[0].Text, ".,)"))
		return err == nil && (otherNumber == number-1 || otherNumber == number+1)
	})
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

// isTight reports whether l is nearer to the line above than items are to each other.
func (l line) isTight() bool { return l.pitch > 0 && l.pitch*minPaddingRatio < l.column.itemPitch }

// wrapsInto reports whether the first word of next would not have fitted on l.
func (l line) wrapsInto(next line) bool {
	firstWord := next.row[0]
	return l.column == next.column && l.row.right()+firstWord.Right-firstWord.Left > l.column.right-1.5*l.column.em
}

// isHeading decides by type, or by spacing where headings are set in the body type.
func (l line) isHeading(next *line, body bodyStyle) bool {
	text := l.row.text()
	isLarge := l.row.size() > headingSizeRatio*body.size
	if l.isTableRow || l.separator == leaderSeparator || notePattern.MatchString(text) || count([]rune(text), unicode.IsLetter) < 3 {
		return false
	}
	if isLarge || (l.row.isBold() && !body.isBold) {
		// Memory items and conditions are often bold too.
		isCondition := conditionPattern.MatchString(text) && !isLarge
		isStep := (l.separator == gapSeparator || (l.hasResponse() && (l.hasMarker || isUpperCase(l.response.text())))) && !l.isCompoundTitle(next)
		isListEntry := l.hasMarker && !l.followsBlankSpace()
		isWrap := l.followsBoldResponse && !isLarge && l.pitch < 1.08*l.column.pitch && l.indentEm() > 0.5
		return !isCondition && !isListEntry && !isWrap && (!isStep || (isLarge && l.followsBlankSpace() && !l.hasMarker))
	}
	if l.isListTitle(next) {
		return true
	}
	if l.separator != noSeparator || l.hasMarker || len(l.row) > 7 || conditionPattern.MatchString(text) || unicode.IsLower(getFirstRune(text)) {
		return false
	}
	return next != nil && (next.hasResponse() || next.hasMarker) && l.followsBlankSpace() && (l.pitch > 0 || isUpperCase(text) || l.pageNumber == 1)
}

// isListTitle matches a short line that is outdented above the first entry of a numbered list.
func (l line) isListTitle(next *line) bool {
	text := l.row.text()
	return next != nil && next.hasMarker && strings.Trim(next.row[0].Text, "(.,)") == "1" && next.row.left()-l.row.left() > 0.5*l.column.em &&
		!l.hasMarker && !l.isTabular() && !looksLikeResponse(l.response) && len(l.row) <= 8 && !isBranch(text) && !startsLowerCase(text)
}

// isCompoundTitle matches a bold title that has the form of a step, such as "2.1  Taxi" or
// "ENGINE FAILURE: TAKEOFF" above regular text.
func (l line) isCompoundTitle(next *line) bool {
	if sectionNumberPattern.MatchString(l.action.text()) {
		return true
	}
	return !l.isTabular() && !l.hasMarker && isUpperCase(l.row.text()) && l.followsBlankSpace() && next != nil && !next.row.isBold()
}

// isSubheading matches a short centred label between items.
func (l line) isSubheading() bool {
	offCenterEm := math.Abs(l.row.left()+l.row.right()-l.column.left-l.column.right) / 2 / l.column.em
	return !l.isTableRow && l.column.isRightAligned && l.separator == noSeparator && !l.hasMarker && len(l.row) <= 4 &&
		offCenterEm < 0.4 && l.indentEm() > 1.5 && unicode.IsUpper(getFirstRune(l.row.text())) && !isUpperCase(l.row.text())
}

// splitAtCaseChange divides a line whose action and response are too long to leave a gap.
func (l line) splitAtCaseChange() line {
	text := l.action.text()
	if l.isTableRow || (l.separator != noSeparator && (l.separator != colonSeparator || !l.column.isRightAligned)) {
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
