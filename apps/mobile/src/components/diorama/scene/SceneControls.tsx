import type { CloudTop } from '@fellglow/core/conditions/evidence/evidence';
import { AIM_TARGETS, type AimTarget, type DioramaView } from '@fellglow/core/diorama/view';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Sun from 'lucide-react-native/icons/sun';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { ViewGestures } from './SceneView';

const DRAG_STEP_PX = 40;
const ZOOM_STEP_FACTOR = 1.5;
const TARGET_GLYPHS = { sun: Sun, moon: Moon, subject: Mountain };
const MOVE_BUTTONS = [
  { id: 'left', glyph: ArrowLeft, drag: { x: DRAG_STEP_PX, y: 0 } },
  { id: 'right', glyph: ArrowRight, drag: { x: -DRAG_STEP_PX, y: 0 } },
  { id: 'up', glyph: ArrowUp, drag: { x: 0, y: DRAG_STEP_PX } },
  { id: 'down', glyph: ArrowDown, drag: { x: 0, y: -DRAG_STEP_PX } },
] as const;
const ZOOM_BUTTONS = [
  { id: 'zoomOut', glyph: ZoomOut, factor: 1 / ZOOM_STEP_FACTOR },
  { id: 'zoomIn', glyph: ZoomIn, factor: ZOOM_STEP_FACTOR },
] as const;

/** A button for each gesture. */
export function MoveButtons({ onDrag, onZoom, onZoomEnd }: ViewGestures) {
  const { t } = useTranslation(['diorama', 'terrain']);

  function zoomOneStep(factor: number): void {
    onZoom(factor);
    onZoomEnd();
  }

  return (
    <View className="flex-row gap-1.5">
      {MOVE_BUTTONS.map(({ id, glyph, drag }) => (
        <IconButton
          key={id}
          kind="art"
          glyph={glyph}
          label={t(`move.${id}`)}
          className="grow"
          onPress={() => onDrag(drag)}
        />
      ))}
      {ZOOM_BUTTONS.map(({ id, glyph, factor }) => (
        <IconButton
          key={id}
          kind="art"
          glyph={glyph}
          label={t(`terrain:strip.${id}`)}
          className="grow"
          onPress={() => zoomOneStep(factor)}
        />
      ))}
    </View>
  );
}

interface AimButtonsProps {
  aim: DioramaView['aim'];
  hasSubject: boolean;
  onFollow(target: AimTarget): void;
}

export function AimButtons({ aim, hasSubject, onFollow }: AimButtonsProps) {
  const { t } = useTranslation('diorama');
  return (
    <View role="radiogroup" aria-label={t('aim.label')} className="ml-auto flex-row gap-1.5">
      {AIM_TARGETS.filter((target) => hasSubject || target !== 'subject').map((target) => (
        <IconButton
          key={target}
          kind="art"
          role="radio"
          aria-checked={aim === target}
          filled={aim === target}
          glyph={TARGET_GLYPHS[target]}
          label={t(`aim.${target}`)}
          onPress={() => onFollow(target)}
        />
      ))}
    </View>
  );
}

interface CloudSwitchProps {
  cloudTop: CloudTop;
  /** The photographer's height above the cloud top. */
  clearanceM: number;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function CloudSwitch({ cloudTop, clearanceM, isOn, onChange }: CloudSwitchProps) {
  const { t } = useTranslation('diorama');
  const format = useFormat();
  const title = t('cloud.top', { height: format.height(cloudTop.topM) });
  const detail = t(clearanceM > 0 ? 'cloud.below' : 'cloud.above', {
    height: format.height(Math.abs(clearanceM)),
    margin: format.height((cloudTop.highM - cloudTop.lowM) / 2),
  });
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={`${title}, ${detail}`}
      onPress={() => onChange(!isOn)}
      frameClassName="shrink"
      className="flex-row items-center gap-2 rounded-xl border border-edge bg-glass px-2.5 py-1"
    >
      <Icon glyph={isOn ? CloudFog : CloudOff} size={18} tone="art" />
      <View className="shrink">
        <Text variant="meta" weight="semibold" tone="art">
          {title}
        </Text>
        <Text variant="caption" tone="art">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}
