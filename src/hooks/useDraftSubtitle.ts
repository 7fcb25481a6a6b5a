import type { SaveState } from '@/services/session/draftStore';

import { useDraft } from './useDraft';
import { useTree } from './useTree';

export const SAVE_STATE_LABELS: Record<SaveState, string> = {
  saved: 'Draft saved',
  saving: 'Saving…',
  failed: 'Not saved',
};

/** Returns the header props for the open draft's tree and save state: "T-014 · Draft saved". */
export function useDraftSubtitle(): { subtitle?: string; subtitleSuffix: string } {
  const { assessment, saveState } = useDraft();
  const { data: tree } = useTree(assessment.treeId);
  const stateLabel =
    assessment.state === 'final' && saveState === 'saved' ? 'Final' : SAVE_STATE_LABELS[saveState];
  return { subtitle: tree?.tag, subtitleSuffix: stateLabel };
}
