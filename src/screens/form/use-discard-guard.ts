import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/ui/dialog';

/** Asks before the screen is left by any means, including Android's back button and the iOS swipe. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await showDialog({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      actions: [{ value: true, label: t('form.discard'), variant: 'danger' }],
      cancelLabel: t('form.keepEditing'),
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
