package main

import (
	"context"
	"encoding/json"
	"time"

	"runup/server/internal/apperror"
	"runup/server/internal/billing"
)

// fakeReceipt is the token of the app's fake store, in dev/billing.
type fakeReceipt struct {
	ID        string     `json:"id"`
	BuyerID   string     `json:"buyerId,omitempty"`
	IsTrial   bool       `json:"isTrial,omitempty"`
	ExpiresAt *time.Time `json:"expiresAt,omitempty"`
}

// fakeStore accepts any fakeReceipt. Its subscriptions never renew.
type fakeStore struct{}

func (fakeStore) Verify(_ context.Context, receipt billing.PurchaseReceipt) (billing.Purchase, error) {
	product, err := billing.FindProduct(receipt.ProductID)
	if err != nil {
		return billing.Purchase{}, err
	}
	var fake fakeReceipt
	isSubscription := product == billing.ProductMonthly
	if json.Unmarshal([]byte(receipt.Token), &fake) != nil || (isSubscription && fake.ExpiresAt == nil) {
		return billing.Purchase{}, apperror.New(apperror.Invalid, "token is not a fake receipt of %s", receipt.ProductID)
	}
	return billing.Purchase{
		Store: receipt.Store, ID: fake.ID, Product: product, BuyerID: fake.BuyerID,
		IsTrial: fake.IsTrial, ExpiresAt: fake.ExpiresAt, WillRenew: isSubscription,
	}, nil
}

func (fakeStore) Reread(_ context.Context, purchase billing.Purchase) (billing.Purchase, error) {
	return purchase, nil
}

func (fakeStore) Acknowledge(context.Context, billing.Purchase) error { return nil }

func (fakeStore) ListRefundedIDs(context.Context) ([]string, error) { return nil, nil }
