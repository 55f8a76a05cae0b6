export const SUN_PATH_COLOURS = {
  zenith: '#1F2A58',
  ridge: '#463A4A',
  ground: '#241D2A',
  blueHour: '#38BDF8',
  almanac: '#F59E0B',
  skyline: '#FBBF24',
};
