import type { Assessment } from '@/domain/records';
import { summariseAssessment, type AssessmentSummary } from '@/domain/treeSummary';
import { Emitter } from '@/services/emitter';

import { Collection, type CachedCollection, type KeyValueStorage } from './collection';

/** Assessments are read on demand; only their summaries stay in memory. */
export class AssessmentTable extends Collection<Assessment> {
  readonly writes = new Emitter<readonly Assessment[]>();
  private readonly idsByTreeId = new Map<string, Set<string>>();
  private readonly openCountsById = new Map<string, number>();

  constructor(
    storage: KeyValueStorage,
    keyPrefix: string,
    readonly summaries: CachedCollection<AssessmentSummary>,
  ) {
    super(storage, keyPrefix, (assessment) => assessment.id);
    summaries.changes.subscribe(({ written, removed }) => {
      for (const { id, treeId } of removed) this.idsByTreeId.get(treeId)?.delete(id);
      for (const { id, treeId } of written) {
        const ids = this.idsByTreeId.get(treeId) ?? new Set();
        this.idsByTreeId.set(treeId, ids.add(id));
      }
    });
  }

  listTreeAssessmentIds(treeId: string): string[] {
    return [...(this.idsByTreeId.get(treeId) ?? [])];
  }

  listTreeSummaries(treeId: string): AssessmentSummary[] {
    return this.listTreeAssessmentIds(treeId).flatMap((id) => this.summaries.get(id) ?? []);
  }

  /** Marks the assessment as open for editing until the returned function is called. Calls nest. */
  markOpen(id: string): () => void {
    this.changeOpenCount(id, 1);
    return () => this.changeOpenCount(id, -1);
  }

  isOpen(id: string): boolean {
    return (this.openCountsById.get(id) ?? 0) > 0;
  }

  override async write(assessments: readonly Assessment[]): Promise<void> {
    if (assessments.length === 0) return;
    await super.write(assessments);
    await this.updateSummaries(assessments);
    this.writes.emit(assessments);
  }

  override async remove(ids: readonly string[]): Promise<void> {
    await super.remove(ids);
    await this.summaries.remove(ids);
  }

  /** Skips unchanged summaries: on iOS, writing one small value rewrites a file of all of them. */
  async updateSummaries(assessments: readonly Assessment[]): Promise<void> {
    const hasChanged = (summary: AssessmentSummary): boolean =>
      JSON.stringify(summary) !== JSON.stringify(this.summaries.get(summary.id));
    await this.summaries.write(assessments.map(summariseAssessment).filter(hasChanged));
  }

  private changeOpenCount(id: string, difference: number): void {
    this.openCountsById.set(id, (this.openCountsById.get(id) ?? 0) + difference);
  }
}
