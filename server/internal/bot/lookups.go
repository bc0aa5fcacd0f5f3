package bot

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"runup/server/internal/records"
)

const (
	maxSectionNoteCount = 3
	// Without a cue, a longer question more likely holds a frequency or a decimal than a section.
	maxUncuedTermCount = 4
)

var (
	acsCodePattern    = regexp.MustCompile(`(?i)\b([A-Z]{2,3}\.[IVX]+\.[A-Z](?:\.[KRS]\d+)?)([a-z])?\b`)
	sectionPattern    = regexp.MustCompile(`\b(?:\d{2,3}\.\d{1,4}|\d{1,2}-\d{1,2}-\d{1,2})\b`)
	sectionCuePattern = regexp.MustCompile(`(?i)§|\b(?:cfr|far|aim|section|secci[oó]n|part|reg|regulation)\b`)
)

// lookUpStem answers a question of the bank, as "Ask about this" sends it, and adds the study note
// that cites the same source.
func (e *Engine) lookUpStem(parsed query) (BotReply, bool) {
	candidates := e.passagesByStem[normalizeText(parsed.text)]
	if len(candidates) == 0 {
		return BotReply{}, false
	}
	first := candidates[0]
	var paragraphs []string
	if !slices.ContainsFunc(candidates, func(other *passage) bool { return other.Text[english] != first.Text[english] }) {
		paragraphs = append(paragraphs, first.Text.in(parsed.language))
	}
	if notes := e.listNotes(first.Source.hasSameLocator, parsed.profile); len(notes) > 0 {
		sameLessonIndex := slices.IndexFunc(notes, func(note passage) bool { return note.Topic[english] == first.Topic[english] })
		if sameLessonIndex >= 0 {
			paragraphs = append(paragraphs, notes[sameLessonIndex].Text.in(parsed.language))
		}
	}
	reply := BotReply{Kind: BotReplyKindStudy, Answer: strings.Join(paragraphs, "\n\n"), Citations: []BotCitation{first.Source}}
	return reply, len(paragraphs) > 0
}

func (e *Engine) lookUpACSCode(parsed query) (BotReply, bool) {
	groups := acsCodePattern.FindStringSubmatch(parsed.text)
	if groups == nil {
		return BotReply{}, false
	}
	code := strings.ToUpper(groups[1]) + strings.ToLower(groups[2])
	entry, found := e.ACSEntries[code]
	title := code + ", " + entry.TaskTitle
	return BotReply{Kind: BotReplyKindQuotation, Title: title, Answer: entry.Text, Citations: []BotCitation{entry.Source}}, found
}

// lookUpSection explains a CFR section or AIM paragraph with our notes on it, else quotes its start.
func (e *Engine) lookUpSection(parsed query) (BotReply, bool) {
	locator := sectionPattern.FindString(parsed.text)
	if locator == "" || (len(parsed.terms) > maxUncuedTermCount && !sectionCuePattern.MatchString(parsed.text)) {
		return BotReply{}, false
	}
	isSection := func(source BotCitation) bool {
		return source.Locator == locator && hasSections(source.Doc)
	}
	if notes := e.listNotes(isSection, parsed.profile); len(notes) > 0 {
		var paragraphs []string
		for _, note := range notes[:min(len(notes), maxSectionNoteCount)] {
			paragraphs = append(paragraphs, note.Title.in(parsed.language)+": "+note.Text.in(parsed.language))
		}
		source := notes[0].Source
		return BotReply{Kind: BotReplyKindStudy, Title: source.Heading, Answer: strings.Join(paragraphs, "\n\n"), Citations: []BotCitation{source}}, true
	}
	section, found := e.sectionsByLocator[locator]
	return createQuotationReply(section), found
}

// hasSections reports whether the locators of doc are CFR sections or AIM paragraphs.
func hasSections(doc string) bool {
	return doc == "AIM" || strings.Contains(doc, "CFR")
}

// listNotes returns the study notes on a source, those of the user's course first.
func (e *Engine) listNotes(isSource func(BotCitation) bool, profile records.Profile) []passage {
	var notes []passage
	for _, candidate := range e.Passages {
		if candidate.Kind == notePassage && isSource(candidate.Source) {
			notes = append(notes, candidate)
		}
	}
	slices.SortStableFunc(notes, func(a, b passage) int { return cmp.Compare(computeBoost(b, profile), computeBoost(a, profile)) })
	return notes
}
