import type { LocalDate } from '@/domain/calendar';
import type { Tariff } from '@/domain/charging/tariff';

import { LogbookError } from '../errors';
import type { Logbook } from '../logbook';

export interface LocationSummary {
  label: string;
  /** As its latest charge that states it. */
  isHome: boolean;
  tariff: Tariff | null;
  chargeCount: number;
  energyKwh: number;
  lastDate: LocalDate | null;
}

/** Every location with a charge or a tariff, most used first. */
export function readLocations(logbook: Logbook): Promise<LocationSummary[]> {
  return logbook.runRead(async (reader) => {
    const groups = await reader.aggregateRows('charges', {
      groupBy: ['locationLabel'],
      measures: {
        chargeCount: ['count', 'at'],
        energyKwh: ['sum', 'energyKwh'],
        lastDate: ['max', 'localDate'],
        lastHomeAt: ['max', 'at', { isHome: true }],
        lastPublicAt: ['max', 'at', { isHome: false }],
      },
    });
    const locations = new Map<string, LocationSummary>();
    for (const tariff of await reader.listRows('tariffs')) {
      locations.set(tariff.locationLabel, {
        label: tariff.locationLabel,
        tariff,
        isHome: false,
        chargeCount: 0,
        energyKwh: 0,
        lastDate: null,
      });
    }
    for (const { locationLabel: label, lastHomeAt, lastPublicAt, ...totals } of groups) {
      if (label === null) continue;
      const isHome = lastHomeAt !== null && lastHomeAt >= (lastPublicAt ?? lastHomeAt);
      locations.set(label, { ...totals, label, isHome, tariff: locations.get(label)?.tariff ?? null });
    }
    return [...locations.values()].sort((left, right) => right.chargeCount - left.chargeCount);
  });
}

export interface LocationContext {
  location: LocationSummary;
  others: LocationSummary[];
}

/** `index` is a position in the result of `readLocations`. */
export async function readLocationContext(logbook: Logbook, index: number): Promise<LocationContext> {
  const locations = await readLocations(logbook);
  const location = locations[index];
  if (!location) throw new LogbookError('notFound', `No location has the index ${index}`);
  return { location, others: locations.filter((other) => other !== location) };
}
