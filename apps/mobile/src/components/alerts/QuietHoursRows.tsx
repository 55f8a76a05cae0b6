import { MINUTES_PER_DAY, type QuietHours } from '@fellglow/core/alerts/quietHours';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LabelledSlider } from '@/components/shared/LabelledSlider';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { useFormat } from '@/hooks/useFormat';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

const DEFAULT_QUIET_HOURS: QuietHours = { startMinute: 22 * 60, endMinute: 6 * 60 };
const STEP_MINUTES = 30;

export function QuietHoursRows() {
  const { t } = useTranslation('alerts');
  const utcFormat = useFormat('UTC');
  const quietHours = useSetting('quietHours');
  const updateSettings = useUpdateSettings();
  const detail = quietHours
    ? utcFormat.timeRange(quietHours.startMinute * MINUTE_MS, quietHours.endMinute * MINUTE_MS)
    : t('quiet.off');

  return (
    <RowGroup help={quietHours ? t('quiet.help') : undefined}>
      <SwitchRow
        glyph={MoonStar}
        label={t('quiet.title')}
        detail={detail}
        isOn={quietHours !== null}
        onChange={(isOn) => updateSettings({ quietHours: isOn ? DEFAULT_QUIET_HOURS : null })}
      />
      {quietHours && (
        <View className="px-4 pb-1 pt-3">
          {(['startMinute', 'endMinute'] as const).map((field) => (
            <LabelledSlider
              key={field}
              label={t(`quiet.${field}`)}
              value={quietHours[field]}
              valueText={utcFormat.time(quietHours[field] * MINUTE_MS)}
              min={0}
              max={MINUTES_PER_DAY - STEP_MINUTES}
              step={STEP_MINUTES}
              accent="blue"
              onChange={(minute) =>
                updateSettings({ quietHours: { ...quietHours, [field]: minute } })
              }
            />
          ))}
        </View>
      )}
    </RowGroup>
  );
}
