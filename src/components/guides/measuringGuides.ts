import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';

import type { Guide } from './guide';
import {
  CrownBaseIllustration,
  CrownWidthIllustration,
  TapeIllustration,
  ThreePointIllustration,
  TwoShotIllustration,
} from './measuringIllustrations';

const height: Guide = {
  title: 'Tree height',
  subtitle: 'Laser, clinometer or barometer',
  icon: 'arrow-expand-vertical',
  caution: 'Reading low is the unsafe mistake: 5% short makes a typical tree look 12% safer.',
  getSections: (units) => [
    {
      heading: 'Two shots, with a laser',
      illustration: {
        Drawing: TwoShotIllustration,
        summary: 'Sight lines to the trunk base and the highest twig.',
      },
      points: [
        'Stand about a tree’s height away, where you can see both base and top. A slope needs no correction.',
        'Shoot the trunk base, then the highest twig, from the same spot.',
        'Try several twigs. The nearest often looks highest and isn’t. The highest reading counts.',
      ],
    },
    {
      heading: 'Three-point, with a clinometer',
      illustration: {
        Drawing: ThreePointIllustration,
        summary: 'A distance to the trunk, and angles to its base and top.',
      },
      points: [
        'Measure the distance to the trunk, then the angles to base and top. Your phone can take the angles.',
        'This assumes that the top is straight above the base. Stand side-on to any lean.',
      ],
    },
    {
      heading: 'Barometer, on a climb',
      points: [
        'Read the air pressure at the base, at the top and at the base again, with one sensor.',
        `It is good to about ${units.formatQuantity('length', 1.3)} on a calm day, so use it as a check.`,
      ],
    },
  ],
};

const crown: Guide = {
  title: 'Crown',
  subtitle: 'Crown base and both widths',
  icon: 'tree-outline',
  caution: 'The wind load uses the larger width, so take care to find the widest spread.',
  getSections: () => [
    {
      heading: 'Crown base',
      illustration: {
        Drawing: CrownBaseIllustration,
        summary: 'Sight lines to the trunk base and the lowest foliage.',
      },
      points: [
        'Aim at the lowest live foliage of the main crown.',
        'Leave out dead branches, epicormic shoots and a lone low branch.',
      ],
    },
    {
      heading: 'Crown width',
      illustration: {
        Drawing: CrownWidthIllustration,
        summary: 'A crown from above, with sight lines to two opposite edges.',
      },
      points: [
        'Walk round the tree to find the widest spread. The second width is at right angles to it.',
        'With a compass laser, shoot the outermost twig that you see on each side, from one spot. Stand at least one and a half crown widths from the trunk.',
        'Without a compass, stand in line with both edges: outside the crown, or below it beside the trunk.',
      ],
    },
  ],
};

const dbh: Guide = {
  title: 'DBH',
  subtitle: 'Diameter at breast height',
  icon: 'tape-measure',
  caution: 'A diameter tape has girth on one face and diameter on the other. Check which you read.',
  getSections: (units) => [
    {
      heading: 'Where to measure',
      illustration: {
        Drawing: TapeIllustration,
        summary: 'A tape round a trunk, at breast height on the uphill side.',
      },
      points: [
        `Measure ${units.formatQuantity('length', BREAST_HEIGHT_M)} above the ground, on the uphill side.`,
        'Keep the tape taut, square to the stem and under any ivy.',
        'With callipers, take two readings at right angles.',
      ],
    },
    {
      heading: 'Awkward stems',
      points: [
        'At a burr, branch or low fork, measure the narrowest point below it and note the height.',
        'On a leaning tree, measure breast height along the stem.',
      ],
    },
  ],
};

export const MEASURING_GUIDES = { height, crown, dbh };
