import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  onShow?(): void;
  onClose(): void;
  footer?: ReactNode;
  /** Turn off when the content brings its own list or map; the sheet then takes its full height. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function FormSheet({
  title,
  subtitle,
  onShow,
  onClose,
  footer,
  scrolls = true,
  children,
}: FormSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onShow={onShow} onClose={onClose} className="justify-end">
      <View
        className={`overflow-hidden rounded-t-3xl border border-b-0 border-outline bg-page ${scrolls ? 'max-h-[90%]' : 'h-[90%]'}`}
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 border-b border-outline px-4 py-3">
          <View className="flex-1">
            <Text role="heading" variant="headline" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="meta" tone="quiet">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton glyph={X} label={t('close')} onPress={onClose} />
        </View>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            contentContainerClassName="gap-4 p-4"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2.5 px-4 pb-4 pt-2">{footer}</View>}
      </View>
    </Overlay>
  );
}
