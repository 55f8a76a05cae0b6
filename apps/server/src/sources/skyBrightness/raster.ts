import type { LatLon } from '@fellglow/core/geo/place';
import { fromFile } from 'geotiff';

const WGS84_EPSG = 4326;

export interface Raster {
  /** Null outside the image and on a cell without data. */
  readValue(position: LatLon): Promise<number | null>;
  close(): Promise<void>;
}

/** Reads single cells of a GeoTIFF from the disk, so its size does not matter. */
export async function openRaster(path: string): Promise<Raster> {
  const file = await fromFile(path);
  const image = await file.getImage();
  const geoKeys = image.getGeoKeys();
  if (geoKeys?.GeographicTypeGeoKey !== WGS84_EPSG || geoKeys.ProjectedCSTypeGeoKey) {
    await file.close();
    throw new Error(`raster CRS must be EPSG:${WGS84_EPSG}`);
  }
  const [westDeg, northDeg] = image.getOrigin();
  const [columnDeg, rowDeg] = image.getResolution();
  const noData = image.getGDALNoData() ?? NaN;

  return {
    async readValue({ lat, lon }) {
      const column = Math.floor((lon - westDeg) / columnDeg);
      const row = Math.floor((lat - northDeg) / rowDeg);
      // The library reads 0 beyond the edge, which would be a perfect sky.
      if (column < 0 || column >= image.getWidth() || row < 0 || row >= image.getHeight()) {
        return null;
      }
      const window = [column, row, column + 1, row + 1];
      const [value] = await image.readRasters({ window, samples: [0], interleave: true });
      // The no-data tag is decimal text, and the cells may be 32-bit floats.
      return Number.isFinite(value) && Math.fround(value) !== Math.fround(noData) ? value : null;
    },
    async close() {
      await file.close();
    },
  };
}
