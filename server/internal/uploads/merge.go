package uploads

import (
	"cmp"
	"maps"
	"slices"
)

// mergeChecklists applies the changes from base to edited onto stored, which other devices may have
// changed since base. Where both changed one value, edited wins. An edit beats a concurrent delete.
func mergeChecklists(base, edited, stored OwnChecklist) OwnChecklist {
	baseIndex, editedIndex, storedIndex := indexTabs(base.Tabs), indexTabs(edited.Tabs), indexTabs(stored.Tabs)
	for _, baseTab := range base.Tabs {
		if storedIndex.hasChanged(baseTab) {
			editedIndex.restoreTab(baseTab)
		}
		if editedIndex.hasChanged(baseTab) {
			storedIndex.restoreTab(baseTab)
		}
	}
	headers := mergeEntries(baseIndex.headers, editedIndex.headers, storedIndex.headers, mergeHeader)
	items := mergeEntries(baseIndex.items, editedIndex.items, storedIndex.items, mergeItem)

	merged := edited
	merged.Tabs = nil
	for _, tabID := range mergeOrder(baseIndex.tabIDs, editedIndex.tabIDs, storedIndex.tabIDs) {
		header, exists := headers[tabID]
		if !exists {
			continue
		}
		tab := OwnChecklistTab{ID: tabID, Name: header.name, Category: header.category, Items: []OwnChecklistItem{}}
		for _, itemID := range mergeOrder(baseIndex.itemIDs[tabID], editedIndex.itemIDs[tabID], storedIndex.itemIDs[tabID]) {
			if item, exists := items[itemID]; exists && item.tabID == tabID {
				tab.Items = append(tab.Items, item.OwnChecklistItem)
			}
		}
		merged.Tabs = append(merged.Tabs, tab)
	}
	// The app needs one tab, and each side may have deleted the tab that the other kept.
	if len(merged.Tabs) == 0 {
		merged.Tabs = stored.Tabs
	}
	return merged
}

type tabHeader struct {
	name     string
	category OwnChecklistTabCategory
}

// indexedItem makes an item's tab one of its fields, so that a move to another tab merges like an edit.
type indexedItem struct {
	OwnChecklistItem
	tabID string
}

// tabIndex is one version of a checklist's tabs, with their content apart from their order.
type tabIndex struct {
	headers map[string]tabHeader
	items   map[string]indexedItem
	tabIDs  []string
	// itemIDs is keyed by tab ID.
	itemIDs map[string][]string
}

func indexTabs(tabs []OwnChecklistTab) tabIndex {
	index := tabIndex{headers: map[string]tabHeader{}, items: map[string]indexedItem{}, itemIDs: map[string][]string{}}
	for _, tab := range tabs {
		index.tabIDs = append(index.tabIDs, tab.ID)
		index.restoreTab(tab)
	}
	return index
}

// restoreTab adds tab if it is absent, without the items that are in another tab.
func (x tabIndex) restoreTab(tab OwnChecklistTab) {
	if _, exists := x.headers[tab.ID]; exists {
		return
	}
	x.headers[tab.ID] = tabHeader{name: tab.Name, category: tab.Category}
	for _, item := range tab.Items {
		if _, exists := x.items[item.ID]; !exists {
			x.items[item.ID] = indexedItem{OwnChecklistItem: item, tabID: tab.ID}
			x.itemIDs[tab.ID] = append(x.itemIDs[tab.ID], item.ID)
		}
	}
}

// hasChanged reports whether this version has baseTab with another header or other items.
func (x tabIndex) hasChanged(baseTab OwnChecklistTab) bool {
	header, exists := x.headers[baseTab.ID]
	hasSameItems := slices.EqualFunc(x.itemIDs[baseTab.ID], baseTab.Items, func(itemID string, baseItem OwnChecklistItem) bool {
		return x.items[itemID].OwnChecklistItem == baseItem
	})
	return exists && (header != tabHeader{name: baseTab.Name, category: baseTab.Category} || !hasSameItems)
}

// mergeEntries returns the entries that remain after both sides' additions, edits and deletions.
func mergeEntries[Entry comparable](base, edited, stored map[string]Entry, mergeEntry func(base, edited, stored Entry) Entry) map[string]Entry {
	merged := maps.Clone(stored)
	for id, baseEntry := range base {
		if _, isKept := edited[id]; !isKept && stored[id] == baseEntry {
			delete(merged, id)
		}
	}
	for id, editedEntry := range edited {
		baseEntry, isInBase := base[id]
		storedEntry, isStored := stored[id]
		if isInBase && isStored {
			merged[id] = mergeEntry(baseEntry, editedEntry, storedEntry)
		} else if !isStored && editedEntry != baseEntry {
			merged[id] = editedEntry
		}
	}
	return merged
}

func mergeHeader(base, edited, stored tabHeader) tabHeader {
	return tabHeader{
		name:     mergeValue(base.name, edited.name, stored.name),
		category: mergeValue(base.category, edited.category, stored.category),
	}
}

func mergeItem(base, edited, stored indexedItem) indexedItem {
	merged := edited
	merged.tabID = mergeValue(base.tabID, edited.tabID, stored.tabID)
	merged.Action = mergeValue(base.Action, edited.Action, stored.Action)
	merged.Response = mergeValue(base.Response, edited.Response, stored.Response)
	merged.Section = mergeValue(base.Section, edited.Section, stored.Section)
	merged.Condition = mergeValue(base.Condition, edited.Condition, stored.Condition)
	merged.Detail = mergeValue(base.Detail, edited.Detail, stored.Detail)
	merged.IsUncertain = mergeValue(base.IsUncertain, edited.IsUncertain, stored.IsUncertain)
	return merged
}

func mergeValue[Value comparable](base, edited, stored Value) Value {
	if edited == base {
		return stored
	}
	return edited
}

// mergeOrder orders every ID of edited and stored. Of two IDs that all versions have, the first is
// the one that mergeValue puts first. Any other ID follows its predecessor in its own version.
func mergeOrder(base, edited, stored []string) []string {
	type position struct{ base, edited, stored int }
	var ids []string
	var positions []position
	for editedIndex, id := range edited {
		if baseIndex, storedIndex := slices.Index(base, id), slices.Index(stored, id); baseIndex >= 0 && storedIndex >= 0 {
			ids, positions = append(ids, id), append(positions, position{baseIndex, editedIndex, storedIndex})
		}
	}
	// Conflicting moves can form a cycle. Its IDs have equal counts and keep the order of edited.
	predecessorCounts := map[string]int{}
	for index, current := range positions {
		predecessorCount := 0
		for _, other := range positions {
			if mergeValue(other.base < current.base, other.edited < current.edited, other.stored < current.stored) {
				predecessorCount++
			}
		}
		predecessorCounts[ids[index]] = predecessorCount
	}
	slices.SortStableFunc(ids, func(a, b string) int { return cmp.Compare(predecessorCounts[a], predecessorCounts[b]) })
	return insertMissingIDs(insertMissingIDs(ids, edited), stored)
}

func insertMissingIDs(ids, source []string) []string {
	previousIndex := -1
	for _, id := range source {
		index := slices.Index(ids, id)
		if index < 0 {
			index = previousIndex + 1
			ids = slices.Insert(ids, index, id)
		}
		previousIndex = index
	}
	return ids
}
