import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { formatDecimal } from '@/aviation';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { describeAge } from '@/features/weather';

import type { Briefing } from '../use-briefing';
import { FuelCard } from './fuel-card';
import { LegCard } from './leg-card';
import { listAllLegs, type Leg, type NavLog } from './nav-log';
import { WindSheet } from './wind-sheet';

function describeWinds(
  { status, windsFetchedAt, hasWindsError, now }: Briefing,
  legs: Leg[],
): string {
  if (legs.every(({ windSource }) => windSource === 'typed'))
    return 'Tap a leg to change its wind.';
  if (legs.every(({ windSource }) => windSource !== 'none') && windsFetchedAt)
    return `Winds aloft received ${describeAge(windsFetchedAt, now)}. Tap a leg to type your own.`;
  if (status === 'loading') return 'Loading winds aloft…';
  if (status === 'offline') return 'Winds aloft need a connection. Tap a leg to type a wind.';
  if (hasWindsError)
    return 'Winds aloft did not load. Pull down to retry, or tap a leg to type a wind.';
  return 'No winds aloft for this time and place. Tap a leg to type a wind.';
}

export function NavLogSection({
  briefing,
  log,
}: {
  briefing: Briefing;
  log: NavLog;
}): ReactElement {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState({ legIndex: 0, isOpen: false });
  const { plan } = briefing;
  const legs = listAllLegs(log);
  const selectedLeg = legs[sheet.legIndex];
  return (
    <>
      <SectionLabel
        title={`Nav log · ${formatDecimal(plan.altitudeFt)} ft · ${plan.rules}`}
        action={{ label: 'Work it by hand', onPress: () => navigation.navigate('HandLog') }}
      />
      {legs.map((leg, legIndex) => (
        <LegCard
          key={legIndex}
          leg={leg}
          isAlternate={leg === log.alternateLeg}
          onPress={() => setSheet({ legIndex, isOpen: true })}
        />
      ))}
      <Text
        variant="caption"
        tone="muted"
      >{`${log.figures.trueAirspeedKt} KTAS at ${log.figures.fuelFlowGph} GPH. ${describeWinds(briefing, legs)}`}</Text>
      {log.totals && (
        <>
          <SectionLabel title="Fuel" />
          <FuelCard plan={plan} totals={log.totals} usableFuelGal={log.figures.usableFuelGal} />
        </>
      )}
      {selectedLeg && (
        <WindSheet
          plan={plan}
          legs={legs}
          leg={selectedLeg}
          visible={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
