package moderation

import (
	"fmt"
	"slices"

	"gorm.io/gorm"
)

// Block is a row of the blocks table. It hides each of the two users from the other.
type Block struct {
	UserID        string `gorm:"primaryKey"`
	BlockedUserID string `gorm:"primaryKey"`
}

// ListHiddenUserIDs returns the users that userID blocks or is blocked by.
func ListHiddenUserIDs(db *gorm.DB, userID string) ([]string, error) {
	var userIDs []string
	err := db.Raw("SELECT blocked_user_id FROM blocks WHERE user_id = ? UNION SELECT user_id FROM blocks WHERE blocked_user_id = ?", userID, userID).Scan(&userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list blocks of user %s: %w", userID, err)
	}
	return userIDs, nil
}

// IsBlocked reports whether either user blocks the other.
func IsBlocked(db *gorm.DB, userID, otherUserID string) (bool, error) {
	hiddenUserIDs, err := ListHiddenUserIDs(db, userID)
	return slices.Contains(hiddenUserIDs, otherUserID), err
}
