package layout

import (
	"math"
	"regexp"
	"strings"
	"unicode"
)

const headingSizeRatio = 1.12

var (
	sectionNumberPattern = regexp.MustCompile(`^\d{1,2}(\.\d{1,2})+\.?$`)
	// phasePattern matches a line that only names a phase of flight or a common emergency.
	phasePattern = regexp.MustCompile(`(?i)^((before|after|pre|post|normal|(short|soft).field)[ -]?)?(engine )?` +
		`(start(ing|.?up)?( engine)?|pre.?flight|taxi(ing)?|run.?up|take.?off|climb|cruise|descent|approach|landing|shut.?down|securing)( check(s|list))?$` +
		`|^(engine|electrical|cabin|wing) (fire|failure)( (in|on|during|after)( [\w-]+){1,2})?$`)
)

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
	if l.isTableRow || l.isNoteText || (l.separator == leaderSeparator && (l.hasResponse() || !l.followsBlankSpace())) || notePattern.MatchString(text) || count([]rune(text), unicode.IsLetter) < 3 {
		return false
	}
	if l.isNumberedTitle() {
		return true
	}
	if isLarge || (l.row.isBold() && !body.isBold) {
		// Memory items and conditions are often bold too.
		isCondition := conditionPattern.MatchString(text) && !isLarge
		isStep := (l.separator == gapSeparator || (l.hasResponse() && (l.hasMarker || isUpperCase(l.response.text()) || (l.hasDash() && l.followsResponse && !l.followsBlankSpace())))) && !l.isCompoundTitle(next)
		isListEntry := l.hasMarker && !l.followsBlankSpace() && !l.isAboveUnlistedStep(next)
		isWrap := l.followsBoldResponse && !isLarge && l.pitch > 0 && l.pitch < 1.08*l.column.pitch && l.indentEm() > 0.5
		isBoldAction := !isLarge && ((l.hasResponse() && !l.response.isBold()) || (next != nil && next.hasResponse() && next.action.isBold() && startsLowerCase(next.row.text())))
		return !isCondition && !isListEntry && !l.isRemark(isLarge) && !isWrap && !isBoldAction && (!isStep || (isLarge && l.followsBlankSpace() && !l.hasMarker))
	}
	if strings.HasSuffix(text, ".") && !isUpperCase(text) {
		return false
	}
	if l.isListTitle(next) || l.isPhaseTitle(next) {
		return true
	}
	if l.separator != noSeparator || l.hasMarker || len(l.row) > 7 || conditionPattern.MatchString(text) || unicode.IsLower(getFirstRune(text)) {
		return false
	}
	return next != nil && (next.hasResponse() || next.hasMarker) && l.followsBlankSpace() && (l.pitch > 0 || isUpperCase(text) || l.pageNumber == 1 || next.followsBlankSpace())
}

// isRemark matches a bold or large line that continues a response or ends a sentence.
func (l line) isRemark(isLarge bool) bool {
	text := l.row.text()
	if text[0] == '(' {
		return l.followsResponse && (!isLarge || !isUpperCase(text))
	}
	return startsLowerCase(text) && ((l.followsResponse && !l.followsBlankSpace()) || (!isLarge && strings.HasSuffix(text, ".")))
}

// isPhaseTitle matches the name of a phase in the type of the steps, at the left edge or centered.
// A banner often sets such a heading apart, which the words do not show.
func (l line) isPhaseTitle(next *line) bool {
	isAligned := l.indentEm() < 0.5 || (l.offCenterEm() < 1 && !l.isSubheading())
	return phasePattern.MatchString(l.row.text()) && isAligned && !startsLowerCase(l.row.text()) && !l.followsUnfinishedText &&
		next != nil && (next.hasResponse() || next.hasMarker)
}

func (l line) offCenterEm() float64 {
	return math.Abs(l.row.left()+l.row.right()-l.column.left-l.column.right) / 2 / l.column.em
}

// isNumberedTitle matches a title in capitals after a section number, such as "3.4 ENGINE FIRE".
func (l line) isNumberedTitle() bool {
	title := l.row[1:]
	return sectionNumberPattern.MatchString(l.row[0].Text) && l.followsBlankSpace() && isUpperCase(title.text()) &&
		findGap(title) < 0 && l.separator != leaderSeparator && !vocabularyPattern.MatchString(title[len(title)-1].Text)
}

// isAboveUnlistedStep reports whether l is numbered as a section: the step in next has no number.
func (l line) isAboveUnlistedStep(next *line) bool {
	return !l.hasResponse() && hasDigit(l.row[:1]) && next != nil && next.hasResponse() && !next.hasMarker && !next.action.isBold()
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
	return !l.isTableRow && !l.isNoteText && l.column.isRightAligned && l.separator == noSeparator && !l.hasMarker && len(l.row) <= 4 && !strings.HasSuffix(l.row.text(), ".") &&
		l.offCenterEm() < 0.4 && l.indentEm() > 1.5 && unicode.IsUpper(getFirstRune(l.row.text())) && !isUpperCase(l.row.text())
}
