package bot

import (
	"regexp"
	"strings"
)

// maxExtraTitleTermCount is how many terms beyond the question's a dedicated passage's title has.
const maxExtraTitleTermCount = 2

var definitionQuestionPattern = regexp.MustCompile(`^(?:what is|what s|whats|what are|what does|define) (?:an? |the )?(.+?)(?: mean| stand for)?$`)

// addDefinition files a glossary entry under its term and the abbreviation in parentheses.
func (e *Engine) addDefinition(entry excerpt) {
	name, abbreviation, _ := strings.Cut(entry.source.Locator, "(")
	e.definitionsByTerm[normalizeText(name)] = entry
	if abbreviation != "" {
		e.definitionsByTerm[normalizeText(abbreviation)] = entry
	}
}

// findDefinition returns the glossary entry that a question such as "what is a stopway" asks for.
func (e *Engine) findDefinition(parsed query) (excerpt, bool) {
	parts := definitionQuestionPattern.FindStringSubmatch(normalizeText(parsed.text))
	if parts == nil {
		return excerpt{}, false
	}
	entry, found := e.definitionsByTerm[parts[1]]
	return entry, found
}

// isDedicatedTo reports whether a passage explains the question's subject, and does not just use it.
func (e *Engine) isDedicatedTo(candidate passage, parsed query) bool {
	title := candidate.Title.in(parsed.language)
	return candidate.Kind != questionPassage &&
		countTerms(normalizeText(title), parsed.terms) == len(parsed.terms) &&
		len(e.parser.parse(title).terms) <= len(parsed.terms)+maxExtraTitleTermCount
}
