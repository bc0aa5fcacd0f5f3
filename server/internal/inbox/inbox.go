package inbox

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"runup/server/internal/app"
	"runup/server/internal/database"
	"runup/server/internal/moderation"
	"runup/server/internal/records"
)

// Collection holds a Notification in each record.
const Collection = "notifications"

const maxNotificationsPerUser = 100

// Kind is the NotificationKind schema.
type Kind string

// The kinds of notification.
const (
	FriendAdded        Kind = "friendAdded"
	InstructorLinked   Kind = "instructorLinked"
	InstructorUnlinked Kind = "instructorUnlinked"
	StudentUnlinked    Kind = "studentUnlinked"
	HomeworkAssigned   Kind = "homeworkAssigned"
	HomeworkChanged    Kind = "homeworkChanged"
	HomeworkWithdrawn  Kind = "homeworkWithdrawn"
	HomeworkCompleted  Kind = "homeworkCompleted"
)

// Notification is the InboxNotification schema. Send sets ActorName and CreatedAt.
type Notification struct {
	Kind         Kind      `json:"kind"`
	ActorID      string    `json:"actorId"`
	ActorName    string    `json:"actorName"`
	SubjectID    string    `json:"subjectId,omitempty"`
	SubjectTitle string    `json:"subjectTitle,omitempty"`
	CreatedAt    time.Time `json:"createdAt"`
}

type indexRow struct {
	ID, UserID, ActorUserID, SubjectID string
	Kind                               Kind
}

func (indexRow) TableName() string { return "notifications" }

// Send adds a notification to the user's inbox. It replaces an earlier one with the same actor,
// kind and subject, so that repeating an action cannot fill the inbox.
func Send(tx *database.Tx, deps *app.Deps, userID string, notification Notification) (err error) {
	if notification.ActorName, err = moderation.LoadPublicName(tx.DB, notification.ActorID); err != nil {
		return err
	}
	notification.CreatedAt = deps.Clock.Now().UTC().Truncate(time.Millisecond)
	row := indexRow{ID: uuid.NewString(), UserID: userID, ActorUserID: notification.ActorID, Kind: notification.Kind, SubjectID: notification.SubjectID}
	if err := removeWhere(tx, deps, "user_id = ? AND actor_user_id = ? AND kind = ? AND subject_id = ?", userID, row.ActorUserID, row.Kind, row.SubjectID); err != nil {
		return err
	}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("create notification for user %s: %w", userID, err)
	}
	if err := deps.Records.Put(tx, records.Key{UserID: userID, Collection: Collection, ID: row.ID}, notification); err != nil {
		return err
	}
	return removeWhere(tx, deps, "rowid IN (SELECT rowid FROM notifications WHERE user_id = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)", userID, maxNotificationsPerUser)
}

// RemoveBetween deletes the notifications that either user caused in the other's inbox.
func RemoveBetween(tx *database.Tx, deps *app.Deps, userID, otherUserID string) error {
	userIDs := []string{userID, otherUserID}
	return removeWhere(tx, deps, "user_id IN ? AND actor_user_id IN ?", userIDs, userIDs)
}

func removeWhere(tx *database.Tx, deps *app.Deps, condition string, args ...any) error {
	var rows []indexRow
	if err := tx.Where(condition, args...).Find(&rows).Error; err != nil {
		return fmt.Errorf("list notifications where %s: %w", condition, err)
	}
	for _, row := range rows {
		if err := tx.Delete(&row).Error; err != nil {
			return fmt.Errorf("delete notification %s: %w", row.ID, err)
		}
		if err := deps.Records.Delete(tx, records.Key{UserID: row.UserID, Collection: Collection, ID: row.ID}); err != nil {
			return err
		}
	}
	return nil
}
