import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase, describeWithDatabase } from '../test/database';
import { startFixture } from '../test/fixture';
import { postJson } from '../test/loopback';
import { AI_REQUEST } from '../test/sourceBodies';
import { createDeferredResponder } from '../test/sourceServer';

const MAIN_PATH = fileURLToPath(new URL('main.ts', import.meta.url));
const WAIT_OPTIONS = { timeout: 60_000 };

function spawnServer(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: { HOST: '127.0.0.1', PORT: '0', ...env },
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  const logs = [];
  createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line)));
  return {
    child,
    stderr: text(child.stderr),
    exitCode: once(child, 'exit').then(([code]) => code),
    waitForLog: (message) =>
      vi.waitUntil(() => logs.find(({ msg }) => msg === message), WAIT_OPTIONS),
  };
}

it('exits with code 1 and names DATABASE_URL when it is not set', async () => {
  const server = spawnServer({});
  expect(await server.stderr).toContain('DATABASE_URL: is required');
  expect(await server.exitCode).toBe(1);
});

describeWithDatabase('the release server process', () => {
  it('names DATABASE_URL when the database does not exist', async () => {
    const databaseUrl = new URL(await createTestDatabase());
    databaseUrl.pathname += '_missing';
    const server = spawnServer({ DATABASE_URL: databaseUrl.href });
    expect(await server.stderr).toMatch(/DATABASE_URL: .*_missing/);
  });

  it('finishes an active request after SIGTERM, then exits with code 0', async () => {
    const { sources } = await startFixture();
    const { responder, release } = createDeferredResponder();
    sources.responders.ai = responder;
    const server = spawnServer({ ...sources.env, DATABASE_URL: await createTestDatabase() });
    const { port } = await server.waitForLog('listening');
    const response = postJson(`http://127.0.0.1:${port}/ai`, AI_REQUEST);
    await vi.waitUntil(() => sources.getRequests('ai').length > 0, WAIT_OPTIONS);

    server.child.kill('SIGTERM');
    await server.waitForLog('shutting down');
    release();

    expect((await response).status).toBe(200);
    expect(await server.exitCode).toBe(0);
  });
});
