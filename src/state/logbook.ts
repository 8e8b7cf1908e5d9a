import { createContext } from 'react';

import type { Logbook } from '@/logbook/logbook';
import { useRequiredContext } from '@/ui/use-required-context';

export type UseCase<Args extends unknown[], Result> = (logbook: Logbook, ...args: Args) => Promise<Result>;

export const LogbookContext = createContext<Logbook | null>(null);

export function useLogbook(): Logbook {
  return useRequiredContext(LogbookContext, 'LogbookContext');
}
