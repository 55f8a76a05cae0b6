import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import { strictTransportSecurity, xContentTypeOptions, xFrameOptions } from 'helmet';
import { createContext } from './context';
import type { Dependencies } from './dependencies';
import { ApiError, createErrorHandler } from './http/errors';
import { createRateLimiter } from './http/rateLimit';
import { createRequestLogger } from './http/requestLog';
import { createAiHandler } from './routes/ai';
import { createForecastHandler } from './routes/forecast';
import { createHealthHandler } from './routes/health';
import { createPoisHandler } from './routes/pois';
import { createFeaturesHandler, createTerrainHandler } from './routes/tiles';
import { createWebAppRouter } from './routes/webApp';

const PREFLIGHT_MAX_AGE_S = 7200;

/** `webDirectory` holds the browser build. Without it, the app serves only the API. */
export function createApp(dependencies: Dependencies, webDirectory?: string): Express {
  const { config, logger } = dependencies;
  const context = createContext(dependencies);
  const origin = config.CORS_ORIGINS.includes('*') ? '*' : config.CORS_ORIGINS;
  const forecastLimiter = createRateLimiter(config.FORECASTS_PER_MINUTE);
  const tileLimiter = createRateLimiter(config.TILES_PER_MINUTE);
  const aiLimiter = createRateLimiter(config.QUESTIONS_PER_MINUTE);

  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_HOPS);
  app.disable('x-powered-by');
  app.use(createRequestLogger(logger));
  // Helmet's other headers concern documents, so the web app's router adds them.
  app.use(strictTransportSecurity(), xContentTypeOptions(), xFrameOptions());
  if (config.CORS_ORIGINS.length > 0) app.use(cors({ origin, maxAge: PREFLIGHT_MAX_AGE_S }));

  // Precedes `compression`, because its bodies are cached already compressed.
  app.post(
    '/forecast',
    forecastLimiter,
    express.json({ limit: '1kb' }),
    createForecastHandler(context),
  );

  app.use(compression());
  app.get('/terrain/:z/:x/:y.png', tileLimiter, createTerrainHandler(context, 'png'));
  app.get('/terrain/:z/:x/:y', tileLimiter, createTerrainHandler(context, 'int16'));
  app.get('/features/:z/:x/:y', tileLimiter, createFeaturesHandler(context));
  app.get('/pois', tileLimiter, createPoisHandler(context));
  app.post('/ai', aiLimiter, express.json({ limit: '64kb' }), createAiHandler(context));
  app.get('/health', tileLimiter, createHealthHandler(context));
  if (webDirectory) app.use(createWebAppRouter(webDirectory));

  app.use((_request, _response, next) => next(new ApiError('not_found', 'No such route.')));
  app.use(createErrorHandler(logger));
  return app;
}
