package community_test

import (
	"net/http"
	"testing"

	"runup/server/internal/apptest"
	"runup/server/internal/community"
	"runup/server/internal/inbox"
	"runup/server/internal/instructor"
)

// fixture is a server with two pilots in California. The clock starts on a Monday.
type fixture struct {
	*apptest.Server
	amy, ben *apptest.Client
}

func newFixture(t testing.TB) fixture {
	f := fixture{Server: apptest.NewServer(t, inbox.Register, instructor.Register, community.Register)}
	f.amy, f.ben = f.createPilot("Amy"), f.createPilot("Ben")
	return f
}

func (f fixture) createPilot(name string) *apptest.Client {
	client, profile := f.SignIn(name+"@example.com"), apptest.NewProfile()
	profile.DisplayName = name
	client.PutProfile(profile)
	return client
}

// finishLesson earns 50 XP, plus 10 for each correct answer.
func (f fixture) finishLesson(client *apptest.Client, correctCount int) {
	client.PostAttempts(f.NewLessonAttempt("lesson-1", correctCount))
}

func putCard(client *apptest.Client, bio string, isRanked bool) apptest.Response {
	return client.Send(http.MethodPut, "/pilot-card", community.PilotCardDraft{
		Bio: bio, Ratings: []community.PilotRating{community.PilotRatingPrivate}, AircraftIds: []string{"cessna-152"}, IsRanked: isRanked,
	})
}

func loadCard(viewer, owner *apptest.Client) community.PilotCard {
	return apptest.Decode[community.PilotCard](viewer.Get("/pilots/" + owner.UserID))
}

func loadFriends(client *apptest.Client) community.FriendList {
	return apptest.Decode[community.FriendList](client.Get("/friends"))
}

func addFriend(client, friend *apptest.Client) apptest.Response {
	return client.Send(http.MethodPut, "/friends/"+friend.UserID, nil)
}

func loadBoard(client *apptest.Client, scope, period string) community.Leaderboard {
	return apptest.Decode[community.Leaderboard](client.Get("/leaderboard?scope=" + scope + "&period=" + period))
}

func mapRanksByName(board community.Leaderboard) map[string]int {
	ranksByName := map[string]int{}
	for _, row := range board.Rows {
		ranksByName[row.DisplayName] = row.Rank
	}
	return ranksByName
}
