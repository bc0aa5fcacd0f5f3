package billing

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"
)

// AppStoreConfig holds an App Store Connect in-app purchase key and the roots to trust.
type AppStoreConfig struct {
	BundleID string `env:"APP_STORE_BUNDLE_ID" envDefault:"app.runup.mobile"`
	IssuerID string `env:"APP_STORE_ISSUER_ID"`
	KeyID    string `env:"APP_STORE_KEY_ID"`
	// PrivateKey and RootCertificates are PEM.
	PrivateKey       string `env:"APP_STORE_PRIVATE_KEY_FILE,file"`
	RootCertificates string `env:"APP_STORE_ROOT_CERTIFICATES_FILE,file"`
	// AllowSandbox accepts the free purchases of TestFlight and App Review.
	AllowSandbox bool   `env:"APP_STORE_ALLOW_SANDBOX"`
	URL          string `env:"APP_STORE_URL" envDefault:"https://api.storekit.apple.com"`
	SandboxURL   string `env:"APP_STORE_SANDBOX_URL" envDefault:"https://api.storekit-sandbox.apple.com"`
}

type appStore struct {
	config     AppStoreConfig
	clock      clockwork.Clock
	roots      *x509.CertPool
	privateKey *ecdsa.PrivateKey
}

// NewAppStore returns the Store for Apple's App Store.
func NewAppStore(config AppStoreConfig, clock clockwork.Clock) (Store, error) {
	if config.IssuerID == "" || config.KeyID == "" {
		return nil, errors.New("APP_STORE_PRIVATE_KEY_FILE needs APP_STORE_ISSUER_ID and APP_STORE_KEY_ID")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	roots := x509.NewCertPool()
	if !roots.AppendCertsFromPEM([]byte(config.RootCertificates)) {
		return nil, errors.New("APP_STORE_ROOT_CERTIFICATES_FILE has no PEM certificate")
	}
	return &appStore{config: config, clock: clock, roots: roots, privateKey: privateKey}, nil
}

// Verify re-reads the purchase, because a JWS stays valid after a refund.
func (a *appStore) Verify(ctx context.Context, receipt PurchaseReceipt) (Purchase, error) {
	purchase, err := a.parseTransaction(receipt.Token)
	if err != nil {
		return Purchase{}, err
	}
	return a.Reread(ctx, purchase)
}

func (a *appStore) Reread(ctx context.Context, stored Purchase) (Purchase, error) {
	transaction, err := a.fetchTransaction(ctx, stored)
	if err != nil {
		return Purchase{}, err
	}
	purchase, err := a.parseTransaction(transaction.SignedTransactionInfo)
	if err != nil || purchase.Product != ProductMonthly {
		return purchase, err
	}
	renewal, err := verifyJWS(transaction.SignedRenewalInfo, a.roots)
	if err != nil {
		return Purchase{}, err
	}
	switch transaction.Status {
	case appStoreStatusActive:
		purchase.WillRenew = renewal.AutoRenewStatus == 1
	case appStoreStatusGracePeriod:
		purchase.WillRenew = renewal.AutoRenewStatus == 1
		purchase.ExpiresAt = new(time.UnixMilli(renewal.GracePeriodExpiresDate).UTC())
	default:
		purchase.ExpiresAt = new(pickEarlier(*purchase.ExpiresAt, a.clock.Now().UTC()))
	}
	return purchase, nil
}

// Acknowledge does nothing: the app finishes App Store transactions.
func (*appStore) Acknowledge(context.Context, Purchase) error { return nil }

// ListRefundedIDs returns none: Reread reports every App Store refund.
func (*appStore) ListRefundedIDs(context.Context) ([]string, error) { return nil, nil }

func (a *appStore) parseTransaction(token string) (Purchase, error) {
	payload, err := verifyJWS(token, a.roots)
	if err != nil {
		return Purchase{}, err
	}
	isSandbox := payload.Environment == "Sandbox"
	isAccepted := payload.Environment == "Production" || (isSandbox && a.config.AllowSandbox)
	if !isAccepted || payload.BundleID != a.config.BundleID {
		return Purchase{}, fmt.Errorf("%w: bundleId %q, environment %q", errInvalidReceipt, payload.BundleID, payload.Environment)
	}
	product, err := FindProduct(payload.ProductID)
	if err != nil {
		return Purchase{}, err
	}
	// Each purchase of a consumable is its own original transaction.
	purchase := Purchase{
		Store: StoreNameAppStore, ID: payload.OriginalTransactionID, Product: product, IsSandbox: isSandbox,
		BuyerID: strings.ToLower(payload.AppAccountToken),
	}
	if product == ProductMonthly {
		purchase.ExpiresAt = new(time.UnixMilli(payload.ExpiresDate).UTC())
		purchase.IsTrial = payload.OfferDiscountType == "FREE_TRIAL"
	} else {
		purchase.IsRefunded = payload.RevocationDate != 0
	}
	return purchase, nil
}
