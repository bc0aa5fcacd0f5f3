package main

import (
	"context"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"runup/server/internal/app"
	"runup/server/internal/billing"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
)

var billingFeature = feature{register: registerBilling, seed: seedBilling}

type billingTierRequest struct {
	Tier      billing.EntitlementTier `json:"tier"`
	ExpiresAt *time.Time              `json:"expiresAt"`
}

func registerBilling(_ context.Context, deps *app.Deps) error {
	deps.Router.POST("/dev/entitlement", func(c *gin.Context) {
		ctx := c.Request.Context()
		session, err := deps.Auth.Authenticate(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err != nil {
			httpapi.Fail(c, err)
			return
		}
		var request billingTierRequest
		if httpapi.BindJSON(c, &request) {
			httpapi.RespondNoContent(c, setBillingTier(ctx, deps, session.UserID, request))
		}
	})
	return nil
}

func seedBilling(ctx context.Context, deps *app.Deps, users seededUsers) error {
	return setBillingTier(ctx, deps, users.pro.ID, billingTierRequest{Tier: billing.EntitlementTierPro})
}

func setBillingTier(ctx context.Context, deps *app.Deps, userID string, request billingTierRequest) error {
	entitlement := billing.Entitlement{Tier: request.Tier, ExpiresAt: request.ExpiresAt}
	if request.Tier == billing.EntitlementTierPro && request.ExpiresAt == nil {
		entitlement.ExpiresAt = new(deps.Clock.Now().AddDate(0, 1, 0).UTC())
	}
	return deps.DB.Write(ctx, func(tx *database.Tx) error {
		return deps.Records.Put(tx, billing.EntitlementKey(userID), entitlement)
	})
}
