import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { PhotoPickResult, PhotoSource } from '@/adapters/photoPicker/photoPickerAdapter';
import { createId } from '@/services/ids';

import { useAdapters } from './useAdapters';
import { useDraft } from './useDraft';
import { useSession } from './useSession';

export function useAddHealthPhoto(): UseMutationResult<
  PhotoPickResult['outcome'],
  Error,
  PhotoSource
> {
  const { photoPicker } = useAdapters();
  const { files } = useSession();
  const { updateAssessment } = useDraft();

  return useMutation({
    async mutationFn(source) {
      const result = await photoPicker.pickPhoto(source);
      if (result.outcome !== 'picked') return result.outcome;

      const photo = {
        fileKey: `${createId()}.jpg`,
        caption: '',
        takenAt: new Date().toISOString(),
      };
      await files.writeFile(photo.fileKey, result.jpegBytes);
      updateAssessment(({ health, ...assessment }) => ({
        ...assessment,
        health: { ...health, photos: [...health.photos, photo] },
      }));
      return result.outcome;
    },
  });
}
