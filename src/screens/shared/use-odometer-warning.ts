import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { findHigherEvent } from '@/domain/timeline/state';
import { readPriorState, type EntryDraft } from '@/logbook/timeline/read-prior-state';
import { useLogbook } from '@/state/logbook';
import { useFormatter } from '@/state/settings';
import { useDialog } from '@/ui/dialog';

import { getEntryHref } from './routes';

/**
 * Warns when the odometer of `draft` is below the one before it, and resolves to true when saving may go on.
 * A draft whose date is untouched and whose odometer is still `initialKm` is not checked.
 */
export function useOdometerWarning(): (draft: EntryDraft, initialKm?: number | null) => Promise<boolean> {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const formatter = useFormatter();
  const showDialog = useDialog();

  return async (draft, initialKm) => {
    const odometerKm = draft.startOdometerKm ?? draft.odometerKm ?? null;
    if (odometerKm === null || (odometerKm === initialKm && draft.moment === null)) return true;
    const higherEvent = findHigherEvent(await readPriorState(logbook, draft), odometerKm);
    if (!higherEvent) return true;

    const choice = await showDialog({
      title: t('form.lowerOdometerTitle'),
      message: t('form.lowerOdometerMessage', {
        odometer: formatter.formatOdometer(odometerKm),
        record: t(`eventKinds.${higherEvent.kind}`),
        when: formatter.formatMoment(higherEvent),
        higherOdometer: formatter.formatOdometer(higherEvent.odometerKm),
      }),
      actions: [
        { value: 'open', label: t('form.openRecord') },
        { value: 'save', label: t('form.saveAnyway') },
      ],
    });
    if (choice === 'open') router.push(getEntryHref(higherEvent.kind, higherEvent));
    return choice === 'save';
  };
}
