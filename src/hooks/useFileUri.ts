import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from './useSession';

/** Returns a URI that displays the file, which is downloaded if it is not on this device. */
export function useFileUri(fileKey: string): UseQueryResult<string> {
  const { files } = useSession();
  return useQuery({
    queryKey: ['fileUri', fileKey],
    queryFn: () => files.getUri(fileKey),
    staleTime: Infinity,
  });
}
