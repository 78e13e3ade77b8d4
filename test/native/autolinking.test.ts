import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { dependencies } from '../../package.json';

const hasNativeCode = name =>
  existsSync(`node_modules/${name}/expo-module.config.json`) ||
  readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec'));

const nativeLibraries = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);

async function runAutolinking(command, platform) {
  const args = ['expo-modules-autolinking', command, '--json', '--platform', platform];
  return JSON.parse((await promisify(execFile)('npx', args)).stdout);
}

test.each(['android', 'ios'])('autolinking finds every native library on %s', async platform => {
  const config = await runAutolinking('react-native-config', platform);
  const { modules } = await runAutolinking('resolve', platform);
  const linked = [
    ...Object.keys(config.dependencies),
    ...modules.map(module => module.packageName),
  ];
  expect(nativeLibraries).toContain('expo-print');
  expect(linked).toEqual(expect.arrayContaining(nativeLibraries));
});
