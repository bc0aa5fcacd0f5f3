package instructor

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/inbox"
)

const maxOpenHomeworkPerLink = 50

var errTooMuchHomework = apperror.New(apperror.Conflict, "A student can have up to %d unfinished assignments from you.", maxOpenHomeworkPerLink)

// SaveAssignment creates or replaces an assignment, and withdraws it from the students that draft
// omits. Saving an unchanged draft has no effect.
func (s Service) SaveAssignment(ctx context.Context, instructorID, assignmentID string, draft AssignmentDraft) error {
	draft.Note = strings.TrimSpace(draft.Note)
	if err := validateDraft(draft, s.deps.Catalog); err != nil {
		return err
	}
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		linksByStudentID, err := loadLinksByStudentID(tx.DB, instructorID)
		if err != nil {
			return err
		}
		if slices.ContainsFunc(draft.StudentIds, func(studentID string) bool { return linksByStudentID[studentID].ID == "" }) {
			return errStudentNotFound
		}
		rows, err := listHomework(tx.Where("instructor_id = ? AND assignment_id = ?", instructorID, assignmentID))
		if err != nil {
			return err
		}
		for _, row := range rows {
			if err := s.reviseHomework(tx, row, draft); err != nil {
				return err
			}
		}
		for _, studentID := range draft.StudentIds {
			if slices.ContainsFunc(rows, func(row homework) bool { return row.StudentID == studentID }) {
				continue
			}
			if err := s.createHomework(tx, linksByStudentID[studentID], assignmentID, draft); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s Service) withdrawAssignment(ctx context.Context, instructorID, assignmentID string) error {
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		rows, err := listHomework(tx.Where("instructor_id = ? AND assignment_id = ?", instructorID, assignmentID))
		if err != nil {
			return err
		}
		if len(rows) == 0 {
			return errAssignmentNotFound
		}
		for _, row := range rows {
			if err := s.withdrawHomework(tx, row); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s Service) createHomework(tx *database.Tx, studentLink link, assignmentID string, draft AssignmentDraft) error {
	var openCount int64
	if err := tx.Model(&homework{}).Where("link_id = ? AND completed_at IS NULL", studentLink.ID).Count(&openCount).Error; err != nil {
		return fmt.Errorf("count homework of link %s: %w", studentLink.ID, err)
	}
	if openCount >= maxOpenHomeworkPerLink {
		return errTooMuchHomework
	}
	row := homework{ID: uuid.NewString(), LinkID: studentLink.ID, InstructorID: studentLink.InstructorID, StudentID: studentLink.StudentID, AssignmentID: assignmentID}
	return s.applyDraft(tx, row, draft, inbox.HomeworkAssigned)
}

func (s Service) reviseHomework(tx *database.Tx, row homework, draft AssignmentDraft) error {
	if !slices.Contains(draft.StudentIds, row.StudentID) {
		return s.withdrawHomework(tx, row)
	}
	if row.Note == draft.Note && row.DueDate == draft.DueDate && slices.EqualFunc(row.listItems(), draft.Items, isSameItem) {
		return nil
	}
	return s.applyDraft(tx, row, draft, inbox.HomeworkChanged)
}

func (s Service) applyDraft(tx *database.Tx, row homework, draft AssignmentDraft, kind inbox.Kind) error {
	row.Note, row.DueDate = draft.Note, draft.DueDate
	row.Tasks = mergeTasks(row.Tasks, draft.Items, s.deps.Clock.Now().UTC().Truncate(time.Second))
	if err := s.saveHomework(tx, &row); err != nil || row.CompletedAt != nil {
		return err
	}
	return s.notifyStudent(tx, row, kind)
}

func (s Service) withdrawHomework(tx *database.Tx, row homework) error {
	if err := s.deleteHomework(tx, row); err != nil || row.CompletedAt != nil {
		return err
	}
	return s.notifyStudent(tx, row, inbox.HomeworkWithdrawn)
}

// mergeTasks returns a task for each item, reusing the one in previousTasks if there is one.
func mergeTasks(previousTasks []HomeworkTask, items []HomeworkItem, now time.Time) []HomeworkTask {
	tasks := make([]HomeworkTask, len(items))
	for index, item := range items {
		tasks[index] = HomeworkTask{Item: item, AssignedAt: now}
		if previousIndex := slices.IndexFunc(previousTasks, func(task HomeworkTask) bool { return isSameItem(task.Item, item) }); previousIndex >= 0 {
			tasks[index] = previousTasks[previousIndex]
		}
	}
	return tasks
}

func isSameItem(a, b HomeworkItem) bool {
	return a.Kind == b.Kind && a.CourseID == b.CourseID && a.SubjectID == b.SubjectID && slices.Equal(a.UnitIds, b.UnitIds)
}
