import {
  lazy,
  Suspense,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  type ReactNode,
  type Ref,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useSize, type Size } from '@/hooks/useSize';
import type { CameraTarget, MapPadding, MapViewport } from '@/map/camera';
import type { MapContent, MapPressHandlers } from '@/map/content';
import { MapControls } from './MapControls';
import { MapFooter } from './MapFooter';
import { useMapCamera } from './useMapCamera';
import { useMapColours } from './useMapColours';

const MapCanvas = lazy(() => import('./canvas/MapCanvas'));

const CLUSTER_ZOOM_STEP = 2;

export interface MapViewHandle {
  /** Centres `target` inside the padding. A target without a zoom keeps the current one. */
  moveTo(target: CameraTarget): void;
}

export interface MapViewProps extends MapContent, MapPressHandlers {
  /** Describes the map to screen readers. */
  label: string;
  initialTarget: CameraTarget;
  padding?: Partial<MapPadding>;
  /** Extra floating `IconButton`s, shown above the zoom buttons. */
  controls?: ReactNode;
  /** Called with the initial viewport, after each camera movement and when the layout changes. */
  onViewportChange?(viewport: MapViewport): void;
  /** Set once the view has been measured. Until then, the latest `initialTarget` applies. */
  ref?: Ref<MapViewHandle>;
}

function MeasuredMap({
  label,
  initialTarget,
  padding: { top = 0, bottom = 0 } = {},
  controls,
  onViewportChange,
  ref,
  size,
  ...content
}: MapViewProps & { size: Size }) {
  const { t } = useTranslation('map');
  const layout = useMemo(() => ({ ...size, top, bottom }), [size, top, bottom]);
  const { cameraRequest, viewport, moveTo, onCameraIdle } = useMapCamera(initialTarget, layout);
  const { centre, zoom, bearingDeg, metresPerPoint } = viewport;

  useImperativeHandle(ref, () => ({ moveTo }));
  const reportViewport = useEffectEvent((current: MapViewport) => onViewportChange?.(current));
  useEffect(() => reportViewport(viewport), [viewport]);

  const failureNotice = (
    <View className="absolute inset-x-4 justify-center" style={{ top, bottom }}>
      <Notice title={t('failure.title')} text={t('failure.text')} />
    </View>
  );

  return (
    <ErrorBoundary fallback={failureNotice}>
      <View role="group" aria-label={label} className="flex-1">
        <Suspense>
          <MapCanvas
            {...content}
            viewport={viewport}
            cameraRequest={cameraRequest}
            onCameraIdle={onCameraIdle}
            onClusterPress={(position) =>
              moveTo({ centre: position, zoom: zoom + CLUSTER_ZOOM_STEP })
            }
          />
        </Suspense>
      </View>
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top, bottom }}>
        <MapFooter metresPerPoint={metresPerPoint} />
        <MapControls
          bearingDeg={bearingDeg}
          onZoom={(zoomChange) => moveTo({ centre, zoom: zoom + zoomChange })}
          onResetBearing={() => moveTo({ centre, bearingDeg: 0 })}
        >
          {controls}
        </MapControls>
      </View>
    </ErrorBoundary>
  );
}

/** The app's map, with zoom buttons, scale bar and credits. It fills its parent. */
export function MapView(props: MapViewProps) {
  const [size, onLayout] = useSize();
  const backgroundColor = useMapColours().lowland;
  return (
    <View className="flex-1 overflow-hidden" style={{ backgroundColor }} onLayout={onLayout}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}
