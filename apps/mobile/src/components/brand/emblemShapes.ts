export const BRAND_NAME = 'Fellglow';

/** A sun behind a ridge. `tools/brand` makes the icon files from the same shapes. */
export const EMBLEM = {
  grid: 48,
  sun: 'M9.24 29.17A16 16 0 1 1 38.19 30.39L31 24.6 25.3 29.2 18 20.8z',
  ridge: 'M3 40L18 25.7 25 33.7 31 28.8 45 40',
  ridgeWidth: 3,
};
