import express, {type Express} from 'express';
import helmet from 'helmet';
import {pinoHttp} from 'pino-http';
import type {Context} from './context.js';
import {ApiError} from './errors.js';
import {createErrorHandler} from './http/errorHandler.js';
import {routes} from './routes/index.js';

/** `trustedProxyCount` is the number of reverse proxies whose `X-Forwarded-For` entry is trusted. */
export function createApp(context: Context, trustedProxyCount = 0): Express {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(helmet());
  app.use(
    pinoHttp({
      logger: context.logger,
      // Headers and query strings carry tokens, so only the method and the path are logged.
      serializers: {
        req: ({method, url}) => ({method, path: url.split('?')[0]}),
        res: ({statusCode}) => ({statusCode}),
      },
    }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({limit: '16kb'}));

  for (const route of routes) {
    app[route.method](route.path, (request, response) =>
      route.serve(context, request, response),
    );
  }

  app.use(request => {
    throw new ApiError(
      'NOT_FOUND',
      `No route matches this ${request.method} request.`,
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
