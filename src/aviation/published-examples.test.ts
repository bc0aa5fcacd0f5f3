// PHAK is FAA-H-8083-25C. Each tolerance is the rounding of the published figure.
import * as aviation from '.';

function expectWithin(actual: number | undefined, expected: number, tolerance: number) {
  expect(Math.abs((actual ?? NaN) - expected)).toBeLessThanOrEqual(tolerance);
}

describe('wind', () => {
  it('solves the wind triangle of PHAK figures 16-19 to 16-22', () => {
    const triangle = aviation.computeWindTriangle({
      trueCourseDeg: 90,
      trueAirspeedKt: 120,
      windDirectionDeg: 45,
      windSpeedKt: 40,
    });
    expectWithin(triangle?.trueHeadingDeg, 76, 0.5);
    expectWithin(triangle?.groundSpeedKt, 88, 0.5);
  });

  it('reproduces the planning sheet of PHAK figure 16-26', () => {
    const triangle = aviation.computeWindTriangle({
      trueCourseDeg: 31,
      trueAirspeedKt: 115,
      windDirectionDeg: 360,
      windSpeedKt: 10,
    });
    if (!triangle) throw new Error('computeWindTriangle returned no solution');
    const timeMin = aviation.computeTimeMin({ distanceNm: 53, ...triangle });
    expectWithin(triangle.windCorrectionDeg, -3, 0.5);
    expectWithin(aviation.convertTrueToMagnetic(triangle.trueHeadingDeg, 7), 21, 0.5);
    expectWithin(triangle.groundSpeedKt, 106, 0.5);
    expectWithin(timeMin, 30, 0.5);
    expectWithin(aviation.computeFuelGal({ fuelFlowGph: 8, timeMin: timeMin + 5 }), 4.7, 0.1);
  });

  it('recovers the wind of PHAK figure 16-22 from heading and ground speed', () => {
    const wind = aviation.computeUnknownWind({
      trueCourseDeg: 90,
      groundSpeedKt: 88.33,
      trueHeadingDeg: 76.37,
      trueAirspeedKt: 120,
    });
    expectWithin(wind.windDirectionDeg, 45, 0.1);
    expectWithin(wind.windSpeedKt, 40, 0.1);
  });

  it('splits the wind of PHAK chapter 11, problem 10', () => {
    const components = aviation.computeWindComponents({
      courseDeg: 170,
      windDirectionDeg: 140,
      windSpeedKt: 25,
    });
    expectWithin(components.headwindKt, 22, 0.6);
    expectWithin(components.crosswindKt, -13, 0.6);
  });

  it.each([
    ['crosswind', 180],
    ['headwind', 90],
  ])('has no solution when the %s equals the airspeed', (_, windDirectionDeg) => {
    expect(
      aviation.computeWindTriangle({
        trueCourseDeg: 90,
        trueAirspeedKt: 60,
        windDirectionDeg,
        windSpeedKt: 60,
      }),
    ).toBeUndefined();
  });
});

describe('dead reckoning', () => {
  it('needs 4 hours and 20 gallons for 400 NM at 100 kt (PHAK chapter 16)', () => {
    const timeMin = aviation.computeTimeMin({ distanceNm: 400, groundSpeedKt: 100 });
    expect([timeMin, aviation.computeFuelGal({ fuelFlowGph: 5, timeMin })]).toEqual([240, 20]);
  });

  it('finds time and distance to the station as in PHAK figure 16-33', () => {
    const timeMin = aviation.computeTimeToStationMin({ elapsedSec: 75, bearingChangeDeg: 10 });
    expect([timeMin, aviation.computeDistanceFlownNm({ groundSpeedKt: 120, timeMin })]).toEqual([
      7.5, 15,
    ]);
  });

  it('turns at the rate of PHAK figure 5-56', () => {
    expectWithin(
      aviation.computeTurnRateDegPerSec({ trueAirspeedKt: 120, bankDeg: 30 }),
      5.25,
      0.01,
    );
  });
});

describe('atmosphere', () => {
  const SEA_LEVEL_DENSITY_KG_PER_M3 = 1.225;

  it('gives the pressure altitude of PHAK figure 11-3', () => {
    expectWithin(
      aviation.computePressureAltitudeFt({ elevationFt: 0, altimeterInHg: 29.7 }),
      205,
      2,
    );
  });

  it('gives the density altitude of PHAK chapter 11, problem 1', () => {
    const densityAltitudeFt = aviation.computeDensityAltitudeFt({
      pressureAltitudeFt: aviation.computePressureAltitudeFt({
        elevationFt: 5883,
        altimeterInHg: 30.1,
      }),
      temperatureC: aviation.convertFahrenheitToCelsius(70),
    });
    expectWithin(densityAltitudeFt, 7700, 50);
  });

  it('matches ICAO Doc 7488/3 at 10,000 ft', () => {
    const temperatureC = aviation.computeStandardTemperatureC(10_000);
    const densityRatio = aviation.computeDensityRatio({ pressureAltitudeFt: 10_000, temperatureC });

    expectWithin(aviation.convertCelsiusToKelvin(temperatureC), 268.338, 0.027);
    expectWithin(densityRatio * SEA_LEVEL_DENSITY_KG_PER_M3, 0.904637, 0.00009);
  });

  it('matches the US standard atmosphere table at 6,000 ft', () => {
    const temperatureC = aviation.computeStandardTemperatureC(6000);

    expectWithin(
      aviation.computePressureAltitudeFt({ elevationFt: 0, altimeterInHg: 23.98 }),
      6000,
      6,
    );
    expect(aviation.convertCelsiusToFahrenheit(temperatureC)).toBeCloseTo(37.6, 1);
    expect(aviation.computeDensityRatio({ pressureAltitudeFt: 6000, temperatureC })).toBeCloseTo(
      0.836,
      3,
    );
  });

  it('has true airspeed equal to calibrated airspeed at standard sea level', () => {
    expect(
      aviation.computeTrueAirspeedKt({
        calibratedAirspeedKt: 250,
        pressureAltitudeFt: 0,
        temperatureC: 15,
      }),
    ).toBeCloseTo(250);
  });
});

describe('interpolation', () => {
  const groundRolls = [
    [2000, 1115],
    [3000, 1230],
  ] as const;

  it('interpolates PHAK figure 11-21', () => {
    expectWithin(aviation.interpolateTable(groundRolls, 2500), 1173, 1);
  });

  it.each([1999, 3001])('does not extrapolate to %d ft', (altitudeFt) => {
    expect(aviation.interpolateTable(groundRolls, altitudeFt)).toBeUndefined();
  });
});

describe('weight and balance', () => {
  it('loads the airplane of FAA-H-8083-1B figures 6-1 to 6-4', () => {
    const balance = aviation.computeWeightAndBalance([
      { weightLb: 3404, armIn: 35.28 },
      { weightLb: 840, armIn: 61 },
      { weightLb: 320, armIn: 37 },
      { weightLb: 310, armIn: 75 },
      { weightLb: 100, armIn: -15 },
      { weightLb: 90, armIn: 113 },
    ]);
    expect(balance.weightLb).toBe(5064);
    expectWithin(balance.momentLbIn, 215_093, 0.5);
    expectWithin(balance.cgIn, 42.47, 0.01);
  });

  it('shifts weight as on FAA-H-8083-1B page 10-6', () => {
    const shift = { distanceIn: 118 - 246, totalWeightLb: 4709 };
    expectWithin(aviation.computeCgShiftIn({ ...shift, shiftedWeightLb: 50 }), -1.36, 0.01);
    expectWithin(aviation.computeWeightToShiftLb({ ...shift, cgShiftIn: 2 }), 73.6, 0.1);
  });

  it.each([
    [1500, 35, 'within'],
    [2250, 37.9, 'forward'],
    [2250, 47.4, 'aft'],
    [2551, 44, 'overweight'],
  ])('finds %d lb at %d in %s', (weightLb, cgIn, expected) => {
    const envelope = [
      { weightLb: 1950, forwardIn: 35, aftIn: 47.3 },
      { weightLb: 2550, forwardIn: 41, aftIn: 47.3 },
    ];
    expect(aviation.checkEnvelope(envelope, { weightLb, cgIn })).toBe(expected);
  });
});

describe('geodesy', () => {
  const lax = { lat: 33 + 57 / 60, lon: -(118 + 24 / 60) };
  const jfk = { lat: 40 + 38 / 60, lon: -(73 + 47 / 60) };

  it('measures the route of the Aviation Formulary', () => {
    expectWithin(aviation.computeDistanceNm(lax, jfk), 2144, 0.5);
    expectWithin(aviation.computeTrueCourseDeg(lax, jfk), 66, 0.5);
  });

  it('finds the point 100 NM along that route', () => {
    const point = aviation.computeDestination(lax, aviation.computeTrueCourseDeg(lax, jfk), 100);
    expectWithin(point.lat * 60, 34 * 60 + 37, 0.5);
    expectWithin(point.lon * 60, -(116 * 60 + 33), 0.5);
  });

  it.each([
    [2025.5, 44, 33, -118, 11.1],
    [2027, 61, 59, -77, -16.48],
  ])('matches the WMM2025 test value for %d', (year, heightKm, lat, lon, expectedDeg) => {
    expectWithin(aviation.computeVariationDeg({ lat, lon }, year, heightKm), expectedDeg, 0.01);
  });
});
