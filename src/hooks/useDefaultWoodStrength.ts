import type { TreeSpecies } from '@/domain/inventory/taxonIndex';
import { type DefaultWoodStrength, getDefaultWoodStrength } from '@/domain/inventory/woodStrength';

import { useTaxonIndex } from './useTaxonIndex';

export function useDefaultWoodStrength(tree: TreeSpecies): DefaultWoodStrength {
  return getDefaultWoodStrength(useTaxonIndex(), tree);
}
