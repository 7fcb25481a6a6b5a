import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { Size } from '@/components/ui/MeasuredView';
import type { UnitFormatter } from '@/domain/units';

export const ILLUSTRATION_HEIGHT = 190;

export interface IllustrationProps {
  size: Size;
}

export interface GuideSection {
  heading: string;
  illustration?: { Drawing: ComponentType<IllustrationProps>; summary: string };
  points: string[];
}

export interface Guide {
  title: string;
  subtitle: string;
  icon: IconName;
  getSections(units: UnitFormatter): GuideSection[];
  /** The one thing most likely to go wrong. */
  caution: string;
}
