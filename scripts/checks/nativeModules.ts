/** Checks that every library with native code is autolinked, and that codegen accepts its spec. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/codegen';

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

function runCodegen(platform: string): string[] {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  execFileSync('react-native', [
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  ]);
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
}

const nativeLibraries = Object.keys(readManifest('.').dependencies).flatMap(packageName => {
  const specName = readManifest(`node_modules/${packageName}`).codegenConfig?.name;
  return specName ? [{ packageName, specName }] : [];
});
const autolinking: AutolinkingConfig = JSON.parse(
  execFileSync('react-native', ['config'], { encoding: 'utf8' }),
);

assert(nativeLibraries.length > 0, 'No dependency has a codegenConfig');
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const platform of ['ios', 'android']) {
  const generatedPaths = runCodegen(platform);
  for (const { packageName, specName } of nativeLibraries) {
    assert(
      autolinking.dependencies[packageName]?.platforms[platform],
      `${packageName} is not autolinked on ${platform}`,
    );
    assert(
      generatedPaths.some(path => path.includes(specName)),
      `Codegen produced nothing for ${packageName} on ${platform}`,
    );
  }
  console.log(`${platform}: ${nativeLibraries.length} native libraries autolinked and generated`);
}
