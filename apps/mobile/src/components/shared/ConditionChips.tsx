import { CONDITION_IDS, type ConditionId } from '@fellglow/core/conditions/ids';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONDITION_GLYPHS } from '@/components/art/conditionGlyphs';
import { Chip } from '@/components/ui/Chip';
import { toggleItem } from '@/utils/toggleItem';

interface ConditionChipsProps {
  value: ConditionId[];
  onChange(conditions: ConditionId[]): void;
}

export function ConditionChips({ value, onChange }: ConditionChipsProps) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('tabs.conditions')} className="flex-row flex-wrap gap-x-2">
      {CONDITION_IDS.map((condition) => (
        <Chip
          key={condition}
          label={t(`conditionName.${condition}`)}
          glyph={CONDITION_GLYPHS[condition]}
          selected={value.includes(condition)}
          onPress={() => onChange(toggleItem(value, condition))}
        />
      ))}
    </View>
  );
}
