import type { CloudTop, CloudTopEvidence } from '@fellglow/core/conditions/evidence/evidence';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ChartText } from '@/components/ui/Chart';
import { MODEL_NAMES } from '@/forecast/modelNames';
import { useFormat } from '@/hooks/useFormat';
import { CLOUD_TOP_COLOURS } from '@/theme/evidenceColours';
import { useTheme } from '@/theme/ThemeProvider';
import { ViewerMarker } from '../ViewerMarker';
import { SCENE_HEIGHT, type Layout } from './layout';

const MODEL_X = [16, 88, 140];
const MIN_ARROW_LENGTH = 12;

interface LabelsProps {
  evidence: CloudTopEvidence;
  layout: Layout;
}

/** The models that resolve the cloud top themselves. A borrowed top is no independent answer. */
function listOwnTops({ models }: CloudTopEvidence) {
  return models.flatMap(({ model, top, isTopBorrowed }) =>
    top && !isTopBorrowed ? { model, topM: top.topM } : [],
  );
}

function useSkyColours() {
  const { colours, isDark, name } = useTheme();
  const { range, ground } = CLOUD_TOP_COLOURS[isDark ? 'dark' : 'light'];
  return { text: isDark ? colours.art : ground, range: name === 'red' ? colours.art : range };
}

function RangeLabels({ evidence, range, layout }: LabelsProps & { range: CloudTop }) {
  const format = useFormat();
  const { colours } = useTheme();
  const skyColours = useSkyColours();
  const { width, getY } = layout;
  const [highY, lowY] = [getY(range.highM), getY(range.lowM)];
  const heightProps = { mono: true, weight: 'semibold', fill: skyColours.range, x: 12 } as const;
  return (
    <>
      <Rect
        y={highY}
        width={width}
        height={lowY - highY}
        fill={skyColours.range}
        fillOpacity={0.08}
      />
      <Path
        d={`M0 ${highY}H${width}M0 ${lowY}H${width}`}
        stroke={skyColours.range}
        strokeOpacity={0.8}
        strokeDasharray="5 3"
      />
      <ChartText {...heightProps} y={highY - 5}>
        {format.height(range.highM)}
      </ChartText>
      <ChartText {...heightProps} y={lowY + 14}>
        {format.height(range.lowM)}
      </ChartText>
      {listOwnTops(evidence).map(({ model, topM }, index) => (
        <G key={model} transform={`translate(${MODEL_X[index]} ${getY(topM)})`}>
          <Circle r={4.5} fill={skyColours.range} stroke={colours.art} strokeWidth={1.5} />
          <ChartText weight="bold" fill={skyColours.text} x={9} y={4}>
            {MODEL_NAMES[model]}
          </ChartText>
        </G>
      ))}
    </>
  );
}

function MarginLabel({ evidence, range, layout }: LabelsProps & { range: CloudTop }) {
  const { t } = useTranslation('detail');
  const format = useFormat();
  const { text: colour } = useSkyColours();
  const { spotX, spotY, getY } = layout;
  const highY = getY(range.highM);
  const x = spotX - 58;
  // Both lines stay above the range's upper label, which they would touch on a narrow phone.
  const y = Math.min(spotY + 11, highY - 32);
  const arrow = `M${x} ${spotY}V${highY}m-3.5-5l3.5 5 3.5-5M${x - 3.5} ${spotY + 5}l3.5-5 3.5 5`;
  const getMarginM = (topM: number) => Math.round((evidence.spotM - topM) / 10) * 10;
  const minMargin = format.number(format.units.height.fromMetric(getMarginM(range.highM)));
  const textProps = { weight: 'semibold', fill: colour, x: x - 10, textAnchor: 'end' } as const;
  return (
    <>
      <Path
        d={`M${x - 6} ${spotY}H${spotX - 10}${highY - spotY < MIN_ARROW_LENGTH ? '' : arrow}`}
        fill="none"
        stroke={colour}
        strokeWidth={1.25}
      />
      <ChartText {...textProps} mono fontSize={14} y={y}>
        {`${minMargin}–${format.height(getMarginM(range.lowM))}`}
      </ChartText>
      <ChartText {...textProps} y={y + 14}>
        {t('cloudTop.margin')}
      </ChartText>
    </>
  );
}

function ClimbLabel({ climbAboveM, layout }: { climbAboveM: number; layout: Layout }) {
  const { t } = useTranslation('detail');
  const format = useFormat();
  const { text: colour } = useSkyColours();
  const { spotX, spotY, getY } = layout;
  const y = getY(climbAboveM);
  const textProps = { weight: 'semibold', fill: colour, x: spotX, textAnchor: 'middle' } as const;
  return (
    <>
      {spotY - y >= MIN_ARROW_LENGTH && (
        <Path
          d={`M${spotX} ${spotY}V${y}m-4.5 6l4.5-6 4.5 6`}
          fill="none"
          stroke={colour}
          strokeWidth={1.75}
        />
      )}
      <ChartText {...textProps} y={y - 26}>
        {t('cloudTop.climbAbove')}
      </ChartText>
      <ChartText {...textProps} mono fontSize={14} y={y - 10}>
        {format.height(climbAboveM)}
      </ChartText>
    </>
  );
}

export function CloudTopLabels({ evidence, layout }: LabelsProps) {
  const { t } = useTranslation('detail');
  const { colours } = useTheme();
  const format = useFormat();
  const skyColours = useSkyColours();
  const { range, climbAboveM, spotM, valleyFloorM } = evidence;
  const { width, spotX, spotY, isFloorCut } = layout;
  const isAboveCloud = climbAboveM === null;
  return (
    <>
      {range && <RangeLabels evidence={evidence} range={range} layout={layout} />}
      {range && isAboveCloud && <MarginLabel evidence={evidence} range={range} layout={layout} />}
      {!isAboveCloud && <ClimbLabel climbAboveM={climbAboveM} layout={layout} />}
      <ViewerMarker x={spotX} y={spotY} />
      {!isAboveCloud && (
        <Rect x={spotX - 50} y={spotY + 11} width={100} height={19} rx={9.5} fill={colours.glass} />
      )}
      <ChartText
        weight="semibold"
        fontSize={12}
        fill={isAboveCloud ? skyColours.text : colours.art}
        x={spotX}
        y={isAboveCloud ? spotY - 13 : spotY + 25}
        textAnchor="middle"
      >
        {`${t('you')}, ${format.height(spotM)}`}
      </ChartText>
      <ChartText tone="art" x={width - 12} y={SCENE_HEIGHT - 11} textAnchor="end">
        {t('cloudTop.floor', { height: format.height(valleyFloorM) }) + (isFloorCut ? ' ↓' : '')}
      </ChartText>
    </>
  );
}
