package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/billing"
)

func newPlayReceipt(product billing.Product) billing.PurchaseReceipt {
	return billing.PurchaseReceipt{Store: billing.StoreNameGooglePlay, ProductID: billing.ProductIDs[product], Token: "token"}
}

func (g *fakeGooglePlay) putProduct(product billing.Product, purchaseState int) billing.PurchaseReceipt {
	g.responses.Store("products/"+billing.ProductIDs[product]+"/tokens/token", map[string]any{"purchaseState": purchaseState})
	return newPlayReceipt(product)
}

func (g *fakeGooglePlay) putSubscription(state string) billing.PurchaseReceipt {
	g.responses.Store("subscriptionsv2/tokens/token", map[string]any{
		"subscriptionState":    "SUBSCRIPTION_STATE_" + state,
		"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
		"lineItems": []any{map[string]any{
			"productId": "runup.pro.monthly", "expiryTime": subscriptionExpiry.Format(time.RFC3339), "offerPhase": map[string]any{"freeTrial": struct{}{}},
		}},
	})
	return newPlayReceipt(billing.ProductMonthly)
}

func (g *fakeGooglePlay) hasPosted(path string) bool {
	_, exists := g.postedPaths.Load(path)
	return exists
}

func TestGooglePlayGrantsBySubscriptionState(t *testing.T) {
	f := newFixture(t)
	for state, expectedIsPro := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true, "ON_HOLD": false, "PAUSED": false, "EXPIRED": false,
	} {
		f.submitReceipt(f.googlePlay.putSubscription(state))

		require.Equal(t, expectedIsPro, f.isPro(), state)
	}
}

func TestGooglePlayReportsTrial(t *testing.T) {
	f := newFixture(t)

	require.True(t, f.submitReceipt(f.googlePlay.putSubscription("ACTIVE")).Trial)
}

func TestGooglePlayPendingPurchaseGrantsNothing(t *testing.T) {
	f := newFixture(t)

	f.client.Post("/billing/purchases", f.googlePlay.putProduct(billing.ProductLifetime, 2)).RequireError(http.StatusConflict, "purchase_pending")

	require.False(t, f.isPro())
}

func TestGooglePlayRejectsUnknownToken(t *testing.T) {
	f := newFixture(t)

	f.client.Post("/billing/purchases", newPlayReceipt(billing.ProductLifetime)).RequireError(http.StatusBadRequest, "invalid_receipt")
}

func TestGooglePlayAcknowledgesSubscription(t *testing.T) {
	f := newFixture(t)

	f.submitReceipt(f.googlePlay.putSubscription("ACTIVE"))

	require.True(t, f.googlePlay.hasPosted("subscriptions/runup.pro.monthly/tokens/token:acknowledge"))
}

func TestGooglePlayConsumesSaver(t *testing.T) {
	f := newFixture(t)

	f.submitReceipt(f.googlePlay.putProduct(billing.ProductStreakSaver, 0))

	require.True(t, f.googlePlay.hasPosted("products/runup.streak_saver/tokens/token:consume"))
}

func TestCheckRetriesMissingAcknowledgement(t *testing.T) {
	f := newFixture(t)
	f.submitReceipt(f.googlePlay.putProduct(billing.ProductLifetime, 0))
	f.googlePlay.postedPaths.Clear()

	f.runChecksAfter(time.Hour)

	require.True(t, f.googlePlay.hasPosted("products/runup.pro.lifetime/tokens/token:acknowledge"))
}

func TestVoidedPurchaseCannotBeRestored(t *testing.T) {
	f := newFixture(t)
	receipt := f.googlePlay.putProduct(billing.ProductLifetime, 0)
	f.submitReceipt(receipt)
	f.googlePlay.responses.Store("voidedpurchases", map[string]any{"voidedPurchases": []any{map[string]string{"purchaseToken": "token"}}})

	require.NoError(t, f.service.ApplyRefunds(t.Context()))

	require.Equal(t, billing.EntitlementTierFree, f.submitReceipt(receipt).Tier)
}
