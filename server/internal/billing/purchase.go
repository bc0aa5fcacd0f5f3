package billing

import (
	"context"
	"time"

	"runup/server/internal/apperror"
)

const (
	day = 24 * time.Hour

	retryInterval = 15 * time.Minute
	// Google Play answers for a subscription until 60 days after its expiry.
	expiredCheckPeriod = 60 * day
	saverCheckPeriod   = 90 * day
)

var (
	errInvalidReceipt = apperror.New(apperror.Invalid, "The store did not confirm this purchase.").WithCode("invalid_receipt")
	errPending        = apperror.New(apperror.Conflict, "The store is still waiting for the payment.").WithCode("purchase_pending")
	errOwned          = apperror.New(apperror.Conflict, "This purchase belongs to another Runup account. Sign in to that one to use it.").WithCode("purchase_owned")
	errUnavailable    = apperror.New(apperror.Unavailable, "Purchases are unavailable right now. Try again later.").WithCode("billing_unavailable")
)

// ProductIDs are the identifiers of the products in both stores.
var ProductIDs = map[Product]string{
	ProductMonthly:     "runup.pro.monthly",
	ProductLifetime:    "runup.pro.lifetime",
	ProductStreakSaver: "runup.streak_saver",
}

// Product is what a purchase buys.
type Product string

// The products.
const (
	ProductMonthly     Product = "monthly"
	ProductLifetime    Product = "lifetime"
	ProductStreakSaver Product = "streakSaver"
)

// Purchase is a row of the purchases table: a store's latest account of one purchase.
type Purchase struct {
	Store     StoreName `gorm:"primaryKey"`
	ID        string    `gorm:"primaryKey"`
	UserID    string
	Product   Product
	IsSandbox bool
	IsTrial   bool
	// IsRefunded applies to one-time products. A refund of a subscription moves ExpiresAt instead.
	IsRefunded  bool
	WillRenew   bool
	ExpiresAt   *time.Time
	NextCheckAt *time.Time
	CreatedAt   time.Time

	// BuyerID is the user ID that the app gave the store. A purchase outside the app has none.
	BuyerID              string `gorm:"-"`
	NeedsAcknowledgement bool   `gorm:"-"`
}

// Store is an app store's server API.
type Store interface {
	// Verify returns the current state of the purchase that receipt proves.
	Verify(ctx context.Context, receipt PurchaseReceipt) (Purchase, error)
	// Reread returns the current state of a stored purchase.
	Reread(ctx context.Context, purchase Purchase) (Purchase, error)
	// Acknowledge confirms delivery of a purchase whose NeedsAcknowledgement is set.
	Acknowledge(ctx context.Context, purchase Purchase) error
	// ListRefundedIDs returns recently refunded one-time purchases that Reread may not report.
	ListRefundedIDs(ctx context.Context) ([]string, error)
}

// FindProduct returns the product that has productID in the stores.
func FindProduct(productID string) (Product, error) {
	for product, id := range ProductIDs {
		if id == productID {
			return product, nil
		}
	}
	return "", errInvalidReceipt
}

// computeNextCheck returns when to re-read the purchase, or nil once it can no longer change.
func (p Purchase) computeNextCheck(now time.Time) *time.Time {
	switch {
	case p.IsRefunded:
		return nil
	case p.NeedsAcknowledgement:
		return new(now.Add(retryInterval))
	case p.Product == ProductMonthly:
		return computeSubscriptionCheck(*p.ExpiresAt, now)
	case p.Product == ProductStreakSaver && now.Sub(p.CreatedAt) > saverCheckPeriod:
		return nil
	default:
		return new(now.Add(day))
	}
}

func computeSubscriptionCheck(expiresAt, now time.Time) *time.Time {
	switch sinceExpiry := now.Sub(expiresAt); {
	case sinceExpiry < 0:
		return new(now.Add(min(day, -sinceExpiry)))
	case sinceExpiry < day:
		// A renewal can reach the store's API some time after the expiry.
		return new(now.Add(retryInterval))
	case sinceExpiry < expiredCheckPeriod:
		return new(now.Add(day))
	default:
		return nil
	}
}

func pickEarlier(first, second time.Time) time.Time {
	if second.Before(first) {
		return second
	}
	return first
}
