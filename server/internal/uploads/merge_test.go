package uploads_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/httpapi"
	"runup/server/internal/records"
	"runup/server/internal/uploads"
)

// parseTabs reads "tab: item item; tab: item". A tab is id[=name] and an item is id[=action[/response]].
func parseTabs(notation string) (tabs []uploads.OwnChecklistTab) {
	for tabText := range strings.SplitSeq(notation, "; ") {
		header, itemsText, _ := strings.Cut(tabText, ":")
		tabID, name, _ := strings.Cut(header, "=")
		tab := uploads.OwnChecklistTab{ID: tabID, Name: "Tab " + name, Category: "normal", Items: []uploads.OwnChecklistItem{}}
		for itemText := range strings.FieldsSeq(itemsText) {
			itemID, text, _ := strings.Cut(itemText, "=")
			action, response, _ := strings.Cut(text, "/")
			tab.Items = append(tab.Items, uploads.OwnChecklistItem{ID: itemID, Action: action, Response: response})
		}
		tabs = append(tabs, tab)
	}
	return tabs
}

func createTabsEdit(checklistID, base, edited string) records.RecordEdit {
	return records.RecordEdit{
		EditID: uuid.NewString(), Collection: "ownChecklists", ID: checklistID,
		Fields: map[string]any{"tabs": parseTabs(edited)}, BaseFields: map[string]any{"tabs": parseTabs(base)},
	}
}

func saveChecklist(client *apptest.Client, tabs string) (checklistID string) {
	checklistID = uuid.NewString()
	client.EditRecord("ownChecklists", checklistID, uploads.OwnChecklist{Title: "Club", Tabs: parseTabs(tabs)})
	return checklistID
}

func syncTabs(client *apptest.Client, checklistID string) []uploads.OwnChecklistTab {
	return apptest.SyncRecords[uploads.OwnChecklist](client, "ownChecklists")[checklistID].Tabs
}

func TestConcurrentTabEditsMergeInEitherOrder(t *testing.T) {
	const base = "N: a b c d; E: e f"
	_, client := startServer(t, newConfig())
	for _, testCase := range []struct{ name, phone, tablet, expected string }{
		{"different items", "N: a=1 b c d; E: e f", "N: a b=2 c d; E: e f", "N: a=1 b=2 c d; E: e f"},
		{"different fields of an item", "N: a=1 b c d; E: e f", "N: a=/2 b c d; E: e f", "N: a=1/2 b c d; E: e f"},
		{"tab rename and item edit", "N=1: a b c d; E: e f", "N: a=2 b c d; E: e f", "N=1: a=2 b c d; E: e f"},
		{"additions", "N: x a b c d; E: e f", "N: a b y c d; E: e f; T: z", "N: x a b y c d; E: e f; T: z"},
		{"deletions", "N: b c d; E: e f", "N: a b c", "N: b c"},
		{"addition after a deleted item", "N: a c d; E: e f", "N: a b x c d; E: e f", "N: a x c d; E: e f"},
		{"adjacent reorders", "N: b a c d; E: e f", "N: a b d c; E: e f", "N: b a d c; E: e f"},
		{"reorder and edit", "N: b c d a; E: e f", "N: a=1 b x c d; E: e f", "N: b x c d a=1; E: e f"},
		{"tab reorder and item reorder", "E: e f; N: a b c d", "N: a b c d; E: f e", "E: f e; N: a b c d"},
		{"move to another tab and edit", "N: a b c; E: e f d", "N: a b c d=1; E: e f", "N: a b c; E: e f d=1"},
		{"edit of a deleted item", "N: a c d; E: e f", "N: a b=1 c d; E: e f", "N: a b=1 c d; E: e f"},
		{"edit in a deleted tab", "N: a b c d", "N: a b c d; E: e f=1", "N: a b c d; E: e f=1"},
		{"move into a deleted tab", "N: a b c d", "N: a b c; E: e f d", "N: a b c; E: e f d"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			for _, versions := range [][2]string{{testCase.phone, testCase.tablet}, {testCase.tablet, testCase.phone}} {
				id := saveChecklist(client, base)
				client.PostEdits(createTabsEdit(id, base, versions[0]), createTabsEdit(id, base, versions[1]))
				require.Equal(t, parseTabs(testCase.expected), syncTabs(client, id))
			}
		})
	}
}

func TestConflictingTabEditsResolveByArrivalOrder(t *testing.T) {
	const base = "N: a b c; E:"
	_, client := startServer(t, newConfig())
	for _, testCase := range []struct{ name, earlier, later, expected string }{
		{"same field", "N: a=1 b c; E:", "N: a=2 b c; E:", "N: a=2 b c; E:"},
		{"contradictory moves", "N: b a c; E:", "N: a c b; E:", "N: a c b; E:"},
		{"additions at one position", "N: a b c x; E:", "N: a b c y; E:", "N: a b c x y; E:"},
		{"deletion of every tab", "N: a b c", "E:", "N: a b c"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			id := saveChecklist(client, base)
			client.PostEdits(createTabsEdit(id, base, testCase.earlier), createTabsEdit(id, base, testCase.later))
			require.Equal(t, parseTabs(testCase.expected), syncTabs(client, id))
		})
	}
}

func TestUndoneDeletionKeepsConcurrentEdit(t *testing.T) {
	_, client := startServer(t, newConfig())
	id := saveChecklist(client, "N: a b")

	client.PostEdits(createTabsEdit(id, "N: a b", "N: a b=1"), createTabsEdit(id, "N: a b", "N: a"), createTabsEdit(id, "N: a", "N: a b"))

	require.Equal(t, parseTabs("N: a b=1"), syncTabs(client, id))
}

func TestTabsEditWithoutBaseFieldsReplacesTabs(t *testing.T) {
	_, client := startServer(t, newConfig())
	id := saveChecklist(client, "N: a b")

	client.EditRecord("ownChecklists", id, map[string]any{"tabs": parseTabs("N: b c")})

	require.Equal(t, parseTabs("N: b c"), syncTabs(client, id))
}

func TestMergeOverSizeLimitIsRejected(t *testing.T) {
	// Each version has about 150 KB, and the limit is 256 KB.
	createLargeTab := func(idPrefix string) string {
		items := make([]string, 150)
		for index := range items {
			items[index] = fmt.Sprintf("%s%d=%s", idPrefix, index, strings.Repeat("x", 1000))
		}
		return "N: " + strings.Join(items, " ")
	}
	_, client := startServer(t, newConfig())
	id := saveChecklist(client, createLargeTab("a"))

	results := client.PostEdits(createTabsEdit(id, "N:", createLargeTab("b")))

	require.Equal(t, httpapi.StatusRejected, results[0].Status)
	require.Equal(t, parseTabs(createLargeTab("a")), syncTabs(client, id))
}
