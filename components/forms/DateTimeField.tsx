import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useDateTimePicker } from '@/contexts/DateTimePickerContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsAlarmSounding } from '@/hooks/useMonitoring';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDate } from '@/utils/format';

import { Field, useInputBoxStyle, type FieldProps } from './Field';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: Date | null;
  onChange: (value: Date) => void;
  minimumDate?: Date;
  maximumDate?: Date;
  /** A control beside the box, such as a remove button. */
  accessory?: ReactNode;
}

/** Opens the platform's picker: a wheel below the field on iOS, a dialog on Android. */
export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  accessory,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useDateTimePicker();
  const { scheme } = useTheme();
  const { formatTime, uses24HourClock } = useTimeFormat();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  // Android's dialog is a window of its own, above the alarm overlay.
  if (useIsAlarmSounding() && openedAt !== null) setOpenedAt(null);
  const boxStyle = useInputBoxStyle({ hasError: fieldProps.error !== undefined, isFocused: openedAt !== null });
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const text = value === null ? `Choose a ${mode}` : formatValue(value);

  function openPicker(): void {
    const now = new Date();
    Keyboard.dismiss();
    setOpenedAt(now);
    // The wheel reports only changes, so the value that it opens on could not be chosen otherwise.
    if (value === null && Platform.OS === 'ios') onChange(now);
  }

  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${fieldProps.label}, ${text}`}
          aria-expanded={openedAt !== null}
          onPress={openedAt === null ? openPicker : () => setOpenedAt(null)}
          style={[boxStyle, styles.row, styles.fill]}
        >
          <AppText variant="label" color={value === null ? 'textSecondary' : 'textStrong'} style={styles.fill}>
            {text}
          </AppText>
          <Icon name={mode === 'date' ? 'calendar-days' : 'clock'} />
        </Touchable>
        {accessory}
      </View>
      {openedAt !== null && (
        <DateTimePicker
          mode={mode}
          value={value ?? openedAt}
          onChange={onChange}
          onClose={() => setOpenedAt(null)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          is24Hour={uses24HourClock}
          colorScheme={scheme}
          accessibilityLabel={`${fieldProps.label} picker`}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
