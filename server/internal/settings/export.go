package settings

import (
	"bufio"
	"database/sql"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
)

// internalTables hold only credentials and sync bookkeeping.
var internalTables = []string{"sessions", "applied_edits"}

// writeExport writes the AccountExport schema to output, one row at a time.
func writeExport(output io.Writer, db *gorm.DB, userID string, exportedAt time.Time) error {
	conditions, err := ListUserConditions(db)
	if err != nil {
		return err
	}
	for _, table := range internalTables {
		delete(conditions, table)
	}
	// Flush reports the first error of any write.
	buffered := bufio.NewWriter(output)
	fmt.Fprintf(buffered, `{"exportedAt":%q,"tables":{`, exportedAt.Format(time.RFC3339))
	separator := ""
	for _, table := range slices.Sorted(maps.Keys(conditions)) {
		fmt.Fprintf(buffered, "%s%q:[", separator, table)
		if err := writeRows(buffered, db.Table(table).Where(conditions[table], sql.Named("userID", userID))); err != nil {
			return fmt.Errorf("export table %s of user %s: %w", table, userID, err)
		}
		fmt.Fprint(buffered, "]")
		separator = ","
	}
	fmt.Fprint(buffered, "}}")
	return buffered.Flush()
}

// writeRows writes the rows of query as JSON objects, separated by commas.
func writeRows(output *bufio.Writer, query *gorm.DB) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for separator := ""; rows.Next(); separator = "," {
		row := map[string]any{}
		if err := query.ScanRows(rows, &row); err != nil {
			return err
		}
		formatRow(row)
		fmt.Fprint(output, separator)
		if err := json.NewEncoder(output).Encode(row); err != nil {
			return err
		}
	}
	return rows.Err()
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
