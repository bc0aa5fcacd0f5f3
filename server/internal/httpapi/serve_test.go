package httpapi_test

import (
	"context"
	"net"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/httpapi"
)

// observedListener closes the channel closed when shutdown closes the listener.
type observedListener struct {
	net.Listener
	closed    chan struct{}
	closeOnce sync.Once
}

func (l *observedListener) Close() error {
	l.closeOnce.Do(func() { close(l.closed) })
	return l.Listener.Close()
}

func TestShutdownFinishesRequestInFlight(t *testing.T) {
	tcpListener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := &observedListener{Listener: tcpListener, closed: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-listener.closed
		writer.WriteHeader(http.StatusCreated)
	})
	serveResult := make(chan error, 1)
	go func() { serveResult <- httpapi.Serve(ctx, listener, handler) }()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusCreated, response.StatusCode)
	require.NoError(t, <-serveResult)
}
