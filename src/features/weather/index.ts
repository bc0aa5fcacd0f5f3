export { SampleNotice } from './components/sample-notice';
export { WeatherRow } from './components/weather-row';
export type { Conditions, SurfaceWind } from './conditions';
export {
  decodeStation,
  findForecastPeriods,
  isMetarCurrent,
  isStationAtAirport,
  isTafCurrent,
  type Station,
} from './decode-reports';
export {
  describeAge,
  describeCeiling,
  describeVisibility,
  formatZuluTime,
} from './describe-conditions';
export { useNearbyWeather, useWindsAloft } from './queries';
export { type WeatherParamList, weatherScreens } from './routes';
export { useCurrentMinute } from './use-current-minute';
