import { useState } from 'react';

import type { Polygon } from '@/domain/geometry/types';

/** Holds an unsaved version of `polygon`, which is dropped once `polygon` itself changes. */
export function usePolygonPreview(
  polygon: Polygon,
): [Polygon | null, (preview: Polygon | null) => void] {
  const [state, setState] = useState<{ base: Polygon; preview: Polygon | null }>();
  return [
    state?.base === polygon ? state.preview : null,
    (preview) => setState({ base: polygon, preview }),
  ];
}
