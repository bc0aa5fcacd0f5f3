import type { ScreenMap } from '@/utils/navigation-types';

import { ChartScreen } from './screens/chart-screen';
import { DrillScreen } from './screens/drill-screen';
import { WeatherScreen } from './screens/weather-screen';

export type WeatherParamList = {
  /** `airport` is an identifier; the default is the home airport. */
  Weather: { airport?: string } | undefined;
  WeatherChart: { chartId: string };
  WeatherDrill: undefined;
};

export const weatherScreens: ScreenMap<WeatherParamList> = {
  Weather: () => WeatherScreen,
  WeatherChart: () => ChartScreen,
  WeatherDrill: () => DrillScreen,
};
