import type { TFunction } from 'i18next';

import type { Charge } from '@/domain/charge';
import type { Expense } from '@/domain/expense';
import { convertPctToBars } from '@/domain/gauge';
import type { Reading } from '@/domain/reading';
import { getRideWhPerKm, type Ride } from '@/domain/ride';
import type { ServiceJob } from '@/domain/service/job';
import type { Vehicle } from '@/domain/vehicle';
import { joinDetails, type Formatter } from '@/i18n/formatter';
import type { ListRowProps } from '@/ui/list-row';

import { openEntry, openScreen } from '../shared/routes';

const UNDER_MONTH_HEADING = { isYearImplied: true };

export interface RowContext {
  vehicle: Vehicle;
  formatter: Formatter;
  t: TFunction;
}

/** "100 → 72%", or "5 → 3 bars". Returns null when no level is known. */
function formatLevels(levels: (number | null)[], { vehicle: { gaugeBars }, formatter, t }: RowContext): string | null {
  if (levels.every((pct) => pct === null)) return null;
  const values = levels.map((pct) => (pct === null || gaugeBars === null ? pct : convertPctToBars(pct, gaugeBars)));
  const value = values.map((level) => formatter.formatNumber(level, 0, 1)).join(' → ');
  return gaugeBars === null ? t('units.percent', { value }) : t('units.bars', { value, count: values.at(-1) ?? 0 });
}

/** A ride logged without both levels has no efficiency to miss, so it shows nothing. */
function formatRideEfficiency(ride: Ride, { formatter, t }: RowContext): string | undefined {
  if (ride.energyWh !== null) return formatter.formatEfficiency(getRideWhPerKm(ride));
  return ride.startPct === null || ride.endPct === null ? undefined : t('ride.noEfficiency');
}

export function describeRide(ride: Ride, context: RowContext): ListRowProps {
  const { formatter, t } = context;
  const { mode, terrain, energyWh } = ride;
  return {
    title: formatter.formatDistance(ride.distanceKm),
    subtitle: joinDetails(
      formatter.formatMoment(ride, UNDER_MONTH_HEADING),
      mode && t(`conditions.modes.${mode}`),
      terrain && t(`conditions.terrains.${terrain}`),
    ),
    value: formatRideEfficiency(ride, context),
    detail: joinDetails(
      energyWh !== null && formatter.formatWh(energyWh),
      formatLevels([ride.startPct, ride.endPct], context),
    ),
    note: ride.note,
    onPress: () => openEntry('ride', ride),
  };
}

export function describeCharge(charge: Charge, context: RowContext): ListRowProps {
  const { formatter, t } = context;
  const { isHome, totalCost, pricePerKwh } = charge;
  const energy = formatter.formatKwh(charge.energyKwh);
  return {
    title: charge.isEnergyEstimated ? `${energy} ${t('charge.estimated')}` : energy,
    subtitle: joinDetails(
      formatter.formatMoment(charge, UNDER_MONTH_HEADING),
      charge.locationLabel ?? (isHome !== null && t(isHome ? 'charge.home' : 'charge.public')),
    ),
    value: totalCost ? formatter.formatMoney(totalCost) : t(totalCost === null ? 'charge.costUnknown' : 'charge.free'),
    detail: joinDetails(
      formatLevels([charge.startPct, charge.endPct], context),
      Boolean(pricePerKwh) && t('units.perKwh', { price: formatter.formatPrice(pricePerKwh) }),
    ),
    note: charge.note,
    onPress: () => openEntry('charge', charge),
  };
}

export function describeJob(job: ServiceJob, { formatter, t }: RowContext): ListRowProps {
  return {
    title: job.title,
    subtitle: joinDetails(
      formatter.formatDay(job.localDate, UNDER_MONTH_HEADING),
      job.odometerKm !== null && formatter.formatOdometer(job.odometerKm),
    ),
    value: job.cost === null ? undefined : formatter.formatMoney(job.cost),
    detail: t(`categories.${job.category}`),
    note: job.note,
    onPress: () => openEntry('job', job),
  };
}

function openExpense({ id, vehicleId, chargeId, jobId }: Expense): void {
  if (chargeId !== null) openEntry('charge', { id: chargeId, vehicleId });
  else if (jobId !== null) openEntry('job', { id: jobId, vehicleId });
  else openScreen('/expense', { id, vehicleId });
}

export function describeExpense(expense: Expense, { formatter, t }: RowContext): ListRowProps {
  return {
    title: t(`categories.${expense.category}`),
    subtitle: joinDetails(formatter.formatDay(expense.localDate, UNDER_MONTH_HEADING), expense.note),
    value: formatter.formatMoney(expense.amount),
    detail: expense.recurrenceId === null ? undefined : t('history.repeats'),
    onPress: () => openExpense(expense),
  };
}

export function describeReading(reading: Reading, context: RowContext): ListRowProps {
  const { formatter, t } = context;
  return {
    title: joinDetails(
      reading.odometerKm !== null && formatter.formatOdometer(reading.odometerKm),
      formatLevels([reading.batteryPct], context),
    ),
    subtitle: formatter.formatMoment(reading, UNDER_MONTH_HEADING),
    detail: t(`eventKinds.${reading.kind}`),
    onPress: () => openEntry(reading.kind, reading),
  };
}
