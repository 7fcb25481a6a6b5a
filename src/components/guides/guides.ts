import { ASSESSING_GUIDES } from './assessingGuides';
import { MEASURING_GUIDES } from './measuringGuides';

export const GUIDES = { ...MEASURING_GUIDES, ...ASSESSING_GUIDES };

export type GuideId = keyof typeof GUIDES;

export const GUIDE_GROUPS = [
  { title: 'Measuring', guideIds: Object.keys(MEASURING_GUIDES) as GuideId[] },
  { title: 'Assessing', guideIds: Object.keys(ASSESSING_GUIDES) as GuideId[] },
];
