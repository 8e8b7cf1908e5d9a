import { addDays, type LocalDate } from '@/domain/calendar';
import { UNKNOWN_CHARGE_FACTS } from '@/domain/charge';
import { getTemperatureBand } from '@/domain/conditions';
import { createLocalMoment, createMomentAt, type Instant } from '@/domain/moment';
import { UNKNOWN_RIDE_FACTS } from '@/domain/ride';
import { roundHalfUp } from '@/domain/rounding';
import { WH_PER_KWH } from '@/domain/units';
import { getUsableKwh, VEHICLE_DEFAULTS } from '@/domain/vehicle';
import { saveCharge } from '@/logbook/charges/save-charge';
import { getToday, type Logbook } from '@/logbook/logbook';
import { saveRide } from '@/logbook/rides/save-ride';

import type { SampleLocation, SampleProfile, SampleTrip } from './profiles';
import { createRandom } from './random';

export const SAMPLE_DAY_COUNT = 365;
const MS_PER_HOUR = 3_600_000;
const RESERVE_PCT = 8;
const YEARLY_FADE = 0.025;
const CONSUMPTION_FACTORS = { eco: 0.86, normal: 1, sport: 1.17, flat: 1, mixed: 1.08, hilly: 1.3 };

/** A northern year, coldest in mid-January. */
function getSeasonalCelsius(date: LocalDate): number {
  const monthsSinceMidJanuary = new Date(date).getUTCMonth() + (new Date(date).getUTCDate() - 15) / 30;
  return 12 - 11 * Math.cos((monthsSinceMidJanuary / 12) * 2 * Math.PI);
}

/** Logs a year of rides and charges up to now. Returns the odometer at the end of each day, oldest first. */
export async function simulateYear(logbook: Logbook, vehicleId: string, profile: SampleProfile): Promise<number[]> {
  const getRandom = createRandom(profile.odometerKm);
  const addNoise = (value: number, spread: number): number => value * (1 + (getRandom() * 2 - 1) * spread);
  const newCapacityKwh = getUsableKwh({ ...VEHICLE_DEFAULTS, ...profile.vehicle });
  let capacityKwh = newCapacityKwh;
  let odometerKm = profile.odometerKm;
  let batteryPct = profile.chargeToPct;

  async function logCharge(at: Instant, { meterRatio, ...location }: SampleLocation, endPct: number): Promise<void> {
    if (at > logbook.getNow() || endPct <= batteryPct) return;
    const meteredKwh =
      meterRatio && roundHalfUp(addNoise(((endPct - batteryPct) / 100) * capacityKwh * meterRatio, 0.02), 2);
    const entry = { id: logbook.createId(), vehicleId, moment: createMomentAt(at) };
    await saveCharge(logbook, {
      ...UNKNOWN_CHARGE_FACTS,
      ...entry,
      ...location,
      startPct: batteryPct,
      endPct,
      meteredKwh,
    });
    batteryPct = endPct;
  }

  async function logRide(at: Instant, { mode, terrain, note, ...trip }: SampleTrip, celsius: number): Promise<void> {
    const distanceKm = roundHalfUp(addNoise(trip.distanceKm, 0.06), 1);
    const hasWindOrRain = getRandom() < 0.2;
    const weatherFactor = (1 + Math.max(0, 16 - celsius) * 0.016) * (hasWindOrRain ? 1.08 : 1);
    const whPerKm = addNoise(
      profile.whPerKm * CONSUMPTION_FACTORS[mode] * CONSUMPTION_FACTORS[terrain] * weatherFactor,
      0.08,
    );
    const dropPct = Math.round(((distanceKm * whPerKm) / (capacityKwh * WH_PER_KWH)) * 100);
    if (batteryPct - dropPct < RESERVE_PCT)
      await logCharge(at - MS_PER_HOUR, profile.away, Math.max(profile.chargeToPct, 90));
    if (at > logbook.getNow()) return;

    const conditions = { mode, terrain, hasWindOrRain, temperatureBand: getTemperatureBand(celsius) };
    const entry = { id: logbook.createId(), vehicleId, moment: createMomentAt(at), note: note ?? null };
    await saveRide(logbook, {
      ...UNKNOWN_RIDE_FACTS,
      ...entry,
      ...conditions,
      distanceKm,
      startOdometerKm: odometerKm,
      startPct: batteryPct,
      endPct: batteryPct - dropPct,
    });
    odometerKm = roundHalfUp(odometerKm + distanceKm, 1);
    batteryPct -= dropPct;
  }

  const dailyOdometersKm: number[] = [];
  for (let dayIndex = 1; dayIndex <= SAMPLE_DAY_COUNT; dayIndex += 1) {
    const date = addDays(getToday(logbook), dayIndex - SAMPLE_DAY_COUNT);
    const celsius = getSeasonalCelsius(date) + getRandom() * 10 - 5;
    capacityKwh = newCapacityKwh * (1 - (YEARLY_FADE * dayIndex) / SAMPLE_DAY_COUNT);
    const trip = profile.trips.find(({ weekdays }) => weekdays.includes(new Date(date).getUTCDay()));
    if (trip && getRandom() < trip.probability) {
      for (const time of trip.times)
        await logRide(createLocalMoment(date, time).at + Math.round((getRandom() * MS_PER_HOUR) / 3), trip, celsius);
    }
    if (batteryPct < profile.chargeBelowPct)
      await logCharge(createLocalMoment(date, '21:30').at, profile.home, profile.chargeToPct);
    dailyOdometersKm.push(odometerKm);
  }
  return dailyOdometersKm;
}
