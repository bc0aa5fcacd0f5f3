package pdfreader

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"runup/server/internal/layout"
)

func assembleWord(values ...rune) layout.Word {
	characters := make([]character, len(values))
	for index, value := range values {
		characters[index] = character{value: value, startsWord: index == 0}
	}
	return assembleWords(characters).Words[0]
}

func TestAssembleWordsDecodesSurrogatePair(t *testing.T) {
	assert.Equal(t, layout.Word{Text: "🔥"}, assembleWord(0xD83D, 0xDD25))
}

func TestAssembleWordsMarksUnpairedSurrogate(t *testing.T) {
	assert.Equal(t, layout.Word{Text: "\uFFFDA", IsUncertain: true}, assembleWord(0xD83D, 'A'))
}

func TestAssembleWordsMarksInvisibleText(t *testing.T) {
	page := assembleWords([]character{{value: 'A', startsWord: true, style: style{isInvisible: true}}})

	assert.Equal(t, []layout.Word{{Text: "A", IsUncertain: true}}, page.Words)
}

func TestAssembleWordsReadsRaisedZeroAsDegreeSign(t *testing.T) {
	page := assembleWords([]character{{value: '1', startsWord: true, bottom: 10}, {value: '0', bottom: 10}, {value: '0', bottom: 6}})

	assert.Equal(t, "10°", page.Words[0].Text)
}
