import type { ReactElement } from 'react';

import { createPlanScene } from '@/components/measurements/scenes/planScene';
import { SceneDrawing } from '@/components/measurements/scenes/SceneDrawing';
import { createSideScene } from '@/components/measurements/scenes/sideScene';
import { createTrunkScene } from '@/components/measurements/scenes/trunkScene';
import { useUnits } from '@/hooks/useUnits';

import type { IllustrationProps } from './guide';

export function TwoShotIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <SceneDrawing
      scene={createSideScene(size, ['base', 'top'])}
      states={['done', 'done']}
      label={{ text: 'Distance and angle', targetIndex: 1 }}
    />
  );
}

export function ThreePointIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <SceneDrawing
      scene={createSideScene(size, ['trunk', 'base', 'top'])}
      states={['done', 'done', 'done']}
      label={{ text: 'Angle only', targetIndex: 2 }}
    />
  );
}

export function CrownBaseIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <SceneDrawing
      scene={createSideScene(size, ['base', 'crownBase'])}
      states={['done', 'active']}
    />
  );
}

export function CrownWidthIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <SceneDrawing scene={createPlanScene(size, 'edgeShots', true)} states={['done', 'done']} />
  );
}

export function TapeIllustration({ size }: IllustrationProps): ReactElement {
  return createTrunkScene(size, useUnits()).backdrop;
}
