import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

declare global {
  interface Window {
    measurePlainInsert: typeof measurePlainInsert;
  }
}

const DATABASE_NAME = 'plain-insert.db';

/** The benchmark's baseline: milliseconds for one statement to insert `rowCount` rides into one indexed table. */
export async function measurePlainInsert(rowCount: number): Promise<number> {
  const columns = ['id', 'vehicleId', 'at', 'distanceKm', 'startPct', 'endPct', 'energyWh', 'mode'];
  const vehicleId = randomUUID();
  const rows = Array.from({ length: rowCount }, (_, index) => [
    randomUUID(),
    vehicleId,
    index * 1e6,
    12.5,
    90,
    75,
    450,
    'eco',
  ]);
  const database = await openDatabaseAsync(DATABASE_NAME);
  // With the default cache, the insert would spend most of its time reading pages back.
  await database.execAsync('PRAGMA cache_size = -32768');
  await database.execAsync(
    `CREATE TABLE rides (${columns}, PRIMARY KEY (id)); CREATE INDEX ridesByTime ON rides (vehicleId, at)`,
  );

  const startedAt = performance.now();
  await database.runAsync(
    `INSERT INTO rides SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`,
    JSON.stringify(rows),
  );
  const durationMs = performance.now() - startedAt;

  await database.closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
  return durationMs;
}
