package billing

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"google.golang.org/api/androidpublisher/v3"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"
)

// Values of ProductPurchase.PurchaseState.
const (
	playStatePurchased = 0
	playStatePending   = 2
)

type googlePlay struct {
	purchases   *androidpublisher.PurchasesService
	packageName string
	clock       clockwork.Clock
}

// NewGooglePlay returns the Store for Google Play.
func NewGooglePlay(ctx context.Context, packageName string, clock clockwork.Clock, options ...option.ClientOption) (Store, error) {
	service, err := androidpublisher.NewService(ctx, options...)
	if err != nil {
		return nil, fmt.Errorf("create Google Play client: %w", err)
	}
	return googlePlay{purchases: service.Purchases, packageName: packageName, clock: clock}, nil
}

func (g googlePlay) Verify(ctx context.Context, receipt PurchaseReceipt) (Purchase, error) {
	product, err := FindProduct(receipt.ProductID)
	if err != nil {
		return Purchase{}, err
	}
	return g.Reread(ctx, Purchase{ID: receipt.Token, Product: product})
}

func (g googlePlay) Reread(ctx context.Context, stored Purchase) (Purchase, error) {
	purchase := Purchase{Store: StoreNameGooglePlay, ID: stored.ID, Product: stored.Product}
	if purchase.Product == ProductMonthly {
		return g.readSubscription(ctx, purchase)
	}
	return g.readOneTimePurchase(ctx, purchase)
}

// Acknowledge keeps Google Play from refunding the purchase after 3 days. Consuming a saver also
// lets the user buy another.
func (g googlePlay) Acknowledge(ctx context.Context, purchase Purchase) error {
	productID := ProductIDs[purchase.Product]
	switch purchase.Product {
	case ProductMonthly:
		request := &androidpublisher.SubscriptionPurchasesAcknowledgeRequest{}
		return g.purchases.Subscriptions.Acknowledge(g.packageName, productID, purchase.ID, request).Context(ctx).Do()
	case ProductLifetime:
		request := &androidpublisher.ProductPurchasesAcknowledgeRequest{}
		return g.purchases.Products.Acknowledge(g.packageName, productID, purchase.ID, request).Context(ctx).Do()
	default:
		return g.purchases.Products.Consume(g.packageName, productID, purchase.ID).Context(ctx).Do()
	}
}

// ListRefundedIDs covers the last 30 days, which is the API's default and maximum.
func (g googlePlay) ListRefundedIDs(ctx context.Context) ([]string, error) {
	var ids []string
	call := g.purchases.Voidedpurchases.List(g.packageName).Context(ctx)
	for {
		page, err := call.Do()
		if err != nil {
			return nil, err
		}
		for _, voided := range page.VoidedPurchases {
			ids = append(ids, voided.PurchaseToken)
		}
		if page.TokenPagination == nil || page.TokenPagination.NextPageToken == "" {
			return ids, nil
		}
		call.Token(page.TokenPagination.NextPageToken)
	}
}

func (g googlePlay) readOneTimePurchase(ctx context.Context, purchase Purchase) (Purchase, error) {
	productID := ProductIDs[purchase.Product]
	response, err := g.purchases.Products.Get(g.packageName, productID, purchase.ID).Context(ctx).Do()
	switch {
	case err != nil:
		return Purchase{}, classifyPlayError(err)
	case response.ProductId != "" && response.ProductId != productID:
		return Purchase{}, fmt.Errorf("%w: productId is %s, expected %s", errInvalidReceipt, response.ProductId, productID)
	case response.PurchaseState == playStatePending:
		return Purchase{}, errPending
	}
	purchase.BuyerID = response.ObfuscatedExternalAccountId
	purchase.IsRefunded = response.PurchaseState != playStatePurchased
	deliveryState := response.AcknowledgementState
	if purchase.Product == ProductStreakSaver {
		deliveryState = response.ConsumptionState
	}
	purchase.NeedsAcknowledgement = deliveryState == 0 && !purchase.IsRefunded
	return purchase, nil
}

func (g googlePlay) readSubscription(ctx context.Context, purchase Purchase) (Purchase, error) {
	response, err := g.purchases.Subscriptionsv2.Get(g.packageName, purchase.ID).Context(ctx).Do()
	switch {
	case err != nil:
		return Purchase{}, classifyPlayError(err)
	case response.SubscriptionState == "SUBSCRIPTION_STATE_PENDING":
		return Purchase{}, errPending
	case len(response.LineItems) == 0 || response.LineItems[0].ProductId != ProductIDs[ProductMonthly]:
		return Purchase{}, fmt.Errorf("%w: lineItems lacks %s", errInvalidReceipt, ProductIDs[ProductMonthly])
	}
	item := response.LineItems[0]
	expiresAt, err := time.Parse(time.RFC3339, item.ExpiryTime)
	if err != nil {
		return Purchase{}, errors.Join(errInvalidReceipt, err)
	}
	switch response.SubscriptionState {
	// CANCELED means that renewal is off and the paid period still runs.
	case "SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED":
		purchase.WillRenew = item.AutoRenewingPlan != nil && item.AutoRenewingPlan.AutoRenewEnabled
		purchase.NeedsAcknowledgement = response.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING"
	default:
		expiresAt = pickEarlier(expiresAt, g.clock.Now())
	}
	purchase.ExpiresAt = new(expiresAt.UTC())
	purchase.IsTrial = item.OfferPhase != nil && item.OfferPhase.FreeTrial != nil
	if response.ExternalAccountIdentifiers != nil {
		purchase.BuyerID = response.ExternalAccountIdentifiers.ObfuscatedExternalAccountId
	}
	return purchase, nil
}

// classifyPlayError separates a refused token from an outage or wrong credentials.
func classifyPlayError(err error) error {
	apiError, isAPIError := errors.AsType[*googleapi.Error](err)
	if isAPIError && (apiError.Code == http.StatusBadRequest || apiError.Code == http.StatusGone) {
		return errors.Join(errInvalidReceipt, err)
	}
	return err
}
