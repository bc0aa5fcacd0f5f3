package community

import (
	"context"
	"time"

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
