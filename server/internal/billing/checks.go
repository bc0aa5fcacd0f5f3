package billing

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"runup/server/internal/database"
)

const checkBatchSize = 500

// CheckDuePurchases re-reads the purchases whose check is due, to learn of renewals and refunds.
func (s *Service) CheckDuePurchases(ctx context.Context) error {
	var purchases []Purchase
	err := s.deps.DB.Read(ctx).
		Where("next_check_at <= ? AND store IN ?", s.deps.Clock.Now().UTC(), s.listStoreNames()).
		Order("next_check_at").Limit(checkBatchSize).Find(&purchases).Error
	if err != nil {
		return fmt.Errorf("list due purchases: %w", err)
	}
	return s.checkPurchases(ctx, purchases)
}

// RefreshEntitlement re-reads the user's subscriptions and returns the entitlement.
func (s *Service) RefreshEntitlement(ctx context.Context, userID string) (Entitlement, error) {
	var subscriptions []Purchase
	err := s.deps.DB.Read(ctx).
		Where("user_id = ? AND product = ? AND next_check_at IS NOT NULL AND store IN ?", userID, ProductMonthly, s.listStoreNames()).
		Find(&subscriptions).Error
	if err != nil {
		return Entitlement{}, fmt.Errorf("list subscriptions of user %s: %w", userID, err)
	}
	if err := s.checkPurchases(ctx, subscriptions); err != nil {
		return Entitlement{}, err
	}
	return loadEntitlement(s.deps.DB.Read(ctx), userID)
}

// ApplyRefunds withdraws the purchases that the stores list as refunded.
func (s *Service) ApplyRefunds(ctx context.Context) error {
	for name, store := range s.stores {
		ids, err := store.ListRefundedIDs(ctx)
		if err != nil {
			return fmt.Errorf("list refunds of %s: %w", name, err)
		}
		for _, id := range ids {
			err := s.updatePurchase(ctx, Purchase{Store: name, ID: id}, func(stored Purchase) Purchase {
				stored.IsRefunded = true
				return stored
			})
			if err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) listStoreNames() []StoreName {
	names := slices.AppendSeq([]StoreName{}, maps.Keys(s.stores))
	slices.Sort(names)
	return names
}

func (s *Service) checkPurchases(ctx context.Context, purchases []Purchase) error {
	for _, purchase := range purchases {
		if err := s.checkPurchase(ctx, purchase); err != nil {
			return err
		}
	}
	return nil
}

// checkPurchase keeps the stored state when the store does not answer.
func (s *Service) checkPurchase(ctx context.Context, purchase Purchase) error {
	storeContext, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	current, err := s.stores[purchase.Store].Reread(storeContext, purchase)
	if err != nil {
		s.deps.Logger.WarnContext(ctx, "re-read purchase", "store", purchase.Store, "userID", purchase.UserID, "error", err)
		return s.postponeCheck(ctx, purchase, err)
	}
	if err := s.updatePurchase(ctx, purchase, func(Purchase) Purchase { return current }); err != nil {
		return err
	}
	s.acknowledgePurchase(storeContext, current)
	return nil
}

func (s *Service) postponeCheck(ctx context.Context, purchase Purchase, cause error) error {
	now := s.deps.Clock.Now().UTC()
	nextCheckAt := new(now.Add(retryInterval))
	if errors.Is(cause, errInvalidReceipt) {
		// An early retry cannot help with a purchase that the store no longer knows.
		nextCheckAt = purchase.computeNextCheck(now)
	}
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		return tx.Model(&purchase).Update("next_check_at", nextCheckAt).Error
	})
}

// updatePurchase replaces the row that has the key of purchase, if it still exists. Its owner stays.
func (s *Service) updatePurchase(ctx context.Context, purchase Purchase, update func(stored Purchase) Purchase) error {
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		stored, err := loadPurchase(tx.DB, purchase)
		if err != nil || stored.UserID == "" {
			return err
		}
		updated := update(stored)
		updated.UserID = stored.UserID
		return s.savePurchase(tx, updated, stored)
	})
}
