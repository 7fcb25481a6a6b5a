import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { TreeFigure } from '@/components/illustrations/TreeFigure';
import { colors, radii, tones } from '@/constants/theme';
import type { Exposure } from '@/domain/records';

const SIZE = { width: 84, height: 58 };
const GROUND_Y = 50;

/** SVG paths: the more sheltered the site, the fewer wind lines reach the tree. */
const SCENES: Record<Exposure, { wind: string; buildings?: string; windows?: string }> = {
  open: { wind: 'M8 16h22a3.5 3.5 0 1 0 -3.5 -3.5M6 24h32M10 32h17a3.5 3.5 0 1 1 -3.5 3.5' },
  suburban: {
    wind: 'M8 15h20a3 3 0 1 0 -3 -3M12 22h22',
    buildings: 'M6 50V38l8 -7l8 7V50zM25 50V40l7 -6l7 6V50zM64 50V41l7 -6l7 6V50z',
    windows: 'M12 41h4M30 43h4M69 44h4',
  },
  urban: {
    wind: 'M10 8h22',
    buildings: 'M6 50V15h15V50zM23 50V25h14V50zM65 50V12h14V50z',
    windows: 'M9 21h9M9 29h9M9 37h9M26 31h8M26 39h8M68 18h8M68 26h8M68 34h8M68 42h8',
  },
};

export function ExposureIllustration({ exposure }: { exposure: Exposure }): ReactElement {
  const { wind, buildings, windows } = SCENES[exposure];
  return (
    <Svg {...SIZE} aria-hidden>
      <Rect {...SIZE} rx={radii.chip} fill={colors.primaryTint} />
      {buildings && <Path d={buildings} fill={tones.unassessed.fill} />}
      {windows && <Path d={windows} stroke={colors.surface} strokeWidth={3} />}
      <TreeFigure
        x={54}
        groundY={GROUND_Y}
        height={43}
        crownBase={10}
        crownWidth={29}
        trunkWidth={3.5}
      />
      <Path
        d={`${wind}M5 ${GROUND_Y}h74`}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
