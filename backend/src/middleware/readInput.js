import { LIMITS } from '@school-pickup/core/api/calls';
import { Refusal } from '@school-pickup/core/api/Refusal';
import { checkItemCount } from '@school-pickup/core/platform/changes';
import express from 'express';
import { z } from 'zod';
import { CALL_SCHEMAS, inputPlace } from '../schemas/calls.schema.js';
import { measureJson } from '../utils/measureJson.js';
import { takeTurns } from './takeTurns.js';

const SMALL_BODY_BYTES = 16 * 1024;

/** The calls that need more than a small body. Each has room for its most notes at full length. */
const BODY_BYTES = {
  submitChanges: LIMITS.bodyBytes,
  previewChanges: LIMITS.bodyBytes,
  saveRoutines: LIMITS.bodyBytes,
  confirmRoutines: 64 * 1024,
  officeSubmitChanges: LIMITS.bodyBytes,
  officeNotePrinted: LIMITS.bodyBytes,
  officeUploadRoster: LIMITS.bodyBytes,
};

export const bodyLimit = (name) => BODY_BYTES[name] ?? SMALL_BODY_BYTES;

// No call needs more, and a body nested thousands deep overflows the stack of whatever walks it.
const DEEPEST_NESTING = 16;
const MOST_VALUES = LIMITS.itemsPerCall * 40;

function invalid([{ path, message }]) {
  const field = z.core.toDotPath(path).slice(0, 100) || 'body';
  const refusal = new Refusal(400, 'request_invalid', { field });
  refusal.message += ` ${field}: ${message}.`;
  return refusal;
}

/** Runs before parsing, because 2 MB of empty objects take tens of times that in memory. */
function checkShape(_request, _response, bytes, charset) {
  if (charset !== 'utf-8') throw invalid([{ path: [], message: 'must be UTF-8' }]);
  const { depth, values } = measureJson(bytes);
  if (depth > DEEPEST_NESTING) throw invalid([{ path: [], message: 'nested too deeply' }]);
  if (values > MOST_VALUES) throw new Refusal(413, 'too_many_items', { max: LIMITS.itemsPerCall });
}

/** Runs before the schema, which would otherwise build a complaint about each entry of a long list. */
function checkListLengths(input) {
  for (const part of Object.values(input)) {
    if (typeof part === 'object' && part !== null) checkItemCount(Object.values(part));
  }
}

const hasSmallBody = ({ headers }) =>
  Number(headers['content-length']) <= SMALL_BODY_BYTES && !headers['content-encoding'];

/** A relay cannot check a token itself, so it asks its platform before it takes in a large body. */
const checkTokenFirst = (platform) => async (request, response, next) => {
  if (hasSmallBody(request)) return next();
  await platform.checkToken({ session: request.session, address: request.ip });
  takeTurns(request, response, next);
};

function admit(name, platform) {
  if (!platform.checkToken) return [takeTurns];
  return bodyLimit(name) > SMALL_BODY_BYTES ? [checkTokenFirst(platform)] : [];
}

/** Sets `request.input` from the part of the request that the call's method uses. */
export function readInput(name, platform) {
  const { input, accepts = input } = CALL_SCHEMAS[name];
  const source = inputPlace(name);
  const readBody = source === 'body' ? [express.json({ limit: bodyLimit(name), verify: checkShape })] : [];
  const check = (request, _response, next) => {
    const given = request[source];
    checkListLengths(given ?? {});
    const { data, error } = accepts.safeParse(given);
    if (error) throw invalid(error.issues);
    request.input = data;
    next();
  };
  return [...admit(name, platform), ...readBody, check];
}
