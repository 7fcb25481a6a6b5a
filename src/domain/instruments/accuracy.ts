/** The uncertainty of one reading. */
export interface Accuracy {
  distanceM: number;
  inclinationDeg: number;
  azimuthDeg: number;
  /** Of the instrument's own height result. */
  heightFraction: number;
}

const FORESTRY_LASER: Accuracy = {
  distanceM: 0.3,
  inclinationDeg: 0.25,
  azimuthDeg: 1,
  heightFraction: 0.02,
};

/** One assumption for each class of instrument. docs/measuring.md gives the basis of each. */
export const ACCURACIES = {
  forestryLaser: FORESTRY_LASER,
  laserMeasure: { ...FORESTRY_LASER, distanceM: 0.01, inclinationDeg: 0.5 },
  handInstrument: { distanceM: 0.3, inclinationDeg: 0.5, azimuthDeg: 2, heightFraction: 0.025 },
} satisfies Record<string, Accuracy>;

export const PHONE_INCLINATION_UNCERTAINTY_DEG = 1;
export const PRESSURE_DIFFERENCE_UNCERTAINTY_HPA = 0.12;
export const TAPE_UNCERTAINTY_FRACTION = 0.02;
