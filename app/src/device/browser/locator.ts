import type {Locator} from '../ports';

export function currentPosition(
  options: PositionOptions,
): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );
}

export const locator: Locator = {
  async locate(timeoutMs) {
    const {coords, timestamp} = await currentPosition({
      enableHighAccuracy: true,
      maximumAge: 0,
      timeout: timeoutMs,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      takenAtMs: timestamp,
    };
  },
};
