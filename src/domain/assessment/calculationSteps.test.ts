import { createCircle } from '@/domain/geometry/shapes';
import { UNIT_FORMATTERS, type UnitFormatter } from '@/domain/units';
import { createTestCrossSection } from '@/testing/records';

import { listCalculationSteps } from './calculationSteps';
import { createTestComputedAssessment } from './testing/assessments';

function listEquations(units: UnitFormatter) {
  const crossSections = [createTestCrossSection({ decayPolygons: [createCircle(0.15)] })];
  const assessment = createTestComputedAssessment({ crossSections });
  return listCalculationSteps(assessment, assessment.result.sections[0], units).map(
    ({ substitution, result }) => `${substitution} = ${result}`,
  );
}

it('carries each result into the next step', () => {
  expect(listEquations(UNIT_FORMATTERS.metric)).toEqual([
    'π/4 × 10 m × (20 m − 6 m) = 110 m²',
    '25 m/s × 1 = 25 m/s',
    '0.5 × 1.226 kg/m³ × (25 m/s)² × 0.25 × 110 m² = 10.53 kN',
    '(20 m + 6 m) ÷ 2 = 13 m',
    '10.53 kN × (13 m − 1 m) = 126.4 kN·m',
    '0.02119 m³ solid − 0.001324 m³ lost to decay = 0.01986 m³',
    '40 MPa × 0.01986 m³ × 1,000 = 794.6 kN·m',
    '794.6 kN·m ÷ 126.4 kN·m = 6.28',
  ]);
});

it('uses the customary 0.00256 psf per mph² in imperial units', () => {
  expect(listEquations(UNIT_FORMATTERS.imperial)).toContain(
    '0.002559 × (55.92 mph)² × 0.25 × 1,184 ft² = 2,368 lbf',
  );
});
