package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"

	"runup/server/internal/database"
	"runup/server/internal/records"
)

const (
	// The alphabet omits the look-alike characters 0, O, 1, I and L.
	studentCodeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	studentCodeLength   = 6
)

// User is a row of the users table. Its ID is a UUID.
type User struct {
	ID            string
	Email         string
	GoogleSubject *string
	StudentCode   string
	CreatedAt     time.Time
}

// accountFields is the Account schema.
type accountFields struct {
	Email       string `json:"email"`
	StudentCode string `json:"studentCode"`
}

// DeletionHook runs in the transaction that deletes a user, while the user's rows still exist.
// It cleans up what the foreign keys do not reach, such as files and other users' records.
type DeletionHook func(tx *database.Tx, userID string) error

// OnUserDeleted registers a hook for DeleteUser.
func (s *Service) OnUserDeleted(hook DeletionHook) {
	s.deletionHooks = append(s.deletionHooks, hook)
}

// DeleteUser removes the user and, by cascade, their sessions and every row that references them.
func (s *Service) DeleteUser(ctx context.Context, userID string) error {
	err := s.options.DB.Write(ctx, func(tx *database.Tx) error {
		for _, hook := range s.deletionHooks {
			if err := hook(tx, userID); err != nil {
				return err
			}
		}
		if err := tx.Delete(&signInCode{}, "email IN (SELECT email FROM users WHERE id = ?)", userID).Error; err != nil {
			return err
		}
		tx.AfterCommit(func() { s.options.Hub.DisconnectUser(userID) })
		return tx.Delete(&User{}, "id = ?", userID).Error
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}

// RotateStudentCode gives the user a new student code and returns it.
func (s *Service) RotateStudentCode(tx *database.Tx, userID string) (string, error) {
	var user User
	if err := tx.Take(&user, "id = ?", userID).Error; err != nil {
		return "", fmt.Errorf("load user %s: %w", userID, err)
	}
	studentCode, err := generateUnusedStudentCode(tx)
	if err != nil {
		return "", err
	}
	user.StudentCode = studentCode
	if err := tx.Save(&user).Error; err != nil {
		return "", fmt.Errorf("save student code of user %s: %w", userID, err)
	}
	return studentCode, s.putAccountRecord(tx, user)
}

// FindOrCreateUser returns the user with a normalized email address.
func (s *Service) FindOrCreateUser(tx *database.Tx, email string) (User, error) {
	var user User
	if result := tx.Find(&user, "email = ?", email); result.Error != nil || result.RowsAffected > 0 {
		return user, result.Error
	}
	studentCode, err := generateUnusedStudentCode(tx)
	if err != nil {
		return User{}, err
	}
	user = User{ID: uuid.NewString(), Email: email, StudentCode: studentCode}
	if err := tx.Create(&user).Error; err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}
	return user, s.putAccountRecord(tx, user)
}

func (s *Service) putAccountRecord(tx *database.Tx, user User) error {
	key := records.Key{UserID: user.ID, Collection: "account", ID: records.SingletonID}
	return s.options.Records.Put(tx, key, accountFields{Email: user.Email, StudentCode: user.StudentCode})
}

func generateUnusedStudentCode(tx *database.Tx) (string, error) {
	for {
		code, err := generateCode(studentCodeAlphabet, studentCodeLength)
		if err != nil {
			return "", err
		}
		var userCount int64
		if err := tx.Model(&User{}).Where("student_code = ?", code).Count(&userCount).Error; err != nil || userCount == 0 {
			return code, err
		}
	}
}

func generateCode(alphabet string, length int) (string, error) {
	code := make([]byte, length)
	for index := range code {
		alphabetIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		if err != nil {
			return "", fmt.Errorf("generate code: %w", err)
		}
		code[index] = alphabet[alphabetIndex.Int64()]
	}
	return string(code), nil
}
