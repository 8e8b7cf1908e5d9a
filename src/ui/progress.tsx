import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { Meter } from './meter';
import { Sheet, waitForSheetTransition } from './sheet';
import { Caption } from './text';
import { createTimeSlicer } from './time-slicer';
import { useRequiredContext } from './use-required-context';

/** Shows a progress sheet while `operation` runs. Resolves to null when the owner cancels, and passes on any error. */
type RunWithProgress = <Result>(
  title: string,
  operation: (reportProgress: (fraction: number) => Promise<void>) => Promise<Result>,
) => Promise<Result | null>;

const ProgressContext = createContext<RunWithProgress | null>(null);

export function useProgress(): RunWithProgress {
  return useRequiredContext(ProgressContext, 'ProgressProvider');
}

interface ProgressSheetProps {
  title: string;
  fraction: number;
  onCancel(): void;
}

function ProgressSheet({ title, fraction, onCancel }: ProgressSheetProps): ReactNode {
  const { t } = useTranslation();
  const percent = Math.floor(fraction * 100);
  return (
    <Sheet title={title} onClose={onCancel}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Meter fraction={fraction} />
      </View>
      <Caption aria-hidden>{t('units.percent', { value: percent })}</Caption>
      <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
    </Sheet>
  );
}

export function ProgressProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<ProgressSheetProps | null>(null);

  const runWithProgress = useCallback<RunWithProgress>(async (title, operation) => {
    const cancellation = new Error('The operation was cancelled');
    let isCancelled = false;
    const yieldIfDue = createTimeSlicer((fraction) => setSheet({ title, fraction, onCancel }));

    function onCancel(): void {
      isCancelled = true;
    }

    async function reportProgress(fraction: number): Promise<void> {
      await yieldIfDue(fraction);
      if (isCancelled) throw cancellation;
    }

    const presentation = waitForSheetTransition();
    try {
      await reportProgress(0);
      return await operation(reportProgress);
    } catch (error) {
      if (error === cancellation) return null;
      throw error;
    } finally {
      await presentation;
      setSheet(null);
      await waitForSheetTransition();
    }
  }, []);

  return (
    <ProgressContext value={runWithProgress}>
      {children}
      {sheet && <ProgressSheet {...sheet} />}
    </ProgressContext>
  );
}
