import { UNIT_SYSTEMS } from '@fellglow/core/api/ai';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components/ui/Choices';
import { RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { joinFacts } from '@/i18n/formatter';
import { UNITS } from '@/i18n/units';
import { LanguageChoices } from './LanguageChoices';
import { ThemeChoices } from './ThemeChoices';

interface ChoiceRowProps {
  label: string;
  detail?: string;
  children: ReactNode;
}

function ChoiceRow({ label, detail, children }: ChoiceRowProps) {
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="rowTitle" weight="medium">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="meta" tone="quiet" mono>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function DisplayRows() {
  const { t } = useTranslation('settings');
  const unitSystem = useSetting('units');
  const updateSettings = useUpdateSettings();
  const { height, distance, temperature, speed } = UNITS[unitSystem];
  return (
    <RowGroup title={t('display.title')} glyph={Settings2} help={t('display.help')}>
      <ChoiceRow label={t('display.language')}>
        <LanguageChoices />
      </ChoiceRow>
      <ChoiceRow
        label={t('display.units')}
        detail={joinFacts(height.symbol, distance.symbol, temperature.symbol, speed.symbol)}
      >
        <Segmented
          label={t('display.units')}
          choices={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={unitSystem}
          onChange={(units) => updateSettings({ units })}
        />
      </ChoiceRow>
      <ChoiceRow label={t('display.theme')}>
        <ThemeChoices />
      </ChoiceRow>
    </RowGroup>
  );
}
