import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Resolves to the first match of `pattern` in a line of the child's standard output. */
export function waitForOutput(child: ChildProcess, pattern: RegExp): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout!).on('line', line => {
      const match = pattern.exec(line);
      if (match) {
        resolve(match[0]);
      }
    });
    child.once('exit', code => {
      reject(new Error(`${child.spawnargs.join(' ')} exited with ${code} before it was ready`));
    });
  });
}
