import type { LocalDate } from '@fellglow/core/time/zoned';
import Calendar from 'lucide-react-native/icons/calendar';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DatePicker } from '@/components/ui/DatePicker';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { shadowStyle } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';

interface DateChipProps {
  date: LocalDate;
  isToday: boolean;
  /** Null returns to today. */
  onChange(date: LocalDate | null): void;
}

export function DateChip({ date, isToday, onChange }: DateChipProps) {
  const { t } = useTranslation('map');
  const { colours } = useTheme();
  const format = useFormat();
  return (
    <View className="flex-row gap-2">
      <View className="rounded-full bg-card" style={shadowStyle('floating', colours.shadow)}>
        <DatePicker
          label={t('date.label')}
          value={date}
          onChange={onChange}
          className="flex-row items-center gap-2 rounded-full border border-outline px-3.5"
        >
          <Icon glyph={Calendar} tone="ink" />
          <Text weight="semibold">{format.date(date, isToday ? 'weekdayDayMonth' : 'full')}</Text>
        </DatePicker>
      </View>
      {!isToday && (
        <IconButton
          kind="floating"
          glyph={RotateCcw}
          label={t('date.reset')}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}
