import { execFileSync, spawn } from 'node:child_process';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../../dev/runner/server';
import { waitForOutput } from './processes';

interface PreviewServer {
  url: string;
  stop(): void;
}

const VITE_PATH = join(REPOSITORY_ROOT, 'node_modules/.bin/vite');

function getOutputDirectory(buildName: string): string {
  return join(REPOSITORY_ROOT, 'build', buildName, 'preview');
}

/** Makes a production build of the preview in `build/<buildName>/preview`. */
export function buildPreview(buildName: string): void {
  const args = ['build', '--outDir', getOutputDirectory(buildName), '--logLevel', 'error'];
  execFileSync(VITE_PATH, args, { cwd: REPOSITORY_ROOT, stdio: 'inherit' });
}

/** Serves a build on a free port. `apiUrl` is the server behind the `real` endpoint. */
export async function servePreview(buildName: string, apiUrl?: string): Promise<PreviewServer> {
  const args = ['preview', '--outDir', getOutputDirectory(buildName), '--port', '0'];
  const child = spawn(VITE_PATH, args, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, PREVIEW_API_URL: apiUrl, NO_COLOR: '1', FORCE_COLOR: undefined },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const url = await waitForOutput(child, /http:\/\/127\.0\.0\.1:\d+/);
  return { url, stop: () => child.kill() };
}
