import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Locator} from '../ports';

type Fix = Awaited<ReturnType<Locator['locate']>>;

/** Both systems can answer with a remembered fix, whatever `maximumAge` says. */
const REMEMBERED_FIX_GRACE_MS = 10_000;
const POSITION_UNAVAILABLE = 2;

function fixOf({coords, timestamp}: GeolocationResponse): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    takenAtMs: timestamp,
  };
}

/** Watches, because a single request would settle for the remembered fix. */
function satelliteFix(
  timeoutMs: number,
  oldestMs: number,
): Promise<Fix | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => finish(null), timeoutMs);
    const watchId = Geolocation.watchPosition(
      position => {
        const fix = fixOf(position);
        // Android's watch gives only new fixes, stamped by the satellites' clock and not the phone's.
        if (Platform.OS === 'android') finish({...fix, takenAtMs: Date.now()});
        else if (fix.takenAtMs >= oldestMs) finish(fix);
      },
      ({code}) => {
        // iOS says that the position is unknown, and goes on looking.
        if (Platform.OS === 'android' || code !== POSITION_UNAVAILABLE)
          finish(null);
      },
      {enableHighAccuracy: true, distanceFilter: 0},
    );

    function finish(fix: Fix | null): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(fix);
    }
  });
}

/** From Wi-Fi and masts: all that Android has indoors, or when only an approximate location is allowed. */
function roughFix(timeoutMs: number, oldestMs: number): Promise<Fix | null> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position =>
        resolve(position.timestamp >= oldestMs ? fixOf(position) : null),
      () => resolve(null),
      {enableHighAccuracy: false, maximumAge: 0, timeout: timeoutMs},
    ),
  );
}

async function search(timeoutMs: number): Promise<Fix> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Rugged devices often have no Play Services.
    locationProvider: 'android',
  });
  const oldestMs = Date.now() - REMEMBERED_FIX_GRACE_MS;
  // iOS mixes its sources by itself.
  const fallback =
    Platform.OS === 'android' ? roughFix(timeoutMs, oldestMs) : null;
  const fix = (await satelliteFix(timeoutMs, oldestMs)) ?? (await fallback);
  if (!fix) throw new Error('No fresh location came in time');
  return fix;
}

export function createLocator(): Locator {
  // Callers share a search, because the library mixes up the ids of overlapping watches.
  let searching: Promise<Fix> | undefined;
  return {
    locate(timeoutMs) {
      searching ??= search(timeoutMs).finally(() => {
        searching = undefined;
      });
      return searching;
    },
  };
}
