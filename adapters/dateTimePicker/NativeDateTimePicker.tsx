import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './types';

function WheelPicker({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  colorScheme,
  accessibilityLabel,
}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      display="spinner"
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Opens the dialog once. The library's component would reset it to `value` on every render of the form. */
function DialogPicker({
  mode,
  value,
  onChange,
  onClose,
  minimumDate,
  maximumDate,
  is24Hour,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? DialogPicker : WheelPicker;
