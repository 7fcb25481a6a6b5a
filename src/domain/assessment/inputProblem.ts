import type { Point } from '@/domain/geometry/types';
import type { Limits, NumericField } from '@/domain/statics/inputLimits';

/** The route name of the wizard step that holds an input. */
export type InputStep = 'Measurements' | 'CrossSections' | 'Tomography' | 'SiteAndWind';

export type FieldViolation =
  | { code: 'missing'; field: NumericField | 'exposure' | 'crossSections' }
  | { code: 'choicePending'; field: NumericField }
  | { code: 'outOfRange'; field: NumericField; value: number; limits: Limits }
  | { code: 'crownBaseNotBelowHeight'; field: 'crownBaseM'; value: number; heightM: number };

export type SectionViolation =
  | { code: 'sectionHeightOutOfRange'; field: 'sectionHeightM'; limits: Limits }
  | { code: 'sectionNotBelowLoad'; field: 'sectionHeightM'; loadHeightM: number }
  | { code: 'tooFewVertices'; field: 'outline' | 'decayPolygons'; vertexCount: number }
  | { code: 'noArea'; field: 'outline' | 'decayPolygons' }
  | { code: 'selfIntersection'; field: 'outline' | 'decayPolygons'; position: Point }
  | { code: 'barkOutOfRange'; field: 'barkThicknessCm'; value: number; limits: Limits }
  | { code: 'decayOutsideOutline'; field: 'decayPolygons'; polygonIndex: number };

/** A missing or invalid input that prevents Compute, with the wizard step that fixes it. */
export type InputProblem = { step: InputStep } & (
  | (FieldViolation & { sectionId?: undefined })
  | (SectionViolation & { sectionId: string; sectionHeightM: number })
);

export class InvalidInputError extends RangeError {
  constructor(problems: InputProblem[]) {
    const descriptions = problems.map(
      ({ field, code, step: _step, ...values }) => `${field}: ${code} ${JSON.stringify(values)}`,
    );
    super(`invalid assessment input: ${descriptions.join('; ')}`);
  }
}
