export const CACHE_FOR_ONE_DAY = 'public, max-age=86400';
export const CACHE_FOR_THIRTY_DAYS = 'public, max-age=2592000';
