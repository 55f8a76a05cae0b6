import type { LatLon } from '@fellglow/core/geo/place';
import { findLocalEclipse, type LocalEclipse } from '@fellglow/core/sky/eclipses';
import type { EclipseKind } from '@fellglow/core/sky/overlap';
import { DELTA_T_S, findNextGlobalEclipse } from '@fellglow/core/sky/sources';
import { DAY_MS } from '@fellglow/core/time/durations';
import { getNearestErrorS, measureMatches, type Measurement } from './measurement';
import { getObserver } from './positions';

const CONTACT_NAMES = ['c1', 'c2', 'max', 'c3', 'c4'] as const;
type Contacts = Partial<Record<(typeof CONTACT_NAMES)[number], string | null>>;

interface CatalogueCase {
  date: string;
  greatestTT: string;
  kind: EclipseKind;
}

interface SiteCase extends LatLon, Contacts {
  date: string;
  heightM?: number;
  kind: EclipseKind;
  visibleObscuration?: number;
  moonSunRatio?: number;
  centralDurationS?: number | null;
  /** The rounding of a printed time. */
  precisionS?: number;
}

interface EclipseCases {
  catalogue?: CatalogueCase[];
  printed?: SiteCase[];
  local?: SiteCase[];
  edge?: SiteCase[];
}

interface Comparison {
  expected: SiteCase;
  actual: LocalEclipse | null;
}

const findEclipseOn = (date: string) => findNextGlobalEclipse(Date.parse(date) - DAY_MS);

function compareSite(expected: SiteCase): Comparison {
  const { greatestMs } = findEclipseOn(expected.date);
  return { expected, actual: findLocalEclipse(getObserver(expected), greatestMs) };
}

/** The reference gives `none` for some sites where the whole eclipse is below the horizon. */
function matchesKind({ expected, actual }: Comparison): boolean {
  return expected.kind === 'none' ? !actual?.visible : actual?.peak.kind === expected.kind;
}

function getContactErrorsS({ expected, actual }: Comparison): number[] {
  const actualMs = {
    c1: actual?.partial.startMs,
    c2: actual?.central?.startMs,
    max: actual?.peak.timeMs,
    c3: actual?.central?.endMs,
    c4: actual?.partial.endMs,
  };
  return CONTACT_NAMES.flatMap((name) => {
    const expectedUtc = expected[name];
    if (!expectedUtc) return [];
    const errorS = getNearestErrorS([actualMs[name] ?? Infinity], expectedUtc);
    return Math.max(0, errorS - (expected.precisionS ?? 0));
  });
}

function getCoverageErrorPct({ expected, actual }: Comparison): number[] {
  if (expected.visibleObscuration === undefined) return [];
  return [100 * Math.abs((actual?.visible?.coverage ?? 0) - expected.visibleObscuration)];
}

function getSizeRatioError({ expected, actual }: Comparison): number[] {
  if (expected.moonSunRatio === undefined || !actual) return [];
  const { moonDiameterDeg, sunDiameterDeg } = actual.peak;
  return [Math.abs(moonDiameterDeg / sunDiameterDeg - expected.moonSunRatio)];
}

function getDurationErrorS({ expected, actual }: Comparison): number[] {
  if (!expected.centralDurationS) return [];
  const durationMs = actual?.central ? actual.central.endMs - actual.central.startMs : 0;
  return [Math.abs(durationMs / 1000 - expected.centralDurationS)];
}

function measureCatalogue(catalogue: CatalogueCase[]): Measurement[] {
  const errors = catalogue.map(({ date, greatestTT }) =>
    getNearestErrorS([findEclipseOn(date).greatestMs + DELTA_T_S * 1000], `${greatestTT}Z`),
  );
  const kindMatches = catalogue.map(({ date, kind }) => findEclipseOn(date).kind === kind);
  return [
    measureMatches('Eclipses of the wrong global kind', kindMatches),
    { name: 'Greatest eclipse', unit: ' s', limit: 30, errors },
  ];
}

export function measureEclipses(cases: EclipseCases): Measurement[] {
  const { catalogue = [], printed = [], local = [], edge = [] } = cases;
  const cities = local.map(compareSite);
  const sites = [...cities, ...printed.map(compareSite), ...edge.map(compareSite)];
  const coverageErrors = sites.flatMap(getCoverageErrorPct);
  return [
    ...measureCatalogue(catalogue),
    measureMatches('Eclipses of the wrong local kind', sites.map(matchesKind)),
    { name: 'Eclipse coverage', unit: ' points', limit: 0.5, errors: coverageErrors },
    { name: 'Eclipse contacts', unit: ' s', limit: 30, errors: sites.flatMap(getContactErrorsS) },
    { name: 'Central duration', unit: ' s', limit: 20, errors: cities.flatMap(getDurationErrorS) },
    { name: 'Moon/sun diameter', unit: '', limit: 0.002, errors: sites.flatMap(getSizeRatioError) },
  ];
}
