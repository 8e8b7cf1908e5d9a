import { useTranslation } from 'react-i18next';

import { isRideImplausible } from '@/domain/plausibility';
import { getRideEnergyWh, getRideWhPerKm, type Ride } from '@/domain/ride';
import { getUsableKwhAt } from '@/domain/vehicle';
import type { RideContext } from '@/logbook/rides/read-ride-context';
import { saveRide } from '@/logbook/rides/save-ride';
import { useFormatter } from '@/state/settings';
import { useWrite } from '@/state/use-write';
import { useDialog } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

import { useOdometerWarning } from '../shared/use-odometer-warning';
import type { RideOutput } from './ride-schema';
import { useShiftOffer } from './use-shift-offer';

export function previewRide(
  output: RideOutput,
  { vehicle, stored }: RideContext,
): Pick<Ride, 'energyWh' | 'distanceKm'> {
  const at = (output.moment ?? stored)?.at ?? Infinity;
  return { distanceKm: output.distanceKm, energyWh: getRideEnergyWh(output, getUsableKwhAt(vehicle, at)) };
}

export function useSaveRide(context: RideContext): (output: RideOutput) => Promise<boolean> {
  const { id, vehicle, stored, usualWhPerKm } = context;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showDialog = useDialog();
  const runWrite = useWrite();
  const confirmOdometer = useOdometerWarning();
  const offerShift = useShiftOffer();

  async function confirmConsumption(output: RideOutput): Promise<boolean> {
    const ride = previewRide(output, context);
    const isUnchanged = ride.energyWh === stored?.energyWh && ride.distanceKm === stored.distanceKm;
    if (isUnchanged || usualWhPerKm === null || !isRideImplausible(ride, vehicle, usualWhPerKm)) return true;
    const isConfirmed = await showDialog({
      title: t('ride.implausibleTitle'),
      message: t('ride.implausibleMessage', {
        efficiency: formatter.formatEfficiency(getRideWhPerKm(ride)),
        usual: formatter.formatEfficiency(usualWhPerKm),
      }),
      actions: [{ value: true, label: t('form.saveAnyway'), variant: 'tonal' }],
      cancelLabel: t('form.keepEditing'),
    });
    return isConfirmed === true;
  }

  return async (output) => {
    const input = { ...output, id, vehicleId: vehicle.id };
    const initialStartKm = stored ? stored.startOdometerKm : context.priorState.odometerKm;
    if (!(await confirmOdometer({ ...input, odometerKm: input.endOdometerKm }, initialStartKm))) return false;
    if (!(await confirmConsumption(output))) return false;
    const saved = await runWrite(saveRide, input);
    if (!saved) return false;
    await offerShift({ previous: stored, current: saved.value });
    showToast(t('ride.saved'));
    return true;
  };
}
