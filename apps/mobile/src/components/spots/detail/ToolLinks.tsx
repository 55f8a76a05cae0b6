import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import Compass from 'lucide-react-native/icons/compass';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Scan from 'lucide-react-native/icons/scan';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { links } from '@/utils/links';

const TOOLS = [
  { id: 'shadows', glyph: SunDim },
  { id: 'horizon', glyph: Compass },
  { id: 'diorama', glyph: Box },
  { id: 'ar', glyph: Scan },
  { id: 'alignment', glyph: Crosshair },
] as const;

export function ToolLinks({ place }: { place: Place }) {
  const { t } = useTranslation('spots');
  return (
    <View className="flex-row">
      {TOOLS.map(({ id, glyph }) => (
        <Touchable
          key={id}
          label={t(`tool.${id}`)}
          onPress={() => router.push(links[id](place))}
          frameClassName="grow"
          className="min-w-14 items-center gap-1"
        >
          <IconTile glyph={glyph} size={44} />
          <Text
            variant="meta"
            weight="semibold"
            maxFontSizeMultiplier={1.1}
            className="text-center"
          >
            {t(`tool.${id}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
