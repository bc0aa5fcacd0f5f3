import { convertToDegrees, convertToRadians, normalizeDegrees } from './angles';

export interface Wind {
  /** The direction that the wind blows from. */
  windDirectionDeg: number;
  windSpeedKt: number;
}

export interface WindComponents {
  /** Negative for a tailwind. */
  headwindKt: number;
  /** Positive from the right. */
  crosswindKt: number;
}

export interface WindTriangle {
  /** Positive to the right. */
  windCorrectionDeg: number;
  trueHeadingDeg: number;
  groundSpeedKt: number;
}

/** `courseDeg` and `windDirectionDeg` must both be true or both be magnetic. */
export function computeWindComponents(input: Wind & { courseDeg: number }): WindComponents {
  'worklet';
  const windAngleRad = convertToRadians(input.windDirectionDeg - input.courseDeg);
  return {
    headwindKt: input.windSpeedKt * Math.cos(windAngleRad),
    crosswindKt: input.windSpeedKt * Math.sin(windAngleRad),
  };
}

/** Undefined when the wind is too strong for the aircraft to make progress along the course. */
export function computeWindTriangle(
  input: Wind & { trueCourseDeg: number; trueAirspeedKt: number },
): WindTriangle | undefined {
  'worklet';
  const { trueCourseDeg, trueAirspeedKt, windDirectionDeg, windSpeedKt } = input;
  const { headwindKt, crosswindKt } = computeWindComponents({
    courseDeg: trueCourseDeg,
    windDirectionDeg,
    windSpeedKt,
  });
  if (Math.abs(crosswindKt) >= trueAirspeedKt) return undefined;
  const windCorrectionRad = Math.asin(crosswindKt / trueAirspeedKt);
  const groundSpeedKt = trueAirspeedKt * Math.cos(windCorrectionRad) - headwindKt;
  // The threshold absorbs the rounding error when the wind speed equals the airspeed.
  if (!(groundSpeedKt > 1e-6)) return undefined;
  const windCorrectionDeg = convertToDegrees(windCorrectionRad);
  return {
    windCorrectionDeg,
    trueHeadingDeg: normalizeDegrees(trueCourseDeg + windCorrectionDeg),
    groundSpeedKt,
  };
}

/** A velocity, pointing where the air or aircraft moves to. */
export interface Velocity {
  eastKt: number;
  northKt: number;
}

export function createVelocity(directionDeg: number, speedKt: number): Velocity {
  'worklet';
  const directionRad = convertToRadians(directionDeg);
  return { eastKt: speedKt * Math.sin(directionRad), northKt: speedKt * Math.cos(directionRad) };
}

export function convertWindToVelocity(wind: Wind): Velocity {
  'worklet';
  return createVelocity(wind.windDirectionDeg + 180, wind.windSpeedKt);
}

export function convertVelocityToWind({ eastKt, northKt }: Velocity): Wind {
  'worklet';
  return {
    windDirectionDeg: normalizeDegrees(convertToDegrees(Math.atan2(-eastKt, -northKt))),
    windSpeedKt: Math.hypot(eastKt, northKt),
  };
}

/** The wind that explains the difference between the air vector and the ground vector. */
export function computeUnknownWind(input: {
  trueCourseDeg: number;
  groundSpeedKt: number;
  trueHeadingDeg: number;
  trueAirspeedKt: number;
}): Wind {
  const ground = createVelocity(input.trueCourseDeg, input.groundSpeedKt);
  const air = createVelocity(input.trueHeadingDeg, input.trueAirspeedKt);
  return convertVelocityToWind({
    eastKt: ground.eastKt - air.eastKt,
    northKt: ground.northKt - air.northKt,
  });
}
