package community

import (
	"github.com/gin-gonic/gin"

	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
)

type handler struct {
	service                      Service
	friendLimiter, reportLimiter *ratelimit.Limiter
}

func (h handler) UpdatePilotCard(c *gin.Context) {
	var body PilotCardDraft
	if httpapi.BindJSON(c, &body) {
		httpapi.RespondNoContent(c, h.service.UpdateCard(c.Request.Context(), httpapi.UserID(c), body))
	}
}

func (h handler) GetPilotCard(c *gin.Context, userID string) {
	card, err := h.service.loadCard(c.Request.Context(), httpapi.UserID(c), userID)
	httpapi.Respond(c, card, err)
}

func (h handler) ReportPilot(c *gin.Context, userID string) {
	var body PilotReportDraft
	if httpapi.BindJSON(c, &body) && httpapi.AllowRequest(c, h.reportLimiter, httpapi.UserID(c)) {
		httpapi.RespondNoContent(c, h.service.reportPilot(c.Request.Context(), httpapi.UserID(c), userID, body))
	}
}

func (h handler) GetLeaderboard(c *gin.Context, params GetLeaderboardParams) {
	leaderboard, err := h.service.loadLeaderboard(c.Request.Context(), httpapi.UserID(c), params)
	httpapi.Respond(c, leaderboard, err)
}

func (h handler) ListFriends(c *gin.Context) {
	friends, err := h.service.loadFriendList(c.Request.Context(), httpapi.UserID(c))
	httpapi.Respond(c, friends, err)
}

func (h handler) AddFriendByCode(c *gin.Context) {
	var body FriendRequest
	if httpapi.BindJSON(c, &body) && httpapi.AllowRequest(c, h.friendLimiter, httpapi.UserID(c)) {
		friend, err := h.service.addFriendByCode(c.Request.Context(), httpapi.UserID(c), body.Code)
		httpapi.Respond(c, friend, err)
	}
}

func (h handler) AddFriend(c *gin.Context, userID string) {
	if httpapi.AllowRequest(c, h.friendLimiter, httpapi.UserID(c)) {
		httpapi.RespondNoContent(c, h.service.AddFriend(c.Request.Context(), httpapi.UserID(c), userID))
	}
}

func (h handler) RemoveFriend(c *gin.Context, userID string) {
	httpapi.RespondNoContent(c, h.service.removeFriend(c.Request.Context(), httpapi.UserID(c), userID))
}

func (h handler) BlockPilot(c *gin.Context, userID string) {
	httpapi.RespondNoContent(c, h.service.blockPilot(c.Request.Context(), httpapi.UserID(c), userID))
}

func (h handler) UnblockPilot(c *gin.Context, userID string) {
	httpapi.RespondNoContent(c, h.service.unblockPilot(c.Request.Context(), httpapi.UserID(c), userID))
}
