import { ASSESSING_GUIDES } from '@/components/guides/assessingGuides';
import { getComputedSection } from '@/domain/assessment/computedSections';
import { listCalculationSteps } from '@/domain/assessment/calculationSteps';
import { describeMeasuredInputs, describeSiteInputs } from '@/domain/assessment/describeInputs';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { describeAllowances } from '@/domain/statics/describeAllowances';

import { html, type Html } from './html';
import type { ReportData } from './reportData';
import { renderChapter, renderInputTable, renderNote } from './reportParts';

export function renderInputs({ assessment, units }: ReportData): Html {
  const inputs = [
    ...describeMeasuredInputs(assessment, units),
    ...describeSiteInputs(assessment, units),
  ];
  return renderChapter('Inputs and their sources', [renderInputTable(inputs)]);
}

export function renderCalculation({ assessment, units }: ReportData): Html {
  const { result } = getComputedSection(assessment);
  const rows = listCalculationSteps(assessment, result, units).map(
    (step) =>
      html`<tr>
        <th>${step.title}</th>
        <td><small>${step.formula}</small>${step.substitution}</td>
        <td class="total">${step.result}</td>
      </tr>`,
  );
  return renderChapter(`Calculation at ${formatSectionHeight(result.heightM, units)}`, [
    html`<table class="steps">
      ${rows}
    </table>`,
  ]);
}

export function renderMethod({ assessment, units }: ReportData): Html {
  const { uncertainty, methodVersion } = assessment.result;
  const guideSections = ASSESSING_GUIDES.method.getSections(units);
  const notes = [
    ...guideSections.map(({ heading, points }) => renderNote(heading, points.join(' '))),
    renderNote('Critical wind', 'The gust speed at which the safety factor falls to 1.0.'),
    renderNote('Factor range', describeAllowances(uncertainty, units)),
  ];
  return renderChapter(`Method (version ${methodVersion})`, [notes]);
}
