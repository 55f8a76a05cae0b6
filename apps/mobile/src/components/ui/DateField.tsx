import type { LocalDate } from '@fellglow/core/time/zoned';
import Calendar from 'lucide-react-native/icons/calendar';
import { useFormat } from '@/hooks/useFormat';
import { DatePicker } from './DatePicker';
import { Field, fieldBoxClass, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface DateFieldProps extends FieldProps {
  value: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateField({ value, onChange, ...field }: DateFieldProps) {
  const format = useFormat();
  return (
    <Field {...field}>
      <DatePicker
        label={field.label}
        value={value}
        onChange={onChange}
        className={fieldBoxClass(field.error)}
      >
        <Icon glyph={Calendar} />
        <Text mono weight="semibold" className="shrink">
          {format.date(value, 'dayMonthYear')}
        </Text>
      </DatePicker>
    </Field>
  );
}
