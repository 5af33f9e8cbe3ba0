export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  /** Called when the picker closes itself, as Android's dialog does. */
  onClose: () => void;
  minimumDate?: Date;
  maximumDate?: Date;
  is24Hour: boolean;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
}
