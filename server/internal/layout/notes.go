package layout

import (
	"math"
	"regexp"
	"strings"
)

var noteLabelPattern = regexp.MustCompile(`(?i)^\W*(note|warning|caution)\W*$`)

// findNoteLines sets isNoteText on the lines that continue a note, a warning or a remark in
// parentheses. These are often bold or centered, like a heading.
func findNoteLines(lines []line) {
	for index := 1; index < len(lines); index++ {
		lines[index].isNoteText = lines[index].continuesNote(lines[index-1])
	}
}

func (l line) continuesNote(previous line) bool {
	if l.hasMarker || l.isTabular() || l.hasDash() || notePattern.MatchString(l.row.text()) {
		return false
	}
	text := previous.row.text()
	if noteLabelPattern.MatchString(text) {
		return l.pitch < maxTablePitchEm*l.row.size()
	}
	isInNote := previous.isNoteText || notePattern.MatchString(text) || (text[0] == '(' && previous.followsResponse && hasOpenParenthesis(text))
	isSameType := l.row.isBold() == previous.row[len(previous.row)-1].IsBold && math.Abs(l.row.size()-previous.row.size()) < 0.08*l.row.size()
	// A sentence can end at the right edge of a bold warning that has another sentence.
	isSentenceEnd := strings.ContainsAny(text[len(text)-1:], ".!)") && (!previous.isNoteText || !l.row.isBold() || len(l.row) < 3)
	isIndented := l.indentEm() > 1 && l.isLineOf(previous.row)
	isWrap := startsLowerCase(l.row.text()) || unfinishedPattern.MatchString(text) || isIndented || (previous.wrapsInto(l) && l.isLineOf(previous.row))
	return isInNote && isSameType && isWrap && !isSentenceEnd && !previous.isTabular() && !l.followsBlankSpace()
}
