import { useTranslation } from 'react-i18next';

import type { ReadingValues } from '@/domain/reading';
import { WH_PER_KWH } from '@/domain/units';
import { getUsableKwh, isCapacityLikelyWh, MAX_CAPACITY_KWH } from '@/domain/vehicle';
import { addVehicle } from '@/logbook/vehicles/add-vehicle';
import type { VehicleContext } from '@/logbook/vehicles/read-vehicle-context';
import { updateVehicle, type VehicleUpdate } from '@/logbook/vehicles/update-vehicle';
import { usePorts } from '@/state/ports';
import { useFormatter } from '@/state/settings';
import { useWrite } from '@/state/use-write';
import { useDialog } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

import type { VehicleOutput } from './vehicle-schema';

/** An untouched field makes no new reading. */
function pickChangedValues(reading: ReadingValues, current: ReadingValues): ReadingValues {
  return {
    odometerKm: reading.odometerKm === current.odometerKm ? null : reading.odometerKm,
    batteryPct: reading.batteryPct === current.batteryPct ? null : reading.batteryPct,
  };
}

/** Asks what an ambiguous change means, and then saves. Each question resolves to null when it is cancelled. */
export function useSaveVehicle(id: string, stored: VehicleContext | null): (output: VehicleOutput) => Promise<boolean> {
  const { t } = useTranslation();
  const { createId } = usePorts();
  const formatter = useFormatter();
  const showDialog = useDialog();
  const runWrite = useWrite();

  async function confirmCapacityKwh({ type, capacityKwh }: VehicleOutput['details']): Promise<number | null> {
    if (capacityKwh === stored?.vehicle.capacityKwh || !isCapacityLikelyWh(type, capacityKwh)) return capacityKwh;
    const value = formatter.formatNumber(capacityKwh, 0, 3);
    const actions = [
      { value: capacityKwh / WH_PER_KWH, label: t('vehicle.useWh', { value }) },
      { value: capacityKwh, label: t('vehicle.keepKwh', { value }) },
    ];
    return showDialog({
      title: t('vehicle.meantWhTitle', { value }),
      message: t('vehicle.meantWhMessage', { value }),
      actions: actions.filter((action) => action.value <= MAX_CAPACITY_KWH),
    });
  }

  function askCapacityChange(): Promise<VehicleUpdate['capacityChange'] | null> {
    return showDialog({
      title: t('vehicle.capacityChangeTitle'),
      message: t('vehicle.capacityChangeMessage'),
      actions: [
        { value: 'replacement', label: t('vehicle.newBattery') },
        { value: 'correction', label: t('vehicle.wasMistyped') },
      ],
    });
  }

  async function askReadingKind(
    currentKm: number | null,
    newKm: number | null,
  ): Promise<'update' | 'correction' | null> {
    if (currentKm === null || newKm === null) return 'correction';
    const odometers = { from: formatter.formatOdometer(currentKm), to: formatter.formatOdometer(newKm) };
    if (newKm < currentKm) {
      return showDialog({
        title: t('vehicle.lowerTitle'),
        message: t('vehicle.lowerMessage', odometers),
        actions: [{ value: 'correction', label: t('vehicle.lowerConfirm') }],
      });
    }
    return showDialog({
      title: t('vehicle.raiseTitle'),
      message: t('vehicle.raiseMessage', odometers),
      actions: [
        { value: 'update', label: t('vehicle.wasRidden') },
        { value: 'correction', label: t('vehicle.wasMistyped') },
      ],
    });
  }

  async function saveChanges(
    { vehicle, state, hasRidesOrCharges }: VehicleContext,
    { details, reading }: VehicleOutput,
  ): Promise<boolean> {
    const affectsHistory = hasRidesOrCharges && getUsableKwh(details) !== getUsableKwh(vehicle);
    const capacityChange = affectsHistory ? await askCapacityChange() : 'correction';
    if (capacityChange === null) return false;

    const changed = pickChangedValues(reading, state);
    const kind = await askReadingKind(state.odometerKm, changed.odometerKm);
    if (kind === null) return false;

    const hasReading = changed.odometerKm !== null || changed.batteryPct !== null;
    const update = {
      id,
      changes: details,
      capacityChange,
      reading: hasReading ? { ...changed, kind, id: createId() } : undefined,
    };
    return (await runWrite(updateVehicle, update)) !== null;
  }

  return async ({ details: typedDetails, reading }) => {
    const capacityKwh = await confirmCapacityKwh(typedDetails);
    if (capacityKwh === null) return false;
    const details = { ...typedDetails, capacityKwh };
    const isSaved = stored
      ? await saveChanges(stored, { details, reading })
      : (await runWrite(addVehicle, { ...details, id }, reading)) !== null;
    if (isSaved) showToast(t('vehicle.saved'));
    return isSaved;
  };
}
