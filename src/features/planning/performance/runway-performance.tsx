import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { computeWindComponents, formatFeet, formatRunway } from '@/aviation';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { DeferredContent } from '@/components/deferred-content';
import { Notice } from '@/components/notice';
import { NumberField } from '@/components/number-field';
import { SegmentedControl } from '@/components/segmented-control';
import { Stat } from '@/components/stat';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import type { DistanceTable } from '@/content/performance-schema';
import { WorkingCard } from '@/features/e6b';

import { NO_VALUE } from '../log/leg-cells';
import { findBestRunway, type RunwayDirection } from '../minimums/runway-wind';
import type { AirportBriefing } from '../use-airport-briefing';
import { lookUpRunwayDistance } from './runway-distance';
import { RunwayDrawing } from './runway-drawing';
import { useBoundedInput } from './use-bounded-input';
import { useAirportAtmosphere } from './use-airport-atmosphere';

interface RunwayPerformanceProps {
  isTakeoff: boolean;
  tables: DistanceTable[];
  briefing: AirportBriefing;
  now: Date;
}

function formatDistance(distanceFt: number | undefined): string {
  return distanceFt === undefined ? NO_VALUE : formatFeet(distanceFt);
}

function RunwayMarginNotice({
  runway,
  requiredFt,
}: {
  runway: RunwayDirection | undefined;
  requiredFt: number | undefined;
}): ReactElement | null {
  if (!runway?.lengthFt)
    return <Notice message="No runway length is on record for this airport." />;
  if (requiredFt === undefined) return null;
  const marginFt = runway.lengthFt - requiredFt;
  if (marginFt < 0)
    return (
      <Notice
        tone="danger"
        message={`Runway ${formatRunway(runway.id)} is ${formatDistance(-marginFt)} too short.`}
      />
    );
  return (
    <Notice
      tone="success"
      message={`Runway ${formatRunway(runway.id)} leaves ${formatDistance(marginFt)} to spare.`}
    />
  );
}

export function RunwayPerformance({
  isTakeoff,
  tables,
  briefing,
  now,
}: RunwayPerformanceProps): ReactElement {
  const { runways, weather } = briefing;
  const [tableIndex, setTableIndex] = useState(0);
  const [runwayId, setRunwayId] = useState<string>();
  const [isGrass, setIsGrass] = useState(false);
  const { air, fields, sourceText } = useAirportAtmosphere(briefing, now);
  const { directionDeg = 0, speedKt = 0 } =
    (!weather?.isNearby &&
      weather?.conditions.find(({ wind }) => wind?.directionDeg !== undefined)?.wind) ||
    {};
  const runway =
    runways.find(({ id }) => id === runwayId) ?? findBestRunway(runways, { directionDeg, speedKt });
  const components =
    runway &&
    computeWindComponents({
      courseDeg: runway.trueHeadingDeg,
      windDirectionDeg: directionDeg,
      windSpeedKt: speedKt,
    });
  const headwind = useBoundedInput(Math.round(components?.headwindKt ?? 0) || 0, -30, 40);
  const customGroundRoll = useBoundedInput(undefined, 1, 20_000);
  const customObstacle = useBoundedInput(undefined, 1, 20_000);

  const table = tables[tableIndex];
  const result =
    table && air && headwind.value !== undefined
      ? lookUpRunwayDistance(table, { ...air, headwindKt: headwind.value, isGrass })
      : undefined;
  const needsGroundRoll = !table || (result && result.groundRollFt === undefined);
  const needsObstacle = !table || (result && result.obstacleFt === undefined);
  const groundRollFt = needsGroundRoll ? customGroundRoll.value : result?.groundRollFt;
  const obstacleFt = needsObstacle ? customObstacle.value : result?.obstacleFt;

  return (
    <>
      <Card padding="compact" className="gap-3">
        <RunwayDrawing
          isTakeoff={isTakeoff}
          runwayFt={runway?.lengthFt}
          groundRollFt={groundRollFt}
          obstacleFt={obstacleFt}
        />
        <View className="flex-row flex-wrap gap-2 px-1">
          <Stat
            label="Ground roll"
            value={formatDistance(groundRollFt)}
            tone="primary"
            className="grow"
          />
          <Stat
            label="Over 50 ft"
            value={formatDistance(obstacleFt)}
            tone="magenta"
            className="grow"
          />
          <Stat
            label="Press. alt"
            value={formatDistance(air?.pressureAltitudeFt)}
            className="grow"
          />
        </View>
        <RunwayMarginNotice runway={runway} requiredFt={obstacleFt} />
      </Card>
      <View className="flex-row flex-wrap gap-2">
        {runways.map(({ id }) => (
          <Chip
            key={id}
            label={`Runway ${formatRunway(id)}`}
            selected={id === runway?.id}
            onPress={() => setRunwayId(id)}
          />
        ))}
      </View>
      {tables.length > 1 && (
        <SegmentedControl
          label="Table"
          options={tables.map(({ title }, index) => ({ value: index, label: title }))}
          value={tableIndex}
          onChange={setTableIndex}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {fields}
        {table && (
          <NumberField label="Headwind (tailwind is minus)" suffix="kt" {...headwind.fieldProps} />
        )}
      </View>
      {table && <SwitchRow label="Dry grass" value={isGrass} onChange={setIsGrass} />}
      {result?.notes.map((note) => (
        <Notice key={note} tone="warning" message={note} />
      ))}
      {(needsGroundRoll || needsObstacle) && (
        <>
          <Notice message="Runup has no figure for this. Enter your own handbook’s to compare it with the runway." />
          <View className="flex-row flex-wrap gap-3">
            {needsGroundRoll && (
              <NumberField
                label="Your ground roll"
                suffix="ft"
                integer
                {...customGroundRoll.fieldProps}
              />
            )}
            {needsObstacle && (
              <NumberField
                label="Yours over 50 ft"
                suffix="ft"
                integer
                {...customObstacle.fieldProps}
              />
            )}
          </View>
        </>
      )}
      <DeferredContent>
        {result && result.steps.length > 0 && <WorkingCard steps={result.steps} />}
        <Text
          variant="caption"
          tone="muted"
        >{`${table ? `${table.title}: ${table.conditions}. ` : ''}${sourceText} Displaced thresholds and slope are not counted.`}</Text>
      </DeferredContent>
    </>
  );
}
