import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';

/** For a form, which stays open so that the save can be repeated. */
export function SaveErrorNotice(): ReactElement {
  return (
    <Notice
      tone="danger"
      message="Could not save to this phone. Free up some storage and try again."
    />
  );
}
