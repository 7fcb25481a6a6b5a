import { useStore } from 'zustand';

import type { Assessment } from '@/domain/records';
import type { DraftStore, SaveState } from '@/services/session/draftStore';

import { useSession } from './useSession';

export interface Draft extends Pick<DraftStore, 'editInputs' | 'updateAssessment' | 'flush'> {
  assessment: Assessment;
  saveState: SaveState;
}

/** Returns the assessment that `useOpenDraft` opened last. */
export function useDraft(): Draft {
  const { state, editInputs, updateAssessment, flush } = useSession().draft;
  const { assessment, saveState } = useStore(state);
  if (!assessment) throw new Error('useDraft requires an assessment opened with useOpenDraft');
  return { assessment, saveState, editInputs, updateAssessment, flush };
}
