package bot

import (
	"context"
	"errors"
	"path/filepath"
	"slices"
	"strings"
	"sync/atomic"

	"gorm.io/gorm"

	"runup/server/internal/records"
)

const (
	maxCitationCount = 3
	// minCoverage is the least share of a question that a passage must contain to answer it.
	minCoverage = 0.55
	// Below strongCoverage, official text that contains the whole question is the better answer.
	strongCoverage = 0.58
	// minScoreRatio is the least score of a further citation, relative to the first.
	minScoreRatio = 0.6
)

var refusal = localizedText{
	english: "I couldn't find a good source for that, and I won't guess. Try other words, or name the rule, system or maneuver.",
	spanish: "No encontré una buena fuente para eso y prefiero no adivinar. Prueba con otras palabras o nombra la regla, el sistema o la maniobra.",
}

// Engine answers questions. It is safe for concurrent use.
type Engine struct {
	knowledge
	contentDir, indexDir string
	parser               queryParser
	vocabulary           wordCounts
	passageIndexes       map[language]*textIndex
	// passagesByStem has several entries for a stem that questions about different figures share.
	passagesByStem map[string][]*passage
	// sectionsByLocator has the first excerpt of each CFR section and AIM paragraph.
	sectionsByLocator map[string]excerpt
	definitionsByTerm map[string]excerpt
	officialIndex     atomic.Pointer[textIndex]
}

// NewEngine loads contentDir and indexes our own content. It keeps its index files in indexDir.
func NewEngine(ctx context.Context, contentDir, indexDir string) (*Engine, error) {
	loaded, err := loadKnowledge(contentDir)
	if err != nil {
		return nil, err
	}
	engine := &Engine{
		knowledge:         loaded,
		contentDir:        contentDir,
		indexDir:          indexDir,
		parser:            newQueryParser(loaded),
		vocabulary:        wordCounts{},
		passageIndexes:    map[language]*textIndex{},
		passagesByStem:    map[string][]*passage{},
		sectionsByLocator: map[string]excerpt{},
		definitionsByTerm: map[string]excerpt{},
	}
	if err := engine.loadLookups(); err != nil {
		return nil, err
	}
	for _, indexed := range []language{english, spanish} {
		if err := engine.indexPassages(ctx, indexed); err != nil {
			return nil, errors.Join(err, engine.Close())
		}
	}
	return engine, nil
}

func (e *Engine) indexPassages(ctx context.Context, in language) error {
	var rows []indexRow
	for index, current := range e.Passages {
		text, isTranslated := current.Text[in]
		if !isTranslated {
			continue
		}
		if current.Kind != notePassage {
			stem := normalizeText(current.Title[in])
			e.passagesByStem[stem] = append(e.passagesByStem[stem], &e.Passages[index])
		}
		if current.Kind != exercisePassage {
			rows = append(rows, indexRow{RowID: index, Title: current.Title[in], Text: text, Topic: current.Topic[in]})
			for _, word := range splitWords(text) {
				e.vocabulary[word]++
			}
		}
	}
	path := filepath.Join(e.indexDir, "passages-"+string(in)+".db")
	index, err := buildIndex(ctx, path, func(tx *gorm.DB) error { return insertIndexRows(tx, rows) })
	if err == nil {
		e.passageIndexes[in] = index
	}
	return err
}

// Close closes the indexes.
func (e *Engine) Close() (err error) {
	for _, index := range e.passageIndexes {
		err = errors.Join(err, index.close())
	}
	if index := e.officialIndex.Load(); index != nil {
		err = errors.Join(err, index.close())
	}
	return err
}

// Answer replies with stored or decoded text only, and declines when none fits the question.
func (e *Engine) Answer(ctx context.Context, question string, profile records.Profile) (BotReply, error) {
	parsed := e.parser.parse(question)
	parsed.profile = profile
	lookups := []func(query) (BotReply, bool){e.lookUpStem, decodeMetar, e.lookUpACSCode, e.lookUpSection, e.lookUpAircraft}
	for _, lookUp := range lookups {
		if reply, found := lookUp(parsed); found {
			return reply, nil
		}
	}
	reply, err := e.search(ctx, parsed)
	// A question without stop words, such as "efecto suelo", is detected as English.
	if reply.Kind == BotReplyKindDeclined && parsed.language == english && language(profile.Language) == spanish {
		parsed = e.parser.parseIn(question, spanish)
		parsed.profile = profile
		return e.search(ctx, parsed)
	}
	return reply, err
}

func (e *Engine) search(ctx context.Context, parsed query) (BotReply, error) {
	matches, err := e.searchPassages(ctx, parsed)
	if err != nil {
		return BotReply{}, err
	}
	excerpts, err := e.searchExcerpts(ctx, parsed)
	if err != nil {
		return BotReply{}, err
	}
	var passageSources, excerptSources []BotCitation
	for _, match := range matches {
		if match.score >= minScoreRatio*matches[0].score {
			passageSources = append(passageSources, e.Passages[match.index].Source)
		}
	}
	for _, current := range excerpts {
		excerptSources = append(excerptSources, current.source)
	}

	definition, isDefined := e.findDefinition(parsed)
	var reply BotReply
	switch {
	case isDefined && (len(matches) == 0 || !e.isDedicatedTo(e.Passages[matches[0].index], parsed)):
		reply = createQuotationReply(definition)
		reply.Citations = selectCitations(slices.Concat(reply.Citations, passageSources))
	case len(matches) > 0 && (matches[0].coverage >= strongCoverage || len(excerpts) == 0):
		reply = createStudyReply(e.Passages[matches[0].index], parsed.language)
		reply.Citations = selectCitations(slices.Concat(passageSources, excerptSources))
	case len(excerpts) > 0:
		reply = createQuotationReply(excerpts[0])
		reply.Citations = selectCitations(slices.Concat(excerptSources[:1], passageSources, excerptSources[1:]))
	default:
		reply = BotReply{Kind: BotReplyKindDeclined, Answer: refusal.in(parsed.language), Citations: []BotCitation{}}
	}
	return reply, nil
}

// selectCitations keeps the first maxCitationCount different locators.
func selectCitations(sources []BotCitation) []BotCitation {
	var citations []BotCitation
	for _, source := range sources {
		if len(citations) < maxCitationCount && !slices.ContainsFunc(citations, source.hasSameLocator) {
			citations = append(citations, source)
		}
	}
	return citations
}

func (c BotCitation) hasSameLocator(other BotCitation) bool {
	return c.Doc == other.Doc && c.Locator == other.Locator
}

func createStudyReply(source passage, in language) BotReply {
	return BotReply{Kind: BotReplyKindStudy, Title: source.Title.in(in), Answer: source.Text.in(in), Citations: []BotCitation{source.Source}}
}

func createQuotationReply(source excerpt) BotReply {
	answer := shortenQuotation(strings.TrimSpace(source.text))
	return BotReply{Kind: BotReplyKindQuotation, Title: source.source.Heading, Answer: answer, Citations: []BotCitation{source.source}}
}
