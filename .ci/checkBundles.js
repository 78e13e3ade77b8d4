// Checks the output of `npm run bundle`.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const NON_RELEASE_SOURCE = /^\/(dev|test|bench|server)\/|\/node_modules\/react-native-web\//;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['android', 'ios']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const magicHex = readFileSync(bundlePath).toString('hex', 0, 8);
  assert.equal(magicHex, HERMES_MAGIC_HEX, `${bundlePath} is not Hermes bytecode`);

  const { sources } = readJson(`${bundlePath}.map`);
  assert.ok(
    sources.includes('/src/device/native/index.ts'),
    `${bundlePath} lacks the native device`,
  );
  assert.deepEqual(
    sources.filter(source => NON_RELEASE_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: Hermes bytecode of ${sources.length} release modules`);
}
