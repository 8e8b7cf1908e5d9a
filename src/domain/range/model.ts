import type { LocalDate } from '../calendar';
import type { Vehicle } from '../vehicle';
import type { RangeEstimate } from './estimate';
import type { Conditions } from './factors';
import { getLearnedEstimate, learnModel, type LearnedModel } from './learned-estimate';
import type { RangeHistory } from './samples';
import { getMedianWhPerKm, getSimpleEstimate } from './simple-estimate';
import { getUsualConditions } from './usual-conditions';

/** The number of latest records that a `RangeHistory` holds, so that its cost does not grow with the logbook. */
export const HISTORY_RIDE_COUNT = 300;
export const HISTORY_CHARGE_COUNT = 80;

export interface RangeModel {
  vehicle: Vehicle;
  usualConditions: Conditions;
  medianWhPerKm: number | null;
  learned: LearnedModel | null;
}

export interface RangeEstimates {
  /** The learned estimate, or else the simple one. Null when the vehicle needs a rated range. */
  headline: RangeEstimate | null;
  simple: RangeEstimate | null;
}

export function buildRangeModel(history: RangeHistory, today: LocalDate): RangeModel {
  const { vehicle, rides } = history;
  const loggedConditions = getUsualConditions(rides);
  const learned = learnModel(history, loggedConditions, today);
  const usualConditions = learned?.usualConditions ?? loggedConditions;
  return { vehicle, usualConditions, medianWhPerKm: getMedianWhPerKm(rides), learned };
}

export function estimateRange({ vehicle, medianWhPerKm, learned }: RangeModel, conditions: Conditions): RangeEstimates {
  const simple = getSimpleEstimate(vehicle, medianWhPerKm, conditions);
  return { headline: learned ? getLearnedEstimate(vehicle, learned, conditions) : simple, simple };
}
