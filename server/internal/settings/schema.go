package settings

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
)

const usersTable = "users"

const selectCascadingKeys = `
SELECT tables.name AS child_table, keys."from" AS child_column, keys."table" AS parent_table,
	coalesce(keys."to", 'id') AS parent_column
FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
WHERE tables.type = 'table' AND keys.on_delete = 'CASCADE' AND keys."table" != tables.name`

// thirdPartyColumnPrefixes mark a column that names the subject of another user's private action.
// Exporting by it would tell a user who blocked or reported them.
var thirdPartyColumnPrefixes = []string{"blocked_", "reported_"}

// foreignKey is a single-column foreign key with ON DELETE CASCADE.
type foreignKey struct {
	ChildTable, ChildColumn, ParentTable, ParentColumn string
}

// ListUserConditions returns, for each table that the deletion of a user cascades to, the SQL
// condition that selects the rows of the user @userID. It reads the schema, so it includes every
// table that a migration adds.
func ListUserConditions(db *gorm.DB) (map[string]string, error) {
	var keys []foreignKey
	if err := db.Raw(selectCascadingKeys).Scan(&keys).Error; err != nil {
		return nil, fmt.Errorf("list foreign keys: %w", err)
	}
	keys = slices.DeleteFunc(keys, func(key foreignKey) bool {
		return slices.ContainsFunc(thirdPartyColumnPrefixes, func(prefix string) bool { return strings.HasPrefix(key.ChildColumn, prefix) })
	})
	conditions := map[string]string{usersTable: buildUserCondition(usersTable, keys)}
	for _, key := range keys {
		if condition := buildUserCondition(key.ChildTable, keys); condition != "" {
			conditions[key.ChildTable] = condition
		}
	}
	return conditions, nil
}

// buildUserCondition returns "" for a table with no path of keys to users.
func buildUserCondition(table string, keys []foreignKey) string {
	if table == usersTable {
		return "id = @userID"
	}
	var directTerms, indirectTerms []string
	for _, key := range keys {
		if key.ChildTable != table {
			continue
		}
		if key.ParentTable == usersTable {
			directTerms = append(directTerms, fmt.Sprintf("%q = @userID", key.ChildColumn))
		} else if parentCondition := buildUserCondition(key.ParentTable, keys); parentCondition != "" {
			indirectTerms = append(indirectTerms,
				fmt.Sprintf("%q IN (SELECT %q FROM %q WHERE %s)", key.ChildColumn, key.ParentColumn, key.ParentTable, parentCondition))
		}
	}
	// A shared parent row can have children that name other users, so a direct key decides alone.
	if len(directTerms) > 0 {
		return strings.Join(directTerms, " OR ")
	}
	return strings.Join(indirectTerms, " OR ")
}
