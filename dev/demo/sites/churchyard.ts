import type { SiteSpec } from '@dev/demo/types';

export const CHURCHYARD: SiteSpec = {
  name: 'St Mark’s Churchyard',
  exposure: 'suburban',
  startM: [420, 530],
  endM: [590, 560],
  spreadM: 75,
  trees: [
    {
      tag: 'T-015',
      speciesName: 'Common lime',
      size: [27, 5, 13, 84],
      visits: [{ monthsAgo: 45 }, { monthsAgo: 9 }],
    },
    {
      tag: 'T-016',
      speciesName: 'Common lime',
      size: [26, 5, 12.5, 78],
      visits: [{ monthsAgo: 45 }, { monthsAgo: 9 }],
    },
    {
      tag: 'T-017',
      speciesName: 'Common beech',
      size: [25, 5, 18, 92],
      notes: 'Overhangs the lychgate and the pavement.',
      visits: [
        { monthsAgo: 45 },
        {
          monthsAgo: 0.6,
          decay: { method: 'tomogram', extent: 0.4 },
          health: {
            vitality: 'fair',
            defects: ['rootDecay', 'fungalBrackets', 'soilHeave'],
            priority: 'urgent',
            notes: 'Meripilus all round the base, and the soil is lifting on the west side.',
            recommendedWork:
              'The stem is sound but the roots are not. Fence off and arrange a pulling test.',
          },
        },
      ],
    },
    { tag: 'T-018', speciesName: 'Scots pine', size: [19, 11, 7, 46], visits: [{ monthsAgo: 9 }] },
    {
      tag: 'T-019',
      speciesName: 'Horse chestnut',
      size: [21, 3.5, 16, 61],
      visits: [
        { monthsAgo: 35 },
        {
          monthsAgo: 11.5,
          decay: { method: 'drill', extent: 0.62 },
          health: { vitality: 'fair', defects: ['barkDamage'] },
        },
      ],
    },
    {
      tag: 'T-020',
      speciesName: 'English oak',
      size: [18, 3.5, 17, 74],
      visits: [{ monthsAgo: 9 }],
    },
    { tag: 'T-021', speciesName: 'Atlas cedar', size: [20, 3, 13, 80], visits: [{ monthsAgo: 9 }] },
    { tag: 'T-022', speciesName: 'Silver birch', size: [14, 3, 6, 28], visits: [] },
  ],
};
