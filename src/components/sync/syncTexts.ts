import type { Table } from '@/services/storage/types';

export const SAVE_FAILED_MESSAGE = 'That could not be saved. Free some storage and try again.';

export const RECORD_NOUNS: Record<Table, string> = {
  users: 'Profile',
  trees: 'Tree',
  assessments: 'Assessment',
  scans: 'Scan',
};
