package library

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"strings"
)

// byteRange locates one page's JSON object in pages.json.
type byteRange struct {
	offset, length int64
}

// page holds the lowercase copies that search scans. The original stays on disk, which halves the
// memory of the corpus.
type page struct {
	locator                             string
	lowerHeading, lowerTitle, lowerText string
	fileRange                           byteRange
}

func newPage(source LibraryPage, fileRange byteRange) page {
	lowerHeading := ""
	if source.Heading != nil {
		lowerHeading = strings.ToLower(*source.Heading)
	}
	return page{
		locator:      source.Locator,
		lowerHeading: lowerHeading,
		lowerTitle:   strings.ToLower(source.Locator) + " " + lowerHeading,
		lowerText:    strings.ToLower(source.Text),
		fileRange:    fileRange,
	}
}

// decodePages calls visit with each element of the JSON array at path.
func decodePages(path string, visit func(LibraryPage, byteRange)) error {
	data, err := os.ReadFile(path)
	if err != nil {
		return fmt.Errorf("read library file: %w", err)
	}
	decoder := json.NewDecoder(bytes.NewReader(data))
	if _, err := decoder.Token(); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	for decoder.More() {
		startOffset := decoder.InputOffset()
		var decoded LibraryPage
		if err := decoder.Decode(&decoded); err != nil {
			return fmt.Errorf("decode %s: %w", path, err)
		}
		// startOffset precedes the comma between elements.
		object := bytes.TrimLeft(data[startOffset:decoder.InputOffset()], ", \t\r\n")
		length := int64(len(object))
		visit(decoded, byteRange{offset: decoder.InputOffset() - length, length: length})
	}
	if _, err := decoder.Token(); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}

// readPage reads the original of indexed from path. It fails if the page has moved since decodePages.
func readPage(path string, indexed *page) (LibraryPage, error) {
	file, err := os.Open(path)
	if err != nil {
		return LibraryPage{}, fmt.Errorf("open library file: %w", err)
	}
	defer file.Close()
	data := make([]byte, indexed.fileRange.length)
	if _, err := file.ReadAt(data, indexed.fileRange.offset); err != nil {
		return LibraryPage{}, fmt.Errorf("read page %q of %s: %w", indexed.locator, path, err)
	}
	var original LibraryPage
	if err := json.Unmarshal(data, &original); err != nil || original.Locator != indexed.locator {
		return LibraryPage{}, fmt.Errorf("page %q is not at offset %d of %s: the file changed after startup",
			indexed.locator, indexed.fileRange.offset, path)
	}
	return original, nil
}
