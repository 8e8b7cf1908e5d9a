import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { eraseAllData } from '@/logbook/backup/erase-all-data';
import { useLogbook } from '@/state/logbook';
import { usePorts } from '@/state/ports';
import { refreshReads } from '@/state/query-client';
import { Notice } from '@/ui/notice';
import { closeScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showErrorToast, showToast } from '@/ui/toast';

import { FormShell } from '../form/form-shell';
import { TextInput } from '../form/text-input';
import { useZodForm } from '../form/use-zod-form';

export function EraseScreen(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { database, files } = usePorts();
  const queryClient = useQueryClient();
  const word = t('erase.word');
  const confirmation = z.string().refine((text) => text.trim().toUpperCase() === word, t('erase.mismatch', { word }));
  const form = useZodForm(z.object({ confirmation }), { confirmation: '' });

  async function eraseData(): Promise<boolean> {
    try {
      await eraseAllData(logbook, database, files);
      showToast(t('erase.erased'));
      return true;
    } catch {
      // Not the usual "nothing was changed": the copies may be gone already.
      showErrorToast(t('erase.failed'));
      return false;
    }
  }

  // The form closes first, because the erased settings replace the screens under it with onboarding.
  function returnToOnboarding(): void {
    closeScreen();
    void refreshReads(queryClient);
  }

  return (
    <FormShell
      form={form}
      title={t('erase.action')}
      submitLabel={t('erase.confirm')}
      submitVariant="danger"
      onSubmit={eraseData}
      onClose={returnToOnboarding}
    >
      <Notice icon={TriangleAlert} tone="danger" message={t('erase.warning')}>
        <Text>{t('erase.message')}</Text>
      </Notice>
      <TextInput
        control={form.control}
        name="confirmation"
        label={t('erase.prompt', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormShell>
  );
}
