import type { ReactElement } from 'react';

import { IdleContent } from '@/components/idle-content';

/** Loads the local data of the screens that More leads to, so that they open without a spinner. */
export function Preloaders(): ReactElement {
  return (
    <IdleContent>
      <></>
    </IdleContent>
  );
}
