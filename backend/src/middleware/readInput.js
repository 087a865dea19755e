import { LIMITS } from '@school-pickup/core/api/calls';
import { Refusal } from '@school-pickup/core/api/Refusal';
import { checkItemCount } from '@school-pickup/core/platform/changes';
import express from 'express';
import { z } from 'zod';
import { CALL_SCHEMAS, inputPlace } from '../schemas/calls.schema.js';

const readJson = express.json({ limit: LIMITS.bodyBytes });

// No call needs more, and a body nested thousands deep overflows the stack of whatever walks it.
const DEEPEST_NESTING = 16;

const isContainer = (value) => typeof value === 'object' && value !== null;

const nestsDeeperThan = (levels, value) =>
  isContainer(value) &&
  (levels === 0 || Object.values(value).some((part) => nestsDeeperThan(levels - 1, part)));

function invalid([{ path, message }]) {
  const field = z.core.toDotPath(path).slice(0, 100) || 'body';
  const refusal = new Refusal(400, 'request_invalid', { field });
  refusal.message += ` ${field}: ${message}.`;
  return refusal;
}

/** Comes before the schema, which would otherwise build a million complaints about a million entries. */
function checkSize(input) {
  if (nestsDeeperThan(DEEPEST_NESTING, input)) throw invalid([{ path: [], message: 'nested too deeply' }]);
  for (const part of Object.values(input)) if (isContainer(part)) checkItemCount(Object.values(part));
}

/** Sets `request.input` from the part of the request that the call's method uses. */
export function readInput(name) {
  const { input, accepts = input } = CALL_SCHEMAS[name];
  const source = inputPlace(name);
  const check = (request, _response, next) => {
    checkSize(request[source] ?? {});
    const { data, error } = accepts.safeParse(request[source]);
    if (error) throw invalid(error.issues);
    request.input = data;
    next();
  };
  return source === 'body' ? [readJson, check] : [check];
}
