import type { Undo } from '@/logbook/undo';
import type { UseCase } from '@/state/logbook';
import { useUndoToast } from '@/state/use-undo-toast';
import { useWrite } from '@/state/use-write';

/** Runs `writeData`, then shows `message` with Undo. Resolves to false when the write failed. */
type RunUndoableWrite = <Args extends unknown[]>(
  message: string,
  writeData: UseCase<Args, Undo>,
  ...args: Args
) => Promise<boolean>;

export function useUndoableWrite(): RunUndoableWrite {
  const runWrite = useWrite();
  const showUndoToast = useUndoToast();
  return async (message, writeData, ...args) => {
    const result = await runWrite(writeData, ...args);
    if (result) showUndoToast(message, result.value);
    return result !== null;
  };
}
