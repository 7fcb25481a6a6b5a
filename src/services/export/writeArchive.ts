import { hasResult, type AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatCsv, formatCsvRows } from '@/domain/csv/formatCsv';
import { createAssessmentColumns, type AssessmentRow } from '@/domain/export/assessmentColumns';
import { formatResultName, UniqueNames } from '@/domain/export/fileNames';
import { formatTreesGeoJson } from '@/domain/export/formatTreesGeoJson';
import { createSectionColumns, listSectionRows } from '@/domain/export/sectionColumns';
import { formatTreesCsv } from '@/domain/inventory/formatTreesCsv';
import type { TaxonIndex } from '@/domain/inventory/taxonIndex';
import type { Assessment, Tree } from '@/domain/records';
import { TaskCancelledError, type TaskOptions } from '@/domain/task';
import type { TreeSummary } from '@/domain/treeSummary';
import type { UnitFormatter } from '@/domain/units';

import { ZipWriter } from './zipWriter';

export type ResultRenderer = (tree: Tree, assessment: AssessmentWithResult) => Promise<Uint8Array>;

export interface ArchiveSource {
  trees: readonly TreeSummary[];
  readAssessments: (treeId: string) => Promise<Assessment[]>;
  /** Returns a PNG. Null leaves the images out. */
  renderResult: ResultRenderer | null;
  taxonIndex: TaxonIndex;
  units: UnitFormatter;
}

/** Writes the export ZIP. It holds the tables' text, one tree's assessments and one image. */
export async function writeArchive(
  { trees, readAssessments, renderResult, taxonIndex, units }: ArchiveSource,
  appendBytes: (bytes: Uint8Array) => void,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const zip = new ZipWriter(appendBytes);
  const imageNames = new UniqueNames();
  const assessmentColumns = createAssessmentColumns(units);
  const sectionColumns = createSectionColumns(units);
  const assessmentLines = [formatCsv(assessmentColumns, [])];
  const sectionLines = [formatCsv(sectionColumns, [])];

  /** Rounds down to whole percent, so that a long list of trees causes few renders. */
  function reportProgress(completedTreeCount: number): void {
    if (signal?.aborted) throw new TaskCancelledError();
    onProgress?.(Math.floor((100 * completedTreeCount) / trees.length) / 100);
  }

  async function addImage(tree: Tree, assessment: Assessment): Promise<string | null> {
    if (!renderResult || !hasResult(assessment)) return null;
    const path = `results/${imageNames.reserveName(formatResultName(tree.tag, assessment))}.png`;
    await zip.addFile(path, await renderResult(tree, assessment));
    return path;
  }

  function addRows(row: AssessmentRow): void {
    assessmentLines.push(formatCsvRows(assessmentColumns, [row]));
    sectionLines.push(formatCsvRows(sectionColumns, listSectionRows(row)));
  }

  function addText(path: string, text: string): Promise<void> {
    return zip.addFile(path, new TextEncoder().encode(text));
  }

  for (const [treeIndex, tree] of trees.entries()) {
    const assessments = await readAssessments(tree.id);
    reportProgress(treeIndex);
    for (const [index, assessment] of assessments.entries()) {
      addRows({ ...assessment, tag: tree.tag, imagePath: await addImage(tree, assessment) });
      reportProgress(treeIndex + (index + 1) / assessments.length);
    }
  }
  await addText('trees.csv', formatTreesCsv(trees, taxonIndex));
  await addText('assessments.csv', assessmentLines.join(''));
  await addText('cross-sections.csv', sectionLines.join(''));
  await addText('trees.geojson', formatTreesGeoJson(trees, taxonIndex));
  zip.writeDirectory();
}
