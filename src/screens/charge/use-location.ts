import { useWatch } from 'react-hook-form';

import { getUsualPrice, resolveLocation, type ChargingLocation } from '@/domain/charging/location';
import { readLocationCharges, type ChargeContext } from '@/logbook/charges/read-charge-context';
import { useFormatter, useSettings } from '@/state/settings';
import { useSnapshot } from '@/state/use-read';

import { usePrefill } from '../form/use-prefill';
import type { Form } from '../form/use-zod-form';
import type { ChargeOutput, ChargeValues } from './charge-schema';

/** Resolves the typed location. For a new charge, it also prefills home or public and the price from it. */
export function useLocation(form: Form<ChargeValues, ChargeOutput>, context: ChargeContext): ChargingLocation {
  const settings = useSettings();
  const formatter = useFormatter();
  const [labelText, isHome] = useWatch({ control: form.control, name: ['locationLabel', 'isHome'] });
  const label = labelText.trim();
  const olderCharges = useSnapshot(readLocationCharges, label).data ?? [];
  const history = { ...context.history, charges: [...context.history.charges, ...olderCharges] };
  const location = resolveLocation(history, label || null);
  const usualPrice = getUsualPrice(history, { ...location, isHome: isHome === true }, settings);

  usePrefill(form, 'isHome', context.stored ? undefined : location.isHome);
  usePrefill(form, 'pricePerKwh', context.stored ? undefined : formatter.formatInput(usualPrice));
  return location;
}
