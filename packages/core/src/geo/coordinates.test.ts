import { describe, expect, test } from 'vitest';
import { parseCoordinates, parseDegrees } from './coordinates';

describe('parseCoordinates', () => {
  test.each([
    ['47.5576, 10.7498', 47.5576, 10.7498],
    ['47.5576,10.7498', 47.5576, 10.7498],
    ['47,5576 10,7498', 47.5576, 10.7498],
    ['47,5576, 10,7498', 47.5576, 10.7498],
    ['47,5576,10,7498', 47.5576, 10.7498],
    ['47,5576;\t−10,7498', 47.5576, -10.7498],
    ['(-33.8567, +151.2153)', -33.8567, 151.2153],
    ['47 10', 47, 10],
    ['0, 0', 0, 0],
    [`33°51'24"S 151°12'55"E`, -33.8567, 151.2153],
    ['33° 51′ 24″ S, 151° 12′ 55″ E', -33.8567, 151.2153],
    [`33º51’24''S151º12’55''E`, -33.8567, 151.2153],
    ['-33 51 24 151 12 55', -33.8567, 151.2153],
    ['33:51:24S 151:12:55E', -33.8567, 151.2153],
    ['N 47° 33.456 W 010° 44.988', 47.5576, -10.7498],
    ['N47.5576 E10.7498', 47.5576, 10.7498],
    ['47.5576 S 10.7498 W', -47.5576, -10.7498],
    ['105.1655°W 37.5921°N', 37.5921, -105.1655],
    ['47° N 10° 30′ E', 47, 10.5],
    ['47,5 Nord 10,5 Ost', 47.5, 10.5],
    ['Latitude: 47.5576, Longitude: 10.7498', 47.5576, 10.7498],
    ['{"lng": 10.7498, "lat": 47.5576}', 47.5576, 10.7498],
    ['geo:47.5576,10.7498,940;u=35', 47.5576, 10.7498],
    ['geo:0,0?q=47.5576,10.7498(Castle)', 47.5576, 10.7498],
    ['https://www.google.com/maps/@47.5576,10.7498,15z', 47.5576, 10.7498],
    ['https://www.google.com/maps/place/X/@47,10,9z/data=!3d47.5576!4d10.7498', 47.5576, 10.7498],
    ['https://www.google.com/maps/search/?api=1&query=47.5576%2C-10.7498', 47.5576, -10.7498],
    ['Meet here: https://maps.apple.com/?q=Castle&ll=47.5576,10.7498', 47.5576, 10.7498],
    ['https://www.openstreetmap.org/?mlon=10.7498&mlat=47.5576#map=9/47/10', 47.5576, 10.7498],
    ['https://www.openstreetmap.org/#map=15/47.5576/10.7498', 47.5576, 10.7498],
    ['https://www.bing.com/maps?cp=47.5576~10.7498&lvl=12', 47.5576, 10.7498],
  ])('parses %s', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
    });
  });

  test.each([
    '',
    'North Ridge',
    '47.5576',
    '47,55',
    '47,55,10',
    '47 30 10',
    '91, 10',
    '47, 181',
    `47°61'N 10°00'E`,
    '47N 10S',
    '-47N 10E',
    '47,5°N 10,5°O',
    'geo:0,0?q=Munich',
    'https://example.org/%E0%A4%A',
  ])('rejects "%s"', (text) => expect(parseCoordinates(text)).toBeNull());

  test.each([
    ['de', 10.5],
    ['fr', -10.5],
  ])('resolves the hemisphere "O" for the language %s', (language, expectedLon) => {
    expect(parseCoordinates('47,5°N 10,5°O', language)?.lon).toBe(expectedLon);
  });
});

describe('parseDegrees', () => {
  test('parses minutes and a hemisphere', () => {
    expect(parseDegrees(`10°30'W`, 'lon')).toBe(-10.5);
  });

  test.each([`10°30'W`, ''])('rejects "%s" as a latitude', (text) => {
    expect(parseDegrees(text, 'lat')).toBeNull();
  });
});
