import type { Size } from '@/components/ui/MeasuredView';
import {
  fitViewport,
  panViewport,
  projectPoint,
  type Viewport,
} from '@/domain/crossSection/viewport';
import type { Bounds, Point } from '@/domain/geometry/types';

/** In points. The top padding holds the badge. */
const PADDING = { top: 42, bottom: 20, side: 30 };

/** The side of the bottom right corner in which a handle would touch the zoom button. */
const ZOOM_CORNER_SIZE = 60;

/** Fits `bounds` so that neither the badge nor the zoom button covers any of `vertices`. */
export function fitEditorViewport(bounds: Bounds, vertices: Point[], size: Size): Viewport {
  function fitWithSidePadding(sidePadding: number): Viewport {
    const innerSize = {
      width: size.width - 2 * sidePadding,
      height: size.height - PADDING.top - PADDING.bottom,
    };
    const centredViewport = { ...fitViewport(bounds, innerSize, 0), ...size };
    return panViewport(centredViewport, [0, (PADDING.top - PADDING.bottom) / 2]);
  }

  const viewport = fitWithSidePadding(PADDING.side);
  const isZoomCornerOccupied = vertices
    .map((vertex) => projectPoint(vertex, viewport))
    .some(([x, y]) => x > size.width - ZOOM_CORNER_SIZE && y > size.height - ZOOM_CORNER_SIZE);
  return isZoomCornerOccupied ? fitWithSidePadding(ZOOM_CORNER_SIZE) : viewport;
}
