import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';

export function ConditionLabel({ condition }: { condition: string }): ReactElement {
  return <Notice tone="violet" icon={CornerDownRight} message={condition} />;
}
