import type { Forecast } from '@fellglow/core/api/forecast';
import { rampDown, rampUp } from '@fellglow/core/conditions/scoring/ramps';
import {
  averageKnownValues,
  getNearestValue,
  type MaybeSeries,
} from '@fellglow/core/weather/series';
import type { TFunction } from 'i18next';
import { joinFacts, type Formatter } from '@/i18n/formatter';
import { formatRoundedHeight } from '@/i18n/quantityFormats';
import type { CellAccent } from '@/theme/cellColours';

export interface WeatherCell {
  text: string;
  /** With its unit, for screen readers. */
  spokenText: string;
  /** How strongly the cell is shaded, 0 to 1. */
  intensity: number;
  windFromDeg?: number;
}

export interface WeatherField {
  key: string;
  label: string;
  unit: string;
  accent: CellAccent;
  /** One for each hour. Null is missing. */
  cells: (WeatherCell | null)[];
}

const CLOUD_SERIES = { high: 'cloudHighPct', mid: 'cloudMidPct', low: 'cloudLowPct' } as const;

/** The fields of the hourly table in groups, each from the top of the atmosphere down. */
export function listFieldGroups(
  { merged, aerosolOpticalDepth }: Pick<Forecast, 'merged' | 'aerosolOpticalDepth'>,
  timesMs: number[],
  format: Formatter,
  t: TFunction<['weather', 'detail']>,
): WeatherField[][] {
  const { speed, temperatureChange } = format.units;
  const createCells = (
    series: MaybeSeries,
    toCell: (value: number, timeMs: number) => WeatherCell,
  ) =>
    timesMs.map((timeMs) => {
      const value = getNearestValue(series, timeMs);
      return value === null ? null : toCell(value, timeMs);
    });
  const toPercentCell = (valuePct: number, minShadedPct = 0) => ({
    text: format.number(valuePct),
    spokenText: format.percent(valuePct),
    intensity: rampUp(valuePct, minShadedPct, 100),
  });

  const cloudFields = (['high', 'mid', 'low'] as const).map((layer): WeatherField => ({
    key: layer,
    label: t(`detail:cloudLayer.${layer}`),
    unit: '%',
    accent: 'blue',
    cells: createCells(merged[CLOUD_SERIES[layer]], (coverPct) => toPercentCell(coverPct)),
  }));
  const agreementField: WeatherField = {
    key: 'agreement',
    label: t('field.agreement'),
    unit: '%',
    accent: 'green',
    cells: createCells(merged.agreementPct, (agreementPct) => toPercentCell(agreementPct, 50)),
  };
  const aerosolField: WeatherField = {
    key: 'aerosols',
    label: t('field.aerosols'),
    unit: t('field.opticalDepth'),
    accent: 'amber',
    cells: createCells(aerosolOpticalDepth, (depth) => {
      const text = format.number(depth, 2);
      return { text, spokenText: text, intensity: rampUp(depth, 0, 0.5) };
    }),
  };
  const spreadField: WeatherField = {
    key: 'spread',
    label: t('field.spread'),
    unit: temperatureChange.symbol,
    accent: 'blue',
    cells: createCells(merged.dewPointSpreadK, (spreadK) => ({
      text: format.number(temperatureChange.fromMetric(spreadK), 1),
      spokenText: format.temperatureChange(spreadK),
      intensity: rampDown(spreadK, 0, 6),
    })),
  };

  function createWindField(level?: Forecast['merged']['windsAloft'][number]): WeatherField {
    const heightM = averageKnownValues(level?.heightM?.values ?? []);
    return {
      key: `wind${level?.pressureHpa}`,
      label:
        heightM === null
          ? t('field.windsAloft')
          : t('field.wind', { height: formatRoundedHeight(format, heightM, 100) }),
      unit: joinFacts(speed.symbol, level && `${level.pressureHpa} hPa`),
      accent: 'amber',
      cells: createCells(level?.windMps, (speedMps, timeMs) => {
        const windFromDeg = getNearestValue(level?.windFromDeg, timeMs) ?? undefined;
        const origin = windFromDeg === undefined ? '' : ` ${format.compassWord(windFromDeg)}`;
        return {
          text: format.number(speed.fromMetric(speedMps)),
          spokenText: format.speed(speedMps) + origin,
          intensity: rampUp(speedMps, 3, 35),
          windFromDeg,
        };
      }),
    };
  }
  const windFields = merged.windsAloft.map(createWindField).reverse();

  return [
    [...cloudFields, agreementField],
    [aerosolField, spreadField],
    windFields.length > 0 ? windFields : [createWindField()],
  ];
}

export function isFieldUnavailable({ cells }: WeatherField): boolean {
  return cells.every((cell) => cell === null);
}
