import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { Text } from '@/components/text';

import { ChecklistReadView } from './checklist-read-view';
import type { LoadedProcedure } from './procedure-loader';

export function ProcedureCard({ procedure }: Pick<LoadedProcedure, 'procedure'>): ReactElement {
  return (
    <>
      {procedure.cue ? (
        <Notice
          tone="danger"
          title={procedure.kind === 'light' ? 'What it means' : 'What you notice'}
          message={procedure.cue}
        />
      ) : null}
      {procedure.steps.length > 0 ? (
        <ChecklistReadView checklist={procedure} />
      ) : (
        <Text tone="muted">The manual gives no steps for this light.</Text>
      )}
      {procedure.notes?.map((note) => (
        <Notice key={note} message={note} />
      ))}
    </>
  );
}
