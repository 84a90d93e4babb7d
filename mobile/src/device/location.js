import * as Location from 'expo-location';
import { SECOND } from '@books/rules/time';

const PATIENCE = 20 * SECOND;

/** Gives `{point}`, or `{problem}` as a dictionary key. */
export async function locateMe() {
  let timer;
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== 'granted') return { problem: 'home.locationRefused' };

    // Indoors a fix may never come, and the library has no deadline of its own.
    const deadline = new Promise((_, giveUp) => (timer = setTimeout(giveUp, PATIENCE)));
    const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    const { coords } = await Promise.race([fix, deadline]);
    return { point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: 'home.locationFailed' };
  } finally {
    clearTimeout(timer);
  }
}
