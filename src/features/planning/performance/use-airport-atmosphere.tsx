import type { ReactElement } from 'react';

import { computePressureAltitudeFt, computeStandardTemperatureC } from '@/aviation';
import { NumberField } from '@/components/number-field';
import { isMetarCurrent } from '@/features/weather';

import type { AirportBriefing } from '../use-airport-briefing';
import { useBoundedInput } from './use-bounded-input';

const STANDARD_ALTIMETER_INHG = 29.92;

interface AirportAtmosphere {
  /** Undefined while an input is invalid. */
  air: { pressureAltitudeFt: number; temperatureC: number } | undefined;
  fields: ReactElement;
  /** Where the starting values come from. */
  sourceText: string;
}

/** Temperature and altimeter inputs that start from the airport's current METAR, else a standard day. */
export function useAirportAtmosphere(
  { airport, station, isSample }: AirportBriefing,
  now: Date,
): AirportAtmosphere {
  const elevationFt = airport.elevationFt ?? 0;
  const metar = station?.metar && isMetarCurrent(station.metar, now) ? station.metar : undefined;
  const temperature = useBoundedInput(
    metar?.temperatureC ?? Math.round(computeStandardTemperatureC(elevationFt)),
    -60,
    60,
  );
  const altimeter = useBoundedInput(
    Number((metar?.altimeterInHg ?? STANDARD_ALTIMETER_INHG).toFixed(2)),
    25,
    33,
  );
  return {
    air:
      temperature.value === undefined || altimeter.value === undefined
        ? undefined
        : {
            temperatureC: temperature.value,
            pressureAltitudeFt: computePressureAltitudeFt({
              elevationFt,
              altimeterInHg: altimeter.value,
            }),
          },
    fields: (
      <>
        <NumberField label="Temperature" suffix="°C" {...temperature.fieldProps} />
        <NumberField label="Altimeter" suffix="inHg" {...altimeter.fieldProps} />
      </>
    ),
    sourceText: metar
      ? `Starts from the ${isSample ? 'sample' : 'current'} ${airport.ident} METAR.`
      : 'No current METAR, so this starts from a standard day.',
  };
}
