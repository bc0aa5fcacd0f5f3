import { useState, type ReactElement } from 'react';

import { ResultSaver } from '@/features/aircraft';

import { createChecklistAttempt } from '../create-checklist-attempt';
import { ChecklistRecallView, type RecallResult } from './checklist-recall-view';
import type { LoadedProcedure } from './procedure-loader';

export function ProcedureRecall(loaded: LoadedProcedure): ReactElement {
  const [result, setResult] = useState<RecallResult>();
  return (
    <>
      {result && (
        <ResultSaver
          key={result.startedAt}
          attempt={createChecklistAttempt(loaded, result, { mode: 'recall' })}
        />
      )}
      <ChecklistRecallView
        checklist={loaded.procedure}
        distractorSteps={loaded.handbook.procedures.flatMap(({ steps }) => steps)}
        onComplete={setResult}
      />
    </>
  );
}
