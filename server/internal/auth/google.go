package auth

import (
	"context"
	"errors"
	"net/url"
	"strings"
	"time"

	"google.golang.org/api/idtoken"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
)

const googleKeysTimeout = 10 * time.Second

var (
	errGoogleUnavailable  = apperror.New(apperror.Unavailable, "Google sign-in is unavailable. Sign in with your email instead.")
	errInvalidGoogleToken = apperror.New(apperror.Invalid, "Google couldn't confirm your account.").WithCode("invalid_token")
	errEmailCodeRequired  = apperror.New(apperror.Conflict, "Sign in to this address with an email code.").WithCode("email_code_required")
)

type googleIdentity struct {
	subject, email string
	// isAuthoritative is true when Google hosts the mailbox: Gmail or a Workspace domain.
	isAuthoritative bool
}

// SignInWithGoogle verifies an ID token and starts a session.
func (s *Service) SignInWithGoogle(ctx context.Context, idToken string) (Session, error) {
	payload, err := s.validateGoogleToken(ctx, idToken)
	if err != nil {
		return Session{}, err
	}
	identity, err := parseGoogleIdentity(payload)
	if err != nil {
		return Session{}, err
	}
	return s.startSession(ctx, func(tx *database.Tx) (User, error) { return s.resolveGoogleUser(tx, identity) })
}

func (s *Service) validateGoogleToken(ctx context.Context, idToken string) (*idtoken.Payload, error) {
	ctx, cancel := context.WithTimeout(ctx, googleKeysTimeout)
	defer cancel()

	var failure error = errGoogleUnavailable
	for _, clientID := range s.options.Config.GoogleClientIDs {
		if clientID == "" {
			continue // Validate skips the audience check for an empty audience.
		}
		payload, err := s.options.GoogleValidator.Validate(ctx, idToken, clientID)
		if err == nil {
			return payload, nil
		}
		if _, isNetworkError := errors.AsType[*url.Error](err); isNetworkError {
			return nil, errors.Join(errGoogleUnavailable, err)
		}
		failure = errors.Join(errInvalidGoogleToken, err)
	}
	return nil, failure
}

// parseGoogleIdentity checks the claims that idtoken.Validate does not: iss and email_verified.
func parseGoogleIdentity(payload *idtoken.Payload) (googleIdentity, error) {
	isGoogleIssuer := payload.Issuer == "accounts.google.com" || payload.Issuer == "https://accounts.google.com"
	isVerified, _ := payload.Claims["email_verified"].(bool)
	claimedEmail, _ := payload.Claims["email"].(string)
	hostedDomain, _ := payload.Claims["hd"].(string)
	email, err := NormalizeEmail(claimedEmail)
	if err != nil || !isGoogleIssuer || !isVerified || payload.Subject == "" {
		return googleIdentity{}, errInvalidGoogleToken
	}
	isAuthoritative := hostedDomain != "" || strings.HasSuffix(email, "@gmail.com")
	return googleIdentity{subject: payload.Subject, email: email, isAuthoritative: isAuthoritative}, nil
}

func (s *Service) resolveGoogleUser(tx *database.Tx, identity googleIdentity) (User, error) {
	var user User
	if result := tx.Find(&user, "google_subject = ?", identity.subject); result.Error != nil || result.RowsAffected > 0 {
		return user, result.Error
	}
	// Any other mailbox may have changed owner since Google verified it.
	if !identity.isAuthoritative {
		return User{}, errEmailCodeRequired
	}
	user, err := s.FindOrCreateUser(tx, identity.email)
	if err != nil {
		return User{}, err
	}
	if user.GoogleSubject != nil {
		return User{}, errEmailCodeRequired
	}
	return user, tx.Model(&user).Update("google_subject", identity.subject).Error
}
