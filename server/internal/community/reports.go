package community

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/jonboulle/clockwork"

	"runup/server/internal/database"
)

type pilotReport struct {
	CreatedAt      time.Time         `json:"createdAt"`
	Reason         PilotReportReason `json:"reason"`
	Comment        string            `json:"comment"`
	ReportedUserID string            `json:"reportedUserId"`
	ReportedName   string            `json:"reportedName"`
	ReportedBio    string            `json:"reportedBio"`
	UserID         string            `json:"userId"`
}

// reportPilot stores the report and logs a warning that the operator can alert on.
func (s Service) reportPilot(ctx context.Context, userID, reportedUserID string, draft PilotReportDraft) error {
	if userID == reportedUserID {
		return errSelf
	}
	return s.deps.DB.Write(ctx, func(tx *database.Tx) error {
		reported, err := loadPilot(tx.DB, reportedUserID)
		if err != nil {
			return err
		}
		tx.AfterCommit(func() { s.deps.Logger.Warn("pilot reported", "reportedUserID", reportedUserID, "reason", draft.Reason) })
		return tx.Create(&pilotReport{
			UserID: userID, Reason: draft.Reason, Comment: draft.Comment,
			ReportedUserID: reportedUserID, ReportedName: reported.DisplayName, ReportedBio: reported.Bio,
		}).Error
	})
}

// PrintReports writes the reports on pilots to output, newest first, one JSON object per line.
func PrintReports(ctx context.Context, databasePath string, output io.Writer) error {
	return useDatabase(ctx, databasePath, func(db *database.DB) error {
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
	return useDatabase(ctx, databasePath, func(db *database.DB) error {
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

func useDatabase(ctx context.Context, path string, use func(db *database.DB) error) error {
	// database.Open creates a missing file, which would hide a wrong path.
	if _, err := os.Stat(path); err != nil {
		return fmt.Errorf("find database: %w", err)
	}
	db, err := database.Open(ctx, path, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return errors.Join(use(db), db.Close())
}
