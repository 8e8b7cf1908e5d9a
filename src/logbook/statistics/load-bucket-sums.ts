import { castToMoney } from '@/domain/money';
import type { Bucket } from '@/domain/statistics/buckets';
import type { BucketSums } from '@/domain/statistics/statistics';

import type { Reader } from '../repository';
import { matchRange } from '../rows';

/** Ten years are a dozen buckets, but thousands of days, so these sums are not grouped by day. */
export async function loadBucketSums(
  reader: Reader,
  vehicleIds: readonly string[],
  bucket: Bucket,
): Promise<BucketSums> {
  const where = { vehicleId: { in: vehicleIds }, localDate: matchRange(bucket) };
  const [charges] = await reader.aggregateRows('charges', { where, measures: { sum: ['sum', 'energyKwh'] } });
  const [expenses] = await reader.aggregateRows('expenses', { where, measures: { sum: ['sum', 'amount'] } });
  return { ...bucket, chargedKwh: charges?.sum ?? 0, cost: castToMoney(expenses?.sum ?? 0) };
}
