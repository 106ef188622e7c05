/** Builds each platform's release bundle as its native build does, and checks content and size. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, resolve } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 10_000_000;
const API_URL = 'https://api.vanitone.example';
const ALLOWED_SOURCE_PATTERN =
  /^(src\/|node_modules\/|index\.js$|(app|package)\.json$|__prelude__$|__debugid__$)/;

function buildBundle(platform: string, bundlePath: string): void {
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false'];
  const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  const args = ['bundle', '--entry-file', 'index.js', '--assets-dest', OUTPUT_DIRECTORY];
  execFileSync('react-native', [...args, ...options, ...outputs], {
    env: { ...process.env, VANITONE_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = `node_modules/hermes-compiler/hermesc/${binaryDirectory}/hermesc`;
  const args = ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath];
  // The package's only Linux build is for x86-64.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    execFileSync('qemu-x86_64', [compilerPath, ...args], { stdio: 'inherit' });
  } else {
    execFileSync(compilerPath, args, { stdio: 'inherit' });
  }
}

function listSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => relative('.', resolve(source)));
}

function checkPlatform(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const sourcePaths = listSourcePaths(`${bundlePath}.map`);
  const unexpectedPaths = sourcePaths.filter(
    path => !ALLOWED_SOURCE_PATTERN.test(path) || path.includes('/react-native-web/'),
  );
  const sizeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode`,
  );

  assert(sourcePaths.includes('src/App.tsx'), 'The bundle does not contain src/App.tsx');
  assert.deepEqual(unexpectedPaths, [], 'The bundle contains development code');
  assert(readFileSync(bundlePath, 'utf8').includes(API_URL), 'VANITONE_API_URL was not inlined');
  assert(sizeBytes <= MAX_BYTECODE_BYTES, `The bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(checkPlatform);
