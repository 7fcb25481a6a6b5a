import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Assessment } from '@/domain/records';
import type { DraftStore, SaveState } from '@/services/session/draftStore';

import { useSession } from './useSession';

export interface Draft extends Pick<DraftStore, 'editInputs' | 'updateAssessment' | 'flush'> {
  assessment: Assessment;
  saveState: SaveState;
}

/**
 * Returns the assessment that `useOpenDraft` opened last. While the caller is mounted, another
 * device's deletion rescues that assessment with its files.
 */
export function useDraft(): Draft {
  const { draft, store } = useSession();
  const { state, editInputs, updateAssessment, flush } = draft;
  const { assessment, saveState } = useStore(state);
  if (!assessment) throw new Error('useDraft requires an assessment opened with useOpenDraft');
  useEffect(() => store.database.assessments.markOpen(assessment.id), [store, assessment.id]);
  return { assessment, saveState, editInputs, updateAssessment, flush };
}
