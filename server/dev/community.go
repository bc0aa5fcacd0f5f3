package main

import (
	"context"
	"errors"

	"runup/server/internal/app"
	"runup/server/internal/community"
)

var rankedPilots = []struct {
	name, bio string
	dayCount  int
	isFriend  bool
}{
	{"Noor Haddad", "Night-shift nurse, weekend aviator. First solo last spring.", 130, true},
	{"Theo Lindqvist", "Chasing a tailwheel endorsement and the best airport breakfast.", 75, true},
	{"Camila Duarte", "Future airline pilot. Ask me about crosswinds.", 38, true},
	{"Wes Okafor", "", 22, false},
	{"Hana Sato", "", 17, false},
	{"Felix Moreau", "", 9, false},
	{"Ruth Adler", "", 4, false},
}

func seedCommunity(ctx context.Context, deps *app.Deps, users seededUsers) error {
	service := community.NewService(deps)
	for index, pilot := range rankedPilots {
		user, err := seedUser(ctx, deps, formatSeedLogin(pilot.name), newProfile(pilot.name, "student"))
		if err != nil {
			return err
		}
		err = errors.Join(
			seedHistory(ctx, deps, user.ID, history{dayCount: pilot.dayCount, coursePercent: min(100, pilot.dayCount), correctPercent: 92 - 3*index}),
			service.UpdateCard(ctx, user.ID, newCardDraft(pilot.bio, community.PilotRatingStudent)),
		)
		if pilot.isFriend {
			err = errors.Join(err, service.AddFriend(ctx, user.ID, users.pro.ID), service.AddFriend(ctx, user.ID, users.instructor.ID))
		}
		if err != nil {
			return err
		}
	}
	return errors.Join(
		service.UpdateCard(ctx, users.pro.ID, newCardDraft("Learning to fly at Palo Alto. Long cross-country next.", community.PilotRatingStudent, community.PilotRatingRemote)),
		service.UpdateCard(ctx, users.instructor.ID, newCardDraft("Teaching at Palo Alto for twelve years.", community.PilotRatingCommercial, community.PilotRatingCfi, community.PilotRatingCfii)),
	)
}

func newCardDraft(bio string, ratings ...community.PilotRating) community.PilotCardDraft {
	return community.PilotCardDraft{Bio: bio, Ratings: ratings, AircraftIds: []string{"cessna-172s", "piper-pa28-181"}, IsRanked: true}
}
