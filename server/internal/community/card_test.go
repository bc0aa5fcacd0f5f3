package community_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/billing"
	"runup/server/internal/community"
	"runup/server/internal/database"
	"runup/server/internal/records"
)

func TestCardShowsPublicFieldsToOtherPilots(t *testing.T) {
	f := newFixture(t)
	putCard(f.amy, "Soloed in May", true).RequireStatus(http.StatusNoContent)
	f.finishLesson(f.amy, 5)

	require.Equal(t, community.PilotCard{
		UserID: f.amy.UserID, DisplayName: "Amy", State: "CA", Bio: "Soloed in May", IsRanked: true, XP: 100, Streak: 1, StateRank: 1,
		Ratings: []community.PilotRating{"private"}, AircraftIds: []string{"cessna-152"},
		Badges: []community.PilotBadge{"stateFirst", "stateTopFive", "firstLesson"},
	}, loadCard(f.ben, f.amy))
}

func TestCardHidesRankOutsideTopFive(t *testing.T) {
	f := newFixture(t)
	f.finishLesson(f.amy, 0)
	for index := range 5 {
		f.finishLesson(f.createPilot(fmt.Sprint("Rival", index)), 5)
	}

	require.Zero(t, loadCard(f.ben, f.amy).StateRank)
}

func TestStreakBadgeCountsAcrossSaverAndOutlastsStreak(t *testing.T) {
	f := newFixture(t)
	for dayIndex := range 8 {
		if dayIndex != 3 {
			f.finishLesson(f.amy, 0)
		}
		f.Clock.Advance(24 * time.Hour)
	}
	f.Clock.Advance(72 * time.Hour)
	require.NotContains(t, loadCard(f.ben, f.amy).Badges, community.PilotBadgeStreak7)

	f.Write(func(tx *database.Tx) error {
		return f.Records.Put(tx, records.Key{UserID: f.amy.UserID, Collection: billing.SaverDaysCollection, ID: "2027-01-14"}, billing.SaverDay{})
	})

	require.Contains(t, loadCard(f.ben, f.amy).Badges, community.PilotBadgeStreak7)
}

func TestBioIsLimitedTo280Characters(t *testing.T) {
	f := newFixture(t)

	putCard(f.amy, strings.Repeat("é", 280), true).RequireStatus(http.StatusNoContent)
	putCard(f.amy, strings.Repeat("é", 281), true).RequireError(http.StatusBadRequest, "invalid")
}

func TestObjectionableBioIsRefused(t *testing.T) {
	putCard(newFixture(t).amy, "Shit weather", true).RequireError(http.StatusBadRequest, "objectionable_text")
}

func TestReportReachesOperatorWithReportedBio(t *testing.T) {
	f := newFixture(t)
	putCard(f.amy, "Buy my course", true)
	f.ben.Post("/pilots/"+f.amy.UserID+"/reports", community.PilotReportDraft{Reason: "bio"}).RequireStatus(http.StatusNoContent)
	putCard(f.amy, "", true)

	var output bytes.Buffer
	require.NoError(t, community.PrintReports(t.Context(), app.StorageConfig{DataDir: f.DataDir}.DatabasePath(), &output))

	require.Contains(t, output.String(), `"reportedBio":"Buy my course"`)
}

func TestSuspensionHidesCardAndRank(t *testing.T) {
	f := newFixture(t)
	f.finishLesson(f.amy, 5)

	require.NoError(t, community.SetSuspended(t.Context(), app.StorageConfig{DataDir: f.DataDir}.DatabasePath(), f.amy.UserID, true))

	f.ben.Get("/pilots/" + f.amy.UserID).RequireStatus(http.StatusNotFound)
	require.Empty(t, loadBoard(f.ben, "state", "allTime").Rows)
}
