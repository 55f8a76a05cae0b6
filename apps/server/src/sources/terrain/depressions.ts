import type { Bounds } from '@fellglow/core/geo/tiles';

export interface Depression extends Bounds {
  /** A little under its lowest ground, or the level of the lake that fills it. */
  lowestM: number;
  /** The bounds include some sea, so any height below `lowestM` is sea floor. */
  isCoastal: boolean;
}

type Row = [south: number, west: number, north: number, east: number, lowestM: number];

/** The first match wins, so a deep depression precedes the basin that contains it. */
const INLAND: Record<string, Row> = {
  'Jordan Rift': [30.3, 35.12, 33.05, 35.85, -440],
  'Lake Assal': [11.56, 42.25, 11.85, 42.48, -160],
  'Danakil, north': [13.8, 39.95, 14.7, 40.65, -130],
  'Danakil, south': [12.8, 40.3, 13.8, 41.4, -130],
  Turpan: [42.3, 88.3, 43.1, 90.2, -160],
  'Qattara and Siwa': [28.5, 24.2, 30.6, 29.3, -140],
  'Faiyum and Wadi El Natrun': [28.9, 29.9, 30.6, 31.1, -65],
  'Sabkhat Ghuzayyil': [29.3, 19.2, 30.1, 20.4, -50],
  'Chott Melrhir and Chott el Gharsa': [33.5, 5.8, 34.7, 8.3, -42],
  'Sebkha Tah': [27.5, -12.95, 27.85, -12.65, -58],
  Karagiye: [43.2, 51.55, 43.75, 52, -135],
  Kaundy: [42.8, 52.8, 43.1, 53.3, -60],
  'Sarygamysh and Akdzhakaya': [40.7, 56.8, 42.4, 58.6, -85],
  Caspian: [36.4, 45.3, 50.3, 55.2, -28],
  'Death Valley': [35.8, -117.3, 36.85, -116.55, -88],
  'Salton Trough': [32, -116.4, 33.85, -115.1, -75],
  'Lake Enriquillo': [18.3, -71.95, 18.62, -71.25, -46],
  'Laguna del Carbón': [-49.8, -68.8, -49.3, -68, -108],
  'Gran Bajo del Gualicho': [-40.55, -65.7, -40.1, -64.8, -75],
  'Valdés salt pans': [-42.72, -64.1, -42.58, -63.75, -44],
  'Lake Eyre': [-29.7, 136.5, -27.5, 138.4, -17],
  'Rhenish open-cast mines': [50.8, 6.25, 51.15, 6.7, -310],
};

const COASTAL: Record<string, Row> = {
  'Low Countries': [50.9, 2.2, 53.5, 7.6, -7],
  'Elbe and Weser marshes': [53, 8.2, 54.1, 9.8, -4],
  Fens: [52.2, -0.35, 52.8, 0.55, -4],
  Lammefjord: [55.73, 11.35, 55.83, 11.62, -8],
  'Vistula delta': [54, 18.65, 54.3, 19.5, -3],
  'Po delta': [44.55, 11.8, 45.2, 12.4, -5],
  'Nile delta': [30.9, 29.85, 31.25, 30.3, -5],
  Hachirogata: [39.9, 139.92, 40.1, 140.06, -5],
  'New Orleans': [29.85, -90.3, 30.08, -89.88, -4],
  'Sacramento delta': [37.8, -121.75, 38.3, -121.3, -8],
};

function toDepressions(rows: Record<string, Row>, isCoastal: boolean): Depression[] {
  return Object.values(rows).map(([south, west, north, east, lowestM]) => {
    return { south, west, north, east, lowestM, isCoastal };
  });
}

/**
 * Where land lies below sea level. A tile does not say whether a negative height is land or sea
 * floor, so everywhere else it is taken as sea. Boxes and depths are approximate.
 */
export const DEPRESSIONS = [...toDepressions(INLAND, false), ...toDepressions(COASTAL, true)];
