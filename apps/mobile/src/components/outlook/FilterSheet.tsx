import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConditionChips } from '@/components/shared/ConditionChips';
import { OriginField } from '@/components/shared/OriginField';
import { RadiusField } from '@/components/shared/RadiusField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { useOrigin } from '@/hooks/useOrigin';
import { isFilterActive, resetOutlookFilter, useOutlookFilter } from '@/store/outlookFilter';

export function FilterSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['outlook', 'common']);
  const filter = useOutlookFilter();
  const origin = useOrigin();
  const footer = (
    <View className="flex-row gap-2.5">
      {isFilterActive(filter) && (
        <Button
          kind="outlined"
          label={t('filter.reset')}
          onPress={resetOutlookFilter}
          className="flex-1"
        />
      )}
      <Button label={t('common:done')} onPress={onClose} className="flex-1" />
    </View>
  );
  return (
    <FormSheet title={t('filter.title')} onClose={onClose} footer={footer}>
      <RadiusField
        radiusKm={filter.radiusKm}
        onChange={(radiusKm) => useOutlookFilter.setState({ radiusKm })}
      />
      <OriginField error={filter.radiusKm !== null && !origin ? t('origin.missing') : undefined} />
      <Field label={t('filter.conditions')} hint={t('filter.conditionsHint')}>
        <ConditionChips
          value={filter.conditions}
          onChange={(conditions) => useOutlookFilter.setState({ conditions })}
        />
      </Field>
    </FormSheet>
  );
}
