import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DRAG_ACTIVATION_DISTANCE } from '@/components/crossSection/editor/editorSizes';
import { getNudgeOffset, NUDGE_ACTIONS } from '@/components/crossSection/editor/nudgeActions';
import { SectionCanvas } from '@/components/crossSection/layers/SectionCanvas';
import { TomogramLayers } from '@/components/crossSection/layers/TomogramLayers';
import type { Size } from '@/components/ui/MeasuredView';
import { describeSectionDecay } from '@/domain/crossSection/describeSection';
import { fitViewport, unprojectOffset } from '@/domain/crossSection/viewport';
import { computeBounds } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/types';
import { convertToDegrees } from '@/domain/numbers';
import type { CrossSection } from '@/domain/records';
import { useTomographyFile } from '@/hooks/useTomographyFile';
import { useUnits } from '@/hooks/useUnits';

import { AlignmentLayers } from './AlignmentLayers';

const PADDING = 40;

interface AlignmentCanvasProps {
  section: CrossSection;
  size: Size;
  /** Called with the movement since the previous call, while a gesture lasts. */
  onMove: (offsetM: Point, rotationDeg: number) => void;
  onMoveEnd: () => void;
  onNudge: (offsetM: Point) => void;
}

export function AlignmentCanvas({
  section,
  size,
  onMove,
  onMoveEnd,
  onNudge,
}: AlignmentCanvasProps): ReactElement {
  const units = useUnits();
  const { data: file } = useTomographyFile(section.tomographyFileKey);
  const viewport = fitViewport(computeBounds(section.outline), size, PADDING);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onMove(unprojectOffset([changeX, changeY], viewport), 0))
    .onEnd(onMoveEnd);
  const rotation = Gesture.Rotation()
    .runOnJS(true)
    .onChange(({ rotationChange }) => onMove([0, 0], convertToDegrees(rotationChange)))
    .onEnd(onMoveEnd);

  function performAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offsetM = getNudgeOffset(nativeEvent.actionName);
    if (offsetM) onNudge(offsetM);
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, rotation)}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={describeSectionDecay(section, units)}
        accessibilityActions={NUDGE_ACTIONS}
        onAccessibilityAction={performAction}
      >
        <SectionCanvas viewport={viewport}>
          <TomogramLayers section={section} file={file} viewport={viewport} />
          {section.tomogram && <AlignmentLayers tomogram={section.tomogram} viewport={viewport} />}
        </SectionCanvas>
      </View>
    </GestureDetector>
  );
}
