import { sumBy } from '../collections';
import {
  summarizeCharges,
  summarizeLocations,
  type ChargeGroup,
  type ChargeSummary,
  type LocationSummary,
} from './charge-groups';

export const LOW_BATTERY_PCT = 20;
export const FULL_BATTERY_PCT = 100;
const MAIN_LOCATION_COUNT = 5;

/** How many charges have each battery level, lowest level first. */
export type LevelHistogram = readonly { levelPct: number; chargeCount: number }[];

export interface LevelSummary {
  medianPct: number;
  /** Charges whose level is known. */
  chargeCount: number;
  /** Those that start below `LOW_BATTERY_PCT`, or end at `FULL_BATTERY_PCT`. */
  extremeCount: number;
}

export interface ChargingHabits {
  overall: ChargeSummary;
  /** Home, public and unknown, with null labels. Empty when no charge is marked as home or public. */
  locationTypes: LocationSummary[];
  mainLocations: LocationSummary[];
  startLevels: LevelSummary | null;
  endLevels: LevelSummary | null;
}

/** `rank` counts from 1. */
function findLevelAtRank(histogram: LevelHistogram, rank: number): number {
  let remainingCount = rank;
  for (const { levelPct, chargeCount } of histogram) {
    remainingCount -= chargeCount;
    if (remainingCount <= 0) return levelPct;
  }
  throw new RangeError(`rank ${rank} exceeds the number of charges in histogram`);
}

function summarizeLevels(histogram: LevelHistogram, isExtreme: (levelPct: number) => boolean): LevelSummary | null {
  const chargeCount = sumBy(histogram, (bin) => bin.chargeCount);
  if (chargeCount === 0) return null;
  const middleRank = (chargeCount + 1) / 2;
  return {
    medianPct:
      (findLevelAtRank(histogram, Math.floor(middleRank)) + findLevelAtRank(histogram, Math.ceil(middleRank))) / 2,
    chargeCount,
    extremeCount: sumBy(histogram, (bin) => (isExtreme(bin.levelPct) ? bin.chargeCount : 0)),
  };
}

export function computeChargingHabits(
  groups: readonly ChargeGroup[],
  startLevels: LevelHistogram,
  endLevels: LevelHistogram,
): ChargingHabits {
  const labelledGroups = groups.filter((group) => group.locationLabel !== null);
  const unlabelledGroups = groups.map((group) => ({ ...group, locationLabel: null }));
  return {
    overall: summarizeCharges(groups),
    locationTypes: groups.some((group) => group.isHome !== null) ? summarizeLocations(unlabelledGroups) : [],
    mainLocations: summarizeLocations(labelledGroups).slice(0, MAIN_LOCATION_COUNT),
    startLevels: summarizeLevels(startLevels, (levelPct) => levelPct < LOW_BATTERY_PCT),
    endLevels: summarizeLevels(endLevels, (levelPct) => levelPct === FULL_BATTERY_PCT),
  };
}
