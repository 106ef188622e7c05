import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { findChromiumPath } from '../chromium.mts';
import { isPortOpen, waitForPort } from './ports';
import {
  exitWithMessage,
  loadServerEnvironment,
  REPOSITORY_ROOT,
  runPython,
  SERVER_DIRECTORY,
} from './server';

const PORTS = { 'the API': 8000, 'the SMTP sink': 1025, Metro: 8081, 'the preview': 5173 };
const MAIL_DIRECTORY = 'build/mail';

// The API listens on every interface, so that a phone on the same network can reach it.
const SERVER_COMMANDS = {
  api: `.venv/bin/python manage.py runserver 0.0.0.0:${PORTS['the API']}`,
  worker: '.venv/bin/celery --quiet -A config worker --concurrency 2',
  beat: '.venv/bin/celery --quiet -A config beat --schedule ../build/celerybeat-schedule',
  smtp: `.venv/bin/python ../dev/smtp_sink.py ${PORTS['the SMTP sink']} ../${MAIL_DIRECTORY}`,
};

const APP_COMMANDS = {
  metro: `react-native start --port ${PORTS.Metro} --no-interactive`,
  preview: `vite --port ${PORTS['the preview']} --strictPort --logLevel warn`,
};

const ADDRESSES = `
Vanitone is running. Ctrl-C stops it.
  Preview    http://127.0.0.1:${PORTS['the preview']}
  API        http://127.0.0.1:${PORTS['the API']}
  Metro      http://127.0.0.1:${PORTS.Metro}
  SMTP sink  127.0.0.1:${PORTS['the SMTP sink']}, saving each email in ${MAIL_DIRECTORY}/
`;

async function assertPortsAreFree(): Promise<void> {
  for (const [serviceName, port] of Object.entries(PORTS)) {
    if (await isPortOpen(port)) {
      throw new Error(`Port ${port}, which ${serviceName} needs, is in use: stop what uses it.`);
    }
  }
}

function prepareServer(): void {
  runPython(['dev/runner/prepare_services.py']);
  runPython(['server/manage.py', 'migrate', '--verbosity', '0']);
  runPython(['server/manage.py', 'publish_collection', 'collection']);
}

function defineCommands(
  commands: Record<string, string>,
  cwd: string,
  env: NodeJS.ProcessEnv,
): ConcurrentlyCommandInput[] {
  return Object.entries(commands).map(([name, command]) => ({ name, command, cwd, env }));
}

async function main(): Promise<void> {
  findChromiumPath();
  await assertPortsAreFree();
  prepareServer();

  const { result } = concurrently(
    [
      ...defineCommands(SERVER_COMMANDS, SERVER_DIRECTORY, {
        LOG_LEVEL: 'WARNING',
        ...loadServerEnvironment(),
      }),
      ...defineCommands(APP_COMMANDS, REPOSITORY_ROOT, {
        VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
      }),
    ],
    { killOthersOn: ['success', 'failure'], padPrefix: true, prefixColors: 'auto' },
  );
  void Promise.all(Object.values(PORTS).map(waitForPort)).then(() => console.log(ADDRESSES));
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
}

main().catch(exitWithMessage);
