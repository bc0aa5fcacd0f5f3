package community

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"runup/server/internal/database"
	"runup/server/internal/localtime"
	"runup/server/internal/moderation"
)

// UpdateCard replaces the parts of the card that the pilot writes.
func (s Service) UpdateCard(ctx context.Context, userID string, draft PilotCardDraft) error {
	if err := moderation.CheckText(draft.Bio); err != nil {
		return err
	}
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		owner, err := loadPilot(tx.DB, userID)
		if err != nil {
			return err
		}
		owner.Bio, owner.Ratings, owner.AircraftIDs, owner.IsRanked = strings.TrimSpace(draft.Bio), draft.Ratings, draft.AircraftIds, draft.IsRanked
		return savePilot(tx, owner)
	})
}

func (s Service) loadCard(ctx context.Context, viewerID, userID string) (PilotCard, error) {
	db := s.deps.DB.Read(ctx)
	owner, err := loadVisiblePilot(db, viewerID, userID)
	if err != nil {
		return PilotCard{}, err
	}
	earned, err := loadAchievements(db, owner, localtime.Convert(s.deps.Clock.Now(), owner.TimeZone))
	if err != nil {
		return PilotCard{}, fmt.Errorf("load achievements of pilot %s: %w", userID, err)
	}
	friendIDs, err := listFriendIDs(db, viewerID)
	return PilotCard{
		UserID: userID, DisplayName: owner.DisplayName, State: owner.State,
		Bio: owner.Bio, Ratings: owner.Ratings, AircraftIds: owner.AircraftIDs, IsRanked: owner.IsRanked,
		XP: earned.xp, Streak: earned.streak, StateRank: earned.stateRank, Badges: listBadges(earned),
		IsFriend: slices.Contains(friendIDs, userID),
	}, err
}
