import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from './loopback';
import { BODY_BUILDERS, type SourceName } from './sourceBodies';

interface SourceRequest {
  source: SourceName;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

/** `validBody` is what the source would send by default. */
export type Responder = (response: ServerResponse, validBody: Buffer, url: URL) => unknown;

export function respondWith(status: number, body: string | Buffer = '', headers = {}): Responder {
  return (response) => response.writeHead(status, headers).end(body);
}

export const FAULTS = {
  slow: () => {},
  refusing: respondWith(503, 'Service Unavailable'),
  disconnecting: (response) => response.destroy(),
  empty: respondWith(200),
  truncated(response, validBody) {
    response.writeHead(200, { 'Content-Length': validBody.length });
    response.write(validBody.subarray(0, validBody.length / 2), () => response.destroy());
  },
  malformed: respondWith(200, '<html>Sign in to this network</html>'),
  mistyped: respondWith(200, '{"unexpected":true}'),
} satisfies Record<string, Responder>;

/** Sends valid responses, but only after `release` is called. */
export function createDeferredResponder() {
  let release = () => {};
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  const responder: Responder = (response, validBody) =>
    released.then(() => response.end(validBody));
  return { responder, release };
}

/** Serves every source over loopback HTTP, and records the requests. */
export async function startSourceServer(getNowMs: () => number) {
  const requests: SourceRequest[] = [];
  const responders: Partial<Record<SourceName, Responder>> = {};

  const server = await listenOnLoopback(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    const source = url.pathname.split('/')[1] as SourceName;
    requests.push({ source, url, headers: request.headers, body: await text(request) });
    const body = await BODY_BUILDERS[source](url, getNowMs());
    const responder = responders[source];
    if (responder) responder(response, Buffer.from(body), url);
    else response.end(body);
  });

  return {
    /** Assign a responder to replace a source's valid response. */
    responders,
    getRequests: (source: SourceName) => requests.filter((request) => request.source === source),
    getRequestCount: () => requests.length,
    close: server.close,
    env: {
      WEATHER_URL: `${server.url}/weather`,
      AEROSOL_URL: `${server.url}/aerosols`,
      MARINE_URL: `${server.url}/marine`,
      METAR_URL: `${server.url}/metar`,
      KP_URL: `${server.url}/kp`,
      TERRAIN_URL: `${server.url}/terrain/{z}/{x}/{y}`,
      OVERPASS_URL: `${server.url}/overpass`,
      AI_URL: `${server.url}/ai`,
      AI_MODEL: 'test-model',
    },
  };
}
