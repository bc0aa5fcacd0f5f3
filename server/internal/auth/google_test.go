package auth_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/auth"
)

// fakeGoogle signs ID tokens, and answers the request for its public key in process.
type fakeGoogle struct {
	key    *rsa.PrivateKey
	server *apptest.Server
}

func newFakeGoogle(t *testing.T, clientIDs ...string) *fakeGoogle {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	google := &fakeGoogle{key: key}
	google.server = apptest.NewServerWithOptions(t, func(options *app.Options) {
		options.Config.Auth.GoogleClientIDs = clientIDs
		options.GoogleClient = &http.Client{Transport: google}
	})
	return google
}

func (g *fakeGoogle) RoundTrip(*http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	_, err := fmt.Fprintf(recorder, `{"keys": [{"kid": "test", "e": "AQAB", "n": %q}]}`, base64.RawURLEncoding.EncodeToString(g.key.N.Bytes()))
	return recorder.Result(), err
}

func (g *fakeGoogle) signIn(t *testing.T, overrides jwt.MapClaims) apptest.Response {
	t.Helper()
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": "android", "sub": "1", "exp": time.Now().Add(time.Hour).Unix(),
		"email": "pilot@gmail.com", "email_verified": true,
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = "test"
	idToken, err := token.SignedString(g.key)
	require.NoError(t, err)
	return g.server.NewAnonymousClient().Post("/auth/google", auth.GoogleSignIn{IDToken: idToken})
}

func TestGoogleSignInLinksGmailAddressToExistingAccount(t *testing.T) {
	google := newFakeGoogle(t, "ios", "android")
	expectedUserID := google.server.SignIn("pilot@gmail.com").UserID

	require.Equal(t, expectedUserID, apptest.Decode[auth.Session](google.signIn(t, nil)).UserID)
}

func TestGoogleSignInIdentifiesAccountBySubject(t *testing.T) {
	google := newFakeGoogle(t, "android")
	expectedUserID := apptest.Decode[auth.Session](google.signIn(t, nil)).UserID

	actual := apptest.Decode[auth.Session](google.signIn(t, jwt.MapClaims{"email": "renamed@gmail.com"}))

	require.Equal(t, expectedUserID, actual.UserID)
}

func TestGoogleSignInRejectsInvalidClaims(t *testing.T) {
	google := newFakeGoogle(t, "android")
	for _, overrides := range []jwt.MapClaims{{"aud": "other"}, {"iss": "other"}, {"email_verified": false}, {"exp": 1}} {
		google.signIn(t, overrides).RequireError(http.StatusBadRequest, "invalid_token")
	}
}

func TestGoogleSignInRequiresEmailCodeForOtherProviders(t *testing.T) {
	newFakeGoogle(t, "android").signIn(t, jwt.MapClaims{"email": email}).RequireError(http.StatusConflict, "email_code_required")
}

func TestGoogleSignInIsUnavailableWithoutClientID(t *testing.T) {
	newFakeGoogle(t, "").signIn(t, nil).RequireError(http.StatusServiceUnavailable, "unavailable")
}
