import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { routeTable } from '../src/http/routeTable.js';

const documentUrl = new URL('../openapi.json', import.meta.url);
const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const document = `${JSON.stringify(createOpenApiDocument(routeTable), null, 2)}\n`;

if (!options.check) {
  await writeFile(documentUrl, document);
} else if ((await readFile(documentUrl, 'utf8')) !== document) {
  console.error('openapi.json differs from the route definitions. Run: npm run generate:openapi');
  process.exitCode = 1;
}
