import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { listPoints, listSkipReasons, parseFile } from '../../test/waypoints';

const createKml = (body) =>
  `<kml xmlns="http://earth.google.com/kml/2.0"><Document>${body}</Document></kml>`;
const createPlacemark = (coordinates, children = '') =>
  `<Placemark><name>A</name>${children}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;

describe('KML', () => {
  test('the longitude comes first', () => {
    const kml = createKml(`<Folder>${createPlacemark('\n 23.7, 37.9 ')}</Folder>`);
    expect(listPoints(kml)).toEqual([['A', 37.9, 23.7]]);
  });

  test('altitude 0 is an unknown elevation', () => {
    const kml = createKml(createPlacemark('1,2,0') + createPlacemark('1,2,300'));
    expect(parseFile(kml).waypoints.map(({ elevationM }) => elevationM)).toEqual([null, 300]);
  });

  test('an HTML description becomes plain text', () => {
    const description = '<description><![CDATA[<b>Park</b> here<br>&amp; walk]]></description>';
    const kml = createKml(createPlacemark('1,2', description));
    expect(parseFile(kml).waypoints[0].note).toBe('Park here\n& walk');
  });

  test.each([
    ['line', '<Placemark><LineString/></Placemark>'],
    ['area', '<Placemark><Polygon/></Placemark>'],
    ['noPosition', '<Placemark/>'],
    ['unreadablePosition', createPlacemark('10,7,47,5')],
    ['overlay', '<GroundOverlay/>'],
    ['link', '<NetworkLink/>'],
  ])('skips an entry with reason %s', (reason, body) => {
    expect(listSkipReasons(createKml(body))).toEqual([reason]);
  });
});

describe('KMZ', () => {
  const link = '<NetworkLink><Link><href>files/a.kml</href></Link></NetworkLink>';
  const kmz = zipSync({
    'doc.kml': strToU8(createKml(link)),
    'files/a.kml': strToU8(createKml(createPlacemark('1,2'))),
    '__MACOSX/._doc.kml': new Uint8Array(9),
    'icon.png': new Uint8Array(9),
  });

  test('parses the documents that the index links to', () => {
    expect(parseFile(kmz)).toMatchObject({ waypoints: [{ name: 'A' }], skipped: [] });
  });

  test('rejects a truncated archive', () => {
    expect(() => parseFile(kmz.subarray(0, 200))).toThrow(/malformed/);
  });

  test('rejects a document larger than its declared size', () => {
    const archive = Buffer.from(zipSync({ 'doc.kml': strToU8(createKml('').padEnd(5000)) }));
    const declaredSizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(100, declaredSizeOffset);
    expect(() => parseFile(archive)).toThrow(/malformed/);
  });
});
