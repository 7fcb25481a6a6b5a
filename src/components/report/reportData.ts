import type { ResultProps } from '@/components/result/resultProps';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { HealthPhoto } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

export interface ReportPhoto extends HealthPhoto {
  /** Null if the photo is not on this device and could not be downloaded. */
  dataUri: string | null;
}

export interface ReportData extends ResultProps {
  scientificName: string | null;
  /** What the tree's current species gives. */
  defaultStrengthMPa: number;
  assessorName: string;
  /** Every final assessment of the tree, oldest first. */
  finals: AssessmentWithResult[];
  photos: ReportPhoto[];
  units: UnitFormatter;
}
