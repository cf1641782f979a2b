import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { client } from '../client';
import { mediaPath } from '../data/photos';
import { useAccount, useAccountState } from './useAccount';
import { useOnline } from './useOnline';

/**
 * An expo-image source for a photo: the file on this device, or else the server's copy. `size` is
 * `thumb` or left out. Null without a key, and for the moment that opening a file takes.
 */
export function usePhotoSource(key, size) {
  const { photos, reads } = useAccount();
  const online = useOnline();
  const kept = useAccountState(() => key && photos.keptName(key, size));
  // A thumbnail stands in for the full photo only when that cannot be fetched.
  const name = kept && (kept === key || size === 'thumb' || !online) ? kept : null;

  const { data: uri, isError } = useQuery(
    {
      queryKey: [null, name],
      queryFn: () => photos.uriOf(name),
      enabled: !!name,
      staleTime: 'static',
    },
    reads.queryClient,
  );

  return useMemo(() => {
    if (!key) return null;
    if (name && !isError) return uri ? { uri } : null;
    return {
      uri: client.api.defaults.baseURL + mediaPath(key, size),
      headers: { Authorization: `Bearer ${client.token()}` },
    };
  }, [key, size, name, uri, isError]);
}
