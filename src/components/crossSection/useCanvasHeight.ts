import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampNumber } from '@/domain/numbers';

const MIN_CANVAS_HEIGHT = 230;
const MAX_CANVAS_HEIGHT = 520;

/** Returns the height for a drawing that leaves `reservedHeight` points for the rest of the screen. */
export function useCanvasHeight(reservedHeight: number): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return clampNumber(
    height - top - bottom - reservedHeight,
    MIN_CANVAS_HEIGHT,
    Math.min(width, MAX_CANVAS_HEIGHT),
  );
}
