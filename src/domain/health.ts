import dayjs from 'dayjs';

import { formatCalendarDate } from './dates';
import { formatCount } from './numbers';
import type { Health, Priority } from './records';

export type Vitality = NonNullable<Health['vitality']>;
export type Defect = Health['defects'][number];

export const MAX_PHOTO_COUNT = 24;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;

/** From best to worst. */
export const VITALITIES: readonly Vitality[] = ['good', 'fair', 'poor', 'dead'];

export const VITALITY_LABELS: Record<Vitality, string> = {
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  dead: 'Dead',
};

export const DEFECT_LABELS: Record<Defect, string> = {
  rootDecay: 'Root decay',
  crack: 'Crack',
  weakFork: 'Weak fork',
  soilHeave: 'Soil heave',
  cavity: 'Cavity',
  fungalBrackets: 'Fungal brackets',
  deadwood: 'Deadwood',
  dieback: 'Dieback',
  barkDamage: 'Bark damage',
};

export const DEFECTS = Object.keys(DEFECT_LABELS) as Defect[];

/** From least to most pressing. */
export const PRIORITIES: readonly Priority[] = ['none', 'routine', 'urgent'];

export const PRIORITY_LABELS: Record<Priority, string> = {
  none: 'None',
  routine: 'Routine',
  urgent: 'Urgent',
};

/** Defects that can make a tree fail, whatever its safety factor against stem breakage. */
const UNMODELLED_DEFECTS: readonly Defect[] = ['rootDecay', 'crack', 'weakFork', 'soilHeave'];

/** Returns the defects that call for a priority, or none once a priority is set. */
export function findUnprioritisedDefects({ defects, priority }: Health): Defect[] {
  if (priority !== 'none') return [];
  return defects.filter((defect) => UNMODELLED_DEFECTS.includes(defect));
}

/** Returns a list such as "Root decay, crack". */
export function describeDefects(defects: Defect[]): string {
  return defects
    .map((defect) => DEFECT_LABELS[defect])
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}

function describeVitality(vitality: Vitality): string {
  return vitality === 'dead' ? VITALITY_LABELS.dead : `${VITALITY_LABELS[vitality]} vitality`;
}

/** Returns a line such as "Fair vitality · 2 defects", or null when nothing is recorded. */
export function summariseHealth(health: Health): string | null {
  const parts = [
    health.priority !== 'none' && PRIORITY_LABELS[health.priority],
    health.vitality && describeVitality(health.vitality),
    health.defects.length > 0 && formatCount(health.defects.length, 'defect'),
    health.photos.length > 0 && formatCount(health.photos.length, 'photo'),
    (health.notes || health.recommendedWork) && 'Notes',
    health.nextInspectionOn && 'Next inspection set',
  ];
  return parts.filter(Boolean).join(' · ') || null;
}

export function computeInspectionDate(startDate: Date, intervalMonths: number): string {
  return formatCalendarDate(dayjs(startDate).add(intervalMonths, 'month').toDate());
}
