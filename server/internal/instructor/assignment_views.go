package instructor

import (
	"context"
	"slices"
	"strings"

	"runup/server/internal/apperror"
)

const maxListedAssignmentCount = 100

var errAssignmentNotFound = apperror.New(apperror.NotFound, "This homework was withdrawn.")

func (s Service) listRecentAssignments(ctx context.Context, instructorID string) ([]Assignment, error) {
	const isRecent = `assignment_id IN (
		SELECT assignment_id FROM homework WHERE instructor_id = ? GROUP BY assignment_id ORDER BY max(due_date) DESC LIMIT ?)`
	return s.listAssignmentsWhere(ctx, instructorID, isRecent, instructorID, maxListedAssignmentCount)
}

func (s Service) listStudentAssignments(ctx context.Context, instructorID, studentID string) ([]Assignment, error) {
	const isRecent = "id IN (SELECT id FROM homework WHERE instructor_id = ? AND student_id = ? ORDER BY due_date DESC LIMIT ?)"
	return s.listAssignmentsWhere(ctx, instructorID, isRecent, instructorID, studentID, maxListedAssignmentCount)
}

func (s Service) loadAssignment(ctx context.Context, instructorID, assignmentID string) (Assignment, error) {
	assignments, err := s.listAssignmentsWhere(ctx, instructorID, "assignment_id = ?", assignmentID)
	if err != nil {
		return Assignment{}, err
	}
	if len(assignments) == 0 {
		return Assignment{}, errAssignmentNotFound
	}
	return assignments[0], nil
}

// listAssignmentsWhere groups the instructor's homework rows that match condition.
func (s Service) listAssignmentsWhere(ctx context.Context, instructorID, condition string, args ...any) ([]Assignment, error) {
	rows, err := listHomework(s.deps.DB.Read(ctx).Where("instructor_id = ?", instructorID).Where(condition, args...))
	if err != nil {
		return nil, err
	}
	roster, err := s.loadRoster(ctx, instructorID)
	if err != nil {
		return nil, err
	}
	studentsByID := make(map[string]RosterStudent, len(roster.Students))
	for _, student := range roster.Students {
		studentsByID[student.ID] = student
	}

	assignments := []Assignment{}
	for _, row := range rows {
		index := slices.IndexFunc(assignments, func(assignment Assignment) bool { return assignment.ID == row.AssignmentID })
		if index < 0 {
			index = len(assignments)
			assignments = append(assignments, Assignment{ID: row.AssignmentID, Title: row.formatTitle(), Note: row.Note, DueDate: row.DueDate, Items: row.listItems()})
		}
		student := studentsByID[row.StudentID]
		assignments[index].Students = append(assignments[index].Students, AssignmentStudent{
			ID: row.StudentID, DisplayName: student.DisplayName, State: row.computeState(student.Today), IsLate: row.isLate(), Tasks: row.Tasks,
		})
	}
	for _, assignment := range assignments {
		slices.SortFunc(assignment.Students, func(a, b AssignmentStudent) int { return strings.Compare(a.DisplayName, b.DisplayName) })
	}
	return assignments, nil
}
