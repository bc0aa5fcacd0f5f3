package uploads

import (
	"encoding/json"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"

	"runup/server"
	"runup/server/internal/apperror"
	"runup/server/internal/httpapi"
	"runup/server/internal/layout"
)

// FuzzCreateChecklist checks that any text is refused with a reason, or becomes a valid record.
func FuzzCreateChecklist(f *testing.F) {
	contract, err := httpapi.LoadContract(server.OpenAPI)
	require.NoError(f, err)
	schema, err := contract.Schema("OwnChecklist")
	require.NoError(f, err)
	f.Add("BEFORE TAKEOFF\nBrakes ...... SET\nFlaps ...... UP\nMixture ...... RICH\nTrim ...... SET\fENGINE FIRE\n1. Mixture - CUTOFF\n2. Fuel - OFF")
	f.Add("START              TAXI\nBrakes ... SET     Brakes ... TEST\nFuel ... ON        Lights ... ON\nIf cold:           Trim ... SET")
	f.Add("SPEEDS\nVx     62     KIAS\nVy     74     KIAS\n       68\n•\n....\n-")

	f.Fuzz(func(t *testing.T, text string) {
		var pages []layout.Page
		for pageText := range strings.SplitSeq(strings.ToValidUTF8(text, ""), "\f") {
			pages = append(pages, layOutMonospacedPage(pageText))
		}

		checklist, err := createChecklist(pages[:min(len(pages), maxPageCount)], "checklist.pdf")

		if err != nil {
			var failure *apperror.Error
			require.ErrorAs(t, err, &failure)
			return
		}
		encoded, err := json.Marshal(checklist)
		require.NoError(t, err)
		var fields any
		require.NoError(t, json.Unmarshal(encoded, &fields))
		require.NoError(t, schema.Validate("checklist", fields))
	})
}

// layOutMonospacedPage positions each word by its line and column. Words in capitals are bold.
func layOutMonospacedPage(text string) (page layout.Page) {
	const fontSize, characterWidth, lineHeight = 10, 5, 13
	for lineIndex, line := range strings.Split(text, "\n") {
		columnIndex := 0
		for word := range strings.SplitSeq(line, " ") {
			if word != "" && !strings.ContainsFunc(word, unicode.IsSpace) {
				page.Words = append(page.Words, layout.Word{
					Text: word, Size: fontSize, IsBold: word == strings.ToUpper(word), CenterY: float64(lineIndex * lineHeight),
					Left: float64(columnIndex * characterWidth), Right: float64((columnIndex + len(word)) * characterWidth),
				})
			}
			columnIndex += len(word) + 1
		}
	}
	return page
}
