import { foldText } from '../search/fold';
import type { Waypoint } from './waypoint';

/**
 * `position` holds both coordinates in one text, and `link` holds a map URL. `latRef` and `lonRef`
 * hold the hemisphere, which EXIF stores apart from the degrees.
 */
type Field = keyof Waypoint | 'position' | 'link' | 'latRef' | 'lonRef' | 'elevationFt';

/** One point's fields as unparsed text. */
export type RawPoint = Partial<Record<Field, string>>;

/** The index of the column, or property, that holds each field. */
export type ColumnMap = Map<Field, number>;

/** Space-separated column labels in the app's five languages, in order of priority. */
const FIELD_ALIASES: [Field, string][] = [
  ['lat', 'latitude lat breitengrad latitud latitudine breite y'],
  ['lon', 'longitude lon lng long langengrad laengengrad longitud longitudine lange laenge x'],
  [
    'position',
    'coordinates coordinate coords latlon latlng latlong latitudelongitude koordinaten coordonnees coordenadas wkt gps position posicion posizione geometry location',
  ],
  ['latRef', 'latituderef latref ns'],
  ['lonRef', 'longituderef lonref ew'],
  ['link', 'googlemapsurl googlemaps url link'],
  [
    'name',
    'name nom nombre nome title titel titre titulo titolo bezeichnung label spot waypoint place ort lieu lugar luogo site location',
  ],
  [
    'note',
    'note notes description desc notiz notizen beschreibung bemerkung comment comments kommentar commentaire remarque nota notas descripcion descrizione',
  ],
  [
    'elevationM',
    'elevation ele elev altitude alt hohe hoehe altitud elevacion altitudine quota height',
  ],
  ['type', 'type typ tipo category kategorie categorie categoria sym tourism waterway historic'],
  [
    'viewAzimuthDeg',
    'viewazimuth azimuth azimut acimut bearing heading direction imgdirection blickrichtung',
  ],
  ['zone', 'timezone zeitzone zone'],
  ['travelMinutes', 'travelminutes'],
];

const ALIASES = FIELD_ALIASES.flatMap(([field, labels]) =>
  labels.split(' ').map((label, rank) => ({ field, label, rank })),
);

/** Units and qualifiers, as in "GPS Latitude WGS84", "elevation_m" and "Spot name". */
const STOP_WORD =
  /^(m|ft|feet|meters|metres|deg|degrees|decimal|dd|wgs84|gps|geo|spot|place|waypoint|point|site|location)$/;
const MAX_LABEL_LENGTH = 60;

function splitWords(label: string): string[] {
  const spacedLabel = label.replace(/([a-z]|GPS)([A-Z])/g, '$1 $2');
  return foldText(spacedLabel).split(/[^a-z\d]+/);
}

function findAliases(label: string) {
  if (label.length > MAX_LABEL_LENGTH) return [];
  const words = splitWords(label.replace(/[([].*/, ''));
  const fullLabel = words.join('');
  const exactMatches = ALIASES.filter((alias) => alias.label === fullLabel);
  if (exactMatches.length > 0) return exactMatches;
  const shortLabel = words.filter((word) => !STOP_WORD.test(word)).join('');
  return ALIASES.filter((alias) => alias.label === shortLabel);
}

function isInFeet(label: string): boolean {
  return splitWords(label).some((word) => word === 'ft' || word === 'feet');
}

export function mapColumns(labels: string[]): ColumnMap {
  const matches = labels
    .flatMap((label, index) => findAliases(label).map((alias) => ({ ...alias, index })))
    .sort((a, b) => a.rank - b.rank || a.index - b.index);
  const columns: ColumnMap = new Map();
  for (const match of matches) {
    const isElevationFt = match.field === 'elevationM' && isInFeet(labels[match.index]);
    const field = isElevationFt ? 'elevationFt' : match.field;
    if (!columns.has(field)) columns.set(field, match.index);
  }
  return columns;
}

export function getRawPoint(cells: string[], columns: ColumnMap): RawPoint {
  const rawPoint: RawPoint = {};
  columns.forEach((index, field) => {
    rawPoint[field] = cells[index];
  });
  return rawPoint;
}

/** For labelled properties. A file repeats its labels, so each set is mapped only once. */
export function createPropertyMapper(): (labels: string[], values: string[]) => RawPoint {
  const cache = new Map<string, ColumnMap>();
  return (labels, values) => {
    const key = labels.join('\n');
    const columns = cache.get(key) ?? mapColumns(labels);
    cache.set(key, columns);
    return getRawPoint(values, columns);
  };
}
