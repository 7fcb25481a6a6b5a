import type { SiteSpec, TreeSpec } from '@dev/demo/types';

/** Six years of spreading decay, with tomograms and a scan. Its status falls to monitor. */
export const FEATURED_TREE: TreeSpec = {
  tag: 'T-014',
  speciesName: 'Small-leaved lime',
  size: [24.6, 5.2, 16.4, 71],
  notes: 'Beside the main path, 12 m from the bandstand. Old pruning wound on the south side.',
  visits: [
    { monthsAgo: 70 },
    { monthsAgo: 46, decay: { method: 'drill', extent: 0.42 } },
    { monthsAgo: 22, decay: { method: 'tomogram', extent: 0.62 }, health: { defects: ['cavity'] } },
    {
      monthsAgo: 0.1,
      decay: { method: 'tomogram', extent: 0.75 },
      hasScan: true,
      health: {
        vitality: 'fair',
        defects: ['cavity', 'fungalBrackets'],
        priority: 'routine',
        notes:
          'Ganoderma brackets at 0.4 m on the south side. Leaves are small in the upper crown.',
        recommendedWork: 'Reduce the crown before next winter and repeat the tomogram in a year.',
      },
    },
  ],
};

export const ABBEY_PARK: SiteSpec = {
  name: 'Abbey Park',
  exposure: 'suburban',
  startM: [-10, 170],
  endM: [50, -190],
  spreadM: 140,
  trees: [
    {
      tag: 'T-001',
      speciesName: 'Common beech',
      size: [26, 4.5, 19, 104],
      visits: [{ monthsAgo: 38 }, { monthsAgo: 3 }],
    },
    {
      tag: 'T-002',
      speciesName: 'English oak',
      size: [24, 3.8, 24, 102],
      notes: 'Veteran oak with a Tree Preservation Order. Bats roost in the north limb.',
      visits: [
        { monthsAgo: 98 },
        { monthsAgo: 74 },
        { monthsAgo: 50, decay: { method: 'drill', extent: 0.68 } },
        { monthsAgo: 26, decay: { method: 'drill', extent: 0.7 } },
        {
          monthsAgo: 1.7,
          decay: { method: 'tomogram', extent: 0.79 },
          hasScan: true,
          health: {
            defects: ['cavity', 'deadwood'],
            notes: 'Hollow, but the wall is thick and still growing. Retain.',
          },
        },
      ],
    },
    {
      tag: 'T-003',
      speciesName: 'Cedar of Lebanon',
      size: [22, 4, 20, 112],
      visits: [{ monthsAgo: 8 }],
    },
    {
      tag: 'T-004',
      speciesName: 'Sweet chestnut',
      size: [19, 3.5, 14, 76],
      visits: [{ monthsAgo: 40 }, { monthsAgo: 5 }],
    },
    {
      tag: 'T-005',
      speciesName: 'Silver birch',
      size: [16, 3, 7.5, 34],
      visits: [{ monthsAgo: 5 }],
    },
    {
      tag: 'T-006',
      speciesName: 'Common ash',
      size: [23, 6, 15, 56],
      visits: [
        { monthsAgo: 37 },
        {
          monthsAgo: 13,
          decay: { method: 'drill', extent: 0.68 },
          health: {
            vitality: 'poor',
            defects: ['dieback', 'deadwood'],
            priority: 'routine',
            notes: 'Ash dieback in about a third of the crown.',
            recommendedWork: 'Remove deadwood over the path.',
          },
        },
        { monthsAgo: 0.03, isDraft: true },
      ],
    },
    {
      tag: 'T-007',
      speciesName: 'London plane',
      size: [29, 6, 21, 96],
      visits: [{ monthsAgo: 63 }, { monthsAgo: 33 }, { monthsAgo: 3.2 }],
    },
    FEATURED_TREE,
    {
      tag: 'T-008',
      speciesName: 'Common hornbeam',
      size: [15, 2.5, 12, 48],
      visits: [{ monthsAgo: 11 }],
    },
    { tag: 'T-009', speciesName: 'Scots pine', size: [21, 12, 8, 52], visits: [{ monthsAgo: 39 }] },
    {
      tag: 'T-010',
      speciesName: 'Norway maple',
      size: [18, 3, 14, 52],
      visits: [{ monthsAgo: 30 }, { monthsAgo: 6 }],
    },
    {
      tag: 'T-011',
      speciesName: 'Wild cherry',
      size: [12, 2.2, 9, 36],
      visits: [{ monthsAgo: 6 }],
    },
    { tag: 'T-012', speciesName: 'Copper beech', size: [20, 3, 17, 82], visits: [] },
    { tag: 'T-013', speciesName: 'Deodar cedar', size: [17, 2, 10, 58], visits: [] },
  ],
};
