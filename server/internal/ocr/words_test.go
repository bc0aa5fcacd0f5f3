package ocr

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestWordWhoseBoundsCoverOtherWordsLosesMerge(t *testing.T) {
	const glyphHeight = 22
	overwide := []recognizedWord{{text: "valve", bounds: image.Rect(0, 0, 178, 26), confidence: 96}}
	expected := []recognizedWord{
		{text: "valve", bounds: image.Rect(0, 0, 79, 26), confidence: 92},
		{text: "OFF", bounds: image.Rect(116, 0, 178, 26), confidence: 90},
	}

	merged := mergeWords(distrustOverwideWords(overwide, glyphHeight), expected)

	assert.Equal(t, expected, merged)
}

func TestCorrectSpelling(t *testing.T) {
	expectedByText := map[string]string{"Ibs.": "lbs.", "2400Ibs": "2400lbs", "Ib": "lb", "IIluminates": "Illuminates", "Idle": "Idle", "II": "II"}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, correctSpelling(text))
	}
}

func TestFindBoldWordsJudgesWholePhrase(t *testing.T) {
	const glyphHeight = 22
	words := []recognizedWord{
		{text: "Weight", bounds: image.Rect(0, 0, 100, 26)},
		{text: "limits", bounds: image.Rect(110, 0, 200, 26)},
		{text: "Master", bounds: image.Rect(0, 40, 100, 66)},
		{text: "switch", bounds: image.Rect(110, 40, 200, 66)},
	}

	assert.Equal(t, []bool{true, true, false, false}, findBoldWords(words, []float64{1.15, 1.14, 1.15, 1}, glyphHeight))
}

func TestTrimRepeatedDashes(t *testing.T) {
	const glyphHeight = 22
	words := []recognizedWord{{text: "-", bounds: image.Rect(81, 12, 103, 15)}, {text: "-BOTH", bounds: image.Rect(114, 0, 220, 26)}}

	assert.Equal(t, "BOTH", trimRepeatedDashes(words, glyphHeight)[1].text)
}
