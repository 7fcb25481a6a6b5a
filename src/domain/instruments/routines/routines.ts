import type { Capability } from '@/domain/instruments/reading';
import type { Measurand } from '@/domain/measurements/fields';
import type { Measurement, MeasurementSource, Shot } from '@/domain/records';

import type { ReadingKind } from './checkReading';
import { type Estimate, selectHighest, selectMedian } from './estimate';
import * as formulas from './formulas';
import type { Observation } from './observation';

export type Method = Measurement['method'];

export interface RoutineStep {
  target: Shot['target'];
  readingKind: ReadingKind;
  /** Whether height and crown base use the same reading. */
  isShared?: boolean;
}

/** A measurand has at most one routine for each method. */
export interface Routine {
  method: Method;
  label: string;
  source: MeasurementSource;
  requires: Capability[];
  steps: RoutineStep[];
  /** How repeated readings of the last step are combined. The default is the median. */
  usesHighest?: boolean;
  computeEstimate(observationsByStep: Observation[][]): Estimate;
}

function createHeightRoutines(target: 'top' | 'crownBase'): Routine[] {
  // A sine shot ranges a real twig, so it can read too low but never too high.
  const usesHighest = target === 'top';
  return [
    {
      method: 'sine',
      label: 'Two shots',
      source: 'rangefinder',
      requires: ['distance', 'inclination'],
      steps: [
        { target: 'base', readingKind: 'vector', isShared: true },
        { target, readingKind: 'vector' },
      ],
      usesHighest,
      computeEstimate: (observations) =>
        formulas.computeSineHeight(observations, usesHighest ? selectHighest : selectMedian),
    },
    {
      method: 'tangent',
      label: 'Three-point',
      source: 'altimeter',
      requires: ['inclination'],
      steps: [
        { target: 'trunk', readingKind: 'horizontalDistance', isShared: true },
        { target: 'base', readingKind: 'angle', isShared: true },
        { target, readingKind: 'angle' },
      ],
      computeEstimate: formulas.computeTangentHeight,
    },
    {
      method: 'direct',
      label: 'Hypsometer',
      source: 'altimeter',
      requires: ['height'],
      steps: [{ target, readingKind: 'height' }],
      computeEstimate: formulas.computeHypsometerHeight,
    },
    {
      method: 'barometric',
      label: 'Barometer',
      source: 'altimeter',
      requires: ['pressure'],
      steps: [
        { target: 'base', readingKind: 'pressure', isShared: true },
        { target, readingKind: 'pressure' },
        { target: 'base', readingKind: 'pressure' },
      ],
      computeEstimate: formulas.computeBarometricHeight,
    },
  ];
}

function createEdgeSteps(readingKind: ReadingKind): RoutineStep[] {
  return [
    { target: 'firstEdge', readingKind },
    { target: 'secondEdge', readingKind },
  ];
}

const DISTANCE_ROUTINE: Routine = {
  method: 'direct',
  label: 'Direct',
  source: 'rangefinder',
  requires: ['distance'],
  steps: [{ target: 'point', readingKind: 'distance' }],
  computeEstimate: ([observations]) => formulas.computeDistance(observations),
};

const WIDTH_ROUTINES: Routine[] = [
  // Not offered for a connected laser, whose shot at the crown would pass for its width.
  { ...DISTANCE_ROUTINE, requires: ['tape'] },
  {
    method: 'edgeShots',
    label: 'Compass',
    source: 'rangefinder',
    requires: ['distance', 'inclination', 'azimuth'],
    steps: createEdgeSteps('compassVector'),
    computeEstimate: formulas.computeCompassWidth,
  },
  {
    method: 'edgeDifference',
    label: 'In line',
    source: 'rangefinder',
    requires: ['distance', 'inclination'],
    steps: createEdgeSteps('horizontalDistance'),
    computeEstimate: formulas.computeWidthInLine,
  },
  {
    method: 'edgeSum',
    label: 'Below',
    source: 'rangefinder',
    requires: ['distance', 'inclination'],
    steps: createEdgeSteps('horizontalDistance'),
    computeEstimate: formulas.computeWidthFromUnderneath,
  },
];

const GIRTH_ROUTINE: Routine = {
  method: 'girth',
  label: 'Girth',
  source: 'manual',
  requires: ['tape'],
  steps: [{ target: 'trunk', readingKind: 'girth' }],
  computeEstimate: formulas.computeDiameter,
};

const DIAMETER_ROUTINE: Routine = {
  ...GIRTH_ROUTINE,
  method: 'direct',
  label: 'Diameter',
  steps: [{ target: 'trunk', readingKind: 'diameter' }],
};

/** The first routine that the equipment can do is the default. */
export const ROUTINES: Record<Measurand, Routine[]> = {
  heightM: createHeightRoutines('top'),
  crownBaseM: createHeightRoutines('crownBase'),
  crownWidthXM: WIDTH_ROUTINES,
  crownWidthYM: WIDTH_ROUTINES,
  dbhCm: [GIRTH_ROUTINE, DIAMETER_ROUTINE],
  distance: [DISTANCE_ROUTINE],
};

export function findRoutines(measurand: Measurand, capabilities: Capability[]): Routine[] {
  return ROUTINES[measurand].filter(({ requires }) =>
    requires.every((capability) => capabilities.includes(capability)),
  );
}
