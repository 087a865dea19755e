import express from 'express';
import { answerErrors, notFound } from './middleware/errors.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { apiRoutes } from './routes/api.routes.js';
import { webRoutes } from './routes/web.routes.js';

export function createApp({ platform, webDir, corsOrigins, trustProxy, log }) {
  return express()
    .set('trust proxy', trustProxy)
    .set('etag', false)
    .use(securityHeaders())
    .use('/api', apiRoutes({ platform, corsOrigins, log }))
    .use(webRoutes(webDir))
    .use(notFound)
    .use(answerErrors(log));
}
