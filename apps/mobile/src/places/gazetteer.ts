import { openGazetteer } from '@fellglow/core/search/gazetteerFile';
import { queryOptions } from '@tanstack/react-query';
import { readAsset } from '@/map/readAsset';
import natureAsset from '../../assets/gazetteer/nature.bin';
import townsAsset from '../../assets/gazetteer/towns.bin';

/** Read on first use, and released by the query cache once nothing has used it for five minutes. */
function createGazetteerQuery(name: string, asset: typeof townsAsset) {
  return queryOptions({
    queryKey: ['gazetteer', name],
    queryFn: async () => openGazetteer(await readAsset(asset)),
    staleTime: 'static',
    structuralSharing: false,
  });
}

export const GAZETTEER_QUERY = createGazetteerQuery('towns', townsAsset);
/** Lakes, islands, ranges, summits and parks. An entry's `region` is its nearest town, if any. */
export const NATURE_GAZETTEER_QUERY = createGazetteerQuery('nature', natureAsset);
