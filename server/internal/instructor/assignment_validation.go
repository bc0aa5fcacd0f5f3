package instructor

import (
	"slices"
	"strings"
	"time"

	"runup/server/internal/apperror"
	"runup/server/internal/content"
	"runup/server/internal/moderation"
)

func validateDraft(draft AssignmentDraft, catalog *content.Catalog) error {
	if _, err := time.Parse(time.DateOnly, draft.DueDate); err != nil {
		return apperror.New(apperror.Invalid, "dueDate %q is not a date", draft.DueDate)
	}
	for _, item := range draft.Items {
		if err := moderation.CheckText(item.Title); err != nil {
			return err
		}
		if !isAssignable(item, catalog) {
			return apperror.New(apperror.Invalid, "“%s” cannot be assigned. Remove it and try again.", item.Title)
		}
	}
	return moderation.CheckText(draft.Note)
}

// isAssignable checks only the form of a checklist's ID, because the catalog has no checklists.
func isAssignable(item HomeworkItem, catalog *content.Catalog) bool {
	switch item.Kind {
	case HomeworkItemKindChecklist:
		aircraftID, procedureID, _ := strings.Cut(item.SubjectID, "/")
		return aircraftID != "" && procedureID != ""
	case HomeworkItemKindLesson:
		return slices.ContainsFunc(catalog.Lessons, func(lesson content.Lesson) bool {
			return lesson.CourseID == item.CourseID && lesson.ID == item.SubjectID
		})
	case HomeworkItemKindStage:
		isUnknownUnit := func(unitID string) bool {
			return !slices.ContainsFunc(catalog.Units, func(unit content.Unit) bool { return unit.CourseID == item.CourseID && unit.ID == unitID })
		}
		return item.SubjectID == "" && len(item.UnitIds) > 0 && !slices.ContainsFunc(item.UnitIds, isUnknownUnit)
	default:
		_, isKnownCourse := catalog.FindCourse(item.CourseID)
		return isKnownCourse && item.SubjectID == "" && len(item.UnitIds) == 0
	}
}
