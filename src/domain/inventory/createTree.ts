import type { Tree } from '@/domain/records';

/** The fields of a tree that the user enters. */
export type TreeFields = Pick<
  Tree,
  'tag' | 'speciesName' | 'taxonId' | 'lat' | 'lon' | 'siteName' | 'notes'
>;

export function createTree(
  fields: TreeFields,
  identity: Pick<Tree, 'id' | 'ownerId' | 'createdAt'>,
): Tree {
  return {
    ...fields,
    ...identity,
    status: 'unassessed',
    latestSafetyFactor: null,
    lastAssessedAt: null,
    updatedAt: identity.createdAt,
  };
}
