package billing

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"runup/server/internal/apperror"
	"runup/server/internal/attempts"
	"runup/server/internal/database"
	"runup/server/internal/localtime"
	"runup/server/internal/records"
)

// SaverDaysCollection holds a SaverDay for each covered date, which is the record's ID.
const SaverDaysCollection = "saverDays"

// The sources of a saver.
const (
	SaverSourceMonthly   = "monthly"
	SaverSourcePurchased = "purchased"
)

const monthLayout = "2006-01"

var (
	errNoSaver      = apperror.New(apperror.Conflict, "You have no streak-saver left.").WithCode("no_saver")
	errNotCoverable = apperror.New(apperror.Conflict, "A streak-saver covers only yesterday, when it is the one day that you missed.").WithCode("not_coverable")
)

// SaverDay is the SaverDay schema.
type SaverDay struct {
	Source string `json:"source"`
	Month  string `json:"month"`
}

// SpendSaver covers missedDate. The check and the spending share the one write transaction, so
// two devices that ask at once spend one saver.
func (s *Service) SpendSaver(ctx context.Context, userID, missedDate string) (Entitlement, error) {
	key := records.Key{UserID: userID, Collection: SaverDaysCollection, ID: missedDate}
	err := s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		if _, isCovered, err := records.Find[SaverDay](tx.DB, key); err != nil || isCovered {
			return err
		}
		localNow, err := convertToUserTime(tx.DB, userID, s.deps.Clock.Now())
		if err != nil {
			return err
		}
		if err := requireSingleMissedDay(tx.DB, userID, missedDate, localNow); err != nil {
			return err
		}
		saverDay, err := chooseSaver(tx.DB, userID, localNow)
		if err != nil {
			return err
		}
		if err := s.deps.Records.Put(tx, key, saverDay); err != nil {
			return err
		}
		return s.PublishEntitlement(tx, userID)
	})
	if err != nil {
		return Entitlement{}, err
	}
	return loadEntitlement(s.deps.DB.Read(ctx), userID)
}

func convertToUserTime(db *gorm.DB, userID string, instant time.Time) (time.Time, error) {
	profile, _, err := records.FindProfile(db, userID)
	if err != nil {
		return time.Time{}, err
	}
	return localtime.Convert(instant, profile.TimeZone), nil
}

func requireSingleMissedDay(db *gorm.DB, userID, missedDate string, localNow time.Time) error {
	activeDates, err := attempts.ListStreakDates(db, userID)
	if err != nil {
		return err
	}
	today := time.Date(localNow.Year(), localNow.Month(), localNow.Day(), 0, 0, 0, 0, time.UTC)
	yesterday, dayBefore := today.AddDate(0, 0, -1).Format(time.DateOnly), today.AddDate(0, 0, -2).Format(time.DateOnly)
	if missedDate != yesterday || slices.Contains(activeDates, yesterday) || !slices.Contains(activeDates, dayBefore) {
		return errNotCoverable
	}
	return nil
}

func chooseSaver(db *gorm.DB, userID string, localNow time.Time) (SaverDay, error) {
	entitlement, err := loadEntitlement(db, userID)
	month := localNow.Format(monthLayout)
	switch {
	case err != nil:
		return SaverDay{}, err
	case entitlement.grantsPro(localNow) && entitlement.FreeSaverMonth < month:
		return SaverDay{Source: SaverSourceMonthly, Month: month}, nil
	case entitlement.PurchasedSaverCount > 0:
		return SaverDay{Source: SaverSourcePurchased, Month: month}, nil
	default:
		return SaverDay{}, errNoSaver
	}
}

func listSaverDays(db *gorm.DB, userID string) (map[string]SaverDay, error) {
	rows, err := records.List(db, userID, SaverDaysCollection)
	if err != nil {
		return nil, err
	}
	saverDays := make(map[string]SaverDay, len(rows))
	for _, row := range rows {
		var saverDay SaverDay
		if err := row.DecodeFields(&saverDay); err != nil {
			return nil, fmt.Errorf("list saver days of user %s: %w", userID, err)
		}
		saverDays[row.ID] = saverDay
	}
	return saverDays, nil
}
