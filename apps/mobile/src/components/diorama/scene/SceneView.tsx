import type { Shot } from '@fellglow/core/alignment/shot';
import type { ScreenPoint } from '@fellglow/core/ar/overlay/screen';
import { listDiscRects } from '@fellglow/core/diorama/picture';
import { getLensFrame } from '@fellglow/core/diorama/sceneCamera';
import type { SkyMoment } from '@fellglow/core/diorama/skyMoment';
import { LinearGradient } from 'expo-linear-gradient';
import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Notice } from '@/components/ui/Notice';
import type { Scene } from '@/diorama/scene';
import { useSize, type Size } from '@/hooks/useSize';
import { getSceneColours } from '@/theme/dioramaColours';
import { useTheme } from '@/theme/ThemeProvider';
import { LensFrame } from './LensFrame';
import { SceneLabels } from './SceneLabels';

const SceneCanvas = lazy(() => import('./SceneCanvas'));

export interface ViewGestures {
  onDrag(drag: ScreenPoint): void;
  onZoom(factor: number): void;
  onZoomEnd(): void;
}

/** The sky of `moment`, shown until the canvas has drawn its first frame. */
function Backdrop({ moment }: { moment: SkyMoment }) {
  const { paint } = useTheme();
  const { zenith, upperSky, haze, backdrop } = getSceneColours(moment);
  return (
    <LinearGradient
      colors={[paint(zenith), paint(upperSky), paint(haze), paint(backdrop)]}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface DrawnSceneProps extends Pick<SceneViewProps, 'shot' | 'controlsHeight'> {
  scene: Scene;
  size: Size;
}

function DrawnScene({ scene, shot, size, controlsHeight }: DrawnSceneProps) {
  const { picture, surface, viewport } = scene;
  return (
    <>
      <SceneCanvas key={`${size.width}x${size.height}`} scene={scene} size={size} />
      {!surface.cut && (
        <LensFrame shot={shot} frame={getLensFrame(shot.camera, viewport)} canvasSize={size} />
      )}
      <SceneLabels
        anchors={picture.anchors}
        bounds={viewport}
        obstacles={[...listDiscRects(picture), { ...viewport, height: controlsHeight }]}
        zone={shot.photographer.zone}
      />
    </>
  );
}

interface SceneViewProps extends ViewGestures {
  /** Null while the terrain loads. */
  scene: Scene | null;
  shot: Shot;
  moment: SkyMoment;
  /** Of the controls that cover the top of the viewport. */
  controlsHeight: number;
  summary: string;
  isPending: boolean;
}

/** The 3D view with its labels and gestures. It fills its parent. */
export function SceneView({
  scene,
  shot,
  moment,
  controlsHeight,
  summary,
  isPending,
  ...gestures
}: SceneViewProps) {
  const { t } = useTranslation('diorama');
  const [size, onLayout] = useSize();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(4)
    .onChange(({ changeX, changeY }) => gestures.onDrag({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => gestures.onZoom(scaleChange))
    .onEnd(() => gestures.onZoomEnd());

  const failureNotice = (
    <View className="flex-1 justify-center px-4">
      <Notice title={t('failure.title')} text={t('failure.text')} />
    </View>
  );

  return (
    <View className="flex-1 overflow-hidden" onLayout={onLayout}>
      <Backdrop moment={moment} />
      <ErrorBoundary fallback={failureNotice}>
        <Suspense>
          <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
            <View
              accessible
              role="img"
              aria-label={summary}
              aria-busy={isPending}
              collapsable={false}
              className="flex-1"
            >
              {scene && size && <DrawnScene {...{ scene, shot, size, controlsHeight }} />}
            </View>
          </GestureDetector>
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}
