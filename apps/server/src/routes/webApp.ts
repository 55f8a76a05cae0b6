import { join } from 'node:path';
import express, { Router } from 'express';
import helmet from 'helmet';

/** Expo puts a content hash in the name of every file in these directories. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

const CSP_DIRECTIVES = {
  // SQLite is WebAssembly. It and MapLibre run in workers.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  imgSrc: ["'self'", 'blob:', 'data:'],
  // With the user's own key, the app calls an AI provider directly.
  connectSrc: ["'self'", 'blob:', 'data:', 'https:'],
  // TLS ends at the operator's proxy, and a local installation has none.
  upgradeInsecureRequests: null,
};

/** Serves the browser build, a single-page app. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  router.use(helmet({ contentSecurityPolicy: { directives: CSP_DIRECTIVES } }));
  for (const name of HASHED_DIRECTORIES) {
    router.use(
      `/${name}`,
      express.static(join(webDirectory, name), { immutable: true, maxAge: '1y' }),
    );
  }
  router.use(express.static(webDirectory));
  router.get('/*route', (request, response, next) => {
    // Only a navigation names text/html. A missing script or API route stays a 404.
    if (request.get('Accept')?.includes('text/html')) {
      response.sendFile('index.html', { root: webDirectory });
    } else {
      next();
    }
  });
  return router;
}
