import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/theme/ThemeProvider';
import { Button } from './Button';
import { FIRST_DATE, LAST_DATE, type DatePickerProps } from './datePickerProps';
import { FormSheet } from './FormSheet';
import { Touchable } from './Touchable';
import { Platform } from 'react-native';

export function DatePicker({ label, value, onChange, ...look }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colours, isDark } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const calendar = {
    mode: 'date' as const,
    value: parseISO(value),
    minimumDate: parseISO(FIRST_DATE),
    maximumDate: parseISO(LAST_DATE),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatISO(date, { representation: 'date' })),
  };
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setOpen(true);
  const close = () => setOpen(false);

  return (
    <>
      <Touchable label={label} aria-valuetext={value} onPress={open} {...look} />
      {isOpen && (
        <FormSheet
          title={label}
          onClose={close}
          footer={<Button label={t('done')} onPress={close} />}
        >
          <DateTimePicker
            {...calendar}
            display="inline"
            locale={i18n.language}
            accentColor={colours.green.fill}
            themeVariant={isDark ? 'dark' : 'light'}
          />
        </FormSheet>
      )}
    </>
  );
}
