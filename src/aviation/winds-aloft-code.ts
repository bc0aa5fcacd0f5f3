import type { Wind } from './wind';

/** Above this altitude every temperature is negative, so the sign is omitted. */
const UNSIGNED_TEMPERATURE_ALTITUDE_FT = 24_000;
const LIGHT_AND_VARIABLE_CODE = 99;
/** Added to the direction code when the speed is 100 kt or more. */
const HIGH_SPEED_OFFSET = 50;

export interface WindsAloftGroup {
  /** True direction. Undefined for light and variable. */
  wind?: Wind;
  temperatureC?: number;
}

/** Decodes a DDffTT group (FAA-H-8083-28B, table 27-1). Undefined for a malformed group. */
export function decodeWindsAloftGroup(
  group: string,
  altitudeFt: number,
): WindsAloftGroup | undefined {
  const [, directionText, speedText, temperatureText] =
    /^(\d\d)(\d\d)([+-]?\d\d)?$/.exec(group) ?? [];
  if (!directionText) return undefined;
  const temperatureC =
    temperatureText === undefined
      ? undefined
      : altitudeFt > UNSIGNED_TEMPERATURE_ALTITUDE_FT
        ? -Math.abs(Number(temperatureText))
        : Number(temperatureText);
  const directionCode = Number(directionText);
  if (directionCode === LIGHT_AND_VARIABLE_CODE) return { temperatureC };
  const isHighSpeed = directionCode > HIGH_SPEED_OFFSET;
  const windDirectionDeg = (directionCode - (isHighSpeed ? HIGH_SPEED_OFFSET : 0)) * 10;
  if (windDirectionDeg > 360) return undefined;
  const windSpeedKt = Number(speedText) + (isHighSpeed ? 100 : 0);
  return { wind: { windDirectionDeg, windSpeedKt }, temperatureC };
}
