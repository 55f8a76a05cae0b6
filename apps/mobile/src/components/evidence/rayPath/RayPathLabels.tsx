import { CLOUD_LAYERS, type ModelRayPath } from '@fellglow/core/conditions/evidence/evidence';
import { clamp } from '@fellglow/core/math/scalar';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { ChartText } from '@/components/ui/Chart';
import { useFormat } from '@/hooks/useFormat';
import { formatRoundedHeight } from '@/i18n/quantityFormats';
import { useTheme } from '@/theme/ThemeProvider';
import { ViewerMarker } from '../ViewerMarker';
import { isTargetLayerEmpty } from './findings';
import { SCENE_HEIGHT, type Projection } from './projection';

const TITLE_Y = 24;
const CAPTION_Y = SCENE_HEIGHT - 23;
const CAPTION_INSET = 110;
const LAYER_LABEL_X = 8;
const LABEL_PROPS = { tone: 'art', weight: 'semibold' } as const;

export interface PathCaption {
  title: string;
  text: string;
  /** Of the obstacle that the caption points to, if that lies on or near the ground. */
  distanceKm?: number;
}

interface RayPathLabelsProps {
  path: ModelRayPath;
  spotKm: number;
  projection: Projection;
  caption: PathCaption;
}

function LayerLabels({ projection }: { projection: Projection }) {
  const { t } = useTranslation('detail');
  const { getDistanceKm, getMidBaseKm, getMidTopKm, project } = projection;
  const heightsKm = {
    low: getMidBaseKm(0) - 1.2,
    mid: (getMidBaseKm(0) + getMidTopKm(0)) / 2,
    high: getMidTopKm(0) + 3,
  };
  return CLOUD_LAYERS.map((layer) => {
    const [, y] = project(getDistanceKm(LAYER_LABEL_X + 14), heightsKm[layer]);
    return (
      <ChartText key={layer} tone="art" fillOpacity={0.85} x={LAYER_LABEL_X} y={y + 4}>
        {t(`rayPath.layer.${layer}`)}
      </ChartText>
    );
  });
}

function Caption({ caption, projection }: Pick<RayPathLabelsProps, 'caption' | 'projection'>) {
  const { colours } = useTheme();
  const { getTerrainKm, project, spanKm, width, isDirect } = projection;
  const distanceKm = Math.min(spanKm, caption.distanceKm ?? spanKm / 2);
  const [obstacleX, groundY] = project(distanceKm, getTerrainKm(distanceKm));
  const x = isDirect ? 0.46 * width : clamp(obstacleX, width / 2, width - CAPTION_INSET);
  const hasLeader = caption.distanceKm !== undefined && Math.abs(obstacleX - x) < 50;
  return (
    <>
      {hasLeader && (
        <Path
          d={`M${obstacleX} ${groundY - 4}V${CAPTION_Y - 13}`}
          stroke={colours.art}
          strokeOpacity={0.7}
        />
      )}
      <ChartText {...LABEL_PROPS} x={x} y={CAPTION_Y} textAnchor="middle">
        {caption.title}
      </ChartText>
      <ChartText tone="art" fillOpacity={0.85} x={x} y={CAPTION_Y + 14} textAnchor="middle">
        {caption.text}
      </ChartText>
    </>
  );
}

export function RayPathLabels({ path, spotKm, projection, caption }: RayPathLabelsProps) {
  const { t } = useTranslation('detail');
  const { colours } = useTheme();
  const format = useFormat();
  const { project, width } = projection;
  const { kind, heightKm } = path.canvas;
  const [x, targetY] = project(0, heightKm);
  // A summit's viewer stands on its sunlit side.
  const [viewerX, viewerY] = project(kind === 'summit' ? 30 : 0, spotKm);
  const leaderProps = { stroke: colours.art, strokeOpacity: 0.6 };

  return (
    <>
      <LayerLabels projection={projection} />
      {kind !== 'ground' && (
        <>
          <ChartText {...LABEL_PROPS} x={12} y={TITLE_Y}>
            {isTargetLayerEmpty(path)
              ? t('rayPath.noTarget')
              : t(`rayPath.target.${kind}`, {
                  height: formatRoundedHeight(
                    format,
                    1000 * heightKm,
                    kind === 'summit' ? 10 : 100,
                  ),
                })}
          </ChartText>
          <Path d={`M${x} ${TITLE_Y + 7}V${targetY - 12}`} {...leaderProps} />
          {kind !== 'summit' && (
            <Path d={`M${x} ${targetY + 9}V${viewerY}`} strokeDasharray="3 3" {...leaderProps} />
          )}
        </>
      )}
      <ChartText
        {...LABEL_PROPS}
        x={width - 10}
        y={kind === 'ground' ? CAPTION_Y : TITLE_Y}
        textAnchor="end"
      >
        {t('rayPath.toSun')}
      </ChartText>
      <ViewerMarker x={viewerX} y={viewerY} />
      <ChartText
        {...LABEL_PROPS}
        x={viewerX + 3}
        y={Math.min(viewerY + 21, SCENE_HEIGHT - 6)}
        textAnchor="middle"
      >
        {t('you')}
      </ChartText>
      <Caption caption={caption} projection={projection} />
    </>
  );
}
