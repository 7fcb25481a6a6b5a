import type { Measurement, MeasurementSource } from '@/domain/records';

export const SOURCE_LABELS: Record<MeasurementSource, string> = {
  manual: 'Manual',
  rangefinder: 'Range finder',
  altimeter: 'Altimeter',
  scan: 'Scan',
};

export const METHOD_LABELS: Record<Measurement['method'], string> = {
  direct: 'Direct reading',
  girth: 'Girth tape',
  sine: 'Two shots (sine)',
  tangent: 'Three-point (tangent)',
  barometric: 'Air pressure',
  edgeShots: 'Edge shots with compass',
  edgeSum: 'Edge shots from under the crown',
  edgeDifference: 'Edge shots in line',
  scan: 'Point cloud',
};
