package app_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/content"
	"runup/server/internal/health"
	"runup/server/internal/jobs"
)

func TestRequestWithoutTokenIsUnauthorized(t *testing.T) {
	apptest.NewServer(t).NewAnonymousClient().Get("/sync").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestBodyIsValidatedAgainstContract(t *testing.T) {
	response := apptest.NewServer(t).NewAnonymousClient().Post("/auth/verify", gin.H{"email": "pilot@example.com", "code": "12"})

	response.RequireError(http.StatusBadRequest, "invalid")
}

func TestOversizedBodyIsRejected(t *testing.T) {
	client := apptest.NewServer(t).SignIn("pilot@example.com")

	client.Post("/auth/code", gin.H{"email": strings.Repeat("x", 64<<10)}).RequireError(http.StatusRequestEntityTooLarge, "too_large")
	client.Post("/records", gin.H{"edits": strings.Repeat("x", 4<<20)}).RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestPanicIsInternalErrorWithoutDetails(t *testing.T) {
	server := apptest.NewServer(t)
	server.Router.GET("/panic", func(*gin.Context) { panic("secret") })

	response := server.NewAnonymousClient().Get("/panic")

	response.RequireError(http.StatusInternalServerError, "internal")
	require.NotContains(t, string(response.Body), "secret")
}

func TestClientIPComesOnlyFromTrustedProxy(t *testing.T) {
	for expectedIP, trustedProxies := range map[string][]string{"127.0.0.1": nil, "192.0.2.1": {"127.0.0.1"}} {
		server := apptest.NewServerWithOptions(t, func(options *app.Options) { options.Config.TrustedProxies = trustedProxies })
		server.Router.GET("/ip", func(c *gin.Context) { c.String(http.StatusOK, c.ClientIP()) })

		response := server.NewAnonymousClient().SendRaw(http.MethodGet, "/ip", http.Header{"X-Forwarded-For": {"192.0.2.1"}}, nil)

		require.Equal(t, expectedIP, string(response.Body))
	}
}

func TestServerStartsAndServesWithoutRedis(t *testing.T) {
	stopped := apptest.NewServer(t)
	redisAddr := stopped.Redis.Addr()
	stopped.Stop()
	stopped.Redis.Close()

	server := apptest.NewServerWithOptions(t, func(options *app.Options) { options.Config.Jobs.RedisAddr = redisAddr })

	client := server.SignIn("pilot@example.com")
	client.Get("/sync").RequireStatus(http.StatusOK)
	require.Equal(t, health.HealthStatusDegraded, apptest.Decode[health.Health](client.Get("/health")).Status)
}

func TestEnqueuedTaskReachesHandlerOfFeature(t *testing.T) {
	payloads := make(chan string, 1)
	server := apptest.NewServer(t, func(_ context.Context, deps *app.Deps) error {
		jobs.Handle(deps.Jobs, "test:echo", func(_ context.Context, payload string) error {
			payloads <- payload
			return nil
		})
		return nil
	})

	require.NoError(t, server.Jobs.Enqueue(t.Context(), "test:echo", "payload"))

	require.Equal(t, "payload", <-payloads)
}

func TestRestartUpsertsChangedContent(t *testing.T) {
	first := apptest.NewServer(t)
	first.Stop()
	study := apptest.NewStudy()
	study.Questions[0].CorrectKey = "B"

	second := apptest.NewServerWithOptions(t, func(options *app.Options) {
		options.Config.DataDir, options.Config.ContentDir = first.DataDir, apptest.WriteContent(t, study)
	})

	var actual content.Question
	require.NoError(t, second.DB.Read(t.Context()).Take(&actual, "id = ?", study.Questions[0].ID).Error)
	require.Equal(t, study.Questions[0], actual)
}
