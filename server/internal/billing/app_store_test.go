package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/billing"
)

var subscriptionExpiry = apptest.StartTime.Add(7 * day)

func TestAppStoreTrialReachesSync(t *testing.T) {
	f := newFixture(t)

	f.submitReceipt(f.appStore.putSubscription(appStoreSubscription{status: 1, expiresAt: subscriptionExpiry, isTrial: true}))

	expected := billing.Entitlement{
		Tier: billing.EntitlementTierPro, Trial: true, HasUsedTrial: true, WillRenew: true, ExpiresAt: &subscriptionExpiry, Store: new(billing.StoreNameAppStore),
	}
	require.Equal(t, expected, apptest.SyncRecords[billing.Entitlement](f.client, "entitlement")["me"])
}

func TestAppStoreRejectsInvalidTransaction(t *testing.T) {
	f := newFixture(t)
	transaction := newTransaction("1", billing.ProductLifetime, f.client.UserID)
	f.appStore.putTransaction(transaction)
	chain, root := f.appStore.chain, f.appStore.root
	signWithClaim := func(name string, value any) string {
		changed := newTransaction("1", billing.ProductLifetime, f.client.UserID)
		changed[name] = value
		return chain.signJWS(t, changed)
	}
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, transaction).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for name, token := range map[string]string{
		"not a JWS":                      "receipt",
		"no signature":                   unsigned,
		"untrusted root":                 newChain(t, newSigner(t, "root", unrelatedOID, nil), intermediateOID, leafOID).signJWS(t, transaction),
		"leaf without extension":         newChain(t, root, intermediateOID, unrelatedOID).signJWS(t, transaction),
		"intermediate without extension": newChain(t, root, unrelatedOID, leafOID).signJWS(t, transaction),
		"two certificates":               chain[:2].signJWS(t, transaction),
		"key other than the leaf's":      certificateChain{{chain[0].certificate, generateKey(t)}, chain[1], root}.signJWS(t, transaction),
		"expired certificates":           signWithClaim("signedDate", apptest.StartTime.AddDate(2, 0, 0).UnixMilli()),
		"other bundle":                   signWithClaim("bundleId", "com.example.other"),
		"sandbox":                        signWithClaim("environment", "Sandbox"),
		"Xcode":                          signWithClaim("environment", "Xcode"),
		"unknown product":                signWithClaim("productId", "other"),
	} {
		t.Run(name, func(t *testing.T) {
			response := f.client.Post("/billing/purchases", newAppStoreReceipt(token))

			require.Contains(t, string(response.Body), "invalid_receipt")
			require.False(t, f.isPro())
		})
	}
}

func TestAppStoreAcceptsSandboxWhenAllowed(t *testing.T) {
	f := newFixture(t)
	config := f.appStore.config
	config.AllowSandbox = true
	store, err := billing.NewAppStore(config, f.Clock)
	require.NoError(t, err)
	transaction := newTransaction("1", billing.ProductLifetime, "")
	transaction["environment"] = "Sandbox"

	purchase, err := store.Verify(t.Context(), f.appStore.putTransaction(transaction))

	require.NoError(t, err)
	require.True(t, purchase.IsSandbox)
}

func TestAppStoreReceiptFromBeforeRefundGrantsNothing(t *testing.T) {
	f := newFixture(t)
	transaction := newTransaction("1", billing.ProductLifetime, f.client.UserID)
	receipt := f.appStore.putTransaction(transaction)
	transaction["revocationDate"] = apptest.StartTime.UnixMilli()
	f.appStore.putTransaction(transaction)

	require.Equal(t, billing.EntitlementTierFree, f.submitReceipt(receipt).Tier)
}

func TestAppStoreOutageIsUnavailable(t *testing.T) {
	f := newFixture(t)
	token := f.appStore.chain.signJWS(t, newTransaction("1", billing.ProductLifetime, f.client.UserID))

	f.client.Post("/billing/purchases", newAppStoreReceipt(token)).RequireError(http.StatusServiceUnavailable, "billing_unavailable")
}

func TestCheckFollowsAppStoreSubscription(t *testing.T) {
	for name, test := range map[string]struct {
		state         appStoreSubscription
		delay         time.Duration
		expectedIsPro bool
	}{
		"renewed":       {appStoreSubscription{status: 1, expiresAt: subscriptionExpiry.Add(30 * day)}, 7 * day, true},
		"expired":       {appStoreSubscription{status: 2, expiresAt: subscriptionExpiry}, 7 * day, false},
		"billing retry": {appStoreSubscription{status: 3, expiresAt: subscriptionExpiry}, 7 * day, false},
		"grace period":  {appStoreSubscription{status: 4, expiresAt: subscriptionExpiry, gracePeriodEndAt: subscriptionExpiry.Add(3 * day)}, 8 * day, true},
		"refunded":      {appStoreSubscription{status: 5, expiresAt: subscriptionExpiry}, day, false},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.submitReceipt(f.appStore.putSubscription(appStoreSubscription{status: 1, expiresAt: subscriptionExpiry}))
			f.appStore.putSubscription(test.state)

			f.runChecksAfter(test.delay)

			require.Equal(t, test.expectedIsPro, f.isPro())
		})
	}
}

func TestCheckKeepsPlanDuringOutage(t *testing.T) {
	f := newFixture(t)
	f.buyProduct("1", billing.ProductLifetime)
	f.appStore.responses.Clear()

	f.runChecksAfter(day)

	require.True(t, f.isPro())
}

func TestTrialStaysUsedAfterRenewal(t *testing.T) {
	f := newFixture(t)
	f.submitReceipt(f.appStore.putSubscription(appStoreSubscription{status: 1, expiresAt: subscriptionExpiry, isTrial: true}))
	f.appStore.putSubscription(appStoreSubscription{status: 1, expiresAt: subscriptionExpiry.Add(30 * day)})

	entitlement := apptest.Decode[billing.Entitlement](f.client.Get("/billing/entitlement"))

	require.False(t, entitlement.Trial)
	require.True(t, entitlement.HasUsedTrial)
}

func BenchmarkVerifyAppStorePurchase(b *testing.B) {
	f := newFixture(b)
	receipt := f.appStore.putTransaction(newTransaction("1", billing.ProductLifetime, f.client.UserID))
	for b.Loop() {
		_, err := f.service.SubmitPurchase(b.Context(), f.client.UserID, receipt)
		require.NoError(b, err)
	}
}
