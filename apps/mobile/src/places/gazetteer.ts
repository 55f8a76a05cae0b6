import { openGazetteer } from '@fellglow/core/search/gazetteerFile';
import { queryOptions } from '@tanstack/react-query';
import { readAsset } from '@/map/readAsset';
import townsAsset from '../../assets/gazetteer/towns.bin';

/** Read on first use, and released by the query cache once nothing has used it for five minutes. */
export const GAZETTEER_QUERY = queryOptions({
  queryKey: ['gazetteer'],
  queryFn: async () => openGazetteer(await readAsset(townsAsset)),
  staleTime: 'static',
  structuralSharing: false,
});
