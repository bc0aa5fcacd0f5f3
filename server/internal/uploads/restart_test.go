package uploads_test

import (
	"net"
	"os/exec"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/uploads"
)

// startRedis runs redis-server without persistence until the returned function or the test's end.
func startRedis(t *testing.T, address *net.TCPAddr) (stop func()) {
	command := exec.CommandContext(t.Context(), "redis-server", "--bind", address.IP.String(), "--port", strconv.Itoa(address.Port), "--save", "", "--dir", t.TempDir())
	require.NoError(t, command.Start())
	stop = func() {
		// Both calls fail only if the process has already ended.
		_ = command.Process.Kill()
		_ = command.Wait()
	}
	t.Cleanup(stop)
	require.Eventually(t, func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address.String())
		return err == nil && connection.Close() == nil
	}, pollTimeout, 20*time.Millisecond)
	return stop
}

func TestJobSurvivesRestartOfRealRedis(t *testing.T) {
	if _, err := exec.LookPath("redis-server"); err != nil {
		t.Skip("redis-server is not installed")
	}
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	address := listener.Addr().(*net.TCPAddr)
	require.NoError(t, listener.Close())
	stopRedis := startRedis(t, address)
	server := apptest.NewServerWithOptions(t, func(options *app.Options) { options.Config.Jobs.RedisAddr = address.String() },
		app.WithOptions(uploads.Register, newConfig()))
	client := server.SignIn("pilot@example.com")
	stopRedis()
	job := apptest.Decode[uploads.UploadJob](postFiles(client, createChecklistPDF()))

	startRedis(t, address)

	assert.Equal(t, uploads.UploadStateReady, waitForJob(t, client, job.ID).State)
	server.Stop()
}

func TestJobSurvivesRestartOfServer(t *testing.T) {
	first, client := startServer(t, newConfig())
	first.Redis.SetError("LOADING")
	job := apptest.Decode[uploads.UploadJob](postFiles(client, createChecklistPDF()))
	first.Stop()

	second := apptest.NewServerWithOptions(t, func(options *app.Options) { options.Config.DataDir = first.DataDir },
		app.WithOptions(uploads.Register, newConfig()))

	assert.Equal(t, uploads.UploadStateReady, waitForJob(t, second.SignIn("pilot@example.com"), job.ID).State)
}
