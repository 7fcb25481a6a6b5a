import {
  getScaleDistanceM,
  isAccurateEnoughForScale,
  formatScaleLength,
} from '@/domain/capture/photoScale';
import type { RangeFinderState } from '@/services/instruments/rangeFinderSource';

import { useAdapters } from './useAdapters';
import { useFeedback } from './useFeedback';
import { useInstrumentReadings } from './useInstrumentReadings';
import { useRangeFinder } from './useRangeFinder';
import { useUnits } from './useUnits';

/** Reports the range finder's distances that can scale a photo set, unless `onDistance` is null. */
export function useScaleDistance(
  onDistance: ((distanceM: number) => void) | null,
): RangeFinderState {
  const { haptics } = useAdapters();
  const { showToast } = useFeedback();
  const units = useUnits();
  const rangeFinder = useRangeFinder();

  useInstrumentReadings((reading) => {
    const distanceM = getScaleDistanceM(reading);
    const driver = rangeFinder.instrument?.driver;
    if (!onDistance || !driver || distanceM === null) return;
    if (!isAccurateEnoughForScale(driver.accuracy)) {
      const uncertainty = formatScaleLength(driver.accuracy.distanceM, units);
      showToast(
        `The ${driver.modelName} can be ${uncertainty} out. Tape the girth instead.`,
        'error',
      );
      return;
    }
    haptics.playTick();
    showToast(`${formatScaleLength(distanceM, units)} to the bark`);
    onDistance(distanceM);
  });

  return rangeFinder;
}
