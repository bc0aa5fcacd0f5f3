package content

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"gorm.io/gorm/clause"

	"runup/server/internal/database"
)

const upsertBatchSize = 100

// Catalog is the immutable, indexed study content.
type Catalog struct {
	Study
	questionsByID map[string]Question
}

// Load reads study.json in directory and upserts its questions and lessons.
func Load(ctx context.Context, db *database.DB, directory string) (*Catalog, error) {
	path := filepath.Join(directory, "study.json")
	text, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read compiled content: %w", err)
	}
	catalog := &Catalog{questionsByID: map[string]Question{}}
	if err := json.Unmarshal(text, &catalog.Study); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	for _, question := range catalog.Questions {
		catalog.questionsByID[question.ID] = question
	}
	if err := db.Write(ctx, catalog.upsertRows); err != nil {
		return nil, fmt.Errorf("upsert %s: %w", path, err)
	}
	return catalog, nil
}

func (c *Catalog) upsertRows(tx *database.Tx) error {
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(c.Questions, upsertBatchSize).Error; err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(c.Lessons, upsertBatchSize).Error
}

// FindQuestion returns the question with id.
func (c *Catalog) FindQuestion(id string) (Question, bool) {
	question, ok := c.questionsByID[id]
	return question, ok
}

// FindCourse returns the course with id.
func (c *Catalog) FindCourse(id string) (Course, bool) {
	index := slices.IndexFunc(c.Courses, func(course Course) bool { return course.ID == id })
	if index < 0 {
		return Course{}, false
	}
	return c.Courses[index], true
}

// ListLessons returns the lessons of a course in path order.
func (c *Catalog) ListLessons(courseID string) []Lesson {
	orderByUnitID := map[string]int{}
	for _, unit := range c.Units {
		if unit.CourseID == courseID {
			orderByUnitID[unit.ID] = unit.Order
		}
	}
	lessons := slices.DeleteFunc(slices.Clone(c.Lessons), func(lesson Lesson) bool { return lesson.CourseID != courseID })
	slices.SortStableFunc(lessons, func(a, b Lesson) int {
		return cmp.Or(cmp.Compare(orderByUnitID[a.UnitID], orderByUnitID[b.UnitID]), cmp.Compare(a.Order, b.Order))
	})
	return lessons
}
