import { ALL_CALLS } from '@school-pickup/core/api/calls';
import cors from 'cors';
import { Router } from 'express';
import { answerCall, health } from '../controllers/api.controller.js';
import { authenticate } from '../middleware/authenticate.js';
import { notFound } from '../middleware/errors.js';
import { readInput } from '../middleware/readInput.js';
import { requestLog } from '../middleware/requestLog.js';

function neverCached(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function apiRoutes({ platform, corsOrigins, log }) {
  const router = Router();

  router.use(requestLog(log), neverCached);
  if (corsOrigins.length) router.use(cors({ origin: corsOrigins }));

  router.get('/health', health(platform));
  for (const [name, { method, path }] of Object.entries(ALL_CALLS)) {
    router[method.toLowerCase()](
      path,
      authenticate(platform, name),
      readInput(name, platform),
      answerCall(platform, name),
    );
  }
  return router.use(notFound);
}
