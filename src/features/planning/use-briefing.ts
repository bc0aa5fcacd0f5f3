import { useMemo } from 'react';

import { findAirport } from '@/content/airport-search';
import { useAirportIndex } from '@/content/airports';
import { useNavdataIndex } from '@/content/navdata';
import { findAircraft } from '@/features/aircraft';
import { useCurrentMinute, useWindsAloft } from '@/features/weather';

import {
  checkAlternate,
  checkCruisingAltitude,
  checkFuel,
  checkWind,
  type Advisory,
} from './log/advisories';
import { computeNavLog, type NavLog } from './log/nav-log';
import { resolveCruiseFigures } from './performance/cruise-figures';
import { getRouteEnds, type SavedPlan } from './plan';
import {
  useAirportBriefing,
  type AirportBriefing,
  type WeatherStatus,
} from './use-airport-briefing';

/** Everything that is derived from a plan and the weather. */
export interface Briefing {
  plan: SavedPlan;
  aircraftName: string;
  now: Date;
  departureAt: Date;
  /** Undefined when neither the plan nor the handbook has cruise figures. */
  log: NavLog | undefined;
  advisories: Advisory[];
  departure: AirportBriefing;
  destination: AirportBriefing;
  /** The least complete status among the two airports and the winds. */
  status: WeatherStatus;
  windsFetchedAt: Date | undefined;
  hasWindsError: boolean;
  isSample: boolean;
  refresh: () => Promise<unknown>;
}

function useHasApproach(airportIdent: string): boolean | undefined {
  const airports = useAirportIndex().data;
  const approachCounts = useNavdataIndex().data?.approachCounts;
  const faaId = airports && findAirport(airports, airportIdent)?.faaId;
  return approachCounts && faaId ? Boolean(approachCounts[faaId]) : undefined;
}

export function useBriefing(plan: SavedPlan): Briefing {
  const now = useCurrentMinute();
  const departureAt = useMemo(
    () => (plan.departureAt ? new Date(plan.departureAt) : now),
    [plan.departureAt, now],
  );
  const { name: aircraftName = plan.aircraftId, category = 'airplane' } =
    findAircraft(plan.aircraftId) ?? {};
  const windsQuery = useWindsAloft(
    plan.alternate ? [...plan.waypoints, plan.alternate] : plan.waypoints,
    departureAt,
  );
  const winds = windsQuery.data;
  const log = useMemo(() => {
    const figures = resolveCruiseFigures(plan);
    return (
      figures &&
      computeNavLog({ plan, category, figures, departureAt, windLevels: winds?.levels ?? [] })
    );
  }, [category, departureAt, plan, winds]);

  const ends = getRouteEnds(plan);
  const arrivalAt = log?.totals?.arrivalAt;
  const departure = useAirportBriefing(ends.departure, departureAt, now);
  const destination = useAirportBriefing(ends.destination, arrivalAt, now);
  const hasApproach = useHasApproach(ends.destination.ident);
  const needsAlternateCheck = plan.rules === 'IFR' && arrivalAt && destination.status !== 'loading';
  const advisories = [
    log && checkWind(log),
    log && checkFuel(log),
    log && checkCruisingAltitude(plan, log.legs),
    needsAlternateCheck
      ? checkAlternate({
          plan,
          category,
          arrivalAt,
          now,
          hasApproach,
          taf: destination.station?.taf,
        })
      : undefined,
  ].filter((advisory) => advisory !== undefined);

  const statuses: WeatherStatus[] = [
    departure.status,
    destination.status,
    windsQuery.isPending ? 'loading' : 'ready',
  ];
  const windsFetchedAt = winds?.levels[0]?.fetchedAt;
  return {
    plan,
    aircraftName,
    now,
    departureAt,
    log,
    advisories,
    departure,
    destination,
    status: statuses.find((status) => status !== 'ready') ?? 'ready',
    windsFetchedAt: windsFetchedAt ? new Date(windsFetchedAt) : undefined,
    hasWindsError: windsQuery.isError,
    isSample: departure.isSample || (winds?.isSample ?? false),
    refresh: () => Promise.all([windsQuery.refetch(), departure.refresh(), destination.refresh()]),
  };
}
