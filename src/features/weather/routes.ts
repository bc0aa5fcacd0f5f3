import type { ScreenMap } from '@/utils/navigation-types';

export type WeatherParamList = { Weather: undefined; WeatherDrill: undefined };

export const weatherScreens: ScreenMap<WeatherParamList> = {};
