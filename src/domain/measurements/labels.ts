import type { Measurement, MeasurementSource, Shot } from '@/domain/records';

import type { Measurand } from './fields';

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

export const TARGET_LABELS: Record<Shot['target'], string> = {
  top: 'Highest twig',
  base: 'Trunk base',
  crownBase: 'Crown base',
  trunk: 'Trunk',
  firstEdge: 'First edge',
  secondEdge: 'Second edge',
  point: 'Distance',
};

export const SHORT_LABELS: Record<Measurand, string> = {
  heightM: 'Height',
  crownBaseM: 'Crown base',
  crownWidthXM: 'Width',
  crownWidthYM: 'Across',
  dbhCm: 'DBH',
  distance: 'Distance',
};
