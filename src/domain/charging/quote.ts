import type { Charge, ChargeFacts } from '../charge';
import { createLocalMoment, createMomentAt, type LocalTime, type Moment } from '../moment';
import { isSameLabel } from './location';
import {
  getAveragePrice,
  getDurationMinutes,
  getTariffFees,
  MS_PER_MINUTE,
  splitByRate,
  type RateShare,
} from './pricing';
import type { Tariff } from './tariff';

export interface QuoteRequest extends Pick<ChargeFacts, 'locationLabel' | 'pricePerKwh' | 'statedTotal'> {
  /** Null when untouched. */
  moment: Moment | null;
  endTime: LocalTime | null;
  isPriceTyped: boolean;
}

/** How a charge is priced, with the parts that the form shows as its working. */
export interface Quote extends Pick<ChargeFacts, 'pricePerKwh' | 'fees' | 'durationMinutes'> {
  /** Empty unless the energy is split by time. */
  shares: RateShare[];
  /** The tariff that gave `fees`. Null when they are a stored charge's own. */
  tariff: Tariff | null;
}

export function getEndTime({ localDate, localTime, durationMinutes }: Charge): LocalTime | null {
  if (localTime === null || durationMinutes === null) return null;
  return createMomentAt(createLocalMoment(localDate, localTime).at + durationMinutes * MS_PER_MINUTE).localTime;
}

function hasSameLocationAndTimes(request: QuoteRequest, stored: Charge): boolean {
  const { localDate, localTime } = request.moment ?? stored;
  return (
    isSameLabel(request.locationLabel, stored.locationLabel) &&
    request.endTime === getEndTime(stored) &&
    (request.endTime === null || (localDate === stored.localDate && localTime === stored.localTime))
  );
}

/** A stored charge keeps its own price and fees, whatever the tariff is now, until its location or times are edited. */
export function quoteCharge(request: QuoteRequest, tariff: Tariff | null, stored: Charge | null): Quote {
  const { endTime, isPriceTyped, statedTotal } = request;
  if (stored && hasSameLocationAndTimes(request, stored)) {
    return {
      pricePerKwh: request.pricePerKwh,
      fees: stored.fees,
      durationMinutes: stored.durationMinutes,
      shares: [],
      tariff: null,
    };
  }

  const start = request.moment ?? stored;
  const durationMinutes =
    start?.localTime && endTime ? getDurationMinutes(start.localDate, start.localTime, endTime) : null;
  // Beside a typed total, a prefilled price is not what was paid.
  const pricePerKwh = statedTotal === null || isPriceTyped || stored ? request.pricePerKwh : null;
  if (!tariff || statedTotal !== null) return { pricePerKwh, fees: null, durationMinutes, shares: [], tariff: null };

  const shares =
    start && durationMinutes !== null && !isPriceTyped ? splitByRate(tariff, start.at, durationMinutes) : [];
  return {
    pricePerKwh: shares.length > 0 ? getAveragePrice(shares) : pricePerKwh,
    fees: getTariffFees(tariff, durationMinutes),
    durationMinutes,
    shares,
    tariff,
  };
}
