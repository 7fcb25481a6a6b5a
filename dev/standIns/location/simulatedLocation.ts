import type {
  LocationAdapter,
  LocationFix,
  LocationPermission,
} from '@/adapters/location/locationAdapter';
import type { LocationProblem } from '@/services/location/locateDevice';

/** Abbey Park, Leicester. */
export const SIMULATED_FIX: LocationFix = { lat: 52.6447, lon: -1.1339, accuracyM: 4 };

/** Returns a location adapter that fails in the way that `getProblem` names at each call. */
export function createSimulatedLocation(
  getProblem: () => LocationProblem | null = () => null,
): LocationAdapter {
  const getPermission = async (): Promise<LocationPermission> =>
    getProblem() === 'denied' ? 'denied' : 'granted';

  return {
    hasServicesEnabled: async () => getProblem() !== 'servicesOff',
    getPermission,
    requestPermission: getPermission,
    async getFix() {
      const problem = getProblem();
      if (problem) throw new Error(`No position is available: problem is ${problem}`);
      return SIMULATED_FIX;
    },
  };
}
