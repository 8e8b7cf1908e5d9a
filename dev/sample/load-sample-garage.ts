import { addDays } from '@/domain/calendar';
import { createLocalMoment } from '@/domain/moment';
import { updateLocation } from '@/logbook/locations/update-location';
import { getToday, type Logbook } from '@/logbook/logbook';
import { updateSettings } from '@/logbook/settings';
import { addVehicle } from '@/logbook/vehicles/add-vehicle';

import { addUpkeep } from './add-upkeep';
import { SAMPLE_PROFILES, SAMPLE_TARIFF } from './profiles';
import { SAMPLE_DAY_COUNT, simulateYear } from './simulate-year';

/** Runs the real use cases inside one transaction, because a commit per entry would take many seconds. */
export function loadSampleGarage(outerLogbook: Logbook): Promise<void> {
  return outerLogbook.runTransaction(async (writer) => {
    const logbook: Logbook = {
      ...outerLogbook,
      runRead: (operation) => operation(writer),
      runTransaction: (operation) => operation(writer),
    };
    const openedAt = createLocalMoment(addDays(getToday(logbook), -SAMPLE_DAY_COUNT), '12:00').at;
    await updateSettings(logbook, { isOnboarded: true, defaultPricePerKwh: 0.285 });
    for (const profile of SAMPLE_PROFILES) {
      const id = logbook.createId();
      await addVehicle(
        { ...logbook, getNow: () => openedAt },
        { ...profile.vehicle, id },
        { odometerKm: profile.odometerKm, batteryPct: profile.chargeToPct },
      );
      const dailyOdometersKm = await simulateYear(logbook, id, profile);
      await addUpkeep(logbook, { id, type: profile.vehicle.type }, dailyOdometersKm);
    }
    await updateLocation(logbook, SAMPLE_TARIFF);
  });
}
