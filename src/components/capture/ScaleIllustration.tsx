import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { DiagramCard } from '@/components/illustrations/DiagramCard';
import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { Ground } from '@/components/measurements/scenes/Ground';
import { colors, tones } from '@/constants/theme';
import type { ScaleKind } from '@/domain/capture/photoScale';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import { useUnits } from '@/hooks/useUnits';

const HEIGHT = 150;
const GROUND_Y = 132;
const LEVEL_Y = 52;
const TRUNK_PATH = `M-26 0 C-26 80 -26 112 -44 ${GROUND_Y} H44 C26 112 26 80 26 0 Z`;

function GirthDrawing({ tapeHeight }: { tapeHeight: string }): ReactElement {
  return (
    <G transform="translate(-50 0)">
      <Path d={TRUNK_PATH} fill={colors.bark} />
      <Path
        d={`M-27 ${LEVEL_Y} q27 10 54 0`}
        fill="none"
        stroke={tones.monitor.fill}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d={`M36 ${LEVEL_Y} H110 V${GROUND_Y}`}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
        strokeDasharray={[4, 4]}
      />
      <DiagramLabel text={`Tape at ${tapeHeight}`} x={110} y={(LEVEL_Y + GROUND_Y) / 2} />
    </G>
  );
}

function DistanceDrawing(): ReactElement {
  return (
    <G transform="translate(85 0)">
      <Path d={TRUNK_PATH} fill={colors.bark} />
      <Rect x={-180} y={LEVEL_Y - 12} width={20} height={38} rx={5} fill={colors.primary} />
      <Path
        d={`M-158 ${LEVEL_Y} H-27`}
        stroke={tones.critical.fill}
        strokeWidth={2}
        strokeDasharray={[6, 4]}
      />
      <Circle cx={-27} cy={LEVEL_Y} r={4} fill={tones.critical.fill} />
      <DiagramLabel text="First photo" x={-170} y={LEVEL_Y + 48} />
    </G>
  );
}

export function ScaleIllustration({ kind }: { kind: ScaleKind }): ReactElement {
  const tapeHeight = useUnits().formatQuantity('length', BREAST_HEIGHT_M);
  const summaries = {
    girth: `A tape round the trunk, ${tapeHeight} above the ground.`,
    distance: 'A level line from the position of the first photo to the bark.',
  };
  return (
    <DiagramCard summary={summaries[kind]} height={HEIGHT}>
      {(size) => (
        <>
          <G transform={`translate(${size.width / 2} 0)`}>
            {kind === 'girth' ? <GirthDrawing tapeHeight={tapeHeight} /> : <DistanceDrawing />}
          </G>
          <Ground size={size} leftY={GROUND_Y} />
        </>
      )}
    </DiagramCard>
  );
}
