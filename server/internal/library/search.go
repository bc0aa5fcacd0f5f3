package library

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

// The app's offline search, src/features/library/search/search-pages.ts, ranks by the same rules.
const (
	maxResultCount        = 50
	maxCountedOccurrences = 8
	headingEqualsScore    = 60
	headingPhraseScore    = 30
	headingTermScore      = 8
	phraseScore           = 5
	minProseLength        = 100
	snippetLeadLength     = 50
	snippetLength         = 170
)

var (
	wordPattern   = regexp.MustCompile(`[a-z0-9]+(?:[./-][a-z0-9]+)*`)
	stopWords     = []string{"a", "an", "and", "are", "for", "how", "in", "is", "of", "the", "to", "what"}
	markupRemover = strings.NewReplacer("###", " ", "|", " ")
)

type query struct {
	phrase string
	// terms are the words that a page must contain.
	terms []string
}

type match struct {
	document *document
	page     *page
	score    int
}

// Search returns the pages that contain every term of text, best first. An empty documentID
// searches every document on a shelf.
func (c *Corpus) Search(text, documentID string) ([]LibrarySearchResult, error) {
	parsed := parseQuery(text)
	var matches []match
	for index := range c.documents {
		entry := &c.documents[index]
		if entry.ID == documentID || (documentID == "" && entry.isShelved()) {
			matches = append(matches, parsed.findMatches(entry)...)
		}
	}
	slices.SortStableFunc(matches, func(a, b match) int { return cmp.Compare(b.score, a.score) })

	results := make([]LibrarySearchResult, min(len(matches), maxResultCount))
	for index := range results {
		found := matches[index]
		original, err := readPage(found.document.joinPath(LibraryFileKindText), found.page)
		if err != nil {
			return nil, err
		}
		results[index] = LibrarySearchResult{
			Doc:     found.document.Doc,
			Locator: original.Locator,
			Heading: original.Heading,
			Snippet: parsed.createSnippet(original.Text),
		}
	}
	return results, nil
}

func parseQuery(text string) query {
	words := wordPattern.FindAllString(strings.ToLower(text), -1)
	phrase := strings.Join(words, " ")
	terms := slices.DeleteFunc(words, func(word string) bool { return slices.Contains(stopWords, word) })
	return query{phrase: phrase, terms: terms}
}

func (q query) findMatches(entry *document) []match {
	if len(q.terms) == 0 {
		return nil
	}
	var matches []match
	for index := range entry.pages {
		candidate := &entry.pages[index]
		if entry.isIndexPage(candidate.locator) {
			continue
		}
		if score := q.scorePage(candidate); score > 0 {
			matches = append(matches, match{document: entry, page: candidate, score: score})
		}
	}
	return matches
}

// scorePage returns 0 when a term occurs in neither the title nor the text.
func (q query) scorePage(candidate *page) int {
	score := 0
	for _, term := range q.terms {
		termScore := len(findOccurrences(candidate.lowerText, term))
		if len(findOccurrences(candidate.lowerTitle, term)) > 0 {
			termScore += headingTermScore
		}
		if termScore == 0 {
			return 0
		}
		score += termScore
	}
	if candidate.lowerHeading == q.phrase || strings.EqualFold(candidate.locator, q.phrase) {
		score += headingEqualsScore
	}
	if len(findOccurrences(candidate.lowerTitle, q.phrase)) > 0 {
		score += headingPhraseScore
	}
	return score + phraseScore*len(findOccurrences(candidate.lowerText, q.phrase))
}

// createSnippet excerpts the first paragraph of prose that matches, else any line that does.
func (q query) createSnippet(text string) string {
	lines := strings.Split(text, "\n")
	proseLines := slices.DeleteFunc(slices.Clone(lines), func(line string) bool { return len(line) < minProseLength })
	candidateLines := slices.Concat(proseLines, lines)
	for _, term := range slices.Concat([]string{q.phrase}, q.terms) {
		for _, line := range candidateLines {
			if offsets := findOccurrences(strings.ToLower(line), term); len(offsets) > 0 {
				// Lowercasing changes the byte length of a few characters.
				return createExcerpt(line, min(offsets[0], len(line)))
			}
		}
	}
	return createExcerpt(candidateLines[0], 0)
}

func createExcerpt(line string, matchOffset int) string {
	startOffset := max(0, matchOffset-snippetLeadLength)
	endOffset := min(len(line), startOffset+snippetLength)
	words := strings.Fields(markupRemover.Replace(line[startOffset:endOffset]))
	// The first and last words of an excerpt can be cut short, even inside a character.
	if len(words) > 0 && startOffset > 0 {
		words[0] = "…"
	}
	if len(words) > 0 && endOffset < len(line) {
		words[len(words)-1] = "…"
	}
	return strings.Join(words, " ")
}

// findOccurrences returns up to maxCountedOccurrences offsets where term starts a word.
func findOccurrences(text, term string) []int {
	var offsets []int
	for searchOffset := 0; len(offsets) < maxCountedOccurrences; {
		index := strings.Index(text[searchOffset:], term)
		if index < 0 {
			break
		}
		offset := searchOffset + index
		if offset == 0 || !isLetterOrDigit(text[offset-1]) {
			offsets = append(offsets, offset)
		}
		searchOffset = offset + 1
	}
	return offsets
}

func isLetterOrDigit(character byte) bool {
	return ('a' <= character && character <= 'z') || ('0' <= character && character <= '9')
}
