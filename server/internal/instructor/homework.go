package instructor

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"runup/server/internal/attempts"
	"runup/server/internal/database"
	"runup/server/internal/inbox"
	"runup/server/internal/records"
)

const homeworkCollection = "homework"

// homework is one student's copy of an assignment. Its JSON is the Homework schema without the title.
type homework struct {
	ID           string         `json:"-"`
	LinkID       string         `json:"linkId"`
	InstructorID string         `json:"-"`
	StudentID    string         `json:"-"`
	AssignmentID string         `json:"-"`
	Note         string         `json:"note"`
	DueDate      string         `json:"dueDate"`
	Tasks        []HomeworkTask `json:"tasks" gorm:"serializer:json"`
	CompletedAt  *time.Time     `json:"completedAt,omitempty"`
}

func (homework) TableName() string { return "homework" }

func (h homework) recordKey() records.Key {
	return records.Key{UserID: h.StudentID, Collection: homeworkCollection, ID: h.ID}
}

func (h homework) formatTitle() string {
	if len(h.Tasks) == 1 {
		return h.Tasks[0].Item.Title
	}
	return fmt.Sprintf("%s + %d more", h.Tasks[0].Item.Title, len(h.Tasks)-1)
}

func (h homework) listItems() []HomeworkItem {
	items := make([]HomeworkItem, len(h.Tasks))
	for index, task := range h.Tasks {
		items[index] = task.Item
	}
	return items
}

// computeState takes today in the student's time zone.
func (h homework) computeState(today string) HomeworkState {
	switch {
	case h.CompletedAt != nil:
		return HomeworkStateDone
	case h.DueDate < today:
		return HomeworkStateOverdue
	default:
		return HomeworkStateAssigned
	}
}

// isLate compares the dates of the attempts, not of their upload, so offline work is on time.
func (h homework) isLate() bool {
	return h.CompletedAt != nil && slices.ContainsFunc(h.Tasks, func(task HomeworkTask) bool { return task.Result.Date > h.DueDate })
}

func findCompletionTime(tasks []HomeworkTask) *time.Time {
	var latest time.Time
	for _, task := range tasks {
		if task.Result == nil {
			return nil
		}
		if task.Result.FinishedAt.After(latest) {
			latest = task.Result.FinishedAt
		}
	}
	return &latest
}

// completesTask ignores the score. The app applies the same rule to attempts that are not uploaded yet.
func completesTask(attempt attempts.Graded, task HomeworkTask) bool {
	item := task.Item
	if string(attempt.Kind) != string(item.Kind) || attempt.FinishedAt.Before(task.AssignedAt) {
		return false
	}
	if item.SubjectID != "" {
		return isEqual(attempt.SubjectID, item.SubjectID)
	}
	coveredUnitIDs := parseDetails(attempt).UnitIDs
	hasMissingUnit := slices.ContainsFunc(item.UnitIds, func(unitID string) bool { return !slices.Contains(coveredUnitIDs, unitID) })
	return isEqual(attempt.CourseID, item.CourseID) && !hasMissingUnit
}

// applyAttempt runs for every stored attempt. Without matching homework it costs one indexed query.
func (s Service) applyAttempt(tx *database.Tx, studentID string, attempt attempts.Graded) error {
	if !HomeworkItemKind(attempt.Kind).Valid() {
		return nil
	}
	var hasOpenHomework bool
	err := tx.Raw("SELECT EXISTS (SELECT 1 FROM homework WHERE student_id = ? AND completed_at IS NULL)", studentID).Row().Scan(&hasOpenHomework)
	if err != nil || !hasOpenHomework {
		return err
	}
	rows, err := listHomework(tx.Where("student_id = ? AND completed_at IS NULL", studentID))
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := s.completeTasks(tx, row, attempt); err != nil {
			return err
		}
	}
	return nil
}

func (s Service) completeTasks(tx *database.Tx, row homework, attempt attempts.Graded) error {
	isChanged := false
	for index, task := range row.Tasks {
		if task.Result == nil && completesTask(attempt, task) {
			row.Tasks[index].Result = &HomeworkResult{FinishedAt: attempt.FinishedAt.UTC(), Date: attempt.LocalDate, ScorePercent: computeScorePercent(attempt)}
			isChanged = true
		}
	}
	if !isChanged {
		return nil
	}
	if err := s.saveHomework(tx, &row); err != nil || row.CompletedAt == nil {
		return err
	}
	return inbox.Send(tx, s.deps, row.InstructorID, inbox.Notification{
		Kind: inbox.HomeworkCompleted, ActorID: row.StudentID, SubjectID: row.AssignmentID, SubjectTitle: row.formatTitle(),
	})
}

// saveHomework sets row.CompletedAt from the tasks, and writes the row and the student's record.
func (s Service) saveHomework(tx *database.Tx, row *homework) error {
	row.CompletedAt = findCompletionTime(row.Tasks)
	if err := tx.Save(row).Error; err != nil {
		return fmt.Errorf("save homework %s: %w", row.ID, err)
	}
	return s.deps.Records.Put(tx, row.recordKey(), struct {
		*homework
		Title string `json:"title"`
	}{row, row.formatTitle()})
}

func (s Service) deleteHomework(tx *database.Tx, row homework) error {
	if err := tx.Delete(&row).Error; err != nil {
		return fmt.Errorf("delete homework %s: %w", row.ID, err)
	}
	return s.deps.Records.Delete(tx, row.recordKey())
}

func (s Service) notifyStudent(tx *database.Tx, row homework, kind inbox.Kind) error {
	return inbox.Send(tx, s.deps, row.StudentID, inbox.Notification{Kind: kind, ActorID: row.InstructorID, SubjectID: row.ID, SubjectTitle: row.formatTitle()})
}

func listHomework(query *gorm.DB) ([]homework, error) {
	var rows []homework
	if err := query.Order("due_date DESC, rowid DESC").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list homework: %w", err)
	}
	return rows, nil
}
