import type { StandingLine } from '@fellglow/core/alignment/standingLine';
import type { StandingPoint, StandingSearch } from '@fellglow/core/alignment/standingPoint';
import { widthAtM } from '@fellglow/core/alignment/sight';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { GlyphLabel } from '../LightLabel';
import { VisibilityBar } from './VisibilityBar';

const SLIDER_STEP_COUNT = 300;
const VISIBILITY_STYLES = {
  clear: { glyph: Eye, tone: 'green' },
  subjectHidden: { glyph: EyeOff, tone: 'red' },
  bodyHidden: { glyph: EyeOff, tone: 'red' },
  unknown: { glyph: Mountain, tone: 'amber' },
} as const;

interface PointControlsProps {
  search: StandingSearch;
  line: StandingLine;
  point: StandingPoint;
  onDistanceChange(distanceM: number): void;
}

/** Describes the selected point, with a slider that moves it along `line`. */
export function PointControls({ search, line, point, onDistanceChange }: PointControlsProps) {
  const { t } = useTranslation('alignment');
  const format = useFormat(search.subject.zone);
  const { distanceM, position, visibility } = point;
  const distance = `${format.distance(distanceM / 1000)} ${format.compassPoint(position.azimuthDeg + 180)}`;
  const thumb = {
    label: t('standing.distance'),
    value: distanceM,
    valueText: distance,
    onChange: onDistanceChange,
  };
  return (
    <View className="px-3.5 pt-2.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="rowTitle">{distance}</Text>
        <Text variant="rowTitle" mono>
          {format.timeWithSeconds(point.timeMs)}
        </Text>
      </View>
      <View className="flex-row justify-between gap-3">
        <GlyphLabel {...VISIBILITY_STYLES[visibility]} label={t(`results.${visibility}`)} />
        <Text variant="meta" tone="quiet" className="shrink text-right">
          {t('standing.discWidth', {
            width: format.height(widthAtM(position.diameterDeg, distanceM)),
          })}
        </Text>
      </View>
      <View className="-mx-2">
        <Slider
          thumbs={[thumb]}
          min={0}
          max={search.maxDistanceM}
          step={search.maxDistanceM / SLIDER_STEP_COUNT}
          accent="blue"
          track={<VisibilityBar line={line} maxDistanceM={search.maxDistanceM} />}
        />
      </View>
    </View>
  );
}
