package billing

import (
	"time"

	"gorm.io/gorm"

	"runup/server/internal/apperror"
	"runup/server/internal/records"
)

var errProRequired = apperror.New(apperror.PaymentRequired, "This is part of Runup Pro.")

// EntitlementKey returns the key of the server-owned record that holds the user's Entitlement.
func EntitlementKey(userID string) records.Key {
	return records.Key{UserID: userID, Collection: "entitlement", ID: records.SingletonID}
}

// IsPro reports whether the user has Pro at now. db is a read handle or a transaction's DB.
func IsPro(db *gorm.DB, userID string, now time.Time) (bool, error) {
	entitlement, err := loadEntitlement(db, userID)
	return entitlement.grantsPro(now), err
}

// RequirePro returns an apperror.PaymentRequired unless the user has Pro at now.
func RequirePro(db *gorm.DB, userID string, now time.Time) error {
	isPro, err := IsPro(db, userID, now)
	if err == nil && !isPro {
		return errProRequired
	}
	return err
}

func loadEntitlement(db *gorm.DB, userID string) (Entitlement, error) {
	entitlement, found, err := records.Find[Entitlement](db, EntitlementKey(userID))
	if !found {
		return Entitlement{Tier: EntitlementTierFree}, err
	}
	return entitlement, nil
}

func (e Entitlement) grantsPro(now time.Time) bool {
	if e.Tier == EntitlementTierPro {
		return e.ExpiresAt != nil && now.Before(*e.ExpiresAt)
	}
	return e.Tier == EntitlementTierLifetime
}
