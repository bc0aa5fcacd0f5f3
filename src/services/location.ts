import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export interface LocationProvider {
  /** Asks for permission first. Rejects when the device cannot determine a position. */
  getPosition(): Promise<{ lat: number; lon: number } | 'denied'>;
}

const MAX_POSITION_AGE_MS = 10 * 60_000;

export const deviceLocation: LocationProvider = {
  async getPosition() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return 'denied';
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
