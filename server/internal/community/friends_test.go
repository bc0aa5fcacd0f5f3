package community_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/community"
	"runup/server/internal/database"
	"runup/server/internal/inbox"
	"runup/server/internal/instructor"
)

func blockPilot(client, blocked *apptest.Client) {
	client.Send(http.MethodPut, "/blocks/"+blocked.UserID, nil).RequireStatus(http.StatusNoContent)
}

func TestFriendCodeMakesBothFriendsAndNotifies(t *testing.T) {
	f := newFixture(t)

	f.amy.Post("/friends", community.FriendRequest{Code: strings.ToLower(loadFriends(f.ben).FriendCode)}).RequireStatus(http.StatusOK)

	require.Equal(t, "Ben", loadFriends(f.amy).Friends[0].DisplayName)
	require.Equal(t, "Amy", loadFriends(f.ben).Friends[0].DisplayName)
	require.Len(t, apptest.SyncRecords[inbox.Notification](f.ben, inbox.Collection), 1)
}

func TestStudentCodeIsNotFriendCode(t *testing.T) {
	f := newFixture(t)

	f.amy.Post("/friends", community.FriendRequest{Code: f.ben.ReadStudentCode()}).RequireError(http.StatusNotFound, "not_found")
}

func TestRemovalEndsFriendshipForBoth(t *testing.T) {
	f := newFixture(t)
	addFriend(f.amy, f.ben).RequireStatus(http.StatusNoContent)

	f.ben.Send(http.MethodDelete, "/friends/"+f.amy.UserID, nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, loadFriends(f.amy).Friends)
}

func TestBlockHidesPilotsFromEachOther(t *testing.T) {
	f := newFixture(t)
	f.finishLesson(f.amy, 5)
	addFriend(f.amy, f.ben).RequireStatus(http.StatusNoContent)

	blockPilot(f.ben, f.amy)

	require.Empty(t, loadFriends(f.amy).Friends)
	require.Empty(t, loadBoard(f.ben, "state", "allTime").Rows)
	require.Empty(t, apptest.SyncRecords[inbox.Notification](f.ben, inbox.Collection))
	f.amy.Get("/pilots/" + f.ben.UserID).RequireStatus(http.StatusNotFound)
	addFriend(f.amy, f.ben).RequireStatus(http.StatusNotFound)
}

func TestBlockRemovesAndPreventsInstructorLink(t *testing.T) {
	f := newFixture(t)
	f.amy.EditRecord("profile", "me", map[string]string{"role": "instructor"})
	request := instructor.LinkRequest{Code: f.ben.ReadStudentCode()}
	f.amy.Post("/links", request).RequireStatus(http.StatusOK)

	blockPilot(f.ben, f.amy)

	f.amy.Get("/students/" + f.ben.UserID).RequireStatus(http.StatusNotFound)
	f.amy.Post("/links", request).RequireStatus(http.StatusNotFound)
}

func TestUnblockRestoresCard(t *testing.T) {
	f := newFixture(t)
	blockPilot(f.ben, f.amy)

	f.ben.Send(http.MethodDelete, "/blocks/"+f.amy.UserID, nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, "Amy", loadCard(f.ben, f.amy).DisplayName)
}

func TestBlocksAreLimitedToOneThousand(t *testing.T) {
	f := newFixture(t)
	f.Write(func(tx *database.Tx) error {
		const series = "WITH RECURSIVE series(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series WHERE n < 1000) "
		return errors.Join(
			tx.Exec(series+"INSERT INTO users SELECT n, n, NULL, n, 0, datetime() FROM series").Error,
			tx.Exec(series+"INSERT INTO blocks SELECT ?, n FROM series", f.amy.UserID).Error,
		)
	})

	f.amy.Send(http.MethodPut, "/blocks/"+f.ben.UserID, nil).RequireError(http.StatusConflict, "conflict")
}
