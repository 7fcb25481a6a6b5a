import { describeLidarRange } from '@/domain/capture/lidarGuidance';
import { formatNumber, formatPercent } from '@/domain/numbers';
import { MAX_ADVISABLE_FRACTION } from '@/domain/statics/crownReduction';
import { HURRICANE_WIND_SPEED } from '@/domain/statics/safetyFactor';
import { EXPOSURE_FACTORS } from '@/domain/statics/windLoad';
import { MIN_MONITOR_SAFETY_FACTOR, MIN_STABLE_SAFETY_FACTOR } from '@/domain/treeStatus';

import {
  LeverIllustration,
  OutlineIllustration,
  ReductionIllustration,
  ScanWalkIllustration,
  TomogramIllustration,
  WindIllustration,
} from './assessingIllustrations';
import type { Guide } from './guide';

const scan: Guide = {
  title: 'Scanning a trunk',
  subtitle: 'LiDAR, photos or a scan file',
  icon: 'cube-scan',
  caution: 'A scan takes ivy and shoots for wood, which makes the trunk look stronger than it is.',
  getSections: (units) => [
    {
      heading: 'One slow circuit',
      illustration: {
        Drawing: ScanWalkIllustration,
        summary: 'A phone carried in a circle round a trunk.',
      },
      points: [
        'Clear grass, ivy and shoots from the foot of the trunk.',
        `Walk right round, about ${units.formatQuantity('length', 1.5)} from the bark, sweeping from the ground to head height.`,
        'With photos, start on the north side and move half a step between each. Even light works best.',
        describeLidarRange(units),
      ],
    },
  ],
};

const sections: Guide = {
  title: 'Cross-sections',
  subtitle: 'Which heights, and which shape',
  icon: 'vector-polygon',
  caution: 'Only the sections that you add are checked. A weak point between them is missed.',
  getSections: () => [
    {
      heading: 'Choosing sections',
      illustration: {
        Drawing: OutlineIllustration,
        summary: 'A fluted outline inside the circle that a tape would give.',
      },
      points: [
        'Add a section at each cavity, fruiting body, wound or narrowing below the crown.',
        'A tape bridges the flutes, so a circle overstates a buttressed trunk. Use a scanned or drawn outline there.',
        'Bark carries no load. Deduct it where it is thick.',
      ],
    },
  ],
};

const tomography: Guide = {
  title: 'Decay',
  subtitle: 'Tomograms and drawn cavities',
  icon: 'waveform',
  caution: 'A section with no decay data is assumed solid.',
  getSections: () => [
    {
      heading: 'From sound to decay',
      illustration: {
        Drawing: TomogramIllustration,
        summary: 'Sensors round a trunk, with sound paths through a decayed area.',
      },
      points: [
        'Sound is slow in decayed wood. Points below 70% of the sound-wood velocity count as decay, which carries no load.',
        'Export the tomogram as a CSV file with the columns x_m, y_m and velocity_ms.',
        'The file has no north. Turn and move it until it matches the trunk.',
        'Draw an open cavity right out to the bark. It costs far more strength than a closed one.',
      ],
    },
  ],
};

const wind: Guide = {
  title: 'Site and wind',
  subtitle: 'Gusts, shelter and wood strength',
  icon: 'weather-windy',
  caution:
    'A wind map gives a mean speed, not a gust. Unconverted, it yields less than half the real load.',
  getSections: (units) => [
    {
      heading: 'The design storm',
      illustration: { Drawing: WindIllustration, summary: 'Wind blowing against a crown.' },
      points: [
        'Enter the peak gust in open country. Twice the speed is four times the load.',
        `Shelter cuts the speed to ${formatPercent(EXPOSURE_FACTORS.suburban)} in suburbs and ${formatPercent(EXPOSURE_FACTORS.urban)} in towns. Choose Open for a tree that stands above its surroundings.`,
        `Each result also shows the factor at hurricane force, ${units.formatQuantity('windSpeed', HURRICANE_WIND_SPEED, 1)}.`,
        'Wood strength is a cautious figure for green wood in compression, which is how stems give way.',
      ],
    },
  ],
};

const reduction: Guide = {
  title: 'Crown reduction',
  subtitle: 'An alternative to felling',
  icon: 'content-cut',
  caution: 'The crown grows back and decay goes on, so set a date to re-inspect.',
  getSections: () => [
    {
      heading: 'Why a little goes far',
      illustration: {
        Drawing: ReductionIllustration,
        summary: 'A reduced crown inside its former outline.',
      },
      points: [
        'A smaller crown catches less wind, and a lower one has less leverage on the stem.',
        'Choose the lightest reduction that reaches the safety factor you need.',
        `Beyond ${formatPercent(MAX_ADVISABLE_FRACTION)} the tree may not recover well. Consider staging the work, or moving the target.`,
      ],
    },
  ],
};

const method: Guide = {
  title: 'The safety factor',
  subtitle: 'What it means, and what it leaves out',
  icon: 'gauge',
  caution:
    'It covers stem breakage at the measured sections. It does not cover uprooting, forks, branches, torsion, shell buckling or the weight of a leaning tree.',
  getSections: () => [
    {
      heading: 'How it is worked out',
      illustration: {
        Drawing: LeverIllustration,
        summary: 'Wind on the crown, and the lever from there down to a section.',
      },
      points: [
        'The gust pushes on the crown, taken as an ellipse of its larger width.',
        'That force acts at mid-crown, and bends each section through the lever between them.',
        'The sound wood resists. Each section is tested in eight directions, and the weakest counts.',
        'The factor is what the weakest section can bear, divided by what the storm asks of it.',
      ],
    },
    {
      heading: 'Reading it',
      points: [
        `From ${formatNumber(MIN_STABLE_SAFETY_FACTOR, 1)} up, the stem is Stable.`,
        `Below ${formatNumber(MIN_MONITOR_SAFETY_FACTOR, 1)} it is Critical: the design storm could break it. In between, Monitor.`,
        'Where the method has a choice it takes the cautious one, and it rounds down.',
      ],
    },
  ],
};

export const ASSESSING_GUIDES = { scan, sections, tomography, wind, reduction, method };
