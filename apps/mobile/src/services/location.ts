import type { Geo } from '@callboard/contract';
import * as Location from 'expo-location';

/** The device's point. Rejects with a message that is fit to show. */
export async function locateDevice(): Promise<Geo> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error('Location is off for Callboard. Type a city instead.');
  try {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    throw new Error('Your location could not be found. Type a city instead.');
  }
}
