import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Tariff } from '@/domain/charging/tariff';
import { convertToMoney } from '@/domain/money';
import { useFormatter, useSettings } from '@/state/settings';
import { Card } from '@/ui/card';
import { ChipGroup } from '@/ui/chip-group';
import { FigureRow } from '@/ui/figures';
import { Caption } from '@/ui/text';

import type { Form } from '../form/use-zod-form';
import type { ChargeOutput, ChargeValues } from './charge-schema';

export function RateChips({
  form: { control, setValue },
  tariff,
}: {
  form: Form<ChargeValues, ChargeOutput>;
  tariff: Tariff;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const price = formatter.parseInput(useWatch({ control, name: 'pricePerKwh' }));
  if (tariff.rates.length === 0) return null;
  const rates = [...tariff.rates, { name: t('tariff.standard'), pricePerKwh: tariff.basePricePerKwh }];

  function selectRate(index: number): void {
    setValue('pricePerKwh', formatter.formatInput(rates[index]?.pricePerKwh ?? null, 'price'), { shouldDirty: true });
    // Unlike a typed price, a chosen rate gives way to start and end times.
    setValue('isPriceTyped', false);
  }

  return (
    <ChipGroup
      label={t('tariff.rate')}
      options={rates.map((rate, index) => ({
        value: index,
        label: `${rate.name} ${formatter.formatPrice(rate.pricePerKwh)}`,
      }))}
      value={rates.findIndex((rate) => rate.pricePerKwh === price)}
      onChange={selectRate}
    />
  );
}

/** Shows how a tariff gives the cost. Shows nothing for a flat price or a typed total. */
export function CostBreakdown({ output: { facts, energyKwh, quote } }: { output: ChargeOutput }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useSettings();
  const { tariff, fees, durationMinutes, pricePerKwh } = quote;
  if (facts.statedTotal !== null || pricePerKwh === null || (tariff === null && fees === null)) return null;

  const formatAmount = (amount: number): string => formatter.formatMoney(convertToMoney(amount, currency));
  const formatProduct = (kwh: number, price: number): string =>
    `${formatter.formatKwh(kwh)} × ${formatter.formatPrice(price)}`;
  return (
    <Card aria-label={t('charge.working')}>
      {quote.shares.length === 0 && (
        <FigureRow label={formatProduct(energyKwh, pricePerKwh)} value={formatAmount(energyKwh * pricePerKwh)} />
      )}
      {quote.shares.map((share, index) => (
        <FigureRow
          key={index}
          label={`${share.rateName ?? t('tariff.standard')}: ${formatProduct(energyKwh * share.fraction, share.pricePerKwh)}`}
          value={formatAmount(energyKwh * share.fraction * share.pricePerKwh)}
        />
      ))}
      {tariff === null && <FigureRow label={t('tariff.fees')} value={formatter.formatMoney(fees)} />}
      {tariff?.sessionFee ? (
        <FigureRow label={t('tariff.sessionFee')} value={formatter.formatMoney(tariff.sessionFee)} />
      ) : null}
      {tariff?.feePerMinute && durationMinutes !== null ? (
        <FigureRow
          label={t('charge.minutesAt', {
            minutes: formatter.formatNumber(durationMinutes),
            price: formatter.formatPrice(tariff.feePerMinute),
          })}
          value={formatAmount(durationMinutes * tariff.feePerMinute)}
        />
      ) : null}
      {tariff?.feePerMinute && durationMinutes === null ? <Caption>{t('charge.timesNeeded')}</Caption> : null}
    </Card>
  );
}
