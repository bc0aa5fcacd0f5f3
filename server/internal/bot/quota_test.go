package bot_test

import (
	"net/http"
	"os"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/billing"
	"runup/server/internal/bot"
	"runup/server/internal/database"
)

// The test clock starts at noon in the profile's time zone, Los Angeles.
const timeUntilMidnight = 12 * time.Hour

var answerableQuestion = bot.BotQuestion{Question: "fuel reserve"}

func startServer(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.NewServerWithOptions(t, func(options *app.Options) {
		require.NoError(t, os.CopyFS(options.Config.ContentDir, os.DirFS("testdata/content")))
	}, bot.Register)
	client := server.SignIn("pilot@example.com")
	client.PutProfile(apptest.NewProfile())
	return server, client
}

func askQuestions(client *apptest.Client, count int) {
	for range count {
		client.Post("/bot", answerableQuestion).RequireStatus(http.StatusOK)
	}
}

func getRemainingCount(client *apptest.Client) *int {
	return apptest.Decode[bot.BotQuota](client.Get("/bot/quota")).RemainingCount
}

func setTimeZone(client *apptest.Client, timeZone string) {
	profile := apptest.NewProfile()
	profile.TimeZone = timeZone
	client.PutProfile(profile)
}

func TestReplyHasRemainingCount(t *testing.T) {
	_, client := startServer(t)
	reply := apptest.Decode[bot.BotReply](client.Post("/bot", answerableQuestion))
	assert.Equal(t, new(4), reply.Quota.RemainingCount)
}

func TestSixthQuestionRequiresPayment(t *testing.T) {
	_, client := startServer(t)
	askQuestions(client, 5)
	client.Post("/bot", answerableQuestion).RequireError(http.StatusPaymentRequired, "payment_required")
}

func TestQuotaIsPerUser(t *testing.T) {
	server, client := startServer(t)
	askQuestions(client, 5)
	assert.Equal(t, new(5), getRemainingCount(server.SignIn("other@example.com")))
}

func TestDeclinedQuestionIsFree(t *testing.T) {
	_, client := startServer(t)
	client.Post("/bot", bot.BotQuestion{Question: "best pizza recipe"}).RequireStatus(http.StatusOK)
	assert.Equal(t, new(5), getRemainingCount(client))
}

func TestConcurrentQuestionsShareTheQuota(t *testing.T) {
	_, client := startServer(t)
	var answeredCount atomic.Int32
	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() {
			if client.Post("/bot", answerableQuestion).Status == http.StatusOK {
				answeredCount.Add(1)
			}
		})
	}
	requests.Wait()
	assert.EqualValues(t, 5, answeredCount.Load())
}

func TestQuotaResetsAtLocalMidnight(t *testing.T) {
	server, client := startServer(t)
	askQuestions(client, 5)
	server.Clock.Advance(timeUntilMidnight - time.Second)
	require.Equal(t, new(0), getRemainingCount(client))
	server.Clock.Advance(time.Second)
	assert.Equal(t, new(5), getRemainingCount(client))
}

func TestZoneWithLaterDateDoesNotResetQuota(t *testing.T) {
	_, client := startServer(t)
	askQuestions(client, 5)
	setTimeZone(client, "Asia/Tokyo")
	client.Post("/bot", answerableQuestion).RequireStatus(http.StatusPaymentRequired)
}

func TestZoneNearMidnightDoesNotShortenThePeriod(t *testing.T) {
	server, client := startServer(t)
	askQuestions(client, 1)
	server.Clock.Advance(timeUntilMidnight)
	setTimeZone(client, "America/Anchorage")
	askQuestions(client, 5)
	server.Clock.Advance(2 * time.Hour)
	assert.Equal(t, new(0), getRemainingCount(client))
}

func TestProUserHasNoLimit(t *testing.T) {
	server, client := startServer(t)
	server.Write(func(tx *database.Tx) error {
		return server.Records.Put(tx, billing.EntitlementKey(client.UserID), billing.Entitlement{Tier: billing.EntitlementTierLifetime})
	})
	askQuestions(client, 6)
	assert.Nil(t, getRemainingCount(client))
}

func TestOverlongQuestionIsRejected(t *testing.T) {
	_, client := startServer(t)
	client.Post("/bot", bot.BotQuestion{Question: strings.Repeat("a", 601)}).RequireStatus(http.StatusBadRequest)
}
