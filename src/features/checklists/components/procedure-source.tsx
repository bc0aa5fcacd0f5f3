import type { ReactElement } from 'react';

import { SourceCard } from '@/features/aircraft';

import type { LoadedProcedure } from './procedure-loader';

export function ProcedureSource({
  handbook,
  procedure,
}: Omit<LoadedProcedure, 'aircraft'>): ReactElement | null {
  const source = handbook.sources[procedure.source.key];
  if (!source) return null;
  return (
    <SourceCard
      grade={source.grade}
      title={`${source.title}; ${procedure.source.locator ?? 'page not given'}`}
      notes={[handbook.memoryItemNote, handbook.limitations]}
    />
  );
}
