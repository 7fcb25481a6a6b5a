import { useStore } from 'zustand';

import { useSession } from './useSession';

/** Returns the uploaded fraction of the file, or null unless it is being sent now. */
export function useUploadProgress(fileKey: string): number | null {
  const { activeUpload } = useSession().sync.uploader;
  return useStore(activeUpload, (upload) => (upload?.fileKey === fileKey ? upload.progress : null));
}
