import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { colors, tones } from '@/constants/theme';
import type { Point } from '@/domain/geometry/types';

import type { Scene } from './scene';
import { TargetMarker, type TargetState } from './TargetMarker';

const SIGHT_LINE_STYLES = {
  waiting: { stroke: 'none' },
  active: { stroke: tones.critical.fill, strokeDasharray: '5 5' },
  done: { stroke: colors.primary },
};
/** Later states cover earlier ones where two steps share a target. */
const DRAWING_ORDER: TargetState[] = ['waiting', 'done', 'active'];
const MIN_LABELLED_LINE_WIDTH = 160;
const LABEL_CLEARANCE = 30;

/** Puts the label on its sight line if there is room, or else beside the line or the target. */
function TargetLabel({
  text,
  eye,
  target,
}: {
  text: string;
  eye: Point | null;
  target: Point;
}): ReactElement {
  if (!eye) {
    return <DiagramLabel text={text} x={target[0] - LABEL_CLEARANCE} y={target[1]} anchor="end" />;
  }
  const hasRoom = Math.abs(target[0] - eye[0]) >= MIN_LABELLED_LINE_WIDTH;
  const y = (eye[1] + target[1]) / 2 + (hasRoom ? 0 : LABEL_CLEARANCE);
  return <DiagramLabel text={text} x={(eye[0] + target[0]) / 2} y={y} />;
}

interface SceneDrawingProps {
  scene: Scene;
  /** One for each of the scene's targets. */
  states: TargetState[];
  label?: { text: string; targetIndex: number };
}

export function SceneDrawing({ scene, states, label }: SceneDrawingProps): ReactElement {
  const { backdrop, eye, targets } = scene;
  return (
    <>
      {backdrop}
      {eye &&
        targets.map((target, index) => (
          <Path
            key={index}
            d={`M${eye}L${target}`}
            strokeWidth={2}
            {...SIGHT_LINE_STYLES[states[index]]}
          />
        ))}
      {label && <TargetLabel text={label.text} eye={eye} target={targets[label.targetIndex]} />}
      {DRAWING_ORDER.flatMap((state) =>
        targets.map(
          (point, index) =>
            states[index] === state && <TargetMarker key={index} point={point} state={state} />,
        ),
      )}
    </>
  );
}
