import type { Endpoint } from '@fellglow/core/alignment/shot';
import type { DioramaView } from '@fellglow/core/diorama/view';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Camera from 'lucide-react-native/icons/camera';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Move from 'lucide-react-native/icons/move';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { joinFacts } from '@/i18n/formatter';
import { withAlpha } from '@/theme/colour';
import { useTheme } from '@/theme/ThemeProvider';
import { goBack } from '@/utils/navigation';

const SCRIM_STYLE = [StyleSheet.absoluteFill, { bottom: -40, pointerEvents: 'none' } as const];

interface DioramaHeaderProps {
  photographer: Endpoint;
  view: DioramaView;
  /** True if the scene shows a level plain for lack of terrain. */
  isLevel: boolean;
  hasMoveButtons: boolean;
  onToggleMoveButtons(): void;
  onChangeMode(mode: DioramaView['mode']): void;
}

export function DioramaHeader({
  photographer,
  view,
  isLevel,
  hasMoveButtons,
  onToggleMoveButtons,
  onChangeMode,
}: DioramaHeaderProps) {
  const { t } = useTranslation(['diorama', 'terrain', 'common']);
  const { name: themeName, colours } = useTheme();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const placeName = usePlaceName(photographer);
  const isOrbit = view.mode === 'orbit';
  const otherMode = isOrbit ? 'lens' : 'orbit';
  const scale = isOrbit
    ? t('diameter', { distance: format.distance(view.orbit.diameterM / 1000) })
    : t('trueScale');

  return (
    <View style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" hidden={themeName === 'red'} />}
      <LinearGradient
        colors={[colours.glass, withAlpha(colours.glass, 0.3), withAlpha(colours.glass, 0)]}
        style={SCRIM_STYLE}
      />
      <View className="flex-row items-center gap-1.5 px-4 pb-1.5 pt-3">
        <IconButton kind="art" glyph={ChevronLeft} label={t('common:back')} onPress={goBack} />
        <View className="ml-1.5 flex-1">
          <Text role="heading" variant="title" tone="art" numberOfLines={1}>
            {t('terrain:screen.diorama')}
          </Text>
          <Text variant="meta" tone="art" numberOfLines={2}>
            {joinFacts(placeName, isLevel ? t('terrain:levelHorizon') : scale)}
          </Text>
        </View>
        <IconButton
          kind="art"
          glyph={Move}
          label={t('move.label')}
          aria-expanded={hasMoveButtons}
          filled={hasMoveButtons}
          onPress={onToggleMoveButtons}
        />
        <IconButton
          kind="art"
          glyph={isOrbit ? Camera : Rotate3d}
          label={t(`mode.${otherMode}`)}
          onPress={() => onChangeMode(otherMode)}
        />
      </View>
    </View>
  );
}
