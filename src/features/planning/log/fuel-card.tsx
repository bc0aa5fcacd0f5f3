import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDecimal } from '@/aviation';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { fillClasses } from '@/theme/tone-classes';

import type { FlightPlan } from '../plan';
import { listFuelLines } from './fuel-lines';
import type { Totals } from './nav-log';

export function FuelCard({
  plan,
  totals,
  usableFuelGal,
}: {
  plan: FlightPlan;
  totals: Totals;
  usableFuelGal: number;
}): ReactElement {
  const lines = listFuelLines(plan, totals);
  const fuelMarginGal = usableFuelGal - totals.requiredFuelGal;
  const barFuelGal = Math.max(usableFuelGal, totals.requiredFuelGal);
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text
          variant="strong"
          className="flex-1"
        >{`${formatDecimal(totals.requiredFuelGal, 1)} of ${formatDecimal(usableFuelGal, 1)} gal usable`}</Text>
        <Pill
          label={`${formatDecimal(Math.abs(fuelMarginGal), 1)} ${fuelMarginGal < 0 ? 'short' : 'spare'}`}
          tone={fuelMarginGal < 0 ? 'danger' : 'success'}
        />
      </View>
      <View aria-hidden className="h-4 flex-row overflow-hidden rounded-full bg-track">
        {lines.map(({ label, fuelGal, tone }) => (
          <View
            key={label}
            className={fillClasses[tone]}
            style={{ width: `${(100 * fuelGal) / barFuelGal}%` }}
          />
        ))}
      </View>
      {lines.map(({ label, fuelGal, tone }) => (
        <View key={label} accessible className="flex-row items-center gap-2">
          <View className={cx('h-3 w-3 rounded-full', fillClasses[tone])} />
          <Text variant="caption" weight="bold" className="flex-1">
            {label}
          </Text>
          <Text
            variant="caption"
            weight="extrabold"
            tabular
          >{`${formatDecimal(fuelGal, 1)} gal`}</Text>
        </View>
      ))}
      <Text variant="small" tone="muted">
        Cruise only. Add fuel for start, taxi and climb.
      </Text>
    </Card>
  );
}
