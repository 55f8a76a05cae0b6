import type { PoiType } from '@fellglow/core/api/pois';
import { getDemoHeightM } from '../land/demoTerrain';
import { createNode, PHOTO_POINT_TAGS } from './elements';

// Recalled rather than surveyed, then moved onto the summits of the terrain data.
const PEAKS: [name: string, lat: number, lon: number, elevationM: number][] = [
  ['Blanca Peak', 37.5767, -105.4858, 4374],
  ['Ellingwood Point', 37.5825, -105.4925, 4282],
  ['Little Bear Peak', 37.5642, -105.4975, 4280],
  ['Mount Lindsey', 37.5833, -105.4442, 4282],
  ['California Peak', 37.6233, -105.4942, 4223],
  ['Crestone Peak', 37.9667, -105.585, 4359],
  ['Crestone Needle', 37.965, -105.5792, 4329],
  ['Kit Carson Peak', 37.98, -105.6033, 4319],
  ['Humboldt Peak', 37.9758, -105.5558, 4289],
  ['Tijeras Peak', 37.925, -105.5417, 4148],
  ['Cleveland Peak', 37.9117, -105.5433, 4089],
  ['Mount Herard', 37.8475, -105.4933, 4068],
  ['Mount Zwischen', 37.7908, -105.4558, 3661],
  ['Iron Mountain', 37.6375, -105.2542, 3480],
  ['Mount Mestas', 37.583, -105.1474, 3528],
  ['Silver Mountain', 37.6142, -105.1042, 3207],
  ['Greenhorn Mountain', 37.8825, -105.0142, 3765],
  ['West Spanish Peak', 37.3767, -104.9933, 4155],
  ['East Spanish Peak', 37.3942, -104.9208, 3867],
  ['Trinchera Peak', 37.2883, -105.1658, 4121],
  ['Culebra Peak', 37.12, -105.1858, 4283],
  ['Fishers Peak', 37.0967, -104.4625, 2936],
];

// As on the real map, many have no name.
const PHOTO_POINTS: [type: PoiType, lat: number, lon: number, name?: string, direction?: string][] =
  [
    ['viewpoint', 37.75, -105.53, 'High Dune', 'NE'],
    ['viewpoint', 37.7395, -105.556, 'Star Dune'],
    ['viewpoint', 37.7585, -105.4985, 'Dunes Overlook', 'W'],
    ['viewpoint', 37.6218, -105.5597, 'Zapata Overlook', 'NW'],
    ['viewpoint', 37.5712, -105.5135, 'Lake Como', 'E'],
    ['viewpoint', 37.5928, -105.2036, 'Old La Veta Pass', '140'],
    ['viewpoint', 37.7325, -105.4545, 'Mosca Pass'],
    ['viewpoint', 37.856, -105.432, 'Medano Pass'],
    ['viewpoint', 37.3485, -105.0247, 'Cordova Pass', 'NE'],
    ['viewpoint', 37.4485, -105.037, "Devil's Stairsteps", 'SE'],
    ['viewpoint', 37.7535, -104.8275, 'Huerfano Butte'],
    ['viewpoint', 37.6125, -104.842, 'Martin Lake Shore', 'SSW'],
    ['viewpoint', 37.5645, -105.1705],
    ['viewpoint', 37.4015, -105.383],
    ['viewpoint', 37.6205, -105.2305],
    ['waterfall', 37.6193, -105.5531, 'Zapata Falls'],
    ['waterfall', 37.9915, -105.6065, 'Willow Lake Falls'],
    ['waterfall', 37.6055, -105.4725],
    ['waterfall', 37.3305, -105.1215],
    ['waterfall', 37.5735, -105.2005],
    ['castle', 37.4239, -105.4322, 'Fort Garland'],
    ['castle', 37.5072, -105.0092, 'Francisco Fort'],
    ['castle', 37.2935, -105.8105, "Pike's Stockade"],
    ['bridge', 37.0786, -105.757, 'Lobatos Bridge'],
    ['bridge', 37.4705, -105.859, 'Rio Grande Bridge'],
    ['bridge', 37.5215, -105.1205, 'Middle Creek Trestle'],
    ['bridge', 37.7285, -105.0195],
  ];

export const DEMO_PEAKS = PEAKS.map(([name, lat, lon, elevationM]) =>
  createNode({ lat, lon }, { natural: 'peak', name, ele: String(elevationM) }),
);

export const DEMO_PHOTO_POINTS = PHOTO_POINTS.map(([type, lat, lon, name, direction]) =>
  createNode(
    { lat, lon },
    { ...PHOTO_POINT_TAGS[type], name, direction, ele: name && getDemoHeightM(lat, lon).toFixed() },
  ),
);
