import { getSite, type Endpoint } from '@fellglow/core/alignment/shot';
import {
  listEclipses,
  type Eclipse,
  type EclipseMoment,
  type LocalEclipse,
} from '@fellglow/core/sky/eclipses';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useNowMs } from '@/hooks/useNow';
import { runInSlices } from '@/utils/runInSlices';

export type VisibleEclipse = LocalEclipse & { visible: EclipseMoment };

export function isVisibleEclipse(eclipse: LocalEclipse | null): eclipse is VisibleEclipse {
  return Boolean(eclipse?.visible);
}

/** The visible eclipse that is in progress at `timeMs`, or else the next one. */
export function findComingEclipse(eclipses: Eclipse[], timeMs: number): VisibleEclipse | undefined {
  return eclipses
    .map(({ local }) => local)
    .filter(isVisibleEclipse)
    .find(({ partial }) => partial.endMs >= timeMs);
}

/** From the start of this year, or of the year of `timeMs` if that is earlier. Undefined until found. */
export function useEclipses(photographer: Endpoint, timeMs: number, isEnabled: boolean) {
  const site = getSite(photographer);
  const firstYear = new Date(Math.min(useNowMs(), timeMs)).getUTCFullYear();
  return useQuery({
    queryKey: ['eclipses', site, firstYear],
    queryFn: ({ signal }) => runInSlices(listEclipses(site, Date.UTC(firstYear, 0)), { signal }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}
