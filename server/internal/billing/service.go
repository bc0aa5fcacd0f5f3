package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"runup/server/internal/app"
	"runup/server/internal/apperror"
	"runup/server/internal/auth"
	"runup/server/internal/database"
)

// storeTimeout leaves time to answer before the app's own timeout of 15 seconds.
const storeTimeout = 10 * time.Second

// Service records purchases and publishes the entitlements that follow from them.
type Service struct {
	deps   *app.Deps
	stores map[StoreName]Store
}

// NewService returns a service that accepts purchases of the stores in options.
func NewService(deps *app.Deps, options Options) *Service {
	return &Service{deps: deps, stores: options.Stores}
}

// SubmitPurchase verifies receipt and credits it to the user. It is idempotent.
func (s *Service) SubmitPurchase(ctx context.Context, userID string, receipt PurchaseReceipt) (Entitlement, error) {
	store, isConfigured := s.stores[receipt.Store]
	if !isConfigured {
		return Entitlement{}, errUnavailable
	}
	storeContext, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	purchase, err := store.Verify(storeContext, receipt)
	if err != nil {
		if _, isRefusal := errors.AsType[*apperror.Error](err); !isRefusal {
			err = errors.Join(errUnavailable, err)
		}
		return Entitlement{}, err
	}
	if err := s.deps.DB.Write(ctx, func(tx *database.Tx) error { return s.creditPurchase(tx, userID, purchase) }); err != nil {
		return Entitlement{}, err
	}
	s.acknowledgePurchase(storeContext, purchase)
	return loadEntitlement(s.deps.DB.Read(ctx), userID)
}

func (s *Service) creditPurchase(tx *database.Tx, userID string, purchase Purchase) error {
	stored, err := loadPurchase(tx.DB, purchase)
	if err != nil {
		return err
	}
	ownerID, err := resolveOwnerID(tx.DB, purchase, stored)
	if err != nil {
		return err
	}
	if ownerID != "" && ownerID != userID {
		return errOwned
	}
	purchase.UserID = userID
	if err := s.savePurchase(tx, purchase, stored); err != nil {
		return err
	}
	// An App Store subscription keeps its ID when its holder subscribes again from another account.
	if stored.UserID != "" && stored.UserID != userID {
		return s.PublishEntitlement(tx, stored.UserID)
	}
	return nil
}

// resolveOwnerID returns the only user who may claim purchase, or "" if it is unclaimed. A plan
// outlives its buyer's deleted account. A saver does not, because it may have been spent.
func resolveOwnerID(db *gorm.DB, purchase, stored Purchase) (string, error) {
	var buyerCount int64
	if err := db.Model(&auth.User{}).Where("id = ?", purchase.BuyerID).Count(&buyerCount).Error; err != nil {
		return "", fmt.Errorf("find buyer %s: %w", purchase.BuyerID, err)
	}
	if buyerCount > 0 || (purchase.Product == ProductStreakSaver && purchase.BuyerID != "") {
		return purchase.BuyerID, nil
	}
	return stored.UserID, nil
}

// loadPurchase returns the stored row with the key of purchase, or the zero value.
func loadPurchase(db *gorm.DB, purchase Purchase) (Purchase, error) {
	var stored Purchase
	if err := db.Find(&stored, "store = ? AND id = ?", purchase.Store, purchase.ID).Error; err != nil {
		return stored, fmt.Errorf("load %s purchase: %w", purchase.Store, err)
	}
	return stored, nil
}

// savePurchase replaces stored, which is the zero value for a new purchase.
func (s *Service) savePurchase(tx *database.Tx, purchase, stored Purchase) error {
	now := s.deps.Clock.Now().UTC()
	purchase.CreatedAt = stored.CreatedAt
	if purchase.CreatedAt.IsZero() {
		purchase.CreatedAt = now
	}
	// Google Play can keep reporting a voided purchase as paid.
	purchase.IsRefunded = purchase.IsRefunded || stored.IsRefunded
	purchase.NextCheckAt = purchase.computeNextCheck(now)
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&purchase).Error; err != nil {
		return fmt.Errorf("save %s purchase of user %s: %w", purchase.Product, purchase.UserID, err)
	}
	return s.PublishEntitlement(tx, purchase.UserID)
}

// acknowledgePurchase only logs a failure: the purchase is credited, and its next check retries.
func (s *Service) acknowledgePurchase(ctx context.Context, purchase Purchase) {
	if !purchase.NeedsAcknowledgement {
		return
	}
	if err := s.stores[purchase.Store].Acknowledge(ctx, purchase); err != nil {
		s.deps.Logger.WarnContext(ctx, "acknowledge purchase", "store", purchase.Store, "product", purchase.Product, "error", err)
	}
}
