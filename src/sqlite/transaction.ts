import type { SqlDriver } from './driver';

export async function runInTransaction<Result>(driver: SqlDriver, operation: () => Promise<Result>): Promise<Result> {
  try {
    await driver.executeScript('BEGIN IMMEDIATE');
    const result = await operation();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back and ROLLBACK throws. The first error is the cause.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
