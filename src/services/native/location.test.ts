import Geolocation from 'react-native-geolocation-service';
import { createLocationProvider } from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const { getPosition } = createLocationProvider();

it('returns the position with its accuracy', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: -1.29, longitude: 36.82, accuracy: 8 } }),
  );
  expect(await getPosition()).toEqual({
    lat: -1.29,
    lng: 36.82,
    accuracyMeters: 8,
  });
});

it('returns null on an error', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out.' }),
  );
  expect(await getPosition()).toBeNull();
});

it('limits the wait and the age, and shows no dialog', () => {
  void getPosition();
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 120_000,
    maximumAge: 60_000,
    showLocationDialog: false,
  });
});
