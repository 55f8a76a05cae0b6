import { PLACEMENTS } from '@fellglow/core/alignment/placement';
import { isValidDateRange, LIGHT_FILTERS, MOON_TRENDS } from '@fellglow/core/alignment/query';
import {
  createEndpoint,
  type AlignmentSearch,
  type Endpoint,
  type Endpoints,
  type Shot,
} from '@fellglow/core/alignment/shot';
import type { StandingSearch } from '@fellglow/core/alignment/standingPoint';
import { MAX_FOCAL_MM, MIN_FOCAL_MM, ORIENTATIONS, SENSORS } from '@fellglow/core/camera/lens';
import { DEFAULT_EYE_HEIGHT_M } from '@fellglow/core/geo/place';
import { BODIES } from '@fellglow/core/sky/bodies';
import { HORIZON_REACH_M } from '@fellglow/core/terrain/blocks';
import { z } from 'zod';
import { links, linkTo } from './links';
import { numberParam, paramsOfPlace, placeFromParams } from './placeParams';

/** Every parser returns null if a required parameter is missing or invalid. */
export type RouteParams = Record<string, string | undefined>;

const createNumberSchema = (min: number, max: number) =>
  z.preprocess(numberParam, z.number().min(min).max(max));

const azimuthSchema = createNumberSchema(0, 360);
const elevationSchema = createNumberSchema(-90, 90);
const timeSchema = createNumberSchema(0, Date.UTC(2100, 0));

const passQuerySchema = z
  .object({
    body: z.enum(BODIES),
    dateFrom: z.iso.date(),
    dateTo: z.iso.date(),
    phaseMin: createNumberSchema(0, 1),
    phaseMax: createNumberSchema(0, 1),
    trend: z.enum(MOON_TRENDS),
    light: z.enum(LIGHT_FILTERS),
    pageStartMs: timeSchema.optional(),
  })
  .refine(isValidDateRange);

const boxSchema = z.object({
  azMin: azimuthSchema,
  azMax: azimuthSchema,
  elMin: elevationSchema,
  elMax: elevationSchema,
});

const placementSchema = z.enum(PLACEMENTS);

const standingSchema = z.object({
  placement: placementSchema,
  maxDistanceM: createNumberSchema(100, HORIZON_REACH_M),
});

const viewSchema = z.object({
  time: timeSchema,
  body: z.enum(BODIES).nullable().default(null),
  focalMm: createNumberSchema(MIN_FOCAL_MM, MAX_FOCAL_MM),
  sensor: z.enum(SENSORS),
  orientation: z.enum(ORIENTATIONS),
  aimAzimuth: azimuthSchema,
  aimElevation: elevationSchema,
});

function serializeSubject(subject: Endpoint | null) {
  return {
    subjectLat: subject?.lat,
    subjectLon: subject?.lon,
    subjectName: subject?.name ?? undefined,
    subjectElevation: subject?.elevationM ?? undefined,
    subjectZone: subject?.zone,
    subjectHeight: subject?.heightM,
  };
}

function parseSubject(params: RouteParams): Endpoint | null {
  const place = placeFromParams({
    lat: params.subjectLat,
    lon: params.subjectLon,
    name: params.subjectName,
    elevation: params.subjectElevation,
    zone: params.subjectZone,
  });
  return place && createEndpoint(place, numberParam(params.subjectHeight) ?? 0);
}

function parseEyeHeightM(params: RouteParams): number {
  return numberParam(params.eyeHeight) ?? DEFAULT_EYE_HEIGHT_M;
}

function serializeEndpoints({ photographer, subject }: Endpoints) {
  return {
    ...paramsOfPlace(photographer),
    eyeHeight: photographer.heightM,
    ...serializeSubject(subject),
  };
}

function parseEndpoints(params: RouteParams): Endpoints | null {
  const place = placeFromParams(params);
  if (!place) return null;
  return {
    photographer: createEndpoint(place, parseEyeHeightM(params)),
    subject: parseSubject(params),
  };
}

function serializeSearch(search: AlignmentSearch) {
  return {
    ...serializeEndpoints(search),
    ...search.query,
    placement: search.placement ?? undefined,
  };
}

export function parseAlignmentSearch(params: RouteParams): AlignmentSearch | null {
  const endpoints = parseEndpoints(params);
  const passQuery = passQuerySchema.safeParse(params).data;
  const box = boxSchema.safeParse(params).data;
  if (!endpoints || !passQuery || !box) return null;
  const placement = placementSchema.safeParse(params.placement).data ?? null;
  return { ...endpoints, query: { ...passQuery, ...box }, placement };
}

/** The form, filled in with `search`. Its results will open on the pass nearest to `timeMs`. */
export function getAlignmentFormLink(search: AlignmentSearch, timeMs?: number): string {
  return linkTo('/alignment', { ...serializeSearch(search), time: timeMs });
}

/** The results open on the pass nearest to `timeMs`. */
export function getAlignmentResultsLink(search: AlignmentSearch, timeMs?: number): string {
  return linkTo('/alignment/results', { ...serializeSearch(search), time: timeMs });
}

export function getStandingLinesLink(search: StandingSearch): string {
  const { subject, eyeHeightM: eyeHeight, query, ...options } = search;
  return linkTo('/alignment/standing', {
    ...serializeSubject(subject),
    eyeHeight,
    ...query,
    ...options,
  });
}

export function parseStandingSearch(params: RouteParams): StandingSearch | null {
  const subject = parseSubject(params);
  const query = passQuerySchema.safeParse(params).data;
  const options = standingSchema.safeParse(params).data;
  if (!subject || subject.elevationM === null || !query || !options) return null;
  return {
    subject: { ...subject, elevationM: subject.elevationM },
    eyeHeightM: parseEyeHeightM(params),
    query,
    ...options,
  };
}

/** With `search`, the Diorama can repeat it through `parseAlignmentSearch` and step through its results. */
export function getDioramaLink(shot: Shot, search?: AlignmentSearch): string {
  return links.diorama(shot.photographer, shot.timeMs, {
    ...(search && serializeSearch(search)),
    ...serializeEndpoints(shot),
    ...shot.camera,
    body: shot.body ?? search?.query.body,
    aimAzimuth: shot.aim.azimuthDeg,
    aimElevation: shot.aim.elevationDeg,
  });
}

export function parseShot(params: RouteParams): Shot | null {
  const endpoints = parseEndpoints(params);
  const view = viewSchema.safeParse(params).data;
  if (!endpoints || !view) return null;
  const { time, body, aimAzimuth, aimElevation, ...camera } = view;
  const aim = { azimuthDeg: aimAzimuth, elevationDeg: aimElevation };
  return { ...endpoints, timeMs: time, body, camera, aim };
}
