package layout

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"
)

var (
	leaderPattern = regexp.MustCompile(`[.·_]*…[.·…_]*|[.·_]{3,}|\.\.|-{4,}`)
	// dotLeaderPattern applies where underscores are blanks for a value, as in "Heading....___".
	dotLeaderPattern = regexp.MustCompile(`[.·]*…[.·…]*|[.·]{3,}|\.\.|-{4,}`)
	frameEdgePattern = regexp.MustCompile(`^[(){}]$`)
	// attachedPatterns match two tokens that were set without a space, which they capture.
	attachedPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d{1,2}\.)(\p{Lu}\p{L}.*)$`),
		regexp.MustCompile(`^(—|--)([\d~<>+].*)$`),
		regexp.MustCompile(`^([-–—]+)([\p{L}‘“'"(].*)$`),
		regexp.MustCompile(`^(.*[\p{L})])([–—].*|-[-–—].*)$`),
		regexp.MustCompile(`^(.*\p{Ll}{2}|.+\))(\p{Lu}{2}.*)$`),
	}
)

// tokenizeWords gives each leader, dash and list marker a word of its own.
func tokenizeWords(words []Word) []Word {
	pattern := leaderPattern
	dotCount := count(words, func(w Word) bool { return w.Text == "." || dotLeaderPattern.MatchString(w.Text) })
	if dotCount > 2*count(words, func(w Word) bool { return strings.Contains(w.Text, "___") }) {
		pattern = dotLeaderPattern
	}
	var tokens []Word
	for _, word := range words {
		tokens = append(tokens, tokenizeWord(word, pattern)...)
	}
	return tokens
}

func tokenizeWord(word Word, leaders *regexp.Regexp) []Word {
	tokenizeSlice := func(start, end int) []Word { return tokenizeWord(sliceWord(word, start, end), leaders) }
	if bounds := leaders.FindStringIndex(word.Text); bounds != nil {
		leader := sliceWord(word, bounds[0], bounds[1])
		leader.Text, leader.IsUncertain = leaderText, false
		return slices.Concat(tokenizeSlice(0, bounds[0]), []Word{leader}, tokenizeSlice(bounds[1], len(word.Text)))
	}
	for _, pattern := range attachedPatterns {
		if match := pattern.FindStringSubmatch(word.Text); match != nil {
			return slices.Concat(tokenizeSlice(0, len(match[1])), tokenizeSlice(len(match[1]), len(word.Text)))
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

// removeFrameEdges drops each bracket that is a phrase of its own. OCR reads the side of a box as one.
func removeFrameEdges(words []Word) []Word {
	isText := func(phrase row) bool { return len(phrase) > 1 || !frameEdgePattern.MatchString(phrase[0].Text) }
	return slices.Concat(filter(listPhrases(groupRows(words)), isText)...)
}
