import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { ColorIcon } from '@/components/color-icon';
import { DeferredContent, useDeferredItems } from '@/components/deferred-content';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

import { TIER_TABLE, type TierRow } from '../tier-table';

const ROWS: TierRow[] = Object.values(TIER_TABLE);
const VISIBLE_ROW_COUNT = 5;
const CELL_CLASSES = 'w-[76px] items-center justify-center px-1 py-2';

function ComparisonRow({ row, isFeatured }: { row: TierRow; isFeatured: boolean }): ReactElement {
  const { icon, label, free, pro } = row;
  return (
    <View
      accessible
      aria-label={`${label}. Free: ${free ?? 'not included'}. Pro: ${pro ?? 'included'}.`}
      className={cx('min-h-12 flex-row border-t border-border', isFeatured && 'bg-warning-tint')}
    >
      <View className="flex-1 flex-row items-center gap-2 py-2 pl-3">
        <View className="h-6 w-6">
          <DeferredContent>
            <ColorIcon name={icon} size={24} />
          </DeferredContent>
        </View>
        <Text variant="caption" weight="bold" className="flex-1">
          {label}
        </Text>
      </View>
      <View className={CELL_CLASSES}>
        {free ? (
          <Text variant="small" weight="bold" tone="muted" className="text-center">
            {free}
          </Text>
        ) : (
          <Icon icon={Minus} size={18} />
        )}
      </View>
      <View className={cx(CELL_CLASSES, 'bg-violet-tint')}>
        {pro ? (
          <Text variant="small" weight="black" tone="violet" className="text-center">
            {pro}
          </Text>
        ) : (
          <Icon icon={Check} size={20} tone="violet" />
        )}
      </View>
    </View>
  );
}

/** Free beside Pro, with `featuredRow` first. */
export const TierComparison = memo(function TierComparison({
  featuredRow,
}: {
  featuredRow?: TierRow;
}): ReactElement {
  const rows = featuredRow ? [featuredRow, ...ROWS.filter((row) => row !== featuredRow)] : ROWS;
  const renderedRows = useDeferredItems(rows, VISIBLE_ROW_COUNT);
  return (
    <Card padding="none" className="overflow-hidden">
      <View aria-hidden className="min-h-10 flex-row items-stretch">
        <View className="flex-1 justify-center pl-3">
          <Text variant="label" tone="muted">
            What you get
          </Text>
        </View>
        <View className={CELL_CLASSES}>
          <Text variant="label" tone="muted">
            Free
          </Text>
        </View>
        <View className={cx(CELL_CLASSES, 'bg-violet')}>
          <Text variant="label" onFill="violet">
            Pro
          </Text>
        </View>
      </View>
      {renderedRows.map((row) => (
        <ComparisonRow key={row.label} row={row} isFeatured={row === featuredRow} />
      ))}
      <DeferredContent>
        <View className="border-t border-border p-3">
          <Text variant="small" tone="muted">
            Always free: the daily path, drills, timed tests, flight planning, E6B, logbook,
            Library, homework and every instructor tool.
          </Text>
        </View>
      </DeferredContent>
    </Card>
  );
});
