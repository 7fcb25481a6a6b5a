import type { SiteSpec } from '@dev/demo/types';

export const RIVERSIDE_WALK: SiteSpec = {
  name: 'Riverside Walk',
  exposure: 'open',
  startM: [-560, -350],
  endM: [-230, -322],
  spreadM: 6,
  trees: [
    {
      tag: 'T-033',
      speciesName: 'White willow',
      size: [21, 3, 17, 72],
      visits: [
        { monthsAgo: 31, decay: { method: 'drill', extent: 0.5 } },
        {
          monthsAgo: 2.4,
          decay: { method: 'drill', extent: 0.76 },
          health: {
            vitality: 'fair',
            defects: ['cavity', 'weakFork'],
            priority: 'routine',
            recommendedWork: 'Pollard at 4 m before the spring. Keep the stem as habitat.',
          },
        },
      ],
    },
    {
      tag: 'T-034',
      speciesName: 'White willow',
      size: [18, 3, 14, 66],
      visits: [{ monthsAgo: 31 }, { monthsAgo: 7 }],
    },
    { tag: 'T-035', speciesName: 'Common alder', size: [17, 4, 8, 49], visits: [{ monthsAgo: 7 }] },
    {
      tag: 'T-036',
      speciesName: 'Black poplar',
      size: [30, 6, 18, 92],
      notes: 'A native black poplar, one of few in the county.',
      visits: [
        { monthsAgo: 55 },
        { monthsAgo: 31, decay: { method: 'drill', extent: 0.45 } },
        {
          monthsAgo: 7,
          decay: { method: 'tomogram', extent: 0.66 },
          health: { defects: ['cavity'], priority: 'routine' },
        },
      ],
    },
    {
      tag: 'T-037',
      speciesName: 'Common alder',
      size: [15, 3.5, 7, 41],
      visits: [{ monthsAgo: 7 }],
    },
    {
      tag: 'T-038',
      speciesName: 'Common ash',
      size: [22, 6, 14, 54],
      visits: [{ monthsAgo: 14, health: { vitality: 'fair', defects: ['dieback'] } }],
    },
    { tag: 'T-039', speciesName: 'English oak', size: [17, 3, 15, 69], visits: [{ monthsAgo: 7 }] },
    { tag: 'T-040', speciesName: 'Common alder', size: [13, 3, 6, 33], visits: [] },
  ],
};
