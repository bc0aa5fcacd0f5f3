package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"gorm.io/gorm/clause"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/mail"
)

const (
	codeLength      = 6
	codeLifetime    = 10 * time.Minute
	maxCodeTryCount = 5

	codeMailBody = "Enter this code in Runup to sign in:\n\n%s\n\nIt expires in %.0f minutes. If you didn't ask for it, you can ignore this email.\n"
)

var (
	errInvalidCode     = apperror.New(apperror.Invalid, "That code is wrong or has expired.").WithCode("invalid_code")
	errMailUnavailable = apperror.New(apperror.Unavailable, "We couldn't send the email. Try again in a moment.")
)

type signInCode struct {
	Email     string `gorm:"primaryKey"`
	CodeHash  []byte
	TryCount  int
	ExpiresAt time.Time
}

// NormalizeEmail lowercases an address and removes its whitespace, or returns an apperror.Invalid.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.Join(strings.Fields(input), ""))
	if address, err := netmail.ParseAddress(email); err != nil || address.Address != email {
		return "", apperror.New(apperror.Invalid, "Enter a valid email address.")
	}
	return email, nil
}

// SendCode mails a new code to a normalized address, replacing any earlier code.
func (s *Service) SendCode(ctx context.Context, email string) error {
	code, err := generateCode("0123456789", codeLength)
	if err != nil {
		return err
	}
	now := s.options.Clock.Now().UTC()
	err = s.options.DB.Write(ctx, func(tx *database.Tx) error {
		if err := tx.Delete(&signInCode{}, "expires_at <= ?", now).Error; err != nil {
			return err
		}
		row := signInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: now.Add(codeLifetime)}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
	})
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	message := mail.Message{
		To:      email,
		Subject: code + " is your Runup code",
		Body:    fmt.Sprintf(codeMailBody, code, codeLifetime.Minutes()),
	}
	if err := s.options.Mailer.Send(ctx, message); err != nil {
		return errors.Join(errMailUnavailable, err)
	}
	return nil
}

// VerifyCode consumes the code of a normalized address and starts a session.
func (s *Service) VerifyCode(ctx context.Context, email, code string) (Session, error) {
	// A mismatch is not returned as an error, which would roll back the try count.
	var isMatch bool
	err := s.options.DB.Write(ctx, func(tx *database.Tx) error {
		var row signInCode
		result := tx.Find(&row, "email = ? AND expires_at > ? AND try_count < ?", email, s.options.Clock.Now().UTC(), maxCodeTryCount)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if isMatch = hmac.Equal(row.CodeHash, s.hashCode(email, code)); isMatch {
			return tx.Delete(&row).Error
		}
		return tx.Model(&row).Update("try_count", row.TryCount+1).Error
	})
	if err != nil {
		return Session{}, fmt.Errorf("verify sign-in code: %w", err)
	}
	if !isMatch {
		return Session{}, errInvalidCode
	}
	return s.SignIn(ctx, email)
}

// hashCode is keyed because a plain hash of 6 digits can be inverted by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, []byte(s.options.Config.Secret))
	mac.Write([]byte("sign-in-code " + email + " " + code))
	return mac.Sum(nil)
}
