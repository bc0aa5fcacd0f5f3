import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { formatCount } from '@/utils/format';
import type { ScreenProps } from '@/utils/navigation-types';

import { ChecklistLoader } from '../components/checklist-loader';
import { ItemList } from '../components/item-list';
import { OriginalPage } from '../components/original-page';
import { TabStrip } from '../components/tab-strip';
import type { StoredChecklist } from '../own-checklists';
import { countUncertainItems, listItems, type Tab } from '../rules/own-checklist';
import { useExportChecklist } from '../use-export-checklist';

function TabbedChecklist({
  checklist,
  firstTab,
}: {
  checklist: StoredChecklist;
  firstTab: Tab;
}): ReactElement {
  const navigation = useNavigation();
  const exportPdf = useExportChecklist();
  const [tabId, setTabId] = useState(firstTab.id);
  const [mode, setMode] = useState<'view' | 'edit' | 'review'>('view');
  const [showsOriginal, setShowsOriginal] = useState(false);
  const { id: checklistId, title, tabs, pageCount, otherLines = [] } = checklist;
  const tab = tabs.find(({ id }) => id === tabId) ?? firstTab;
  const uncertainCount = countUncertainItems(tabs);
  const isEditing = mode === 'edit';
  const isReviewing = mode === 'review' && uncertainCount > 0;

  const listHeader = isEditing ? (
    <ListRow
      icon="card-index-dividers"
      tone="violet"
      title="Name and tabs"
      subtitle="Rename, add, reorder or delete"
      onPress={() => navigation.navigate('OwnChecklistTabs', { checklistId })}
    />
  ) : (
    <View className="gap-2">
      {uncertainCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(uncertainCount, 'item')} may be misread`}
          action={{
            label: isReviewing ? 'Show all' : 'Review',
            onPress: () => setMode(isReviewing ? 'view' : 'review'),
          }}
        />
      )}
      {otherLines.length > 0 && !showsOriginal && (
        <Notice
          message={`${formatCount(otherLines.length, 'line')} of the original left out`}
          action={{
            label: 'View',
            onPress: () => navigation.navigate('OwnChecklistOtherText', { checklistId }),
          }}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={title}
      scroll={false}
      padded={false}
      headerRight={
        <IconButton
          icon={isEditing ? Check : Pencil}
          label={isEditing ? 'Done editing' : 'Edit checklist'}
          variant={isEditing ? 'filled' : 'plain'}
          tone="primary"
          onPress={() => setMode(isEditing ? 'view' : 'edit')}
        />
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          {pageCount !== undefined && (
            <Button
              label={showsOriginal ? 'Hide' : 'Original'}
              variant="outline"
              className="grow"
              onPress={() => setShowsOriginal(!showsOriginal)}
            />
          )}
          <Button
            label="Export PDF"
            icon={Share}
            className="grow"
            disabled={listItems(tabs).length === 0}
            loading={exportPdf.isPending}
            onPress={() => exportPdf.mutate(checklist)}
          />
        </View>
      }
    >
      {showsOriginal && (
        <View className="flex-1 px-4 pb-2">
          <OriginalPage
            key={tab.id}
            checklist={checklist}
            initialPageNumber={tab.items[0]?.pageNumber}
          />
        </View>
      )}
      <TabStrip
        tabs={tabs}
        selectedTabId={tab.id}
        showsUncertainCounts={isReviewing}
        onSelect={setTabId}
      />
      <View className="flex-1">
        <ItemList
          key={tab.id}
          checklist={checklist}
          tab={tab}
          isEditing={isEditing}
          showsUncertainOnly={isReviewing}
          header={listHeader}
        />
      </View>
    </Screen>
  );
}

export function OwnChecklistScreen({ route }: ScreenProps<'OwnChecklist'>): ReactElement {
  return (
    <ChecklistLoader checklistId={route.params.checklistId}>
      {(checklist) =>
        checklist.tabs[0] && <TabbedChecklist checklist={checklist} firstTab={checklist.tabs[0]} />
      }
    </ChecklistLoader>
  );
}
