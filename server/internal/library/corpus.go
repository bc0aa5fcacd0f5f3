package library

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"runup/server/internal/apperror"
)

var fileNames = map[LibraryFileKind]string{LibraryFileKindText: "pages.json", LibraryFileKindPDF: "original.pdf"}

// document is an entry of library/documents.json. Text is nil without FAA data.
type document struct {
	Doc        string            `json:"doc"`
	ID         string            `json:"id"`
	Shelf      string            `json:"shelf"`
	Superseded bool              `json:"superseded"`
	Chapters   map[string]string `json:"chapters"`
	Text       *LibraryFile      `json:"text"`
	PDF        *LibraryFile      `json:"pdf"`

	pages []page
}

func (d document) isShelved() bool {
	return !d.Superseded && d.Shelf != "supplements"
}

func (d document) isIndexPage(locator string) bool {
	chapterKey, _, _ := strings.Cut(locator, "-")
	return d.Chapters[chapterKey] == "Index"
}

// page adds the lowercase copies that search scans.
type page struct {
	LibraryPage
	lowerHeading, lowerTitle, lowerText string
}

// Corpus holds the official text of the documents that the content compiler wrote.
type Corpus struct {
	directory string
	documents []document
}

// LoadCorpus reads contentDir/library. A missing directory is an empty corpus.
func LoadCorpus(contentDir string) (*Corpus, error) {
	corpus := &Corpus{directory: filepath.Join(contentDir, "library")}
	var documents []document
	err := readJSON(filepath.Join(corpus.directory, "documents.json"), &documents)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	for _, entry := range documents {
		if entry.Text == nil {
			continue
		}
		var pages []LibraryPage
		if err := readJSON(corpus.joinPath(entry.ID, LibraryFileKindText), &pages); err != nil {
			return nil, err
		}
		for _, source := range pages {
			entry.pages = append(entry.pages, newPage(source))
		}
		corpus.documents = append(corpus.documents, entry)
	}
	return corpus, nil
}

// Catalog lists the downloadable files of each document.
func (c *Corpus) Catalog() LibraryCatalog {
	entries := make([]LibraryCatalogEntry, len(c.documents))
	for index, entry := range c.documents {
		entries[index] = LibraryCatalogEntry{ID: entry.ID, Text: *entry.Text, PDF: entry.PDF}
	}
	return LibraryCatalog{Documents: entries}
}

// ShelvedPage is a page with the key and shelf of its document.
type ShelvedPage struct {
	LibraryPage
	Doc, Shelf string
}

// ListShelvedPages returns the pages that a search of every document covers.
func (c *Corpus) ListShelvedPages() []ShelvedPage {
	var pages []ShelvedPage
	for _, entry := range c.documents {
		for _, candidate := range entry.pages {
			if entry.isShelved() && !entry.isIndexPage(candidate.Locator) {
				pages = append(pages, ShelvedPage{LibraryPage: candidate.LibraryPage, Doc: entry.Doc, Shelf: entry.Shelf})
			}
		}
	}
	return pages
}

// FindPage returns the text of a document at locator.
func (c *Corpus) FindPage(documentID, locator string) (LibraryPage, error) {
	entry, err := c.findDocument(documentID)
	if err != nil {
		return LibraryPage{}, err
	}
	for _, candidate := range entry.pages {
		if candidate.Locator == locator {
			return candidate.LibraryPage, nil
		}
	}
	return LibraryPage{}, apperror.New(apperror.NotFound, "This document has no such page.")
}

// FindFilePath returns the path of a document's file if version is its current one.
func (c *Corpus) FindFilePath(documentID string, kind LibraryFileKind, version string) (string, error) {
	entry, err := c.findDocument(documentID)
	if err != nil {
		return "", err
	}
	file := entry.Text
	if kind == LibraryFileKindPDF {
		file = entry.PDF
	}
	if file == nil {
		return "", apperror.New(apperror.NotFound, "This document has no PDF.")
	}
	if file.Version != version {
		return "", apperror.New(apperror.Conflict, "This document has a new edition. Download it again.")
	}
	return c.joinPath(entry.ID, kind), nil
}

func (c *Corpus) findDocument(documentID string) (document, error) {
	for _, entry := range c.documents {
		if entry.ID == documentID {
			return entry, nil
		}
	}
	return document{}, apperror.New(apperror.NotFound, "The official text of this document is not available.")
}

func (c *Corpus) joinPath(documentID string, kind LibraryFileKind) string {
	return filepath.Join(c.directory, documentID, fileNames[kind])
}

func newPage(source LibraryPage) page {
	lowerHeading := ""
	if source.Heading != nil {
		lowerHeading = strings.ToLower(*source.Heading)
	}
	return page{
		LibraryPage:  source,
		lowerHeading: lowerHeading,
		lowerTitle:   strings.ToLower(source.Locator) + " " + lowerHeading,
		lowerText:    strings.ToLower(source.Text),
	}
}

func readJSON(path string, target any) error {
	data, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return fmt.Errorf("read library file: %w", err)
	}
	if err := json.Unmarshal(data, target); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}
