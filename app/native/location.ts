import * as Location from "expo-location";
import type { Coordinates } from "../device.ts";

const POSITION_TIMEOUT_MS = 5000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

export async function getCoarseLocation(): Promise<Coordinates | undefined> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return undefined;
    // expo-location has no timeout option.
    const timeout = new Promise<undefined>((resolve) =>
      setTimeout(() => resolve(undefined), POSITION_TIMEOUT_MS),
    );
    return await Promise.race([readCoordinates(), timeout]);
  } catch {
    // For example, location services are off. The server then uses the IP address.
    return undefined;
  }
}

async function readCoordinates(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    }));
  return { latitude: roundDegrees(coords.latitude), longitude: roundDegrees(coords.longitude) };
}

/** Rounds to about 1 km, because iOS lets the customer grant a precise position. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}
