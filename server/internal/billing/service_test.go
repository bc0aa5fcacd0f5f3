package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apperror"
	"runup/server/internal/apptest"
	"runup/server/internal/billing"
)

func TestRequireProRefusesFromExpiry(t *testing.T) {
	f := newFixture(t)
	f.submitReceipt(f.appStore.putSubscription(appStoreSubscription{status: 1, expiresAt: subscriptionExpiry}))
	db := f.DB.Read(t.Context())

	require.NoError(t, billing.RequirePro(db, f.client.UserID, subscriptionExpiry.Add(-time.Second)))
	var refusal *apperror.Error
	require.ErrorAs(t, billing.RequirePro(db, f.client.UserID, subscriptionExpiry), &refusal)
	require.Equal(t, apperror.PaymentRequired, refusal.Kind)
}

func TestServerWithoutCredentialsSellsNothing(t *testing.T) {
	client := apptest.NewServer(t, app.WithOptions(billing.RegisterFromConfig, billing.Config{})).SignIn("pilot@example.com")

	require.JSONEq(t, `{"stores": []}`, string(client.Get("/billing/stores").Body))
	client.Post("/billing/purchases", newAppStoreReceipt("token")).RequireError(http.StatusServiceUnavailable, "billing_unavailable")
}

func TestClientCannotWriteEntitlement(t *testing.T) {
	f := newFixture(t)

	f.client.EditRecord("entitlement", "me", billing.Entitlement{Tier: billing.EntitlementTierLifetime})

	require.False(t, f.isPro())
}

func TestRepeatedReceiptCreditsOneSaver(t *testing.T) {
	f := newFixture(t)
	f.buyProduct("1", billing.ProductStreakSaver)

	require.Equal(t, 1, f.buyProduct("1", billing.ProductStreakSaver).PurchasedSaverCount)
}

func TestPurchaseBelongsToItsBuyer(t *testing.T) {
	f := newFixture(t)
	receipt := f.appStore.putTransaction(newTransaction("1", billing.ProductLifetime, f.client.UserID))

	f.SignIn("other@example.com").Post("/billing/purchases", receipt).RequireError(http.StatusConflict, "purchase_owned")
}

func TestPurchaseWithoutBuyerBelongsToFirstAccount(t *testing.T) {
	f := newFixture(t)
	receipt := f.googlePlay.putProduct(billing.ProductLifetime, 0)
	f.submitReceipt(receipt)

	f.SignIn("other@example.com").Post("/billing/purchases", receipt).RequireError(http.StatusConflict, "purchase_owned")
}

func TestSubscriptionMovesToAccountThatBuysItAgain(t *testing.T) {
	f := newFixture(t)
	f.submitReceipt(f.appStore.putSubscription(appStoreSubscription{buyerID: f.client.UserID, status: 1, expiresAt: subscriptionExpiry}))
	other := f.SignIn("other@example.com")
	receipt := f.appStore.putSubscription(appStoreSubscription{buyerID: other.UserID, status: 1, expiresAt: subscriptionExpiry})

	other.Post("/billing/purchases", receipt).RequireStatus(http.StatusOK)

	require.False(t, f.isPro())
}

func TestLifetimeCanBeRestoredAfterAccountDeletion(t *testing.T) {
	f := newFixture(t)
	receipt := f.appStore.putTransaction(newTransaction("1", billing.ProductLifetime, f.client.UserID))
	f.submitReceipt(receipt)
	require.NoError(t, f.Auth.DeleteUser(t.Context(), f.client.UserID))
	f.client = f.SignIn("pilot@example.com")

	require.Equal(t, billing.EntitlementTierLifetime, f.submitReceipt(receipt).Tier)
}

func TestSaverCannotBeClaimedAgainAfterAccountDeletion(t *testing.T) {
	f := newFixture(t)
	receipt := f.appStore.putTransaction(newTransaction("1", billing.ProductStreakSaver, f.client.UserID))
	f.submitReceipt(receipt)
	require.NoError(t, f.Auth.DeleteUser(t.Context(), f.client.UserID))

	f.SignIn("pilot@example.com").Post("/billing/purchases", receipt).RequireError(http.StatusConflict, "purchase_owned")
}

func TestLifetimeReportsSubscriptionThatStillRenews(t *testing.T) {
	f := newFixture(t)
	f.submitReceipt(f.appStore.putSubscription(appStoreSubscription{status: 1, expiresAt: subscriptionExpiry}))

	entitlement := f.buyProduct("2", billing.ProductLifetime)

	require.Equal(t, billing.Entitlement{Tier: billing.EntitlementTierLifetime, WillRenew: true, Store: new(billing.StoreNameAppStore)}, entitlement)
}

func BenchmarkIsPro(b *testing.B) {
	f := newFixture(b)
	f.buyProduct("1", billing.ProductLifetime)
	for b.Loop() {
		f.isPro()
	}
}
