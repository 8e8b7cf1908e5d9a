import { useTranslation } from 'react-i18next';

import type { RideChange } from '@/domain/timeline/odometer-shift';
import { readShiftOffer, shiftOdometers } from '@/logbook/rides/shift-odometers';
import type { Undo } from '@/logbook/undo';
import { useLogbook } from '@/state/logbook';
import { useFormatter } from '@/state/settings';
import { useWrite } from '@/state/use-write';
import { useDialog } from '@/ui/dialog';

/** Offers to move the odometers of the rides that ran on from a changed ride. */
export function useShiftOffer(): (change: RideChange) => Promise<Undo> {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const formatter = useFormatter();
  const showDialog = useDialog();
  const runWrite = useWrite();

  return async (change) => {
    const offer = await readShiftOffer(logbook, change);
    if (!offer) return {};
    const count = offer.rideIds.length;
    const isAccepted = await showDialog({
      title: t('ride.shiftTitle', { count }),
      message: t('ride.shiftMessage', {
        count,
        total: formatter.formatNumber(count),
        odometer: formatter.formatOdometer(offer.endOdometerKm),
      }),
      actions: [
        {
          value: true,
          label: t(offer.shiftKm > 0 ? 'ride.shiftUp' : 'ride.shiftDown', {
            distance: formatter.formatOdometer(Math.abs(offer.shiftKm)),
          }),
        },
      ],
      cancelLabel: t('ride.shiftDecline'),
    });
    return isAccepted ? ((await runWrite(shiftOdometers, offer))?.value ?? {}) : {};
  };
}
