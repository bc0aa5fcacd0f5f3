package changes

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"runup/server/internal/apperror"
	"runup/server/internal/httpapi"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 45 * time.Second
	pongTimeout           = 2 * pingInterval
	maxMessageBytes       = 2048
)

var upgrader = websocket.Upgrader{
	// Authentication uses a token and no cookie, so another origin gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
}

type handler struct {
	feed         *Feed
	authenticate httpapi.Authenticator
}

// RegisterRoutes adds GET /sync and GET /events.
func RegisterRoutes(router gin.IRouter, feed *Feed, authenticate httpapi.Authenticator) {
	RegisterHandlersWithOptions(router, handler{feed: feed, authenticate: authenticate}, GinServerOptions{ErrorHandler: httpapi.FailParameter})
}

func (h handler) GetSyncPage(c *gin.Context, params GetSyncPageParams) {
	var cursor string
	if params.Cursor != nil {
		cursor = *params.Cursor
	}
	page, err := h.feed.ReadPage(c.Request.Context(), httpapi.CurrentSession(c), cursor)
	httpapi.Respond(c, page, err)
}

func (h handler) StreamEvents(c *gin.Context) {
	if !websocket.IsWebSocketUpgrade(c.Request) {
		httpapi.Fail(c, apperror.New(apperror.Invalid, "request is not a websocket upgrade"))
		return
	}
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has responded.
	}
	defer connection.Close()

	closeCode := h.serveConnection(c.Request.Context(), connection)
	// The write fails if the client has already disconnected.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
}

// serveConnection returns the close code for the connection.
func (h handler) serveConnection(ctx context.Context, connection *websocket.Conn) int {
	token, err := readToken(connection)
	if err != nil {
		return websocket.ClosePolicyViolation
	}
	session, err := h.authenticate(ctx, token)
	if appError, ok := errors.AsType[*apperror.Error](err); ok && appError.Kind == apperror.Unauthorized {
		return CloseUnauthorized
	}
	if err != nil {
		return websocket.CloseInternalServerErr
	}
	subscriber := h.feed.hub.subscribe(session)
	defer h.feed.hub.unsubscribe(subscriber)

	go func() {
		readUntilClosed(connection)
		trySend(subscriber.closeCodes, websocket.CloseNormalClosure)
	}()
	return writeEvents(connection, subscriber)
}

func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := connection.ReadJSON(&message)
	return message.Token, err
}

// readUntilClosed discards messages. gorilla processes pongs and close frames only during a read.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

func writeEvents(connection *websocket.Conn, subscriber *subscriber) (closeCode int) {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for {
		var err error
		select {
		case closeCode := <-subscriber.closeCodes:
			return closeCode
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-subscriber.prompts:
			err = errors.Join(connection.SetWriteDeadline(time.Now().Add(writeTimeout)), connection.WriteJSON(gin.H{"type": "sync"}))
		}
		if err != nil {
			return websocket.CloseGoingAway
		}
	}
}
