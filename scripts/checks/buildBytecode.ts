import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

export const PLATFORMS = ['ios', 'android'];
export const MAX_BYTECODE_BYTES = 10_000_000;
export const API_URL = 'https://api.vanitone.example';
const OUTPUT_DIRECTORY = 'build/bundles';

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

/** Builds the release bundle of `platform` as its native build does, and compiles it with Hermes. */
export function buildBytecode(platform: string): { bundlePath: string; sizeBytes: number } {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  buildBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  return { bundlePath, sizeBytes: statSync(bytecodePath).size };
}
