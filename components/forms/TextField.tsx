import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { useSheet } from '@/components/ui/Sheet';
import { getMaxFontScale, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

import { Field, useInputBoxStyle } from './Field';

interface TextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> {
  control: Control<Input, unknown, Output>;
  /** A string field of the form. */
  name: FieldPath<Input>;
  label: string;
  hint?: string;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactNode {
  const { colors, scheme } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: fieldState.invalid, isFocused });
  const sheet = useSheet();
  // The sheet's own input lifts the sheet above the keyboard.
  const InputComponent = sheet ? BottomSheetTextInput : TextInput;

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputComponent
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={({ currentTarget }) => {
          setIsFocused(true);
          sheet?.setFocusedInput(currentTarget);
        }}
        onBlur={() => {
          setIsFocused(false);
          sheet?.setFocusedInput(null);
          field.onBlur();
        }}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={getMaxFontScale('label')}
        style={[boxStyle, { color: colors.textStrong, fontSize: TYPOGRAPHY.label.fontSize }]}
        {...inputProps}
      />
    </Field>
  );
}
