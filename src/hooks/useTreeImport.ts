import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { TreeFields } from '@/domain/inventory/createTree';
import { formatCount } from '@/domain/numbers';
import { TaskCancelledError } from '@/domain/task';
import { createId } from '@/services/ids';
import { DuplicateTagError } from '@/services/storage/treeValidation';
import { importTrees } from '@/services/trees/importTrees';

import { useFeedback } from './useFeedback';
import { useSession } from './useSession';
import { useTreeListOptions } from './useTreeListOptions';

interface TreeImport {
  isSaving: boolean;
  /** From 0 to 1. */
  progress: number;
  startImport(treeFields: readonly TreeFields[]): void;
  cancelImport(): void;
}

/**
 * Saves checked rows, reports the outcome and closes the screen. `onDuplicateTag` is called when
 * one of the tags has arrived from another device since the rows were checked.
 */
export function useTreeImport(onDuplicateTag: () => void): TreeImport {
  const navigation = useNavigation();
  const { store } = useSession();
  const { showToast } = useFeedback();
  const clearFilter = useTreeListOptions((options) => options.clearFilter);
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  function saveTrees(treeFields: readonly TreeFields[]): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    return importTrees({ store, createId }, treeFields, { signal, onProgress: setProgress });
  }

  function reportSuccess(treeCount: number): void {
    showToast(`${formatCount(treeCount, 'tree')} imported`);
    clearFilter();
    if (navigation.isFocused()) navigation.goBack();
  }

  function reportFailure(error: Error): void {
    if (error instanceof TaskCancelledError) {
      showToast('Cancelled. No trees were added.', 'info');
    } else if (error instanceof DuplicateTagError) {
      showToast('Your trees have changed. Check the rows and import again.', 'error');
      onDuplicateTag();
    } else {
      showToast('The trees could not be saved. Free some storage and try again.', 'error');
    }
  }

  const { mutate: startImport, isPending: isSaving } = useMutation({
    mutationFn: saveTrees,
    onSuccess: (_result, treeFields) => reportSuccess(treeFields.length),
    onError: reportFailure,
  });
  return {
    isSaving,
    progress,
    startImport,
    cancelImport: () => abortControllerRef.current?.abort(),
  };
}
