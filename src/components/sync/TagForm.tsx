import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { DuplicateTagError } from '@/services/storage/treeValidation';
import { treeFieldsSchema } from '@/services/trees/treeFieldsSchema';

import { SAVE_FAILED_MESSAGE } from './syncTexts';

const tagFormSchema = treeFieldsSchema.pick({ tag: true });

interface TagFormProps {
  initialTag: string;
  hint: string;
  submitLabel: string;
  /** Rejects with `DuplicateTagError` if the tag is taken. */
  saveTag: (tag: string) => Promise<void>;
}

export function TagForm({ initialTag, hint, submitLabel, saveTag }: TagFormProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(tagFormSchema),
    defaultValues: { tag: initialTag },
  });

  const submitTag = handleSubmit(async ({ tag }) => {
    try {
      await saveTag(tag);
    } catch (error) {
      const isDuplicate = error instanceof DuplicateTagError;
      const message = isDuplicate ? 'You already have a tree with this tag' : SAVE_FAILED_MESSAGE;
      setError('tag', { message });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="tag"
        label="Tag"
        hint={hint}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitTag}
      />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitTag} />
    </>
  );
}
