import { createInterface } from 'node:readline';
import { Argument, program } from 'commander';
import { z } from 'zod';
import { createGenerator } from '../src/generator/createGenerator.js';
import { resolveUserPath } from './userPath.js';
import { OPERATIONS, runOperation, type OperationName } from './generateOperations.js';

program
  .name('generate')
  .description(
    'Runs the Generator on JSON Lines from standard input and prints one line per input.',
  )
  .addArgument(new Argument('<operation>').choices(Object.keys(OPERATIONS)))
  .option('--output-directory <path>', 'where media files are written', 'generated-media')
  .parse();

const operationName = program.args[0] as OperationName;
const outputDirectory = resolveUserPath(program.opts().outputDirectory);
const generator = createGenerator();

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber++;
  const json = line.trim();
  if (json === '') continue;
  try {
    const output = await runOperation(operationName, JSON.parse(json), {
      generator,
      lineNumber,
      outputDirectory,
    });
    console.log(JSON.stringify(output));
  } catch (error) {
    console.log(JSON.stringify({ error: `Line ${lineNumber}: ${describeError(error)}` }));
    process.exitCode = 1;
  }
}
await generator.close();
