import { useEffect } from 'react';

import { bookDueExpenses, readHasDueExpenses } from '@/logbook/expenses/book-due-expenses';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';

/**
 * Creates the repeating expenses that have fallen due. The check is a live read, so it runs at start-up,
 * on return to the foreground and after a restore, and a transaction starts only when something is due.
 */
export function useDueExpenses(): void {
  const { data: hasDueExpenses } = useRead(readHasDueExpenses);
  const runWrite = useWrite();
  useEffect(() => {
    if (hasDueExpenses) void runWrite(bookDueExpenses);
  }, [hasDueExpenses, runWrite]);
}
