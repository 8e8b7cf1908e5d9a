import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useLogbook, type UseCase } from './logbook';
import { createQueryKey } from './query-client';

/**
 * Runs `readData` now and after every write. A covered screen waits until it is shown, so it cannot delay a save.
 * While changed `args` load, the previous data stays and `isPlaceholderData` is true.
 */
export function useRead<Args extends unknown[], Data>(
  readData: UseCase<Args, Data>,
  ...args: Args
): UseQueryResult<Data> {
  const logbook = useLogbook();
  return useQuery({
    queryKey: createQueryKey('live', readData, args),
    queryFn: () => readData(logbook, ...args),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Runs `readData` once, for the initial values of a form. */
export function useSnapshot<Args extends unknown[], Data>(
  readData: UseCase<Args, Data>,
  ...args: Args
): UseQueryResult<Data> {
  const logbook = useLogbook();
  return useQuery({ queryKey: createQueryKey('snapshot', readData, args), queryFn: () => readData(logbook, ...args) });
}

/** As `useRead`, for a use case that returns one page at a time. */
export function usePagedRead<Query, Cursor, Page extends { nextCursor: Cursor | undefined }>(
  readPage: UseCase<[Query, Cursor | undefined], Page>,
  query: Query,
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const logbook = useLogbook();
  return useInfiniteQuery({
    queryKey: createQueryKey('live', readPage, [query]),
    queryFn: ({ pageParam }) => readPage(logbook, query, pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
  });
}
