import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/button';
import { EmptyView } from '@/components/state-views';

import { type StoredChecklist, useChecklistEditor } from '../own-checklists';
import { moveItem } from '../rules/edits';
import {
  groupSections,
  type Item,
  type Section,
  type Tab,
  TONE_BY_CATEGORY,
} from '../rules/own-checklist';
import { HeadingRow, ItemRow } from './item-rows';
import { MoveButtons } from './move-buttons';
import { SectionDialog } from './section-dialog';

const VISIBLE_ENTRY_COUNT = 13;

/** A row without `item` is the heading of `section`. */
interface ListEntry {
  section: Section;
  item?: Item;
}

interface ItemListProps {
  checklist: StoredChecklist;
  tab: Tab;
  isEditing: boolean;
  showsUncertainOnly: boolean;
  header: ReactElement;
}

function listEntries(tab: Tab, showsUncertainOnly: boolean): ListEntry[] {
  return groupSections(tab.items).flatMap((section) => {
    const items = section.items.filter(({ isUncertain }) => isUncertain || !showsUncertainOnly);
    return items.length > 0 ? [{ section }, ...items.map((item) => ({ section, item }))] : [];
  });
}

export function ItemList({
  checklist,
  tab,
  isEditing,
  showsUncertainOnly,
  header,
}: ItemListProps): ReactElement {
  const navigation = useNavigation();
  const { editTabs } = useChecklistEditor(checklist.id);
  const [editedSection, setEditedSection] = useState<Section>();
  const entries = listEntries(tab, showsUncertainOnly);
  const tone = TONE_BY_CATEGORY[tab.category];
  const openItem = (params?: { itemId?: string; previousItemId?: string }): void =>
    navigation.navigate('OwnChecklistItem', {
      checklistId: checklist.id,
      tabId: tab.id,
      ...params,
    });

  function renderEntry({ section, item }: ListEntry, index: number): ReactElement {
    if (!item) {
      return (
        <HeadingRow
          heading={section.heading || tab.name}
          tone={tone}
          isEditing={isEditing}
          onEdit={() => setEditedSection(section)}
          onAddItem={() =>
            openItem({ previousItemId: section.items[section.items.length - 1]?.id })
          }
          onPractice={() =>
            navigation.navigate('OwnChecklistPractice', {
              checklistId: checklist.id,
              itemId: section.id,
            })
          }
        />
      );
    }
    return (
      <ItemRow
        item={item}
        tone={tone}
        endsSection={!entries[index + 1]?.item}
        onPress={() => openItem({ itemId: item.id })}
        trailing={
          isEditing && (
            <MoveButtons
              name={item.action}
              isFirst={item === tab.items[0]}
              isLast={item === tab.items[tab.items.length - 1]}
              onMove={(direction) => void editTabs((tabs) => moveItem(tabs, item.id, direction))}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={({ section, item }) => item?.id ?? `section/${section.id}`}
        renderItem={({ item, index }) => renderEntry(item, index)}
        initialNumToRender={VISIBLE_ENTRY_COUNT}
        windowSize={7}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          showsUncertainOnly ? (
            <EmptyView title="Nothing to check in this tab" pose="celebrate" />
          ) : (
            <EmptyView
              title="No items in this tab yet"
              pose="reading"
              action={{ label: 'Add an item', onPress: () => openItem() }}
            />
          )
        }
        ListFooterComponent={
          entries.length > 0 ? (
            <Button
              label="Add an item"
              icon={Plus}
              variant="ghost"
              className="mt-3"
              onPress={() => openItem()}
            />
          ) : null
        }
      />
      {editedSection && (
        <SectionDialog
          checklist={checklist}
          tabId={tab.id}
          section={editedSection}
          onClose={() => setEditedSection(undefined)}
        />
      )}
    </>
  );
}
