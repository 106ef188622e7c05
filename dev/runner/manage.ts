import { join } from 'node:path';
import { exitWithMessage, runPython, SERVER_DIRECTORY } from './server';

try {
  // INIT_CWD is where the user ran npm, so a relative path in the arguments means what they expect.
  runPython([join(SERVER_DIRECTORY, 'manage.py'), ...process.argv.slice(2)], process.env.INIT_CWD);
} catch (error) {
  exitWithMessage(error as Error);
}
