import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Field, fieldBoxClass } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { FONTS } from '@/theme/type';
import { getKeyboardType } from './NumberField';
import { useAlignmentForm } from './useAlignmentForm';
import { deriveRanges, getRangeTexts, type RANGE_FIELDS } from './values';

type LimitName = (typeof RANGE_FIELDS)[number];

interface LimitInputProps {
  name: LimitName;
  onFocusChange(isFocused: boolean): void;
}

function LimitInput({ name, onFocusChange }: LimitInputProps) {
  const { t } = useTranslation('alignment');
  const { colours, isDark } = useTheme();
  const { control, values, format, updateText, validate } = useAlignmentForm();
  const { ref } = useController({ control, name }).field;
  const texts = getRangeTexts(values, format);

  /** Typing over a derived limit detaches the ranges from the subject and keeps the other limits. */
  function changeText(text: string): void {
    const isDerived = name in deriveRanges(values, format);
    updateText({ ...(isDerived && { ...texts, followsSubject: false }), [name]: text });
  }

  return (
    <TextInput
      ref={ref}
      aria-label={t(`form.${name}`)}
      value={texts[name]}
      onChangeText={changeText}
      onFocus={() => onFocusChange(true)}
      onBlur={() => {
        onFocusChange(false);
        validate();
      }}
      selectTextOnFocus
      keyboardType={getKeyboardType(name)}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.1}
      className="-mx-2 min-h-11 min-w-0 flex-1 px-0 web:outline-none"
      style={{
        color: colours.ink,
        fontSize: 15,
        fontFamily: FONTS.mono.semibold,
        textAlign: 'center',
      }}
    />
  );
}

interface RangeFieldProps {
  label: string;
  minName: LimitName;
  maxName: LimitName;
}

export function RangeField({ label, minName, maxName }: RangeFieldProps) {
  const { t } = useTranslation('alignment');
  const { errors } = useAlignmentForm();
  const [isFocused, setFocused] = useState(false);
  const error = (errors[minName] ?? errors[maxName])?.message;
  return (
    <Field label={`${label} (°)`} error={error} className="flex-1">
      <View className={fieldBoxClass(error, isFocused)}>
        <LimitInput name={minName} onFocusChange={setFocused} />
        <Text variant="meta" tone="quiet" maxFontSizeMultiplier={1.1}>
          {t('form.to')}
        </Text>
        <LimitInput name={maxName} onFocusChange={setFocused} />
      </View>
    </Field>
  );
}
