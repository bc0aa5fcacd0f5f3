package bot

import (
	"context"
	"regexp"
	"strings"

	"runup/server/internal/library"
)

const (
	minExcerptLength   = 60
	maxQuotationLength = 600
	// The official text is large enough that a few unrelated words meet by chance, though rarely
	// within this many words of each other.
	nearDistance = "20"
)

// blockAnchorPattern matches the link target that ends a definition in the regulations.
var blockAnchorPattern = regexp.MustCompile(` \^[\w-]+$`)

// excerpt is a paragraph of the official text, with the list that it introduces.
type excerpt struct {
	source BotCitation
	text   string
}

func splitExcerpts(page library.ShelvedPage) []excerpt {
	// A standard lists what to know, not the answers.
	if page.Shelf == "acs" {
		return nil
	}
	source := BotCitation{Doc: page.Doc, Locator: page.Locator}
	if page.Heading != nil {
		source.Heading = *page.Heading
	}
	var excerpts []excerpt
	isListOpen := false
	for line := range strings.SplitSeq(page.Text, "\n") {
		if heading, ok := strings.CutPrefix(line, "### "); ok && page.Heading == nil {
			source.Heading = heading
		}
		text := strings.TrimPrefix(strings.TrimSpace(line), "- ")
		if strings.Contains(text, " ^") {
			text = blockAnchorPattern.ReplaceAllString(text, "")
		}
		switch {
		case strings.HasPrefix(text, "|") || strings.HasPrefix(text, "### "):
			isListOpen = false
		case len(excerpts) > 0 && (isListOpen || strings.HasPrefix(line, " ")):
			excerpts[len(excerpts)-1].text += "\n" + text
			isListOpen = !strings.HasSuffix(text, ".")
		case len(text) >= minExcerptLength:
			excerpts = append(excerpts, excerpt{source: source, text: text})
			isListOpen = strings.HasSuffix(text, ":") || strings.HasSuffix(text, "—")
		}
	}
	return excerpts
}

// loadLookups keeps the excerpts that are found without a search: definitions and sections.
func (e *Engine) loadLookups() error {
	return library.VisitShelvedPages(e.contentDir, func(pages []library.ShelvedPage) error {
		for _, page := range pages {
			_, isKnownSection := e.sectionsByLocator[page.Locator]
			isNewSection, isDefinition := hasSections(page.Doc) && !isKnownSection, page.Shelf == "glossary"
			if !isNewSection && !isDefinition {
				continue
			}
			excerpts := splitExcerpts(page)
			if len(excerpts) == 0 {
				continue
			}
			// A substring would keep the text of the whole page in memory.
			first := excerpts[0]
			first.text, first.source.Heading = strings.Clone(first.text), strings.Clone(first.source.Heading)
			if isNewSection {
				e.sectionsByLocator[page.Locator] = first
			}
			if isDefinition {
				e.addDefinition(first)
			}
		}
		return nil
	})
}

// searchExcerpts returns the best excerpts that contain every term of parsed, under a heading that
// has at least one.
func (e *Engine) searchExcerpts(ctx context.Context, parsed query) ([]excerpt, error) {
	index := e.officialIndex.Load()
	if index == nil || len(parsed.terms) == 0 {
		return nil, nil
	}
	// NEAR takes plain phrases only, so a term with synonyms can be anywhere in the excerpt.
	var termExpressions, expressions, plainPhrases []string
	for _, current := range parsed.terms {
		termExpressions = append(termExpressions, current.formatExpression(english))
		if len(current.synonyms) > 0 {
			expressions = append(expressions, current.formatExpression(english))
		} else {
			plainPhrases = append(plainPhrases, `"`+current.text+`"`)
		}
	}
	if len(plainPhrases) > 0 {
		expressions = append(expressions, "NEAR("+strings.Join(plainPhrases, " ")+", "+nearDistance+")")
	}
	expressions = append(expressions, "title : ("+strings.Join(termExpressions, " OR ")+")")
	rows, err := index.search(ctx, strings.Join(expressions, " AND "), maxCitationCount)
	if err != nil {
		return nil, err
	}
	excerpts := make([]excerpt, len(rows))
	for rank, row := range rows {
		if excerpts[rank], err = readExcerpt(ctx, index, row.RowID); err != nil {
			return nil, err
		}
		for _, current := range parsed.terms {
			excerpts[rank].source.KeyTerms = append(excerpts[rank].source.KeyTerms, current.text)
		}
	}
	return excerpts, nil
}

// shortenQuotation ends a long text at a word and marks the omission.
func shortenQuotation(text string) string {
	if len(text) <= maxQuotationLength {
		return text
	}
	return text[:max(0, strings.LastIndex(text[:maxQuotationLength], " "))] + " …"
}
