import type { ModelId } from '@fellglow/core/api/forecast';

export const MODEL_NAMES: Record<ModelId, string> = { ecmwf: 'ECMWF', gfs: 'GFS', icon: 'ICON' };
