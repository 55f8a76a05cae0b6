import type { ScreenPoint } from '@fellglow/core/ar/overlay/screen';
import type { Camera } from '@fellglow/core/camera/lens';
import type { CloudTop } from '@fellglow/core/conditions/evidence/evidence';
import {
  dragLens,
  dragOrbit,
  followTarget,
  roundFocalLength,
  zoomView,
  type DioramaView,
} from '@fellglow/core/diorama/view';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { LensControls } from '@/components/alignment/frame/LensControls';
import { CachingProgress } from '@/components/terrain/TerrainNotices';
import { Card } from '@/components/ui/Card';
import { useSize } from '@/hooks/useSize';
import { DioramaHeader } from './DioramaHeader';
import { useScene, type SceneInputs } from './hooks/useScene';
import { AimButtons, CloudSwitch, MoveButtons } from './scene/SceneControls';
import { SceneView, type ViewGestures } from './scene/SceneView';
import { useSceneSummary } from './scene/useSceneSummary';

/** The canvas ends behind the panel, whatever the panel's height, so that it is never resized. */
const CANVAS_BOTTOM_INSET = 180;

interface SceneAreaProps extends Omit<SceneInputs, 'viewport' | 'cloudTopM'> {
  cloudTop: CloudTop | null;
  updateView(update: (view: DioramaView) => DioramaView): void;
}

/** The 3D view and all that floats over it. It takes the space above the panel. */
export function SceneArea({ cloudTop, updateView, ...inputs }: SceneAreaProps) {
  const { location, view, shot, moment } = inputs;
  const [hasMoveButtons, setHasMoveButtons] = useState(false);
  const [isCloudOn, setIsCloudOn] = useState(true);
  const [headerSize, onHeaderLayout] = useSize();
  const [viewportSize, onViewportLayout] = useSize();
  const [controlsSize, onControlsLayout] = useSize();
  const controlsHeight = controlsSize?.height ?? 0;
  const viewport = useMemo(
    () => headerSize && viewportSize && { x: 0, y: headerSize.height, ...viewportSize },
    [headerSize, viewportSize],
  );

  const isLens = view.mode === 'lens';
  const { elevationM } = shot.photographer;
  const cloud =
    cloudTop && elevationM !== null ? { cloudTop, clearanceM: elevationM - cloudTop.topM } : null;
  // From inside the cloud, the lens would show nothing.
  const isCloudDrawn = cloud !== null && isCloudOn && (!isLens || cloud.clearanceM > 0);
  const cloudTopM = isCloudDrawn ? cloud.cloudTop.topM : null;
  const { scene, isPending } = useScene({ ...inputs, viewport, cloudTopM });
  const summary = useSceneSummary(view, shot, moment);

  function dragView(drag: ScreenPoint): void {
    if (!scene) return;
    const { focalPx } = scene.picture.camera;
    updateView((current) =>
      isLens ? dragLens(current, drag, shot.aim, focalPx) : dragOrbit(current, drag),
    );
  }

  function changeCamera(changes: Partial<Camera>): void {
    updateView((current) => ({ ...current, camera: { ...current.camera, ...changes } }));
  }

  const gestures: ViewGestures = {
    onDrag: dragView,
    onZoom: (factor) => updateView((current) => zoomView(current, factor)),
    onZoomEnd: () => updateView(roundFocalLength),
  };

  return (
    <>
      <View className="absolute inset-x-0 top-0" style={{ bottom: CANVAS_BOTTOM_INSET }}>
        <SceneView {...{ scene, shot, moment, controlsHeight, summary, isPending }} {...gestures} />
      </View>
      <View onLayout={onHeaderLayout}>
        <DioramaHeader
          photographer={shot.photographer}
          view={view}
          isLevel={scene?.surface.ground.isLevel ?? false}
          hasMoveButtons={hasMoveButtons}
          onToggleMoveButtons={() => setHasMoveButtons(!hasMoveButtons)}
          onChangeMode={(mode) => updateView((current) => ({ ...current, mode }))}
        />
      </View>
      <View pointerEvents="box-none" className="min-h-32 flex-1 px-4" onLayout={onViewportLayout}>
        <View pointerEvents="box-none" className="gap-1.5" onLayout={onControlsLayout}>
          {hasMoveButtons && <MoveButtons {...gestures} />}
          <View pointerEvents="box-none" className="flex-row items-start gap-1.5">
            {cloud && <CloudSwitch {...cloud} isOn={isCloudOn} onChange={setIsCloudOn} />}
            {isLens && (
              <AimButtons
                aim={view.aim}
                hasSubject={shot.subject !== null}
                onFollow={(target) => updateView((current) => followTarget(current, target))}
              />
            )}
          </View>
        </View>
        {location.terrain.isLoading && (
          <Card rank="prompt" contours="none" frameClassName="my-auto">
            <CachingProgress share={location.terrain.progress} />
          </Card>
        )}
      </View>
      {isLens && (
        <Card rank="prompt" contours="none" frameClassName="mx-4 mb-2.5" className="pl-1.5 pr-1">
          <LensControls camera={shot.camera} onChange={changeCamera} />
        </Card>
      )}
    </>
  );
}
