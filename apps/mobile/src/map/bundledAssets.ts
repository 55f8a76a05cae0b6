import glyphs0 from '../../assets/map/glyphs/0-255.pbf';
import glyphs1024 from '../../assets/map/glyphs/1024-1279.pbf';
import glyphs256 from '../../assets/map/glyphs/256-511.pbf';
import glyphs512 from '../../assets/map/glyphs/512-767.pbf';
import glyphs768 from '../../assets/map/glyphs/768-1023.pbf';
import glyphs7680 from '../../assets/map/glyphs/7680-7935.pbf';
import glyphs8192 from '../../assets/map/glyphs/8192-8447.pbf';
import land from '../../assets/map/land.pmtiles';
import relief from '../../assets/map/relief.pmtiles';
import water from '../../assets/map/water.pmtiles';

export const ARCHIVE_ASSETS = { land, relief, water };

/** Keyed by MapLibre's `{range}` URL token. */
export const GLYPH_ASSETS: Record<string, number> = {
  '0-255': glyphs0,
  '256-511': glyphs256,
  '512-767': glyphs512,
  '768-1023': glyphs768,
  '1024-1279': glyphs1024,
  '7680-7935': glyphs7680,
  '8192-8447': glyphs8192,
};
