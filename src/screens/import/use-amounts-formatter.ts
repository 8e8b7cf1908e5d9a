import type { Amounts } from '@/formats/import/records/summary';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/state/settings';

/** Joins the amounts that are known: "160.0 km · 26.30 kWh". */
export function useAmountsFormatter(): (amounts: Amounts) => string {
  const { formatDistance, formatKwh, formatMoney } = useFormatter();
  return ({ distanceKm, energyKwh, cost }) =>
    joinDetails(
      distanceKm !== null && formatDistance(distanceKm),
      energyKwh !== null && formatKwh(energyKwh),
      cost !== null && formatMoney(cost),
    );
}
