import type { Scan } from '@/domain/records';

const METHOD_TITLES: Record<Scan['method'], string> = {
  lidar: 'LiDAR scan',
  photo: 'Photo set',
  import: 'Imported scan',
};

export function getScanTitle(scan: Pick<Scan, 'method' | 'sourceFileName'>): string {
  return scan.sourceFileName ?? METHOD_TITLES[scan.method];
}
