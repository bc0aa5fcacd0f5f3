package community

import (
	"crypto/rand"
	"errors"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/moderation"
	"runup/server/internal/records"
)

// A friend code is longer than a student code, so neither is accepted in place of the other.
const friendCodeLength = 8

var errPilotNotFound = apperror.New(apperror.NotFound, "This pilot is not available.")

var lookAlikeRemover = strings.NewReplacer("I", "", "L", "", "O", "")

// pilot is the public side of a user. It exists from the first save of the profile.
type pilot struct {
	UserID                       string `gorm:"primaryKey"`
	DisplayName, State, TimeZone string
	FriendCode, Bio              string
	Ratings                      []PilotRating `gorm:"serializer:json"`
	AircraftIDs                  []string      `gorm:"column:aircraft_ids;serializer:json"`
	IsRanked, IsSuspended        bool
}

// rankedState returns "" for a pilot who is in no state ranking.
func (p pilot) rankedState() string {
	if p.IsRanked && !p.IsSuspended {
		return p.State
	}
	return ""
}

func copyProfile(tx *database.Tx, record records.Record) error {
	var profile records.Profile
	if err := record.DecodeFields(&profile); err != nil {
		return err
	}
	owner, err := loadPilot(tx.DB, record.UserID)
	if errors.Is(err, errPilotNotFound) {
		owner = pilot{UserID: record.UserID, FriendCode: generateFriendCode(), Ratings: []PilotRating{}, AircraftIDs: []string{}, IsRanked: true}
	} else if err != nil {
		return err
	}
	owner.DisplayName, owner.State, owner.TimeZone = moderation.FilterName(profile.DisplayName), profile.State, profile.TimeZone
	return savePilot(tx, owner)
}

func generateFriendCode() string {
	var code string
	for len(code) < friendCodeLength {
		code += lookAlikeRemover.Replace(rand.Text())
	}
	return code[:friendCodeLength]
}

func savePilot(tx *database.Tx, owner pilot) error {
	if err := tx.Save(&owner).Error; err != nil {
		return fmt.Errorf("save pilot %s: %w", owner.UserID, err)
	}
	state := owner.rankedState()
	return tx.Exec("UPDATE xp_totals SET ranked_state = ? WHERE user_id = ? AND ranked_state != ?", state, owner.UserID, state).Error
}

func loadPilot(db *gorm.DB, userID string) (pilot, error) {
	var result pilot
	err := db.Take(&result, "user_id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return pilot{}, errPilotNotFound
	}
	if err != nil {
		return pilot{}, fmt.Errorf("load pilot %s: %w", userID, err)
	}
	return result, nil
}

// loadVisiblePilot reports a blocked or suspended pilot as not found, so that a block is not disclosed.
func loadVisiblePilot(db *gorm.DB, viewerID, userID string) (pilot, error) {
	result, err := loadPilot(db, userID)
	if err != nil || viewerID == userID {
		return result, err
	}
	isBlocked, err := moderation.IsBlocked(db, viewerID, userID)
	if err != nil {
		return pilot{}, err
	}
	if isBlocked || result.IsSuspended {
		return pilot{}, errPilotNotFound
	}
	return result, nil
}
