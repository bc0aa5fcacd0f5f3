// Package inbox tells a user what another user did. A notification is a server-owned record, so
// the websocket announces it and the app keeps it offline.
package inbox

import (
	"context"

	"runup/server/internal/app"
	"runup/server/internal/database"
	"runup/server/internal/records"
)

// Register lets clients store their read position, and removes a deleted user's notifications
// from other inboxes.
func Register(_ context.Context, deps *app.Deps) error {
	deps.Auth.OnUserDeleted(func(tx *database.Tx, userID string) error {
		return removeWhere(tx, deps, "actor_user_id = ?", userID)
	})
	return deps.Records.RegisterCollection(records.Collection{Name: "inboxState", SchemaName: "InboxState", MaxCount: 1, SingletonID: records.SingletonID})
}
