package main

import (
	"context"
	"encoding/json"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"runup/server/internal/app"
	"runup/server/internal/billing"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
)

var billingOptions = billing.Options{Stores: map[billing.StoreName]billing.Store{billing.StoreNameAppStore: fakeStore{}}}

// billingTierRequest is the body of POST /dev/entitlement. ExpiresAt defaults to a month from now.
type billingTierRequest struct {
	Tier      billing.EntitlementTier `json:"tier" binding:"oneof=free pro lifetime"`
	ExpiresAt *time.Time              `json:"expiresAt"`
}

func registerBilling(ctx context.Context, deps *app.Deps) error {
	deps.Router.POST("/dev/entitlement", func(c *gin.Context) {
		session, err := deps.Auth.Authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err != nil {
			httpapi.Fail(c, err)
			return
		}
		var request billingTierRequest
		if httpapi.BindJSON(c, &request) {
			httpapi.RespondNoContent(c, setBillingTier(c.Request.Context(), deps, session.UserID, request))
		}
	})
	return billing.Register(ctx, deps, billingOptions)
}

func seedBilling(ctx context.Context, deps *app.Deps, users seededUsers) error {
	return setBillingTier(ctx, deps, users.pro.ID, billingTierRequest{Tier: billing.EntitlementTierPro})
}

// setBillingTier forgets the user's plans and trial, then buys the requested plan.
func setBillingTier(ctx context.Context, deps *app.Deps, userID string, request billingTierRequest) error {
	service := billing.NewService(deps, billingOptions)
	err := deps.DB.Write(ctx, func(tx *database.Tx) error {
		if err := tx.Delete(&billing.Purchase{}, "user_id = ? AND product != ?", userID, billing.ProductStreakSaver).Error; err != nil {
			return err
		}
		if err := deps.Records.Delete(tx, billing.EntitlementKey(userID)); err != nil {
			return err
		}
		return service.PublishEntitlement(tx, userID)
	})
	if err != nil || request.Tier == billing.EntitlementTierFree {
		return err
	}

	product, fake := billing.ProductLifetime, fakeReceipt{ID: uuid.NewString()}
	if request.Tier == billing.EntitlementTierPro {
		product, fake.ExpiresAt = billing.ProductMonthly, request.ExpiresAt
		if fake.ExpiresAt == nil {
			fake.ExpiresAt = new(deps.Clock.Now().AddDate(0, 1, 0))
		}
	}
	token, err := json.Marshal(fake)
	if err != nil {
		return err
	}
	receipt := billing.PurchaseReceipt{Store: billing.StoreNameAppStore, ProductID: billing.ProductIDs[product], Token: string(token)}
	_, err = service.SubmitPurchase(ctx, userID, receipt)
	return err
}
