package bot

import (
	"cmp"
	"context"
	"math"
	"slices"

	"runup/server/internal/records"
)

// The weights were tuned on the "tuning" questions of testdata/evaluation.json.
const (
	courseBoost        = 1.15
	otherCategoryBoost = 0.6
	adjacentTermWeight = 0.3
	glossaryTermWeight = 1.15
	titleFitWeight     = 0.3
	// A word that our content never uses is the best evidence of an off-topic question.
	unknownTermWeight = 1.3
	rerankedCount     = 30
)

// A question's explanation is written for one scenario, so it answers a general question less well.
var boostByKind = map[passageKind]float64{notePassage: 1.1, oralPassage: 1.15, questionPassage: 0.8}

type passageMatch struct {
	index int
	score float64
	// coverage is the share of the query's inverse document frequency that the passage contains.
	coverage float64
	// titleTermCount is the number of the query's terms in the title or topic.
	titleTermCount int
}

// searchPassages returns the passages that have minCoverage of parsed, best first. A lone word
// outside the glossary must be a passage's subject.
func (e *Engine) searchPassages(ctx context.Context, parsed query) ([]passageMatch, error) {
	matches := make([]passageMatch, len(e.Passages))
	totalWeight := 0.0
	for _, current := range parsed.terms {
		rows, err := e.searchTerm(ctx, current, parsed.language)
		if err != nil {
			return nil, err
		}
		weight := math.Log(1 + float64(len(e.Passages))/float64(1+len(rows)))
		if len(rows) == 0 {
			weight *= unknownTermWeight
		} else if len(current.synonyms) > 0 {
			weight *= glossaryTermWeight
		}
		totalWeight += weight
		for _, row := range rows {
			// Dividing by the best row's score keeps a term with many synonyms from outweighing others.
			matches[row.RowID].score += weight * math.Sqrt(row.Score/rows[0].Score)
			matches[row.RowID].coverage += weight
			if row.IsInTitle {
				matches[row.RowID].titleTermCount++
			}
		}
	}
	if err := e.addAdjacencyScores(ctx, parsed, matches); err != nil {
		return nil, err
	}
	var ranked []passageMatch
	for index, match := range matches {
		if match.coverage == 0 || match.coverage < minCoverage*totalWeight {
			continue
		}
		if match.titleTermCount > 0 || len(parsed.terms) > 1 || len(parsed.terms[0].synonyms) > 0 {
			match.index, match.coverage = index, match.coverage/totalWeight
			match.score *= computeBoost(e.Passages[index], parsed.profile)
			ranked = append(ranked, match)
		}
	}
	return e.rerankByTitle(ranked, parsed.language), nil
}

// rerankByTitle favours, among the best matches, those whose titles are about little else.
func (e *Engine) rerankByTitle(matches []passageMatch, in language) []passageMatch {
	compareScores := func(a, b passageMatch) int { return cmp.Compare(b.score, a.score) }
	slices.SortStableFunc(matches, compareScores)
	matches = matches[:min(len(matches), rerankedCount)]
	for index, match := range matches {
		titleTerms := e.parser.parse(e.Passages[match.index].Title.in(in)).terms
		titleFit := float64(match.titleTermCount) / float64(max(1, match.titleTermCount, len(titleTerms)))
		matches[index].score *= 1 + titleFitWeight*titleFit
	}
	slices.SortStableFunc(matches, compareScores)
	return matches
}

// searchTerm retries a term that matches nothing with its spelling corrected.
func (e *Engine) searchTerm(ctx context.Context, searched term, in language) ([]indexMatch, error) {
	index := e.passageIndexes[in]
	rows, err := index.search(ctx, searched.formatExpression(in), len(e.Passages))
	if err != nil || len(rows) > 0 {
		return rows, err
	}
	corrected := term{text: e.vocabulary.correctSpelling(searched.text)}
	return index.search(ctx, corrected.formatExpression(in), len(e.Passages))
}

// addAdjacencyScores favours passages that have two consecutive terms of the query as a phrase.
func (e *Engine) addAdjacencyScores(ctx context.Context, parsed query, matches []passageMatch) error {
	for index := 1; index < len(parsed.terms); index++ {
		pair := term{text: parsed.terms[index-1].text + " " + parsed.terms[index].text}
		rows, err := e.passageIndexes[parsed.language].search(ctx, pair.formatExpression(parsed.language), len(matches))
		if err != nil {
			return err
		}
		for _, row := range rows {
			matches[row.RowID].score += adjacentTermWeight * row.Score
		}
	}
	return nil
}

func computeBoost(candidate passage, profile records.Profile) float64 {
	boost := boostByKind[candidate.Kind]
	if slices.Contains(candidate.CourseIDs, profile.CourseID) {
		return boost * courseBoost
	}
	if len(candidate.Categories) > 0 && !slices.Contains(candidate.Categories, getCategory(profile)) {
		return boost * otherCategoryBoost
	}
	return boost
}

// getCategory separates drones, whose rules differ from those of either manned category.
func getCategory(profile records.Profile) string {
	if profile.Certificate == "drone" {
		return "drone"
	}
	return profile.Category
}
