import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Viewport } from '@/domain/viewer/projection';

const HEADER_HEIGHT = 66;
/** Holds any content of the panel at the default text size. */
const MIN_PANEL_HEIGHT = 214;

interface ViewportLayout {
  viewport: Viewport;
  handlePanelLayout: (event: LayoutChangeEvent) => void;
}

/** `bottomInset` never shrinks, so that the scene holds still when the panel's content changes. */
export function useViewport(): ViewportLayout {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const [maxPanelHeight, setMaxPanelHeight] = useState(0);
  const bottomInset = Math.max(bottom + MIN_PANEL_HEIGHT, maxPanelHeight);
  return {
    viewport: { width, height, topInset: top + HEADER_HEIGHT, bottomInset },
    handlePanelLayout: ({ nativeEvent }) =>
      setMaxPanelHeight(Math.max(maxPanelHeight, nativeEvent.layout.height)),
  };
}
