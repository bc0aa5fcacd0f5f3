package layout

import (
	"math"
	"regexp"
	"strings"
	"unicode"
)

const headingSizeRatio = 1.12

var sectionNumberPattern = regexp.MustCompile(`^\d+(\.\d+)+\.?$`)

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

// isHeading decides by type, or by spacing where headings are set in the body type.
func (l line) isHeading(next *line, body bodyStyle) bool {
	text := l.row.text()
	isLarge := l.row.size() > headingSizeRatio*body.size
	if l.isTableRow || (l.separator == leaderSeparator && (l.hasResponse() || !l.followsBlankSpace())) || notePattern.MatchString(text) || count([]rune(text), unicode.IsLetter) < 3 {
		return false
	}
	if isLarge || (l.row.isBold() && !body.isBold) {
		// Memory items and conditions are often bold too.
		isCondition := conditionPattern.MatchString(text) && !isLarge
		isStep := (l.separator == gapSeparator || (l.hasResponse() && (l.hasMarker || isUpperCase(l.response.text())))) && !l.isCompoundTitle(next)
		isListEntry := l.hasMarker && !l.followsBlankSpace()
		isWrap := l.followsBoldResponse && !isLarge && l.pitch > 0 && l.pitch < 1.08*l.column.pitch && l.indentEm() > 0.5
		isBoldAction := !isLarge && ((l.hasResponse() && !l.response.isBold()) || (next != nil && next.hasResponse() && next.action.isBold() && startsLowerCase(next.row.text())))
		return !isCondition && !isListEntry && !isWrap && !isBoldAction && (!isStep || (isLarge && l.followsBlankSpace() && !l.hasMarker))
	}
	if strings.HasSuffix(text, ".") && !isUpperCase(text) {
		return false
	}
	if l.isListTitle(next) {
		return true
	}
	if l.separator != noSeparator || l.hasMarker || len(l.row) > 7 || conditionPattern.MatchString(text) || unicode.IsLower(getFirstRune(text)) {
		return false
	}
	return next != nil && (next.hasResponse() || next.hasMarker) && l.followsBlankSpace() && (l.pitch > 0 || isUpperCase(text) || l.pageNumber == 1 || next.followsBlankSpace())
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
	isTitleForm := (l.column.hasLeaders && l.hasGapOrDash()) || (!l.isTabular() && isUpperCase(l.row.text()))
	return isTitleForm && !l.hasMarker && l.followsBlankSpace() && next != nil && !next.row.isBold()
}

// isSubheading matches a short centred label between items.
func (l line) isSubheading() bool {
	offCenterEm := math.Abs(l.row.left()+l.row.right()-l.column.left-l.column.right) / 2 / l.column.em
	return !l.isTableRow && l.column.isRightAligned && l.separator == noSeparator && !l.hasMarker && len(l.row) <= 4 &&
		offCenterEm < 0.4 && l.indentEm() > 1.5 && unicode.IsUpper(getFirstRune(l.row.text())) && !isUpperCase(l.row.text())
}
