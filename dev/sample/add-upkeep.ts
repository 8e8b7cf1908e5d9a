import { addDays, type LocalDate } from '@/domain/calendar';
import { createLocalMoment } from '@/domain/moment';
import { castToMoney, THOUSANDTHS_PER_UNIT, type Money } from '@/domain/money';
import { addMonths } from '@/domain/months';
import type { VehicleType } from '@/domain/vehicle';
import { saveExpense } from '@/logbook/expenses/save-expense';
import { getToday, type Logbook } from '@/logbook/logbook';
import { completeTask, saveJob, type JobInput } from '@/logbook/service/save-job';
import { saveTask, type TaskInput } from '@/logbook/service/save-task';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';

import { UPKEEP_PROFILES, type SampleJob, type SampleTask } from './upkeep-profiles';

interface SampleDay {
  localDate: LocalDate;
  odometerKm: number;
}

interface TaskSchedule extends Pick<TaskInput, 'dueOdometerKm' | 'dueDate' | 'repeatKm' | 'repeatMonths'> {
  /** Oldest first. */
  completions: SampleDay[];
}

function convertAmount(amount: number): Money {
  return castToMoney(amount * THOUSANDTHS_PER_UNIT);
}

function scheduleByDistance(repeatKm: number, remainingKm: number, days: readonly SampleDay[]): TaskSchedule {
  const odometersKm = days.map((day) => day.odometerKm);
  const dueOdometerKm = Math.max(...odometersKm) + remainingKm;
  const completions: SampleDay[] = [];
  for (let odometerKm = dueOdometerKm - repeatKm; odometerKm > Math.min(...odometersKm); odometerKm -= repeatKm) {
    const day = days.find((candidate) => candidate.odometerKm >= odometerKm);
    if (day) completions.unshift({ ...day, odometerKm });
  }
  return { dueOdometerKm, dueDate: null, repeatKm, repeatMonths: null, completions };
}

function scheduleByDate(repeatMonths: number, dueDate: LocalDate, days: readonly SampleDay[]): TaskSchedule {
  const findPreviousDay = (date: LocalDate): SampleDay | undefined => {
    const previousDate = addMonths(date, -repeatMonths);
    return days.find((day) => day.localDate === previousDate);
  };
  const completions: SampleDay[] = [];
  for (let day = findPreviousDay(dueDate); day; day = findPreviousDay(day.localDate)) completions.unshift(day);
  return { dueOdometerKm: null, dueDate, repeatKm: null, repeatMonths, completions };
}

/** Adds the purchase, tasks, past work and expenses. `dailyOdometersKm` has one value per day, and ends today. */
export async function addUpkeep(
  logbook: Logbook,
  { id: vehicleId, type }: { id: string; type: VehicleType },
  dailyOdometersKm: readonly number[],
): Promise<void> {
  const profile = UPKEEP_PROFILES[type];
  if (!profile) throw new Error(`UPKEEP_PROFILES has no entry for vehicle type ${type}`);
  const today = getToday(logbook);
  const days = dailyOdometersKm.map((odometerKm, index) => ({
    localDate: addDays(today, index + 1 - dailyOdometersKm.length),
    odometerKm: Math.floor(odometerKm),
  }));

  function buildJobInput({ title, category, amount }: SampleJob, { localDate, odometerKm }: SampleDay): JobInput {
    const entry = { id: logbook.createId(), vehicleId, moment: createLocalMoment(localDate, null) };
    const cost = amount === null ? null : convertAmount(amount);
    return { ...entry, title, category, cost, odometerKm, isOdometerReading: false, note: null };
  }

  async function addTask(task: SampleTask): Promise<void> {
    const { completions, ...schedule } =
      'repeatKm' in task
        ? scheduleByDistance(task.repeatKm, task.remaining, days)
        : scheduleByDate(task.repeatMonths, addDays(today, task.remaining), days);
    const id = logbook.createId();
    await saveTask(logbook, {
      ...schedule,
      id,
      vehicleId,
      title: task.title,
      warningKm: null,
      warningDays: null,
      note: null,
    });
    for (const day of completions) await completeTask(logbook, id, buildJobInput(task, day));
  }

  const changes = {
    purchasePrice: convertAmount(profile.purchase.amount),
    purchaseDate: addDays(today, -profile.purchase.daysAgo),
    purchaseOdometerKm: profile.purchase.odometerKm,
  };
  await updateVehicle(logbook, { id: vehicleId, changes });
  for (const task of profile.tasks) await addTask(task);
  for (const job of profile.jobs) {
    const day = days.at(-1 - job.daysAgo);
    if (day) await saveJob(logbook, buildJobInput(job, day));
  }
  for (const { amount, daysAgo, ...expense } of profile.expenses) {
    const entry = { id: logbook.createId(), vehicleId, moment: createLocalMoment(addDays(today, -daysAgo), null) };
    await saveExpense(logbook, { ...entry, ...expense, amount: convertAmount(amount) });
  }
}
