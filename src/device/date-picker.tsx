import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/state/ports';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { useColors } from '@/ui/theme';

/** The imperative API, because the component reopens its dialog whenever a callback prop changes. */
function AndroidDatePicker({ mode, value, maximumDate, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_, date) => onClose(date),
      onDismiss: () => onClose(null),
      onError: () => onClose(null),
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({ label, mode, value, maximumDate, onClose }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [selected, setSelected] = useState(value);
  return (
    <Sheet title={label} onClose={() => onClose(null)}>
      <Column align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selected}
          maximumDate={maximumDate}
          accentColor={colors.accent}
          onValueChange={(_, date) => setSelected(date)}
        />
      </Column>
      <Button label={t('common.done')} onPress={() => onClose(selected)} />
    </Sheet>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
