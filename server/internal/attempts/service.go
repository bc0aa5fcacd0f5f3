// Package attempts regrades and stores finished lessons, tests and exercises, and derives XP and
// daily activity from them. Attempts are append-only.
package attempts

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"runup/server/internal/changes"
	"runup/server/internal/content"
	"runup/server/internal/database"
)

// Hook runs once per attempt, in the transaction that stores it. An error rolls the batch back.
type Hook func(tx *database.Tx, userID string, attempt Graded) error

// Service stores attempts. Hooks are registered before the server starts.
type Service struct {
	db      *database.DB
	feed    *changes.Feed
	catalog *content.Catalog
	clock   clockwork.Clock
	hooks   []Hook
}

// NewService returns a service that grades against catalog.
func NewService(db *database.DB, feed *changes.Feed, catalog *content.Catalog, clock clockwork.Clock) *Service {
	return &Service{db: db, feed: feed, catalog: catalog, clock: clock}
}

// OnStored registers a hook for each new attempt.
func (s *Service) OnStored(hook Hook) {
	s.hooks = append(s.hooks, hook)
}

// Store saves attempts in one transaction and returns a rejection or nil for each. An ID that
// the user has already stored is accepted without effect.
func (s *Service) Store(ctx context.Context, userID string, attempts []Attempt) (rejections []error, err error) {
	rejections = make([]error, len(attempts))
	var gradedAttempts []Graded
	for index, attempt := range attempts {
		if rejections[index] = validateAttempt(attempt, s.clock.Now()); rejections[index] == nil {
			gradedAttempts = append(gradedAttempts, gradeAttempt(attempt, s.catalog))
		}
	}
	err = s.db.Write(ctx, func(tx *database.Tx) error {
		for _, attempt := range gradedAttempts {
			if err := s.storeOnce(tx, userID, attempt); err != nil {
				return fmt.Errorf("store attempt %s: %w", attempt.ID, err)
			}
		}
		return nil
	})
	return rejections, err
}

func (s *Service) storeOnce(tx *database.Tx, userID string, attempt Graded) error {
	var isStored bool
	err := tx.Raw("SELECT EXISTS (SELECT 1 FROM attempts WHERE user_id = ? AND id = ?)", userID, attempt.ID).Row().Scan(&isStored)
	if err != nil || isStored {
		return err
	}
	if err := capUnverifiedXP(tx, userID, &attempt); err != nil {
		return err
	}
	if err := s.insertAttempt(tx, userID, attempt); err != nil {
		return err
	}
	if err := addActivity(tx, userID, attempt); err != nil {
		return err
	}
	for _, hook := range s.hooks {
		if err := hook(tx, userID, attempt); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) insertAttempt(tx *database.Tx, userID string, attempt Graded) error {
	body, err := attempt.encodeBody()
	if err != nil {
		return err
	}
	sequence, err := s.feed.AllocateSequence(tx, userID)
	if err != nil {
		return err
	}
	return tx.Exec("INSERT INTO attempts (user_id, id, sequence, kind, subject_id, local_date, body) VALUES (?, ?, ?, ?, ?, ?, ?)",
		userID, attempt.ID, sequence, string(attempt.Kind), attempt.SubjectID, attempt.LocalDate, body).Error
}

// List returns the user's attempts in arrival order. Conditions on db, such as
// db.Where("kind = ?", kind), narrow the result.
func List(db *gorm.DB, userID string) ([]Graded, error) {
	var bodies []string
	if err := db.Table("attempts").Where("user_id = ?", userID).Order("sequence").Pluck("body", &bodies).Error; err != nil {
		return nil, fmt.Errorf("list attempts of user %s: %w", userID, err)
	}
	attempts := make([]Graded, len(bodies))
	for index, body := range bodies {
		if err := json.Unmarshal([]byte(body), &attempts[index]); err != nil {
			return nil, fmt.Errorf("decode attempt of user %s: %w", userID, err)
		}
	}
	return attempts, nil
}
