import type { FlightPlan } from '../plan';
import type { Totals } from './nav-log';

interface FuelLine {
  label: string;
  fuelGal: number;
  tone: 'primary' | 'violet' | 'warning';
}

/** The parts of the required fuel, for the screen and the PDF. */
export function listFuelLines({ rules, alternate }: FlightPlan, totals: Totals): FuelLine[] {
  const reserveKind = rules === 'IFR' ? 'IFR' : `${totals.isNight ? 'night' : 'day'} VFR`;
  const alternateLines: FuelLine[] = alternate
    ? [{ label: `To ${alternate.ident}`, fuelGal: totals.alternateFuelGal, tone: 'violet' }]
    : [];
  return [
    { label: 'Trip', fuelGal: totals.tripFuelGal, tone: 'primary' },
    ...alternateLines,
    {
      label: `Reserve, ${totals.reserveMin} min ${reserveKind}`,
      fuelGal: totals.reserveFuelGal,
      tone: 'warning',
    },
  ];
}
