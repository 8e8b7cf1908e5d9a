import { useWatch } from 'react-hook-form';

import { getUsualPrice, resolveLocation, type ChargingLocation } from '@/domain/charging/location';
import { getRelocatedFacts } from '@/domain/charging/relocation';
import { readLocationCharges, type ChargeContext } from '@/logbook/charges/read-charge-context';
import { useFormatter, useSettings } from '@/state/settings';
import { useSnapshot } from '@/state/use-read';

import { usePrefill } from '../form/use-prefill';
import type { Form } from '../form/use-zod-form';
import type { ChargeOutput, ChargeValues } from './charge-schema';

/** Resolves the typed location, and prefills home or public and the price from it. */
export function useLocation(form: Form<ChargeValues, ChargeOutput>, context: ChargeContext): ChargingLocation {
  const settings = useSettings();
  const formatter = useFormatter();
  const [labelText, isHome, totalText] = useWatch({
    control: form.control,
    name: ['locationLabel', 'isHome', 'statedTotal'],
  });
  const label = labelText.trim();
  const olderCharges = useSnapshot(readLocationCharges, label).data ?? [];
  const history = { ...context.history, charges: [...context.history.charges, ...olderCharges] };
  const location = resolveLocation(history, label || null);
  // Beside a typed total, a prefilled price is not saved, so it is not shown either.
  const usualPrice =
    totalText === '' ? getUsualPrice(history, { ...location, isHome: isHome === true }, settings) : null;
  const prefill = context.stored
    ? getRelocatedFacts(context.stored, location, history, settings)
    : { isHome: location.isHome, pricePerKwh: usualPrice };

  usePrefill(form, 'isHome', prefill.isHome);
  usePrefill(form, 'pricePerKwh', formatter.formatInput(prefill.pricePerKwh, 'price'));
  return location;
}
