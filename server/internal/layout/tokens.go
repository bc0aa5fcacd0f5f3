package layout

import (
	"regexp"
	"slices"
	"unicode/utf8"
)

var (
	leaderPattern = regexp.MustCompile(`[.·_]*…[.·…_]*|[.·_]{3,}|\.\.|-{4,}`)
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
