package instructor

import (
	"cmp"
	"encoding/json"
	"math"
	"slices"
	"strings"

	"runup/server/internal/attempts"
	"runup/server/internal/content"
)

const (
	readinessWindowSize    = 50
	maxResultCount         = 20
	maxMissedQuestionCount = 10
)

var (
	testKinds = []attempts.AttemptKind{attempts.AttemptKindKnowledge, attempts.AttemptKindStage, attempts.AttemptKindCheckride}
	// bankKinds are the kinds whose answers refer to the question bank.
	bankKinds = append([]attempts.AttemptKind{
		attempts.AttemptKindLesson, attempts.AttemptKindUnitCheckride, attempts.AttemptKindDrill, attempts.AttemptKindReview, attempts.AttemptKindPlacement,
	}, testKinds...)
)

// attemptDetails holds the fields that this package reads from an attempt's free-form details.
type attemptDetails struct {
	Title          string   `json:"title"`
	UnitIDs        []string `json:"unitIds"`
	SkippedUnitIDs []string `json:"skippedUnitIds"`
}

// parseDetails returns no fields for details that are absent or have another shape.
func parseDetails(attempt attempts.Graded) attemptDetails {
	var details attemptDetails
	if json.Unmarshal(attempt.Details, &details) != nil {
		return attemptDetails{}
	}
	return details
}

func isEqual(optional *string, value string) bool {
	return optional != nil && *optional == value
}

func computeScorePercent(attempt attempts.Graded) int {
	if attempt.ScorePercent != nil {
		return int(math.Round(*attempt.ScorePercent))
	}
	return int(math.Round(float64(100*attempts.CountCorrect(attempt.Answers)) / float64(max(1, len(attempt.Answers)))))
}

func listBankAnswers(history []attempts.Graded) []attempts.Answer {
	var answers []attempts.Answer
	for _, attempt := range history {
		if slices.Contains(bankKinds, attempt.Kind) {
			answers = append(answers, attempt.Answers...)
		}
	}
	return slices.DeleteFunc(answers, func(answer attempts.Answer) bool { return answer.ChosenKey == nil })
}

func summarizeUnits(history []attempts.Graded, catalog *content.Catalog, courseID string) []StudentUnit {
	finishedLessonIDs, passedUnitIDs := map[string]bool{}, map[string]bool{}
	var skippedUnitIDs []string
	for _, attempt := range history {
		switch {
		case !isEqual(attempt.CourseID, courseID):
		case attempt.Kind == attempts.AttemptKindPlacement:
			skippedUnitIDs = parseDetails(attempt).SkippedUnitIDs
		case attempt.Kind == attempts.AttemptKindLesson && attempt.SubjectID != nil:
			finishedLessonIDs[*attempt.SubjectID] = true
		case attempt.Kind == attempts.AttemptKindUnitCheckride && attempt.SubjectID != nil && attempt.Passed:
			passedUnitIDs[*attempt.SubjectID] = true
		}
	}
	titlesByUnitID := map[string]string{}
	for _, unit := range catalog.Units {
		titlesByUnitID[unit.ID] = unit.Title
	}

	units := []StudentUnit{}
	for _, lesson := range catalog.ListLessons(courseID) {
		if id := lesson.UnitID; len(units) == 0 || units[len(units)-1].ID != id {
			units = append(units, StudentUnit{ID: id, Title: titlesByUnitID[id], IsCheckridePassed: passedUnitIDs[id], IsSkipped: slices.Contains(skippedUnitIDs, id)})
		}
		unit := &units[len(units)-1]
		unit.LessonCount++
		if finishedLessonIDs[lesson.ID] {
			unit.FinishedLessonCount++
		}
	}
	return units
}

// summarizeAreas takes answers oldest first.
func summarizeAreas(answers []attempts.Answer, areas []content.Area) []StudentArea {
	answersByArea := map[string][]attempts.Answer{}
	for _, answer := range answers {
		if answer.ACSCode != nil {
			code := attempts.ExtractArea(*answer.ACSCode)
			answersByArea[code] = append(answersByArea[code], answer)
		}
	}
	summaries := make([]StudentArea, len(areas))
	for index, area := range areas {
		areaAnswers := answersByArea[area.Code]
		recentAnswers := areaAnswers[max(0, len(areaAnswers)-readinessWindowSize):]
		summaries[index] = StudentArea{Code: area.Code, Title: area.Title, AnswerCount: len(recentAnswers), CorrectCount: attempts.CountCorrect(recentAnswers)}
	}
	return summaries
}

func listMostMissed(answers []attempts.Answer, catalog *content.Catalog) []MissedQuestion {
	answersByQuestionID := map[string][]attempts.Answer{}
	for _, answer := range answers {
		answersByQuestionID[answer.QuestionID] = append(answersByQuestionID[answer.QuestionID], answer)
	}
	missedQuestions := []MissedQuestion{}
	for questionID, questionAnswers := range answersByQuestionID {
		question, isKnown := catalog.FindQuestion(questionID)
		if missCount := len(questionAnswers) - attempts.CountCorrect(questionAnswers); isKnown && missCount > 0 {
			missedQuestions = append(missedQuestions, MissedQuestion{
				ID: questionID, Stem: question.StemEn, CorrectAnswer: findCorrectText(question), MissCount: missCount, AnswerCount: len(questionAnswers),
			})
		}
	}
	slices.SortFunc(missedQuestions, func(a, b MissedQuestion) int {
		return cmp.Or(cmp.Compare(b.MissCount, a.MissCount), cmp.Compare(a.AnswerCount, b.AnswerCount), strings.Compare(a.ID, b.ID))
	})
	return missedQuestions[:min(maxMissedQuestionCount, len(missedQuestions))]
}

func findCorrectText(question content.Question) string {
	for _, choice := range question.Choices {
		if choice.Key == question.CorrectKey {
			return choice.TextEn
		}
	}
	return ""
}

// listLatestResults returns the newest results first.
func listLatestResults(history []attempts.Graded, kinds []attempts.AttemptKind) []StudentResult {
	results := []StudentResult{}
	for _, attempt := range slices.Backward(history) {
		if slices.Contains(kinds, attempt.Kind) && len(results) < maxResultCount {
			results = append(results, StudentResult{
				ID: attempt.ID, Title: parseDetails(attempt).Title, Date: attempt.LocalDate, ScorePercent: computeScorePercent(attempt), Passed: attempt.Passed,
			})
		}
	}
	return results
}
