import { BODIES, type Body } from '@fellglow/core/sky/bodies';
import type { BodyPath } from '@fellglow/core/terrain/panorama/bodyPath';
import { listHiddenSpans } from '@fellglow/core/terrain/skylineEvents';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts, UNKNOWN_FIGURE } from '@/i18n/formatter';
import { SunDelayNote } from './SunDelayNote';
import type { HorizonScene } from './useHorizonScene';

const BODY_STYLES = {
  sun: { glyph: Sun, tone: 'amber' },
  moon: { glyph: Moon, tone: 'blue' },
} as const;

interface SkylineTimesProps {
  scene: HorizonScene;
  onSelect(timeMs: number, azimuthDeg: number): void;
}

interface EventCellProps extends Pick<SkylineTimesProps, 'onSelect'> {
  path: BodyPath;
  event: 'clears' | 'leaves';
  zone: string;
}

function EventCell({ path, event, zone, onSelect }: EventCellProps) {
  const { t } = useTranslation(['terrain', 'common']);
  const format = useFormat(zone);
  const { body, skyline, almanac, track } = path;
  const timeMs = skyline[`${event}Ms`];
  const almanacMs = event === 'clears' ? almanac.riseMs : almanac.setMs;
  const time = timeMs === null ? UNKNOWN_FIGURE : format.time(timeMs);
  const almanacText = t('times.almanac', {
    time: almanacMs === null ? UNKNOWN_FIGURE : format.time(almanacMs),
  });
  return (
    <Touchable
      label={joinFacts(`${t(`common:${body}`)} ${t(`times.${event}`)} ${time}`, almanacText)}
      disabled={timeMs === null}
      onPress={() => timeMs !== null && onSelect(timeMs, track.at(timeMs).azimuthDeg)}
      frameClassName="flex-1"
      className="items-end justify-center"
    >
      <Text variant="meta" tone="quiet" className="text-right">
        {t(`times.${event}`)}{' '}
        <Text variant="rowTitle" mono tone={BODY_STYLES[body].tone} testID={`${body}-${event}`}>
          {time}
        </Text>
      </Text>
      <Text variant="caption" tone="quiet" className="text-right">
        {almanacText}
      </Text>
    </Touchable>
  );
}

function BodyRow({ body, scene, onSelect }: SkylineTimesProps & { body: Body }) {
  const { t } = useTranslation(['terrain', 'common']);
  const { zone } = scene.place;
  const format = useFormat(zone);
  const path = scene.paths[body];
  const { always, visibleDurationMs } = path.skyline;
  const hiddenRanges = listHiddenSpans(path.skyline, path.track).map(({ startMs, endMs }) =>
    format.timeRange(startMs, endMs),
  );
  const note = always
    ? t(`times.always.${always}`)
    : hiddenRanges.length > 0 && t('times.hidden', { ranges: hiddenRanges.join(', ') });
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Icon {...BODY_STYLES[body]} size={18} />
        <View className="min-w-16">
          <Text weight="semibold">{t(`common:${body}`)}</Text>
          <Text variant="caption" tone="quiet">
            {body === 'sun'
              ? format.duration(visibleDurationMs)
              : format.percent(100 * scene.moonLook.litFraction)}
          </Text>
        </View>
        <EventCell path={path} event="clears" zone={zone} onSelect={onSelect} />
        <EventCell path={path} event="leaves" zone={zone} onSelect={onSelect} />
      </View>
      {note && (
        <Text variant="meta" tone="quiet" className="pl-[26px]">
          {note}
        </Text>
      )}
    </View>
  );
}

/** When the sun and moon cross the real skyline. A tap on a time shows that moment. */
export const SkylineTimes = memo(function SkylineTimes({ scene, onSelect }: SkylineTimesProps) {
  return (
    <View className="gap-1 px-3.5 py-2">
      {BODIES.map((body) => (
        <BodyRow key={body} body={body} scene={scene} onSelect={onSelect} />
      ))}
      {scene.panorama.hasTerrain && <SunDelayNote path={scene.paths.sun} />}
    </View>
  );
});
