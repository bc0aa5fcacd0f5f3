package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/auth"
)

const email = "pilot@example.com"

func postCodeRequest(server *apptest.Server, address string) apptest.Response {
	return server.NewAnonymousClient().Post("/auth/code", auth.CodeRequest{Email: address})
}

func requestCode(server *apptest.Server) string {
	postCodeRequest(server, email).RequireStatus(http.StatusNoContent)
	return server.Mailer.LastMessage().Subject[:6]
}

func verifyCode(server *apptest.Server, address, code string) apptest.Response {
	return server.NewAnonymousClient().Post("/auth/verify", auth.CodeVerification{Email: address, Code: code})
}

func TestVerifyCodeIgnoresCaseAndSpacesInAddress(t *testing.T) {
	server := apptest.NewServer(t)
	expectedUserID := server.SignIn(email).UserID

	session := apptest.Decode[auth.Session](verifyCode(server, " Pilot@Example.COM ", requestCode(server)))

	require.Equal(t, expectedUserID, session.UserID)
}

func TestVerifyCodeRejectsUsedCode(t *testing.T) {
	server := apptest.NewServer(t)
	code := requestCode(server)
	verifyCode(server, email, code).RequireStatus(http.StatusOK)

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestVerifyCodeRejectsExpiredCode(t *testing.T) {
	server := apptest.NewServer(t)
	code := requestCode(server)
	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestVerifyCodeAllowsFiveTries(t *testing.T) {
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		server := apptest.NewServer(t)
		code := requestCode(server)
		for range failureCount {
			verifyCode(server, email, fmt.Sprint((code[0]-'0'+1)%10, code[1:])).RequireError(http.StatusBadRequest, "invalid_code")
		}
		verifyCode(server, email, code).RequireStatus(expectedStatus)
	}
}

func TestRequestCodeRejectsMalformedAddress(t *testing.T) {
	postCodeRequest(apptest.NewServer(t), "pilot").RequireError(http.StatusBadRequest, "invalid")
}

func TestRequestCodeIsLimitedPerAddressUntilRefill(t *testing.T) {
	server := apptest.NewServer(t)
	for range 5 {
		requestCode(server)
	}
	postCodeRequest(server, email).RequireError(http.StatusTooManyRequests, "rate_limited")

	server.Clock.Advance(time.Hour)
	postCodeRequest(server, email).RequireStatus(http.StatusNoContent)
}

func TestRequestCodeIsLimitedPerIP(t *testing.T) {
	server := apptest.NewServer(t)
	for index := range 60 {
		postCodeRequest(server, fmt.Sprint(index, email)).RequireStatus(http.StatusNoContent)
	}
	postCodeRequest(server, email).RequireError(http.StatusTooManyRequests, "rate_limited")
}
