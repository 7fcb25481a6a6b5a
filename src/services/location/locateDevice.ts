import type { LocationAdapter, LocationFix } from '@/adapters/location/locationAdapter';

export type LocationProblem = 'denied' | 'servicesOff' | 'noFix';

export type LocationOutcome =
  { fix: LocationFix; problem: null } | { fix: null; problem: LocationProblem };

/** A cold start under a canopy is slow, and expo-location has no timeout of its own. */
const LOCATION_TIMEOUT_MS = 20_000;

function getFixBeforeTimeout(location: LocationAdapter): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    location
      .getFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Returns the device's position, prompting for permission if needed, or why there is none. */
export async function locateDevice(location: LocationAdapter): Promise<LocationOutcome> {
  // iOS reports the permission as denied while the services are off, so they are checked first.
  if (!(await location.hasServicesEnabled())) return { fix: null, problem: 'servicesOff' };
  if ((await location.requestPermission()) !== 'granted') return { fix: null, problem: 'denied' };
  const fix = await getFixBeforeTimeout(location);
  return fix ? { fix, problem: null } : { fix: null, problem: 'noFix' };
}
