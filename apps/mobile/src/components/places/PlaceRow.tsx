import { courseBetween } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import Crosshair from 'lucide-react-native/icons/crosshair';
import House from 'lucide-react-native/icons/house';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPOT_GLYPHS } from '@/components/spots/spotGlyphs';
import { IconTile, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import type { PlaceResult } from '@/places/placeResult';
import type { AccentName } from '@/theme/tokens';

/** Below this distance, a direction means nothing. */
const MIN_SHOWN_DISTANCE_M = 20;

interface PlaceRowLayoutProps {
  glyph: Glyph;
  accent: AccentName;
  title: string;
  detail?: string;
  /** Distance and direction, at the right. */
  course?: string;
  disabled?: boolean;
  onPress(): void;
}

export function PlaceRowLayout({
  glyph,
  accent,
  title,
  detail,
  course,
  ...press
}: PlaceRowLayoutProps) {
  return (
    <Touchable
      label={title}
      accessibilityHint={joinFacts(detail, course)}
      className="flex-row items-center gap-3 px-4 py-2"
      {...press}
    >
      <IconTile glyph={glyph} accent={accent} size={38} round />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      {course !== undefined && (
        <Text variant="meta" mono weight="medium" tone="quiet">
          {course}
        </Text>
      )}
    </Touchable>
  );
}

interface PlaceRowProps {
  result: PlaceResult;
  /** Distance and direction are measured from here. */
  origin: LatLon;
  onPress(result: PlaceResult): void;
}

export function PlaceRow({ result, origin, onPress }: PlaceRowProps) {
  const { t } = useTranslation(['map', 'spots']);
  const format = useFormat();

  function describeResult(): Omit<PlaceRowLayoutProps, 'onPress'> {
    if (result.kind === 'coordinates') {
      return { glyph: Crosshair, accent: 'earth', title: format.position(result) };
    }
    if (result.kind === 'town') {
      const { name, region, country } = result.town;
      return { glyph: House, accent: 'earth', title: name, detail: joinFacts(region, country) };
    }
    if (result.kind === 'nature') {
      const { name, region, country } = result.town;
      const detail = joinFacts(region && t('placeName.near', { name: region }), country);
      return { glyph: MountainSnow, accent: 'earth', title: name, detail };
    }
    const height = result.elevationM === null ? undefined : format.height(result.elevationM);
    if (result.kind === 'peak') {
      return { glyph: Mountain, accent: 'earth', title: result.name, detail: height };
    }
    const typeLabel = t(`spots:type.${result.type}`);
    const isSpot = result.kind === 'spot';
    return {
      glyph: SPOT_GLYPHS[result.type],
      accent: isSpot ? 'blue' : 'green',
      title: result.name ?? typeLabel,
      detail: joinFacts(
        isSpot && t('saved'),
        result.name !== null && result.type !== 'other' && typeLabel,
        height,
      ),
    };
  }

  const { distanceM, azimuthDeg } = courseBetween(origin, result);
  const course =
    distanceM < MIN_SHOWN_DISTANCE_M || result.kind === 'coordinates'
      ? undefined
      : `${format.distance(distanceM / 1000)} ${format.compassPoint(azimuthDeg)}`;
  return <PlaceRowLayout {...describeResult()} course={course} onPress={() => onPress(result)} />;
}
