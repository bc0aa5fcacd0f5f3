import type { ReactElement } from 'react';

import { Text } from '@/components/text';
import { useNavdataIndex } from '@/content/navdata';

export function DataSourceNote(): ReactElement {
  const { data: navdata } = useNavdataIndex();
  return (
    <Text variant="small" tone="muted" className="px-2 text-center">
      {navdata
        ? `FAA CIFP cycle ${navdata.cycle}, effective ${navdata.effectiveDate}. It may be out of date, comes with no warranty and has no minimums. Fly from the current plate.`
        : 'This copy of the app has no FAA procedure data, so every approach is an unpublished one for practice.'}
    </Text>
  );
}
