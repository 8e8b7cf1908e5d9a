import { createLogbook } from '@/logbook/create-logbook';
import { DatabaseError } from '@/logbook/errors';
import type { Logbook } from '@/logbook/logbook';
import type { Ports } from '@/state/ports';

/**
 * SQLite finds damage only when it reads the damaged page, and checking every page would slow the start.
 * So any later operation can report it, through `onDamage`.
 */
export async function openLogbook(ports: Ports, onDamage: (error: DatabaseError) => void): Promise<Logbook> {
  const repository = await ports.database.openRepository();

  function reportDamage(error: unknown): never {
    if (error instanceof DatabaseError) onDamage(error);
    throw error;
  }

  return createLogbook(
    {
      runRead: (operation) => repository.runRead(operation).catch(reportDamage),
      runTransaction: (operation) => repository.runTransaction(operation).catch(reportDamage),
    },
    ports,
  );
}
