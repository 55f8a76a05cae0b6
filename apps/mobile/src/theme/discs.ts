export const MOON_COLOURS = { lit: '#FFF1D2', seas: '#A8977F', dark: '#1B2048' };
