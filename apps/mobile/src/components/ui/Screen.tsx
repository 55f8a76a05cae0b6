import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/utils/navigation';
import { WaveContours } from './Contours';
import { IconButton } from './IconButton';
import { RefreshLine } from './Loading';
import { Text } from './Text';

interface ScreenProps {
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn off when the content brings its own list; it then fills the screen with no gutter. */
  scrolls?: boolean;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
  isRefreshing?: boolean;
  onRefresh?(): void;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scrolls = true,
  inTabs,
  isRefreshing,
  onRefresh,
  scrollRef,
  testID,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom }}
    >
      <WaveContours />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {isRefreshing && <RefreshLine />}
        {header}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            className="flex-1"
            contentContainerClassName="gap-4 px-4 pb-6 pt-1"
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <RefreshControl refreshing={false} onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2.5 px-4 pb-3 pt-2">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header has a larger title and no way back. */
  inTabs?: boolean;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, inTabs, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-4 py-2.5">
      {!inTabs && (
        <IconButton glyph={ChevronLeft} label={t('back')} onPress={goBack} className="mr-1" />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          variant={inTabs ? 'screenTitle' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="meta" tone="quiet" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
