import { StackActions, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Dialog } from '@/components/dialog';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { showSaveError } from '@/components/show-save-error';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useRecordWriter } from '@/sync';
import { createId } from '@/utils/create-id';
import { formatCount } from '@/utils/format';
import type { ScreenProps } from '@/utils/navigation-types';

import { ChecklistLoader } from '../components/checklist-loader';
import { MoveButtons } from '../components/move-buttons';
import { TabDialog, TitleDialog } from '../components/name-dialogs';
import { ownChecklists, type StoredChecklist, useChecklistEditor } from '../own-checklists';
import { moveTab, removeTab, restoreTab } from '../rules/edits';
import { MAX_TAB_COUNT } from '../rules/limits';
import { type Tab, TONE_BY_CATEGORY } from '../rules/own-checklist';

function TabsEditor({ checklist }: { checklist: StoredChecklist }): ReactElement {
  const navigation = useNavigation();
  const writer = useRecordWriter(ownChecklists);
  const { editTabs } = useChecklistEditor(checklist.id);
  const [editedTab, setEditedTab] = useState<Tab>();
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const { tabs } = checklist;

  async function deleteTab(tab: Tab, index: number): Promise<void> {
    if (await editTabs((latestTabs) => removeTab(latestTabs, tab.id)))
      showToast({
        message: `${tab.name} deleted`,
        onUndo: () => void editTabs((latestTabs) => restoreTab(latestTabs, tab, index)),
      });
  }

  function deleteChecklist(): void {
    setDialog(undefined);
    navigation.dispatch(StackActions.popToTop());
    writer.remove(checklist.id).catch(showSaveError);
  }

  return (
    <Screen title="Name and tabs">
      <ListRow
        icon="clipboard"
        tone="teal"
        title={checklist.title}
        subtitle="Rename"
        trailing={<Icon icon={Pencil} />}
        onPress={() => setDialog('rename')}
      />
      <SectionLabel title="Tabs" />
      {tabs.map((tab, index) => (
        <Card
          key={tab.id}
          tone={TONE_BY_CATEGORY[tab.category]}
          padding="none"
          className="flex-row items-center py-2 pl-3"
        >
          <View className="flex-1">
            <Text variant="strong">{tab.name}</Text>
            <Text variant="caption" tone="muted">
              {formatCount(tab.items.length, 'item')}
            </Text>
          </View>
          <MoveButtons
            name={tab.name}
            isFirst={index === 0}
            isLast={index === tabs.length - 1}
            onMove={(direction) =>
              void editTabs((latestTabs) => moveTab(latestTabs, tab.id, direction))
            }
          />
          <IconButton
            icon={Pencil}
            label={`Rename ${tab.name}`}
            onPress={() => setEditedTab(tab)}
          />
          <IconButton
            icon={Trash}
            label={`Delete ${tab.name}`}
            tone="danger"
            disabled={tabs.length === 1}
            onPress={() => void deleteTab(tab, index)}
          />
        </Card>
      ))}
      <Button
        label="Add a tab"
        icon={Plus}
        variant="outline"
        disabled={tabs.length >= MAX_TAB_COUNT}
        onPress={() => setEditedTab({ id: createId(), name: '', category: 'normal', items: [] })}
      />
      <Button
        label="Delete checklist"
        variant="ghost"
        tone="danger"
        onPress={() => setDialog('delete')}
      />
      {editedTab && (
        <TabDialog checklist={checklist} tab={editedTab} onClose={() => setEditedTab(undefined)} />
      )}
      {dialog === 'rename' && (
        <TitleDialog checklist={checklist} onClose={() => setDialog(undefined)} />
      )}
      <Dialog
        visible={dialog === 'delete'}
        title="Delete this checklist?"
        message="It and its original pages are removed from all your devices."
        confirmLabel="Delete"
        tone="danger"
        onConfirm={deleteChecklist}
        onCancel={() => setDialog(undefined)}
      />
    </Screen>
  );
}

export function OwnChecklistTabsScreen({ route }: ScreenProps<'OwnChecklistTabs'>): ReactElement {
  return (
    <ChecklistLoader checklistId={route.params.checklistId}>
      {(checklist) => <TabsEditor checklist={checklist} />}
    </ChecklistLoader>
  );
}
