import { describe, expect, test } from 'vitest';
import { listPoints, parseFile } from '../../test/waypoints';

const CLEAN_CSV = 'name,lat,lon\n"Süd, top",47.5,10.75\nStack,58.9,-3.4\n';

test.each([
  ['UTF-8', CLEAN_CSV],
  ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  [
    'semicolons, decimal commas, a title and empty rows',
    'sep=;\r\nMy spots, 2027;;\r\n;;\r\nORT;Längengrad (°);Breitengrad (°)\r\nSüd, top;10,75;47,5\r\n;;\r\nStack;(3,4);58,9',
  ],
  ['spaces', 'Spot name, GPS Lat, GPS_Lng\n "Süd, top", 47.5, 10.75\nStack, 58.9, −3.4'],
  ['one position column', `Name\tCoordinates\nSüd, top\t47°30'N 10°45'0"E\nStack\t58,9 -3,4`],
  ['well-known text', 'WKT,name\nPOINT (10.75 47.5),"Süd, top"\nPOINT (-3.4 58.9),Stack'],
  [
    'map links',
    'Title,URL\n"Süd, top","geo:47.5,10.75"\nStack,"https://maps.example/?q=58.9,-3.4"',
  ],
  [
    'EXIF hemisphere columns',
    'Title,GPSLatitude,GPSLatitudeRef,GPSLongitude,GPSLongitudeRef\n"Süd, top",47.5,North,10.75 E,East\nStack,58.9,N,3.4,W',
  ],
  ['no header and the elevation first', '"Süd, top",2962.5,47.5,10.75\nStack,212.0,58.9,-3.4'],
  ['no header', 'Peaks\n47.5,10.75,"Süd, top"\n58.9,-3.4,Stack'],
  ['no header and decimal commas', '1;Süd, top;47,5;10,75\n2;Stack;58,9;-3,4'],
])('parses a file with %s', (_, file) => {
  expect(parseFile(file)).toMatchObject({
    waypoints: [
      { name: 'Süd, top', lat: 47.5, lon: 10.75 },
      { name: 'Stack', lat: 58.9, lon: -3.4 },
    ],
    skipped: [],
  });
});

test.each([
  ['B,,', { reason: 'noPosition', name: 'B' }],
  ['B,n/a,1', { reason: 'unreadablePosition', name: 'B', rawValue: 'n/a; 1' }],
  ['B,95,1', { reason: 'outOfRange', name: 'B', rawValue: '95; 1' }],
  ['B,47,5,10,7', { reason: 'extraColumns', name: 'B' }],
  ['Total,80,20', { reason: 'noPosition', name: 'Total' }],
])('lists the row %s as skipped, with its number and reason', (row, expected) => {
  const { skipped } = parseFile(`name,lat,lon\nA,1,2\n\n${row}`);
  expect(skipped).toEqual([{ ...expected, rowNumber: 4 }]);
});

test.each([
  ['lat;lon;Höhe\n47,4;10,9;2.962', 2962],
  ['lat,lon,ele\n47.4,10.9,2.962', 2.962],
  ['lat,lon,Elevation (ft)\n37.5,-105.4,"14,351"', 4374.185],
])('the elevation in %j follows its unit and the decimal separator', (csv, expectedM) => {
  expect(parseFile(csv).waypoints[0].elevationM).toBeCloseTo(expectedM, 3);
});

test('rejects an unclosed quote and names its row', () => {
  expect(() => parseFile('name,lat,lon\nA,1,2\n"B,3,4\nC,5,6')).toThrow(/unclosedQuote.*row 3/);
});

describe('without a header', () => {
  test('flags columns that are valid in either order', () => {
    expect(parseFile('10.7,47.5,A').isAxisOrderAmbiguous).toBe(true);
  });

  test('applies axisOrder', () => {
    expect(listPoints('10.7,47.5,A', 'lonLat')).toEqual([['A', 47.5, 10.7]]);
  });

  test('uses the only valid order', () => {
    expect(parseFile('-105.1,37.5,A')).toMatchObject({
      isAxisOrderAmbiguous: false,
      waypoints: [{ lat: 37.5, lon: -105.1 }],
    });
  });
});
