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
