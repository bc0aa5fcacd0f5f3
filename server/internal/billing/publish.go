package billing

import (
	"fmt"

	"runup/server/internal/database"
)

// PublishEntitlement derives the user's entitlement record from their purchases and spent savers.
func (s *Service) PublishEntitlement(tx *database.Tx, userID string) error {
	previous, err := loadEntitlement(tx.DB, userID)
	if err != nil {
		return err
	}
	var purchases []Purchase
	if err := tx.Find(&purchases, "user_id = ? AND NOT is_refunded", userID).Error; err != nil {
		return fmt.Errorf("list purchases of user %s: %w", userID, err)
	}
	saverDays, err := listSaverDays(tx.DB, userID)
	if err != nil {
		return err
	}
	entitlement := computePlan(purchases)
	entitlement.HasUsedTrial = previous.HasUsedTrial || entitlement.Trial
	entitlement.PurchasedSaverCount, entitlement.FreeSaverMonth = computeSaverBalance(purchases, saverDays)
	return s.deps.Records.Put(tx, EntitlementKey(userID), entitlement)
}

func computePlan(purchases []Purchase) Entitlement {
	plan := Entitlement{Tier: EntitlementTierFree}
	hasLifetime := false
	for _, purchase := range purchases {
		hasLifetime = hasLifetime || purchase.Product == ProductLifetime
		if purchase.Product == ProductMonthly && (plan.ExpiresAt == nil || purchase.ExpiresAt.After(*plan.ExpiresAt)) {
			plan = Entitlement{
				Tier: EntitlementTierPro, Trial: purchase.IsTrial, ExpiresAt: new(purchase.ExpiresAt.UTC()),
				WillRenew: purchase.WillRenew, Store: &purchase.Store,
			}
		}
	}
	if hasLifetime {
		return Entitlement{Tier: EntitlementTierLifetime, WillRenew: plan.WillRenew, Store: plan.Store}
	}
	return plan
}

func computeSaverBalance(purchases []Purchase, saverDays map[string]SaverDay) (purchasedCount int, freeSaverMonth string) {
	for _, purchase := range purchases {
		if purchase.Product == ProductStreakSaver {
			purchasedCount++
		}
	}
	for _, saverDay := range saverDays {
		if saverDay.Source == SaverSourceMonthly {
			freeSaverMonth = max(freeSaverMonth, saverDay.Month)
		} else {
			purchasedCount--
		}
	}
	// The refund of a spent saver makes the difference negative.
	return max(0, purchasedCount), freeSaverMonth
}
