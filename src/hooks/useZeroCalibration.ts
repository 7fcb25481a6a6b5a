import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { computeZeroOffsetDeg, type SightAxis } from '@/domain/instruments/clinometer';

import { useAdapters } from './useAdapters';
import { useFeedback } from './useFeedback';
import { useZeroOffset } from './useZeroOffset';

interface ZeroCalibration {
  sightIndex: 0 | 1;
  /** `inclinationDeg` is as displayed, with the current offset already subtracted. */
  addSight(inclinationDeg: number): Promise<void>;
}

/** Collects a foresight and a backsight, saves their zero offset and closes the screen. */
export function useZeroCalibration(axis: SightAxis): ZeroCalibration {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { showToast } = useFeedback();
  const { offsetDeg, saveOffset } = useZeroOffset(axis);
  const [foresightDeg, setForesightDeg] = useState<number | null>(null);

  async function addSight(inclinationDeg: number): Promise<void> {
    haptics.playTick();
    const rawDeg = inclinationDeg + (offsetDeg ?? 0);
    if (foresightDeg === null) return setForesightDeg(rawDeg);

    const newOffsetDeg = computeZeroOffsetDeg(foresightDeg, rawDeg);
    if (newOffsetDeg === null) {
      setForesightDeg(null);
      return showToast('Those angles weren’t along the same line. Start again.', 'error');
    }
    try {
      await saveOffset(newOffsetDeg);
    } catch {
      return showToast('The calibration could not be saved. Free some storage.', 'error');
    }
    showToast('Clinometer calibrated');
    navigation.goBack();
  }

  return { sightIndex: foresightDeg === null ? 0 : 1, addSight };
}
