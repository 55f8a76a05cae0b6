declare module 'vt-pbf' {
  import type { LegacyTile } from 'geojson-vt';

  export function fromGeojsonVt(
    layers: Record<string, LegacyTile>,
    options: { version: number; extent: number },
  ): Uint8Array;
}

declare module 'fontnik' {
  type Callback = (error: Error | null, glyphs: Buffer) => void;
  const fontnik: {
    range(options: { font: Buffer; start: number; end: number }, callback: Callback): void;
    composite(ranges: Buffer[], callback: Callback): void;
  };
  export default fontnik;
}
