// Checks the phone bundles that `expo export --source-maps` wrote to dist/.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 4_500_000;
const TOOLING_SOURCE = /^\/?(server\/)?(dev|test|e2e)\/|\.test\.tsx?$/;

const readJson = (name) => JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, name), 'utf8'));

function findFaults(bundleName) {
  const { size } = statSync(path.join(EXPORT_DIRECTORY, bundleName));
  const sources = readJson(`${bundleName}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );
  console.log(`${bundleName}: ${size} bytes, ${sources.length} project sources`);

  const faults = sources
    .filter((source) => TOOLING_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    faults.push('has no source under src/, so its source paths cannot be checked');
  }
  if (size > MAX_BUNDLE_BYTES) faults.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return faults;
}

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  for (const fault of findFaults(fileMetadata[platform].bundle)) {
    console.error(`The ${platform} bundle ${fault}`);
    process.exitCode = 1;
  }
}
