import Geolocation from 'react-native-geolocation-service';
import type { LocationProvider } from '../location';

/** Without a network to assist it, a first GPS fix takes a minute or more. Saving does not wait for it. */
const TIMEOUT_MS = 120_000;
const MAX_POSITION_AGE_MS = 60_000;

export function createLocationProvider(): LocationProvider {
  return {
    getPosition: () =>
      new Promise(resolve => {
        Geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyMeters: coords.accuracy,
            }),
          () => resolve(null),
          {
            enableHighAccuracy: true,
            timeout: TIMEOUT_MS,
            maximumAge: MAX_POSITION_AGE_MS,
            showLocationDialog: false,
            // Uses GPS alone when Google's network location is off.
            forceRequestLocation: true,
          },
        );
      }),
  };
}
