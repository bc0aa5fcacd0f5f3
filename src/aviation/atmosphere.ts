// The ICAO standard atmosphere (Doc 7488/3). The formulas hold up to the tropopause, at 36,089 ft.
import { convertCelsiusToKelvin, HPA_PER_INHG } from './units';

const SEA_LEVEL_TEMPERATURE_C = 15;
const SEA_LEVEL_TEMPERATURE_K = 288.15;
const SEA_LEVEL_PRESSURE_HPA = 1013.25;
const SEA_LEVEL_SPEED_OF_SOUND_KT = 661.4786;
const LAPSE_RATE_C_PER_FT = 0.0019812;
const PRESSURE_EXPONENT = 5.25588;
const SCALE_HEIGHT_FT = SEA_LEVEL_TEMPERATURE_K / LAPSE_RATE_C_PER_FT;
/** The temperature and dew point of rising air converge at this rate (FAA-H-8083-25C, ch. 12). */
export const CONVERGENCE_RATE_C_PER_1000_FT = 2.5;

interface AirSample {
  pressureAltitudeFt: number;
  temperatureC: number;
}

export function computeStandardTemperatureC(altitudeFt: number): number {
  return SEA_LEVEL_TEMPERATURE_C - LAPSE_RATE_C_PER_FT * altitudeFt;
}

function computePressureRatio(pressureAltitudeFt: number): number {
  return (1 - pressureAltitudeFt / SCALE_HEIGHT_FT) ** PRESSURE_EXPONENT;
}

/** Air density as a fraction of the standard density at sea level. */
export function computeDensityRatio({ pressureAltitudeFt, temperatureC }: AirSample): number {
  const temperatureRatio = convertCelsiusToKelvin(temperatureC) / SEA_LEVEL_TEMPERATURE_K;
  return computePressureRatio(pressureAltitudeFt) / temperatureRatio;
}

export function computePressureAltitudeFt(input: {
  elevationFt: number;
  altimeterInHg: number;
}): number {
  const pressureRatio = (input.altimeterInHg * HPA_PER_INHG) / SEA_LEVEL_PRESSURE_HPA;
  return input.elevationFt + SCALE_HEIGHT_FT * (1 - pressureRatio ** (1 / PRESSURE_EXPONENT));
}

/** For dry air. */
export function computeDensityAltitudeFt(sample: AirSample): number {
  return SCALE_HEIGHT_FT * (1 - computeDensityRatio(sample) ** (1 / (PRESSURE_EXPONENT - 1)));
}

/** Calibrated airspeed corrected for compressibility. Subsonic only. */
export function computeEquivalentAirspeedKt(input: {
  calibratedAirspeedKt: number;
  pressureAltitudeFt: number;
}): number {
  const pressureRatio = computePressureRatio(input.pressureAltitudeFt);
  const speedRatio = input.calibratedAirspeedKt / SEA_LEVEL_SPEED_OF_SOUND_KT;
  const impactPressureRatio = (1 + 0.2 * speedRatio ** 2) ** 3.5 - 1;
  const machNumber = Math.sqrt(5 * ((impactPressureRatio / pressureRatio + 1) ** (2 / 7) - 1));
  return SEA_LEVEL_SPEED_OF_SOUND_KT * machNumber * Math.sqrt(pressureRatio);
}

export function computeTrueAirspeedKt(input: AirSample & { calibratedAirspeedKt: number }): number {
  return computeEquivalentAirspeedKt(input) / Math.sqrt(computeDensityRatio(input));
}

/** Scales the height above the altimeter setting's station by actual over standard temperature. */
export function computeTrueAltitudeFt(
  input: AirSample & { indicatedAltitudeFt: number; stationElevationFt: number },
): number {
  const temperatureRatio =
    convertCelsiusToKelvin(input.temperatureC) /
    convertCelsiusToKelvin(computeStandardTemperatureC(input.pressureAltitudeFt));
  const heightFt = input.indicatedAltitudeFt - input.stationElevationFt;
  return input.stationElevationFt + heightFt * temperatureRatio;
}

/** The base of convective clouds, above the ground. */
export function computeCloudBaseFt(input: { temperatureC: number; dewPointC: number }): number {
  return ((input.temperatureC - input.dewPointC) / CONVERGENCE_RATE_C_PER_1000_FT) * 1000;
}
