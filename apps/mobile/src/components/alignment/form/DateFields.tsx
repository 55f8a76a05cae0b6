import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateField';
import { createMonthRange } from './initialValues';
import { ReviewMark } from './ReviewMark';
import { useAlignmentForm } from './useAlignmentForm';

const PRESET_MONTH_COUNTS = [1, 3, 12];

export function DateFields() {
  const { t } = useTranslation('alignment');
  const { values, errors, update } = useAlignmentForm();
  const presets = PRESET_MONTH_COUNTS.map((count) => ({
    value: createMonthRange(values.dateFrom, count).dateTo,
    label: count === 12 ? t('form.oneYear') : t('form.months', { count }),
  }));
  return (
    <ReviewMark names={['dateFrom', 'dateTo']}>
      <View className="flex-row gap-2">
        <DateField
          className="flex-1"
          label={t('form.dateFrom')}
          value={values.dateFrom}
          onChange={(dateFrom) => update({ dateFrom })}
        />
        <DateField
          className="flex-1"
          label={t('form.dateTo')}
          value={values.dateTo}
          error={errors.dateTo?.message}
          onChange={(dateTo) => update({ dateTo })}
        />
      </View>
      <ChoiceChips
        label={t('form.period')}
        choices={presets}
        value={values.dateTo}
        onChange={(dateTo) => update({ dateTo })}
      />
    </ReviewMark>
  );
}
