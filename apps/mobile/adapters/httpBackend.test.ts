import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpBackend } from './httpBackend';

async function backendAnswering(answer) {
  const server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createHttpBackend(() => `http://127.0.0.1:${server.address().port}`);
}

const reply = (status, body) => (response) => response.writeHead(status).end(body);

test.each([
  ['unavailable', reply(503, 'down')],
  ['limited', reply(429, '')],
  ['refused', reply(400, '')],
  ['unreadable', reply(200, '')],
  ['unreadable', reply(200, '<html>Sign in to the hotel network</html>')],
  ['unreachable', (response) => response.destroy()],
  ['timeout', () => undefined],
])('a forecast call fails as %s', async (failure, answer) => {
  const backend = await backendAnswering(answer);
  await expect(backend.forecast({ lat: 47, lon: 11 })).rejects.toMatchObject({ failure });
});

test('a terrain tile that was cut off is refused', async () => {
  const backend = await backendAnswering(reply(200, Buffer.alloc(1000)));
  await expect(backend.terrainTile({ z: 1, x: 0, y: 0 })).rejects.toMatchObject({
    failure: 'unreadable',
  });
});
