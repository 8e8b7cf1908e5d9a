import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createTranslator } from '@/i18n/translator';
import { ProgressProvider, useProgress } from '@/ui/progress';

const translator = createTranslator('en');

function Providers({ children }) {
  return (
    <I18nextProvider i18n={translator}>
      <ProgressProvider>{children}</ProgressProvider>
    </I18nextProvider>
  );
}

/** Starts an operation that waits for `resumeOperation`, and then reports its progress once. */
async function startOperation() {
  const runWithProgress = renderHook(useProgress, { wrapper: Providers }).result.current;
  let resolveGate;
  let result;
  const gate = new Promise((resolve) => (resolveGate = resolve));
  await act(async () => {
    result = runWithProgress('Restoring', async (reportProgress) => {
      await gate;
      await reportProgress(1);
      return 'finished';
    });
  });
  return {
    async resumeOperation() {
      resolveGate();
      await act(() => result);
      return result;
    },
  };
}

test('the sheet is shown until the operation resolves', async () => {
  const { resumeOperation } = await startOperation();
  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
  expect(await resumeOperation()).toBe('finished');
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('Cancel stops the operation at its next report, and resolves to null', async () => {
  const { resumeOperation } = await startOperation();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(await resumeOperation()).toBeNull();
});
