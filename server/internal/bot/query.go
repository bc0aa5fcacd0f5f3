package bot

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"runup/server/internal/records"
)

const (
	maxTermCount    = 24
	maxPhraseLength = 5
	// A Spanish word is searched by prefix, because FTS5 stems English only.
	minSpanishPrefixLength = 5
)

// thousandsPattern matches "10000", which the content writes as "10,000".
var thousandsPattern = regexp.MustCompile(`^(\d{1,2})(\d00)$`)

var characterFolder = strings.NewReplacer("á", "a", "é", "e", "í", "i", "ó", "o", "ú", "u", "ü", "u", "ñ", "n")

// splitWords tokenizes as FTS5's unicode61 does, so no word contains FTS5 query syntax.
func splitWords(text string) []string {
	return strings.FieldsFunc(characterFolder.Replace(strings.ToLower(text)), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

func normalizeText(text string) string {
	return strings.Join(splitWords(text), " ")
}

func containsPhrase(normalizedText, phrase string) bool {
	return strings.Contains(" "+normalizedText+" ", " "+phrase+" ")
}

// term is a word or glossary phrase of a question.
type term struct {
	text string
	// synonyms is empty unless text is in the glossary or has another spelling.
	synonyms []string
}

func (t term) listPhrases() []string {
	return append([]string{t.text}, t.synonyms...)
}

// formatExpression returns the FTS5 expression that matches the term or any of its synonyms.
func (t term) formatExpression(in language) string {
	expression := `("` + strings.Join(t.listPhrases(), `" OR "`) + `"`
	if letters := []rune(t.text); in == spanish && len(letters) > minSpanishPrefixLength {
		expression += ` OR "` + string(letters[:max(minSpanishPrefixLength, len(letters)-3)]) + `"*`
	}
	return expression + ")"
}

type query struct {
	text     string
	language language
	terms    []term
	profile  records.Profile
}

type queryParser struct {
	synonymsByPhrase map[string][]string
	stopWords        map[language][]string
}

func newQueryParser(source knowledge) queryParser {
	parser := queryParser{synonymsByPhrase: map[string][]string{}, stopWords: source.StopWords}
	for _, group := range source.Synonyms {
		for _, phrase := range group {
			key := normalizeText(phrase)
			for _, synonym := range group {
				if synonym != phrase {
					parser.synonymsByPhrase[key] = append(parser.synonymsByPhrase[key], normalizeText(synonym))
				}
			}
		}
	}
	return parser
}

func (p queryParser) parse(text string) query {
	return p.parseIn(text, p.detectLanguage(text))
}

func (p queryParser) parseIn(text string, in language) query {
	words := splitWords(text)
	parsed := query{text: text, language: in}
	for len(words) > 0 && len(parsed.terms) < maxTermCount {
		next, wordCount := p.readTerm(words)
		words = words[wordCount:]
		isStopWord := len(next.synonyms) == 0 && slices.Contains(p.stopWords[parsed.language], next.text)
		isRepeated := slices.ContainsFunc(parsed.terms, func(other term) bool {
			return slices.Contains(other.listPhrases(), next.text)
		})
		if !isStopWord && !isRepeated {
			parsed.terms = append(parsed.terms, next)
		}
	}
	return parsed
}

// readTerm returns the longest glossary phrase at the start of words, else the first word.
func (p queryParser) readTerm(words []string) (next term, wordCount int) {
	for wordCount := min(len(words), maxPhraseLength); wordCount > 0; wordCount-- {
		phrase := strings.Join(words[:wordCount], " ")
		for _, candidate := range []string{phrase, strings.TrimSuffix(phrase, "s")} {
			if synonyms, ok := p.synonymsByPhrase[candidate]; ok {
				return term{text: candidate, synonyms: synonyms}, wordCount
			}
		}
	}
	if parts := thousandsPattern.FindStringSubmatch(words[0]); parts != nil {
		return term{text: words[0], synonyms: []string{parts[1] + " " + parts[2]}}, 1
	}
	return term{text: words[0]}, 1
}

func (p queryParser) detectLanguage(text string) language {
	spanishScore := strings.Count(text, "¿")
	for _, word := range splitWords(text) {
		if slices.Contains(p.stopWords[spanish], word) {
			spanishScore++
		}
		if slices.Contains(p.stopWords[english], word) {
			spanishScore--
		}
	}
	if spanishScore > 0 {
		return spanish
	}
	return english
}
