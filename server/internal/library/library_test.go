package library_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/httpapi"
	"runup/server/internal/library"
)

const pdfContent = "%PDF-0123456789"

// searchVectors is testdata/search.json, which the app's offline search also runs.
type searchVectors struct {
	Chapters map[string]string
	Pages    []library.LibraryPage
	Cases    []struct {
		Name, Query, ExpectedSnippet string
		ExpectedLocators             []string
	}
}

func readVectors(t *testing.T) searchVectors {
	t.Helper()
	data, err := os.ReadFile("testdata/search.json")
	require.NoError(t, err)
	var vectors searchVectors
	require.NoError(t, json.Unmarshal(data, &vectors))
	return vectors
}

func writeFile(t *testing.T, path string, data []byte) {
	t.Helper()
	require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o750))
	require.NoError(t, os.WriteFile(path, data, 0o600))
}

func writeJSON(t *testing.T, path string, value any) {
	t.Helper()
	data, err := json.Marshal(value)
	require.NoError(t, err)
	writeFile(t, path, data)
}

// newClient serves a handbook with a PDF, its superseded edition, and a document without text.
func newClient(t *testing.T) *apptest.Client {
	t.Helper()
	vectors := readVectors(t)
	file := library.LibraryFile{SizeBytes: len(pdfContent), Version: "one"}
	server := apptest.NewServerWithOptions(t, func(options *app.Options) {
		directory := filepath.Join(options.Config.ContentDir, "library")
		writeJSON(t, filepath.Join(directory, "documents.json"), []map[string]any{
			{"doc": "Handbook", "id": "handbook", "chapters": vectors.Chapters, "text": file, "pdf": file},
			{"doc": "Earlier", "id": "earlier", "superseded": true, "text": file},
			{"doc": "Absent", "id": "absent"},
		})
		writeJSON(t, filepath.Join(directory, "handbook", "pages.json"), vectors.Pages)
		writeJSON(t, filepath.Join(directory, "earlier", "pages.json"), vectors.Pages)
		writeFile(t, filepath.Join(directory, "handbook", "original.pdf"), []byte(pdfContent))
	}, library.Register)
	return server.SignIn("pilot@example.com")
}

func TestCatalogListsOnlyDocumentsWithText(t *testing.T) {
	catalog := apptest.Decode[library.LibraryCatalog](newClient(t).Get("/library/documents"))
	require.Len(t, catalog.Documents, 2)
	assert.Equal(t, "handbook", catalog.Documents[0].ID)
}

func TestCatalogIsEmptyWithoutFAAData(t *testing.T) {
	client := apptest.NewServer(t, library.Register).SignIn("pilot@example.com")
	assert.JSONEq(t, `{"documents": []}`, string(client.Get("/library/documents").Body))
}

func TestCatalogRequiresSession(t *testing.T) {
	client := apptest.NewServer(t, library.Register).NewAnonymousClient()
	client.Get("/library/documents").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestGetPageReturnsText(t *testing.T) {
	page := apptest.Decode[library.LibraryPage](newClient(t).Get("/library/documents/handbook/page?locator=91.155"))
	assert.Equal(t, "Remain clear of clouds and of ice.", page.Text)
}

func TestMissingResourcesAreNotFound(t *testing.T) {
	client := newClient(t)
	for name, path := range map[string]string{
		"locator":  "/library/documents/handbook/page?locator=9-9",
		"text":     "/library/documents/absent/page?locator=1-1",
		"document": "/library/documents/unknown/files/text?version=one",
		"PDF":      "/library/documents/earlier/files/pdf?version=one",
	} {
		assert.Equal(t, http.StatusNotFound, client.Get(path).Status, name)
	}
}

func TestDownloadReturnsRequestedRange(t *testing.T) {
	header := http.Header{"Range": {"bytes=5-8"}}
	response := newClient(t).SendRaw(http.MethodGet, "/library/documents/handbook/files/pdf?version=one", header, nil)
	response.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, "0123", string(response.Body))
}

func TestDownloadRejectsEarlierVersion(t *testing.T) {
	newClient(t).Get("/library/documents/handbook/files/pdf?version=zero").RequireError(http.StatusConflict, "conflict")
}

func TestSearchVectors(t *testing.T) {
	client := newClient(t)
	for _, testCase := range readVectors(t).Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			response := client.Get("/library/search?query=" + url.QueryEscape(testCase.Query))
			results := apptest.Decode[library.LibrarySearchResults](response).Results
			locators := []string{}
			for _, result := range results {
				locators = append(locators, result.Locator)
			}
			require.Equal(t, testCase.ExpectedLocators, locators)
			if testCase.ExpectedSnippet != "" {
				assert.Equal(t, testCase.ExpectedSnippet, results[0].Snippet)
			}
		})
	}
}

func TestSearchIsLimitedToDocument(t *testing.T) {
	response := newClient(t).Get("/library/search?query=clouds&documentId=earlier")
	results := apptest.Decode[library.LibrarySearchResults](response).Results
	require.Len(t, results, 1)
	assert.Equal(t, "Earlier", results[0].Doc)
}

func TestBookmarkIsAccepted(t *testing.T) {
	fields := map[string]string{"doc": "AIM", "locator": "4-3-13", "heading": "Light Signals", "createdAt": "2027-01-11T03:00:00Z"}
	assert.Equal(t, httpapi.StatusAccepted, newClient(t).EditRecord("libraryBookmarks", "bookmark-1", fields).Status)
}

func BenchmarkSearch(b *testing.B) {
	corpus, err := library.LoadCorpus("../../../generated/server")
	require.NoError(b, err)
	if len(corpus.Catalog().Documents) == 0 {
		b.Skip("the content was compiled without FAA data")
	}
	for b.Loop() {
		_, err := corpus.Search("density altitude", "")
		require.NoError(b, err)
	}
}
