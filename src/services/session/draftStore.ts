import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { returnToDraft } from '@/domain/assessment/returnToDraft';
import type { Assessment, Tree } from '@/domain/records';
import { Mutex } from '@/services/mutex';
import { rescueAssessment } from '@/services/storage/deletion';
import { TreeNotFoundError, type LocalStore } from '@/services/storage/localStore';

export type SaveState = 'saved' | 'saving' | 'failed';
export type AssessmentUpdate = (assessment: Assessment) => Assessment;

interface DraftState {
  assessment: Assessment | null;
  saveState: SaveState;
}

/** The assessment that is open in the wizard. Each edit is written to the store at once. */
export class DraftStore {
  readonly state = createStore<DraftState>(() => ({ assessment: null, saveState: 'saved' }));
  private readonly mutex = new Mutex();
  /** The draft's tree as it was on opening; null once the draft is discarded. */
  private tree: Tree | null = null;

  constructor(private readonly store: LocalStore) {
    store.database.assessments.writes.subscribe((written) => this.adoptStoredVersion(written));
  }

  /** Opens the stored version of `assessment`, or saves and opens it if it is new. */
  async open(assessment: Assessment): Promise<void> {
    await this.flush();
    const tree = this.store.database.trees.get(assessment.treeId);
    if (!tree) throw new TreeNotFoundError(assessment.treeId);
    const storedAssessment = await this.store.readAssessment(assessment.id);
    if (!storedAssessment) await this.store.saveAssessment(assessment);
    this.tree = tree;
    this.state.setState({ assessment: storedAssessment ?? assessment, saveState: 'saved' });
  }

  /** Deletes a draft. If it is open, it stays readable for the screens that are closing. */
  discard(assessmentId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.store.deleteDraft(assessmentId);
      if (this.state.getState().assessment?.id !== assessmentId) return;
      this.tree = null;
      this.state.setState({ saveState: 'saved' });
    });
  }

  /** Applies `update` and keeps the assessment's state. Does nothing to a final assessment. */
  readonly updateAssessment = (update: AssessmentUpdate): void => {
    const { assessment } = this.state.getState();
    if (!assessment || !this.tree || assessment.state === 'final') return;
    const updatedAssessment = replaceEqualDeep(assessment, update(assessment));
    if (updatedAssessment === assessment) return;
    this.state.setState({ assessment: updatedAssessment, saveState: 'saving' });
    // `saveState` reports the failure.
    this.flush().catch(() => undefined);
  };

  /** Applies `edit` and, if it changed anything, returns a computed assessment to draft. */
  readonly editInputs = (edit: AssessmentUpdate): void => {
    this.updateAssessment((assessment) => {
      const editedAssessment = replaceEqualDeep(assessment, edit(assessment));
      return editedAssessment === assessment ? assessment : returnToDraft(editedAssessment);
    });
  };

  /** Resolves once every edit so far is stored. Retries a failed save, and rejects if it fails. */
  readonly flush = (): Promise<void> =>
    this.mutex.runExclusive(async () => {
      const { assessment, saveState } = this.state.getState();
      if (!assessment || !this.tree || saveState === 'saved') return;
      try {
        await this.saveOrRescue(assessment, this.tree);
      } catch (error) {
        this.state.setState({ saveState: 'failed' });
        throw error;
      }
      const hasNewerEdit = this.state.getState().assessment !== assessment;
      if (!hasNewerEdit) this.state.setState({ saveState: 'saved' });
    });

  /** Another device can delete the tree while its draft is open here. */
  private async saveOrRescue(assessment: Assessment, tree: Tree): Promise<void> {
    try {
      await this.store.saveAssessment(assessment);
    } catch (error) {
      if (!(error instanceof TreeNotFoundError)) throw error;
      await rescueAssessment(this.store.database, assessment, tree);
    }
  }

  /** Unsaved edits take precedence, and the parts that did not change keep their identity. */
  private adoptStoredVersion(written: readonly Assessment[]): void {
    const { assessment, saveState } = this.state.getState();
    const storedAssessment = written.find(({ id }) => id === assessment?.id);
    if (!storedAssessment || saveState !== 'saved') return;
    this.state.setState({ assessment: replaceEqualDeep(assessment, storedAssessment) });
  }
}
