import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createLocalMoment, getLocalDate } from '@/domain/moment';
import type { DatePickerProps } from '@/state/ports';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { FONT, FONT_SIZE, RADIUS, SPACE, useColors } from '@/ui/theme';

export function BrowserDatePicker({ label, mode, value, maximumDate, onClose }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState(lightFormat(value, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

  function confirmValue(): void {
    const moment =
      mode === 'date' ? createLocalMoment(text, null) : createLocalMoment(getLocalDate(value.getTime()), text);
    onClose(text === '' || Number.isNaN(moment.at) ? null : new Date(moment.at));
  }

  return (
    <Sheet title={label} onClose={() => onClose(null)}>
      <input
        type={mode}
        aria-label={label}
        value={text}
        max={maximumDate && getLocalDate(maximumDate.getTime())}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: SPACE.md,
          border: `1px solid ${colors.line}`,
          borderRadius: RADIUS.control,
          background: colors.surface,
          color: colors.text,
          fontFamily: FONT.medium,
          fontSize: FONT_SIZE.subheading,
        }}
      />
      <Button label={t('common.done')} onPress={confirmValue} />
    </Sheet>
  );
}
