import type { ReactElement } from 'react';

import type { Point } from '@/domain/geometry/types';

/** The drawing of a routine, in SVG points. */
export interface Scene {
  backdrop: ReactElement;
  /** Where sight lines start. Null for a routine without any. */
  eye: Point | null;
  /** One for each step. */
  targets: Point[];
}
