import type { Charge } from '../charge';
import type { Settings } from '../settings';
import type { Tariff } from './tariff';

/** What is known about charging locations. Apart from its tariff, a location is derived from the charges made there. */
export interface LocationHistory {
  /** Newest first. */
  charges: readonly Charge[];
  tariffs: readonly Tariff[];
}

export interface ChargingLocation {
  /** Null for charges logged without a location. */
  label: string | null;
  isHome: boolean;
  tariff: Tariff | null;
}

export function isSameLabel(left: string | null, right: string | null): boolean {
  return left?.toLowerCase() === right?.toLowerCase();
}

/** Matches `typedLabel` in any letter case. A new label counts as public once a named home exists. */
export function resolveLocation({ charges, tariffs }: LocationHistory, typedLabel: string | null): ChargingLocation {
  const visits = charges.filter((charge) => isSameLabel(charge.locationLabel, typedLabel));
  const tariff = tariffs.find((candidate) => isSameLabel(candidate.locationLabel, typedLabel)) ?? null;
  const hasNamedHome = charges.some((charge) => charge.isHome && charge.locationLabel !== null);
  return {
    label: tariff?.locationLabel ?? visits[0]?.locationLabel ?? typedLabel,
    isHome: visits.find((charge) => charge.isHome !== null)?.isHome ?? (typedLabel === null || !hasNamedHome),
    tariff,
  };
}

function findClosestPrice(tariff: Tariff, targetPrice: number): number {
  return tariff.rates.reduce(
    (closest, { pricePerKwh }) =>
      Math.abs(pricePerKwh - targetPrice) < Math.abs(closest - targetPrice) ? pricePerKwh : closest,
    tariff.basePricePerKwh,
  );
}

/**
 * The price to prefill: the last one paid at `location`, or the tariff's rate closest to it.
 * The default price applies at home only, and replaces an older price only where the location has no name.
 */
export function getUsualPrice(
  { charges }: LocationHistory,
  { label, isHome, tariff }: ChargingLocation,
  settings: Settings,
): number | null {
  const lastPriced = charges.find(
    (charge) => isSameLabel(charge.locationLabel, label) && charge.isHome !== !isHome && charge.pricePerKwh !== null,
  );
  const lastPrice = lastPriced?.pricePerKwh ?? null;
  if (tariff) return findClosestPrice(tariff, lastPrice ?? tariff.basePricePerKwh);
  if (!isHome || settings.defaultPricePerKwh === null) return lastPrice;

  const isDefaultNewer = label === null && (settings.defaultPriceChangedAt ?? 0) > (lastPriced?.at ?? 0);
  return lastPrice === null || isDefaultNewer ? settings.defaultPricePerKwh : lastPrice;
}

const MAX_SUGGESTION_COUNT = 3;

/** The most recently used labels. While `typedLabel` is incomplete, only those that contain it. */
export function suggestLabels({ charges }: LocationHistory, typedLabel: string | null): string[] {
  const labels = [...new Set(charges.flatMap((charge) => charge.locationLabel ?? []))];
  const fragment = typedLabel === null || labels.includes(typedLabel) ? '' : typedLabel.toLowerCase();
  const matches = labels.filter((label) => label.toLowerCase().includes(fragment));
  return (matches.length > 0 ? matches : labels).slice(0, MAX_SUGGESTION_COUNT);
}
