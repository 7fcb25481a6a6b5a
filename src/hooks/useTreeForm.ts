import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn, useFormState } from 'react-hook-form';

import { type Coordinates, formatCoordinate } from '@/domain/inventory/coordinates';
import { createTree, type TreeFields } from '@/domain/inventory/createTree';
import type { Tree } from '@/domain/records';
import { createId } from '@/services/ids';
import { DuplicateTagError } from '@/services/storage/treeValidation';
import { type TreeFieldsInput, treeFieldsSchema } from '@/services/trees/treeFieldsSchema';

import { useFeedback } from './useFeedback';
import { useSaveTrees } from './useSaveTrees';
import { useSession } from './useSession';
import { useUnsavedEditGuard } from './useUnsavedEditGuard';

export type TreeFormMethods = UseFormReturn<TreeFieldsInput, unknown, TreeFields>;
export type TreeFormControl = Control<TreeFieldsInput, unknown, TreeFields>;

export interface TreeFormOptions {
  /** The tree to edit, or null to add one. */
  tree: Tree | null;
  /** The position of a new tree. */
  position?: Coordinates;
  onSaved: (treeId: string) => void;
}

interface TreeFormState {
  form: TreeFormMethods;
  isSaving: boolean;
  submitForm(): Promise<void>;
}

function getDefaultValues({ tree, position }: TreeFormOptions): TreeFieldsInput {
  if (tree) {
    const { tag, speciesName, taxonId, siteName, notes } = tree;
    // String keeps every digit, so saving an unrelated edit does not move the tree.
    return {
      tag,
      speciesName,
      taxonId,
      siteName,
      notes,
      lat: String(tree.lat),
      lon: String(tree.lon),
    };
  }
  return {
    tag: '',
    speciesName: '',
    taxonId: null,
    siteName: '',
    notes: '',
    lat: position ? formatCoordinate(position.lat) : '',
    lon: position ? formatCoordinate(position.lon) : '',
  };
}

/** Validates and saves the tree form, and guards its unsaved edits. */
export function useTreeForm(options: TreeFormOptions): TreeFormState {
  const { tree, onSaved } = options;
  const { userId } = useSession();
  const { showToast } = useFeedback();
  const { mutateAsync: saveTrees } = useSaveTrees();
  const form = useForm({
    defaultValues: getDefaultValues(options),
    resolver: zodResolver(treeFieldsSchema),
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { allowNavigation } = useUnsavedEditGuard(isDirty);

  function reportFailure(error: unknown): void {
    if (error instanceof DuplicateTagError) {
      const message = 'You already have a tree with this tag';
      form.setError('tag', { message }, { shouldFocus: true });
    } else {
      showToast('The tree could not be saved. Free some storage and try again.', 'error');
    }
  }

  async function saveFields(fields: TreeFields): Promise<void> {
    const savedTree = tree
      ? { ...tree, ...fields }
      : createTree(fields, {
          id: createId(),
          ownerId: userId,
          createdAt: new Date().toISOString(),
        });
    try {
      await saveTrees([savedTree]);
    } catch (error) {
      reportFailure(error);
      return;
    }
    allowNavigation();
    onSaved(savedTree.id);
  }

  return { form, isSaving: isSubmitting, submitForm: form.handleSubmit(saveFields) };
}
