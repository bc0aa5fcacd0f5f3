import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { LoadingView } from '@/components/state-views';

import { type Logbook, useLogbook } from '../use-logbook';

interface LogbookGateProps {
  title: string;
  children(logbook: Logbook): ReactElement;
}

/** Shows a loading screen until the logbook's records are in memory. */
export function LogbookGate({ title, children }: LogbookGateProps): ReactElement {
  const logbook = useLogbook();
  if (logbook) return children(logbook);
  return (
    <Screen title={title}>
      <LoadingView />
    </Screen>
  );
}
