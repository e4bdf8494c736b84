import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createOpenRoom, createRevealedStory, makePro } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  properties?: Record<string, Schema>;
}

interface Operation {
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const OPERATIONS = Object.entries<Record<string, Operation>>(document.paths).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method, operation })),
);

const awkwardString = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    '%',
    "'",
    '-1',
    '1e309',
    '__proto__',
    'a'.repeat(5000),
  ),
  fc.constantFrom(`9999999999999_${crypto.randomUUID()}`, 'a@b.example', 'https://[', '\uD800'),
  fc.string({ unit: 'binary' }),
);
const awkwardValue = fc.oneof(
  awkwardString,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(2 ** 53, -0.5),
);

/** Mostly well-formed values, so that one malformed field reaches the handler among valid ones. */
function createArbitrary(schema: Schema, existingIds: string[]): fc.Arbitrary<unknown> {
  if (schema.$ref) {
    return createArbitrary(
      document.components.schemas[schema.$ref.split('/').at(-1)!],
      existingIds,
    );
  }
  const mixWithAwkward = (arbitrary: fc.Arbitrary<unknown>) =>
    fc.oneof({ arbitrary, weight: 5 }, { arbitrary: awkwardValue, weight: 1 });
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, field]) => [
      name,
      createArbitrary(field, existingIds),
    ]);
    return mixWithAwkward(fc.record(Object.fromEntries(fields)));
  }
  if (schema.enum) return mixWithAwkward(fc.constantFrom(...schema.enum));
  if (schema.format === 'uuid') return mixWithAwkward(fc.constantFrom(...existingIds));
  if (schema.type === 'boolean') return mixWithAwkward(fc.boolean());
  if (schema.type === 'integer') {
    return mixWithAwkward(fc.integer({ min: schema.minimum, max: schema.maximum }));
  }
  return mixWithAwkward(awkwardString);
}

function encodeValue(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(Buffer.from(text).toString());
}

it.each(OPERATIONS)('$method $path never answers 500', async ({ path, method, operation }) => {
  const { room, creator } = await createRevealedStory(server);
  await makePro(server, creator);
  const lockedRoom = await createOpenRoom(server, creator);
  await creator.post(`/rooms/${lockedRoom.id}/lock`);
  const [track] = await server.query('select id from tracks');
  const existingIds = [room.id, lockedRoom.id, room.sentences[2]!.id, track.id];
  const urlParameters = (operation.parameters ?? []).filter(
    (parameter) => parameter.in !== 'header',
  );
  const bodySchema = operation.requestBody?.content['application/json']?.schema;

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(...urlParameters.map(({ schema }) => createArbitrary(schema, existingIds))),
      bodySchema ? createArbitrary(bodySchema, existingIds) : fc.constant(undefined),
      async (values, body) => {
        let url = `${path}?`;
        for (const [index, parameter] of urlParameters.entries()) {
          const value = encodeValue(values[index]);
          if (parameter.in === 'path') url = url.replace(`{${parameter.name}}`, value);
          else url += `${parameter.name}=${value}&`;
        }

        const response = await creator[method as 'get'](url)
          .type('json')
          .send(JSON.stringify(body));

        expect(response.status).not.toBe(500);
      },
    ),
    { seed: 20_270_111, numRuns: urlParameters.length > 0 || bodySchema ? 60 : 1 },
  );
});
