import { least } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import { sizes } from '@/constants/theme';
import { describePosition } from '@/domain/crossSection/describeSection';
import { type EditablePolygon, moveHandle } from '@/domain/crossSection/vertexEdits';
import {
  projectPoint,
  unprojectOffset,
  unprojectPoint,
  type Viewport,
} from '@/domain/crossSection/viewport';
import { computeDistance } from '@/domain/geometry/points';
import type { Polygon } from '@/domain/geometry/types';
import type { UnitFormatter } from '@/domain/units';

import { DRAG_ACTIVATION_DISTANCE } from './editorSizes';
import { getNudgeOffset, NUDGE_ACTIONS } from './nudgeActions';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, ...NUDGE_ACTIONS];

interface HandleTargetProps {
  editable: EditablePolygon;
  vertexIndex: number;
  isSelected: boolean;
  viewport: Viewport;
  units: UnitFormatter;
  onSelect: (vertexIndex: number) => void;
  onPreview: (polygon: Polygon | null) => void;
  onChange: (polygon: Polygon) => void;
}

/** An invisible touch target over one handle. It stays in position until its drag ends. */
export function HandleTarget(props: HandleTargetProps): ReactElement | null {
  const { editable, vertexIndex, isSelected, viewport, units, onSelect, onPreview, onChange } =
    props;
  const { polygon, handleIndices } = editable;
  const [grabbedIndex, setGrabbedIndex] = useState(vertexIndex);
  const [x, y] = projectPoint(polygon[vertexIndex], viewport);
  if (x < 0 || y < 0 || x > viewport.width || y > viewport.height) return null;
  const left = x - sizes.touchTarget / 2;
  const top = y - sizes.touchTarget / 2;

  /** Targets overlap, so the touched one may not belong to the nearest handle. */
  function grabNearestHandle(touch: PanGestureHandlerEventPayload): void {
    const touchM = unprojectPoint([left + touch.x, top + touch.y], viewport);
    const nearestIndex =
      least(handleIndices, (index) => computeDistance(polygon[index], touchM)) ?? vertexIndex;
    setGrabbedIndex(nearestIndex);
    onSelect(nearestIndex);
  }

  function dragHandle({ translationX, translationY }: PanGestureHandlerEventPayload): Polygon {
    return moveHandle(
      editable,
      grabbedIndex,
      unprojectOffset([translationX, translationY], viewport),
    );
  }

  function performAction({ nativeEvent }: AccessibilityActionEvent): void {
    onSelect(vertexIndex);
    const offsetM = getNudgeOffset(nativeEvent.actionName);
    if (offsetM) onChange(moveHandle(editable, vertexIndex, offsetM));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin(grabNearestHandle)
    .onUpdate((event) => onPreview(dragHandle(event)))
    .onEnd((event, isCompleted) => (isCompleted ? onChange(dragHandle(event)) : onPreview(null)))
    .onFinalize(() => setGrabbedIndex(vertexIndex));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        collapsable={false}
        role="radio"
        aria-label={`Point ${handleIndices.indexOf(vertexIndex) + 1}, ${describePosition(polygon[vertexIndex], units)}`}
        aria-checked={isSelected}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={performAction}
        style={[styles.target, { left, top }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: sizes.touchTarget, height: sizes.touchTarget },
});
