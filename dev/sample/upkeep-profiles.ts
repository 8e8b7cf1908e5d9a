import type { ExpenseCategory } from '@/domain/expense';
import type { Frequency } from '@/domain/recurrence';
import type { ServiceJob } from '@/domain/service/job';
import type { VehicleType } from '@/domain/vehicle';

/** Amounts are in whole currency units. */
export interface SampleJob extends Pick<ServiceJob, 'title' | 'category'> {
  amount: number | null;
}

/** `remaining` is what is left of the interval today, in km or in days. Past completions are counted back from it. */
export type SampleTask = SampleJob & { remaining: number } & ({ repeatKm: number } | { repeatMonths: number });

interface UpkeepProfile {
  purchase: { amount: number; daysAgo: number; odometerKm: number };
  tasks: SampleTask[];
  jobs: (SampleJob & { daysAgo: number })[];
  expenses: { category: ExpenseCategory; amount: number; daysAgo: number; note: string; frequency: Frequency | null }[];
}

export const UPKEEP_PROFILES: Partial<Record<VehicleType, UpkeepProfile>> = {
  ebike: {
    purchase: { amount: 2899, daysAgo: 490, odometerKm: 0 },
    tasks: [
      { title: 'Replace chain', category: 'parts', amount: 32.5, repeatKm: 1500, remaining: 80 },
      { title: 'Brake pads', category: 'parts', amount: 24, repeatKm: 1800, remaining: 640 },
      { title: 'Yearly service', category: 'maintenance', amount: 89, repeatMonths: 12, remaining: 130 },
    ],
    jobs: [{ title: 'Rear puncture', category: 'repair', amount: 18, daysAgo: 47 }],
    expenses: [
      { category: 'insurance', amount: 7.9, daysAgo: 350, note: 'Theft cover', frequency: 'monthly' },
      { category: 'parts', amount: 64, daysAgo: 205, note: 'Pannier', frequency: null },
    ],
  },
  car: {
    purchase: { amount: 24_500, daysAgo: 610, odometerKm: 18_400 },
    tasks: [
      { title: 'Rotate tyres', category: 'maintenance', amount: 40, repeatKm: 10_000, remaining: 3200 },
      { title: 'Cabin filter', category: 'parts', amount: 38, repeatMonths: 12, remaining: 75 },
      { title: 'Brake fluid', category: 'maintenance', amount: 85, repeatMonths: 24, remaining: 440 },
    ],
    jobs: [{ title: 'Windscreen chip', category: 'repair', amount: 95, daysAgo: 72 }],
    expenses: [{ category: 'insurance', amount: 540, daysAgo: 160, note: 'Comprehensive', frequency: 'yearly' }],
  },
  scooter: {
    purchase: { amount: 549, daysAgo: 640, odometerKm: 0 },
    tasks: [{ title: 'Tighten stem bolts', category: 'maintenance', amount: null, repeatMonths: 3, remaining: 40 }],
    jobs: [{ title: 'Front tyre', category: 'parts', amount: 29, daysAgo: 118 }],
    expenses: [{ category: 'insurance', amount: 39, daysAgo: 280, note: 'Third party', frequency: 'yearly' }],
  },
};
