import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { ResultSaver } from '@/features/aircraft';
import { ChecklistReadView, ChecklistRecallView, type RecallResult } from '@/features/checklists';
import type { ScreenProps } from '@/utils/navigation-types';

import { ChecklistLoader } from '../components/checklist-loader';
import type { StoredChecklist } from '../own-checklists';
import { groupSections, listItems, type Section } from '../rules/own-checklist';

const MODE_OPTIONS = [
  { value: 'read', label: 'Read' },
  { value: 'recall', label: 'Recall' },
] as const;

function SectionPractice({
  checklist,
  section,
}: {
  checklist: StoredChecklist;
  section: Section;
}): ReactElement {
  const [mode, setMode] = useState<'read' | 'recall'>('read');
  const [result, setResult] = useState<RecallResult>();
  const content = { title: section.heading || checklist.title, steps: section.items };
  return (
    <Screen title={content.title}>
      <SegmentedControl label="Mode" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {section.items.some(({ isUncertain }) => isUncertain) && (
        <Notice
          tone="warning"
          message="Some of these items may be misread. Check them before you learn them."
        />
      )}
      {result && (
        <ResultSaver
          key={result.startedAt}
          attempt={{
            ...result,
            kind: 'checklist',
            subjectId: `${checklist.id}/${section.id}`,
            details: { title: `${checklist.title}: ${content.title}`, mode: 'recall' },
          }}
        />
      )}
      {mode === 'read' ? (
        <ChecklistReadView checklist={content} />
      ) : (
        <ChecklistRecallView
          checklist={content}
          distractorSteps={listItems(checklist.tabs).filter(({ response }) => response)}
          onComplete={setResult}
        />
      )}
    </Screen>
  );
}

export function OwnChecklistPracticeScreen({
  route: { params },
}: ScreenProps<'OwnChecklistPractice'>): ReactElement {
  return (
    <ChecklistLoader checklistId={params.checklistId}>
      {(checklist) => {
        const section = checklist.tabs
          .flatMap(({ items }) => groupSections(items))
          .find(({ items }) => items.some(({ id }) => id === params.itemId));
        return section && <SectionPractice checklist={checklist} section={section} />;
      }}
    </ChecklistLoader>
  );
}
