import type { Charge } from '../charge';
import type { Settings } from '../settings';
import { getUsualPrice, isSameLabel, resolveLocation, type ChargingLocation, type LocationHistory } from './location';

/**
 * The values to prefill when the location of `stored` is edited. They change only for another known `location`,
 * and the price only if it was the old location's usual one, so that a typed price is never lost.
 */
export function getRelocatedFacts(
  stored: Charge,
  location: ChargingLocation,
  { charges, tariffs }: LocationHistory,
  settings: Settings,
): Pick<Charge, 'isHome' | 'pricePerKwh'> {
  const history = { tariffs, charges: charges.filter((charge) => charge.id !== stored.id) };
  const isKnown = history.charges.some((charge) => isSameLabel(charge.locationLabel, location.label));
  if (location.label === null || !isKnown || isSameLabel(location.label, stored.locationLabel)) return stored;

  const oldUsualPrice = getUsualPrice(history, resolveLocation(history, stored.locationLabel), settings);
  const wasPricePrefilled = !stored.isTotalStated && stored.pricePerKwh === oldUsualPrice;
  return {
    isHome: location.isHome,
    pricePerKwh: wasPricePrefilled ? getUsualPrice(history, location, settings) : stored.pricePerKwh,
  };
}
