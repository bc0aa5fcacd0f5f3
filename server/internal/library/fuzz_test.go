package library

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

// FuzzSearchPage checks that any query can score any page, and that no snippet splits a character.
func FuzzSearchPage(f *testing.F) {
	f.Add("density altitude", "### Density altitude\n| 15 °C | 29.92 |")
	f.Add("91.155", strings.Repeat("İ", 100)+" 91.155 "+strings.Repeat("é", 100))
	f.Add("the", "")

	f.Fuzz(func(t *testing.T, queryText, pageText string) {
		pageText = strings.ToValidUTF8(pageText, "")
		parsed := parseQuery(queryText)
		entry := document{pages: []page{newPage(LibraryPage{Locator: "1-1", Text: pageText}, byteRange{})}}

		if len(parsed.findMatches(&entry)) > 0 {
			require.True(t, utf8.ValidString(parsed.createSnippet(pageText)))
		}
	})
}
