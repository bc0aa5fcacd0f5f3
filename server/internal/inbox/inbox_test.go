package inbox_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/database"
	"runup/server/internal/inbox"
)

func sendNotifications(t *testing.T, subjectIDs ...string) (server *apptest.Server, recipient, actor *apptest.Client) {
	server = apptest.NewServer(t, inbox.Register)
	recipient, actor = server.SignIn("recipient@example.com"), server.SignIn("actor@example.com")
	for _, subjectID := range subjectIDs {
		server.Write(func(tx *database.Tx) error {
			return inbox.Send(tx, server.Deps, recipient.UserID, inbox.Notification{Kind: inbox.HomeworkAssigned, ActorID: actor.UserID, SubjectID: subjectID})
		})
	}
	return server, recipient, actor
}

func listSubjectIDs(client *apptest.Client) (subjectIDs []string) {
	for _, notification := range apptest.SyncRecords[inbox.Notification](client, inbox.Collection) {
		subjectIDs = append(subjectIDs, notification.SubjectID)
	}
	return subjectIDs
}

func TestRepeatedActionLeavesOneNotification(t *testing.T) {
	_, recipient, _ := sendNotifications(t, "first", "first", "second")

	require.ElementsMatch(t, []string{"first", "second"}, listSubjectIDs(recipient))
}

func TestInboxKeepsLatest100(t *testing.T) {
	subjectIDs := make([]string, 101)
	for index := range subjectIDs {
		subjectIDs[index] = strconv.Itoa(index)
	}
	_, recipient, _ := sendNotifications(t, subjectIDs...)

	require.ElementsMatch(t, subjectIDs[1:], listSubjectIDs(recipient))
}

func TestDeletingActorRemovesTheirNotifications(t *testing.T) {
	server, recipient, actor := sendNotifications(t, "first")

	require.NoError(t, server.Auth.DeleteUser(t.Context(), actor.UserID))

	require.Empty(t, listSubjectIDs(recipient))
}
