package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/database"
)

const (
	storedUserCount     = 10_000
	signedInUserCount   = 1000
	rateLimitMultiplier = 1000
)

// startWithFeatures starts the production router with every feature, in this process.
func startWithFeatures(t testing.TB, configure func(*app.Options)) *apptest.Server {
	t.Helper()
	t.Setenv("UPLOAD_COMPILE_AT_STARTUP", "false")
	return apptest.NewServerWithOptions(t, func(options *app.Options) {
		options.Config.RateLimitMultiplier = rateLimitMultiplier
		apptest.WriteEmptyBotContent(t, options.Config.ContentDir)
		configure(options)
	}, features...)
}

// populateServer stores 10,000 users with 10 attempts of 10 answers each. It returns the devices of
// 1,000 more users, who have a profile.
func populateServer(t testing.TB, server *apptest.Server) []*apptest.Client {
	attemptBody, err := json.Marshal(server.NewLessonAttempt("lesson-1", 8))
	require.NoError(t, err)
	server.Write(func(tx *database.Tx) error {
		const series = "WITH RECURSIVE series(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series WHERE n < ?) "
		return errors.Join(
			tx.Exec(series+"INSERT INTO users SELECT hex(randomblob(18)), n, NULL, n, 10, datetime() FROM series", storedUserCount).Error,
			tx.Exec(series+"INSERT INTO attempts SELECT id, hex(randomblob(18)), n, 'lesson', NULL, date(), ? FROM users, series", 10, string(attemptBody)).Error,
		)
	})
	clients := make([]*apptest.Client, signedInUserCount)
	for index := range clients {
		clients[index] = server.SignIn(fmt.Sprintf("pilot%d@example.com", index))
		clients[index].PutProfile(apptest.NewProfile())
	}
	return clients
}
