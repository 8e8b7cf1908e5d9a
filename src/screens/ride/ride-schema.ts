import { z } from 'zod';

import { rideConditionsSchema, type RideConditions } from '@/domain/conditions';
import type { Moment } from '@/domain/moment';
import { getRideFacts, MAX_RIDE_KM, MAX_RIDE_WH, UNKNOWN_RIDE_FACTS, type Ride, type RideFacts } from '@/domain/ride';
import { getRideStartPct } from '@/domain/timeline/state';
import { compareKm, roundKm } from '@/domain/units';
import type { Formatter } from '@/i18n/formatter';
import type { RideContext } from '@/logbook/rides/read-ride-context';

import { createFieldSchemas, rejectField, type FormEnvironment } from '../form/field-schemas';
import { getEndOdometerText } from './linked-distance';

export interface RideValues extends RideConditions, Record<Exclude<keyof RideFacts, keyof RideConditions>, string> {
  moment: Moment | null;
  /** Which of the two linked fields the owner typed. The other one follows it. Null while a stored ride is untouched. */
  leadingField: 'distanceKm' | 'endOdometerKm' | null;
}

export type RideOutput = RideFacts & { moment: Moment | null };
export type RideSchema = z.ZodType<RideOutput, RideValues>;

function getPrefilledFacts({ priorState, lastRide, repeatedRide }: RideContext): Omit<RideFacts, 'distanceKm'> {
  const { mode, terrain } = repeatedRide ?? lastRide ?? UNKNOWN_RIDE_FACTS;
  const { temperatureBand, hasWindOrRain } = repeatedRide ?? UNKNOWN_RIDE_FACTS;
  return {
    ...UNKNOWN_RIDE_FACTS,
    mode,
    terrain,
    temperatureBand,
    hasWindOrRain,
    startOdometerKm: priorState.odometerKm,
    startPct: getRideStartPct(priorState),
  };
}

export function getInitialRideValues(context: RideContext, formatter: Formatter): RideValues {
  const { stored, repeatedRide } = context;
  const facts = stored ? getRideFacts(stored) : getPrefilledFacts(context);
  const distanceText = formatter.formatDistanceInput((stored ?? repeatedRide)?.distanceKm ?? null, 'general');
  const startText = formatter.formatDistanceInput(facts.startOdometerKm);
  return {
    ...rideConditionsSchema.parse(facts),
    moment: null,
    leadingField: stored ? null : 'distanceKm',
    distanceKm: distanceText,
    startOdometerKm: startText,
    endOdometerKm: stored
      ? formatter.formatDistanceInput(stored.endOdometerKm)
      : getEndOdometerText(startText, distanceText, formatter),
    startPct: formatter.formatInput(facts.startPct),
    endPct: formatter.formatInput(facts.endPct),
    measuredWh: formatter.formatInput(facts.measuredWh),
    note: facts.note ?? '',
  };
}

/** `initialStartKm` and `initialRide` hold the exact values behind the rounded text of the fields. */
export function createRideSchema(
  environment: FormEnvironment,
  initialStartKm: number | null,
  initialRide: Ride | null,
): RideSchema {
  const { t } = environment;
  const fields = createFieldSchemas(environment);
  return z
    .object({
      ...rideConditionsSchema.shape,
      moment: fields.pastMoment(),
      leadingField: z.enum(['distanceKm', 'endOdometerKm']).nullable(),
      distanceKm: fields.distance({
        kind: 'general',
        isPositive: true,
        maxKm: MAX_RIDE_KM,
        initialKm: initialRide?.distanceKm,
      }),
      startOdometerKm: fields.distance({ initialKm: initialStartKm }),
      endOdometerKm: fields.distance({ initialKm: initialRide?.endOdometerKm }),
      startPct: fields.percent(),
      endPct: fields.percent(),
      measuredWh: fields.number({ max: MAX_RIDE_WH }),
      note: fields.note(),
    })
    .transform(({ leadingField, distanceKm, ...values }, context) => {
      const { startOdometerKm: startKm, endOdometerKm: endKm } = values;
      if (leadingField === 'endOdometerKm' && startKm !== null && endKm !== null) {
        if (compareKm(endKm, startKm) <= 0) return rejectField(context, t('ride.endBelowStart'), 'endOdometerKm');
        return { ...values, distanceKm: roundKm(endKm - startKm) };
      }
      if (distanceKm === null) return rejectField(context, t('ride.distanceRequired'), 'distanceKm');
      // The end odometer on screen is rounded, so it is derived again from the exact start.
      const isEndDerived = leadingField === 'distanceKm' && startKm !== null;
      return { ...values, distanceKm, endOdometerKm: isEndDerived ? roundKm(startKm + distanceKm) : endKm };
    });
}
