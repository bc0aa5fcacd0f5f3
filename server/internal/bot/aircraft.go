package bot

import (
	"fmt"
	"slices"
	"strings"
)

var handbookReminder = localizedText{
	english: "Your own aircraft's flight manual has the final word.",
	spanish: "El manual de vuelo de tu aeronave tiene la última palabra.",
}

// lookUpAircraft lists the speeds or limits that a question asks of an aircraft that it names.
func (e *Engine) lookUpAircraft(parsed query) (BotReply, bool) {
	text := normalizeText(parsed.text)
	reply := BotReply{Kind: BotReplyKindAircraft, Citations: []BotCitation{}}
	var paragraphs []string
	for _, named := range e.findAircraft(text) {
		lines := []string{named.Name}
		for _, figure := range named.selectFigures(parsed.terms) {
			lines = append(lines, fmt.Sprintf("%s: %g %s", figure.Label, figure.Value, figure.Unit))
		}
		if len(lines) > 1 {
			paragraphs = append(paragraphs, strings.Join(lines, "\n"))
			reply.AircraftIDs = append(reply.AircraftIDs, named.ID)
		}
	}
	reply.Answer = strings.Join(append(paragraphs, handbookReminder.in(parsed.language)), "\n\n")
	return reply, len(paragraphs) > 0
}

// findAircraft returns the aircraft with the longest alias in text: "172" names three variants.
func (e *Engine) findAircraft(text string) []aircraft {
	var found []aircraft
	bestLength := 1
	for _, candidate := range e.Aircraft {
		length := 0
		for _, alias := range candidate.Aliases {
			if containsPhrase(text, alias) {
				length = max(length, len(alias))
			}
		}
		if length > bestLength {
			found, bestLength = nil, length
		}
		if length == bestLength {
			found = append(found, candidate)
		}
	}
	return found
}

// selectFigures returns the figures whose labels have the most terms, and more than half of them.
// A question with no term but "speed" selects every speed.
func (a aircraft) selectFigures(terms []term) []aircraftFigure {
	nameWords := normalizeText(a.Name + " " + strings.Join(a.Aliases, " "))
	isSpeedTerm := func(current term) bool { return slices.Contains(current.listPhrases(), "speed") }
	figureTerms := slices.DeleteFunc(slices.Clone(terms), func(current term) bool {
		return containsPhrase(nameWords, current.text) || isSpeedTerm(current)
	})
	candidates := slices.Concat(a.Speeds, a.Limits)
	if slices.ContainsFunc(terms, isSpeedTerm) {
		candidates = a.Speeds
	}
	if len(figureTerms) == 0 {
		return a.Speeds
	}
	var selected []aircraftFigure
	bestCount := len(figureTerms)/2 + 1
	for _, figure := range candidates {
		count := countTerms(normalizeText(figure.Label), figureTerms)
		if count > bestCount {
			selected, bestCount = nil, count
		}
		if count == bestCount {
			selected = append(selected, figure)
		}
	}
	return selected
}

func countTerms(text string, terms []term) int {
	count := 0
	for _, current := range terms {
		if slices.ContainsFunc(current.listPhrases(), func(phrase string) bool { return containsPhrase(text, phrase) }) {
			count++
		}
	}
	return count
}
