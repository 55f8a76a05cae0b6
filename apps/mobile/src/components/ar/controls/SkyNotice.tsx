import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { AccentName } from '@/theme/tokens';

interface SkyNoticeProps {
  glyph: Glyph;
  text: string;
  accent?: AccentName;
  action?: { glyph: Glyph; label: string; onPress(): void };
}

/** Lower than a `Notice`, and dismissible, because it covers part of the view. */
export function SkyNotice({ glyph, text, accent = 'amber', action }: SkyNoticeProps) {
  const { t } = useTranslation('ar');
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View
      role="status"
      className="mb-1.5 flex-row items-center rounded-xl border border-outline bg-card pl-3"
    >
      <Icon glyph={glyph} tone={accent} />
      <Text variant="meta" className="flex-1 py-1 pl-2">
        {text}
      </Text>
      {action && <IconButton kind="plain" {...action} />}
      <IconButton
        kind="plain"
        glyph={X}
        label={t('notice.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}
