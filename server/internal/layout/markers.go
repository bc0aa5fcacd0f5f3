package layout

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

var (
	markerPattern = regexp.MustCompile(`^(\(?(\d{1,2}|[a-z]|[ivx]{2,4})[.)]|\d{1,2},|[•●○◦▪■□☐❑❏✓✔*\x{E000}-\x{F8FF}]|\[\]?)$`)
	// numberPattern matches a row number in a table, or a list number that OCR read as letters.
	numberPattern   = regexp.MustCompile(`^(\d{1,2}|[0-9a-zI]{2}\.)$`)
	checkboxPattern = regexp.MustCompile(`^([□☐❑❏◻▢]|\[\])$`)
)

func hasMarker(r row) bool {
	if len(r) < 2 {
		return false
	}
	// A dash is a bullet if a whole step follows it. Otherwise it starts a wrapped response.
	isDashBullet := dashPattern.MatchString(r[0].Text) && slices.Contains([]separator{leaderSeparator, dashSeparator}, splitWords(r[1:]).separator)
	return isDashBullet || isNumberCell(r) || markerPattern.MatchString(r[0].Text)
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

// splitListedRow is splitRow for one of rows. A plain number is a list marker only in sequence
// with that of another row. Any other number is a value, such as a speed.
func splitListedRow(r row, rows []row) splitLine {
	number, err := strconv.Atoi(r[0].Text)
	if err != nil || len(r) < 2 || r[1].Left-r[0].Right <= minGapEm*r[0].Size {
		return splitRow(r)
	}
	isInSequence := slices.ContainsFunc(rows, func(other row) bool {
		otherNumber, err := strconv.Atoi(strings.TrimRight(other[0].Text, ".,)"))
		return err == nil && (otherNumber == number-1 || otherNumber == number+1) && hasMarker(other)
	})
	if !isInSequence && (number != 1 || !isNumberCell(r)) {
		return splitWords(trimCheckbox(r))
	}
	line := splitWords(trimCheckbox(r[1:]))
	line.hasMarker = true
	return line
}

func trimCheckbox(r row) row {
	if last := len(r) - 1; last > 0 && checkboxPattern.MatchString(r[last].Text) {
		return r[:last]
	}
	return r
}
