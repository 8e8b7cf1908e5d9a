import { convertToKm, type DistanceUnit } from '../units';
import type { VehicleType } from '../vehicle';
import type { TaskInterval } from './task';

type SuggestionName = 'chain' | 'brakePads' | 'tyres' | 'bolts' | 'cabinFilter' | 'brakeFluid' | 'drive' | 'inspection';

export interface TaskSuggestion extends TaskInterval {
  name: SuggestionName;
}

/** A distance is given in each unit, so that it is a round number in both. */
type SuggestionTemplate = { name: SuggestionName; months?: number } & Partial<Record<DistanceUnit, number>>;

const TEMPLATES: Record<VehicleType, SuggestionTemplate[]> = {
  ebike: [
    { name: 'chain', km: 2000, mi: 1250 },
    { name: 'brakePads', km: 1500, mi: 1000 },
    { name: 'tyres', km: 4000, mi: 2500 },
  ],
  scooter: [
    { name: 'bolts', months: 3 },
    { name: 'brakePads', km: 800, mi: 500 },
    { name: 'tyres', km: 2000, mi: 1250 },
  ],
  car: [
    { name: 'tyres', km: 10_000, mi: 6000 },
    { name: 'cabinFilter', km: 30_000, mi: 20_000, months: 24 },
    { name: 'brakeFluid', months: 24 },
  ],
  motorcycle: [
    { name: 'drive', km: 1000, mi: 600 },
    { name: 'tyres', km: 8000, mi: 5000 },
    { name: 'brakeFluid', months: 24 },
  ],
  other: [
    { name: 'inspection', months: 12 },
    { name: 'tyres', months: 6 },
  ],
};

export function getTaskSuggestions(type: VehicleType, unit: DistanceUnit): TaskSuggestion[] {
  return TEMPLATES[type].map(({ name, months = null, [unit]: distance }) => ({
    name,
    repeatKm: distance === undefined ? null : convertToKm(distance, unit),
    repeatMonths: months,
  }));
}

interface SuggestionQuery {
  type: VehicleType;
  unit: DistanceUnit;
  /** The titles of the vehicle's open tasks. */
  taskTitles: readonly string[];
  hasJobs: boolean;
  getTitle(name: SuggestionName): string;
}

/** The suggestions not yet added. A vehicle with a job, or with a task that was not suggested, is offered none. */
export function selectTaskSuggestions({
  type,
  unit,
  taskTitles,
  hasJobs,
  getTitle,
}: SuggestionQuery): TaskSuggestion[] {
  const suggestions = getTaskSuggestions(type, unit);
  const suggestedTitles = suggestions.map(({ name }) => getTitle(name));
  if (hasJobs || taskTitles.some((title) => !suggestedTitles.includes(title))) return [];
  return suggestions.filter(({ name }) => !taskTitles.includes(getTitle(name)));
}
