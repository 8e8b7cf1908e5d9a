import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, type ButtonVariant } from '@/ui/button';
import { FormBody } from '@/ui/form-body';
import { closeScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { hideToast, showErrorToast } from '@/ui/toast';

import { useDiscardGuard } from './use-discard-guard';
import type { Form } from './use-zod-form';

/** Resolves to true when the form should close. */
type FormHandler<Args extends unknown[] = []> = (...args: Args) => Promise<boolean>;

export interface FormAction {
  label: string;
  icon?: LucideIcon;
  variant: ButtonVariant;
  onPress: FormHandler;
  /** Replaces the form's `onClose` for this action. */
  onClose?(): void;
}

interface FormShellProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** The live result, kept above Save. */
  summary?: ReactNode;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  onSubmit: FormHandler<[Output]>;
  /** Buttons below the fields, such as Delete. */
  actions?: readonly FormAction[];
  /** Leaves the screen after a handler has succeeded. Defaults to going back. */
  onClose?(): void;
  children: ReactNode;
}

export function FormShell<Values extends FieldValues, Output>(props: FormShellProps<Values, Output>): ReactNode {
  const { form, title, subtitle, summary, submitLabel, submitVariant, onSubmit, actions = [], children } = props;
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [completion, setCompletion] = useState<{ onClose(): void } | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isBusyRef = useRef(false);

  useDiscardGuard(isDirty && completion === null);
  // Closing waits for the render that lifts the guard.
  useEffect(() => completion?.onClose(), [completion]);
  // An earlier toast's Undo would cover the footer.
  useEffect(hideToast, []);

  async function runHandler(handler: FormHandler, onClose = props.onClose ?? closeScreen): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    const shouldClose = await handler().catch(() => showErrorToast(t('errors.writeFailed')));
    if (shouldClose) {
      Keyboard.dismiss();
      setCompletion({ onClose });
    } else {
      isBusyRef.current = false;
    }
  }

  function submitForm(): Promise<void> {
    return form.handleSubmit((output) => runHandler(() => onSubmit(output)))();
  }

  // The invalid field may be scrolled out of view, where Save would seem to do nothing.
  const hasErrors = Object.keys(errors).length > 0;
  const footer = (
    <>
      {hasErrors ? (
        <Text variant="control" color="danger">
          {t('form.checkFields')}
        </Text>
      ) : (
        summary
      )}
      <Button label={submitLabel ?? t('common.save')} variant={submitVariant} onPress={submitForm} />
    </>
  );
  return (
    <Screen kind="modal" title={title} subtitle={subtitle} actions={props.headerAction}>
      <FormBody footer={footer}>
        {children}
        {actions.map(({ onPress, onClose, ...button }) => (
          <Button key={button.label} {...button} onPress={() => runHandler(onPress, onClose)} />
        ))}
      </FormBody>
    </Screen>
  );
}
