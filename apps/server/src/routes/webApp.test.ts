import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startFixture } from '../../test/fixture';

const INDEX_HTML = '<title>Fellglow</title>';

async function startWithWebBuild() {
  const webDirectory = await mkdtemp(join(tmpdir(), 'fellglow-web-'));
  onTestFinished(() => rm(webDirectory, { recursive: true }));
  await mkdir(join(webDirectory, '_expo'));
  await writeFile(join(webDirectory, 'index.html'), INDEX_HTML);
  await writeFile(join(webDirectory, '_expo/entry-1a2b.js'), '');
  return startFixture({ webDirectory });
}

describe('the browser build', () => {
  it('serves index.html for a deep link', async () => {
    const { api } = await startWithWebBuild();
    const response = await api.get('/conditions?lat=47&lon=11', {
      headers: { Accept: 'text/html' },
    });
    expect(await response.text()).toBe(INDEX_HTML);
  });

  it.each([
    ['/', 'public, max-age=0'],
    ['/_expo/entry-1a2b.js', 'public, max-age=31536000, immutable'],
  ])('serves %s with Cache-Control "%s"', async (path, expected) => {
    const { api } = await startWithWebBuild();
    expect((await api.get(path)).headers.get('Cache-Control')).toBe(expected);
  });

  it('allows scripts from its own origin only', async () => {
    const { api } = await startWithWebBuild();
    const policy = (await api.get('/')).headers.get('Content-Security-Policy');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  });

  it('responds with 404 for a missing script', async () => {
    const { api } = await startWithWebBuild();
    expect((await api.get('/_expo/entry-old.js')).status).toBe(404);
  });
});
