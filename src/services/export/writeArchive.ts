import { hasResult, type AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { AssessmentRow } from '@/domain/export/assessmentColumns';
import { createExportTables } from '@/domain/export/exportTables';
import { formatResultName, UniqueNames } from '@/domain/export/fileNames';
import type { TaxonIndex } from '@/domain/inventory/taxonIndex';
import type { Assessment, Tree } from '@/domain/records';
import type { TaskOptions } from '@/domain/task';
import type { TreeSummary } from '@/domain/treeSummary';
import type { UnitFormatter } from '@/domain/units';

import { createProgressReporter } from './progressReporter';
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

/** The progress at which every tree has been read and the tables are written. */
const TABLES_START_PROGRESS = 0.8;

/** Writes the export ZIP. It holds the tables' text, one tree's assessments and one image. */
export async function writeArchive(
  { trees, readAssessments, renderResult, taxonIndex, units }: ArchiveSource,
  appendBytes: (bytes: Uint8Array) => void,
  options: TaskOptions = {},
): Promise<void> {
  const zip = new ZipWriter(appendBytes);
  const tables = createExportTables(taxonIndex, units);
  const imageNames = new UniqueNames();
  const reportProgress = createProgressReporter(options);
  const progressPerTree = TABLES_START_PROGRESS / trees.length;
  const progressPerTable = (1 - TABLES_START_PROGRESS) / tables.files.length;

  async function addImage(tree: Tree, assessment: Assessment): Promise<string | null> {
    if (!renderResult || !hasResult(assessment)) return null;
    const path = `results/${imageNames.reserveName(formatResultName(tree.tag, assessment))}.png`;
    await zip.addFile(path, await renderResult(tree, assessment));
    return path;
  }

  for (const [treeIndex, tree] of trees.entries()) {
    const assessments = await readAssessments(tree.id);
    const rows: AssessmentRow[] = [];
    await reportProgress(treeIndex * progressPerTree);
    for (const assessment of assessments) {
      rows.push({ ...assessment, tag: tree.tag, imagePath: await addImage(tree, assessment) });
      await reportProgress((treeIndex + rows.length / assessments.length) * progressPerTree);
    }
    tables.addTree(tree, rows);
  }
  for (const [fileIndex, { path, getText }] of tables.files.entries()) {
    await zip.addFile(path, new TextEncoder().encode(getText()));
    await reportProgress(TABLES_START_PROGRESS + (fileIndex + 1) * progressPerTable);
  }
  zip.writeDirectory();
}
