package main

import (
	"bufio"
	"encoding/json"
	"io"
	"os"
	"os/exec"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
)

// runMainVariable makes the test binary run the production entry instead of the tests.
const runMainVariable = "RUNUP_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// prepareServer starts a server that signs users in for a later startProcess. It uses the real
// clock, as the process does.
func prepareServer(t testing.TB) *apptest.Server {
	return startWithFeatures(t, func(options *app.Options) { options.Clock = clockwork.NewRealClock() })
}

// startProcess stops server and runs the production entry on its database, in a process that the
// clients of server then call. environment has entries of the form NAME=value.
func startProcess(t testing.TB, server *apptest.Server, environment ...string) *exec.Cmd {
	t.Helper()
	server.Stop()
	executable, err := os.Executable()
	require.NoError(t, err)
	process := exec.CommandContext(t.Context(), executable)
	process.Env = append([]string{
		runMainVariable + "=1", "PATH=" + os.Getenv("PATH"), "ADDR=127.0.0.1:0", "AUTH_SECRET=" + apptest.AuthSecret,
		"DATA_DIR=" + server.DataDir, "CONTENT_DIR=" + server.ContentDir, "REDIS_ADDR=" + server.Redis.Addr(),
		// No mail is sent, but the settings are required.
		"SMTP_HOST=" + server.Redis.Host(), "SMTP_PORT=" + server.Redis.Port(), "SMTP_FROM=runup@example.com",
		"UPLOAD_COMPILE_AT_STARTUP=false",
	}, environment...)
	log, err := process.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, process.Start())
	t.Cleanup(func() { _ = process.Wait() }) // The end of the test kills the process.
	server.URL = "http://" + readListenAddress(t, log)
	go func() { _, _ = io.Copy(io.Discard, log) }() // A full pipe would block the server's logger.
	return process
}

func readListenAddress(t testing.TB, log io.Reader) string {
	for lines := bufio.NewScanner(log); lines.Scan(); {
		var entry struct{ Msg, Addr string }
		if json.Unmarshal(lines.Bytes(), &entry) == nil && entry.Msg == "listening" {
			return entry.Addr
		}
		t.Log(lines.Text())
	}
	t.Fatal("server process exited before it listened")
	return ""
}
