import type { LocationProvider } from '@/services/location';

export const browserLocation: LocationProvider = {
  getPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        (error) => (error.code === error.PERMISSION_DENIED ? resolve('denied') : reject(error)),
      );
    }),
};
