package community

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/inbox"
)

const maxFriendCount = 200

const selectFriends = `
SELECT pilots.user_id, display_name, state, coalesce(xp, 0) AS xp FROM friendships
JOIN pilots ON pilots.user_id = friend_user_id AND NOT is_suspended
LEFT JOIN xp_totals ON xp_totals.user_id = friend_user_id AND period = ?
WHERE friendships.user_id = ? ORDER BY display_name COLLATE NOCASE`

const selectBlockedPilots = `
SELECT pilots.user_id, display_name FROM blocks JOIN pilots ON pilots.user_id = blocked_user_id
WHERE blocks.user_id = ? ORDER BY display_name COLLATE NOCASE`

var (
	errUnknownFriendCode = apperror.New(apperror.NotFound, "No pilot has that friend code.")
	errSelf              = apperror.New(apperror.Invalid, "That is you.")
	errSuspended         = apperror.New(apperror.Forbidden, "Your pilot card is suspended, so you cannot add friends.")
	errTooManyFriends    = apperror.New(apperror.Conflict, "One of you already has %d friends, which is the limit.", maxFriendCount)
)

type friendship struct {
	UserID, FriendUserID string
	CreatedAt            time.Time
}

func (s Service) loadFriendList(ctx context.Context, userID string) (FriendList, error) {
	db := s.deps.DB.Read(ctx)
	owner, err := loadPilot(db, userID)
	if err != nil {
		return FriendList{}, err
	}
	list := FriendList{FriendCode: owner.FriendCode, Friends: []Friend{}, BlockedPilots: []PilotName{}}
	err = errors.Join(db.Raw(selectFriends, allTimePeriod, userID).Scan(&list.Friends).Error, db.Raw(selectBlockedPilots, userID).Scan(&list.BlockedPilots).Error)
	if err != nil {
		return FriendList{}, fmt.Errorf("list friends of user %s: %w", userID, err)
	}
	return list, nil
}

func (s Service) addFriendByCode(ctx context.Context, userID, friendCode string) (PilotName, error) {
	var friend pilot
	if err := s.deps.DB.Read(ctx).Find(&friend, "friend_code = ?", strings.ToUpper(strings.TrimSpace(friendCode))).Error; err != nil {
		return PilotName{}, fmt.Errorf("find pilot by friend code: %w", err)
	}
	err := s.AddFriend(ctx, userID, friend.UserID)
	if errors.Is(err, errPilotNotFound) {
		return PilotName{}, errUnknownFriendCode
	}
	return PilotName{UserID: friend.UserID, DisplayName: friend.DisplayName}, err
}

// AddFriend makes two pilots friends and notifies friendID. It has no effect on existing friends.
func (s Service) AddFriend(ctx context.Context, userID, friendID string) error {
	if userID == friendID {
		return errSelf
	}
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		if err := requireCanAdd(tx.DB, userID, friendID); err != nil {
			return err
		}
		ownFriendIDs, ownErr := listFriendIDs(tx.DB, userID)
		otherFriendIDs, otherErr := listFriendIDs(tx.DB, friendID)
		if err := errors.Join(ownErr, otherErr); err != nil || slices.Contains(ownFriendIDs, friendID) {
			return err
		}
		if max(len(ownFriendIDs), len(otherFriendIDs)) >= maxFriendCount {
			return errTooManyFriends
		}
		if err := tx.Create([]friendship{{UserID: userID, FriendUserID: friendID}, {UserID: friendID, FriendUserID: userID}}).Error; err != nil {
			return fmt.Errorf("create friendship with user %s: %w", friendID, err)
		}
		return inbox.Send(tx, s.deps, friendID, inbox.Notification{Kind: inbox.FriendAdded, ActorID: userID})
	})
}

func requireCanAdd(db *gorm.DB, userID, friendID string) error {
	owner, err := loadPilot(db, userID)
	if err != nil {
		return err
	}
	if owner.IsSuspended {
		return errSuspended
	}
	_, err = loadVisiblePilot(db, userID, friendID)
	return err
}

func (s Service) removeFriend(ctx context.Context, userID, friendID string) error {
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error { return deleteFriendship(tx, userID, friendID) })
}

func deleteFriendship(tx *database.Tx, userID, friendID string) error {
	userIDs := []string{userID, friendID}
	return tx.Delete(&friendship{}, "user_id IN ? AND friend_user_id IN ?", userIDs, userIDs).Error
}

func listFriendIDs(db *gorm.DB, userID string) ([]string, error) {
	var friendIDs []string
	if err := db.Model(&friendship{}).Where("user_id = ?", userID).Pluck("friend_user_id", &friendIDs).Error; err != nil {
		return nil, fmt.Errorf("list friend IDs of user %s: %w", userID, err)
	}
	return friendIDs, nil
}
