package layout

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const maxShortStepWordCount = 4

// unfinishedPattern matches the end of a text that must continue on the next line.
var unfinishedPattern = regexp.MustCompile(`(?i)([,&/+]|\p{L}-|\b(and|or|for|to|of|the|if|with|at|as|an?))$`)

// itemBuilder collects the lines of one item.
type itemBuilder struct {
	first, last              line
	action, response, detail row
	isUncertain              bool
	// tableRowCount is the number of lines with more than two cells.
	tableRowCount int
}

func newItemBuilder(first line) *itemBuilder {
	builder := &itemBuilder{
		first: first, last: first, action: slices.Clone(first.action), response: slices.Clone(first.response),
		isUncertain: first.separator == caseSeparator || first.separator == hyphenSeparator || first.isTableRow,
	}
	if !first.isTableRow && first.hasExtraCell() {
		builder.tableRowCount++
	}
	return builder
}

// isContinuedBy reports whether next is a wrapped part of the item or a remark on it.
func (b *itemBuilder) isContinuedBy(next line) bool {
	if b.last.isTableRow || next.isTableRow || next.hasMarker {
		return false
	}
	text := next.row.text()
	if next.column != b.last.column {
		// A step can wrap onto the next page.
		return next.pageNumber != b.last.pageNumber && next.separator == noSeparator && !startsLowerCase(b.action.text()) && (startsLowerCase(text) || text[0] == '(')
	}
	if next.isNoteText {
		return true
	}
	if next.pitch > 1.6*next.column.pitch {
		return false
	}
	indentEm := (next.row.left() - b.first.row.left()) / next.column.em
	// A misread or missing parenthesis must not absorb the rest of the column.
	isNearStart := next.row.centerY()-b.first.row.centerY() < 3.5*next.column.pitch
	isUnfinished := (isNearStart && hasOpenParenthesis(b.action.text()+b.response.text())) || unfinishedPattern.MatchString(b.last.row.text())
	isBoldCondition := conditionPattern.MatchString(text) && next.row.isBold() && !b.last.row.isBold()
	isSmallPrint := next.row.size()*headingSizeRatio < b.last.row.size() && next.pitch > minPaddingRatio*next.column.pitch
	switch {
	case isBoldCondition || isSmallPrint:
		return false
	case len(b.response) > 0 && next.row.left() > b.response.left()-0.3*next.column.em && indentEm > 2:
		return true
	case next.isTabular():
		isLeaderWrap := len(b.response) == 0 && !b.isCondition() && b.last.wrapsInto(next) && indentEm > 0.3
		return len(next.action) == 0 || isLeaderWrap || b.isCellWrap(next) || (isNearStart && hasOpenParenthesis(b.action.text())) || (startsLowerCase(text) && unicode.IsUpper(getFirstRune(b.action.text())))
	case startsLowerCase(text) || text[0] == '(' || dashPattern.MatchString(next.row[0].Text):
		return true
	case b.isCondition():
		return false
	case b.first.separator != noSeparator && len(b.response) == 0:
		return !next.hasResponse()
	case next.separator == noSeparator && (next.isTight(minClearPaddingRatio) || (next.isTight(minPaddingRatio) && b.last.wrapsInto(next))):
		return true
	case b.first.hasMarker:
		return indentEm > 0.5 && ((b.last.wrapsInto(next) && !b.first.isTabular()) || !isBranch(text))
	case next.hasDash():
		return false
	case len(b.response) > 0:
		isRemark := indentEm > 1.3 || (indentEm > 0.4 && !isBranch(text) && next.separator == noSeparator)
		isCapitalWrap := isUpperCase(text) && isUpperCase(b.response[len(b.response)-1].Text) && b.last.wrapsInto(next) && !b.first.isTabular()
		return isRemark || (isUnfinished && next.separator != caseSeparator) || isCapitalWrap || b.isActionWrap(next)
	default:
		isSentenceEnd := strings.HasSuffix(b.last.row.text(), ".")
		isProse := !next.hasResponse() || (next.separator == caseSeparator && !next.isAttached() && !isUpperCase(next.response.text()))
		return isProse && !isBranch(text) && (isUnfinished || (b.last.wrapsInto(next) && !isSentenceEnd && !b.isFollowedBySentence(next) && !b.isFollowedByShortStep(next)))
	}
}

// isFollowedBySentence reports whether next starts with a capitalized word after a lowercase one.
func (b *itemBuilder) isFollowedBySentence(next line) bool {
	word := next.row[0].Text
	return startsLowerCase(b.last.row[len(b.last.row)-1].Text) && unicode.IsUpper(getFirstRune(word)) && !isUpperCase(word) && len(next.row) > 2
}

// isFollowedByShortStep reports whether the item and next are entries of a list without
// responses: a few words each, from a capital at the same x.
func (b *itemBuilder) isFollowedByShortStep(next line) bool {
	return len(b.action) <= maxShortStepWordCount && len(next.row) <= maxShortStepWordCount && unicode.IsUpper(getFirstRune(next.row.text())) &&
		math.Abs(next.row.left()-b.first.row.left()) < alignmentToleranceEm*next.column.em
}

// isCellWrap reports whether next continues both cells of a row: the action is unfinished, next
// lacks the leader after an unfinished response, or it is set close under a full line.
func (b *itemBuilder) isCellWrap(next line) bool {
	if next.separator != gapSeparator || !b.last.isTabular() || !b.last.hasResponse() || len(b.last.action) == 0 {
		return false
	}
	nextWidth := next.action[0].Right - next.action[0].Left + next.response[0].Right - next.response[0].Left
	isFull := b.last.response.left()-b.last.action.right() < nextWidth+2*next.column.em
	isClosingParenthesis := hasOpenParenthesis(b.response.text()) && !hasOpenParenthesis(b.response.text()+next.response.text())
	return b.hasUnfinishedAction() || isClosingParenthesis || (isFull && next.isTight(minClearPaddingRatio)) ||
		(b.first.separator == leaderSeparator && unfinishedPattern.MatchString(b.response.text())) || (isFull && danglingEndPattern.MatchString(b.response.text()))
}

func (b *itemBuilder) hasUnfinishedAction() bool {
	return len(b.response) > 0 && unfinishedPattern.MatchString(b.action.text())
}

// isActionWrap reports whether next is a few words that fit under the action of a table row.
func (b *itemBuilder) isActionWrap(next line) bool {
	text := next.row.text()
	if next.separator != noSeparator || len(next.row) > 3 || next.row.right() >= b.response.left() || isBranch(text) {
		return false
	}
	if isUpperCase(text) {
		isActionFull := b.action.right()+next.row[0].Right-next.row[0].Left > b.response.left()-3*next.column.em
		return b.first.isTabular() && isUpperCase(b.action.text()) && (isActionFull || b.hasUnfinishedAction())
	}
	return next.column.isRightAligned
}

func (b *itemBuilder) appendLine(next line) {
	defer func() { b.last = next }()
	if next.hasExtraCell() {
		b.tableRowCount++
	}
	// Wider line spacing in a table may be the padding of a new row.
	b.isUncertain = b.isUncertain || (b.first.isTabular() && next.pitch > 1.6*next.column.em) || next.column != b.last.column
	isAtAction := math.Abs(next.row.left()-b.first.textLeft()) < 0.4*next.column.em
	isUnderAction := isAtAction && len(b.response) > 0 && next.row.right() < b.response.left() && (b.first.isTabular() || b.first.separator == caseSeparator)
	hasUnfinishedResponse := hasOpenParenthesis(b.response.text()) || danglingEndPattern.MatchString(b.response.text())
	responseIndex := slices.IndexFunc(next.row, func(w Word) bool {
		return len(b.response) > 0 && math.Abs(w.Left-b.response.left()) < 0.3*next.column.em
	})
	switch {
	case len(b.response) == 0 && (b.first.separator != noSeparator || b.last.hasDash()):
		b.response = append(b.response, next.row...)
	case len(b.response) == 0 && dashPattern.MatchString(next.row[0].Text):
		b.response = append(b.response, next.row[1:]...)
	case len(b.response) == 0 && (next.isTabular() || next.hasDash()):
		b.action, b.response = append(b.action, next.action...), slices.Clone(next.response)
		// The previous line may hold the start of both cells, without a gap between them.
		b.isUncertain = b.isUncertain || (next.separator == gapSeparator && b.last.row.right() > next.response.left())
	case len(b.response) == 0:
		// A capital may start another step, unless it follows a full line of a list entry.
		isEntryWrap := b.first.hasMarker && b.last.wrapsInto(next)
		isGuess := !isEntryWrap && !notePattern.MatchString(b.action.text()) &&
			unicode.IsUpper(getFirstRune(next.row.text())) && !unfinishedPattern.MatchString(b.last.row.text())
		b.action, b.isUncertain = append(b.action, next.row...), b.isUncertain || isGuess
	case next.isTabular() && (isAtAction || len(next.action) == 0):
		// Both cells of a table row wrapped.
		b.action, b.response = append(b.action, next.action...), append(b.response, next.response...)
		b.isUncertain = true
	case isUnderAction && hasUnfinishedResponse:
		b.response, b.isUncertain = append(b.response, next.row...), true
	case isUnderAction && !next.isNoteText:
		b.action, b.isUncertain = append(b.action, next.row...), true
	case isAtAction && next.column.isRightAligned && responseIndex > 0:
		b.action, b.response = append(b.action, next.row[:responseIndex]...), append(b.response, next.row[responseIndex:]...)
		b.isUncertain = true
	case len(b.detail) > 0 || b.startsDetail(next):
		b.detail = append(b.detail, next.row...)
	default:
		b.response = append(b.response, next.row...)
	}
}

// startsDetail reports whether next is a remark that follows a complete response.
func (b *itemBuilder) startsDetail(next line) bool {
	response, text := b.response.text(), next.row.text()
	isComplete := !hasOpenParenthesis(response) && !unfinishedPattern.MatchString(response)
	isSentence := unicode.IsUpper(getFirstRune(text)) && !isUpperCase(next.row[0].Text)
	isSetOff := next.pitch > minPaddingRatio*next.column.pitch && !startsLowerCase(text)
	return isComplete && isUpperCase(response) && (isSentence || isSetOff || text[0] == '(' || notePattern.MatchString(text))
}

// isCondition reports whether the item only introduces the items after it.
func (b *itemBuilder) isCondition() bool {
	text := b.action.text()
	return len(b.response) == 0 && b.first.separator == noSeparator && !notePattern.MatchString(text) &&
		(strings.HasSuffix(text, ":") || (conditionPattern.MatchString(text) && b.last.row.isBold()))
}

func (b *itemBuilder) build() Item {
	action := b.action.text()
	if len(b.response) > 0 {
		action = strings.TrimRight(action, ": -")
	}
	// A response without an action, or a separator without a response, has lost some text.
	isIncomplete := len(b.action) == 0 || (b.first.separator != noSeparator && len(b.response) == 0)
	isFragment := len(b.response) == 0 && len(b.action) < 4
	// Capitals inside a short sentence may be a response whose separator is lost.
	isUndivided := len(b.response) == 0 && len(b.action) < 10 && !isBranch(action) && findCaseChange(b.action) > 0
	item := Item{
		Action: action, Response: b.response.text(), Detail: b.detail.text(), PageNumber: b.first.pageNumber,
		IsUncertain: b.isUncertain || isIncomplete || isFragment || isUndivided || slices.Concat(b.action, b.response, b.detail).isUncertain(),
	}
	item.IsUncertain = item.IsUncertain || looksMisread(item)
	return item
}

// textLeft returns the x at which the text after the list marker starts.
func (l line) textLeft() float64 {
	if len(l.action) == 0 {
		return l.row.left()
	}
	return l.action.left()
}

func isBranch(text string) bool {
	return strings.HasSuffix(text, ":") || notePattern.MatchString(text) || conditionPattern.MatchString(text)
}
