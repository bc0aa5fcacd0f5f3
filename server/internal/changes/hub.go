package changes

import (
	"slices"
	"sync"

	"github.com/gorilla/websocket"

	"runup/server/internal/httpapi"
)

// CloseUnauthorized is the websocket close code for an invalid or revoked session.
const CloseUnauthorized = 4401

const maxSubscribersPerUser = 16

// Hub tracks the open websockets. Its methods never block on a connection.
type Hub struct {
	mutex               sync.Mutex
	subscribersByUserID map[string][]*subscriber
}

// subscriber holds at most one pending prompt, since one sync fetches every change.
type subscriber struct {
	session    httpapi.Session
	prompts    chan struct{}
	closeCodes chan int
}

// NewHub returns an empty hub.
func NewHub() *Hub {
	return &Hub{subscribersByUserID: map[string][]*subscriber{}}
}

// PromptSync tells the user's connected devices to sync.
func (h *Hub) PromptSync(userID string) {
	h.forEachSubscriber(userID, func(s *subscriber) { trySend(s.prompts, struct{}{}) })
}

// DisconnectSession closes the websockets of a revoked session.
func (h *Hub) DisconnectSession(session httpapi.Session) {
	h.forEachSubscriber(session.UserID, func(s *subscriber) {
		if s.session.ID == session.ID {
			trySend(s.closeCodes, CloseUnauthorized)
		}
	})
}

// DisconnectUser closes the websockets of a deleted user.
func (h *Hub) DisconnectUser(userID string) {
	h.forEachSubscriber(userID, func(s *subscriber) { trySend(s.closeCodes, CloseUnauthorized) })
}

// DisconnectAll closes every websocket, which http.Server.Shutdown does not do.
func (h *Hub) DisconnectAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByUserID {
		for _, s := range subscribers {
			trySend(s.closeCodes, websocket.CloseGoingAway)
		}
	}
}

// subscribe adds a subscriber with a pending prompt. At the limit it closes the user's oldest one.
func (h *Hub) subscribe(session httpapi.Session) *subscriber {
	added := &subscriber{session: session, prompts: make(chan struct{}, 1), closeCodes: make(chan int, 1)}
	added.prompts <- struct{}{}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscribers := h.subscribersByUserID[session.UserID]
	if len(subscribers) == maxSubscribersPerUser {
		trySend(subscribers[0].closeCodes, websocket.CloseTryAgainLater)
		subscribers = subscribers[1:]
	}
	h.subscribersByUserID[session.UserID] = append(subscribers, added)
	return added
}

func (h *Hub) unsubscribe(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.session.UserID
	h.subscribersByUserID[userID] = slices.DeleteFunc(h.subscribersByUserID[userID], func(s *subscriber) bool { return s == removed })
	if len(h.subscribersByUserID[userID]) == 0 {
		delete(h.subscribersByUserID, userID)
	}
}

func (h *Hub) forEachSubscriber(userID string, visit func(*subscriber)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, s := range h.subscribersByUserID[userID] {
		visit(s)
	}
}

func trySend[T any](channel chan T, value T) {
	select {
	case channel <- value:
	default:
	}
}
