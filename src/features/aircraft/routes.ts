import type { ScreenMap } from '@/utils/navigation-types';

export type AircraftParamList = { AircraftPicker: undefined };

export const aircraftScreens: ScreenMap<AircraftParamList> = {};
