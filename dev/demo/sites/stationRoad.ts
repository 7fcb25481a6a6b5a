import type { SiteSpec } from '@dev/demo/types';

export const STATION_ROAD: SiteSpec = {
  name: 'Station Road',
  exposure: 'urban',
  startM: [-200, 260],
  endM: [180, 326],
  spreadM: 2,
  trees: [
    {
      tag: 'T-023',
      speciesName: 'London plane',
      size: [24, 6, 16, 72],
      visits: [{ monthsAgo: 52 }, { monthsAgo: 16 }],
    },
    {
      tag: 'T-024',
      speciesName: 'London plane',
      size: [25, 6, 17, 68],
      visits: [{ monthsAgo: 52 }, { monthsAgo: 16 }],
    },
    {
      tag: 'T-025',
      speciesName: 'London plane',
      size: [23, 6, 15, 61],
      visits: [{ monthsAgo: 16 }],
    },
    {
      tag: 'T-026',
      speciesName: 'Silver lime',
      size: [19, 4, 12, 46],
      visits: [
        { monthsAgo: 28 },
        {
          monthsAgo: 4,
          decay: { method: 'drill', extent: 0.5 },
          health: { defects: ['barkDamage'], notes: 'Struck by a vehicle on the road side.' },
        },
      ],
    },
    {
      tag: 'T-027',
      speciesName: 'Norway maple',
      size: [14, 3, 10, 42],
      visits: [{ monthsAgo: 4 }],
    },
    {
      tag: 'T-028',
      speciesName: 'Common hornbeam',
      size: [12, 2.5, 7, 31],
      visits: [{ monthsAgo: 4 }],
    },
    {
      tag: 'T-029',
      speciesName: 'Common lime',
      size: [20, 5, 10, 54],
      visits: [{ monthsAgo: 35.5 }],
    },
    { tag: 'T-030', speciesName: 'Wild cherry', size: [9, 2, 7, 26], visits: [] },
    {
      tag: 'T-031',
      speciesName: 'Horse chestnut',
      size: [22.5, 4, 17, 54],
      notes: 'Over the bus stop.',
      visits: [
        { monthsAgo: 49, decay: { method: 'drill', extent: 0.45 } },
        {
          monthsAgo: 25,
          decay: { method: 'tomogram', extent: 0.66 },
          health: { vitality: 'fair', defects: ['cavity'] },
        },
        {
          monthsAgo: 0.2,
          decay: { method: 'tomogram', extent: 0.8 },
          hasScan: true,
          health: {
            vitality: 'poor',
            defects: ['cavity', 'crack', 'barkDamage'],
            priority: 'urgent',
            notes: 'Bleeding canker. A new crack runs from the cavity up to 2 m.',
            recommendedWork: 'Move the bus stop now, and pollard at 8 m within two weeks.',
          },
        },
      ],
    },
    { tag: 'T-032', speciesName: 'Red horse chestnut', size: [13, 2.5, 10, 47], visits: [] },
  ],
};
