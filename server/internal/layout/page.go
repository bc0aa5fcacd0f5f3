// Package layout turns positioned words into the sections and items of a checklist. It knows
// typographic conventions only, so it treats the words of a PDF and of a photo alike.
package layout

import (
	"cmp"
	"math"
	"slices"
	"strings"
)

// Word is a run of characters without spaces. Coordinates grow rightward and downward, in any unit.
type Word struct {
	Text                 string
	Left, Right, CenterY float64
	// Size is the font size. The thresholds of this package are multiples of it ("em").
	Size        float64
	IsBold      bool
	IsUncertain bool
}

// Page is the text of one page.
type Page struct {
	Words []Word
	// UnplacedText has no position in the reading order, such as a sideways label.
	UnplacedText []string
}

const (
	rowToleranceEm = 0.45
	// phraseGapEm is wider than a space, also in a monospaced font.
	phraseGapEm = 0.7
)

// row is words on one baseline, from left to right.
type row []Word

func (r row) left() float64    { return r[0].Left }
func (r row) right() float64   { return r[len(r)-1].Right }
func (r row) centerY() float64 { return computeMedian(r, func(w Word) float64 { return w.CenterY }) }
func (r row) size() float64    { return computeMedian(r, func(w Word) float64 { return w.Size }) }

func (r row) text() string {
	texts := make([]string, len(r))
	for index, word := range r {
		texts[index] = word.Text
	}
	return strings.Join(texts, " ")
}

func (r row) isBold() bool {
	return count(r, func(w Word) bool { return w.IsBold })*3 > len(r)*2
}

func (r row) isUncertain() bool {
	return slices.ContainsFunc(r, func(w Word) bool { return w.IsUncertain })
}

// isRule reports whether the row is a horizontal line that is typed as dashes, dots or underscores.
func (r row) isRule() bool {
	return len(r.text()) >= 3 && strings.Trim(r.text(), "-–—_=.·… ") == ""
}

// splitPhrases cuts the row at wide gaps, except the gap after a list marker.
func (r row) splitPhrases() []row {
	var phrases []row
	start := 0
	for index := 1; index <= len(r); index++ {
		if index < len(r) {
			gapEm := (r[index].Left - r[index-1].Right) / r[index].Size
			followsMarker := index == start+1 && markerPattern.MatchString(r[start].Text) && gapEm < 2.5
			if (gapEm < phraseGapEm && !startsSecondStep(r[start:index], r[index:])) || followsMarker {
				continue
			}
		}
		phrases = append(phrases, r[start:index])
		start = index
	}
	return phrases
}

// startsSecondStep reports whether rest is a list entry with a leader that follows another such
// step. The gutter between them can be as narrow as a space.
func startsSecondStep(phrase, rest row) bool {
	isLeader := func(w Word) bool { return w.Text == leaderText }
	return (dashPattern.MatchString(rest[0].Text) || markerPattern.MatchString(rest[0].Text)) &&
		slices.ContainsFunc(phrase, isLeader) && slices.ContainsFunc(rest, isLeader)
}

// groupRows returns the rows of words from top to bottom.
func groupRows(words []Word) []row {
	sorted := slices.SortedStableFunc(slices.Values(words), func(a, b Word) int { return cmp.Compare(a.CenterY, b.CenterY) })
	var rows []row
	for _, word := range sorted {
		if last := len(rows) - 1; last >= 0 && word.CenterY-rows[last].centerY() < rowToleranceEm*math.Max(word.Size, rows[last][0].Size) {
			rows[last] = append(rows[last], word)
		} else {
			rows = append(rows, row{word})
		}
	}
	for _, r := range rows {
		slices.SortStableFunc(r, func(a, b Word) int { return cmp.Compare(a.Left, b.Left) })
	}
	return rows
}

func computeMedian[T any](elements []T, getValue func(T) float64) float64 {
	if len(elements) == 0 {
		return 0
	}
	values := make([]float64, len(elements))
	for index, element := range elements {
		values[index] = getValue(element)
	}
	slices.Sort(values)
	return values[len(values)/2]
}

func count[T any](elements []T, matches func(T) bool) int {
	total := 0
	for _, element := range elements {
		if matches(element) {
			total++
		}
	}
	return total
}

func filter[T any](elements []T, matches func(T) bool) []T {
	return slices.DeleteFunc(slices.Clone(elements), func(element T) bool { return !matches(element) })
}
