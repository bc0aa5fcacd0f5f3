export const MINUTES_PER_HOUR = 60;
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_NM = 1852;
export const METERS_PER_SM = 1609.344;
export const FEET_PER_NM = METERS_PER_NM / METERS_PER_FOOT;
export const HPA_PER_INHG = 33.8639;
export const KILOGRAMS_PER_POUND = 0.45359237;
export const LITERS_PER_GALLON = 3.785411784;
/** Standard weight of aviation gasoline (FAA-H-8083-25C, chapter 10). */
export const AVGAS_POUNDS_PER_GALLON = 6;

export function convertCelsiusToFahrenheit(temperatureC: number): number {
  return temperatureC * 1.8 + 32;
}

export function convertFahrenheitToCelsius(temperatureF: number): number {
  return (temperatureF - 32) / 1.8;
}

export function convertCelsiusToKelvin(temperatureC: number): number {
  return temperatureC + 273.15;
}
