import type { ConditionId } from '@fellglow/core/conditions/ids';
import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaintedSky } from '@/components/art/PaintedSky';
import { WaveContours } from '@/components/ui/Contours';
import { IconButton } from '@/components/ui/IconButton';
import { RefreshLine } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { useSize } from '@/hooks/useSize';
import { SCENE_PALETTES } from '@/theme/scenePalettes';
import { useTheme } from '@/theme/ThemeProvider';
import { goBack } from '@/utils/navigation';

/** The painted sky between the status bar and the title. */
const SKY_HEIGHT = 100;
const MIN_TITLE_OFFSET = 134;
/** Where the title starts to slide under the buttons. */
const COLLAPSE_OFFSET = 64;

interface DetailLayoutProps {
  condition: ConditionId;
  prediction?: Prediction;
  relief: Relief | null;
  subtitle: string;
  /** A button at the top right. */
  action?: ReactNode;
  footer?: ReactNode;
  isRefreshing: boolean;
  onRefresh(): void;
  children: ReactNode;
}

/** A screen under an edge-to-edge painted sky, which gives way to a title bar on scrolling. */
export function DetailLayout({ condition, prediction, relief, ...props }: DetailLayoutProps) {
  const { t } = useTranslation();
  const { paint } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const title = usePredictionTexts().getName(condition);
  const [captionSize, onCaptionLayout] = useSize();
  const [isCollapsed, setCollapsed] = useState(false);
  const { bank, near } = SCENE_PALETTES[condition];

  return (
    <View
      testID="condition-detail"
      className="flex-1 bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <WaveContours />
      <View
        className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 px-4 pb-2"
        pointerEvents={isCollapsed ? 'auto' : 'box-none'}
        style={[
          { paddingTop: Math.max(insets.top, 6) + 6 },
          isCollapsed && { backgroundColor: paint(bank ?? near) },
        ]}
      >
        <IconButton kind="art" glyph={ChevronLeft} label={t('back')} onPress={goBack} />
        <View aria-hidden className="pointer-events-none flex-1">
          {isCollapsed && (
            <Text variant="title" tone="art" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {props.action}
      </View>
      <ScrollView
        tabIndex={0}
        className="flex-1"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
        refreshControl={<RefreshControl refreshing={false} onRefresh={props.onRefresh} />}
      >
        <View style={{ paddingTop: Math.max(MIN_TITLE_OFFSET, insets.top + SKY_HEIGHT) }}>
          <PaintedSky
            scene={condition}
            relief={relief}
            azimuthDeg={prediction?.direction.azimuthDeg}
            seed={prediction?.date}
            captionHeight={captionSize?.height}
          />
          <View
            onLayout={onCaptionLayout}
            className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pb-2.5 pt-1"
          >
            <Text role="heading" variant="display" tone="art" className="shrink">
              {title}
            </Text>
            <Text variant="meta" weight="medium" tone="art" numberOfLines={2} className="shrink">
              {props.subtitle}
            </Text>
          </View>
        </View>
        <View className="gap-3 px-4 pb-6 pt-3">
          {props.isRefreshing && <RefreshLine />}
          {props.children}
        </View>
      </ScrollView>
      {props.footer && (
        <View className="border-t border-outline px-4 pb-3 pt-2.5">{props.footer}</View>
      )}
    </View>
  );
}
