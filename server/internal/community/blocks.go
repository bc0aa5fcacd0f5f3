package community

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm/clause"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/inbox"
	"runup/server/internal/instructor"
	"runup/server/internal/moderation"
)

const maxBlockCount = 1000

var errTooManyBlocks = apperror.New(apperror.Conflict, "You can block up to %d pilots. Unblock one first.", maxBlockCount)

func (s Service) blockPilot(ctx context.Context, userID, blockedUserID string) error {
	if userID == blockedUserID {
		return errSelf
	}
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		if _, err := loadPilot(tx.DB, blockedUserID); err != nil {
			return err
		}
		var otherBlockCount int64
		err := tx.Model(&moderation.Block{}).Where("user_id = ? AND blocked_user_id != ?", userID, blockedUserID).Count(&otherBlockCount).Error
		if err != nil {
			return fmt.Errorf("count blocks of user %s: %w", userID, err)
		}
		if otherBlockCount >= maxBlockCount {
			return errTooManyBlocks
		}
		return errors.Join(
			tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&moderation.Block{UserID: userID, BlockedUserID: blockedUserID}).Error,
			deleteFriendship(tx, userID, blockedUserID),
			instructor.NewService(s.deps).RemoveLinksBetween(tx, userID, blockedUserID),
			inbox.RemoveBetween(tx, s.deps, userID, blockedUserID),
		)
	})
}

func (s Service) unblockPilot(ctx context.Context, userID, blockedUserID string) error {
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		return tx.Delete(&moderation.Block{}, "user_id = ? AND blocked_user_id = ?", userID, blockedUserID).Error
	})
}
