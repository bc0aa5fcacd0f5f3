package settings

import (
	"database/sql"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
)

// internalTables hold only credentials and sync bookkeeping.
var internalTables = []string{"sessions", "applied_edits"}

func exportTables(db *gorm.DB, userID string) (map[string][]map[string]any, error) {
	conditions, err := ListUserConditions(db)
	if err != nil {
		return nil, err
	}
	tables := map[string][]map[string]any{}
	for table, condition := range conditions {
		if slices.Contains(internalTables, table) {
			continue
		}
		rows := []map[string]any{}
		if err := db.Table(table).Where(condition, sql.Named("userID", userID)).Find(&rows).Error; err != nil {
			return nil, fmt.Errorf("export table %s of user %s: %w", table, userID, err)
		}
		for _, row := range rows {
			formatRow(row)
		}
		tables[table] = rows
	}
	return tables, nil
}

// formatRow drops session IDs, and embeds JSON columns as JSON instead of as escaped strings.
func formatRow(row map[string]any) {
	for column, value := range row {
		text, _ := value.(string)
		isJSONContainer := (strings.HasPrefix(text, "{") || strings.HasPrefix(text, "[")) && json.Valid([]byte(text))
		if strings.HasSuffix(column, "session_id") {
			delete(row, column)
		} else if isJSONContainer {
			row[column] = json.RawMessage(text)
		}
	}
}
