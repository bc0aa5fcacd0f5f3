import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import type { ScreenProps } from '@/utils/navigation-types';

import { ChecklistLoader } from '../components/checklist-loader';
import { OriginalPage } from '../components/original-page';
import { type StoredChecklist, useChecklistEditor } from '../own-checklists';
import { listItems } from '../rules/own-checklist';

const VISIBLE_LINE_COUNT = 4;

function OtherLineList({ checklist }: { checklist: StoredChecklist }): ReactElement {
  const navigation = useNavigation();
  const { saveFields } = useChecklistEditor(checklist.id);
  const { id: checklistId, tabs, otherLines = [] } = checklist;

  /** Opens the editor for a new item after the last one of the same page. */
  function addItem(action: string, pageNumber: number): void {
    const previousItemId = listItems(tabs)
      .filter((item) => item.pageNumber === pageNumber)
      .pop()?.id;
    const tab = tabs.find(({ items }) => items.some(({ id }) => id === previousItemId)) ?? tabs[0];
    if (tab)
      navigation.navigate('OwnChecklistItem', {
        checklistId,
        tabId: tab.id,
        previousItemId,
        action,
      });
  }

  async function dismissLines(): Promise<void> {
    if (!(await saveFields({ otherLines: undefined }))) return;
    navigation.goBack();
    showToast({ message: 'Lines dismissed', onUndo: () => void saveFields({ otherLines }) });
  }

  return (
    <Screen
      title="Left out"
      scroll={false}
      footer={
        <Button label="Dismiss these lines" variant="outline" onPress={() => void dismissLines()} />
      }
    >
      <View className="flex-1">
        <OriginalPage checklist={checklist} initialPageNumber={otherLines[0]?.pageNumber} />
      </View>
      <Notice message="These look like titles, headers or footers. Add any that is a step." />
      <View className="flex-1">
        <FlatList
          data={otherLines}
          initialNumToRender={VISIBLE_LINE_COUNT}
          renderItem={({ item: { text, pageNumber } }) => (
            <View className="pb-2">
              <ListRow
                title={text}
                subtitle={`Page ${pageNumber}`}
                trailing={
                  <IconButton
                    icon={Plus}
                    label={`Add ${text}`}
                    variant="tinted"
                    tone="primary"
                    onPress={() => addItem(text, pageNumber)}
                  />
                }
              />
            </View>
          )}
        />
      </View>
    </Screen>
  );
}

export function OwnChecklistOtherTextScreen({
  route,
}: ScreenProps<'OwnChecklistOtherText'>): ReactElement {
  return (
    <ChecklistLoader checklistId={route.params.checklistId}>
      {(checklist) => <OtherLineList checklist={checklist} />}
    </ChecklistLoader>
  );
}
