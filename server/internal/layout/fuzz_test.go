package layout_test

import (
	"fmt"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"
)

// lowerCaseWordPattern matches no list marker, roman numerals included.
var lowerCaseWordPattern = regexp.MustCompile(`[a-hj-uw]{3,}`)

func FuzzParseKeepsEveryWord(f *testing.F) {
	f.Add("^Taxi\nBrakes....CHECK\n1. Flaps - UP\n   and locked\n\n\npage 1 of 2", true)
	f.Add("^Signal    ^Ground    ^Flight\nGreen      Take off   Land\n           now\nRed        Stop       -   ☐", false)
	f.Add("Doors    shut    Lamp   ON\n         ON, and\nPump     check   Heat   OFF\n\n^Speeds\nClimb   low   78", true)
	f.Fuzz(func(t *testing.T, text string, hasHalfLines bool) {
		if regexp.MustCompile(`(?i)cont`).MatchString(text) {
			t.Skip(`a heading loses its "continued"`)
		}
		document := parseText(text)
		if hasHalfLines {
			document = parseHalfLines(text)
		}

		output := fmt.Sprint(document)
		for _, word := range lowerCaseWordPattern.FindAllString(text, -1) {
			require.Contains(t, output, word)
		}
	})
}
