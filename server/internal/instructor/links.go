package instructor

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"runup/server/internal/apperror"
	"runup/server/internal/auth"
	"runup/server/internal/database"
	"runup/server/internal/inbox"
	"runup/server/internal/moderation"
	"runup/server/internal/records"
)

const (
	linkCollection  = "instructorLinks"
	maxStudentCount = 500
)

var (
	errNotInstructor   = apperror.New(apperror.Forbidden, "Set your role to instructor in Settings to add students.")
	errUnknownCode     = apperror.New(apperror.NotFound, "No student has that code. Ask them to check it under More, My instructors.")
	errOwnCode         = apperror.New(apperror.Invalid, "That is your own student code.")
	errAlreadyLinked   = apperror.New(apperror.Conflict, "That student is already on your roster.")
	errRosterFull      = apperror.New(apperror.Conflict, "A roster holds up to %d students. Remove one first.", maxStudentCount)
	errLinkNotFound    = apperror.New(apperror.NotFound, "You are no longer linked.")
	errStudentNotFound = apperror.New(apperror.NotFound, "This student is not on your roster.")
)

type link struct {
	ID, InstructorID, StudentID string
	CreatedAt                   time.Time
}

// linkFields is the InstructorLink schema.
type linkFields struct {
	InstructorID string    `json:"instructorId"`
	DisplayName  string    `json:"displayName"`
	CreatedAt    time.Time `json:"createdAt"`
}

func (l link) recordKey() records.Key {
	return records.Key{UserID: l.StudentID, Collection: linkCollection, ID: l.ID}
}

// LinkStudent adds the owner of studentCode to the instructor's roster and notifies them.
func (s Service) LinkStudent(ctx context.Context, instructorID, studentCode string) (student LinkedStudent, err error) {
	err = s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		if student.ID, err = findLinkableStudent(tx.DB, instructorID, studentCode); err != nil {
			return err
		}
		if student.DisplayName, err = moderation.LoadPublicName(tx.DB, student.ID); err != nil {
			return err
		}
		newLink := link{ID: uuid.NewString(), InstructorID: instructorID, StudentID: student.ID}
		if err := tx.Create(&newLink).Error; err != nil {
			return fmt.Errorf("create link to student %s: %w", student.ID, err)
		}
		if err := s.publishLink(tx, newLink); err != nil {
			return err
		}
		return inbox.Send(tx, s.deps, student.ID, inbox.Notification{Kind: inbox.InstructorLinked, ActorID: instructorID})
	})
	return student, err
}

func findLinkableStudent(db *gorm.DB, instructorID, studentCode string) (studentID string, err error) {
	profile, _, err := records.FindProfile(db, instructorID)
	if err != nil {
		return "", err
	}
	if profile.Role != "instructor" {
		return "", errNotInstructor
	}
	var student auth.User
	if err := db.Find(&student, "student_code = ?", strings.ToUpper(strings.TrimSpace(studentCode))).Error; err != nil {
		return "", fmt.Errorf("find user by student code: %w", err)
	}
	isBlocked, err := moderation.IsBlocked(db, instructorID, student.ID)
	if err != nil {
		return "", err
	}
	linksByStudentID, err := loadLinksByStudentID(db, instructorID)
	_, isLinked := linksByStudentID[student.ID]
	switch {
	case err != nil:
		return "", err
	case student.ID == "", isBlocked:
		return "", errUnknownCode
	case student.ID == instructorID:
		return "", errOwnCode
	case isLinked:
		return "", errAlreadyLinked
	case len(linksByStudentID) >= maxStudentCount:
		return "", errRosterFull
	}
	return student.ID, nil
}

func (s Service) unlink(ctx context.Context, userID, linkID string) error {
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		links, err := s.removeLinksWhere(tx, "id = ? AND ? IN (instructor_id, student_id)", linkID, userID)
		switch {
		case err != nil:
			return err
		case len(links) == 0:
			return errLinkNotFound
		case links[0].StudentID == userID:
			return inbox.Send(tx, s.deps, links[0].InstructorID, inbox.Notification{Kind: inbox.StudentUnlinked, ActorID: userID})
		default:
			return inbox.Send(tx, s.deps, links[0].StudentID, inbox.Notification{Kind: inbox.InstructorUnlinked, ActorID: userID})
		}
	})
}

// RemoveLinksBetween unlinks two users, whichever is the instructor, without a notification.
func (s Service) RemoveLinksBetween(tx *database.Tx, userID, otherUserID string) error {
	userIDs := []string{userID, otherUserID}
	_, err := s.removeLinksWhere(tx, "instructor_id IN ? AND student_id IN ?", userIDs, userIDs)
	return err
}

// removeInstructorLinks deletes the students' records, which the foreign keys do not reach.
func (s Service) removeInstructorLinks(tx *database.Tx, instructorID string) error {
	_, err := s.removeLinksWhere(tx, "instructor_id = ?", instructorID)
	return err
}

func (s Service) removeLinksWhere(tx *database.Tx, condition string, args ...any) ([]link, error) {
	links, err := listLinks(tx.Where(condition, args...))
	if err != nil {
		return nil, err
	}
	for _, removedLink := range links {
		if err := s.removeLink(tx, removedLink); err != nil {
			return nil, fmt.Errorf("remove link %s: %w", removedLink.ID, err)
		}
	}
	return links, nil
}

func (s Service) removeLink(tx *database.Tx, removedLink link) error {
	rows, err := listHomework(tx.Where("link_id = ?", removedLink.ID))
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := s.deleteHomework(tx, row); err != nil {
			return err
		}
	}
	if err := tx.Delete(&removedLink).Error; err != nil {
		return err
	}
	return s.deps.Records.Delete(tx, removedLink.recordKey())
}

func (s Service) rotateStudentCode(ctx context.Context, userID string) error {
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		_, err := s.deps.Auth.RotateStudentCode(tx, userID)
		return err
	})
}

// republishLinks keeps an instructor's name current in their students' records.
func (s Service) republishLinks(tx *database.Tx, profile records.Record) error {
	links, err := listLinks(tx.Where("instructor_id = ?", profile.UserID))
	if err != nil {
		return err
	}
	for _, studentLink := range links {
		if err := s.publishLink(tx, studentLink); err != nil {
			return err
		}
	}
	return nil
}

func (s Service) publishLink(tx *database.Tx, studentLink link) error {
	name, err := moderation.LoadPublicName(tx.DB, studentLink.InstructorID)
	if err != nil {
		return err
	}
	fields := linkFields{InstructorID: studentLink.InstructorID, DisplayName: name, CreatedAt: studentLink.CreatedAt}
	return s.deps.Records.Put(tx, studentLink.recordKey(), fields)
}

func listLinks(query *gorm.DB) ([]link, error) {
	var links []link
	if err := query.Find(&links).Error; err != nil {
		return nil, fmt.Errorf("list links: %w", err)
	}
	return links, nil
}

func loadLinksByStudentID(db *gorm.DB, instructorID string) (map[string]link, error) {
	links, err := listLinks(db.Where("instructor_id = ?", instructorID))
	linksByStudentID := make(map[string]link, len(links))
	for _, studentLink := range links {
		linksByStudentID[studentLink.StudentID] = studentLink
	}
	return linksByStudentID, err
}
