package library

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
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

	directory string
	pages     []page
}

func (d document) joinPath(kind LibraryFileKind) string {
	return filepath.Join(d.directory, fileNames[kind])
}

func (d document) isShelved() bool {
	return !d.Superseded && d.Shelf != "supplements"
}

func (d document) isIndexPage(locator string) bool {
	chapterKey, _, _ := strings.Cut(locator, "-")
	return d.Chapters[chapterKey] == "Index"
}

// Corpus holds the official text of the documents that the content compiler wrote.
type Corpus struct {
	documents []document
}

// LoadCorpus reads contentDir/library. A missing directory is an empty corpus.
func LoadCorpus(contentDir string) (*Corpus, error) {
	documents, err := readDocuments(contentDir)
	if err != nil {
		return nil, err
	}
	for index := range documents {
		entry := &documents[index]
		err := decodePages(entry.joinPath(LibraryFileKindText), func(source LibraryPage, fileRange byteRange) {
			entry.pages = append(entry.pages, newPage(source, fileRange))
		})
		if err != nil {
			return nil, err
		}
	}
	return &Corpus{documents: documents}, nil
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

// VisitShelvedPages calls visit once per document in contentDir, with those of its pages that a
// search of every document covers. It holds one document in memory at a time.
func VisitShelvedPages(contentDir string, visit func([]ShelvedPage) error) error {
	documents, err := readDocuments(contentDir)
	if err != nil {
		return err
	}
	for _, entry := range documents {
		if !entry.isShelved() {
			continue
		}
		var pages []ShelvedPage
		err := decodePages(entry.joinPath(LibraryFileKindText), func(source LibraryPage, _ byteRange) {
			if !entry.isIndexPage(source.Locator) {
				pages = append(pages, ShelvedPage{LibraryPage: source, Doc: entry.Doc, Shelf: entry.Shelf})
			}
		})
		if err != nil {
			return err
		}
		if err := visit(pages); err != nil {
			return err
		}
	}
	return nil
}

// FindPage returns the text of a document at locator.
func (c *Corpus) FindPage(documentID, locator string) (LibraryPage, error) {
	entry, err := c.findDocument(documentID)
	if err != nil {
		return LibraryPage{}, err
	}
	for _, candidate := range entry.pages {
		if candidate.locator == locator {
			return readPage(entry.joinPath(LibraryFileKindText), &candidate)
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
	return entry.joinPath(kind), nil
}

func (c *Corpus) findDocument(documentID string) (document, error) {
	for _, entry := range c.documents {
		if entry.ID == documentID {
			return entry, nil
		}
	}
	return document{}, apperror.New(apperror.NotFound, "The official text of this document is not available.")
}

// readDocuments returns the documents that have text, without their pages.
func readDocuments(contentDir string) ([]document, error) {
	directory := filepath.Join(contentDir, "library")
	path := filepath.Join(directory, "documents.json")
	data, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read library file: %w", err)
	}
	var documents []document
	if err := json.Unmarshal(data, &documents); err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	for index := range documents {
		documents[index].directory = filepath.Join(directory, documents[index].ID)
	}
	return slices.DeleteFunc(documents, func(entry document) bool { return entry.Text == nil }), nil
}
