import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';

export function UnpublishedNotice(): ReactElement {
  return (
    <Notice
      tone="streak"
      title="Unpublished"
      message="Made up for practice on a real runway. It ignores terrain and obstacles."
    />
  );
}
