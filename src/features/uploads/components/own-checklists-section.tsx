import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { SectionLabel } from '@/components/section-label';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';
import { useRecords } from '@/sync';
import { formatCount } from '@/utils/format';

import { ownChecklists, useStartBlankChecklist } from '../own-checklists';
import { useUnfinishedJobs } from '../queries';
import { countUncertainItems, listItems } from '../rules/own-checklist';

const LABEL_BY_STATE = {
  queued: 'Queued',
  processing: 'Processing',
  ready: 'Ready',
  failed: 'Failed',
};

export function OwnChecklistsSection(): ReactElement {
  const navigation = useNavigation();
  const startBlankChecklist = useStartBlankChecklist();
  const checklists = [...(useRecords(ownChecklists) ?? [])].sort((a, b) =>
    a.title.localeCompare(b.title),
  );
  const jobs = useUnfinishedJobs().data?.filter(
    (job) => !checklists.some(({ id }) => id === job.id),
  );

  return (
    <View className="gap-3">
      <SectionLabel title="Your checklists" />
      {jobs?.map(({ id, fileName, state }) => (
        <ListRow
          key={id}
          icon={state === 'failed' ? 'warning' : 'hourglass-not-done'}
          tone={state === 'failed' ? 'danger' : 'warning'}
          title={fileName || 'Upload'}
          subtitle={LABEL_BY_STATE[state]}
          onPress={() => navigation.navigate('UploadJob', { jobId: id })}
        />
      ))}
      {checklists.map(({ id, title, tabs }) => {
        const uncertainCount = countUncertainItems(tabs);
        return (
          <ListRow
            key={id}
            icon="clipboard"
            tone="teal"
            title={title}
            subtitle={`${formatCount(tabs.length, 'tab')} · ${formatCount(listItems(tabs).length, 'item')}`}
            onPress={() => navigation.navigate('OwnChecklist', { checklistId: id })}
          >
            {uncertainCount > 0 && (
              <Pill
                label={`${uncertainCount} to check`}
                tone="warning"
                className="mt-1 self-start"
              />
            )}
          </ListRow>
        );
      })}
      <TileGrid>
        <Tile
          icon="outbox-tray"
          tone="primary"
          title="Upload a checklist"
          caption="PDF or photos"
          onPress={() => navigation.navigate('UploadChecklist')}
        />
        <Tile
          icon="memo"
          tone="violet"
          title="Start from blank"
          caption="Write your own"
          onPress={startBlankChecklist}
        />
      </TileGrid>
    </View>
  );
}
