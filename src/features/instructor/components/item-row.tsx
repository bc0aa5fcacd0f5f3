import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/list-row';

import type { HomeworkItem } from '../homework-items';
import { ITEM_STYLES } from '../labels';

type ItemRowProps = { item: HomeworkItem } & Pick<
  ComponentProps<typeof ListRow>,
  'trailing' | 'onPress' | 'variant'
>;

export function ItemRow({ item, ...rowProps }: ItemRowProps): ReactElement {
  const { label, icon, tone } = ITEM_STYLES[item.kind];
  return <ListRow icon={icon} tone={tone} title={item.title} subtitle={label} {...rowProps} />;
}
