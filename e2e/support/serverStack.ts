import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import PostalMime, { type Email } from 'postal-mime';
import {
  findPythonPath,
  loadServerEnvironment,
  REPOSITORY_ROOT,
  SERVER_DIRECTORY,
} from '../../dev/runner/server';
import { waitForOutput } from './processes';

export interface ServerStack {
  apiUrl: string;
  /** Waits for an email to `recipient`, and removes it from the SMTP sink. */
  takeEmail(recipient: string): Promise<Email>;
  /** Publishes the sample with an edited `shades.csv`, for later tests too. Returns its version. */
  publishCollection(editShades: (csvText: string) => string): Promise<number>;
  stop(): Promise<void>;
}

interface StackDescription {
  apiUrl: string;
  directory: string;
  environment: NodeJS.ProcessEnv;
}

async function removeEmail(mailDirectory: string, recipient: string): Promise<Email | undefined> {
  const fileNames = (await readdir(mailDirectory)).filter(name => name.endsWith('.eml'));
  for (const path of fileNames.map(name => join(mailDirectory, name))) {
    const email = await PostalMime.parse(await readFile(path));
    if (email.to?.some(({ address }) => address === recipient)) {
      await rm(path);
      return email;
    }
  }
  return undefined;
}

/** Starts gunicorn, Celery, Redis and the SMTP sink on free ports, with a database of their own. */
export async function startServerStack(): Promise<ServerStack> {
  // Detached, so that Ctrl-C reaches it only as the end of its input and it cleans up in full.
  const child = spawn(findPythonPath(), [join(__dirname, 'run_server_stack.py')], {
    env: loadServerEnvironment(),
    stdio: ['pipe', 'pipe', 'inherit'],
    detached: true,
  });
  const { apiUrl, directory, environment }: StackDescription = JSON.parse(
    await waitForOutput(child, /^\{.*/),
  );

  async function fetchManifestVersion(): Promise<number> {
    return (await (await fetch(`${apiUrl}/collection/manifest`)).json()).version;
  }

  return {
    apiUrl,
    async takeEmail(recipient) {
      let email: Email | undefined;
      await expect
        .poll(async () => (email = await removeEmail(join(directory, 'mail'), recipient)), {
          message: `an email to ${recipient} arrives`,
          timeout: 60_000,
        })
        .toBeDefined();
      return email!;
    },
    async publishCollection(editShades) {
      const sourceDirectory = join(directory, 'source');
      const shadesPath = join(sourceDirectory, 'shades.csv');
      await cp(join(REPOSITORY_ROOT, 'collection'), sourceDirectory, { recursive: true });
      await writeFile(shadesPath, editShades(await readFile(shadesPath, 'utf8')));
      const previousVersion = await fetchManifestVersion();
      await promisify(execFile)(
        findPythonPath(),
        ['manage.py', 'publish_collection', sourceDirectory],
        { cwd: SERVER_DIRECTORY, env: environment },
      );
      // Each web process caches the manifest briefly.
      await expect.poll(fetchManifestVersion).toBeGreaterThan(previousVersion);
      return fetchManifestVersion();
    },
    async stop() {
      child.stdin.end();
      await once(child, 'exit');
    },
  };
}
