import { useState } from 'react';

import { selectHandleIndices } from '@/domain/crossSection/vertexEdits';
import type { Polygon } from '@/domain/geometry/types';

import { HANDLE_SPACING } from './editorSizes';

interface HandleSelection {
  vertexCount: number;
  scale: number;
  indices: number[];
}

/** Selects handles again only when the scale or vertex count changes, so a drag shifts no others. */
export function useHandleIndices(
  polygon: Polygon,
  scale: number,
  selectedIndex: number | null,
): number[] {
  const createSelection = (): HandleSelection => ({
    vertexCount: polygon.length,
    scale,
    indices: selectHandleIndices(polygon, HANDLE_SPACING / scale, selectedIndex),
  });
  const [selection, setSelection] = useState(createSelection);
  if (selection.vertexCount === polygon.length && selection.scale === scale)
    return selection.indices;

  const newSelection = createSelection();
  setSelection(newSelection);
  return newSelection.indices;
}
