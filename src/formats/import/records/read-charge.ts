import { MAX_CHARGE_KWH, type ChargeFacts } from '@/domain/charge';
import { MAX_ODOMETER_KM } from '@/domain/fields';
import type { Moment } from '@/domain/moment';
import { convertFromMoney, MAX_PRICE_PER_KWH, roundPrice } from '@/domain/money';
import { roundHalfUp } from '@/domain/rounding';

import { IS_HOME_KEYWORDS, isElectricity, matchKeyword } from '../cells/keywords';
import { convertToLabel, convertToNote } from '../cells/text';
import { parseDurationMinutes } from '../cells/time';
import type { RowValues } from '../columns/row-values';
import { readAmount } from './read-cost';
import type { RecordContent, SkipReason } from './record';

const MAX_DURATION_MINUTES = 31 * 24 * 60;
const COORDINATES = /\(?-?\d{1,3}\.\d+°?(?: ?[NS])?[,; ] ?-?\d{1,3}\.\d+°?(?: ?[EW]\b)?\)?/;

function readLevels(values: RowValues): Pick<ChargeFacts, 'startPct' | 'endPct'> {
  const endPct = values.getMeasurement('endPct', 100);
  // A charge can start on an empty battery, so 0 is a placeholder only without an end level.
  const startPct = endPct === null ? values.getMeasurement('startPct', 100) : values.getNumber('startPct', 0, 100);
  if (startPct === null || endPct === null || endPct >= startPct) return { startPct, endPct };
  values.ignoredFields.push('startPct', 'endPct');
  return { startPct: null, endPct: null };
}

function readPayment(values: RowValues): Pick<ChargeFacts, 'statedTotal' | 'pricePerKwh'> {
  if (values.getText('cost') === '' && values.getText('price') === '') return { statedTotal: null, pricePerKwh: null };
  const rate = values.getExchangeRate();
  const statedTotal = readAmount(values, rate);
  if (rate === null) return { statedTotal, pricePerKwh: null };
  const price = values.getNumber('price', -MAX_PRICE_PER_KWH / rate, MAX_PRICE_PER_KWH / rate);
  const isPlaceholder = price === 0 && statedTotal !== 0 && !values.isLiteral;
  return { statedTotal, pricePerKwh: price === null || isPlaceholder ? null : roundPrice(price * rate) };
}

function readDurationMinutes(values: RowValues, start: Moment): number | null {
  const minutes =
    values.getElapsedMinutes(start) ??
    parseDurationMinutes(values.getText('duration')) ??
    values.getMeasurement('duration', MAX_DURATION_MINUTES);
  return minutes === null || minutes > MAX_DURATION_MINUTES ? null : roundHalfUp(minutes, 2) || null;
}

/** True when `buildCharge` can work out a valid energy from the levels, or from the total and the price. */
function canDeriveEnergy({ startPct, endPct, statedTotal, pricePerKwh }: ChargeFacts): boolean {
  if (startPct !== null && endPct !== null) return endPct - startPct >= 0.1;
  const energyKwh = statedTotal && pricePerKwh ? convertFromMoney(statedTotal) / pricePerKwh : 0;
  return energyKwh >= 0.001 && energyKwh <= MAX_CHARGE_KWH;
}

export function readCharge(values: RowValues, start: Moment): RecordContent | SkipReason {
  const { traits } = values;
  const fuelName = values.getText('fuel');
  if (fuelName === '' ? values.hasFuelVolume() : !isElectricity(fuelName)) return 'notElectric';

  const statedKwh = values.getNumber('energy', 0, MAX_CHARGE_KWH);
  const energyKwh = roundHalfUp(statedKwh ?? 0, 6) || null;
  const location = values.getText('location');
  const { startPct, endPct } = readLevels(values);
  const { statedTotal, pricePerKwh } = readPayment(values);
  const facts: ChargeFacts = {
    startPct,
    endPct,
    statedTotal,
    pricePerKwh,
    fees: null,
    meteredKwh: traits.isEnergyEstimated ? null : energyKwh,
    odometerKm: values.getMeasurement('odometer', MAX_ODOMETER_KM),
    locationLabel: convertToLabel(values.isLiteral ? location : location.replace(COORDINATES, '')),
    isHome:
      traits.isHome ??
      matchKeyword(IS_HOME_KEYWORDS, values.getText('locationType')) ??
      (values.isLiteral ? null : matchKeyword(IS_HOME_KEYWORDS, location)),
    durationMinutes: readDurationMinutes(values, start),
    note: convertToNote(values.getText('note')),
  };
  if (energyKwh === null && !canDeriveEnergy(facts)) {
    return values.ignoredFields.includes('energy') ? 'invalidNumber' : 'noEnergy';
  }
  return { kind: 'charges', facts, estimatedKwh: traits.isEnergyEstimated ? energyKwh : null };
}
