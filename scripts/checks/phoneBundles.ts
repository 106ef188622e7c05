/** Checks the content and size of each platform's release bundle. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { relative, resolve } from 'node:path';
import { API_URL, buildBytecode, MAX_BYTECODE_BYTES, PLATFORMS } from './buildBytecode';

const ALLOWED_SOURCE_PATTERN =
  /^(src\/|node_modules\/|index\.js$|(app|package)\.json$|__prelude__$|__debugid__$)/;

function listSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => relative('.', resolve(source)));
}

function checkPlatform(platform: string): void {
  const { bundlePath, sizeBytes } = buildBytecode(platform);
  const sourcePaths = listSourcePaths(`${bundlePath}.map`);
  const unexpectedPaths = sourcePaths.filter(
    path => !ALLOWED_SOURCE_PATTERN.test(path) || path.includes('/react-native-web/'),
  );
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode`,
  );

  assert(sourcePaths.includes('src/App.tsx'), 'The bundle does not contain src/App.tsx');
  assert.deepEqual(unexpectedPaths, [], 'The bundle contains development code');
  assert(readFileSync(bundlePath, 'utf8').includes(API_URL), 'VANITONE_API_URL was not inlined');
  assert(sizeBytes <= MAX_BYTECODE_BYTES, `The bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
}

PLATFORMS.forEach(checkPlatform);
