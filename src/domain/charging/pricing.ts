import { addDays, type LocalDate } from '../calendar';
import { groupBy, sumBy } from '../collections';
import { createLocalMoment, type Instant, type LocalTime } from '../moment';
import { castToMoney, PRICE_DIGITS, THOUSANDTHS_PER_UNIT, type Money } from '../money';
import { roundHalfUp } from '../rounding';
import type { Rate, Tariff } from './tariff';

export const MS_PER_MINUTE = 60_000;

/** The part of a charging session that one rate covers. */
export interface RateShare {
  /** Null for the base price. */
  rateName: string | null;
  pricePerKwh: number;
  /** From 0 to 1. */
  fraction: number;
}

/** Elapsed minutes from `startTime` to the next `endTime` on the device's clock, across any clock change. */
export function getDurationMinutes(startDate: LocalDate, startTime: LocalTime, endTime: LocalTime): number {
  const endDate = endTime > startTime ? startDate : addDays(startDate, 1);
  const startAt = createLocalMoment(startDate, startTime).at;
  return Math.max(1, (createLocalMoment(endDate, endTime).at - startAt) / MS_PER_MINUTE);
}

function convertToMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function isRateActive({ startTime, endTime, weekdays }: Rate, date: Date): boolean {
  const minute = date.getHours() * 60 + date.getMinutes();
  const hasStartedToday = weekdays.includes(date.getDay()) && minute >= convertToMinuteOfDay(startTime);
  const isBeforeEnd = minute < convertToMinuteOfDay(endTime);
  if (endTime > startTime) return hasStartedToday && isBeforeEnd;
  const previousWeekday = (date.getDay() + 6) % 7;
  return hasStartedToday || (weekdays.includes(previousWeekday) && isBeforeEnd);
}

/** Assumes constant power. It steps through elapsed minutes, so an hour that the clocks repeat counts twice. */
export function splitByRate(tariff: Tariff, startAt: Instant, durationMinutes: number): RateShare[] {
  const minutes = Array.from(
    { length: Math.ceil(durationMinutes) },
    (_, index) => new Date(startAt + index * MS_PER_MINUTE),
  );
  const minutesByRate = groupBy(minutes, (date) => tariff.rates.find((rate) => isRateActive(rate, date)));
  return [...minutesByRate].map(([rate, rateMinutes]) => ({
    rateName: rate?.name ?? null,
    pricePerKwh: rate?.pricePerKwh ?? tariff.basePricePerKwh,
    fraction: rateMinutes.length / minutes.length,
  }));
}

/** Rounds the last stored digit away from zero, so that a cost that is exactly on a half still rounds up. */
export function getAveragePrice(shares: readonly RateShare[]): number {
  const price = sumBy(shares, (share) => share.pricePerKwh * share.fraction);
  const scale = 10 ** PRICE_DIGITS;
  return (Math.sign(price) * Math.ceil(roundHalfUp(Math.abs(price) * scale, 3))) / scale;
}

/** Keeps thousandths, so that the total is rounded once. Returns null when no fee applies. */
export function getTariffFees(tariff: Tariff, durationMinutes: number | null): Money | null {
  const fees = (tariff.sessionFee ?? 0) + (tariff.feePerMinute ?? 0) * (durationMinutes ?? 0) * THOUSANDTHS_PER_UNIT;
  return fees === 0 ? null : castToMoney(fees);
}
