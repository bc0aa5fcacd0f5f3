//go:build unix

package main

import (
	"bytes"
	"encoding/json"
	"net/http"
	"os/exec"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/attempts"
	"runup/server/internal/community"
)

const (
	writerCount          = 8
	writeCountBeforeKill = 20
)

// writeLog holds the attempts that were sent, and the IDs of those that the server acknowledged.
type writeLog struct {
	sent            []attempts.Attempt
	acknowledgedIDs []string
}

func TestKillDuringWritesLosesNoAcknowledgedAttempt(t *testing.T) {
	server := prepareServer(t)
	client := server.SignIn("pilot@example.com")
	log := killDuringWrites(t, server, client, startProcess(t, server))

	startProcess(t, server)

	require.Subset(t, listAttemptIDs(client), log.acknowledgedIDs)
}

func TestAttemptsResentAfterKillCountOnce(t *testing.T) {
	server := prepareServer(t)
	client := server.SignIn("pilot@example.com")
	client.PutProfile(apptest.NewProfile())
	log := killDuringWrites(t, server, client, startProcess(t, server))
	startProcess(t, server)

	for _, attempt := range log.sent {
		client.PostAttempts(attempt)
	}

	const lessonXP = 50
	require.Len(t, listAttemptIDs(client), len(log.sent))
	require.Equal(t, lessonXP*len(log.sent), apptest.Decode[community.PilotCard](client.Get("/pilots/"+client.UserID)).XP)
}

func TestTerminationSignalEndsProcessCleanly(t *testing.T) {
	server := prepareServer(t)
	client := server.SignIn("pilot@example.com")
	process := startProcess(t, server)
	client.RequireSyncEvent(client.DialEvents())

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))

	require.NoError(t, process.Wait())
}

// killDuringWrites posts lessons without a correct answer from several connections, and sends SIGKILL
// to process while the other connections are writing.
func killDuringWrites(t *testing.T, server *apptest.Server, client *apptest.Client, process *exec.Cmd) (log writeLog) {
	var writers sync.WaitGroup
	var logMutex sync.Mutex
	for range writerCount {
		writers.Go(func() {
			for isAcknowledged := true; isAcknowledged; {
				attempt := server.NewLessonAttempt("lesson-1", 0)
				isAcknowledged = tryPostAttempt(t, server.URL, client.Token, attempt)
				logMutex.Lock()
				log.sent = append(log.sent, attempt)
				if isAcknowledged {
					log.acknowledgedIDs = append(log.acknowledgedIDs, attempt.ID)
				}
				if isAcknowledged && len(log.acknowledgedIDs) == writeCountBeforeKill {
					assert.NoError(t, process.Process.Kill())
				}
				logMutex.Unlock()
			}
		})
	}
	writers.Wait()
	require.GreaterOrEqual(t, len(log.acknowledgedIDs), writeCountBeforeKill)
	require.ErrorContains(t, process.Wait(), "killed")
	return log
}

// tryPostAttempt reports whether the server answered with status 200.
func tryPostAttempt(t *testing.T, serverURL, token string, attempt attempts.Attempt) bool {
	body, err := json.Marshal(attempts.AttemptBatch{Attempts: []attempts.Attempt{attempt}})
	assert.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, serverURL+"/attempts", bytes.NewReader(body))
	assert.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}

func listAttemptIDs(client *apptest.Client) (ids []string) {
	for _, attempt := range client.Sync("").Attempts {
		ids = append(ids, attempt.ID)
	}
	return ids
}
