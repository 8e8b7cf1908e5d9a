import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, type ButtonVariant } from './button';
import { Column } from './layout';
import { Sheet, waitForSheetTransition } from './sheet';
import { Text } from './text';
import { useRequiredContext } from './use-required-context';

interface DialogOptions<Value> {
  title: string;
  message?: string;
  /** Shown between the message and the actions. */
  content?: ReactNode;
  actions: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

/** Resolves to the `value` of the chosen action, or to null when the dialog is dismissed. */
type ShowDialog = <const Value>(options: DialogOptions<Value>) => Promise<Value | null>;

const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

function Dialog<Value>({
  title,
  message,
  content,
  actions,
  cancelLabel,
  onClose,
}: DialogOptions<Value> & { onClose(value: Value | null): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      {message !== undefined && <Text color="muted">{message}</Text>}
      {content}
      <Column gap="sm">
        {actions.map(({ value, label, variant }, index) => (
          <Button
            key={label}
            label={label}
            variant={variant ?? (index === 0 ? 'primary' : 'tonal')}
            onPress={() => onClose(value)}
          />
        ))}
        <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={() => onClose(null)} />
      </Column>
    </Sheet>
  );
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);

  const showDialog = useCallback(<Value,>(options: DialogOptions<Value>): Promise<Value | null> => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      async function closeDialog(value: Value | null): Promise<void> {
        setDialog(null);
        await waitForSheetTransition();
        resolve(value);
      }
      setDialog(<Dialog {...options} onClose={closeDialog} />);
    });
  }, []);

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog}
    </DialogContext>
  );
}
