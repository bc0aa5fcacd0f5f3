import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView, LoadingView } from '@/components/state-views';
import { useRecord } from '@/sync';

import { ownChecklists, type StoredChecklist } from '../own-checklists';

interface ChecklistLoaderProps {
  checklistId: string;
  /** Returns `undefined` when the part of the checklist that it shows no longer exists. */
  children: (checklist: StoredChecklist) => ReactElement | undefined;
}

export function ChecklistLoader({ checklistId, children }: ChecklistLoaderProps): ReactElement {
  const checklist = useRecord(ownChecklists, checklistId);
  return (
    (checklist && children(checklist)) ?? (
      <Screen title="Checklist">
        {checklist === undefined ? (
          <LoadingView />
        ) : (
          <EmptyView
            title="This is no longer here"
            message="It was deleted, perhaps on another device."
            pose="thinking"
          />
        )}
      </Screen>
    )
  );
}
