import type { Tree } from '@/domain/records';

import { useDefaultWoodStrength } from './useDefaultWoodStrength';
import { useDraft } from './useDraft';

interface WoodStrengthReset {
  defaultStrengthMPa: number;
  isDefault: boolean;
  /** The draft holds an earlier default, as when the tree's species was corrected afterwards. */
  isOutdated: boolean;
  resetStrength: () => void;
}

/** Compares the open draft's wood strength with the default for `tree`. */
export function useWoodStrengthReset(tree: Tree): WoodStrengthReset {
  const { assessment, editInputs } = useDraft();
  const { woodStrengthMPa, woodStrengthBasis } = useDefaultWoodStrength(tree);
  const isDefault =
    assessment.woodStrengthBasis === woodStrengthBasis &&
    assessment.woodStrengthMPa === woodStrengthMPa;
  return {
    defaultStrengthMPa: woodStrengthMPa,
    isDefault,
    isOutdated: !isDefault && assessment.woodStrengthBasis !== 'override',
    resetStrength: () => editInputs((draft) => ({ ...draft, woodStrengthMPa, woodStrengthBasis })),
  };
}
