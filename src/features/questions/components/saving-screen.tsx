import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ErrorView, LoadingView } from '@/components/state-views';

interface SavingScreenProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Shown between the last answer and the result. */
export function SavingScreen({ hasFailed, onRetry }: SavingScreenProps): ReactElement {
  return (
    <Screen header={hasFailed ? 'close' : 'none'}>
      {hasFailed ? (
        <ErrorView
          title="Couldn't save your answers"
          message="Free up some storage on this phone, then try again."
          onRetry={onRetry}
        />
      ) : (
        <LoadingView label="Saving" />
      )}
    </Screen>
  );
}
