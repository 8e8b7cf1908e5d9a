import type { ChargeFacts } from '@/domain/charge';

import type { Reader } from '../repository';

type Location = Pick<ChargeFacts, 'locationLabel' | 'isHome'>;

/** Gives a label the spelling that it first had in any letter case, and the home flag of its stored charges. */
export type LocationResolver = (location: Location) => Location;

export async function loadLocationResolver(reader: Reader): Promise<LocationResolver> {
  const labels = new Map<string, string>();
  const homeFlags = new Map<string, boolean | null>();

  function registerLabel(label: string): string {
    const knownLabel = labels.get(label.toLowerCase()) ?? label;
    labels.set(label.toLowerCase(), knownLabel);
    return knownLabel;
  }

  for (const tariff of await reader.listRows('tariffs')) registerLabel(tariff.locationLabel);
  const visits = await reader.aggregateRows('charges', {
    groupBy: ['locationLabel', 'isHome'],
    measures: { lastAt: ['max', 'at'] },
  });
  for (const { locationLabel, isHome } of visits.sort((left, right) => (right.lastAt ?? 0) - (left.lastAt ?? 0))) {
    if (locationLabel === null) continue;
    const label = registerLabel(locationLabel);
    homeFlags.set(label, homeFlags.get(label) ?? isHome);
  }

  return ({ locationLabel, isHome }) => {
    if (locationLabel === null) return { locationLabel, isHome };
    const label = registerLabel(locationLabel);
    return { locationLabel: label, isHome: isHome ?? homeFlags.get(label) ?? null };
  };
}
