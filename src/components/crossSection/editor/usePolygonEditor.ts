import { useState } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';

import type { Size } from '@/components/ui/MeasuredView';
import { MIN_VERTEX_COUNT } from '@/domain/assessment/findSectionViolations';
import {
  type EditablePolygon,
  insertVertex,
  MAX_EDITED_VERTEX_COUNT,
  removeHandle,
} from '@/domain/crossSection/vertexEdits';
import { computeDistance } from '@/domain/geometry/points';
import type { Bounds, Polygon } from '@/domain/geometry/types';
import { useAdapters } from '@/hooks/useAdapters';

import { createSketchGesture } from './createSketchGesture';
import { type EditorViewport, useEditorViewport } from './useEditorViewport';
import { useHandleIndices } from './useHandleIndices';

export interface EditedPolygon {
  /** The saved polygon. When it is empty, the user draws it. */
  polygon: Polygon;
  /** The unsaved polygon during a drag, or a sketch that has too few vertices to be saved. */
  preview: Polygon | null;
  /** What the canvas shows when it is not zoomed. */
  bounds: Bounds;
  onPreview: (polygon: Polygon | null) => void;
  onChange: (polygon: Polygon) => void;
}

/** An action that is not possible at present is undefined. */
export interface PolygonEditorState {
  view: EditorViewport;
  sketchGesture: ComposedGesture;
  isSketching: boolean;
  editable: EditablePolygon;
  displayed: EditablePolygon;
  selectedIndex: number | null;
  highlightedIndex: number | null;
  selectVertex: (vertexIndex: number) => void;
  previewEdit: (polygon: Polygon | null) => void;
  commitEdit: (polygon: Polygon) => void;
  addVertex?: () => void;
  removeVertex?: () => void;
  finishSketch?: () => void;
}

function isPrefix(vertices: Polygon, sketch: Polygon): boolean {
  return (
    vertices.length <= sketch.length &&
    vertices.every((vertex, index) => computeDistance(vertex, sketch[index]) === 0)
  );
}

export function usePolygonEditor(
  { polygon, preview, bounds, onPreview, onChange }: EditedPolygon,
  size: Size,
): PolygonEditorState {
  const { haptics } = useAdapters();
  const [openSketch, setOpenSketch] = useState<Polygon>([]);
  const [lastSelectedIndex, setSelectedIndex] = useState<number | null>(null);
  // Undo shortens a sketch and keeps it open. Any other change, such as trimming, ends it.
  const isSketching = isPrefix(polygon, openSketch);
  const view = useEditorViewport(polygon, bounds, size, isSketching);

  const handleIndices = useHandleIndices(polygon, view.settledViewport.scale, lastSelectedIndex);
  const editable = { polygon, handleIndices };
  const selectedIndex = handleIndices.find((index) => index === lastSelectedIndex) ?? null;
  const vertices = preview ?? polygon;
  const canCloseSketch = vertices.length >= MIN_VERTEX_COUNT;
  const sketchStartIndex = canCloseSketch ? 0 : null;

  function selectVertex(vertexIndex: number): void {
    haptics.playTick();
    setSelectedIndex(vertexIndex);
  }

  function commitEdit(editedPolygon: Polygon): void {
    onPreview(null);
    onChange(editedPolygon);
  }

  /** A sketch is saved from its third vertex on, so leaving the screen does not lose it. */
  function endStroke(sketchVertices: Polygon, isClosed: boolean): void {
    if (sketchVertices.length < MIN_VERTEX_COUNT) return onPreview(sketchVertices);
    setOpenSketch(isClosed ? [] : sketchVertices);
    commitEdit(sketchVertices);
  }

  function addVertex(): void {
    const insertion = insertVertex(editable, selectedIndex);
    setSelectedIndex(insertion.insertedIndex);
    commitEdit(insertion.polygon);
  }

  function removeVertex(vertexIndex: number): void {
    setSelectedIndex(null);
    commitEdit(removeHandle(editable, vertexIndex));
  }

  return {
    view,
    sketchGesture: createSketchGesture({
      isEnabled: isSketching,
      vertices,
      viewport: view.viewport,
      onTrace: onPreview,
      onStrokeEnd: endStroke,
    }),
    isSketching,
    editable,
    displayed: {
      polygon: vertices,
      handleIndices: isSketching ? [...vertices.keys()] : handleIndices,
    },
    selectedIndex,
    highlightedIndex: isSketching ? sketchStartIndex : selectedIndex,
    selectVertex,
    previewEdit: onPreview,
    commitEdit,
    addVertex: polygon.length < MAX_EDITED_VERTEX_COUNT ? addVertex : undefined,
    removeVertex:
      selectedIndex !== null && handleIndices.length > MIN_VERTEX_COUNT
        ? () => removeVertex(selectedIndex)
        : undefined,
    finishSketch: canCloseSketch ? () => setOpenSketch([]) : undefined,
  };
}
