import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { mixColours } from '@/theme/colour';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  title?: string;
  accent?: AccentName;
  glyph?: Glyph;
  action?: ButtonProps;
  testID?: string;
}

/** The banner for offline, permission and missing-data notes. Opaque, so it can lie over a map. */
export function Notice({
  text,
  title,
  accent = 'amber',
  glyph = Info,
  action,
  testID,
}: NoticeProps) {
  const { colours } = useTheme();
  const { fill, line } = colours[accent];
  return (
    <View
      role="status"
      testID={testID}
      className="min-h-11 flex-row items-center gap-2.5 rounded-xl border px-3"
      style={{ backgroundColor: mixColours(colours.card, fill, 0.13), borderColor: line }}
    >
      <Icon glyph={glyph} tone={accent} />
      <View className="flex-1 py-2.5">
        {title !== undefined && (
          <Text variant="label" tone={accent}>
            {title}
          </Text>
        )}
        <Text variant="label" weight="regular" tone={accent}>
          {text}
        </Text>
      </View>
      {action && <Button kind="link" accent={accent} className="-mr-2 max-w-[40%]" {...action} />}
    </View>
  );
}
