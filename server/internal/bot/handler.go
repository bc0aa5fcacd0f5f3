package bot

import (
	"context"

	"github.com/gin-gonic/gin"

	"runup/server/internal/app"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
	"runup/server/internal/records"
)

type handler struct {
	deps    *app.Deps
	engine  *Engine
	limiter *ratelimit.Limiter
}

func (h handler) AskBot(c *gin.Context) {
	var body BotQuestion
	if !httpapi.BindJSON(c, &body) {
		return
	}
	reply, err := h.answerQuestion(c.Request.Context(), httpapi.UserID(c), body.Question)
	httpapi.Respond(c, reply, err)
}

func (h handler) GetBotQuota(c *gin.Context) {
	quota, err := loadQuota(h.deps.DB.Read(c.Request.Context()), httpapi.UserID(c), h.deps.Clock.Now())
	httpapi.Respond(c, quota, err)
}

func (h handler) answerQuestion(ctx context.Context, userID, question string) (BotReply, error) {
	if err := h.limiter.Take(userID); err != nil {
		return BotReply{}, err
	}
	db, now := h.deps.DB.Read(ctx), h.deps.Clock.Now()
	quota, err := loadQuota(db, userID, now)
	if err != nil {
		return BotReply{}, err
	}
	if quota.RemainingCount != nil && *quota.RemainingCount == 0 {
		return BotReply{}, errQuotaExhausted
	}
	profile, _, err := records.FindProfile(db, userID)
	if err != nil {
		return BotReply{}, err
	}
	reply, err := h.engine.Answer(ctx, question, profile)
	if err != nil {
		return BotReply{}, err
	}
	reply.Quota = quota
	if quota.RemainingCount == nil || reply.Kind == BotReplyKindDeclined {
		return reply, nil
	}
	err = h.deps.DB.Write(ctx, func(tx *database.Tx) (err error) {
		reply.Quota, err = consumeQuestion(tx, userID, profile.TimeZone, now)
		return err
	})
	return reply, err
}
