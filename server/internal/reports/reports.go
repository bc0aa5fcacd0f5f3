package reports

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"slices"
	"time"

	"gorm.io/gorm"

	"runup/server/internal/database"
	"runup/server/internal/records"
)

// Report is the schema ProblemReport with the ID of its author.
type Report struct {
	CreatedAt  time.Time `json:"createdAt"`
	QuestionID string    `json:"questionId"`
	Reason     string    `json:"reason"`
	Comment    string    `json:"comment"`
	UserID     string    `json:"userId"`
}

// List returns the reports of all users, newest first.
func List(db *gorm.DB) ([]Report, error) {
	var rows []records.Record
	if err := db.Where("collection = ? AND NOT deleted", collection).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list collection %s: %w", collection, err)
	}
	reports := make([]Report, len(rows))
	for index, row := range rows {
		if err := row.DecodeFields(&reports[index]); err != nil {
			return nil, err
		}
		reports[index].UserID = row.UserID
	}
	slices.SortFunc(reports, func(first, second Report) int { return second.CreatedAt.Compare(first.CreatedAt) })
	return reports, nil
}

// Print writes the reports in the database at databasePath to output, one JSON object per line.
func Print(ctx context.Context, databasePath string, output io.Writer) error {
	return database.UseExisting(ctx, databasePath, func(db *database.DB) error {
		reports, err := List(db.Read(ctx))
		if err != nil {
			return err
		}
		encoder := json.NewEncoder(output)
		for _, report := range reports {
			if err := encoder.Encode(report); err != nil {
				return fmt.Errorf("write report on question %s: %w", report.QuestionID, err)
			}
		}
		return nil
	})
}
