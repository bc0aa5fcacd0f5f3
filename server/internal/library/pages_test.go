package library_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/library"
)

func loadHandbook(t *testing.T, pagesJSON string) (corpus *library.Corpus, pagesPath string) {
	t.Helper()
	contentDir := t.TempDir()
	pagesPath = filepath.Join(contentDir, "library", "phak", "pages.json")
	writeFile(t, pagesPath, []byte(pagesJSON))
	writeFile(t, filepath.Join(contentDir, "library", "documents.json"), []byte(`[{"id": "phak", "text": {}}]`))
	corpus, err := library.LoadCorpus(contentDir)
	require.NoError(t, err)
	return corpus, pagesPath
}

func TestFindPageReadsAfterWhitespaceAndMultibyteText(t *testing.T) {
	corpus, _ := loadHandbook(t, `[
		{"locator": "1-1", "text": "15 °C"} ,
		{"locator": "1-2", "text": "Lift"}
	]`)

	found, err := corpus.FindPage("phak", "1-2")

	require.NoError(t, err)
	assert.Equal(t, "Lift", found.Text)
}

func TestFindPageFailsWhenAnotherPageIsAtItsOffset(t *testing.T) {
	corpus, pagesPath := loadHandbook(t, `[{"locator": "1-1", "text": "Lift"}]`)
	writeFile(t, pagesPath, []byte(`[{"locator": "1-2", "text": "Drag"}]`))

	_, err := corpus.FindPage("phak", "1-1")

	assert.ErrorContains(t, err, "changed after startup")
}
