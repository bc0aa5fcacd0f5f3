import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Mascot } from '@/components/mascot';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { StatTile } from '@/components/stat-tile';
import { ErrorView, LoadingView, OfflineView } from '@/components/state-views';
import { Text } from '@/components/text';
import { useAccount, useRecord } from '@/sync';
import { formatInteger } from '@/utils/format';
import type { ScreenProps } from '@/utils/navigation-types';

import { JobSteps } from '../components/job-steps';
import { ownChecklists } from '../own-checklists';
import { useDeleteJob, useRetryJob, useUploadJob } from '../queries';
import { countUncertainItems, listItems } from '../rules/own-checklist';

const TITLE = 'Upload';
const WAITING_MESSAGE = 'You can leave. It will be in the Checklists tab when it’s done.';

const PRESENTATION_BY_STATE = {
  queued: { pose: 'thinking', title: 'Waiting its turn', message: WAITING_MESSAGE },
  processing: { pose: 'reading', title: 'Reading your checklist', message: WAITING_MESSAGE },
  ready: {
    pose: 'celebrate',
    title: 'Your checklist is ready',
    message: 'Compare every line with the original before you fly with it.',
  },
  failed: { pose: 'sad', title: 'We couldn’t read it', message: undefined },
} as const;

export function UploadJobScreen({
  navigation,
  route: {
    params: { jobId },
  },
}: ScreenProps<'UploadJob'>): ReactElement {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const { data: job, error, refetch } = useUploadJob(jobId);
  const checklist = useRecord(ownChecklists, jobId);
  const retry = useRetryJob();
  const deletion = useDeleteJob();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isReady = job?.state === 'ready';

  // The checklist arrives as a synced record, and the websocket that announces it may be down.
  useEffect(() => {
    if (isReady) void sync.run();
  }, [isReady, sync]);

  if (!job) {
    const fallback = error ? (
      <ErrorView
        title="Could not check this upload"
        message={getErrorMessage(error)}
        onRetry={() => void refetch()}
      />
    ) : (
      <LoadingView />
    );
    return <Screen title={TITLE}>{isOnline ? fallback : <OfflineView />}</Screen>;
  }

  const { pose, title, message } = PRESENTATION_BY_STATE[job.state];
  const requestError = retry.error ?? deletion.error ?? error;
  const deleteJob = (onSuccess: () => void): void => deletion.mutate(jobId, { onSuccess });
  const footer = (
    <>
      {!isOnline && !checklist && (
        <Notice tone="warning" message="Needs connection to show progress." />
      )}
      {isOnline && requestError && <Notice tone="danger" message={getErrorMessage(requestError)} />}
      {isReady && (
        <Button
          label="Open checklist"
          loading={!checklist}
          onPress={() => navigation.replace('OwnChecklist', { checklistId: jobId })}
        />
      )}
      {job.state === 'failed' && (
        <>
          <Button label="Retry" loading={retry.isPending} onPress={() => retry.mutate(jobId)} />
          <Button
            label="Choose another file"
            variant="outline"
            onPress={() => deleteJob(() => navigation.replace('UploadChecklist'))}
          />
        </>
      )}
      {!isReady && (
        <Button
          label="Discard upload"
          variant="ghost"
          tone="danger"
          size="small"
          loading={deletion.isPending}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      )}
    </>
  );

  return (
    <Screen title={TITLE} footer={footer} contentClassName="justify-center">
      <View aria-live="polite" className="items-center gap-2 pb-2">
        <Mascot pose={pose} size={170} halo />
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="caption" weight="bold" className="text-center">
          {job.fileName}
        </Text>
        <Text tone="muted" className="text-center">
          {message ?? job.error}
        </Text>
      </View>
      {job.state !== 'failed' && <JobSteps state={job.state} />}
      {job.checklist && (
        <View className="flex-row gap-2">
          <StatTile
            label="Tabs"
            value={formatInteger(job.checklist.tabs.length)}
            icon="card-index-dividers"
          />
          <StatTile
            label="Items"
            value={formatInteger(listItems(job.checklist.tabs).length)}
            icon="clipboard"
          />
          <StatTile
            label="To check"
            value={formatInteger(countUncertainItems(job.checklist.tabs))}
            icon="magnifying-glass-tilted-left"
          />
        </View>
      )}
      <Dialog
        visible={isConfirmingDiscard}
        title="Discard this upload?"
        message="Its pages are removed from our server."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        tone="danger"
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          deleteJob(navigation.goBack);
        }}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
