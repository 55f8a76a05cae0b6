import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { FONTS } from '@/theme/type';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

/** iOS's numeric keypads have no minus sign. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="label" weight="medium" tone="quiet">
          {label}
        </Text>
      )}
      {children}
      {note !== undefined && (
        <Text role={error ? 'alert' : undefined} variant="meta" tone={error ? 'red' : 'quiet'}>
          {note}
        </Text>
      )}
    </View>
  );
}

export function fieldBoxClass(error?: string, isFocused?: boolean): string {
  const border = error ? 'border-red-text' : isFocused ? 'border-green-text' : 'border-outline';
  return `min-h-11 flex-row items-center gap-2 rounded-xl border bg-field px-3 ${border}`;
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  glyph?: Glyph;
  /** A unit, or a small control, at the right. */
  suffix?: ReactNode;
  mono?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  glyph,
  suffix,
  mono,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { colours, isDark } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <View className={fieldBoxClass(error, isFocused)}>
        {glyph && <Icon glyph={glyph} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.quiet}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-h-11 min-w-0 flex-1 py-2.5 web:outline-none ${input.scrollEnabled === false ? '' : 'max-h-32'}`}
          style={{
            color: colours.ink,
            fontSize: 15,
            fontFamily: mono ? FONTS.mono.medium : FONTS.serif.regular,
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {typeof suffix === 'string' ? <Text tone="quiet">{suffix}</Text> : suffix}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to react-hook-form. The form's rules supply translated messages. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      // iOS scrolls a multiline field clear of the keyboard only if the field itself cannot scroll.
      scrollEnabled={rest.multiline ? false : undefined}
      {...rest}
    />
  );
}
