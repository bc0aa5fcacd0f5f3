package pdfreader

import (
	"strings"
	"unicode"
	"unicode/utf16"

	"runup/server/internal/layout"
)

// centerHeightEm is the height of a line's centre above its baseline.
const centerHeightEm = 0.3

var ligatureReplacer = strings.NewReplacer("ﬀ", "ff", "ﬁ", "fi", "ﬂ", "fl", "ﬃ", "ffi", "ﬄ", "ffl")

var superscriptByCharacter = map[rune]rune{
	'0': '°', 'o': '°', 'O': '°', '1': '¹', '2': '²', '3': '³', '4': '⁴', '5': '⁵', '6': '⁶', '7': '⁷', '8': '⁸', '9': '⁹',
}

// assembleWords joins characters into words. Words that do not follow the page's main writing
// direction, such as a watermark, become unplaced text.
func assembleWords(characters []character) layout.Page {
	wordsByAngle := map[int][]layout.Word{}
	mainAngleDeg := 0
	for _, c := range convertSuperscripts(joinSurrogates(characters)) {
		if c.value == ' ' {
			continue
		}
		words := wordsByAngle[c.angleDeg]
		if c.startsWord {
			words = append(words, layout.Word{Left: c.left, CenterY: c.baselineY - centerHeightEm*c.size, Size: c.size, IsBold: c.isBold})
		}
		word := &words[len(words)-1]
		word.Text += ligatureReplacer.Replace(string(c.value))
		word.Right = max(c.right, word.Left)
		word.IsUncertain = word.IsUncertain || c.isInvisible || (isUnexpected(c.value) && !unicode.Is(unicode.So, c.value)) || c.value == unicode.ReplacementChar
		wordsByAngle[c.angleDeg] = words
		if len(words) > len(wordsByAngle[mainAngleDeg]) {
			mainAngleDeg = c.angleDeg
		}
	}

	page := layout.Page{Words: wordsByAngle[mainAngleDeg]}
	for angleDeg := range 360 {
		if words := wordsByAngle[angleDeg]; angleDeg != mainAngleDeg && len(words) > 0 {
			texts := make([]string, len(words))
			for index, word := range words {
				texts[index] = word.Text
			}
			page.UnplacedText = append(page.UnplacedText, strings.Join(texts, " "))
		}
	}
	return page
}

// convertSuperscripts replaces a small raised character after a digit, so that a degree sign typed
// as a raised zero does not turn 10 into 100.
func convertSuperscripts(characters []character) []character {
	for index := 1; index < len(characters); index++ {
		previous, current := characters[index-1], characters[index]
		height := previous.bottom - previous.top
		isRaised := current.bottom-current.top < 0.85*height && previous.bottom-current.bottom > 0.2*height
		if superscript, ok := superscriptByCharacter[current.value]; ok && isRaised && unicode.IsDigit(previous.value) {
			characters[index].value = superscript
		}
	}
	return characters
}

// joinSurrogates decodes the UTF-16 pairs in which PDFium reports characters such as emoji.
// An unpaired surrogate becomes unicode.ReplacementChar.
func joinSurrogates(characters []character) []character {
	var joined []character
	for index := 0; index < len(characters); index++ {
		current := characters[index]
		if utf16.IsSurrogate(current.value) {
			var low rune
			if index+1 < len(characters) && utf16.IsSurrogate(characters[index+1].value) {
				index++
				low = characters[index].value
			}
			current.value = utf16.DecodeRune(current.value, low)
		}
		joined = append(joined, current)
	}
	return joined
}
