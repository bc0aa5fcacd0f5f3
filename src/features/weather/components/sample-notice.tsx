import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';

export function SampleNotice(): ReactElement {
  return <Notice tone="violet" message="Sample weather, made up for testing" />;
}
