package layout

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

type separator int

const (
	noSeparator separator = iota
	leaderSeparator
	gapSeparator
	dashSeparator
	colonSeparator
	// caseSeparator is a change to capitals without any space or sign. It is a guess.
	caseSeparator
	// hyphenSeparator is a hyphen without spaces. It is a guess too.
	hyphenSeparator
)

const (
	leaderText = "..."
	minGapEm   = 0.62
)

var (
	quantityPattern = regexp.MustCompile(`^\d[\d,.-]+$`)
	dashPattern     = regexp.MustCompile(`^[-–—−=→➡⇒►]+$`)
	dotsPattern     = regexp.MustCompile(`^([.·…_]*[.·…][.·…_]*|__?)$`)
	hyphenPattern   = regexp.MustCompile(`\p{Ll}(-)\p{Lu}{2}`)
)

// splitLine is a row divided into its parts. response is empty without a separator.
type splitLine struct {
	hasMarker        bool
	action, response row
	separator        separator
}

// splitWords divides words at their most explicit separator.
func splitWords(words row) splitLine {
	line := splitLine{action: words}
	divide := func(end, start int, kind separator) splitLine {
		line.action, line.response, line.separator = words[:end], words[start:], kind
		return line
	}
	if end, start := findLeader(words); start > end {
		line = divide(end, start, leaderSeparator)
		line.action, line.response = trimLeaderDots(line.action, line.response, words[end].Text == ".")
		return line
	}
	gapIndex, dashIndex := findGap(words), findDash(words)
	// The first dash of "If it fails - Throttle - OPEN" ends the condition.
	if rest := words[dashIndex+1:]; dashIndex > 0 && conditionPattern.MatchString(words.text()) {
		if index := findDash(rest); index > 0 && !looksLikeResponse(rest[:index]) {
			dashIndex += 1 + index
		}
	}
	switch {
	case gapIndex > 0 && (dashIndex < 0 || (gapIndex != dashIndex && gapIndex != dashIndex+1)):
		return divide(gapIndex, gapIndex, gapSeparator)
	case dashIndex > 0:
		return divide(dashIndex, dashIndex+1, dashSeparator)
	}
	if index := slices.IndexFunc(words, func(w Word) bool { return strings.HasSuffix(w.Text, ":") }); index >= 0 && index < len(words)-1 {
		isShort := index < 5 || (len(words)-index <= 3 && vocabularyPattern.MatchString(words[index+1:].text()))
		if text := words.text(); isShort && !notePattern.MatchString(text) && !conditionPattern.MatchString(text) {
			return divide(index+1, index+1, colonSeparator)
		}
	}
	return splitAtHyphen(words)
}

// splitAtHyphen divides words at a hyphen without spaces between lowercase text and capitals,
// as in "Fuel pump-ON". It is a guess, because "non-IFR" has the same form.
func splitAtHyphen(words row) splitLine {
	for index, word := range words[:min(len(words), 8)] {
		if bounds := hyphenPattern.FindStringSubmatchIndex(word.Text); bounds != nil && !hasOpenParenthesis(words[:index+1].text()) {
			return splitLine{
				action:    slices.Concat(words[:index], row{sliceWord(word, 0, bounds[2])}),
				response:  slices.Concat(row{sliceWord(word, bounds[3], len(word.Text))}, words[index+1:]),
				separator: hyphenSeparator,
			}
		}
	}
	return splitLine{action: words}
}

// findLeader returns the index range of the first leader, which may be set as spaced dots.
func findLeader(words row) (start, end int) {
	for start = 0; start < len(words); start++ {
		end = start
		for end < len(words) && dotsPattern.MatchString(words[end].Text) {
			end++
		}
		if end > start+1 || (end > start && words[start].Text == leaderText) || (start > 0 && words[start].Text == "." && start+1 < len(words)) {
			return start, end
		}
	}
	return 0, 0
}

// trimLeaderDots removes the first and last dot of a leader where they touch a word.
func trimLeaderDots(action, response row, isSpaced bool) (trimmedAction, trimmedResponse row) {
	action, response = slices.Clone(action), slices.Clone(response)
	if last := len(action) - 1; last >= 0 && isSpaced {
		action[last].Text = strings.TrimSuffix(action[last].Text, ".")
	}
	if len(response) > 0 {
		text, hasDot := strings.CutPrefix(response[0].Text, ".")
		// The dot before a digit may be a decimal point.
		response[0].Text, response[0].IsUncertain = text, response[0].IsUncertain || (hasDot && unicode.IsDigit(getFirstRune(text)))
	}
	return action, response
}

// findGap returns the index of the word after the first gap that is clearly wider than the
// row's spaces, or -1. Justified text has wide but equal spaces.
func findGap(words row) int {
	gaps := make([]float64, len(words))
	for index := 1; index < len(words); index++ {
		gaps[index] = (words[index].Left - words[index-1].Right) / words.size()
	}
	for index := 1; index < len(words); index++ {
		otherGaps := slices.Delete(slices.Clone(gaps[1:]), index-1, index)
		spaceEm := computeMedian(otherGaps, func(gap float64) float64 { return gap })
		isMidSentence := strings.HasSuffix(words[index-1].Text, ",") || unicode.IsLower(getFirstRune(words[index].Text))
		if gaps[index] > 1.5 || (gaps[index] > minGapEm && gaps[index] > 1.6*spaceEm && (gaps[index] > 1 || !isMidSentence)) {
			return index
		}
	}
	return -1
}

// findDash returns the index of the first dash or lone colon outside parentheses and numeric ranges, or -1.
func findDash(words row) int {
	for index := 1; index < len(words); index++ {
		isDash := dashPattern.MatchString(words[index].Text) || words[index].Text == ":"
		if !isDash || hasOpenParenthesis(words[:index].text()) {
			continue
		}
		isRange := index+1 < len(words) && unicode.IsDigit(getFirstRune(words[index-1].Text)) && unicode.IsDigit(getFirstRune(words[index+1].Text))
		if !isRange {
			return index
		}
	}
	return -1
}

// findCaseChange returns the index at which a short mixed-case action gives way to capitals, or -1.
func findCaseChange(words row) int {
	for index := 1; index < min(len(words), 6); index++ {
		action := words[:index].text()
		if isUpperCase(words[index].Text) && words[index].Text[0] != '(' && !isUpperCase(action) && !hasOpenParenthesis(action) {
			// A number belongs with its unit, as in "Power 1800 RPM".
			if index > 1 && quantityPattern.MatchString(words[index-1].Text) {
				index--
			}
			if unfinishedPattern.MatchString(words[:index].text()) {
				return -1
			}
			return index
		}
	}
	return -1
}

func hasOpenParenthesis(text string) bool {
	return strings.Count(text, "(") > strings.Count(text, ")")
}

// isUpperCase reports whether text has at least two capitals and no small letter.
func isUpperCase(text string) bool {
	return count([]rune(text), unicode.IsUpper) >= 2 && !strings.ContainsFunc(text, unicode.IsLower)
}

func startsLowerCase(text string) bool { return unicode.IsLower(getFirstRune(text)) }

func hasDigit(words row) bool { return digitsPattern.MatchString(words.text()) }

// looksLikeResponse reports whether words start in capitals or have a usual response word.
func looksLikeResponse(words row) bool {
	return len(words) > 0 && (isUpperCase(words[0].Text) || vocabularyPattern.MatchString(words.text()))
}

func getFirstRune(text string) rune {
	first, _ := utf8.DecodeRuneInString(text)
	return first
}
