import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { DeferredContent } from '@/components/deferred-content';
import { DiscardChangesGuard } from '@/components/discard-changes-guard';
import { useAppForm } from '@/components/form/use-app-form';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { createId } from '@/utils/create-id';
import type { ScreenProps } from '@/utils/navigation-types';

import { ChecklistLoader } from '../components/checklist-loader';
import { OriginalPage } from '../components/original-page';
import { type StoredChecklist, useChecklistEditor } from '../own-checklists';
import { findItem, putItem, removeItem, restoreItem } from '../rules/edits';
import { getItemChanges, getItemFormValues } from '../rules/item-form';
import { itemFormSchema } from '../rules/limits';
import type { Item, Tab } from '../rules/own-checklist';

interface ItemFormProps {
  checklist: StoredChecklist;
  tab: Tab;
  params: ScreenProps<'OwnChecklistItem'>['route']['params'];
}

/** A new item, in the section of the item before it. */
function createItem(
  { items }: Tab,
  { action = '', previousItemId }: ItemFormProps['params'],
): Item {
  const previousItem = items.find(({ id }) => id === previousItemId) ?? items.at(-1);
  return { id: createId(), action, response: '', section: previousItem?.section };
}

function ItemForm({ checklist, tab, params }: ItemFormProps): ReactElement {
  const navigation = useNavigation();
  const { editTabs } = useChecklistEditor(checklist.id);
  const savedRef = useRef(false);
  // A snapshot, so that a sync or this screen's own deletion does not reset the form.
  const [item] = useState(() => tab.items.find(({ id }) => id === params.itemId));
  const [initialItem] = useState(() => item ?? createItem(tab, params));

  async function saveAndClose(edit: (tabs: readonly Tab[]) => Tab[]): Promise<boolean> {
    savedRef.current = await editTabs(edit);
    if (savedRef.current) navigation.goBack();
    return savedRef.current;
  }

  async function deleteItem(itemId: string): Promise<void> {
    if (await saveAndClose((tabs) => removeItem(tabs, itemId)))
      showToast({
        message: 'Item deleted',
        onUndo: () => void editTabs((tabs) => restoreItem(tabs, tab, itemId)),
      });
  }

  const form = useAppForm({
    defaultValues: getItemFormValues(initialItem),
    validators: { onChange: itemFormSchema },
    async onSubmit({ value }) {
      const changes = getItemChanges(initialItem, itemFormSchema.parse(value));
      await saveAndClose((tabs) => {
        const latestItem = findItem(tabs, initialItem.id) ?? initialItem;
        return putItem(tabs, tab.id, { ...latestItem, ...changes }, params.previousItemId);
      });
    },
  });

  return (
    <Screen
      title={item ? 'Edit item' : 'New item'}
      header="close"
      headerRight={
        item && (
          <IconButton
            icon={Trash}
            label="Delete item"
            tone="danger"
            onPress={() => void deleteItem(item.id)}
          />
        )
      }
      footer={
        <form.AppForm>
          <form.SubmitButton label={item?.isUncertain ? 'Confirm and save' : 'Save'} />
        </form.AppForm>
      }
    >
      {item?.isUncertain && (
        <Notice tone="warning" message="We may have misread this. Compare it with the original." />
      )}
      <form.AppField name="action">
        {(field) => (
          <field.TextField
            label="Action"
            placeholder="What to check, such as Mixture"
            multiline
            autoFocus={!item}
          />
        )}
      </form.AppField>
      <form.AppField name="response">
        {(field) => (
          <field.TextField
            label="Response"
            placeholder="Its setting, such as RICH"
            multiline
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      {item?.pageNumber !== undefined && (
        <View className="h-72">
          <OriginalPage checklist={checklist} initialPageNumber={item.pageNumber} />
        </View>
      )}
      <form.AppField name="section">
        {(field) => <field.TextField label="Section" hint="A new heading starts a new section." />}
      </form.AppField>
      <DeferredContent>
        <form.AppField name="condition">
          {(field) => (
            <field.TextField label="Condition" hint="Optional, such as “If the engine starts”." />
          )}
        </form.AppField>
        <form.AppField name="detail">
          {(field) => <field.TextField label="Note" multiline />}
        </form.AppField>
      </DeferredContent>
      <form.Subscribe selector={({ isDefaultValue }) => !isDefaultValue}>
        {(hasChanges) => <DiscardChangesGuard hasChanges={hasChanges} savedRef={savedRef} />}
      </form.Subscribe>
    </Screen>
  );
}

export function OwnChecklistItemScreen({
  route: { params },
}: ScreenProps<'OwnChecklistItem'>): ReactElement {
  return (
    <ChecklistLoader checklistId={params.checklistId}>
      {(checklist) => {
        const tab = checklist.tabs.find(({ id }) => id === params.tabId);
        return tab && <ItemForm checklist={checklist} tab={tab} params={params} />;
      }}
    </ChecklistLoader>
  );
}
