import { foldText } from '@fellglow/core/search/fold';
import {
  getCellIndex,
  KEYS_PER_BLOCK,
  NAME_LANGUAGES,
  packGazetteer,
  UNITS_PER_DEG,
  WEIGHT_PER_DECADE,
} from '@fellglow/core/search/gazetteerFile';
import type { Names, Settlement } from './sources/geonames';

const LATER_WORD_PENALTY = WEIGHT_PER_DECADE;
const ALIAS_PENALTY = 3.4 * WEIGHT_PER_DECADE;
/** Towns of this size are also found by their other names, such as Praha and Bozen. */
const MIN_ALIAS_POPULATION = 50_000;
/** Excludes airport codes and machine transliterations, which are in one case throughout. */
const PROPER_LATIN_NAME = /^\p{Lu}\p{Ll}[\p{Script=Latin} '-]{2,14}$/u;
const SPACE_BYTE = 0x20;
const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

interface Key {
  text: Buffer;
  offset: number;
  townIndex: number;
  weight: number;
}

/** The folded name and its common variants, such as Muenchen and St Moritz. */
function listSpellings(name: string): string[] {
  const folded = foldText(name);
  return [
    folded,
    foldText(name.toLowerCase().replace(/[äöü]/g, (umlaut) => UMLAUTS[umlaut])),
    folded.replace(/^(saint|sankt) /, 'st '),
    folded.replace(/^st /, 'saint '),
  ];
}

function buildSearchColumns(towns: Settlement[]) {
  const spellings: Buffer[] = [];
  const keys: Key[] = [];
  let offset = 0;

  towns.forEach(({ names, aliases, population, weight }, townIndex) => {
    const primarySpellings = new Set(Object.values(names).flatMap(listSpellings));
    const usableAliases =
      population < MIN_ALIAS_POPULATION
        ? []
        : aliases.filter((alias) => PROPER_LATIN_NAME.test(alias));
    for (const spelling of new Set([...primarySpellings, ...usableAliases.map(foldText)])) {
      const bytes = Buffer.from(`${spelling}\0`);
      const addKey = (start: number, penalty: number) =>
        keys.push({
          text: bytes.subarray(start),
          offset: offset + start,
          townIndex,
          weight: weight - penalty,
        });
      if (primarySpellings.has(spelling)) {
        addKey(0, 0);
        bytes.forEach((byte, index) => {
          if (byte === SPACE_BYTE) addKey(index + 1, LATER_WORD_PENALTY);
        });
      } else {
        addKey(0, ALIAS_PENALTY);
      }
      spellings.push(bytes);
      offset += bytes.length;
    }
  });

  keys.sort((a, b) => Buffer.compare(a.text, b.text));
  const keyWeights = keys.map(({ weight }) => weight);
  return {
    spellings: Buffer.concat(spellings),
    keyOffsets: keys.map((key) => key.offset),
    keyTowns: keys.map(({ townIndex }) => townIndex),
    keyWeights,
    blockWeights: Array.from({ length: Math.ceil(keys.length / KEYS_PER_BLOCK) }, (_, block) =>
      Math.max(...keyWeights.slice(block * KEYS_PER_BLOCK, (block + 1) * KEYS_PER_BLOCK)),
    ),
  };
}

function serialiseNames(names: Names): string {
  return [names.name, ...NAME_LANGUAGES.map((language) => names[language])].join('\t').trimEnd();
}

function buildTextColumns(towns: Settlement[]) {
  const textIndices = new Map<string, number>();
  function internText(text: string) {
    const index = textIndices.get(text) ?? textIndices.size;
    textIndices.set(text, index);
    return index;
  }
  const regions = towns.map(({ region }) => internText(serialiseNames(region)));
  const countries = towns.map(({ country }) => internText(serialiseNames(country)));
  const zones = towns.map(({ zone }) => internText(zone));

  const texts = [...towns.map(({ names }) => serialiseNames(names)), ...textIndices.keys()];
  const textOffsets = [0];
  texts.forEach((text, index) => textOffsets.push(textOffsets[index] + Buffer.byteLength(text)));
  return { regions, countries, zones, texts: Buffer.from(texts.join('')), textOffsets };
}

export function buildGazetteer(settlements: Settlement[]): ArrayBuffer {
  const towns = [...settlements].sort(
    (a, b) => getCellIndex(a.lat, a.lon) - getCellIndex(b.lat, b.lon),
  );
  return packGazetteer({
    lats: towns.map(({ lat }) => Math.round(lat * UNITS_PER_DEG)),
    lons: towns.map(({ lon }) => Math.round(lon * UNITS_PER_DEG)),
    weights: towns.map(({ weight }) => weight),
    ...buildTextColumns(towns),
    ...buildSearchColumns(towns),
  });
}
