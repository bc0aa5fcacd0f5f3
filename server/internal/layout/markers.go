package layout

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

const minNumberedStepCount = 3

var (
	letterMarkerPattern = regexp.MustCompile(`^[b-hj-z]\)$`)
	markerPattern       = regexp.MustCompile(`^(\(?(\d{1,2}|[a-z]|[ivx]{2,4})[.)]|\d{1,2},|[•●○◦▪■□☐❑❏✓✔❖➢➤‣∙◆◇*\x{E000}-\x{F8FF}]|\[\]?)$`)
	// numberPattern matches a row number in a table, or a list number that OCR read as letters.
	numberPattern   = regexp.MustCompile(`^(\d{1,2}|[0-9a-zI]{2}\.)$`)
	checkboxPattern = regexp.MustCompile(`^([□☐❑❏◻▢]|\[\])$`)
)

func hasMarker(r row) bool {
	if len(r) < 2 {
		return false
	}
	// A dash is a bullet if a whole step or a gap follows it. Otherwise it starts a wrapped response.
	isDashBullet := dashPattern.MatchString(r[0].Text) && slices.Contains([]separator{leaderSeparator, dashSeparator, gapSeparator}, splitWords(r[1:]).separator)
	isSetOff := dashPattern.MatchString(r[0].Text) && r[1].Left-r[0].Right > minGapEm*r[0].Size
	isDotBullet := (r[0].Text == "." || r[0].Text == "·") && !dotsPattern.MatchString(r[1].Text)
	return isDashBullet || isSetOff || isDotBullet || isNumberCell(r) || markerPattern.MatchString(r[0].Text)
}

func isNumberCell(r row) bool {
	return len(r) > 1 && numberPattern.MatchString(r[0].Text) && r[1].Left-r[0].Right > minGapEm*r[0].Size && unicode.IsLetter(getFirstRune(r[1].Text))
}

// splitRow removes the list marker and a final checkbox from a row, and divides the rest.
func splitRow(r row) splitLine {
	if r = trimCheckbox(r); !hasMarker(r) {
		return splitWords(r)
	}
	line := splitWords(r[1:])
	line.hasMarker = true
	return line
}

// splitListedRow is splitRow for one of rows. A plain number, or a letter before a parenthesis,
// is a list marker only in sequence. Otherwise it is a value or the end of a wrapped remark.
func splitListedRow(r row, rows []row) splitLine {
	var isListed bool
	number, err := strconv.Atoi(r[0].Text)
	switch {
	case len(r) < 2:
		return splitRow(r)
	case err == nil:
		isListed = isNumberInSequence(number, r, rows)
	case letterMarkerPattern.MatchString(r[0].Text):
		isListed = r[0].Text == "a)" || slices.ContainsFunc(rows, func(other row) bool { return other[0].Text == string(rune(r[0].Text[0]-1))+")" })
	case dashPattern.MatchString(r[0].Text) && isInDashList(r, rows):
		isListed = true
	default:
		return splitRow(r)
	}
	if isListed {
		r = r[1:]
	}
	line := splitWords(trimCheckbox(r))
	line.hasMarker = isListed
	return line
}

// isInDashList reports whether the dash that starts r is aligned with the dash bullet of a step in rows.
func isInDashList(r row, rows []row) bool {
	return slices.ContainsFunc(rows, func(other row) bool {
		return other[0].Text == r[0].Text && math.Abs(other.left()-r.left()) < alignmentToleranceEm*r.size() && hasMarker(other)
	})
}

// isNumberInSequence reports whether number, which starts r, counts the steps in rows. A number
// in a cell of its own needs one neighbor. A number before a space needs the whole count from 1.
func isNumberInSequence(number int, r row, rows []row) bool {
	hasStep := func(stepNumber int) bool {
		return slices.ContainsFunc(rows, func(other row) bool {
			return len(other) > 1 && strings.TrimRight(other[0].Text, ".,)") == strconv.Itoa(stepNumber) && unicode.IsLetter(getFirstRune(other[1].Text))
		})
	}
	if r[1].Left-r[0].Right > minGapEm*r[0].Size {
		return hasStep(number-1) || hasStep(number+1) || (number == 1 && isNumberCell(r))
	}
	for stepNumber := 1; stepNumber <= max(number, minNumberedStepCount); stepNumber++ {
		if !hasStep(stepNumber) {
			return false
		}
	}
	return number > 0 && unicode.IsUpper(getFirstRune(r[1].Text))
}

func trimCheckbox(r row) row {
	if last := len(r) - 1; last > 0 && checkboxPattern.MatchString(r[last].Text) {
		return r[:last]
	}
	return r
}
