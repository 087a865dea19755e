import { CALLS, LIMITS } from '@school-pickup/core/api/calls';
import { Refusal } from '@school-pickup/core/api/Refusal';
import express from 'express';
import { z } from 'zod';
import { CALL_SCHEMAS } from '../schemas/calls.schema.js';

const readJson = express.json({ limit: LIMITS.bodyBytes });

function invalid([{ path, message }]) {
  const field = z.core.toDotPath(path).slice(0, 100) || 'body';
  const refusal = new Refusal(400, 'request_invalid', { field });
  refusal.message += ` ${field}: ${message}.`;
  return refusal;
}

/** Sets `request.input` from the part of the request that the call's method uses. */
export function readInput(name) {
  const { input, accepts = input } = CALL_SCHEMAS[name];
  const source = { GET: 'query', DELETE: 'params' }[CALLS[name].method] ?? 'body';
  const check = (request, _response, next) => {
    const { data, error } = accepts.safeParse(request[source]);
    if (error) throw invalid(error.issues);
    request.input = data;
    next();
  };
  return source === 'body' ? [readJson, check] : [check];
}
