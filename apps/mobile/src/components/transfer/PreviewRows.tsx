import type { SkippedEntry, Waypoint } from '@fellglow/core/waypoints/waypoint';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPOT_GLYPHS } from '@/components/spots/spotGlyphs';
import { IconTile, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import type { AccentName } from '@/theme/tokens';

interface PreviewRowProps {
  glyph: Glyph;
  accent: AccentName;
  title: string;
  detail: string;
}

function PreviewRow({ glyph, accent, title, detail }: PreviewRowProps) {
  return (
    <View accessible className="mx-4 flex-row items-center gap-3 border-b border-outline py-2.5">
      <IconTile glyph={glyph} accent={accent} size={36} round />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="meta" tone="quiet" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

export function WaypointRow({ waypoint, accent }: { waypoint: Waypoint; accent: AccentName }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { name, type, elevationM } = waypoint;
  return (
    <PreviewRow
      glyph={SPOT_GLYPHS[type]}
      accent={accent}
      title={name ?? t('preview.unnamed')}
      detail={joinFacts(
        format.position(waypoint),
        elevationM !== null && format.height(elevationM),
      )}
    />
  );
}

export function SkippedRow({ entry }: { entry: SkippedEntry }) {
  const { t } = useTranslation('transfer');
  const { name, reason, rowNumber, rawValue } = entry;
  return (
    <PreviewRow
      glyph={MapPinOff}
      accent="amber"
      title={name ?? t('preview.unnamed')}
      detail={joinFacts(
        rowNumber !== undefined && t('preview.row', { row: rowNumber }),
        t(`reason.${reason}`),
        rawValue,
      )}
    />
  );
}
