package community

import (
	"context"
	"encoding/json"
	"fmt"
	"io"

	"runup/server/internal/database"
)

// PrintReports writes the reports on pilots to output, newest first, one JSON object per line.
func PrintReports(ctx context.Context, databasePath string, output io.Writer) error {
	return database.UseExisting(ctx, databasePath, func(db *database.DB) error {
		var reports []pilotReport
		if err := db.Read(ctx).Order("rowid DESC").Find(&reports).Error; err != nil {
			return fmt.Errorf("list pilot reports: %w", err)
		}
		encoder := json.NewEncoder(output)
		for _, report := range reports {
			if err := encoder.Encode(report); err != nil {
				return fmt.Errorf("write report on pilot %s: %w", report.ReportedUserID, err)
			}
		}
		return nil
	})
}

// SetSuspended hides a pilot from other pilots' cards, friend lists and leaderboards, or restores them.
func SetSuspended(ctx context.Context, databasePath, userID string, isSuspended bool) error {
	return database.UseExisting(ctx, databasePath, func(db *database.DB) error {
		return db.Write(ctx, func(tx *database.Tx) error {
			owner, err := loadPilot(tx.DB, userID)
			if err != nil {
				return err
			}
			owner.IsSuspended = isSuspended
			return savePilot(tx, owner)
		})
	})
}
