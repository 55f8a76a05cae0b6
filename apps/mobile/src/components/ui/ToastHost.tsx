import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { hideToast, useToastStore, type Toast } from '@/store/toast';
import { playHaptic } from '@/utils/haptics';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const KINDS = {
  success: { glyph: Check, accent: 'green', shownMs: 3000 },
  notice: { glyph: Info, accent: 'amber', shownMs: 5000 },
  error: { glyph: TriangleAlert, accent: 'red', shownMs: 7000 },
} as const;
const SHOWN_WITH_ACTION_MS = 10_000;

function ToastCard({ toast }: { toast: Toast }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { kind, message, action } = toast;
  const { glyph, accent } = KINDS[kind];

  useEffect(() => {
    playHaptic(toast.kind);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? SHOWN_WITH_ACTION_MS : KINDS[toast.kind].shownMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View testID="toast" className="absolute inset-x-4 z-50" style={{ top: insets.top + 8 }}>
      <Card
        rank="prompt"
        accent={accent}
        contours="none"
        className="flex-row items-center py-1.5 pl-3 pr-1"
      >
        <IconTile glyph={glyph} accent={accent} size={32} round />
        <Text role="alert" className="flex-1 py-1 pl-3">
          {message}
        </Text>
        {action && (
          <Button
            kind="link"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
        <IconButton kind="plain" glyph={X} label={t('close')} onPress={hideToast} />
      </Card>
    </View>
  );
}

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The app and each open modal have one; the newest shows the toast, so that it is on top. */
export function ToastHost() {
  const id = useId();
  const toast = useToastStore((state) => state.toast);
  const isNewest = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return toast && isNewest ? <ToastCard toast={toast} /> : null;
}
