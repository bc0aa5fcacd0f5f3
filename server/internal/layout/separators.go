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
)

const (
	leaderText = "..."
	minGapEm   = 0.62
)

var (
	markerPattern = regexp.MustCompile(`^(\(?(\d{1,2}|[a-z]|[ivx]{2,4})[.)]|\d{1,2},|[•●○◦▪■□☐❑❏✓✔*\x{E000}-\x{F8FF}]|\[\]?)$`)
	// numberPattern matches a row number in a table, or a list number that OCR read as letters.
	numberPattern   = regexp.MustCompile(`^(\d{1,2}|[0-9a-zI]{2}\.)$`)
	quantityPattern = regexp.MustCompile(`^\d[\d,.-]+$`)
	dashPattern     = regexp.MustCompile(`^[-–—−=→➡⇒►]+$`)
	leaderPattern   = regexp.MustCompile(`[.·…_]{3,}|\.\.|…+|-{4,}`)
	dotsPattern     = regexp.MustCompile(`^[.·…_]+$`)
	checkboxPattern = regexp.MustCompile(`^([□☐❑❏◻▢]|\[\])$`)
	// attachedPatterns match two tokens that were set without a space, which they capture.
	attachedPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d{1,2}\.)(\p{Lu}\p{L}.*)$`),
		regexp.MustCompile(`^(—|--)([\d~<>+].*)$`),
		regexp.MustCompile(`^([-–—]+)([\p{L}‘“'"(].*)$`),
		regexp.MustCompile(`^(.*[\p{L})])([–—].*|-[-–—].*)$`),
		regexp.MustCompile(`^(.*\p{Ll}{2}|.+\))(\p{Lu}{2}.*)$`),
	}
)

// splitLine is a row divided into its parts. response is empty without a separator.
type splitLine struct {
	hasMarker        bool
	action, response row
	separator        separator
}

// tokenizeWords gives each leader, dash and list marker a word of its own.
func tokenizeWords(words []Word) []Word {
	var tokens []Word
	for _, word := range words {
		tokens = append(tokens, tokenizeWord(word)...)
	}
	return tokens
}

func tokenizeWord(word Word) []Word {
	if bounds := leaderPattern.FindStringIndex(word.Text); bounds != nil {
		leader := sliceWord(word, bounds[0], bounds[1])
		leader.Text, leader.IsUncertain = leaderText, false
		return slices.Concat(tokenizeWord(sliceWord(word, 0, bounds[0])), []Word{leader}, tokenizeWord(sliceWord(word, bounds[1], len(word.Text))))
	}
	for _, pattern := range attachedPatterns {
		if match := pattern.FindStringSubmatch(word.Text); match != nil {
			return slices.Concat(tokenizeWord(sliceWord(word, 0, len(match[1]))), tokenizeWord(sliceWord(word, len(match[1]), len(word.Text))))
		}
	}
	if word.Text == "" {
		return nil
	}
	return []Word{word}
}

// sliceWord returns the bytes from start to end, positioned as if all characters were equally wide.
func sliceWord(word Word, start, end int) Word {
	characterWidth := (word.Right - word.Left) / float64(utf8.RuneCountInString(word.Text))
	part := word
	part.Text = word.Text[start:end]
	part.Left = word.Left + characterWidth*float64(utf8.RuneCountInString(word.Text[:start]))
	part.Right = part.Left + characterWidth*float64(utf8.RuneCountInString(part.Text))
	return part
}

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
	if last := len(r) - 1; last > 0 && checkboxPattern.MatchString(r[last].Text) {
		r = r[:last]
	}
	if !hasMarker(r) {
		return splitWords(r)
	}
	line := splitWords(r[1:])
	line.hasMarker = true
	return line
}

// splitWords divides words at their most explicit separator.
func splitWords(words row) splitLine {
	line := splitLine{action: words}
	divide := func(end, start int, kind separator) splitLine {
		line.action, line.response, line.separator = words[:end], words[start:], kind
		return line
	}
	if end, start := findLeader(words); start > end {
		return divide(end, start, leaderSeparator)
	}
	gapIndex, dashIndex := findGap(words), findDash(words)
	switch {
	case gapIndex > 0 && (dashIndex < 0 || (gapIndex != dashIndex && gapIndex != dashIndex+1)):
		return divide(gapIndex, gapIndex, gapSeparator)
	case dashIndex > 0:
		return divide(dashIndex, dashIndex+1, dashSeparator)
	}
	if index := slices.IndexFunc(words, func(w Word) bool { return strings.HasSuffix(w.Text, ":") }); index >= 0 && index < min(5, len(words)-1) {
		if text := words.text(); !notePattern.MatchString(text) && !conditionPattern.MatchString(text) {
			return divide(index+1, index+1, colonSeparator)
		}
	}
	return line
}

// findLeader returns the index range of the first leader, which may be set as spaced dots.
func findLeader(words row) (start, end int) {
	for start = 0; start < len(words); start++ {
		end = start
		for end < len(words) && dotsPattern.MatchString(words[end].Text) {
			end++
		}
		if end > start+1 || (end > start && words[start].Text == leaderText) {
			return start, end
		}
	}
	return 0, 0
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

// findDash returns the index of the first dash outside parentheses and numeric ranges, or -1.
func findDash(words row) int {
	for index := 1; index < len(words); index++ {
		if !dashPattern.MatchString(words[index].Text) || hasOpenParenthesis(words[:index].text()) {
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
