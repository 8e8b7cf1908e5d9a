import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { listForeignCurrencies } from '@/formats/import/questions';
import { importRecords, type ImportPlan } from '@/logbook/import/import-records';
import type { ImportPreview } from '@/logbook/import/preview-import';
import { useSettings } from '@/state/settings';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { Meter } from '@/ui/meter';
import { useProgress } from '@/ui/progress';
import { closeScreen } from '@/ui/screen';
import { Caption, Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { useAmountsFormatter } from './use-amounts-formatter';
import { useCountOptions } from '../shared/use-count-options';
import type { Rates } from './use-rates';
import { useUndoImport } from './use-undo-import';

/** With larger text, a footer with the totals would leave no room above the keyboard. */
const MAX_TOTALS_FONT_SCALE = 1.3;

function useSubmitImport(): (plan: ImportPlan) => Promise<void> {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const runWithProgress = useProgress();
  const undoImport = useUndoImport();
  const getCountOptions = useCountOptions();
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isBusyRef = useRef(false);

  return async (plan) => {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    const result = await runWrite((logbook) =>
      runWithProgress(t('importing.importing'), (report) => importRecords(logbook, plan, report)),
    );
    if (!result?.value) {
      isBusyRef.current = false;
      return;
    }
    const { importId, recordCount } = result.value;
    closeScreen();
    showToast(t('importing.done', getCountOptions(recordCount)), {
      label: t('common.undo'),
      onPress: () => undoImport(importId),
    });
  };
}

/** The totals in one line, so that a change of mapping shows its effect without scrolling. */
function LiveTotals({ preview }: { preview: ImportPreview }): ReactNode {
  const formatAmounts = useAmountsFormatter();
  const [onlyTotals, ...otherTotals] = Object.values(preview.summary.totals).filter(({ count }) => count > 0);
  const text = onlyTotals && otherTotals.length === 0 ? formatAmounts(onlyTotals) : '';
  return text === '' ? null : <Text variant="subheading">{text}</Text>;
}

interface ImportFooterProps {
  result: UseQueryResult<ImportPreview>;
  /** The progress of `result` while it is being worked out. */
  fraction: number;
  rates: Rates;
}

export function ImportFooter({ result, fraction, rates }: ImportFooterProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const getCountOptions = useCountOptions();
  const submitImport = useSubmitImport();
  const { fontScale } = useWindowDimensions();
  const { data: preview, isFetching } = result;
  if (!preview) return isFetching && <Meter fraction={fraction} />;

  const recordCount = preview.newRecords.length;
  const hasInvalidRate = listForeignCurrencies(preview.findings, currency).some(rates.getError);
  return (
    <>
      {isFetching && fraction > 0 && <Meter fraction={fraction} />}
      {fontScale <= MAX_TOTALS_FONT_SCALE && <LiveTotals preview={preview} />}
      {!preview.hasAllAnswers && <Caption>{t('importing.answerFirst')}</Caption>}
      <Button
        label={recordCount === 0 ? t('importing.nothingNew') : t('importing.submit', getCountOptions(recordCount))}
        isDisabled={isFetching || !preview.hasAllAnswers || hasInvalidRate || recordCount === 0}
        onPress={() => submitImport(preview)}
      />
    </>
  );
}
