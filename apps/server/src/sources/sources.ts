import type { Dependencies } from '../dependencies';
import { createChatClient } from './chat/client';
import { createKpDataset } from './kp/dataset';
import { createMetarDataset } from './metar/dataset';
import { createAerosolDataset } from './openMeteo/aerosols';
import { createOpenMeteoClient } from './openMeteo/client';
import { createColumnDataset } from './openMeteo/columns';
import { createRayCellDataset } from './openMeteo/rayCells';
import { createRecentMeanDataset } from './openMeteo/recentMean';
import { createSeaDataset } from './openMeteo/sea';
import { createOverpassDatasets } from './overpass/datasets';
import { createTerrainDataset } from './terrain/dataset';

export function createSources(dependencies: Dependencies) {
  const { config, getNowMs } = dependencies;
  const weatherClient = createOpenMeteoClient(dependencies, 'weather', config.WEATHER_URL);
  const aerosolClient = createOpenMeteoClient(dependencies, 'aerosols', config.AEROSOL_URL);
  const marineClient = createOpenMeteoClient(dependencies, 'marine', config.MARINE_URL);
  return {
    columns: createColumnDataset(weatherClient, getNowMs),
    rayCells: createRayCellDataset(weatherClient),
    recentMean: createRecentMeanDataset(weatherClient),
    aerosols: createAerosolDataset(aerosolClient),
    sea: createSeaDataset(marineClient),
    metars: createMetarDataset(dependencies),
    kp: createKpDataset(dependencies),
    terrain: createTerrainDataset(dependencies),
    ...createOverpassDatasets(dependencies),
    chat: createChatClient(dependencies),
  };
}

export type Sources = ReturnType<typeof createSources>;
