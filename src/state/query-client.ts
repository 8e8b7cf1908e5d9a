import { notifyManager, QueryClient, type QueryKey } from '@tanstack/react-query';

const LIVE_READS = { queryKey: ['live'] };

export function createQueryClient(): QueryClient {
  // The default is a timer, which delays each result by up to a frame.
  notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));
  return new QueryClient({
    defaultOptions: {
      // The defaults suit a server: they pause while offline, retry, and show a stale value on remount.
      queries: { networkMode: 'always', retry: false, gcTime: 0, staleTime: Infinity },
    },
  });
}

// A function's name is no key, because a release build shortens names.
const useCaseIndexes = new Map<object, number>();

/** A `live` read runs again after every write, and a `snapshot` does not. */
export function createQueryKey(scope: 'live' | 'snapshot', readData: object, args: unknown[]): QueryKey {
  if (!useCaseIndexes.has(readData)) useCaseIndexes.set(readData, useCaseIndexes.size);
  return [scope, useCaseIndexes.get(readData), ...args];
}

/** Starts every live read again, and does not wait for the results. */
export async function refreshReads(queryClient: QueryClient): Promise<void> {
  // Without the cancellation, a first read that is still running would ignore the invalidation.
  await queryClient.cancelQueries(LIVE_READS);
  void queryClient.invalidateQueries(LIVE_READS);
}
