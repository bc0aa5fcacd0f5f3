package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math/rand/v2"
	"strings"
	"time"

	"github.com/google/uuid"

	"runup/server/internal/app"
	"runup/server/internal/attempts"
	"runup/server/internal/auth"
	"runup/server/internal/instructor"
)

var rosterStudents = []struct {
	name               string
	history            history
	checkrideDayOffset int
}{
	{"Marcus Bell", history{dayCount: 30, idleDayCount: 9, coursePercent: 25, correctPercent: 68}, 0},
	{"Elena Ortiz", history{dayCount: 45, idleDayCount: 2, coursePercent: 40, correctPercent: 76}, 24},
	{"Jonah Kim", history{dayCount: 60, coursePercent: 70, correctPercent: 91}, 12},
	{"Aisha Grant", history{dayCount: 14, idleDayCount: 1, coursePercent: 15, correctPercent: 82}, 0},
}

// seedInstructor gives the instructor one inactive student and one with overdue homework.
// The seeded student stays unlinked, so that their code can be tried.
func seedInstructor(ctx context.Context, deps *app.Deps, users seededUsers) error {
	students := make([]auth.User, len(rosterStudents))
	for index, student := range rosterStudents {
		profile := newProfile(student.name, "student")
		if student.checkrideDayOffset > 0 {
			profile.CheckrideDate = formatSeedDate(deps, student.checkrideDayOffset)
		}
		var err error
		if students[index], err = seedUser(ctx, deps, formatSeedLogin(student.name), profile); err != nil {
			return err
		}
		if err := errors.Join(seedHistory(ctx, deps, students[index].ID, student.history), seedRosterResults(ctx, deps, students[index].ID, student.history)); err != nil {
			return err
		}
	}
	service := instructor.NewService(deps)
	for _, student := range append(students, users.pro) {
		if _, err := service.LinkStudent(ctx, users.instructor.ID, student.StudentCode); err != nil {
			return err
		}
	}
	return seedHomework(ctx, deps, users, students)
}

func seedHomework(ctx context.Context, deps *app.Deps, users seededUsers, students []auth.User) error {
	lessons := deps.Catalog.ListLessons(seedCourseID)
	if len(lessons) == 0 {
		return nil
	}
	lesson := lessons[len(lessons)*2/3]
	lessonItem := instructor.HomeworkItem{Kind: instructor.HomeworkItemKindLesson, Title: lesson.Title, CourseID: seedCourseID, SubjectID: lesson.ID}
	testItem := instructor.HomeworkItem{Kind: instructor.HomeworkItemKindKnowledge, Title: "Knowledge test", CourseID: seedCourseID}
	service := instructor.NewService(deps)
	return errors.Join(
		service.SaveAssignment(ctx, users.instructor.ID, uuid.NewString(), instructor.AssignmentDraft{
			StudentIds: []string{students[1].ID}, Items: []instructor.HomeworkItem{testItem}, DueDate: formatSeedDate(deps, -3),
		}),
		service.SaveAssignment(ctx, users.instructor.ID, uuid.NewString(), instructor.AssignmentDraft{
			StudentIds: []string{users.pro.ID, students[2].ID, students[3].ID}, Items: []instructor.HomeworkItem{lessonItem, testItem},
			DueDate: formatSeedDate(deps, 4), Note: "Finish these before our next flight, and bring your questions.",
		}),
	)
}

// seedRosterResults stores three improving stage checks, a week apart, and a checklist run.
func seedRosterResults(ctx context.Context, deps *app.Deps, userID string, h history) error {
	lessons := deps.Catalog.ListLessons(seedCourseID)
	var questionIDs []string
	for _, lesson := range lessons[:len(lessons)*h.coursePercent/100] {
		questionIDs = append(questionIDs, lesson.QuestionIDs...)
	}
	builder := attemptBuilder{catalog: deps.Catalog, random: rand.New(rand.NewPCG(1, uint64(h.dayCount)))}
	buildResult := func(kind attempts.AttemptKind, title string, questionCount, weekCount int) attempts.Attempt {
		scorePercent := h.correctPercent - 6*weekCount
		finishedAt := deps.Clock.Now().AddDate(0, 0, -h.idleDayCount-7*weekCount)
		attempt := builder.buildAttempt(kind, "", builder.sampleQuestions(questionIDs, questionCount), finishedAt, scorePercent)
		attempt.SubjectID, attempt.ScorePercent, attempt.Passed = nil, new(float64(scorePercent)), scorePercent >= 70
		attempt.Details = json.RawMessage(fmt.Sprintf(`{"title": %q}`, title))
		return attempt
	}
	checklistRun := buildResult(attempts.AttemptKindChecklist, "Cessna 172S: Engine failure during flight", 0, 0)
	checklistRun.Passed = false
	batch := []attempts.Attempt{checklistRun}
	for weekCount := range 3 {
		batch = append(batch, buildResult(attempts.AttemptKindStage, "Stage check", 30, weekCount))
	}
	rejections, err := deps.Attempts.Store(ctx, userID, batch)
	return errors.Join(append(rejections, err)...)
}

func formatSeedDate(deps *app.Deps, dayOffset int) string {
	return deps.Clock.Now().AddDate(0, 0, dayOffset).Format(time.DateOnly)
}

// formatSeedLogin returns marcus.bell for Marcus Bell.
func formatSeedLogin(displayName string) string {
	return strings.ToLower(strings.ReplaceAll(displayName, " ", "."))
}
