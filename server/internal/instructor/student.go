package instructor

import (
	"context"
	"slices"

	"runup/server/internal/attempts"
)

const (
	activityDayCount = 20 * 7
	// maxHistoryAttemptCount bounds the memory of one request.
	maxHistoryAttemptCount = 5000
)

// loadStudentDetail reads only the profile, the attempts and this instructor's homework.
func (s Service) loadStudentDetail(ctx context.Context, instructorID, studentID string) (StudentDetail, error) {
	roster, err := s.loadRoster(ctx, instructorID)
	if err != nil {
		return StudentDetail{}, err
	}
	index := slices.IndexFunc(roster.Students, func(student RosterStudent) bool { return student.ID == studentID })
	if index < 0 {
		return StudentDetail{}, errStudentNotFound
	}
	student := roster.Students[index]

	const isRecent = "sequence IN (SELECT sequence FROM attempts WHERE user_id = ? ORDER BY sequence DESC LIMIT ?)"
	history, err := attempts.List(s.deps.DB.Read(ctx).Where(isRecent, studentID, maxHistoryAttemptCount), studentID)
	if err != nil {
		return StudentDetail{}, err
	}
	slices.SortStableFunc(history, func(a, b attempts.Graded) int { return a.FinishedAt.Compare(b.FinishedAt) })
	assignments, err := s.listStudentAssignments(ctx, instructorID, studentID)
	if err != nil {
		return StudentDetail{}, err
	}
	course, _ := s.deps.Catalog.FindCourse(student.CourseID)
	answers := listBankAnswers(history)
	return StudentDetail{
		Student:         student,
		XPByDate:        sumRecentXP(history, student.Today),
		Units:           summarizeUnits(history, s.deps.Catalog, course.ID),
		Areas:           summarizeAreas(answers, course.Areas),
		MissedQuestions: listMostMissed(answers, s.deps.Catalog),
		Tests:           listLatestResults(history, testKinds),
		Checklists:      listLatestResults(history, []attempts.AttemptKind{attempts.AttemptKindChecklist}),
		Assignments:     assignments,
	}, nil
}

func sumRecentXP(history []attempts.Graded, today string) map[string]int {
	xpByDate := map[string]int{}
	for _, attempt := range history {
		if countDaysBetween(attempt.LocalDate, today) < activityDayCount {
			xpByDate[attempt.LocalDate] += attempt.XP
		}
	}
	return xpByDate
}
