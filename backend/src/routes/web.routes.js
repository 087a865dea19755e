import { extname } from 'node:path';
import { Router } from 'express';
import staticFiles from 'express-static-gzip';

const HASHED_NAMES = /^\/(_expo|assets|fonts)\//;

/** The browser build: a single page whose screens have addresses of their own. */
export function webRoutes(webDir) {
  const screensToPage = (request, _response, next) => {
    if (!extname(request.path)) request.url = '/index.html';
    next();
  };
  const setHeaders = (response) =>
    response.set(
      'Cache-Control',
      HASHED_NAMES.test(response.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );

  return Router().use(
    screensToPage,
    staticFiles(webDir, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { setHeaders },
    }),
  );
}
