package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/auth"
	"runup/server/internal/database"
)

func TestSignOutRevokesOnlyCallingSession(t *testing.T) {
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/sync").RequireError(http.StatusUnauthorized, "unauthorized")
	tablet.Get("/sync").RequireStatus(http.StatusOK)
}

func TestSessionExpiresAfterOneYear(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn(email)
	server.Clock.Advance(366 * 24 * time.Hour)

	client.Get("/sync").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeleteUserRevokesSessions(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn(email)

	require.NoError(t, server.Auth.DeleteUser(t.Context(), client.UserID))

	client.Get("/sync").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRotateStudentCodeUpdatesAccountRecord(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn(email)
	var studentCode string

	server.Write(func(tx *database.Tx) (err error) {
		studentCode, err = server.Auth.RotateStudentCode(tx, client.UserID)
		return err
	})

	expected := map[string]string{"email": email, "studentCode": studentCode}
	require.Equal(t, expected, apptest.SyncRecords[map[string]string](client, "account")["me"])
}

func TestNewServiceRejectsShortSecret(t *testing.T) {
	_, err := auth.NewService(auth.Options{Config: auth.Config{Secret: "short"}})

	require.ErrorContains(t, err, "AUTH_SECRET")
}

func TestSessionOverLimitRevokesOnlyOldest(t *testing.T) {
	server := apptest.NewServer(t)
	clients := make([]*apptest.Client, 51)
	for index := range clients {
		server.Clock.Advance(time.Second)
		clients[index] = server.SignIn("pilot@example.com")
	}

	clients[0].Get("/sync").RequireStatus(http.StatusUnauthorized)
	clients[1].Get("/sync").RequireStatus(http.StatusOK)
}
