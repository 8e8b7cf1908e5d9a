import { tariffSchema, type TariffPrices } from '@/domain/charging/tariff';
import { labelSchema } from '@/domain/fields';

import { putCharges } from '../charges/save-charge';
import type { Logbook } from '../logbook';

export interface LocationUpdate {
  label: string;
  /** The label of another location merges this one into it. That location's tariff, if it has one, is kept. */
  newLabel: string;
  /** When given, it is applied to every charge at the location. */
  isHome?: boolean;
  prices: TariffPrices | null;
}

/** Never changes what a past charge cost. */
export function updateLocation(logbook: Logbook, { label, newLabel, isHome, prices }: LocationUpdate): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const locationLabel = labelSchema.parse(newLabel);
    if (locationLabel !== label || isHome !== undefined) {
      const charges = await writer.listRows('charges', { where: { locationLabel: label } });
      await putCharges(
        writer,
        charges.map((charge) => ({ ...charge, locationLabel, isHome: isHome ?? charge.isHome })),
      );
    }

    const [storedTariff] = await writer.listRows('tariffs', { where: { locationLabel: label } });
    await writer.deleteRows('tariffs', { locationLabel: label });
    const [targetTariff] = await writer.listRows('tariffs', { where: { locationLabel } });
    if (prices && !targetTariff) {
      await writer.putRows('tariffs', [
        tariffSchema.parse({ ...prices, id: storedTariff?.id ?? logbook.createId(), locationLabel }),
      ]);
    }
  });
}
