import {
  addDays,
  clockMsOf,
  instantOf,
  localDateOf,
  type LocalDate,
} from '@fellglow/core/time/zoned';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DatePicker } from '@/components/ui/DatePicker';
import { FIRST_DATE, LAST_DATE, type DatePickerProps } from '@/components/ui/datePickerProps';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface DateStepperProps {
  timeMs: number;
  zone: string;
  /** Gives the same time on the clock, on the day chosen. */
  onChange(timeMs: number): void;
}

function moveToDay({ timeMs, zone, onChange }: DateStepperProps, date: LocalDate) {
  onChange(instantOf(date, clockMsOf(timeMs, zone), zone));
}

type DayPickerProps = DateStepperProps & Omit<DatePickerProps, 'label' | 'value' | 'onChange'>;

/** Opens the calendar from any look. */
export function DayPicker({ timeMs, zone, onChange, ...look }: DayPickerProps) {
  const { t } = useTranslation('terrain');
  return (
    <DatePicker
      label={t('date.label')}
      value={localDateOf(timeMs, zone)}
      onChange={(date) => moveToDay({ timeMs, zone, onChange }, date)}
      {...look}
    />
  );
}

export function DateStepper(props: DateStepperProps) {
  const { t } = useTranslation('terrain');
  const format = useFormat(props.zone);
  const date = localDateOf(props.timeMs, props.zone);
  return (
    <View className="flex-row gap-2">
      <IconButton
        glyph={ChevronLeft}
        label={t('date.previous')}
        disabled={date <= FIRST_DATE}
        onPress={() => moveToDay(props, addDays(date, -1))}
      />
      <DayPicker
        {...props}
        frameClassName="flex-1"
        className="flex-row items-center justify-center gap-2 rounded-xl border border-outline bg-field px-2"
      >
        <Icon glyph={Calendar} />
        <Text mono weight="semibold" className="shrink">
          {format.date(date, 'full')}
        </Text>
      </DayPicker>
      <IconButton
        glyph={ChevronRight}
        label={t('date.next')}
        disabled={date >= LAST_DATE}
        onPress={() => moveToDay(props, addDays(date, 1))}
      />
    </View>
  );
}
