import { ALL_CALLS, LIMITS, isOfficeCall } from '@school-pickup/core/api/calls';
import { z } from 'zod';
import { CALL_SCHEMAS, inputPlace, silenceCode } from './calls.schema.js';
import { Problem } from './records.schema.js';

/** JSON Schema for one zod schema. The named schemas inside it go to `components`. */
function describe(schema, components) {
  const text = JSON.stringify(z.toJSONSchema(z.object({ schema }), { io: 'input' }));
  const { properties, $defs } = JSON.parse(text.replaceAll('#/$defs/', '#/components/schemas/'));
  Object.assign(components, $defs);
  return properties.schema;
}

function inputOf(name, json) {
  const place = inputPlace(name);
  const content = json(CALL_SCHEMAS[name].input);
  if (place === 'body') return { requestBody: { required: true, content } };
  const { properties, required = [] } = content['application/json'].schema;
  return {
    parameters: Object.entries(properties).map(([field, schema]) => ({
      name: field,
      in: place === 'params' ? 'path' : 'query',
      required: required.includes(field),
      schema,
    })),
  };
}

function operation(name, json) {
  const { summary, reply, refusals } = CALL_SCHEMAS[name];
  const codes = {
    400: 'request_invalid',
    ...(!ALL_CALLS[name].noToken && { 401: 'session_expired' }),
    ...(inputPlace(name) === 'body' && { 413: 'body_too_large' }),
    ...(name !== 'submitChanges' &&
      !isOfficeCall(name) && {
        502: silenceCode(name),
      }),
    ...refusals,
  };
  const errors = Object.entries(codes).map(([status, description]) => [
    status,
    { description, content: json(Problem) },
  ]);
  return {
    operationId: name,
    summary,
    ...(ALL_CALLS[name].noToken && { security: [] }),
    ...inputOf(name, json),
    responses: { 200: { description: 'OK', content: json(reply) }, ...Object.fromEntries(errors) },
  };
}

export function openApiDocument() {
  const schemas = {};
  const json = (schema) => ({ 'application/json': { schema: describe(schema, schemas) } });
  const health = { operationId: 'health', summary: 'Whether the backend is up', security: [] };
  const paths = { '/health': { get: { ...health, responses: { 200: { description: 'OK' } } } } };
  for (const [name, { method, path }] of Object.entries(ALL_CALLS)) {
    (paths[path.replace(':id', '{id}')] ??= {})[method.toLowerCase()] = operation(name, json);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'School Pickup API',
      version: '1',
      description:
        'What the app calls, and, but for /office, what a platform behind PLATFORM_URL has to answer. ' +
        `Limits: ${LIMITS.itemsPerCall} items a call, ${LIMITS.bodyBytes} bytes a body, ${LIMITS.daysPerRange} days a range.`,
    },
    servers: [{ url: '/api' }],
    security: [{ bearer: [] }],
    paths,
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } }, schemas },
  };
}
