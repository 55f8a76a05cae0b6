import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Language } from '@fellglow/core/api/ai';
import type { LatLon } from '@fellglow/core/geo/place';
import { NAME_LANGUAGES, WEIGHT_PER_DECADE } from '@fellglow/core/search/gazetteerFile';

/** Districts of towns, and historical, abandoned or destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];
const CAPITAL_FACTORS: Record<string, number> = { PPLC: 4, PPLA: 1.5 };
const MIN_POPULATION = 200;
const COLUMNS = {
  id: 0,
  name: 1,
  aliases: 3,
  lat: 4,
  lon: 5,
  code: 7,
  country: 8,
  region: 10,
  population: 14,
  zone: 17,
};

/** A name, and its translations where they differ. */
export type Names = { name: string } & Partial<Record<Language, string>>;

export interface Settlement extends LatLon {
  names: Names;
  /** Further names, in unknown languages. */
  aliases: string[];
  region: Names;
  country: Names;
  zone: string;
  population: number;
  weight: number;
}

/** Reads a gettext catalogue, here keyed by GeoNames id, country code or region code. */
function readCatalogue(path: string): Map<string, string> {
  const file = readFileSync(path);
  function readString(tablePointer: number, index: number) {
    const entry = file.readUInt32LE(tablePointer) + 8 * index;
    const start = file.readUInt32LE(entry + 4);
    return file.toString('utf8', start, start + file.readUInt32LE(entry));
  }
  return new Map(
    Array.from({ length: file.readUInt32LE(8) }, (_, n) => [readString(12, n), readString(16, n)]),
  );
}

function readTranslations(sourceDirectory: string) {
  const catalogues = NAME_LANGUAGES.map((language) =>
    readCatalogue(join(sourceDirectory, `usr/share/locale/${language}/LC_MESSAGES/geonames.mo`)),
  );
  return (key: string, name = catalogues[0].get(key) ?? ''): Names => {
    const forms = NAME_LANGUAGES.map((language, index) => [language, catalogues[index].get(key)]);
    return { name, ...Object.fromEntries(forms.filter(([, form]) => form && form !== name)) };
  };
}

/** `aliasCount` ranks a well-known town, such as Interlaken, above a slightly larger neighbour. */
function getWeight(population: number, code: string, aliasCount: number): number {
  const aliasFactor = 1 + Math.min(aliasCount, 60) / 10;
  const size = Math.max(population, MIN_POPULATION) * (CAPITAL_FACTORS[code] ?? 1);
  return Math.round(WEIGHT_PER_DECADE * Math.log10(size * aliasFactor));
}

export function readSettlements(sourceDirectory: string): Settlement[] {
  const getNames = readTranslations(sourceDirectory);
  return readFileSync(join(sourceDirectory, 'cities/dist/cities500.txt'), 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'))
    .filter((row) => !EXCLUDED_FEATURE_CODES.includes(row[COLUMNS.code]))
    .map((row) => {
      const aliases = row[COLUMNS.aliases].split(',').filter(Boolean);
      const population = Number(row[COLUMNS.population]);
      return {
        names: getNames(row[COLUMNS.id], row[COLUMNS.name]),
        aliases,
        lat: Number(row[COLUMNS.lat]),
        lon: Number(row[COLUMNS.lon]),
        region: getNames(`${row[COLUMNS.country]}.${row[COLUMNS.region]}`),
        country: getNames(row[COLUMNS.country]),
        zone: row[COLUMNS.zone],
        population,
        weight: getWeight(population, row[COLUMNS.code], aliases.length),
      };
    });
}
