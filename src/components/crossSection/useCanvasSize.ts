import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/components/ui/MeasuredView';
import { sizes, spacing } from '@/constants/theme';
import { clampNumber } from '@/domain/numbers';

const MIN_CANVAS_HEIGHT = 230;
const MAX_CANVAS_HEIGHT = 520;

/** Returns the size of a full-width card that leaves `reservedHeight` points for the rest. */
export function useCanvasSize(reservedHeight: number): Size {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = height - top - bottom - reservedHeight;
  return {
    width: Math.min(width, sizes.maxContentWidth) - 2 * spacing.screenEdge,
    height: clampNumber(freeHeight, MIN_CANVAS_HEIGHT, Math.min(width, MAX_CANVAS_HEIGHT)),
  };
}
