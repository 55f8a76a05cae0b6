import type { Place } from '@fellglow/core/geo/place';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SharedTime } from '@/hooks/useSharedTime';
import { shadowStyle } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';
import { goBack } from '@/utils/navigation';
import { DayPicker } from '../DateStepper';
import { TerrainLinks } from '../TerrainLinks';

export function ShadowHeader({ place, time }: { place: Place; time: SharedTime }) {
  const { t } = useTranslation(['terrain', 'common']);
  const { colours } = useTheme();
  const format = useFormat(place.zone);
  return (
    <View pointerEvents="box-none" className="flex-row items-start gap-2 px-4 pt-3">
      <IconButton kind="floating" glyph={ChevronLeft} label={t('common:back')} onPress={goBack} />
      <View className="flex-1 rounded-full bg-card" style={shadowStyle('floating', colours.shadow)}>
        <DayPicker
          timeMs={time.timeMs}
          zone={place.zone}
          onChange={time.setTime}
          className="flex-row items-center gap-1 rounded-full border border-outline pl-4 pr-3"
        >
          <View className="flex-1">
            <Text role="heading" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t('screen.shadows')}
            </Text>
            <Text variant="caption" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {format.date(time.timeMs, 'full')}
            </Text>
          </View>
          <Icon glyph={Calendar} />
        </DayPicker>
      </View>
      <TerrainLinks current="shadows" place={place} kind="floating" />
    </View>
  );
}
