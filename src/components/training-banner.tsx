import type { ReactElement } from 'react';

import { Notice } from './notice';

export function TrainingBanner({ className }: { className?: string }): ReactElement {
  return (
    <Notice tone="warning" message="Training only, not for navigation" className={className} />
  );
}
