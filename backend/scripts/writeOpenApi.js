import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { openApiDocument } from '../src/schemas/openapi.js';

const filepath = fileURLToPath(new URL('../../docs/openapi.json', import.meta.url));

writeFileSync(
  filepath,
  await format(JSON.stringify(openApiDocument()), { ...(await resolveConfig(filepath)), filepath }),
);
