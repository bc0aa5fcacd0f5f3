package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseKeepsBoldWarningInItsSection(t *testing.T) {
	document := parseText(`
^Start
Brakes...................SET
^WARNING
^Keep ^the ^avionics ^off ^during
^Engine ^start
Master....................ON`)

	assert.Equal(t, []string{"Start"}, listHeadings(document))
	assert.Equal(t, []string{"Brakes|SET", "WARNING Keep the avionics off during Engine start|", "Master|ON"}, listPairs(document))
}

func TestParseAttachesBoldRemarkInParenthesesToItsStep(t *testing.T) {
	document := parseText(`
^Runup
Magnetos................CHECK
    ^(The ^drop ^must ^be ^under
    ^150 ^RPM ^on ^either)
Throttle.................IDLE`)

	assert.Equal(t, "(The drop must be under 150 RPM on either)", document.Sections[0].Items[0].Detail)
}

func TestParseStartsStepAfterShortNote(t *testing.T) {
	document := parseText("Carburetor heat...................ON\nNOTE WIND\nPICK A FIELD\nMixture.........................RICH")

	assert.Contains(t, listPairs(document), "PICK A FIELD|")
}
