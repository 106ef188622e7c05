import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

export const REPOSITORY_ROOT = join(__dirname, '../..');
export const SERVER_DIRECTORY = join(REPOSITORY_ROOT, 'server');

/** The values of `dev/server.env`, except where the variable is exported. */
export function loadServerEnvironment(): NodeJS.ProcessEnv {
  const defaults = parseEnv(readFileSync(join(REPOSITORY_ROOT, 'dev/server.env'), 'utf8'));
  return { ...defaults, ...process.env, PYTHONPATH: SERVER_DIRECTORY, PYTHONUNBUFFERED: '1' };
}

export function findPythonPath(): string {
  const pythonPath = join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    throw new Error("The server's packages are missing: run `poetry -C server install`.");
  }
  return pythonPath;
}

/** Runs the server's Python in the foreground, and exits this process when it fails. */
export function runPython(args: string[], workingDirectory = REPOSITORY_ROOT): void {
  const { status } = spawnSync(findPythonPath(), args, {
    cwd: workingDirectory,
    env: loadServerEnvironment(),
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
