import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  resolveLocation,
  suggestLabels,
  type ChargingLocation,
  type LocationHistory,
} from '@/domain/charging/location';
import { ChipGroup } from '@/ui/chip-group';

import { ChoiceInput } from '../form/choice-inputs';
import { TextInput } from '../form/text-input';
import type { Form } from '../form/use-zod-form';
import { getHomeOptions } from '../shared/options';
import type { ChargeOutput, ChargeValues } from './charge-schema';

interface LocationFieldsProps {
  form: Form<ChargeValues, ChargeOutput>;
  history: LocationHistory;
  location: ChargingLocation;
}

export function LocationFields({ form, history, location }: LocationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue, resetField } = form;
  const suggestions = suggestLabels(history, location.label).map((label) => ({
    value: label,
    label,
    icon: resolveLocation(history, label).isHome ? House : undefined,
  }));

  // A rate chosen from one location's tariff does not apply at another.
  function resetUntypedPrice(): void {
    if (!getValues('isPriceTyped')) resetField('pricePerKwh');
  }

  function selectLocation(label: string): void {
    if (label === location.label) return;
    resetUntypedPrice();
    resetField('isHome', { defaultValue: resolveLocation(history, label).isHome });
    setValue('locationLabel', label, { shouldDirty: true });
  }

  return (
    <>
      <TextInput
        control={control}
        name="locationLabel"
        label={t('charge.location')}
        selectTextOnFocus
        autoCorrect={false}
        onChangeText={resetUntypedPrice}
      />
      <ChipGroup
        label={t('charge.recentPlaces')}
        options={suggestions}
        value={location.label}
        onChange={selectLocation}
      />
      <ChoiceInput
        control={control}
        name="isHome"
        label={t('charge.homeOrPublic')}
        isLabelHidden
        options={getHomeOptions(t)}
      />
    </>
  );
}
