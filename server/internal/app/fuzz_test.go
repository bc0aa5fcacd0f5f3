package app_test

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/attempts"
)

// FuzzPostBatch checks that no batch is a server error, which the app's outbox would retry forever.
func FuzzPostBatch(f *testing.F) {
	server := apptest.NewServerWithOptions(f, func(options *app.Options) {
		options.Config.RateLimitMultiplier = 1000
		// A fuzz target may not write to the output of f.
		options.Logger = slog.New(slog.DiscardHandler)
	})
	client := server.SignIn("pilot@example.com")
	client.PutProfile(apptest.NewProfile())
	attemptBatch, err := json.Marshal(attempts.AttemptBatch{Attempts: []attempts.Attempt{server.NewLessonAttempt("lesson-1", 8)}})
	require.NoError(f, err)
	f.Add(attemptBatch)
	f.Add([]byte(`{"edits":[{"editId":"1","collection":"profile","id":"me","baseSequence":0,"deleted":false,"fields":{"state":"TX"}}]}`))
	f.Add([]byte(`{"attempts":[null,1,[]],"edits":[null,{"fields":null}]}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		for _, path := range []string{"/attempts", "/records"} {
			request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, path, bytes.NewReader(body))
			request.Header.Set("Authorization", "Bearer "+client.Token)
			response := httptest.NewRecorder()

			server.Router.ServeHTTP(response, request)

			require.Less(t, response.Code, http.StatusInternalServerError, path)
		}
	})
}
