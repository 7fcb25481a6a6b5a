import { useQuery } from '@tanstack/react-query';

import type { PhotoSetScale } from '@/domain/records';
import { readPhotoScale } from '@/services/capture/photoSets';
import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';

import { useSession } from './useSession';

/** Returns the scale that the photo set had on mount, or null while none has been read. */
export function usePhotoScale(scanId: string): PhotoSetScale | null {
  const session = useSession();
  const { data: scale = null } = useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['photoScales', scanId],
    queryFn: () => readPhotoScale(session, scanId),
  });
  return scale;
}
