import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDecimal, formatFeet } from '@/aviation';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { NumberField } from '@/components/number-field';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import type { HoverTable } from '@/content/performance-schema';
import { WorkingCard } from '@/features/e6b';

import type { AirportBriefing } from '../use-airport-briefing';
import { AircraftIllustration } from './aircraft-illustration';
import { lookUpHoverCeiling } from './table-lookup';
import { useBoundedInput } from './use-bounded-input';
import { useAirportAtmosphere } from './use-airport-atmosphere';

function CeilingRow({
  title,
  ceilingFt,
  pressureAltitudeFt,
}: {
  title: string;
  ceilingFt: number | undefined;
  pressureAltitudeFt: number;
}): ReactElement {
  const tone =
    ceilingFt === undefined ? 'neutral' : ceilingFt >= pressureAltitudeFt ? 'success' : 'danger';
  const marginFt = (ceilingFt ?? 0) - pressureAltitudeFt;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text variant="caption" weight="extrabold" className="flex-1">
          {title}
        </Text>
        <Pill label={ceilingFt === undefined ? 'No figure' : formatFeet(ceilingFt)} tone={tone} />
      </View>
      {ceilingFt !== undefined && (
        <>
          <ProgressBar
            label={title}
            value={Math.min(1, Math.max(0, pressureAltitudeFt / ceilingFt))}
            tone={tone}
          />
          <Text
            variant="small"
            tone="muted"
          >{`The airport is ${formatDecimal(Math.abs(marginFt))} ft ${marginFt < 0 ? 'above' : 'below'} this ceiling.`}</Text>
        </>
      )}
    </View>
  );
}

export function HoverPerformance({
  aircraftId,
  tables,
  briefing,
  now,
}: {
  aircraftId: string;
  tables: HoverTable[];
  briefing: AirportBriefing;
  now: Date;
}): ReactElement {
  const { air, fields, sourceText } = useAirportAtmosphere(briefing, now);
  const customCeiling = useBoundedInput(undefined, 1, 20_000);
  const ceilings = tables.map((table) => ({
    title: table.title,
    lookup: air && lookUpHoverCeiling(table, air.temperatureC),
  }));
  const steps = ceilings.flatMap(
    ({ title, lookup }) =>
      lookup?.steps.map((step) => ({ ...step, formula: `${title}. ${step.formula}` })) ?? [],
  );
  return (
    <>
      <View className="flex-row gap-3">{fields}</View>
      {air && (
        <Card className="gap-3">
          <AircraftIllustration aircraftId={aircraftId} />
          <Text variant="strong">{`Hover at ${formatDecimal(air.pressureAltitudeFt)} ft pressure altitude`}</Text>
          {ceilings.map(({ title, lookup }) => (
            <CeilingRow
              key={title}
              title={title}
              ceilingFt={lookup?.value}
              pressureAltitudeFt={air.pressureAltitudeFt}
            />
          ))}
          {customCeiling.value !== undefined && (
            <CeilingRow
              title="Your handbook"
              ceilingFt={customCeiling.value}
              pressureAltitudeFt={air.pressureAltitudeFt}
            />
          )}
          {steps.length === 0 && (
            <Notice message="Runup has no hover ceiling for this. Enter your own handbook’s below." />
          )}
        </Card>
      )}
      <View className="flex-row">
        <NumberField
          label="Your handbook’s hover ceiling"
          suffix="ft"
          integer
          {...customCeiling.fieldProps}
        />
      </View>
      {steps.length > 0 && <WorkingCard steps={steps} />}
      <Text
        variant="caption"
        tone="muted"
      >{`Ceilings are pressure altitudes in no wind, read from charts to about 200 ft. ${sourceText}`}</Text>
    </>
  );
}
