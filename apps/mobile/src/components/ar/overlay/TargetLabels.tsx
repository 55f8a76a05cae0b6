import { getCalloutLabelId, getGuideLabelId } from '@fellglow/core/ar/overlay/targets';
import type { Target, TargetId } from '@fellglow/core/ar/scene/scene';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { LiveText } from './LiveText';
import { useOverlay, useOverlayColours } from './overlayContext';
import { ProjectedLabel } from './ProjectedLabel';

const GUIDE_ANGLE_STYLE = { width: 36, fontSize: 12, textAlign: 'center' } as const;

function Callout({ target }: { target: Target }) {
  const { t } = useTranslation('ar');
  const format = useFormat();
  const colours = useOverlayColours();
  const { id, azimuthDeg, elevationDeg, isBearingOnly } = target;
  return (
    <ProjectedLabel labelId={getCalloutLabelId(id)}>
      <View
        accessible
        className="items-center rounded-[10px] border border-edge px-2.5 py-1"
        style={{ backgroundColor: colours.label }}
      >
        <Text variant="label" style={{ color: colours[id] }}>
          {t(`target.${id}`)}
        </Text>
        <Text variant="caption" weight="medium" tone="art" mono>
          {isBearingOnly
            ? format.azimuth(azimuthDeg)
            : joinFacts(format.azimuth(azimuthDeg, 1), format.degrees(elevationDeg, 1))}
        </Text>
      </View>
    </ProjectedLabel>
  );
}

const GuidePill = memo(function GuidePill({ targetId }: { targetId: TargetId }) {
  const { t } = useTranslation('ar');
  const colours = useOverlayColours();
  const { frame } = useOverlay();
  const arrowStyle = useAnimatedStyle(() => {
    const { guides, labelRotationDeg } = frame.get();
    const arrowDeg = guides[targetId]?.arrowDeg ?? 0;
    return { transform: [{ rotate: `${arrowDeg - labelRotationDeg}deg` }] };
  });
  return (
    <View
      className="min-h-8 flex-row items-center gap-0.5 rounded-full border border-edge pl-3 pr-2"
      style={{ backgroundColor: colours.label }}
    >
      <Text variant="meta" weight="semibold" style={{ color: colours[targetId] }}>
        {t(`targetShort.${targetId}`)}
      </Text>
      <LiveText
        textId={targetId}
        aria-label={t('guide.angle', { target: t(`target.${targetId}`) })}
        style={[GUIDE_ANGLE_STYLE, { color: colours.neutral }]}
      />
      <Animated.View style={arrowStyle}>
        <Icon glyph={ArrowUp} colour={colours[targetId]} strokeWidth={2.5} />
      </Animated.View>
    </View>
  );
});

function GuideButton({ target }: { target: Target }) {
  const { t } = useTranslation('ar');
  const colours = useOverlayColours();
  const { driver } = useOverlay();
  // The button is an outline over the pill, because a button must not contain the pill's input.
  return (
    <View className="py-1.5">
      <GuidePill targetId={target.id} />
      <Touchable
        label={t('guide.show', { target: t(`target.${target.id}`) })}
        frameClassName="absolute inset-0 py-1.5"
        className="rounded-full border"
        style={{ borderColor: colours[target.id] }}
        onPress={() => driver.setManualDirection(target)}
      />
    </View>
  );
}

/** Without a motion sensor, each guide is a button that turns the view to its target. */
export function TargetLabels({ targets, hasSensor }: { targets: Target[]; hasSensor: boolean }) {
  return targets.map((target) => (
    <Fragment key={target.id}>
      <Callout target={target} />
      <ProjectedLabel labelId={getGuideLabelId(target.id)}>
        {hasSensor ? <GuidePill targetId={target.id} /> : <GuideButton target={target} />}
      </ProjectedLabel>
    </Fragment>
  ));
}
