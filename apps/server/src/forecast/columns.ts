import { MODEL_IDS, type ModelColumn, type ModelId } from '@fellglow/core/api/forecast';
import type { LatLon } from '@fellglow/core/geo/place';
import type { SourceReader } from '../cache/sourceReader';
import { combineResults, type SourceResult } from '../cache/sourceResult';
import type { ColumnDataset } from '../sources/openMeteo/columns';

/** The column of each available model. Unavailable only if every model is. */
export async function readColumns(
  reader: SourceReader,
  dataset: ColumnDataset,
  position: LatLon,
  getLevelsHpa: (model: ModelId) => number[],
): Promise<SourceResult<ModelColumn[]>> {
  const results = await Promise.all(
    MODEL_IDS.map((model) =>
      reader.readValue(dataset, { position, model, levelsHpa: getLevelsHpa(model) }),
    ),
  );
  const columns = results.flatMap(({ value }) => value ?? []);
  return combineResults(results, columns);
}
